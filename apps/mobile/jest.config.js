const preset = require("jest-expo/jest-preset");

const esmOnly =
  "@shopify/flash-list|lucide-react-native|rettime|until-async|@open-draft|hono|@hookform|unicode-segmenter";

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/plugins"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "./src/testing/native-modules.ts"],
  transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", `(?!(${esmOnly}|`)),
  testTimeout: 400_000,
};
