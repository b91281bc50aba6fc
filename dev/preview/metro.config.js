const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['dev', 'node_modules', 'server/src/domain', 'src'].map((directory) =>
  path.resolve(__dirname, '../..', directory),
);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
