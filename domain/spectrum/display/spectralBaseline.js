// The passband under a spectrum. Block medians follow any passband shape and ignore narrow
// carriers, but they would also follow a hydrogen line, which is as wide as many blocks. The blocks
// around H I are therefore bridged by a parabola through the blocks at both sides. A line only adds
// power, so a bridge that passes above some block is spanning ripple, and is shortened.

import { extent, mean } from 'd3-array'

import { computeDotProduct, computePowers, fitLeastSquares } from '../detection/leastSquares.js'
import { HYDROGEN_REST_MHZ, MIN_LINE_WIDTH_KHZ } from '../lineTable.js'
import { computeMedian, computeRobustSigma } from '../statistics.js'

const BLOCK_COUNT = 48
const MIN_BLOCK_LENGTH = 5
const LINE_HALF_WIDTH_MHZ = 0.55
const FLANK_BLOCK_COUNT = 3
// A bridge may pass above a block by the largest of these three amounts.
const MIN_TOLERANCE_DB = 0.02
const TOLERANCE_LINE_FRACTION = 0.06
// In units of the noise of one level, which is about 3σ for the median of a block.
const TOLERANCE_SIGMA = 1.5

function computeBlocks(frequenciesMHz, levelsDb) {
  const indexes = []
  levelsDb.forEach((levelDb, index) => {
    if (!Number.isNaN(levelDb)) indexes.push(index)
  })
  const blockLength = Math.max(MIN_BLOCK_LENGTH, Math.round(indexes.length / BLOCK_COUNT))
  const blocks = []
  for (let start = 0; start < indexes.length; start += blockLength) {
    const blockIndexes = indexes.slice(start, start + blockLength)
    blocks.push({
      offsetMHz: mean(blockIndexes, (index) => frequenciesMHz[index]) - HYDROGEN_REST_MHZ,
      levelDb: computeMedian(blockIndexes.map((index) => levelsDb[index])),
    })
  }
  return blocks
}

/** The noise of one level, from second differences, in which a smooth passband cancels. */
function measureNoiseSigma(levelsDb) {
  const differencesDb = levelsDb.map(
    (levelDb, index) => levelsDb[index - 1] - 2 * levelDb + levelsDb[index + 1]
  )
  return computeRobustSigma(differencesDb) / Math.sqrt(6) || 0
}

/** The bridge over `blocks[firstIndex]` up to `blocks[endIndex - 1]`, and how the blocks depart from it. */
function fitBridge(blocks, firstIndex, endIndex) {
  const nearbyBlocks = blocks.slice(firstIndex - FLANK_BLOCK_COUNT, endIndex + FLANK_BLOCK_COUNT)
  const flankBlocks = [
    ...nearbyBlocks.slice(0, FLANK_BLOCK_COUNT),
    ...nearbyBlocks.slice(-FLANK_BLOCK_COUNT),
  ]
  const { coefficients } = fitLeastSquares(
    flankBlocks.map(({ offsetMHz }) => computePowers(offsetMHz, 2)),
    flankBlocks.map(({ levelDb }) => levelDb),
    flankBlocks.map(() => 1)
  )
  const getLevelDb = (offsetMHz) => computeDotProduct(coefficients, computePowers(offsetMHz, 2))
  const [lowDb, lineDb] = extent(
    nearbyBlocks,
    (block) => block.levelDb - getLevelDb(block.offsetMHz)
  )
  return { firstIndex, endIndex, getLevelDb, overshootDb: -lowDb, lineDb }
}

function findBridge(blocks, noiseSigmaDb) {
  // A narrower band holds no line, and can make the parabola's fit singular.
  const bandMHz = blocks[blocks.length - 1].offsetMHz - blocks[0].offsetMHz
  if (bandMHz * 1000 < MIN_LINE_WIDTH_KHZ) return null

  // In a band too narrow to extend past the line, the outermost blocks are the flanks.
  const lineBlocks = blocks
    .slice(FLANK_BLOCK_COUNT, -FLANK_BLOCK_COUNT)
    .filter(({ offsetMHz }) => Math.abs(offsetMHz) < LINE_HALF_WIDTH_MHZ)
  if (lineBlocks.length === 0) return null

  const noiseToleranceDb = Math.max(MIN_TOLERANCE_DB, TOLERANCE_SIGMA * noiseSigmaDb)
  const isAcceptable = ({ firstIndex, endIndex, overshootDb, lineDb }) =>
    endIndex - firstIndex === 1 ||
    overshootDb <= Math.max(noiseToleranceDb, TOLERANCE_LINE_FRACTION * lineDb)

  const firstLineIndex = blocks.indexOf(lineBlocks[0])
  let bridge = fitBridge(blocks, firstLineIndex, firstLineIndex + lineBlocks.length)
  while (!isAcceptable(bridge)) {
    const withoutFirst = fitBridge(blocks, bridge.firstIndex + 1, bridge.endIndex)
    const withoutLast = fitBridge(blocks, bridge.firstIndex, bridge.endIndex - 1)
    bridge = withoutFirst.overshootDb < withoutLast.overshootDb ? withoutFirst : withoutLast
  }
  return bridge
}

/**
 * The baseline in dB at each of the ascending `frequenciesMHz`. `levelsDb` may hold NaN. With
 * `mayHoldLine` false, a hump at H I counts as passband like any other.
 */
export function computeSpectralBaseline(frequenciesMHz, levelsDb, mayHoldLine = true) {
  const blocks = computeBlocks(frequenciesMHz, levelsDb)
  const baselineDb = new Float32Array(levelsDb.length)
  if (blocks.length < 2) return baselineDb.fill(blocks[0]?.levelDb ?? NaN)

  const bridge = mayHoldLine && findBridge(blocks, measureNoiseSigma(levelsDb))
  const bridgedBlocks = bridge ? blocks.slice(bridge.firstIndex, bridge.endIndex) : []
  for (const block of bridgedBlocks) block.levelDb = bridge.getLevelDb(block.offsetMHz)

  let upperIndex = 1
  for (let index = 0; index < baselineDb.length; index++) {
    const offsetMHz = frequenciesMHz[index] - HYDROGEN_REST_MHZ
    while (upperIndex < blocks.length - 1 && blocks[upperIndex].offsetMHz < offsetMHz) upperIndex++
    const lower = blocks[upperIndex - 1]
    const upper = blocks[upperIndex]
    const fraction = (offsetMHz - lower.offsetMHz) / (upper.offsetMHz - lower.offsetMHz)
    baselineDb[index] = lower.levelDb + fraction * (upper.levelDb - lower.levelDb)
  }
  return baselineDb
}
