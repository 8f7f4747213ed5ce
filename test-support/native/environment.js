const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const { premultiplySurfaces } = require('../../src/canvas/premultiplySurfaces.cjs');

// Skia's own Jest set-up paints real pixels when it finds CanvasKit as a global.
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = premultiplySurfaces(await loadCanvasKit());
  }
};
