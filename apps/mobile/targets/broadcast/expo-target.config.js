const GROUPS = "com.apple.security.application-groups";

module.exports = (config) => ({
  type: "broadcast-upload",
  name: "Broadcast",
  displayName: config.name,
  bundleIdentifier: ".broadcast",
  deploymentTarget: "16.4",
  entitlements: { [GROUPS]: config.ios.entitlements[GROUPS] },
});
