// Conversion between the recorder's state and the stored Spectra (spectraSchema.js). Encoding is
// written as generators that yield between short steps, so a checkpoint can be spread over time.

import { convertDbToPower } from './decibels.js'
import { roundFrequency } from './grid.js'
import { computeAverageSegment, computePeakHoldSegment } from './integration.js'
import {
  decodeFloatLevels,
  decodeQuantizedLevels,
  encodeFloatLevels,
  encodeQuantizedLevels,
} from './levelCodec.js'
import { limitResolution } from './limitResolution.js'
import { copyPassbands } from './passbands.js'
import { createRowFromLevels } from './timeGrid.js'

const BINS_PER_STEP = 4096
const ROWS_PER_STEP = 16
const MAX_STORED_EDGE_COUNT = 1024

// A row's levels array is replaced when the row changes, so it identifies the encoded text.
const encodedRowCache = new WeakMap()

/** Runs an encoding generator without pausing and returns its result. */
export function runAllSteps(steps) {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}

function copySegments(integrations, computeSegment) {
  return integrations.map((integration) => {
    const { binCount, frameCount, isBlended } = integration
    return {
      binCount,
      frameCount,
      isBlended,
      passbands: copyPassbands(integration),
      ...computeSegment(integration),
    }
  })
}

function* encodeSegments(segments) {
  const storedSegments = []
  let binCount = 0
  for (const segment of segments) {
    storedSegments.push({ ...segment, powerDb: yield* encodeFloatLevels(segment.powerDb) })
    binCount += segment.binCount
    if (binCount < BINS_PER_STEP) continue
    binCount = 0
    yield
  }
  return storedSegments
}

/** The stored form of the average of merged `integrations`. */
export function encodeAverage(integrations) {
  return runAllSteps(
    encodeSegments(copySegments(limitResolution(integrations), computeAverageSegment))
  )
}

/** The Spectrum of stored segments, or null when there is none. */
export function decodeSpectrum(storedSegments) {
  if (storedSegments.length === 0) return null
  return storedSegments.map(({ startMHz, stepMHz, powerDb }) => ({
    startMHz,
    stepMHz,
    powerDb: decodeFloatLevels(powerDb),
  }))
}

function* encodeWaterfall({ columnEdgesMHz, startMs, rowDurationMs }, rowLevels) {
  const rows = []
  let encodedCount = 0
  for (const levelsDb of rowLevels) {
    if (!encodedRowCache.has(levelsDb)) {
      const isGap = levelsDb.every(Number.isNaN)
      encodedRowCache.set(levelsDb, isGap ? null : encodeQuantizedLevels(levelsDb))
      if (++encodedCount % ROWS_PER_STEP === 0) yield
    }
    rows.push(encodedRowCache.get(levelsDb))
  }
  return { columnEdgesMHz: Array.from(columnEdgesMHz), startMs, rowDurationMs, rows }
}

/** Generator of the stored Spectra. Frames added between its steps are safe. */
export function* encodeSpectra({ integrator, history, reference, excursionEdgesMHz }) {
  const integrationSeconds = integrator.getIntegrationSeconds()
  const integrations = limitResolution(integrator.getCurrentMerged())
  const average = copySegments(integrations, computeAverageSegment)
  const peakHold = copySegments(integrations, computePeakHoldSegment)
  yield

  history.publishRows()
  const powerSeries = history.getPowerSeries()
  const waterfall = history.getWaterfall('session')
  const rowLevels = Array.from({ length: waterfall?.rowCount ?? 0 }, (_, index) =>
    waterfall.getRow(index)
  )
  yield

  return {
    peakHold: yield* encodeSegments(peakHold),
    average: yield* encodeSegments(average),
    reference,
    integrationSeconds,
    waterfall: waterfall && (yield* encodeWaterfall(waterfall, rowLevels)),
    powerSeries: powerSeries && {
      ...powerSeries,
      powerDb: yield* encodeFloatLevels(powerSeries.powerDb),
    },
    excursionEdgesMHz: excursionEdgesMHz.slice(0, MAX_STORED_EDGE_COUNT).map(roundFrequency),
  }
}

function decodePowers(text, factor) {
  return Float64Array.from(decodeFloatLevels(text), (levelDb) => convertDbToPower(levelDb) * factor)
}

/** The options of createIntegrator that continue stored `spectra`. */
export function restoreIntegrations({ average, peakHold, integrationSeconds }) {
  const integrations = average.map(({ powerDb, ...segment }, index) => ({
    ...segment,
    passbands: copyPassbands(segment),
    powerSums: decodePowers(powerDb, segment.frameCount),
    peakPowers: decodePowers(peakHold[index].powerDb, 1),
  }))
  return { integrations, integrationSeconds }
}

/** The `restored` argument of createSignalHistory that continues stored `spectra`. */
export function restoreHistory({ waterfall, powerSeries }) {
  if (!waterfall || !powerSeries) return null
  const { startMs, rowDurationMs, rows } = waterfall
  return {
    columnEdgesMHz: Float64Array.from(waterfall.columnEdgesMHz),
    sessionGrid: {
      startMs,
      rowDurationMs,
      rows: rows.map((row) => row && createRowFromLevels(decodeQuantizedLevels(row))),
    },
    powerGrid: {
      startMs: powerSeries.startMs,
      rowDurationMs: powerSeries.stepMs,
      rows: Array.from(decodeFloatLevels(powerSeries.powerDb), (levelDb) =>
        createRowFromLevels(Float32Array.of(levelDb))
      ),
    },
  }
}
