// GOES classes of the 0.1–0.8 nm flux, in W/m².
export const FLARE_CLASSES = [
  { letter: 'A', minFlux: 1e-8 },
  { letter: 'B', minFlux: 1e-7 },
  { letter: 'C', minFlux: 1e-6 },
  { letter: 'M', minFlux: 1e-5 },
  { letter: 'X', minFlux: 1e-4 },
]

// NOAA's values are 32-bit floats, in which 1e-5 is 9.99999975e-6.
const FLOAT32_TOLERANCE = 1 + 1e-7

/** "M4.9" for 4.95e-5 W/m². NOAA truncates the multiplier instead of rounding it. */
export function formatFlareClass(flux) {
  const paddedFlux = flux * FLOAT32_TOLERANCE
  const reachedClasses = FLARE_CLASSES.filter(({ minFlux }) => paddedFlux >= minFlux)
  const { letter, minFlux } = reachedClasses.pop() ?? FLARE_CLASSES[0]
  return letter + (Math.floor((10 * paddedFlux) / minFlux) / 10).toFixed(1)
}

/** The flux in W/m² of a class such as "M4.9", or null if `text` is not a class. */
export function parseFlareClass(text) {
  const match = /^([ABCMX])(\d+(?:\.\d+)?)$/.exec(text)
  if (!match) return null
  return FLARE_CLASSES.find(({ letter }) => letter === match[1]).minFlux * Number(match[2])
}
