// Measures a significant peak, and rejects one whose shape Galactic hydrogen cannot have.

import { MIN_LINE_WIDTH_KHZ } from '../lineTable.js'
import { computeMedian, computeQuantile } from '../statistics.js'
import { CELL_WIDTH_MHZ, smoothCells } from './cells.js'

// The Galactic plane spans up to about 125 km/s at half maximum.
const MAX_WIDTH_MHZ = 0.6
// An FFT window spreads a carrier over about three bins.
const MIN_WIDTH_BIN_COUNT = 3.5
// Weaker features also arise from a change of the passband since the reference.
const MIN_STRENGTH_DB = 0.08
// The line is at most 135 K bright, which is 9 dB above a cooled 20 K system.
const MAX_STRENGTH_DB = 10
// Thermal broadening limits a flank: a 40 kHz Gaussian changes by 0.36 of its height in a cell.
const MAX_SLOPE_PER_CELL = 0.36
const SLOPE_NOISE_SIGMA = 2
// Phase noise, spectral leakage and 1/f noise give a carrier or DC spike a pedestal up to this wide.
const MAX_PEDESTAL_WIDTH_MHZ = 0.1
const PEDESTAL_SPIKE_FRACTION = 0.5
// The highest bin of thermal noise is below twice its value in the quietest cells.
const QUIET_QUANTILE = 0.1
const THERMAL_SPIKE_FACTOR = 2
// The spike filter flattens the top of a 60 kHz line by this fraction of its height.
const MAX_RESTORED_FRACTION = 0.07
const MIN_SMOOTHING_MHZ = 0.015
// Smoothing grows with the ratio of noise to height, so a strong line keeps its structure.
const SMOOTHING_MHZ_PER_NOISE_RATIO = 0.2

function restorePeaks({ removedDb }, { excessDb, heightDb }) {
  const limitDb = MAX_RESTORED_FRACTION * heightDb
  return excessDb.map(
    (levelDb, cell) => levelDb + Math.max(-limitDb, Math.min(limitDb, removedDb[cell]))
  )
}

// NaN when the data end before the level has fallen to half.
function findHalfMaximum(valuesDb, peakCell, direction) {
  const halfDb = valuesDb[peakCell] / 2
  let cell = peakCell
  while (valuesDb[cell + direction] > halfDb) cell += direction
  const fraction = (valuesDb[cell] - halfDb) / (valuesDb[cell] - valuesDb[cell + direction])
  return cell + direction * fraction
}

function findHighestCell(valuesDb, startCell) {
  const highCell = findHalfMaximum(valuesDb, startCell, 1)
  let highestCell = startCell
  for (let cell = Math.ceil(findHalfMaximum(valuesDb, startCell, -1)); cell <= highCell; cell++) {
    if (valuesDb[cell] > valuesDb[highestCell]) highestCell = cell
  }
  return highestCell
}

// The vertex of the parabola through the peak and its neighbours.
function interpolatePeak(valuesDb, cell) {
  const [leftDb, centerDb, rightDb] = valuesDb.subarray(cell - 1, cell + 2)
  const curvatureDb = 2 * centerDb - leftDb - rightDb
  return curvatureDb > 0 ? cell + (rightDb - leftDb) / (2 * curvatureDb) : cell
}

function hasSharpEdge({ noiseDb }, excessDb, { lowCell, highCell, strengthDb }) {
  const limitDb = MAX_SLOPE_PER_CELL * strengthDb + SLOPE_NOISE_SIGMA * noiseDb
  for (let cell = Math.floor(lowCell) - 1; cell <= highCell + 1; cell++) {
    if (Math.abs(excessDb[cell + 1] - excessDb[cell]) > limitDb) return true
  }
  return false
}

function isPedestal({ spikesDb }, { lowCell, highCell, strengthDb }) {
  const limitDb =
    PEDESTAL_SPIKE_FRACTION * strengthDb + THERMAL_SPIKE_FACTOR * computeMedian(spikesDb)
  return (
    (highCell - lowCell) * CELL_WIDTH_MHZ < MAX_PEDESTAL_WIDTH_MHZ &&
    spikesDb[Math.round((lowCell + highCell) / 2)] > limitDb
  )
}

// The typical height of the spikes on the line, beyond those of thermal noise.
function measureInterference({ spikesDb }, lowCell, highCell) {
  const lineSpikesDb = spikesDb.subarray(Math.round(lowCell), Math.round(highCell) + 1)
  const thermalDb = THERMAL_SPIKE_FACTOR * computeQuantile(spikesDb, QUIET_QUANTILE)
  return Math.max(0, computeMedian(lineSpikesDb) - thermalDb)
}

/**
 * `peak` is `{ cell, excessDb, heightDb, smoothingMHz, significanceSigma }`, where `excessDb` is
 * the profile minus its baseline. Returns null, or `{ peakCell, lowCell, highCell, strengthDb,
 * cleanStrengthDb, significanceSigma }` with fractional cells at the peak and at half maximum.
 */
export function measureLine(profile, peak) {
  const { excessDb, heightDb, smoothingMHz, significanceSigma } = peak
  const neededSmoothingMHz = (SMOOTHING_MHZ_PER_NOISE_RATIO * profile.noiseDb) / heightDb
  const valuesDb = smoothCells(
    restorePeaks(profile, peak),
    Math.min(smoothingMHz, Math.max(MIN_SMOOTHING_MHZ, neededSmoothingMHz))
  )
  const cell = findHighestCell(valuesDb, peak.cell)
  const strengthDb = valuesDb[cell]
  const lowCell = findHalfMaximum(valuesDb, cell, -1)
  const highCell = findHalfMaximum(valuesDb, cell, 1)

  const widthMHz = (highCell - lowCell) * CELL_WIDTH_MHZ
  const minWidthMHz = Math.max(MIN_LINE_WIDTH_KHZ / 1000, MIN_WIDTH_BIN_COUNT * profile.stepMHz)
  const hasLineWidth = widthMHz >= minWidthMHz && widthMHz <= MAX_WIDTH_MHZ
  // A local baseline can absorb part of a strong signal, so the upper limit is on the whole level.
  const aboveMedianDb = profile.levelsDb[cell] - computeMedian(profile.levelsDb)
  const hasLineStrength = strengthDb >= MIN_STRENGTH_DB && aboveMedianDb <= MAX_STRENGTH_DB
  if (!hasLineWidth || !hasLineStrength) return null

  const line = {
    peakCell: interpolatePeak(valuesDb, cell),
    lowCell,
    highCell,
    strengthDb,
    cleanStrengthDb: strengthDb - measureInterference(profile, lowCell, highCell),
    significanceSigma,
  }
  const isInterference =
    line.cleanStrengthDb <= 0 || hasSharpEdge(profile, excessDb, line) || isPedestal(profile, line)
  return isInterference ? null : line
}
