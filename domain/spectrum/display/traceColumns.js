// A trace is `{ minDb, maxDb }`: the extreme levels in equal columns across a viewport.

import { maxIndex } from 'd3-array'

import { computePixelColumns } from '../pixelColumns.js'
import { computeQuantile } from '../statistics.js'

const SKIRT_QUANTILE = 0.2

/** A power series is reduced like a spectrum, with milliseconds in place of MHz. */
export function computePowerTrace({ startMs, stepMs, powerDb }, viewport, columnCount) {
  const segment = { startMHz: startMs + stepMs / 2, stepMHz: stepMs, powerDb }
  return computeSpectrumTrace([segment], viewport, columnCount)
}

export function computeSpectrumTrace(spectrum, [minMHz, maxMHz], columnCount) {
  return computePixelColumns(spectrum, { minMHz, maxMHz }, columnCount)
}

/** The axis value at the centre of a column. */
export function getColumnValue(trace, [min, max], columnIndex) {
  return min + ((columnIndex + 0.5) / trace.maxDb.length) * (max - min)
}

function getColumnIndex(trace, [min, max], value) {
  return Math.floor(((value - min) / (max - min)) * trace.maxDb.length)
}

/** The highest column from `from` to `to` on the axis, as `{ value, levelDb }`, or null if none. */
export function findTracePeak(trace, viewport, from, to) {
  const firstIndex = Math.max(0, getColumnIndex(trace, viewport, from))
  const endIndex = Math.max(0, getColumnIndex(trace, viewport, to) + 1)
  const offset = maxIndex(trace.maxDb.subarray(firstIndex, endIndex))
  if (offset < 0) return null
  const columnIndex = firstIndex + offset
  return { value: getColumnValue(trace, viewport, columnIndex), levelDb: trace.maxDb[columnIndex] }
}

/** Returns `[firstIndex, lastIndex]` for each run of values that are not NaN. */
export function findRuns(values) {
  const runs = []
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue
    const firstIndex = index
    while (index + 1 < values.length && !Number.isNaN(values[index + 1])) index++
    runs.push([firstIndex, index])
  }
  return runs
}

function findMaskedColumns(trace, viewport, masks, marginMHz) {
  const isMasked = new Uint8Array(trace.maxDb.length)
  for (const { centerMHz, widthMHz } of masks) {
    const firstIndex = getColumnIndex(trace, viewport, centerMHz - widthMHz / 2 - marginMHz)
    const lastIndex = getColumnIndex(trace, viewport, centerMHz + widthMHz / 2 + marginMHz)
    isMasked.fill(1, Math.max(0, firstIndex), Math.max(0, lastIndex + 1))
  }
  return isMasked
}

/**
 * Returns `{ extent: [minDb, maxDb], peakIndex }` for the columns outside `masks`, or null for an
 * empty trace. `marginMHz` widens each mask by the distance that wide bins or smoothing spread an
 * interferer. A viewport that lies wholly inside a mask is measured as if it had none.
 */
export function measureTrace(trace, viewport, masks = [], marginMHz = 0) {
  const isMasked = findMaskedColumns(trace, viewport, masks, marginMHz)
  let minDb = Infinity
  let maxDb = -Infinity
  let peakIndex = -1
  for (let index = 0; index < isMasked.length; index++) {
    if (isMasked[index]) continue
    // Single bins of unaveraged noise fall tens of dB below the floor, so the middle is used.
    const middleDb = (trace.minDb[index] + trace.maxDb[index]) / 2
    if (middleDb < minDb) minDb = middleDb
    if (trace.maxDb[index] > maxDb) {
      maxDb = trace.maxDb[index]
      peakIndex = index
    }
  }
  if (peakIndex >= 0) return { extent: [minDb, maxDb], peakIndex }
  return masks.length > 0 ? measureTrace(trace, viewport) : null
}

/**
 * As measureTrace, for a spectrum. The skirts of the passband fall by more than any line rises, so
 * the lowest columns may take at most a third of the extent.
 */
export function measureSpectrumTrace(trace, viewport, masks, marginMHz) {
  const measurement = measureTrace(trace, viewport, masks, marginMHz)
  if (!measurement) return null
  const [minDb, maxDb] = measurement.extent
  const floorDb = Math.min(maxDb, computeQuantile(trace.minDb, SKIRT_QUANTILE))
  return { ...measurement, extent: [Math.max(minDb, floorDb - (maxDb - floorDb) / 2), maxDb] }
}
