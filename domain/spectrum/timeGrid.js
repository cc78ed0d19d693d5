// Mean linear power in rows of equal duration: a waterfall, or with one column a power series.
// A grid is `{ startMs, rowDurationMs, rows }`. A row is null where nothing was recorded, or else
// `{ powerSums, frameCounts, levelsDb }`, where `levelsDb` caches getRowLevels.

import { convertDbToPower, LOG_POWER_PER_DB } from './decibels.js'

const INITIAL_ROW_DURATION_MS = 1000

export function createTimeGrid(startMs) {
  return { startMs, rowDurationMs: INITIAL_ROW_DURATION_MS, rows: [] }
}

export function createRow(columnCount) {
  return {
    powerSums: new Float64Array(columnCount),
    frameCounts: new Float32Array(columnCount),
    levelsDb: null,
  }
}

export function createRowFromLevels(levelsDb) {
  const row = createRow(levelsDb.length)
  for (let index = 0; index < levelsDb.length; index++) {
    if (Number.isNaN(levelsDb[index])) continue
    row.powerSums[index] = convertDbToPower(levelsDb[index])
    row.frameCounts[index] = 1
  }
  row.levelsDb = levelsDb
  return row
}

/** Levels in dB, NaN for a gap. The same array is returned until the row changes. */
export function getRowLevels(row) {
  if (row.levelsDb) return row.levelsDb
  const { log } = Math
  const { powerSums, frameCounts } = row
  const dbPerLogPower = 1 / LOG_POWER_PER_DB
  const levelsDb = new Float32Array(powerSums.length)
  for (let index = 0; index < levelsDb.length; index++) {
    levelsDb[index] = log(powerSums[index] / frameCounts[index]) * dbPerLogPower
  }
  row.levelsDb = levelsDb
  return levelsDb
}

export function getRowIndex({ startMs, rowDurationMs }, timeMs) {
  return Math.floor((timeMs - startMs) / rowDurationMs)
}

function combineRows(first, second) {
  if (!first || !second) return first ?? second ?? null
  const { powerSums, frameCounts } = first
  for (let index = 0; index < powerSums.length; index++) {
    powerSums[index] += second.powerSums[index]
    frameCounts[index] += second.frameCounts[index]
  }
  first.levelsDb = null
  return first
}

/** Doubles the row duration until `timeMs` falls within `maxRowCount` rows. */
export function coarsenToFit(grid, timeMs, maxRowCount) {
  while (getRowIndex(grid, timeMs) >= maxRowCount) {
    const rows = []
    for (let index = 0; index < grid.rows.length; index += 2) {
      rows.push(combineRows(grid.rows[index], grid.rows[index + 1]))
    }
    grid.rows = rows
    grid.rowDurationMs *= 2
  }
}

/** Drops the oldest rows until `timeMs` falls within `maxRowCount` rows. */
export function scrollToFit(grid, timeMs, maxRowCount) {
  const excessCount = getRowIndex(grid, timeMs) + 1 - maxRowCount
  if (excessCount <= 0) return
  grid.rows = grid.rows.slice(excessCount)
  grid.startMs += excessCount * grid.rowDurationMs
}

/**
 * Adds the sums of `frameCount` frames, `powers[fromColumn]` to `powers[toColumn - 1]`, to the row of
 * `timeMs` and to the rows between that and the row of `fromMs`, which belongs to an earlier frame.
 */
export function addToRows(grid, { powers, fromColumn, toColumn }, { fromMs, timeMs, frameCount }) {
  const { rows } = grid
  const lastIndex = Math.max(0, getRowIndex(grid, timeMs))
  const firstIndex = Math.min(lastIndex, Math.max(0, getRowIndex(grid, fromMs) + 1))
  while (rows.length <= lastIndex) rows.push(null)

  for (let rowIndex = firstIndex; rowIndex <= lastIndex; rowIndex++) {
    const row = (rows[rowIndex] ??= createRow(powers.length))
    const { powerSums, frameCounts } = row
    for (let index = fromColumn; index < toColumn; index++) {
      powerSums[index] += powers[index]
      frameCounts[index] += frameCount
    }
    row.levelsDb = null
  }
}
