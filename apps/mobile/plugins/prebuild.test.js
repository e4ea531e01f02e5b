/** @jest-environment node */
const { execFileSync } = require("node:child_process");
const { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const root = join(__dirname, "../../..");
const copy = mkdtempSync(join(tmpdir(), "partners-prebuild-"));
const app = join(copy, "apps/mobile");
const read = (path) => readFileSync(join(app, path), "utf8");
const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", PARTNERS_APP_ID: "org.test.partners" };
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
