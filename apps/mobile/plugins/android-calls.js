const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withDangerousMod,
  withMainApplication,
} = require("expo/config-plugins");

const SERVICE = "expo.modules.callsupport.CallService";
const permissions = [
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_MEDIA_PROJECTION",
  "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "FOREGROUND_SERVICE_MICROPHONE",
  "BLUETOOTH_CONNECT",
].map((name) => `android.permission.${name}`);

const withCallService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE);
    const attributes = {
      "android:name": SERVICE,
      "android:exported": "false",
      "android:stopWithTask": "true",
      "android:foregroundServiceType": "microphone|mediaPlayback",
    };
    application.service = [...others, { $: attributes }];
    return mod;
  });

const withProjectionService = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: "    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true",
      tag: "screen-capture",
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: "//",
    }).contents;
    return mod;
  });

/** react-native-webrtc looks its icon up by this name. expo-notifications draws the picture. */
const withServiceIcon = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/drawable");
      await mkdir(folder, { recursive: true });
      await writeFile(
        join(folder, "ic_notification.xml"),
        '<bitmap xmlns:android="http://schemas.android.com/apk/res/android" android:src="@drawable/notification_icon" />\n',
      );
      return mod;
    },
  ]);

/** Screen capture, and the microphone in the background. */
module.exports = (config) =>
  withServiceIcon(
    withProjectionService(withCallService(AndroidConfig.Permissions.withPermissions(config, permissions))),
  );
