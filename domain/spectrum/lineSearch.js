// Chooses what the H I detector analyses. Averaging two tunings leaves a step where one passband
// ends, so the detector gets one tuning at a time, the longest integration first.

import { detectHydrogenLine } from './detection/hydrogenLine.js'
import { getLowerEdge, getUpperEdge } from './grid.js'
import { computeAverageSegment } from './integration.js'
import { HYDROGEN_LINE, LINE_WINDOW_MHZ } from './lineTable.js'

const MAX_TUNING_ATTEMPT_COUNT = 3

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

/** Lists of integrations to try in turn: single tunings, then the adjacent hops of a sweep. */
function listSearchInputs(integrator) {
  const merged = integrator.getCurrentMerged()
  const tunings = [...new Set([...merged, ...integrator.getTunings()])]
    .filter((tuning) => !tuning.isBlended && isNearHydrogen(tuning, 0))
    .sort((first, second) => second.frameCount - first.frameCount)
    .slice(0, MAX_TUNING_ATTEMPT_COUNT)
  const hops = merged.filter((hop) => !hop.isBlended && isNearHydrogen(hop, HOP_RANGE_MHZ))
  const inputs = tunings.map((tuning) => [tuning])
  return inputs.length === 0 || hops.length > 1 ? [...inputs, hops] : inputs
}

/** True when `reference` was captured with the receiver tuned as for `integration`. */
function sharesPassband(reference, integration) {
  const toleranceMHz = integration.binCount * integration.stepMHz * PASSBAND_TOLERANCE
  return [reference.grid, ...reference.spectrum].some(
    (grid) =>
      Math.abs(getLowerEdge(grid) - getLowerEdge(integration)) <= toleranceMHz &&
      Math.abs(getUpperEdge(grid) - getUpperEdge(integration)) <= toleranceMHz
  )
}

/** The result of detectHydrogenLine on the first input that gives a conclusive one. */
export function searchHydrogenLine(integrator, { reference, referenceSpectrum, masks }) {
  let bestResult = null
  for (const integrations of listSearchInputs(integrator)) {
    const average = integrations.map(computeAverageSegment)
    // Dividing by another tuning's passband adds ripple instead of removing it.
    const isReferenceValid =
      reference && integrations.some((integration) => sharesPassband(reference, integration))
    const result = detectHydrogenLine({
      average,
      reference: isReferenceValid ? referenceSpectrum : null,
      masks,
    })
    if (result.status === 'found') return result
    // A tuning that ends inside the window can miss a line that another one shows.
    if (result.status === 'none' && integrations.some(coversLineWindow)) return result
    if (result.status === 'none' || !bestResult) bestResult = result
  }
  return bestResult
}
