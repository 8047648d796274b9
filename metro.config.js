const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build serves the barcode decoder as its own asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
