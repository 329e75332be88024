const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, expo-sqlite is a WebAssembly module.
config.resolver.assetExts.push('wasm');

module.exports = config;
