import { convertPowerToDb, LOG_POWER_PER_DB } from './decibels.js'
import { findBinRange, getBinFrequency, sliceGrid } from './grid.js'
import { computeMedianInPlace } from './statistics.js'

/** The grid of a parsed frame. */
export function getFrameGrid({ startMHz, stepMHz, powerDb }) {
  return { startMHz, stepMHz, binCount: powerDb.length }
}

function copyLevels(sourceDb, fromIndex, powerDb, linearPower) {
  const { exp } = Math
  const logPowerPerDb = LOG_POWER_PER_DB
  let totalPower = 0
  let peakDb = -Infinity
  let peakIndex = 0
  for (let index = 0, binCount = powerDb.length; index < binCount; index++) {
    const levelDb = sourceDb[fromIndex + index]
    const power = exp(levelDb * logPowerPerDb)
    powerDb[index] = levelDb
    linearPower[index] = power
    totalPower += power
    if (levelDb > peakDb) {
      peakDb = levelDb
      peakIndex = index
    }
  }
  return { totalPower, peakDb, peakIndex }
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

    const { startMHz, stepMHz, binCount } = sliceGrid(frameGrid, fromIndex, toIndex)
    if (buffer.length < 3 * binCount) buffer = new Float64Array(3 * binCount)
    const powerDb = buffer.subarray(0, binCount)
    const linearPower = buffer.subarray(binCount, 2 * binCount)
    const medianWorkspace = buffer.subarray(2 * binCount, 3 * binCount)

    const { totalPower, peakDb, peakIndex } = copyLevels(
      frame.powerDb,
      fromIndex,
      powerDb,
      linearPower
    )
    medianWorkspace.set(powerDb)
    return {
      startMHz,
      stepMHz,
      binCount,
      powerDb,
      linearPower,
      totalPower,
      signalDb: convertPowerToDb(totalPower / binCount),
      baselineDb: computeMedianInPlace(medianWorkspace),
      peakMHz: getBinFrequency(frameGrid, fromIndex + peakIndex),
      peakDb,
    }
  }
}
