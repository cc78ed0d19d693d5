// A mask hides one narrow interferer from the detectors and from the plot's scale.

import { HYDROGEN_LINE } from '../lineTable.js'

/** Less than the narrowest Galactic hydrogen line (40 kHz). */
const MAX_MASK_WIDTH_MHZ = 0.03
// With this much unmasked spectrum between masks, any line keeps a sample near its peak.
const MIN_MASK_GAP_MHZ = 0.03
// Galactic rotation shifts the line by less than this, so elsewhere masks may adjoin.
const PROTECTED_OFFSET_MHZ = 1

function isTooClose(mask, otherMask) {
  if (Math.abs(mask.centerMHz - HYDROGEN_LINE.restMHz) > PROTECTED_OFFSET_MHZ) return false
  const distanceMHz = Math.abs(mask.centerMHz - otherMask.centerMHz)
  return distanceMHz - (mask.widthMHz + otherMask.widthMHz) / 2 < MIN_MASK_GAP_MHZ
}

/** Whether any mask overlaps the bin of width `binWidthMHz` centred on `frequencyMHz`. */
export function isMasked(masks, frequencyMHz, binWidthMHz = 0) {
  for (let index = 0; index < masks.length; index++) {
    const { centerMHz, widthMHz } = masks[index]
    if (Math.abs(frequencyMHz - centerMHz) <= (widthMHz + binWidthMHz) / 2) return true
  }
  return false
}

/**
 * Returns `{ mask: { centerMHz, widthMHz } }`, or `{ errorCode }`: 'alreadyMasked', or
 * 'tooCloseToMask' when this mask and an existing one together could hide a hydrogen line.
 */
export function createMask(centerMHz, existingMasks) {
  if (isMasked(existingMasks, centerMHz)) return { errorCode: 'alreadyMasked' }
  const mask = { centerMHz, widthMHz: MAX_MASK_WIDTH_MHZ }
  if (existingMasks.some((existingMask) => isTooClose(mask, existingMask))) {
    return { errorCode: 'tooCloseToMask' }
  }
  return { mask }
}

/** Enforces the limits of createMask on stored masks, which a restore can merge side by side. */
export function applyMaskLimits(masks) {
  const limitedMasks = []
  for (const storedMask of masks) {
    const mask = { ...storedMask, widthMHz: Math.min(storedMask.widthMHz, MAX_MASK_WIDTH_MHZ) }
    if (!limitedMasks.some((keptMask) => isTooClose(mask, keptMask))) limitedMasks.push(mask)
  }
  return limitedMasks
}
