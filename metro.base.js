const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro config of an Expo project root: the repository, or an entry under `dev/`. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    /\/server\/(node_modules|data|dist)\//,
  ].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/themes/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
