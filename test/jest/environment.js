const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/** Shared by the test files of one worker, which keeps V8's optimized code. */
const canvasKitPromise = initializeCanvasKit();

/** React Native's Jest environment with the real Skia, compiled to WebAssembly. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
