// A passband is the range `{ minMHz, maxMHz }` of a frame before trimming. The receiver's ripple and
// roll-off move with it, so a reference corrects only frames of the passbands that it was captured on.
// An integration lists its `passbands`, each with the mean `frameCount` that it added to a bin.

import { bisector } from 'd3-array'

import { getGridRange, getOverlapMHz, getWidthMHz, roundFrequency } from './grid.js'

// Part of the bandwidth by which the edges of two passbands may differ.
export const PASSBAND_TOLERANCE = 0.02

// Other passbands then leave a tenth of their ripple (0.5 dB), which is below the weakest line.
const MIN_REFERENCED_FRACTION = 0.9

// Bounds the list for a receiver that never repeats a tuning.
const MAX_PASSBAND_COUNT = 16

const findNearestPassband = bisector((passband) => passband.minMHz).center

export function isSamePassband(first, second) {
  const toleranceMHz = (first.maxMHz - first.minMHz) * PASSBAND_TOLERANCE
  return (
    Math.abs(first.minMHz - second.minMHz) <= toleranceMHz &&
    Math.abs(first.maxMHz - second.maxMHz) <= toleranceMHz
  )
}

/** Adds `frameCount` frames of `passband` to the list `passbands`, in place. */
export function addPassbandFrames(passbands, passband, frameCount) {
  const entry = passbands.find((other) => isSamePassband(other, passband))
  if (entry) entry.frameCount += frameCount
  else if (passbands.length < MAX_PASSBAND_COUNT) {
    const { minMHz, maxMHz } = passband
    passbands.push({ minMHz: roundFrequency(minMHz), maxMHz: roundFrequency(maxMHz), frameCount })
  }
}

/** A stored segment without `passbands` holds untrimmed frames of one tuning. */
function getPassbands(segment) {
  return segment.passbands ?? [{ ...getGridRange(segment), frameCount: segment.frameCount }]
}

export function copyPassbands(segment) {
  return getPassbands(segment).map((passband) => ({ ...passband }))
}

/** The `passbands` of the integrations `sources` combined on `grid`. */
export function combinePassbands(sources, grid) {
  const contributions = sources.flatMap((source) => {
    const coveredFraction = Math.max(0, getOverlapMHz(source, grid)) / getWidthMHz(grid)
    return source.passbands.map((passband) => ({
      passband,
      frameCount: passband.frameCount * coveredFraction,
    }))
  })
  contributions.sort((first, second) => second.frameCount - first.frameCount)
  const passbands = []
  for (const { passband, frameCount } of contributions)
    addPassbandFrames(passbands, passband, frameCount)
  return passbands
}

/**
 * Whether `reference` (or null) may be subtracted from the average of `segments`, which are
 * integrations or stored segments. The line search, the plots and the shared files all use this rule.
 */
export function isReferenceApplicable(reference, segments) {
  if (!reference) return false
  const referencePassbands = reference.spectrum
    .flatMap(getPassbands)
    .sort((first, second) => first.minMHz - second.minMHz)
  let totalWeight = 0
  let referencedWeight = 0
  for (const segment of segments) {
    for (const passband of getPassbands(segment)) {
      const weight = passband.frameCount * getWidthMHz(segment)
      const nearest = referencePassbands[findNearestPassband(referencePassbands, passband.minMHz)]
      totalWeight += weight
      if (nearest && isSamePassband(nearest, passband)) referencedWeight += weight
    }
  }
  return referencedWeight >= MIN_REFERENCED_FRACTION * totalWeight
}
