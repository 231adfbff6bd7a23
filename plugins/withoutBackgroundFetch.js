const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` background mode, which expo-task-manager adds and a location task does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
