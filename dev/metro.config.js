const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// The server's virtual environment holds tens of thousands of files that Metro would watch.
config.resolver.blockList.push(/[\\/]server[\\/]\.venv[\\/].*/);
// expo-sqlite loads SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
