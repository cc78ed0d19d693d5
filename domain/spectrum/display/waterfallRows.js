import { range } from 'd3-array'

import { clampValue } from './clampValue.js'

// A waterfall's row is the same array until it changes, so a finished group is averaged only once.
const groupsByFirstRow = new WeakMap()

/** The mean of each column of `rows`, ignoring NaN. */
export function computeColumnMeans(rows, columnCount) {
  const meansDb = new Float32Array(columnCount)
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    let sumDb = 0
    let count = 0
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const levelDb = rows[rowIndex][columnIndex]
      if (levelDb === levelDb) {
        sumDb += levelDb
        count++
      }
    }
    meansDb[columnIndex] = sumDb / count
  }
  return meansDb
}

function averageRows(rows, columnCount) {
  const group = groupsByFirstRow.get(rows[0])
  if (group?.rows.length === rows.length && rows.every((row, index) => row === group.rows[index])) {
    return group.meansDb
  }
  const meansDb = computeColumnMeans(rows, columnCount)
  groupsByFirstRow.set(rows[0], { rows, meansDb })
  return meansDb
}

/**
 * Averages adjacent rows until about `maxRowCount` remain, which lowers both the noise and the cost
 * of colouring. Groups are aligned to the clock, so they keep their rows as the waterfall scrolls.
 */
export function groupRows(waterfall, maxRowCount) {
  const { rowCount, columnCount, startMs, rowDurationMs } = waterfall
  const groupSize = Math.ceil(rowCount / maxRowCount)
  if (groupSize <= 1) return waterfall

  const leadingCount = Math.floor(startMs / rowDurationMs) % groupSize
  const rows = range(-leadingCount, rowCount, groupSize).map((firstIndex) => {
    const rowIndexes = range(Math.max(0, firstIndex), Math.min(rowCount, firstIndex + groupSize))
    return averageRows(rowIndexes.map(waterfall.getRow), columnCount)
  })
  return {
    ...waterfall,
    startMs: startMs - leadingCount * rowDurationMs,
    rowDurationMs: rowDurationMs * groupSize,
    rowCount: rows.length,
    getRow: (rowIndex) => rows[rowIndex],
  }
}

/** The row nearest to `timeMs`, with the time of its middle. */
export function findRow({ startMs, rowDurationMs, rowCount, getRow }, timeMs) {
  const rowIndex = clampValue(Math.floor((timeMs - startMs) / rowDurationMs), 0, rowCount - 1)
  return { row: getRow(rowIndex), timeMs: startMs + (rowIndex + 0.5) * rowDurationMs }
}

/** One level for each column as a Spectrum, with a segment for each run of equally wide columns. */
export function convertRowToSpectrum(levelsDb, columnEdgesMHz) {
  const getWidthMHz = (index) => columnEdgesMHz[index + 1] - columnEdgesMHz[index]
  const spectrum = []
  let firstIndex = 0
  for (let index = 1; index <= levelsDb.length; index++) {
    const stepMHz = getWidthMHz(firstIndex)
    if (index < levelsDb.length && Math.abs(getWidthMHz(index) / stepMHz - 1) < 1e-3) continue
    const startMHz = columnEdgesMHz[firstIndex] + stepMHz / 2
    spectrum.push({ startMHz, stepMHz, powerDb: levelsDb.subarray(firstIndex, index) })
    firstIndex = index
  }
  return spectrum
}
