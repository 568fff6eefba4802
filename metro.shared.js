const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Metro's cache is machine-wide and keyed on relative paths, but a 'use dom' transform embeds an absolute path.
  config.cacheVersion = projectRoot;
  config.watchFolders = [__dirname];
  config.resolver.sourceExts.push('sql');
  config.resolver.assetExts.push('gz', 'jsonc', 'wasm');
  // A module is evaluated when first used, so Today does not wait for the other screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
