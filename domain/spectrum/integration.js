// An integration is the accumulated power on one grid:
// `{ startMHz, stepMHz, binCount, frameCount, powerSums, peakPowers, isBlended, passbands }`.
// `powerSums[i] / frameCount` is the mean linear power, and NaN in both arrays marks a gap.
// `isBlended` means that the passbands of different tunings were averaged in it, which leaves steps
// that a line search would take for signal. For `passbands` see passbands.js.

import { LOG_POWER_PER_DB } from './decibels.js'
import { getLowerEdge, getUpperEdge, sliceGrid } from './grid.js'
import { addPassbandFrames, combinePassbands, copyPassbands } from './passbands.js'

export function createIntegration({ startMHz, stepMHz, binCount }) {
  return {
    startMHz,
    stepMHz,
    binCount,
    frameCount: 0,
    powerSums: new Float64Array(binCount),
    peakPowers: new Float64Array(binCount),
    isBlended: false,
    passbands: [],
  }
}

/**
 * Adds a trimmed frame on the same grid, and returns its total linear power. The waterfall needs the
 * same values, so this pass also adds the power of the bins before `binGroups.endIndices[i]` (and
 * after the previous group) to `binGroups.powerSums[i]`.
 */
export function addFrameToIntegration(
  integration,
  { powerDb, binCount, passband },
  binGroups = { endIndices: [binCount], powerSums: [0] }
) {
  const { exp } = Math
  const logPowerPerDb = LOG_POWER_PER_DB
  const { powerSums, peakPowers } = integration
  const { endIndices, powerSums: groupSums } = binGroups
  let totalPower = 0
  let index = 0
  for (let groupIndex = 0; index < binCount; groupIndex++) {
    let groupSum = 0
    const endIndex = endIndices[groupIndex]
    for (; index < endIndex; index++) {
      const power = exp(powerDb[index] * logPowerPerDb)
      groupSum += power
      powerSums[index] += power
      if (power > peakPowers[index]) peakPowers[index] = power
    }
    groupSums[groupIndex] += groupSum
    totalPower += groupSum
  }
  integration.frameCount += 1
  addPassbandFrames(integration.passbands, passband, 1)
  return totalPower
}

/** A view of bins `[fromIndex, toIndex)` that shares the arrays of `integration`. */
export function sliceIntegration(integration, fromIndex, toIndex) {
  return {
    ...integration,
    ...sliceGrid(integration, fromIndex, toIndex),
    passbands: copyPassbands(integration),
    powerSums: integration.powerSums.subarray(fromIndex, toIndex),
    peakPowers: integration.peakPowers.subarray(fromIndex, toIndex),
  }
}

function convertToSegment({ startMHz, stepMHz, binCount }, powers, divisor) {
  const { log } = Math
  const dbPerLogPower = 1 / LOG_POWER_PER_DB
  const powerDb = new Float32Array(binCount)
  for (let index = 0; index < binCount; index++) {
    powerDb[index] = log(powers[index] / divisor) * dbPerLogPower
  }
  return { startMHz, stepMHz, powerDb }
}

export function computeAverageSegment(integration) {
  return convertToSegment(integration, integration.powerSums, integration.frameCount)
}

export function computePeakHoldSegment(integration) {
  return convertToSegment(integration, integration.peakPowers, 1)
}

/** Each target bin takes the source bins centred in it, or else the one that contains its centre. */
function addResampledSource(source, target, frameCounts) {
  const { ceil, floor, max, min, round } = Math
  const {
    powerSums: sourceSums,
    peakPowers: sourcePeaks,
    binCount: sourceBinCount,
    frameCount,
  } = source
  const { powerSums, peakPowers } = target
  const locateInTarget = (frequencyMHz) => (frequencyMHz - target.startMHz) / target.stepMHz
  const marginMHz = max(0, (target.stepMHz - source.stepMHz) / 2)
  const firstIndex = max(0, ceil(locateInTarget(getLowerEdge(source) - marginMHz)))
  const lastIndex = min(
    target.binCount - 1,
    floor(locateInTarget(getUpperEdge(source) + marginMHz))
  )
  const stepRatio = target.stepMHz / source.stepMHz
  const firstEdge = (getLowerEdge(target) - source.startMHz) / source.stepMHz

  for (let index = firstIndex; index <= lastIndex; index++) {
    let fromIndex = ceil(firstEdge + index * stepRatio)
    let toIndex = ceil(firstEdge + (index + 1) * stepRatio)
    if (fromIndex === toIndex) {
      fromIndex = round(firstEdge + (index + 0.5) * stepRatio)
      toIndex = fromIndex + 1
    }
    if (fromIndex < 0) fromIndex = 0
    if (toIndex > sourceBinCount) toIndex = sourceBinCount

    let powerSum = 0
    let coveredCount = 0
    for (let sourceIndex = fromIndex; sourceIndex < toIndex; sourceIndex++) {
      const sourceSum = sourceSums[sourceIndex]
      if (!(sourceSum > 0)) continue
      powerSum += sourceSum
      coveredCount++
      if (sourcePeaks[sourceIndex] > peakPowers[index]) peakPowers[index] = sourcePeaks[sourceIndex]
    }
    if (coveredCount === 0) continue
    powerSums[index] += powerSum / coveredCount
    frameCounts[index] += frameCount
  }
}

/**
 * Combines `sources` on `grid`: power by the mean over all frames, peak hold by the maximum.
 * Bins may have seen different numbers of frames; the result carries the highest `frameCount`.
 */
export function resampleIntegrations(sources, grid) {
  const target = createIntegration(grid)
  const frameCounts = new Float64Array(grid.binCount)
  for (const source of sources) addResampledSource(source, target, frameCounts)

  const { powerSums, peakPowers, binCount } = target
  let frameCount = 1
  for (let index = 0; index < binCount; index++) {
    if (frameCounts[index] > frameCount) frameCount = frameCounts[index]
  }
  for (let index = 0; index < binCount; index++) {
    powerSums[index] *= frameCount / frameCounts[index]
    if (frameCounts[index] === 0) peakPowers[index] = NaN
  }
  return {
    ...target,
    frameCount,
    isBlended: sources.some((source) => source.isBlended),
    passbands: combinePassbands(sources, grid),
  }
}
