// What is subtracted from a waterfall, and the range of its colours. A scale is
// `{ backgroundDb, getRowOffsetDb(row), topDb }`: a cell shows its level minus the background of
// its column and the offset of its row, and `topDb` of that excess takes the brightest colour.
//
// A line is steady, so its background must come from other frequencies. A burst is broadband, so
// its background must come from other times. Both are estimated from a sample of the rows, which
// keeps the cost independent of their number.

import { range } from 'd3-array'

import { HYDROGEN_REST_MHZ, LINE_WINDOW_MHZ } from '../lineTable.js'
import { computeMedian, computeQuantile, computeRobustSigma, selectRank } from '../statistics.js'
import { isMasked } from '../detection/masks.js'
import { clampValue } from './clampValue.js'
import { computeSpectralBaseline } from './spectralBaseline.js'
import { computeColumnMeans } from './waterfallRows.js'

const SAMPLE_ROW_COUNT = 24
const SAMPLE_COLUMN_COUNT = 48
// A burst can fill most of the rows, so the quiet level is well below their median.
const BURST_BACKGROUND_QUANTILE = 0.2
const BURST_TOP_LIMITS_DB = [4, 8]
const LINE_TOP_LIMITS_DB = [0.4, 8]
// Noise stays in the dark half of the colour map.
const MIN_TOP_SIGMA = 5
// topDb moves in steps of 2^(1/4), so that colours do not flicker with each new row.
const TOP_STEPS_PER_OCTAVE = 4

function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items
  return range(maxCount).map(
    (index) => items[Math.floor(((index + 0.5) * items.length) / maxCount)]
  )
}

function hasLevel(row) {
  for (let index = 0; index < row.length; index++) if (row[index] === row[index]) return true
  return false
}

function sampleRows({ rowCount, getRow }) {
  return sampleEvenly(range(rowCount).map(getRow).filter(hasLevel), SAMPLE_ROW_COUNT)
}

function getColumnCenters({ columnEdgesMHz, columnCount }) {
  return range(columnCount).map((index) => (columnEdgesMHz[index] + columnEdgesMHz[index + 1]) / 2)
}

function computeColumnQuantiles(rows, columnCount, fraction) {
  const quantilesDb = new Float32Array(columnCount)
  const levelsDb = new Float32Array(rows.length)
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    let count = 0
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const levelDb = rows[rowIndex][columnIndex]
      if (levelDb === levelDb) levelsDb[count++] = levelDb
    }
    quantilesDb[columnIndex] =
      count === 0 ? NaN : selectRank(levelsDb, count, Math.round(fraction * (count - 1)))
  }
  return quantilesDb
}

function findUsableColumns(centersMHz, backgroundDb, masks) {
  return range(centersMHz.length).filter(
    (index) => !Number.isNaN(backgroundDb[index]) && !isMasked(masks, centersMHz[index])
  )
}

function sampleExcess(rows, columnIndexes, backgroundDb, rowOffsetsDb) {
  const sampledIndexes = sampleEvenly(columnIndexes, SAMPLE_COLUMN_COUNT)
  const excessDb = []
  rows.forEach((row, rowIndex) => {
    for (const index of sampledIndexes) {
      excessDb.push(row[index] - backgroundDb[index] - (rowOffsetsDb?.[rowIndex] ?? 0))
    }
  })
  return excessDb
}

function chooseTopDb(signalDb, noiseSigmaDb, [minTopDb, maxTopDb]) {
  const topDb = Math.max(
    clampValue(signalDb || 0, minTopDb, maxTopDb),
    MIN_TOP_SIGMA * noiseSigmaDb || 0
  )
  return 2 ** (Math.round(Math.log2(topDb) * TOP_STEPS_PER_OCTAVE) / TOP_STEPS_PER_OCTAVE)
}

/** Subtracts each channel's quiet level over time. */
export function createBurstScale(waterfall, { masks }) {
  const rows = sampleRows(waterfall)
  const backgroundDb = computeColumnQuantiles(
    rows,
    waterfall.columnCount,
    BURST_BACKGROUND_QUANTILE
  )
  const columnIndexes = findUsableColumns(getColumnCenters(waterfall), backgroundDb, masks)
  const excessDb = sampleExcess(rows, columnIndexes, backgroundDb)
  // Bursts only add power, so the scatter below the background is noise.
  const noiseSigmaDb = -2 * computeMedian(excessDb.filter((levelDb) => levelDb < 0))
  const topDb = chooseTopDb(computeQuantile(excessDb, 0.99), noiseSigmaDb, BURST_TOP_LIMITS_DB)
  return { backgroundDb, getRowOffsetDb: () => 0, topDb }
}

/**
 * Subtracts the reference, where `referenceDb` gives one level for each column, then the spectral
 * baseline of what remains, then each row's gain drift.
 */
export function createLineScale(waterfall, { masks, referenceDb, isLineRuledOut }) {
  const rows = sampleRows(waterfall)
  const centersMHz = getColumnCenters(waterfall)
  const getReferenceDb = (index) => (referenceDb ? referenceDb[index] : 0)
  const residualDb = computeColumnMeans(rows, waterfall.columnCount).map(
    (levelDb, index) => levelDb - getReferenceDb(index)
  )
  // Without a reference, passband ripple can look like a line. Only the line search can tell.
  const mayHoldLine = Boolean(referenceDb) || !isLineRuledOut
  const backgroundDb = computeSpectralBaseline(centersMHz, residualDb, mayHoldLine).map(
    (levelDb, index) => levelDb + getReferenceDb(index)
  )

  const columnIndexes = findUsableColumns(centersMHz, residualDb, masks)
  const isOnLine = (index) => Math.abs(centersMHz[index] - HYDROGEN_REST_MHZ) <= LINE_WINDOW_MHZ
  const lineIndexes = columnIndexes.filter(isOnLine)
  const offLineIndexes = columnIndexes.filter((index) => !isOnLine(index))
  const floorIndexes = offLineIndexes.length > 0 ? offLineIndexes : columnIndexes
  const offsetIndexes = sampleEvenly(floorIndexes, SAMPLE_COLUMN_COUNT / 2)
  const getRowOffsetDb = (row) =>
    computeMedian(offsetIndexes.map((index) => row[index] - backgroundDb[index])) || 0

  const rowOffsetsDb = rows.map(getRowOffsetDb)
  const lineDb = computeQuantile(sampleExcess(rows, lineIndexes, backgroundDb, rowOffsetsDb), 0.96)
  const noiseSigmaDb = computeRobustSigma(
    sampleExcess(rows, floorIndexes, backgroundDb, rowOffsetsDb)
  )
  const topDb = chooseTopDb(1.1 * lineDb, noiseSigmaDb, LINE_TOP_LIMITS_DB)
  return { backgroundDb, getRowOffsetDb, topDb }
}

/** One row as the waterfall shows it: dB above the background, for each column. */
export function computeRowExcess(row, { backgroundDb, getRowOffsetDb }) {
  const offsetDb = getRowOffsetDb(row)
  return row.map((levelDb, index) => levelDb - backgroundDb[index] - offsetDb)
}
