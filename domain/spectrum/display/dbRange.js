// The dB axis grows at once, so that nothing is clipped, but shrinks only after the data has
// stayed well inside it for some seconds. Noise and intermittent carriers then leave it still.

const SHRINK_DELAY_MS = 4000
const MIN_FILL_FRACTION = 0.5
const MIN_DATA_SPAN_DB = 0.2
// The headroom holds the candidate pins.
const HEADROOM_FRACTION = 0.3
const FOOTROOM_FRACTION = 0.1

/** The `[minDb, maxDb]` axis for data that spans `extent`. */
export function fitDbRange([minDb, maxDb]) {
  const spanDb = Math.max(maxDb - minDb, MIN_DATA_SPAN_DB)
  return [minDb - FOOTROOM_FRACTION * spanDb, minDb + (1 + HEADROOM_FRACTION) * spanDb]
}

function mergeExtents(first, second) {
  return [Math.min(first[0], second[0]), Math.max(first[1], second[1])]
}

const getSpan = ([min, max]) => max - min

/** Returns `followExtent(extent, timeMs)`, which gives the axis for each new `[minDb, maxDb]`. */
export function createDbRangeTracker() {
  let range = null
  let recentExtent = null
  let recentStartMs = 0

  return function followExtent(extent, timeMs) {
    if (range === null) {
      range = fitDbRange(extent)
      recentExtent = extent
      recentStartMs = timeMs
    }
    recentExtent = mergeExtents(recentExtent, extent)
    if (extent[0] < range[0] || extent[1] > range[1]) range = fitDbRange(recentExtent)

    // The absolute value keeps the axis following after the clock is set backwards.
    if (Math.abs(timeMs - recentStartMs) >= SHRINK_DELAY_MS) {
      const fittedRange = fitDbRange(recentExtent)
      if (getSpan(fittedRange) < MIN_FILL_FRACTION * getSpan(range)) range = fittedRange
      recentExtent = extent
      recentStartMs = timeMs
    }
    return range
  }
}
