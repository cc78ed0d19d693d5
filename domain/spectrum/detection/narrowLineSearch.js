// Finds a line that is narrower than the ripple of an uncorrected passband, by fitting a Gaussian
// and a local polynomial together.

import { LINE_WINDOW_MHZ } from '../lineTable.js'
import { computeMedian } from '../statistics.js'
import {
  CELL_COUNT,
  CELL_WIDTH_MHZ,
  computeGaussian,
  findPeakCells,
  getCellOffsetMHz,
  smoothCells,
} from './cells.js'
import { computeDotProduct, computePowers, fitLeastSquares } from './leastSquares.js'
import { measureLine } from './lineShape.js'

// 13 to 27 km/s: local gas, or one spiral arm. A wider Gaussian also fits a ripple crest.
const LINE_WIDTHS_MHZ = [0.06, 0.09, 0.13]
// A quartic follows about one period of RTL-SDR ripple (0.6 MHz or more), which is the window.
const BASELINE_DEGREE = 4
const WINDOW_MARGIN_MHZ = 0.15
const WINDOW_LINE_WIDTHS = 1.3
const MIN_SIDE_LINE_WIDTHS = 1.5
// Gas at other velocities along the line of sight gives most real lines a wing on one side.
const WING_LINE_WIDTHS = 2
const HIGH_PASS_WIDTH_MHZ = 0.15
const LOW_PASS_WIDTH_MHZ = 0.05
const TRIAL_PEAK_COUNT = 3
// A cell up to this many times rougher than the typical one has full weight.
const FULL_WEIGHT_ROUGHNESS = 1.5
const ROUGHNESS_RADIUS = 2
// The spike filter makes the residuals of about this many adjacent cells equal.
const CORRELATED_CELL_COUNT = 3
// The fit absorbs about two thirds of the variance of any structure, which then no longer shows.
const STRUCTURE_VARIANCE_FACTOR = 3
const MIN_SIGNIFICANCE_SIGMA = 5.5
// The shoulder of a dip fits as a line too, but far less well than the dip itself.
const MAX_SHOULDER_FRACTION = 0.8

// Hydrogen is as smooth from bin to bin as thermal noise; a cluster of spikes is rougher.
function computeWeights({ roughnessDb }) {
  const limitDb = FULL_WEIGHT_ROUGHNESS * computeMedian(roughnessDb)
  return roughnessDb.map((_, cell) => {
    const firstCell = Math.max(0, cell - ROUGHNESS_RADIUS)
    const localDb = computeMedian(roughnessDb.subarray(firstCell, cell + ROUGHNESS_RADIUS + 1))
    return limitDb > 0 && localDb > limitDb ? (limitDb / localDb) ** 2 : 1
  })
}

// The second pass removes the curvature of the passband that the first leaves.
function filterBandPass(levelsDb) {
  const filterHighPass = (values) =>
    smoothCells(values, HIGH_PASS_WIDTH_MHZ).map((smoothed, cell) => values[cell] - smoothed)
  return smoothCells(filterHighPass(filterHighPass(levelsDb)), LOW_PASS_WIDTH_MHZ)
}

function fitLine({ levelsDb, cells, noiseDb }, weights, centerCell, widthMHz) {
  const radius = Math.round((WINDOW_MARGIN_MHZ + WINDOW_LINE_WIDTHS * widthMHz) / CELL_WIDTH_MHZ)
  const windowCells = cells.filter((cell) => Math.abs(cell - centerCell) <= radius)
  const centerIndex = windowCells.indexOf(centerCell)
  const sideCellCount = Math.min(centerIndex, windowCells.length - 1 - centerIndex)
  if (sideCellCount * CELL_WIDTH_MHZ < MIN_SIDE_LINE_WIDTHS * widthMHz) return null

  const rows = windowCells.map((cell) => {
    const distance = cell - centerCell
    const wing = (distance / radius) * computeGaussian(distance, WING_LINE_WIDTHS * widthMHz)
    const baselineTerms = computePowers(distance / radius, BASELINE_DEGREE)
    return [computeGaussian(distance, widthMHz), wing].concat(baselineTerms)
  })
  const { coefficients, covariance } = fitLeastSquares(
    rows,
    windowCells.map((cell) => levelsDb[cell]),
    windowCells.map((cell) => weights[cell])
  )
  const heightDb = coefficients[0]
  const excessDb = new Float64Array(CELL_COUNT).fill(NaN)
  let squareSum = 0
  windowCells.forEach((cell, index) => {
    const residualDb = levelsDb[cell] - computeDotProduct(rows[index], coefficients)
    squareSum += weights[cell] * residualDb ** 2
    excessDb[cell] = residualDb + heightDb * rows[index][0]
  })
  const residualVariance = squareSum / (windowCells.length - coefficients.length)
  const structureVariance = Math.max(0, CORRELATED_CELL_COUNT * residualVariance - noiseDb ** 2)
  const variance = noiseDb ** 2 + STRUCTURE_VARIANCE_FACTOR * structureVariance
  const significanceSigma = heightDb / Math.sqrt(variance * covariance[0][0])
  return { cell: centerCell, excessDb, smoothingMHz: widthMHz / 2, heightDb, significanceSigma }
}

/** Returns the most significant measured line, or null. */
export function searchNarrowLine(profile) {
  const searchedCells = profile.cells.filter(
    (cell) => Math.abs(getCellOffsetMHz(cell)) <= LINE_WINDOW_MHZ
  )
  const weights = computeWeights(profile)
  const fitLines = (centerCells) =>
    centerCells
      .flatMap((cell) => LINE_WIDTHS_MHZ.map((width) => fitLine(profile, weights, cell, width)))
      .filter((fit) => fit !== null)

  const filteredDb = filterBandPass(profile.levelsDb)
  const peakFits = fitLines(findPeakCells(filteredDb, searchedCells).slice(0, TRIAL_PEAK_COUNT))
    .filter((fit) => fit.significanceSigma >= MIN_SIGNIFICANCE_SIGMA)
    .sort((left, right) => right.significanceSigma - left.significanceSigma)
  if (peakFits.length === 0) return null

  const invertedDb = filteredDb.map((levelDb) => -levelDb)
  const dipFits = fitLines(findPeakCells(invertedDb, searchedCells).slice(0, 1))
  const dipSigma = Math.max(...dipFits.map((fit) => -fit.significanceSigma))
  for (const fit of peakFits) {
    const isShoulder = fit.significanceSigma <= MAX_SHOULDER_FRACTION * dipSigma
    const line = isShoulder ? null : measureLine(profile, fit)
    if (line) return line
  }
  return null
}
