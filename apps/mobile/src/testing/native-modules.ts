// Stand-ins for the modules that need a phone. A test may replace any of them with its own `jest.mock`.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-webrtc", () => ({}));
jest.mock("expo-secure-store", () => require("./phone").secureStore);
jest.mock("expo-notifications", () => require("./phone").notificationCentre);
jest.mock("expo-linking", () => require("./phone").linking);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});

// Hermes lacks these, so code that uses them must fail here as it would on a phone.
Reflect.deleteProperty(Array.prototype, "toSorted");
for (const name of ["Segmenter", "RelativeTimeFormat", "ListFormat", "PluralRules", "DisplayNames", "Locale"])
  Reflect.deleteProperty(Intl, name);
