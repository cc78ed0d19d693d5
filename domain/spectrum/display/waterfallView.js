import { isBurstSession } from '../burstEvents.js'
import { convertDbToPower, convertPowerToDb } from '../decibels.js'
import { reduceToColumns } from '../waterfallColumns.js'
import { computeColorIndexes } from './waterfallPixels.js'
import { convertRowToSpectrum, findRow, groupRows } from './waterfallRows.js'
import { computeRowExcess, createBurstScale, createLineScale } from './waterfallScale.js'

// Bursts need the time resolution, and lines need the averaging.
const BURST_ROW_COUNT = 240
const LINE_ROW_COUNT = 160

/** The level of `reference` in each waterfall column, or null when it covers none of them. */
export function reduceReferenceToColumns(reference, columnEdgesMHz) {
  const powers = new Float64Array(columnEdgesMHz.length - 1).fill(NaN)
  for (const { startMHz, stepMHz, powerDb } of reference) {
    const linearPower = Float64Array.from(powerDb).map(convertDbToPower)
    const frame = { startMHz, stepMHz, binCount: powerDb.length, linearPower }
    reduceToColumns(frame, columnEdgesMHz, powers)
  }
  return powers.some(Number.isFinite) ? powers.map(convertPowerToDb) : null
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
