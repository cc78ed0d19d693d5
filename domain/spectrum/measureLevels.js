// A frame's median, peak and anomalies in one pass, because on Hermes each further pass costs a
// fifth of parsing the frame. The median follows Floyd and Rivest: a sample brackets it, and the
// pass keeps only the levels inside the bracket for selection. The result is exact.

import { averageRanks, selectRank } from './statistics.js'

const MIN_SAMPLED_BIN_COUNT = 128

// -84.1 is 6 dB above -90.1, although the floating-point sum says otherwise.
const LEVEL_EPSILON_DB = 1e-9

// Half the bracket, in standard deviations of the median's rank within the sample.
const BRACKET_SIGMAS = 2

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

/** `raisedIndices` are the bins at least `thresholdDb` above the bracket's lower limit. */
function scanLevels(powerDb, workspace, { lowDb, highDb }, thresholdDb) {
  const raisedDb = lowDb + thresholdDb
  const raisedIndices = []
  let peakDb = -Infinity
  let peakIndex = 0
  let belowCount = 0
  let insideCount = 0
  for (let index = 0, binCount = powerDb.length; index < binCount; index++) {
    const levelDb = powerDb[index]
    if (levelDb < lowDb) {
      belowCount++
      continue
    }
    if (levelDb <= highDb) workspace[insideCount++] = levelDb
    if (levelDb >= raisedDb) raisedIndices.push(index)
    if (levelDb > peakDb) {
      peakDb = levelDb
      peakIndex = index
    }
  }
  return { peakIndex, belowCount, insideCount, raisedIndices }
}

/**
 * Returns `{ peakIndex, medianDb, anomalyIndices }`, the last being the bins at least `thresholdDb`
 * above the median. `powerDb` holds no NaN, and `workspace` is scratch memory at least as long.
 */
export function measureLevels(powerDb, workspace, thresholdDb) {
  const marginDb = thresholdDb - LEVEL_EPSILON_DB
  const lowerRank = (powerDb.length - 1) >> 1
  const upperRank = powerDb.length >> 1

  const bracket = estimateMedianBracket(powerDb, workspace)
  let scan = scanLevels(powerDb, workspace, bracket, marginDb)
  // The sample misses the median in about one frame of twenty-five, and then one limit is dropped.
  if (lowerRank < scan.belowCount) {
    scan = scanLevels(powerDb, workspace, { ...bracket, lowDb: -Infinity }, marginDb)
  } else if (upperRank >= scan.belowCount + scan.insideCount) {
    scan = scanLevels(powerDb, workspace, { ...bracket, highDb: Infinity }, marginDb)
  }

  const { peakIndex, belowCount, insideCount, raisedIndices } = scan
  const medianDb = averageRanks(
    workspace,
    insideCount,
    lowerRank - belowCount,
    upperRank - belowCount
  )
  const anomalyIndices = raisedIndices.filter((index) => powerDb[index] >= medianDb + marginDb)
  return { peakIndex, medianDb, anomalyIndices }
}
