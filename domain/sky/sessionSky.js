import { MS_PER_MINUTE } from '../journal/formatTime.js'
import { computeEquatorialPosition, computeLsrCorrectionKmPerS } from './ephemeris.js'
import { computePointing } from './visibility.js'

const MAX_CORRECTION_SPREAD_KM_PER_S = 2
// The correction is periodic in a drift scan, so equal values at the two ends prove nothing.
const SAMPLE_INTERVAL_MS = 30 * MS_PER_MINUTE
const MAX_INTERVAL_COUNT = 24

/** The J2000 position that the dish points at: the stored one, or that of a drift scan at `timeMs`. */
export function getSessionPosition(session, timeMs) {
  if (session.drift && session.site) {
    return computeEquatorialPosition(session.drift, session.site, new Date(timeMs))
  }
  return { raDeg: session.raDeg, decDeg: session.decDeg }
}

/** The LSR correction in km/s at `timeMs`. It is geocentric for a session without a site. */
export function getLsrCorrectionAt(session, timeMs) {
  const position = getSessionPosition(session, timeMs)
  return computeLsrCorrectionKmPerS(position, session.site, new Date(timeMs))
}

/** The last time at which the session recorded. A trailing pause adds nothing to its spectrum. */
function getLastRecordedMs({ pauses, endUT }, currentTimeMs) {
  const lastPause = pauses[pauses.length - 1]
  if (lastPause && (lastPause.toUT === null || lastPause.toUT === endUT)) {
    return Date.parse(lastPause.fromUT)
  }
  return endUT ? Date.parse(endUT) : currentTimeMs
}

/**
 * The mean LSR correction of a session in km/s, or null when it changes by more than 2 km/s, so
 * that no single value describes the average spectrum.
 */
export function getSessionLsrCorrection(session, currentTimeMs) {
  const startMs = Date.parse(session.startUT)
  const durationMs = Math.max(0, getLastRecordedMs(session, currentTimeMs) - startMs)
  const intervalCount = Math.min(
    MAX_INTERVAL_COUNT,
    1 + Math.floor(durationMs / SAMPLE_INTERVAL_MS)
  )

  const corrections = []
  for (let index = 0; index <= intervalCount; index++) {
    corrections.push(getLsrCorrectionAt(session, startMs + (durationMs * index) / intervalCount))
    const spreadKmPerS = Math.max(...corrections) - Math.min(...corrections)
    if (spreadKmPerS > MAX_CORRECTION_SPREAD_KM_PER_S) return null
  }
  return corrections.reduce((sum, correction) => sum + correction) / corrections.length
}

/** Whether the Sun's centre is at or above the geometric horizon. `site` is required. */
export function isSunAboveHorizon(site, timeMs) {
  return computePointing('sun', site, timeMs).altitudeDeg >= 0
}
