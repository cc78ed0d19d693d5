import { convertPowerToDb } from './decibels.js'
import { findBinRange, getBinFrequency, sliceGrid } from './grid.js'
import { measureLevels } from './measureLevels.js'

/** The grid of a parsed frame. */
export function getFrameGrid({ startMHz, stepMHz, powerDb }) {
  return { startMHz, stepMHz, binCount: powerDb.length }
}

/**
 * Returns `trimFrame(frame)`, which keeps the bins centred inside `span` and measures them:
 * `{ startMHz, stepMHz, binCount, powerDb, linearPower, totalPower, signalDb, baselineDb, peakMHz,
 * peakDb }`, or null when no bin is inside. The next call overwrites both arrays.
 */
export function createFrameTrimmer(span) {
  let buffer = new Float64Array(0)

  return function trimFrame(frame) {
    const frameGrid = getFrameGrid(frame)
    const { fromIndex, toIndex } = findBinRange(frameGrid, span)
    if (fromIndex === toIndex) return null

    if (buffer.length < 3 * frameGrid.binCount) buffer = new Float64Array(3 * frameGrid.binCount)
    buffer.set(frame.powerDb)
    const [powerDb, linearPower, workspace] = [0, 1, 2].map((partIndex) =>
      buffer.subarray(
        partIndex * frameGrid.binCount + fromIndex,
        partIndex * frameGrid.binCount + toIndex
      )
    )

    const { totalPower, peakIndex, medianDb } = measureLevels(powerDb, linearPower, workspace)
    const { startMHz, stepMHz, binCount } = sliceGrid(frameGrid, fromIndex, toIndex)
    return {
      startMHz,
      stepMHz,
      binCount,
      powerDb,
      linearPower,
      totalPower,
      signalDb: convertPowerToDb(totalPower / binCount),
      baselineDb: medianDb,
      peakMHz: getBinFrequency(frameGrid, fromIndex + peakIndex),
      peakDb: powerDb[peakIndex],
    }
  }
}
