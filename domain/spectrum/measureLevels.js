// Everything that a frame's levels give in one pass, because on Hermes each further pass costs a
// fifth of parsing the frame. The median follows Floyd and Rivest: a sample brackets it, and the
// pass keeps only the levels inside the bracket for selection. The result is exact.

import { LOG_POWER_PER_DB } from './decibels.js'
import { averageRanks, computeMedianInPlace, selectRank } from './statistics.js'

const MIN_SAMPLED_BIN_COUNT = 512

// Half the bracket, in standard deviations of the median's rank within the sample.
const BRACKET_SIGMAS = 2.2

// A stride of this part of the frame spreads the sample evenly, and out of step with combs of carriers.
const GOLDEN_RATIO_FRACTION = 0.6180339887498949

function estimateMedianBracket(powerDb, workspace) {
  const binCount = powerDb.length
  if (binCount < MIN_SAMPLED_BIN_COUNT) return { lowDb: -Infinity, highDb: Infinity }
  const sampleCount = Math.round(0.75 * binCount ** (2 / 3))
  const stride = Math.round(binCount * GOLDEN_RATIO_FRACTION) | 1
  for (let index = 0; index < sampleCount; index++)
    workspace[index] = powerDb[(index * stride) % binCount]
  const margin = Math.ceil((BRACKET_SIGMAS * Math.sqrt(sampleCount)) / 2)
  const highRank = (sampleCount >> 1) + margin
  const highDb = selectRank(workspace, sampleCount, highRank)
  return { lowDb: selectRank(workspace, highRank, highRank - 2 * margin), highDb }
}

function selectMedian(powerDb, workspace, belowCount, insideCount) {
  const lowerRank = ((powerDb.length - 1) >> 1) - belowCount
  const upperRank = (powerDb.length >> 1) - belowCount
  if (lowerRank >= 0 && upperRank < insideCount)
    return averageRanks(workspace, insideCount, lowerRank, upperRank)
  // The sample missed the median, as it does in about one frame of forty.
  workspace.set(powerDb)
  return computeMedianInPlace(workspace, powerDb.length)
}

/**
 * Fills `linearPower` from `powerDb`, and returns `{ totalPower, peakIndex, medianDb }`.
 * `workspace` is scratch memory. All three are Float64Arrays of one length, without NaN.
 */
export function measureLevels(powerDb, linearPower, workspace) {
  const { exp } = Math
  const logPowerPerDb = LOG_POWER_PER_DB
  const { lowDb, highDb } = estimateMedianBracket(powerDb, workspace)
  let totalPower = 0
  let peakDb = -Infinity
  let peakIndex = 0
  let belowCount = 0
  let insideCount = 0
  for (let index = 0, binCount = powerDb.length; index < binCount; index++) {
    const levelDb = powerDb[index]
    const power = exp(levelDb * logPowerPerDb)
    linearPower[index] = power
    totalPower += power
    if (levelDb < lowDb) {
      belowCount++
      continue
    }
    if (levelDb <= highDb) workspace[insideCount++] = levelDb
    if (levelDb > peakDb) {
      peakDb = levelDb
      peakIndex = index
    }
  }
  return {
    totalPower,
    peakIndex,
    medianDb: selectMedian(powerDb, workspace, belowCount, insideCount),
  }
}
