const { getDefaultConfig } = require('expo/metro-config');

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.sourceExts.push('sql');
  config.resolver.assetExts.push('gz', 'jsonc', 'wasm');
  // A module is evaluated when first used, so Today does not wait for the other screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
