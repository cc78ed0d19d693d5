import { findExcursions } from './excursions.js'
import { findBinRange, getBinFrequency, getGridRange, sliceGrid } from './grid.js'
import { measureLevels } from './measureLevels.js'

/** The grid of a parsed frame. */
export function getFrameGrid({ startMHz, stepMHz, powerDb }) {
  return { startMHz, stepMHz, binCount: powerDb.length }
}

/**
 * Returns `trimFrame(frame)`, which keeps the bins centred inside `span` and measures them:
 * `{ startMHz, stepMHz, binCount, powerDb, baselineDb, peakMHz, peakDb, excursions, passband }`, or
 * null when no bin is inside. The next call overwrites `powerDb`.
 */
export function createFrameTrimmer(span, thresholdDb) {
  let levelsDb = new Float64Array(0)
  let workspace = new Float64Array(0)

  return function trimFrame(frame) {
    const frameGrid = getFrameGrid(frame)
    const { fromIndex, toIndex } = findBinRange(frameGrid, span)
    if (fromIndex === toIndex) return null

    if (levelsDb.length < frameGrid.binCount) {
      levelsDb = new Float64Array(frameGrid.binCount)
      workspace = new Float64Array(frameGrid.binCount)
    }
    levelsDb.set(frame.powerDb)
    const powerDb = levelsDb.subarray(fromIndex, toIndex)
    const { peakIndex, medianDb, anomalyIndices } = measureLevels(powerDb, workspace, thresholdDb)
    const { startMHz, stepMHz, binCount } = sliceGrid(frameGrid, fromIndex, toIndex)
    return {
      startMHz,
      stepMHz,
      binCount,
      powerDb,
      baselineDb: medianDb,
      peakMHz: getBinFrequency(frameGrid, fromIndex + peakIndex),
      peakDb: powerDb[peakIndex],
      excursions: findExcursions(anomalyIndices),
      passband: getGridRange(frameGrid),
    }
  }
}
