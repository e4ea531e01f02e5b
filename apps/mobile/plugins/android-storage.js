const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** The stored lists can fill the default of 6 MB when they are in Chinese, and then no message could be queued. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: "property", key: KEY, value: "64" }];
    return mod;
  });
