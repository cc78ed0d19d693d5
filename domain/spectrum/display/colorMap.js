import { range } from 'd3-array'
import { interpolateViridis } from 'd3-scale-chromatic'

/** Colour index 0 is a gap, and transparent. 1 to MAX_COLOR_INDEX run from low to high. */
export const MAX_COLOR_INDEX = 255

export const VIRIDIS_COLORS = range(256).map((index) => interpolateViridis(index / 255))

function parseHexColor(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16))
}

/** One RGBA pixel for each colour index, along equally spaced "#rrggbb" `colors`. */
export function createColorTable(colors) {
  const stops = colors.map(parseHexColor)
  const bytes = new Uint8Array(4 * (MAX_COLOR_INDEX + 1))
  for (let colorIndex = 1; colorIndex <= MAX_COLOR_INDEX; colorIndex++) {
    const position = ((colorIndex - 1) / (MAX_COLOR_INDEX - 1)) * (stops.length - 1)
    const lowStop = stops[Math.floor(position)]
    const highStop = stops[Math.ceil(position)]
    const channels = lowStop.map((low, channel) =>
      Math.round(low + (highStop[channel] - low) * (position % 1))
    )
    bytes.set([...channels, 255], 4 * colorIndex)
  }
  return new Uint32Array(bytes.buffer)
}
