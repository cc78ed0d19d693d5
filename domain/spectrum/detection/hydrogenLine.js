// Searches an average for Galactic H I. Real lines are 0.1 to 2 dB high on a passband that curves
// by several dB, so they are recognized by width and shape instead of by level.

import { HYDROGEN_LINE, LINE_WINDOW_MHZ } from '../lineTable.js'
import { searchBroadLine } from './broadLineSearch.js'
import { ALL_CELLS, CELL_WIDTH_MHZ, getCellOffsetMHz } from './cells.js'
import { computeProfile, selectSegments } from './lineProfile.js'
import { applyMaskLimits } from './masks.js'
import { searchNarrowLine } from './narrowLineSearch.js'
import { searchOnNominalPassband } from './nominalPassband.js'

// Wider bins cannot tell a 100 kHz line from a carrier.
const MAX_STEP_MHZ = 0.025
// Allows for a step that was rounded in the frame.
const STEP_TOLERANCE_MHZ = 1e-6
// 300 kHz for a line and 150 kHz of baseline on each side.
const MIN_CELL_COUNT = 60

const getCellFrequencyMHz = (cell) => HYDROGEN_LINE.restMHz + getCellOffsetMHz(cell)

function listCoveredCells(levelsDb) {
  return ALL_CELLS.filter((cell) => !Number.isNaN(levelsDb[cell]))
}

// Each spectrum is filtered on its own grid, so the grids need not match. A difference in gain is
// a constant in dB, which the baseline absorbs. A reference that covers too little is not used.
function applyReference(profile, referenceProfile) {
  const levelsDb = profile.levelsDb.map(
    (levelDb, cell) => levelDb - referenceProfile.levelsDb[cell]
  )
  const cells = listCoveredCells(levelsDb)
  if (cells.length < MIN_CELL_COUNT) return profile
  const noiseDb = Math.hypot(profile.noiseDb, referenceProfile.noiseDb)
  return { ...profile, levelsDb, cells, noiseDb, hasReference: true }
}

function describeLine({ peakCell, lowCell, highCell, strengthDb, significanceSigma }) {
  return {
    observedMHz: getCellFrequencyMHz(peakCell),
    strengthDb,
    widthKHz: (highCell - lowCell) * CELL_WIDTH_MHZ * 1000,
    significanceSigma,
    minMHz: getCellFrequencyMHz(lowCell),
    maxMHz: getCellFrequencyMHz(highCell),
  }
}

/**
 * `average` and `reference` (or null) are lists of `{ startMHz, stepMHz, powerDb }`. Returns
 * `{ status: 'found' | 'none' | 'binsTooWide' | 'bandTooNarrow' | 'notCovered', line? }`. The line's
 * frequencies are topocentric; `widthKHz`, `minMHz` and `maxMHz` are taken at half maximum.
 */
export function detectHydrogenLine({ average, reference, masks }) {
  const segments = selectSegments(average, LINE_WINDOW_MHZ)
  if (segments.length === 0) return { status: 'notCovered' }
  const stepMHz = Math.max(...segments.map((segment) => segment.stepMHz))
  if (stepMHz > MAX_STEP_MHZ + STEP_TOLERANCE_MHZ) return { status: 'binsTooWide' }

  const limitedMasks = applyMaskLimits(masks)
  const skyProfile = computeProfile(average, limitedMasks)
  const cells = listCoveredCells(skyProfile.levelsDb)
  if (cells.length < MIN_CELL_COUNT) return { status: 'bandTooNarrow' }
  const uncorrectedProfile = { ...skyProfile, cells, stepMHz, hasReference: false }
  const profile = reference
    ? applyReference(uncorrectedProfile, computeProfile(reference, limitedMasks))
    : uncorrectedProfile

  const isSingleUncorrectedBand = !profile.hasReference && segments.length === 1
  const line =
    searchBroadLine(profile) ??
    (isSingleUncorrectedBand ? searchOnNominalPassband(profile, segments[0]) : null) ??
    searchNarrowLine(profile)
  return line ? { status: 'found', line: describeLine(line) } : { status: 'none' }
}
