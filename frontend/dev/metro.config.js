const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = [...releaseConfig.resolver.assetExts, 'wasm'];

module.exports = config;
