const fs = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

// Metro cannot bundle onnxruntime-web's dynamic import, so the browser loads it as static files.
const runtimeDirectory = path.dirname(require.resolve('onnxruntime-web'));
for (const name of [
  'ort.wasm.min.js',
  'ort-wasm-simd-threaded.mjs',
  'ort-wasm-simd-threaded.wasm',
]) {
  fs.cpSync(path.join(runtimeDirectory, name), path.join(__dirname, 'public/onnxruntime', name));
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = releaseConfig.resolver.assetExts;

module.exports = config;
