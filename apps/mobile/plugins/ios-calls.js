const { withPlugins } = require("expo/config-plugins");

const GROUPS = "com.apple.security.application-groups";

/** Background audio, and the extension in targets/broadcast, which reaches the app through an App Group. */
module.exports = (config) => {
  const { bundleIdentifier, entitlements, infoPlist } = config.ios;
  const group = `group.${bundleIdentifier}`;
  config.ios.entitlements = { ...entitlements, [GROUPS]: [group] };
  config.ios.infoPlist = {
    ...infoPlist,
    UIBackgroundModes: [...new Set([...(infoPlist?.UIBackgroundModes ?? []), "audio"])],
    RTCAppGroupIdentifier: group,
    RTCScreenSharingExtension: `${bundleIdentifier}.broadcast`,
  };
  return withPlugins(config, ["@bacons/apple-targets"]);
};
