const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Evaluates a module at its first use, so startup skips the screens and data that it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
