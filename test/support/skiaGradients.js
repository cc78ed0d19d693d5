// Import this in a test that draws a trace. CanvasKit is loaded outside Jest's sandbox and tests
// gradient colours with instanceof, so they must be converted to its own Float32Array.

const { Shader, BLACK } = globalThis.CanvasKit
const makeLinearGradient = Shader.MakeLinearGradient

Shader.MakeLinearGradient = (start, end, colors, ...otherArguments) => {
  const channels = BLACK.constructor.from(colors.flatMap((color) => [...color]))
  return makeLinearGradient(start, end, channels, ...otherArguments)
}
