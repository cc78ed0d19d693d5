import { getLowerEdge, getUpperEdge } from './grid.js'

// -84.1 is 6 dB above -90.1, although the floating-point sum says otherwise.
const LEVEL_EPSILON_DB = 1e-9

// Excursion edges are inset by this part of a bin, so that neighbouring bins never overlap.
const EDGE_INSET_BINS = 0.25

// Bounds the memory that a receiver with ever-changing grids can take.
const MAX_TRACKED_EDGE_COUNT = 262_144

/** The lowest level that counts as an anomaly. */
export function getAnomalyLevel(baselineDb, thresholdDb) {
  return baselineDb + thresholdDb - LEVEL_EPSILON_DB
}

/** Ascending `[lowerMHz, upperMHz, …]` of each run of bins at or above `anomalyDb`. */
export function findExcursionEdges({ startMHz, stepMHz, binCount, powerDb }, anomalyDb) {
  const halfWidthMHz = (0.5 - EDGE_INSET_BINS) * stepMHz
  const edgesMHz = []
  for (let index = 0; index < binCount; index++) {
    if (powerDb[index] < anomalyDb) continue
    const lowerMHz = startMHz + index * stepMHz - halfWidthMHz
    while (index + 1 < binCount && powerDb[index + 1] >= anomalyDb) index++
    edgesMHz.push(lowerMHz, startMHz + index * stepMHz + halfWidthMHz)
  }
  return edgesMHz
}

/** The number of excursions in `edgesMHz` that overlap none in `previousEdgesMHz`. */
export function countNewExcursions(edgesMHz, previousEdgesMHz) {
  const previousLength = previousEdgesMHz.length
  let newCount = 0
  let previousIndex = 0
  for (let index = 0; index < edgesMHz.length; index += 2) {
    while (
      previousIndex < previousLength &&
      previousEdgesMHz[previousIndex + 1] < edgesMHz[index]
    ) {
      previousIndex += 2
    }
    const isOverlapping =
      previousIndex < previousLength && previousEdgesMHz[previousIndex] <= edgesMHz[index + 1]
    if (!isOverlapping) newCount++
  }
  return newCount
}

/** `previousEdgesMHz` with the part that `grid` covers replaced by `edgesMHz`. */
export function replaceExcursions(previousEdgesMHz, grid, edgesMHz) {
  if (previousEdgesMHz.length > MAX_TRACKED_EDGE_COUNT) return edgesMHz
  const minMHz = getLowerEdge(grid)
  const maxMHz = getUpperEdge(grid)

  let belowLength = 0
  while (previousEdgesMHz[belowLength] < minMHz) belowLength += 2
  const edgesBelow = previousEdgesMHz.slice(0, belowLength)
  if (edgesBelow[belowLength - 1] > minMHz) edgesBelow[belowLength - 1] = minMHz

  let aboveIndex = previousEdgesMHz.length
  while (previousEdgesMHz[aboveIndex - 1] > maxMHz) aboveIndex -= 2
  const edgesAbove = previousEdgesMHz.slice(aboveIndex)
  if (edgesAbove[0] < maxMHz) edgesAbove[0] = maxMHz

  if (edgesBelow.length + edgesAbove.length === 0) return edgesMHz
  return edgesBelow.concat(edgesMHz, edgesAbove)
}
