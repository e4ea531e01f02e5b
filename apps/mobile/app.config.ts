import type { ExpoConfig } from "expo/config";
import { version } from "../../package.json";

const INK = "#111827";
const ACCENT = "#1264a3";

/** The server that a phone build talks to until the person chooses another. */
const server = process.env.PARTNERS_URL ?? "http://127.0.0.1:3000";
const appId = process.env.PARTNERS_APP_ID ?? "com.example.partners";
/** The stores want a higher one with each upload. */
const build = process.env.PARTNERS_BUILD ?? "1";
if (!/^[1-9]\d*$/.test(build)) throw new Error(`PARTNERS_BUILD must be a whole number from 1, not "${build}"`);
/** The hosts whose invitation links open the app, separated by commas. */
const linkDomains =
  process.env.PARTNERS_LINK_DOMAINS?.split(",")
    .map((host) => host.trim())
    .filter(Boolean) ?? [];

const cameraPermission = "Partners uses the camera in meetings, and when you take a photo for a card.";
const microphonePermission = "Partners uses the microphone so that others hear you in meetings.";
const photosPermission = "Partners opens your photos when you choose one for a card, a post or a message.";

const config: ExpoConfig = {
  name: "Partners",
  slug: "partners",
  scheme: "partners",
  version,
  icon: "./assets/icon.png",
  primaryColor: ACCENT,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    buildNumber: build,
    appleTeamId: process.env.PARTNERS_APPLE_TEAM,
    supportsTablet: true,
    associatedDomains: linkDomains.map((host) => `applinks:${host}`),
    infoPlist: {
      // Without it, iOS ends the app when "Save Image" is chosen in the share sheet.
      NSPhotoLibraryAddUsageDescription: "Partners saves a photo or a video when you ask it to.",
      NSLocalNetworkUsageDescription: "Partners uses this network for meetings, and to reach a server that is on it.",
    },
  },
  android: {
    package: appId,
    versionCode: Number(build),
    // Without it, Android may hold a meeting's reminder back for up to an hour.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // WebRTC's plugin asks to draw over other apps, which this app never does.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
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
    // The app is in English. A phone set to Arabic would mirror it, and with it the arithmetic of cropping.
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/notification.png", color: ACCENT }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: INK }],
    "expo-background-task",
    "expo-image",
    "./plugins/android-calls",
    "./plugins/android-storage",
    "./plugins/ios-calls",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
