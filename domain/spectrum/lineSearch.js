// Chooses what the H I detector analyses. Averaging two tunings leaves a step where one passband
// ends, so the detector gets one passband at a time, the longest integration first.

import { greatest } from 'd3-array'

import { detectHydrogenLine } from './detection/hydrogenLine.js'
import { getGridRange, getLowerEdge, getUpperEdge } from './grid.js'
import { computeAverageSegment } from './integration.js'
import { HYDROGEN_LINE, LINE_WINDOW_MHZ } from './lineTable.js'
import { mergeIntegrations } from './mergeIntegrations.js'
import { isReferenceApplicable, isSamePassband, PASSBAND_TOLERANCE } from './passbands.js'

const MAX_PASSBAND_COUNT = 3

// Hops further than this from H I cannot matter to the detector.
const HOP_RANGE_MHZ = 3

/** A negative `distanceMHz` requires `grid` to extend that far on both sides of H I. */
function isNearHydrogen(grid, distanceMHz) {
  const { restMHz } = HYDROGEN_LINE
  return getLowerEdge(grid) < restMHz + distanceMHz && getUpperEdge(grid) > restMHz - distanceMHz
}

const coversLineWindow = (grid) => isNearHydrogen(grid, -LINE_WINDOW_MHZ)

const mergeWithoutSteps = (tunings) =>
  mergeIntegrations(tunings).filter(({ isBlended }) => !isBlended)

/** Yields lists of integrations to try: each passband on H I, then the adjacent hops of a sweep. */
function* generateSearchInputs(tunings) {
  const nearbyTunings = tunings.filter(
    (tuning) => !tuning.isBlended && isNearHydrogen(tuning, HOP_RANGE_MHZ)
  )
  let remaining = nearbyTunings
    .filter((tuning) => isNearHydrogen(tuning, 0))
    .sort((first, second) => second.frameCount - first.frameCount)

  for (let count = 0; count < MAX_PASSBAND_COUNT && remaining.length > 0; count++) {
    const [longest] = remaining
    // A receiver that tracks the Doppler shift moves its grid slightly from frame to frame.
    const isAlike = (tuning) =>
      isSamePassband(getGridRange(longest), getGridRange(tuning)) &&
      Math.abs(tuning.stepMHz / longest.stepMHz - 1) < PASSBAND_TOLERANCE
    yield mergeIntegrations(remaining.filter(isAlike))
    remaining = remaining.filter((tuning) => !isAlike(tuning))
  }
  if (nearbyTunings.some((tuning) => !isNearHydrogen(tuning, 0)))
    yield mergeWithoutSteps(nearbyTunings)
}

/** Storage keeps the tunings only as one average, which a resumed session cannot search. */
function isMostlyBlended(tunings) {
  const hydrogenTunings = tunings.filter((tuning) => isNearHydrogen(tuning, 0))
  return Boolean(greatest(hydrogenTunings, (tuning) => tuning.frameCount)?.isBlended)
}

/** The result of detectHydrogenLine on the first input that gives a conclusive one. */
function searchInputs(tunings, { reference, referenceSpectrum, masks }) {
  let bestResult = null
  for (const integrations of generateSearchInputs(tunings)) {
    const result = detectHydrogenLine({
      average: integrations.map(computeAverageSegment),
      reference: isReferenceApplicable(reference, integrations) ? referenceSpectrum : null,
      masks,
    })
    if (result.status === 'found') return result
    // A tuning that ends inside the window can miss a line that another one shows.
    if (result.status === 'none' && integrations.some(coversLineWindow)) return result
    if (result.status === 'none' || !bestResult) bestResult = result
  }
  return bestResult ?? { status: 'notCovered' }
}

/** Returns null when the frames that can be searched are too few to overrule an earlier result. */
export function searchHydrogenLine(tunings, options) {
  const result = searchInputs(tunings, options)
  return result.status !== 'found' && isMostlyBlended(tunings) ? null : result
}
