const os = require('node:os');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.resolve(__dirname, '..'));
config.maxWorkers = os.availableParallelism();

module.exports = config;
