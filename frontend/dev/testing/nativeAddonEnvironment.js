const { TestEnvironment } = require('jest-environment-node');

/**
 * Jest gives each test file its own typed array classes. Native addons such as onnxruntime-node
 * create arrays with Node's classes, and their instanceof checks would fail.
 */
module.exports = class NativeAddonEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ArrayBuffer, Float32Array, Int16Array });
  }
};
