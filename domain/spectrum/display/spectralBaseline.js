// The passband under a spectrum. Block medians follow any passband shape and ignore narrow
// carriers, but they would also follow a hydrogen line, which is as wide as many blocks. The blocks
// around H I are therefore replaced by a parabola through the blocks at both sides.

import { mean } from 'd3-array'

import { computeDotProduct, computePowers, fitLeastSquares } from '../detection/leastSquares.js'
import { HYDROGEN_REST_MHZ } from '../lineTable.js'
import { computeMedian } from '../statistics.js'

const BLOCK_COUNT = 48
const MIN_BLOCK_LENGTH = 5
const LINE_HALF_WIDTH_MHZ = 0.55
const FLANK_BLOCK_COUNT = 4

function computeBlockMedians(frequenciesMHz, levelsDb) {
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

function bridgeLineBlocks(blocks) {
  // In a band too narrow to extend past the line, the outermost blocks are the flanks.
  const lineBlocks = blocks
    .slice(FLANK_BLOCK_COUNT, -FLANK_BLOCK_COUNT)
    .filter(({ offsetMHz }) => Math.abs(offsetMHz) < LINE_HALF_WIDTH_MHZ)
  if (lineBlocks.length === 0) return blocks

  const firstIndex = blocks.indexOf(lineBlocks[0])
  const endIndex = firstIndex + lineBlocks.length
  const flankBlocks = [
    ...blocks.slice(firstIndex - FLANK_BLOCK_COUNT, firstIndex),
    ...blocks.slice(endIndex, endIndex + FLANK_BLOCK_COUNT),
  ]
  const { coefficients } = fitLeastSquares(
    flankBlocks.map(({ offsetMHz }) => computePowers(offsetMHz, 2)),
    flankBlocks.map(({ levelDb }) => levelDb),
    flankBlocks.map(() => 1)
  )
  return blocks.map((block, index) => {
    if (index < firstIndex || index >= endIndex) return block
    const { offsetMHz } = block
    return { offsetMHz, levelDb: computeDotProduct(coefficients, computePowers(offsetMHz, 2)) }
  })
}

/** The baseline in dB at each of the ascending `frequenciesMHz`. `levelsDb` may hold NaN. */
export function computeSpectralBaseline(frequenciesMHz, levelsDb) {
  const blocks = bridgeLineBlocks(computeBlockMedians(frequenciesMHz, levelsDb))
  const baselineDb = new Float32Array(levelsDb.length)
  if (blocks.length < 2) return baselineDb.fill(blocks[0]?.levelDb ?? NaN)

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
