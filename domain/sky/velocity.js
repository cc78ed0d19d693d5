// Radio convention, positive receding: v = c (f0 − f) / f0, plus the LSR correction.

import { HYDROGEN_REST_MHZ } from '../spectrum/lineTable.js'

export const SPEED_OF_LIGHT_KM_PER_S = 299_792.458

export function convertFrequencyToVelocity(frequencyMHz, correctionKmPerS) {
  return SPEED_OF_LIGHT_KM_PER_S * (1 - frequencyMHz / HYDROGEN_REST_MHZ) + correctionKmPerS
}

export function convertVelocityToFrequency(velocityKmPerS, correctionKmPerS) {
  return HYDROGEN_REST_MHZ * (1 - (velocityKmPerS - correctionKmPerS) / SPEED_OF_LIGHT_KM_PER_S)
}
