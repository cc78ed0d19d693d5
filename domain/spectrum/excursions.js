import { getLowerEdge, getUpperEdge } from './grid.js'

// Excursion edges are inset by this part of a bin, so that neighbouring bins of one grid do not
// overlap. With more, a carrier near a bin's edge would count again after a retune.
const EDGE_INSET_BINS = 0.001

// Bounds the memory that a receiver with ever-changing grids can take.
const MAX_TRACKED_EDGE_COUNT = 262_144

/**
 * `[firstIndex, lastIndex, …]` of each run of adjacent bins in the ascending `anomalyIndices`. The
 * list is flat because a noisy frame has thousands of runs.
 */
export function findExcursions(anomalyIndices) {
  const binIndices = []
  for (let index = 0; index < anomalyIndices.length; index++) {
    const firstBinIndex = anomalyIndices[index]
    while (anomalyIndices[index + 1] === anomalyIndices[index] + 1) index++
    binIndices.push(firstBinIndex, anomalyIndices[index])
  }
  return binIndices
}

/** The excursions of a trimmed frame as `[lowerMHz, upperMHz, …]`. */
export function getExcursionEdges({ startMHz, stepMHz, excursions }) {
  const halfWidthBins = 0.5 - EDGE_INSET_BINS
  return excursions.map(
    (binIndex, index) =>
      startMHz + (binIndex + (index % 2 === 0 ? -halfWidthBins : halfWidthBins)) * stepMHz
  )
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
