import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";

const INK = "#111827";
const ACCENT = "#1264a3";

/** The server that a phone build talks to until the person chooses another. */
const server = process.env.PARTNERS_URL ?? "http://127.0.0.1:3000";
const appId = process.env.PARTNERS_APP_ID ?? "com.example.partners";
/** The hosts whose invitation links open the app, separated by commas. */
const linkDomains =
  process.env.PARTNERS_LINK_DOMAINS?.split(",")
    .map((host) => host.trim())
    .filter(Boolean) ?? [];

const cameraPermission = "Partners uses the camera in meetings, and when you take a photo for a card or a message.";
const microphonePermission = "Partners uses the microphone in meetings, and when you record a video.";
const photosPermission = "Partners opens your photos when you choose one for a card or a message.";

const config: ExpoConfig = {
  name: "Partners",
  slug: "partners",
  scheme: "partners",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.PARTNERS_APPLE_TEAM,
    supportsTablet: true,
    associatedDomains: linkDomains.map((host) => `applinks:${host}`),
  },
  android: {
    package: appId,
    // A cloud backup would keep a company's data after the person has left it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark-plain.png",
      backgroundColor: INK,
    },
    intentFilters: linkDomains.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: ["/i/", "/app/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { bundler: "metro", output: "single", favicon: "./public/icon.png", themeColor: INK },
  experiments: { reactCompiler: true, baseUrl: process.env.PARTNERS_WEB_BASE },
  extra: { server },
  plugins: [
    ["@config-plugins/react-native-webrtc", { cameraPermission, microphonePermission }],
    ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
    ["expo-notifications", { icon: "./assets/mark-plain.png", color: ACCENT }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: INK }],
    "expo-background-task",
    "expo-image",
    "./plugins/android-calls",
    "./plugins/ios-calls",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
