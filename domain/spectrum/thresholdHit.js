import { roundLevel } from './decibels.js'
import { getAnomalyLevel } from './excursions.js'
import { getFrameGrid } from './frameTrimmer.js'
import { findBinRange, getBinFrequency, roundFrequency } from './grid.js'
import { HYDROXYL_LINE, LINE_WINDOW_MHZ, MIN_LINE_WIDTH_KHZ } from './lineTable.js'
import { computeMedian } from './statistics.js'

const MIN_RESOLVED_BIN_COUNT = 3

function findWindowBins(grid, { restMHz }) {
  return findBinRange(grid, {
    minMHz: restMHz - LINE_WINDOW_MHZ,
    maxMHz: restMHz + LINE_WINDOW_MHZ,
  })
}

/** The whole run of bins at or above `anomalyDb` that contains `binIndex`. */
function measureExcursion(powerDb, binIndex, anomalyDb) {
  let fromIndex = binIndex
  while (fromIndex > 0 && powerDb[fromIndex - 1] >= anomalyDb) fromIndex--
  let peakIndex = fromIndex
  let toIndex = fromIndex
  for (; toIndex < powerDb.length && powerDb[toIndex] >= anomalyDb; toIndex++) {
    if (powerDb[toIndex] > powerDb[peakIndex]) peakIndex = toIndex
  }
  return { fromIndex, toIndex, peakIndex }
}

/**
 * The strongest excursion of `frame` whose peak lies in the window of `line`, or null.
 * `frame` has a grid, `powerDb` and `baselineDb`.
 */
export function findThresholdHit(frame, line, thresholdDb) {
  const { powerDb, baselineDb, stepMHz } = frame
  const anomalyDb = getAnomalyLevel(baselineDb, thresholdDb)
  const { fromIndex, toIndex } = findWindowBins(frame, line)

  let strongest = null
  for (let index = fromIndex; index < toIndex; index++) {
    if (powerDb[index] < anomalyDb) continue
    const excursion = measureExcursion(powerDb, index, anomalyDb)
    index = excursion.toIndex
    if (excursion.peakIndex < fromIndex || excursion.peakIndex >= toIndex) continue
    if (!strongest || powerDb[excursion.peakIndex] > powerDb[strongest.peakIndex]) {
      strongest = excursion
    }
  }
  if (!strongest) return null

  const binCount = strongest.toIndex - strongest.fromIndex
  const widthKHz = Math.round(binCount * stepMHz * 1e6) / 1000
  const likelyInterference = widthKHz < MIN_LINE_WIDTH_KHZ
  return {
    observedMHz: roundFrequency(getBinFrequency(frame, strongest.peakIndex)),
    strengthDb: roundLevel(powerDb[strongest.peakIndex] - baselineDb),
    widthKHz,
    likelyInterference,
    isWidthUnresolved: !likelyInterference && binCount < MIN_RESOLVED_BIN_COUNT,
  }
}

/** No valid span reaches OH 1612 MHz, so it is checked on the untrimmed `frame` and its median. */
export function findHydroxylHit(frame, thresholdDb) {
  const grid = getFrameGrid(frame)
  const { fromIndex, toIndex } = findWindowBins(grid, HYDROXYL_LINE)
  if (fromIndex === toIndex) return null
  const { powerDb } = frame
  const measuredFrame = { ...grid, powerDb, baselineDb: computeMedian(powerDb) }
  return findThresholdHit(measuredFrame, HYDROXYL_LINE, thresholdDb)
}
