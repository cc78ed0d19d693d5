// Finds a strong, broad line on an RTL-SDR's passband without a reference.
//
// Every RTL-SDR dongle has the RTL2832U's digital filter, whose ripple is the same fraction of the
// band at any sample rate. The tuner adds about 0.1 dB that differs from dongle to dongle.

import { HYDROGEN_LINE } from '../lineTable.js'
import { measureBaselineScatter, searchBroadLine } from './broadLineSearch.js'
import { getCellOffsetMHz } from './cells.js'
import { computeDotProduct, computePowers } from './leastSquares.js'

const MAX_SAMPLE_RATE_MHZ = 3.2
// dB as a polynomial in u², where u is the offset from the tuning over the sample rate. The mean
// of fits to the calibration spectra of two dongles (2.0 and 2.4 MS/s), valid for |u| ≤ 0.39.
const RIPPLE_COEFFICIENTS = [0, -48, 1229, -9954, 24060]
// The height of the ripple. A scale other than dB of power changes the ripple by about as much.
const MIN_STRENGTH_DB = 0.6
// A span that cuts the band misplaces the ripple, which leaves crests of up to about 7 sigma.
const MIN_SIGNIFICANCE_SIGMA = 8
// Subtracting the ripple from a passband that lacks it raises the scatter instead of lowering it.
const MAX_SCATTER_RATIO = 0.8

function subtractRipple(levelsDb, { startMHz, stepMHz, powerDb }) {
  const bandMHz = powerDb.length * stepMHz
  const tuningOffsetMHz = startMHz + bandMHz / 2 - HYDROGEN_LINE.restMHz
  return levelsDb.map((levelDb, cell) => {
    const fraction = (getCellOffsetMHz(cell) - tuningOffsetMHz) / bandMHz
    const terms = computePowers(fraction ** 2, RIPPLE_COEFFICIENTS.length - 1)
    return levelDb - computeDotProduct(terms, RIPPLE_COEFFICIENTS)
  })
}

/** As searchBroadLine, supposing that `segment` is the whole band of an RTL-SDR. */
export function searchOnNominalPassband(profile, segment) {
  if ((segment.powerDb.length - 1) * segment.stepMHz > MAX_SAMPLE_RATE_MHZ) return null
  const correctedProfile = { ...profile, levelsDb: subtractRipple(profile.levelsDb, segment) }
  const line = searchBroadLine(correctedProfile)
  if (line === null || line.strengthDb < MIN_STRENGTH_DB) return null
  if (line.significanceSigma < MIN_SIGNIFICANCE_SIGMA) return null
  const scatterRatio = measureBaselineScatter(correctedProfile) / measureBaselineScatter(profile)
  return scatterRatio <= MAX_SCATTER_RATIO ? line : null
}
