// Finds emission of any shape above one quadratic baseline across the band. This needs a flat
// passband or a reference.

import { LINE_WINDOW_MHZ } from '../lineTable.js'
import { computeRobustSigma } from '../statistics.js'
import { ALL_CELLS, CELL_WIDTH_MHZ, findPeakCells, getCellOffsetMHz, smoothCells } from './cells.js'
import { computeDotProduct, computePowers, fitLeastSquares } from './leastSquares.js'
import { measureLine } from './lineShape.js'

// A higher degree bends into false lines.
const BASELINE_DEGREE = 2
// So does a baseline that is not fixed at both ends.
const ANCHOR_CELL_COUNT = 15
const UNCLIPPED_CELL_COUNT = 8
const REFIT_COUNT = 3
const INTERFERENCE_CLIP_SIGMA = 3
const EMISSION_CLIP_SIGMA = 1.5
// Matched to one spiral arm, and to several blended ones.
const SMOOTHING_WIDTHS_MHZ = [0.06, 0.15]
// A Gaussian kernel averages 1.5 times as many cells as its width at half maximum holds.
const KERNEL_WIDTH_FACTOR = 1.5
// The fit absorbs part of the baseline's structure, and clipping hides its upper tail.
const STRUCTURE_FACTOR = 1.3
const MIN_SIGNIFICANCE_SIGMA = 5.5
// Emission only adds power, whereas ripple and steps leave troughs beside their crests.
const MAX_TROUGH_FRACTION = 0.25
const TROUGH_NOISE_SIGMA = 2
// Half the period of the shortest passband ripple of an RTL-SDR, so ripple can imitate wider lines.
const RIPPLE_CREST_WIDTH_MHZ = 0.25
const MIN_SIGNIFICANCE_IF_RIPPLE_WIDTH = 10
// The band, in line widths. Without a reference it must show that no second crest follows.
const MIN_BAND_WIDTHS = { withReference: 2.5, withoutReference: 4 }
const MIN_SIDE_WIDTHS = 1.3

const BASELINE_TERMS = ALL_CELLS.map((cell) =>
  computePowers(getCellOffsetMHz(cell), BASELINE_DEGREE)
)

const computeRootMeanSquare = (values) =>
  Math.sqrt(computeDotProduct(values, values) / values.length)

function listSearchedCells(cells) {
  return cells
    .slice(ANCHOR_CELL_COUNT, -ANCHOR_CELL_COUNT)
    .filter((cell) => Math.abs(getCellOffsetMHz(cell)) <= LINE_WINDOW_MHZ)
}

function fitBaseline(levelsDb, baselineCells) {
  const { coefficients, covariance } = fitLeastSquares(
    baselineCells.map((cell) => BASELINE_TERMS[cell]),
    baselineCells.map((cell) => levelsDb[cell]),
    baselineCells.map(() => 1)
  )
  const excessDb = levelsDb.map(
    (levelDb, cell) => levelDb - computeDotProduct(BASELINE_TERMS[cell], coefficients)
  )
  return { baselineCells, excessDb, covariance }
}

// Starts from the cells outside the search, then adds those inside that show no emission.
function fitClippedBaseline({ levelsDb, cells }) {
  const searchedCells = listSearchedCells(cells)
  const isSearched = (cell) =>
    cell >= searchedCells[0] && cell <= searchedCells[searchedCells.length - 1]
  const isNearEnd = (index) => Math.min(index, cells.length - 1 - index) < UNCLIPPED_CELL_COUNT
  const outerCells = cells.filter((cell) => !isSearched(cell))
  let baseline = fitBaseline(levelsDb, outerCells)
  for (let refit = 0; refit < REFIT_COUNT; refit++) {
    const { baselineCells, excessDb } = baseline
    const sigmaDb = computeRobustSigma(baselineCells.map((cell) => excessDb[cell]))
    const smoothedDb = smoothCells(excessDb, SMOOTHING_WIDTHS_MHZ[0])
    const keptCells = cells.filter((cell, index) =>
      isSearched(cell)
        ? smoothedDb[cell] <= EMISSION_CLIP_SIGMA * sigmaDb
        : excessDb[cell] <= INTERFERENCE_CLIP_SIGMA * sigmaDb || isNearEnd(index)
    )
    baseline = fitBaseline(levelsDb, keptCells)
  }
  return baseline
}

