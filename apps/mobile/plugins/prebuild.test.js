/** @jest-environment node */
const { execFileSync } = require("node:child_process");
const { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const root = join(__dirname, "../../..");
const copy = mkdtempSync(join(tmpdir(), "partners-prebuild-"));
const app = join(copy, "apps/mobile");
const read = (path) => readFileSync(join(app, path), "utf8");
const env = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  PARTNERS_APP_ID: "org.test.partners",
  PARTNERS_BUILD: "42",
  PARTNERS_LINK_DOMAINS: "a.example.com, b.example.com",
};
const run = (bin, ...args) =>
  execFileSync(join(root, "node_modules/.bin", bin), args, { cwd: app, env, encoding: "utf8", stdio: "pipe" });

beforeAll(() => {
  for (const name of ["package.json", "app.config.ts", "assets", "plugins", "targets", "modules"])
    cpSync(join(root, "apps/mobile", name), join(app, name), { recursive: true });
  cpSync(join(root, "package.json"), join(copy, "package.json"));
  symlinkSync(join(root, "node_modules"), join(copy, "node_modules"));
  run("expo", "prebuild", "--no-install", "--template", join(root, "node_modules/expo/template.tgz"));
});

afterAll(() => rmSync(copy, { recursive: true }));

test("Android has its name, build, links, exact reminders and room for the queue, and is not mirrored", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('<data android:scheme="partners"/>');
  expect(manifest).toContain('android:host="b.example.com" android:pathPrefix="/i/"');
  expect(manifest).toContain('SCHEDULE_EXACT_ALARM"/>');
  expect(manifest).toContain('SYSTEM_ALERT_WINDOW" tools:node="remove"');
  expect(read("android/app/build.gradle")).toContain("versionCode 42");
  expect(read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=64");
  const strings = read("android/app/src/main/res/values/strings.xml");
  expect(strings).toContain('"app_name">Partners<');
  expect(strings).toMatch(/supportsRTL"[^>]*>false</);
});

test("iOS has its links, a reason for each permission, and one build number for app and extension", () => {
  const info = read("ios/Partners/Info.plist");
  for (const name of ["Camera", "Microphone", "PhotoLibrary", "PhotoLibraryAdd", "LocalNetwork"])
    expect(info).toMatch(new RegExp(`NS${name}UsageDescription</key>\\s*<string>Partners `));
  expect(info).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>partners</);
  expect(read("ios/Partners/Partners.entitlements")).toContain("applinks:b.example.com");
  expect(info).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
  expect(read("ios/Partners.xcodeproj/project.pbxproj")).toMatch(/CURRENT_PROJECT_VERSION = 42;[^}]*broadcast/);
});

test("Android may capture the screen, and keep the microphone in the background", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  for (const name of [
    "CAMERA",
    "RECORD_AUDIO",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PROJECTION",
    "FOREGROUND_SERVICE_MICROPHONE",
  ])
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  expect(manifest).toMatch(
    /<service android:name="expo.modules.callsupport.CallService"[^>]*foregroundServiceType="microphone\|mediaPlayback"/,
  );
  expect(read("android/app/src/main/java/org/test/partners/MainApplication.kt")).toMatch(
    /super\.onCreate\(\)[^}]*enableMediaProjectionService = true/,
  );
  expect(read("android/app/src/main/res/drawable/ic_notification.xml")).toContain("@drawable/notification_icon");
  expect(readdirSync(join(app, "android/app/src/main/res/drawable-xhdpi"))).toContain("notification_icon.png");
});

test("iOS plays in the background, and shares an App Group with its embedded broadcast extension", () => {
  const info = read("ios/Partners/Info.plist");
  expect(info).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*?\s*<string>audio</);
  expect(info).toMatch(/RTCAppGroupIdentifier<\/key>\s*<string>group\.org\.test\.partners</);
  expect(info).toMatch(/RTCScreenSharingExtension<\/key>\s*<string>org\.test\.partners\.broadcast</);

  const project = read("ios/Partners.xcodeproj/project.pbxproj");
  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.test\.partners\.broadcast/);
  expect(project).toContain("Broadcast.appex in Embed Foundation Extensions");
  const entitlements = new Set([...project.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(([, path]) => path));
  expect(entitlements.size).toBe(2);
  for (const path of entitlements)
    expect(read(join("ios", path))).toContain("<string>group.org.test.partners</string>");
});

test.each(["android", "apple"])("the app's own native module is linked on %s", (platform) => {
  expect(run("expo-modules-autolinking", "resolve", "--platform", platform, "--json")).toContain("CallSupportModule");
});
