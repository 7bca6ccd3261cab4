const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The server's packages, build and frames, but no dependency's own server/ directory.
const SERVER_DIRECTORY_PATTERN =
  /(?<!node_modules[\\/].*)[\\/]server[\\/](node_modules|dist|\.data)([\\/]|$)/;

/** The Metro configuration of both project roots: the app's and dev/. */
const createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    SERVER_DIRECTORY_PATTERN,
  ].flat();
  return withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};

module.exports = { createMetroConfig };
