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
 * Splits the bins of `grid` at the column edges, into the `binGroups` that addFrameToIntegration
 * fills. Column `fromColumn + i` shows group `groupIndices[i]`: the bins centred in the column, or
 * else the nearest bin.
 */
export function createBinGroups(grid, edgesMHz) {
  const { startMHz, stepMHz, binCount } = grid
  // A neighbouring hop must not spill into a column that it only touches.
  const insetMHz = Math.min(stepMHz, edgesMHz[1] - edgesMHz[0], FINE_COLUMN_WIDTH_MHZ) / 4
  const fromColumn = Math.max(0, bisectRight(edgesMHz, getLowerEdge(grid) + insetMHz) - 1)
  const toColumn = Math.min(
    edgesMHz.length - 1,
    bisectLeft(edgesMHz, getUpperEdge(grid) - insetMHz)
  )

  const endIndices = []
  const groupIndices = []
  let firstIndex = 0
  for (let column = fromColumn; column < toColumn; column++) {
    const lowerPosition = (edgesMHz[column] - startMHz) / stepMHz
    const upperPosition = (edgesMHz[column + 1] - startMHz) / stepMHz
    const endIndex = Math.min(binCount, Math.ceil(upperPosition))
    const isNextBinNearest =
      firstIndex < binCount && (lowerPosition + upperPosition) / 2 >= firstIndex - 0.5
    const hasBins = endIndex > firstIndex
    const isNextGroup = hasBins || isNextBinNearest || firstIndex === 0
    groupIndices.push(isNextGroup ? endIndices.length : endIndices.length - 1)
    if (!hasBins) continue
    endIndices.push(endIndex)
    firstIndex = endIndex
  }
  if (firstIndex < binCount) endIndices.push(binCount)
  return { fromColumn, groupIndices, endIndices, powerSums: new Float64Array(endIndices.length) }
}

/** The `columns` argument of addToRows: the power for each bin of the filled `binGroups`. */
export function getColumnPowers({ fromColumn, groupIndices, endIndices, powerSums }, columnCount) {
  const powers = new Float64Array(columnCount)
  groupIndices.forEach((groupIndex, offset) => {
    const binCount = endIndices[groupIndex] - (endIndices[groupIndex - 1] ?? 0)
    powers[fromColumn + offset] = powerSums[groupIndex] / binCount
  })
  return { powers, fromColumn, toColumn: fromColumn + groupIndices.length }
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
