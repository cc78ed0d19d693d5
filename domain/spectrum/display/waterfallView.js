import { mean } from 'd3-array'

import { isBurstSession } from '../burstEvents.js'
import { convertDbToPower, convertPowerToDb } from '../decibels.js'
import { findBinRange } from '../grid.js'
import { findBin } from './cursor.js'
import { computeColorIndexes } from './waterfallPixels.js'
import { convertRowToSpectrum, findRow, groupRows } from './waterfallRows.js'
import { computeRowExcess, createBurstScale, createLineScale } from './waterfallScale.js'

// Bursts need the time resolution, and lines need the averaging.
const BURST_ROW_COUNT = 240
const LINE_ROW_COUNT = 160

/** The mean power, in dB, of the bins centred in the column, or else the level at its centre. */
function measureColumnDb(spectrum, minMHz, maxMHz) {
  const levelsDb = spectrum.flatMap(({ startMHz, stepMHz, powerDb }) => {
    const grid = { startMHz, stepMHz, binCount: powerDb.length }
    const { fromIndex, toIndex } = findBinRange(grid, { minMHz, maxMHz })
    return Array.from(powerDb.subarray(fromIndex, toIndex))
  })
  if (levelsDb.length > 0) return convertPowerToDb(mean(levelsDb, convertDbToPower))
  return findBin(spectrum, (minMHz + maxMHz) / 2)?.levelDb ?? NaN
}

/** The level of `reference` in each waterfall column, or null when it covers none of them. */
export function reduceReferenceToColumns(reference, columnEdgesMHz) {
  const levelsDb = columnEdgesMHz
    .subarray(1)
    .map((maxMHz, index) => measureColumnDb(reference, columnEdgesMHz[index], maxMHz))
  return levelsDb.some(Number.isFinite) ? levelsDb : null
}

/** `{ waterfall, scale, colorIndexes }`: all that is needed to draw any viewport of a waterfall. */
export function createWaterfallView(
  sourceWaterfall,
  { presetKind, lineSearchStatus, masks, referenceDb }
) {
  const showsBursts = isBurstSession({ presetKind })
  const waterfall = groupRows(sourceWaterfall, showsBursts ? BURST_ROW_COUNT : LINE_ROW_COUNT)
  const scale = showsBursts
    ? createBurstScale(waterfall, { masks })
    : createLineScale(waterfall, {
        masks,
        referenceDb,
        isLineRuledOut: lineSearchStatus === 'none',
      })
  return { waterfall, scale, colorIndexes: computeColorIndexes(waterfall, scale) }
}

/** `{ spectrum, timeMs }` of the row nearest to `timeMs`, in dB above the view's background. */
export function getRowSpectrum({ waterfall, scale }, timeMs) {
  const nearest = findRow(waterfall, timeMs)
  const excessDb = computeRowExcess(nearest.row, scale)
  return {
    spectrum: convertRowToSpectrum(excessDb, waterfall.columnEdgesMHz),
    timeMs: nearest.timeMs,
  }
}
