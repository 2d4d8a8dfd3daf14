// Metro configuration of the dev entry point. In a browser expo-sqlite loads SQLite as WebAssembly.
const path = require('node:path');

const { createMetroConfig } = require('../tools/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
