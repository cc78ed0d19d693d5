const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment')

// Skia's Jest mock draws through CanvasKit, which it expects as a global.
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup()
    this.global.CanvasKit = await initializeCanvasKit()
  }
}
