const path = require('node:path');

const { createMetroConfig } = require('../metro.base');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
