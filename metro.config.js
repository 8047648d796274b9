const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build serves the barcode decoder as its own asset.
config.resolver.assetExts.push('wasm');

// Evaluates each module on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// One kind of quote throughout the bundle compresses better.
config.transformer.minifierConfig.output.quote_style = 1;

module.exports = config;
