// A waterfall's columns are given by their edges in MHz. They are narrower near H I, so that a
// zoomed view resolves the line even when the receiver covers far more.

import { bisectLeft, bisectRight } from 'd3-array'

import { getLowerEdge, getUpperEdge } from './grid.js'
import { HYDROGEN_LINE } from './lineTable.js'
import { createRow } from './timeGrid.js'

export const MAX_COLUMN_COUNT = 384

const FINE_HALF_WIDTH_MHZ = 1
const FINE_COLUMN_WIDTH_MHZ = 0.01

/** Zones `{ minMHz, maxMHz, columnCount }` that tile the range. No column is narrower than a bin. */
function planZones({ minMHz, maxMHz }, stepMHz) {
  const createZone = (fromMHz, toMHz, columnWidthMHz) => ({
    minMHz: fromMHz,
    maxMHz: toMHz,
    columnCount: Math.max(1, Math.round((toMHz - fromMHz) / Math.max(stepMHz, columnWidthMHz))),
  })
  const uniformWidthMHz = (maxMHz - minMHz) / MAX_COLUMN_COUNT
  const fineWidthMHz = Math.max(stepMHz, FINE_COLUMN_WIDTH_MHZ)
  const fineMinMHz = Math.max(minMHz, HYDROGEN_LINE.restMHz - FINE_HALF_WIDTH_MHZ)
  const fineMaxMHz = Math.min(maxMHz, HYDROGEN_LINE.restMHz + FINE_HALF_WIDTH_MHZ)
  if (uniformWidthMHz <= fineWidthMHz || fineMaxMHz - fineMinMHz < 2 * fineWidthMHz) {
    return [createZone(minMHz, maxMHz, uniformWidthMHz)]
  }

  const fineZone = createZone(fineMinMHz, fineMaxMHz, fineWidthMHz)
  // Rounding can add one column on each side.
  const outerColumnCount = MAX_COLUMN_COUNT - fineZone.columnCount - 2
  const outerWidthMHz = (maxMHz - minMHz - (fineMaxMHz - fineMinMHz)) / outerColumnCount
  return [
    createZone(minMHz, fineMinMHz, outerWidthMHz),
    fineZone,
    createZone(fineMaxMHz, maxMHz, outerWidthMHz),
  ].filter((zone) => zone.minMHz < zone.maxMHz)
}

export function createColumnEdges(range, stepMHz) {
  const edgesMHz = []
  for (const { minMHz, maxMHz, columnCount } of planZones(range, stepMHz)) {
    for (let index = 0; index < columnCount; index++) {
      edgesMHz.push(minMHz + ((maxMHz - minMHz) * index) / columnCount)
    }
  }
  return Float64Array.from([...edgesMHz, range.maxMHz])
}

/**
 * Writes into `powers` the mean linear power of `frame` in each column that it covers, and returns
 * `{ powers, fromColumn, toColumn }`. A column without a bin centre takes the nearest bin.
 */
export function reduceToColumns(frame, edgesMHz, powers) {
  const { ceil, max, min, round } = Math
  const { startMHz, stepMHz, binCount, linearPower } = frame
  // A neighbouring hop must not spill into a column that it only touches.
  const insetMHz = min(stepMHz, edgesMHz[1] - edgesMHz[0], FINE_COLUMN_WIDTH_MHZ) / 4
  const fromColumn = max(0, bisectRight(edgesMHz, getLowerEdge(frame) + insetMHz) - 1)
  const toColumn = min(powers.length, bisectLeft(edgesMHz, getUpperEdge(frame) - insetMHz))

  let binIndex = max(0, ceil((edgesMHz[fromColumn] - startMHz) / stepMHz))
  for (let column = fromColumn; column < toColumn; column++) {
    let endPosition = (edgesMHz[column + 1] - startMHz) / stepMHz
    if (endPosition > binCount) endPosition = binCount
    if (binIndex < endPosition) {
      const firstIndex = binIndex
      let powerSum = 0
      for (; binIndex < endPosition; binIndex++) powerSum += linearPower[binIndex]
      powers[column] = powerSum / (binIndex - firstIndex)
    } else {
      const centerMHz = (edgesMHz[column] + edgesMHz[column + 1]) / 2
      powers[column] =
        linearPower[min(binCount - 1, max(0, round((centerMHz - startMHz) / stepMHz)))]
    }
  }
  return { powers, fromColumn, toColumn }
}

/** Returns `remapRow(row)`, which moves a row from `oldEdgesMHz` to `newEdgesMHz`. */
export function createRowRemapper(oldEdgesMHz, newEdgesMHz) {
  const oldCentersMHz = oldEdgesMHz
    .subarray(1)
    .map((edgeMHz, index) => (edgeMHz + oldEdgesMHz[index]) / 2)
  const sourceRanges = Array.from(newEdgesMHz.subarray(1), (upperMHz, column) => {
    const lowerMHz = newEdgesMHz[column]
    const fromIndex = bisectLeft(oldCentersMHz, lowerMHz)
    const toIndex = bisectLeft(oldCentersMHz, upperMHz)
    if (fromIndex < toIndex) return { fromIndex, toIndex }
    const containingIndex = bisectRight(oldEdgesMHz, (lowerMHz + upperMHz) / 2) - 1
    return {
      fromIndex: Math.max(0, containingIndex),
      toIndex: Math.min(oldCentersMHz.length, containingIndex + 1),
    }
  })

  return function remapRow(oldRow) {
    if (!oldRow) return null
    const row = createRow(sourceRanges.length)
    sourceRanges.forEach(({ fromIndex, toIndex }, column) => {
      for (let index = fromIndex; index < toIndex; index++) {
        row.powerSums[column] += oldRow.powerSums[index] / (toIndex - fromIndex)
        row.frameCounts[column] += oldRow.frameCounts[index] / (toIndex - fromIndex)
      }
    })
    return row
  }
}
