// Chooses what the H I detector analyses. Averaging two tunings leaves a step where one passband
// ends, so the detector gets one passband at a time, the longest integration first.

import { detectHydrogenLine } from './detection/hydrogenLine.js'
import { getLowerEdge, getUpperEdge } from './grid.js'
import { computeAverageSegment } from './integration.js'
import { HYDROGEN_LINE, LINE_WINDOW_MHZ } from './lineTable.js'
import { mergeIntegrations } from './mergeIntegrations.js'

const MAX_PASSBAND_COUNT = 3

// Hops further than this from H I cannot matter to the detector.
const HOP_RANGE_MHZ = 3

// Part of the bandwidth by which the edges of two passbands may differ.
const PASSBAND_TOLERANCE = 0.02

/** A negative `distanceMHz` requires `grid` to extend that far on both sides of H I. */
function isNearHydrogen(grid, distanceMHz) {
  const { restMHz } = HYDROGEN_LINE
  return getLowerEdge(grid) < restMHz + distanceMHz && getUpperEdge(grid) > restMHz - distanceMHz
}

const coversLineWindow = (grid) => isNearHydrogen(grid, -LINE_WINDOW_MHZ)

function sharesPassband(first, second) {
  const toleranceMHz = first.binCount * first.stepMHz * PASSBAND_TOLERANCE
  return (
    Math.abs(getLowerEdge(first) - getLowerEdge(second)) <= toleranceMHz &&
    Math.abs(getUpperEdge(first) - getUpperEdge(second)) <= toleranceMHz
  )
}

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
      sharesPassband(longest, tuning) &&
      Math.abs(tuning.stepMHz / longest.stepMHz - 1) < PASSBAND_TOLERANCE
    yield mergeIntegrations(remaining.filter(isAlike))
    remaining = remaining.filter((tuning) => !isAlike(tuning))
  }
  if (nearbyTunings.some((tuning) => !isNearHydrogen(tuning, 0)))
    yield mergeWithoutSteps(nearbyTunings)
}

/** Dividing by the passband of another tuning adds ripple instead of removing it. */
function isReferenceValid(reference, integrations) {
  const referenceGrids = reference ? [reference.grid, ...reference.spectrum] : []
  return integrations.some((integration) =>
    referenceGrids.some((grid) => sharesPassband(integration, grid))
  )
}

/** The result of detectHydrogenLine on the first input that gives a conclusive one. */
export function searchHydrogenLine(tunings, { reference, referenceSpectrum, masks }) {
  let bestResult = null
  for (const integrations of generateSearchInputs(tunings)) {
    const result = detectHydrogenLine({
      average: integrations.map(computeAverageSegment),
      reference: isReferenceValid(reference, integrations) ? referenceSpectrum : null,
      masks,
    })
    if (result.status === 'found') return result
    // A tuning that ends inside the window can miss a line that another one shows.
    if (result.status === 'none' && integrations.some(coversLineWindow)) return result
    if (result.status === 'none' || !bestResult) bestResult = result
  }
  return bestResult ?? { status: 'notCovered' }
}
