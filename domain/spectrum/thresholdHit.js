import { roundLevel } from './decibels.js'
import { createFrameTrimmer, getFrameGrid } from './frameTrimmer.js'
import { findBinRange, getBinFrequency, roundFrequency } from './grid.js'
import { HYDROXYL_LINE, LINE_WINDOW_MHZ, MIN_LINE_WIDTH_KHZ } from './lineTable.js'

const MIN_RESOLVED_BIN_COUNT = 3

function findWindowBins(grid, { restMHz }) {
  return findBinRange(grid, {
    minMHz: restMHz - LINE_WINDOW_MHZ,
    maxMHz: restMHz + LINE_WINDOW_MHZ,
  })
}

function findPeakIndex(powerDb, firstIndex, lastIndex) {
  let peakIndex = firstIndex
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    if (powerDb[index] > powerDb[peakIndex]) peakIndex = index
  }
  return peakIndex
}

/** The strongest of a trimmed frame's `excursions` whose peak lies in the window of `line`, or null. */
export function findThresholdHit(frame, line) {
  const { powerDb, baselineDb, stepMHz, excursions } = frame
  const { fromIndex, toIndex } = findWindowBins(frame, line)

  let strongest = null
  for (let index = 0; excursions[index] < toIndex; index += 2) {
    if (excursions[index + 1] < fromIndex) continue
    const peakIndex = findPeakIndex(powerDb, excursions[index], excursions[index + 1])
    if (peakIndex < fromIndex || peakIndex >= toIndex) continue
    if (!strongest || powerDb[peakIndex] > powerDb[strongest.peakIndex]) {
      strongest = { peakIndex, binCount: excursions[index + 1] - excursions[index] + 1 }
    }
  }
  if (!strongest) return null

  const { peakIndex, binCount } = strongest
  const widthKHz = Math.round(binCount * stepMHz * 1e6) / 1000
  const likelyInterference = widthKHz < MIN_LINE_WIDTH_KHZ
  return {
    observedMHz: roundFrequency(getBinFrequency(frame, peakIndex)),
    strengthDb: roundLevel(powerDb[peakIndex] - baselineDb),
    widthKHz,
    likelyInterference,
    isWidthUnresolved: !likelyInterference && binCount < MIN_RESOLVED_BIN_COUNT,
  }
}

/**
 * Returns `findHydroxylHit(parsedFrame)`. No valid span reaches OH 1612 MHz, so it is checked on the
 * whole frame, against that frame's median.
 */
export function createHydroxylFinder(thresholdDb) {
  const measureWholeFrame = createFrameTrimmer({ minMHz: -Infinity, maxMHz: Infinity }, thresholdDb)

  return function findHydroxylHit(parsedFrame) {
    const { fromIndex, toIndex } = findWindowBins(getFrameGrid(parsedFrame), HYDROXYL_LINE)
    if (fromIndex === toIndex) return null
    return findThresholdHit(measureWholeFrame(parsedFrame), HYDROXYL_LINE)
  }
}
