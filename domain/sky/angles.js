export const DEGREES_PER_HOUR = 15

/** Wraps `degrees` into [0, 360). */
export function normalizeDegrees(degrees) {
  return degrees >= 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360
}

/** Wraps `degrees` into [−180, 180). */
export function normalizeSignedDegrees(degrees) {
  return normalizeDegrees(degrees + 180) - 180
}