function computeBaselineVariance({ covariance }, cell) {
  const terms = BASELINE_TERMS[cell]
  const weightedTerms = covariance.map((row) => computeDotProduct(row, terms))
  return computeDotProduct(terms, weightedTerms)
}

function findSignificantPeaks({ cells, noiseDb }, baseline, smoothingMHz) {
  const { baselineCells, excessDb } = baseline
  const smoothedDb = smoothCells(excessDb, smoothingMHz)
  const baselineDb = baselineCells.map((cell) => smoothedDb[cell])
  const structureDb = STRUCTURE_FACTOR * computeRootMeanSquare(baselineDb)
  const smoothingVariance = CELL_WIDTH_MHZ / (KERNEL_WIDTH_FACTOR * smoothingMHz)
  const troughDb =
    -Math.min(...cells.map((cell) => smoothedDb[cell])) -
    TROUGH_NOISE_SIGMA * noiseDb * Math.sqrt(smoothingVariance)

  return findPeakCells(smoothedDb, listSearchedCells(cells))
    .filter((cell) => troughDb < MAX_TROUGH_FRACTION * smoothedDb[cell])
    .map((cell) => {
      const variance = smoothingVariance + computeBaselineVariance(baseline, cell)
      const sigmaDb = Math.max(structureDb, noiseDb * Math.sqrt(variance))
      const heightDb = smoothedDb[cell]
      return { cell, excessDb, smoothingMHz, heightDb, significanceSigma: heightDb / sigmaDb }
    })
    .filter(({ significanceSigma }) => significanceSigma >= MIN_SIGNIFICANCE_SIGMA)
}

function isDistinctFromPassband({ cells, hasReference }, line) {
  const { lowCell, highCell, significanceSigma } = line
  const widthCells = highCell - lowCell
  const centerCell = (lowCell + highCell) / 2
  const sideWidths = [centerCell - cells[0], cells[cells.length - 1] - centerCell].map(
    (cellCount) => cellCount / widthCells
  )
  const bandWidths = sideWidths[0] + sideWidths[1]
  if (hasReference) return bandWidths >= MIN_BAND_WIDTHS.withReference
  const hasRippleWidth = widthCells * CELL_WIDTH_MHZ > RIPPLE_CREST_WIDTH_MHZ
  return (
    bandWidths >= MIN_BAND_WIDTHS.withoutReference &&
    Math.min(...sideWidths) >= MIN_SIDE_WIDTHS &&
    (!hasRippleWidth || significanceSigma >= MIN_SIGNIFICANCE_IF_RIPPLE_WIDTH)
  )
}

/** The root mean square, in dB, of the cells without emission about their baseline. */
export function measureBaselineScatter(profile) {
  const { baselineCells, excessDb } = fitClippedBaseline(profile)
  return computeRootMeanSquare(baselineCells.map((cell) => excessDb[cell]))
}

/** Returns the measured line whose peak is highest and least affected by spikes, or null. */
export function searchBroadLine(profile) {
  const baseline = fitClippedBaseline(profile)
  for (const smoothingMHz of SMOOTHING_WIDTHS_MHZ) {
    const [bestLine] = findSignificantPeaks(profile, baseline, smoothingMHz)
      .map((peak) => measureLine(profile, peak))
      .filter((line) => line !== null && isDistinctFromPassband(profile, line))
      .sort((left, right) => right.cleanStrengthDb - left.cleanStrengthDb)
    if (bestLine) return bestLine
  }
  return null
}
