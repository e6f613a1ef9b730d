const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');

const NativeEnvironment = require(testEnvironment);

let canvasKitPromise;

/** jest-expo's environment plus the `CanvasKit` global of Skia's mock, compiled once per worker. */
module.exports = class CanvasKitEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
