/** Window widths, in bins, that the smoothing control offers. 1 is no smoothing. */
export const SMOOTHING_BIN_COUNTS = [1, 3, 5, 9, 17, 33, 65, 129]

// Well under the 40 kHz of the narrowest hydrogen line, which therefore keeps its height.
const DEFAULT_SMOOTHING_MHZ = 0.025

export function getDefaultSmoothingBinCount(stepMHz) {
  const binCounts = SMOOTHING_BIN_COUNTS.filter((count) => count * stepMHz <= DEFAULT_SMOOTHING_MHZ)
  return Math.max(1, ...binCounts)
}

/** Running mean over an odd `binCount`. A gap stays a gap and is left out of its neighbours. */
export function smoothLevels(levels, binCount) {
  const radius = binCount >> 1
  const length = levels.length
  const smoothed = new Float32Array(length)
  let sum = 0
  let count = 0
  for (let index = -radius; index < length; index++) {
    const entering = index + radius < length ? levels[index + radius] : NaN
    if (entering === entering) {
      sum += entering
      count++
    }
    if (index < 0) continue
    smoothed[index] = levels[index] === levels[index] ? sum / count : NaN
    const leaving = index >= radius ? levels[index - radius] : NaN
    if (leaving === leaving) {
      sum -= leaving
      count--
    }
  }
  return smoothed
}

export function smoothSpectrum(spectrum, binCount) {
  if (binCount === 1) return spectrum
  return spectrum.map((segment) => ({
    ...segment,
    powerDb: smoothLevels(segment.powerDb, binCount),
  }))
}
