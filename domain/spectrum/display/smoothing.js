// Smoothing is a running median, then a light mean. A mean alone would turn each interference
// spike into a block as wide as its window, which looks like a line.

import { computeMedianInPlace } from '../statistics.js'

// Well under the 40 kHz of the narrowest hydrogen line, which therefore keeps its height.
const DEFAULT_SMOOTHING_MHZ = 0.025
const MAX_WINDOW_FRACTION = 1 / 12
// A wider window first averages its bins into this many blocks, which bounds the median's cost.
const MAX_MEDIAN_LENGTH = 9
const POINTS_PER_WINDOW = 3

/** The windows that the control offers for `totalBinCount` bins: 1 (off), 3, 5, 9, 17 and so on. */
export function listSmoothingBinCounts(totalBinCount) {
  const binCounts = [1, 3]
  for (let count = 5; count <= totalBinCount * MAX_WINDOW_FRACTION; count = 2 * count - 1) {
    binCounts.push(count)
  }
  return binCounts
}

/** The widest of `binCounts` within `requestedBinCount`, or within the default when that is null. */
export function chooseSmoothingBinCount(binCounts, requestedBinCount, stepMHz) {
  const maxBinCount = requestedBinCount ?? DEFAULT_SMOOTHING_MHZ / stepMHz
  return Math.max(1, ...binCounts.filter((count) => count <= maxBinCount))
}

function averageBlocks(segment, blockLength) {
  if (blockLength === 1) return segment
  const { startMHz, stepMHz, powerDb } = segment
  const meansDb = new Float32Array(Math.floor(powerDb.length / blockLength))
  let index = 0
  for (let blockIndex = 0; blockIndex < meansDb.length; blockIndex++) {
    let sumDb = 0
    for (const endIndex = index + blockLength; index < endIndex; index++) sumDb += powerDb[index]
    meansDb[blockIndex] = sumDb / blockLength
  }
  return {
    startMHz: startMHz + ((blockLength - 1) / 2) * stepMHz,
    stepMHz: blockLength * stepMHz,
    powerDb: meansDb,
  }
}

function computeWindowMedians(levelsDb, { binCount, stride }) {
  const radius = binCount >> 1
  const windowDb = new Float32Array(binCount)
  const mediansDb = new Float32Array(Math.ceil(levelsDb.length / stride))
  for (let pointIndex = 0; pointIndex < mediansDb.length; pointIndex++) {
    const centerIndex = Math.min(levelsDb.length - 1, pointIndex * stride + (stride >> 1))
    const endIndex = Math.min(levelsDb.length, centerIndex + radius + 1)
    let count = 0
    for (let index = Math.max(0, centerIndex - radius); index < endIndex; index++) {
      const levelDb = levelsDb[index]
      if (levelDb === levelDb) windowDb[count++] = levelDb
    }
    const isGap = Number.isNaN(levelsDb[centerIndex])
    mediansDb[pointIndex] = isGap ? NaN : computeMedianInPlace(windowDb, count)
  }
  return mediansDb
}

/** Weights of 1, 2, 1. A point beside a gap or an end keeps its level. */
function averageNeighbors(levelsDb) {
  const averagedDb = levelsDb.slice()
  for (let index = 1; index < levelsDb.length - 1; index++) {
    const meanDb = (levelsDb[index - 1] + 2 * levelsDb[index] + levelsDb[index + 1]) / 4
    if (meanDb === meanDb) averagedDb[index] = meanDb
  }
  return averagedDb
}

function smoothSegment(segment, widthMHz) {
  // One hop of a sweep can be shorter than the window. The length is odd, to have a centre.
  const windowLength = Math.min(Math.round(widthMHz / segment.stepMHz), segment.powerDb.length) | 1
  if (windowLength === 1) return segment
  const binCount = Math.min(windowLength, MAX_MEDIAN_LENGTH)
  const { startMHz, stepMHz, powerDb } = averageBlocks(segment, Math.round(windowLength / binCount))
  // An odd stride puts each point on the centre of a bin.
  const stride = Math.floor(binCount / POINTS_PER_WINDOW) | 1
  return {
    startMHz: startMHz + (stride >> 1) * stepMHz,
    stepMHz: stride * stepMHz,
    powerDb: averageNeighbors(computeWindowMedians(powerDb, { binCount, stride })),
  }
}

/** Smooths over a window of `widthMHz`. The result may have wider bins. A gap stays a gap. */
export function smoothSpectrum(spectrum, widthMHz) {
  return spectrum.map((segment) => smoothSegment(segment, widthMHz))
}
