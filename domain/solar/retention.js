import { MS_PER_DAY } from '../journal/formatTime.js'
import { getSessionInterval } from './intervals.js'

const FLUX_RETENTION_MS = 7 * MS_PER_DAY
const EVENT_RETENTION_MS = 30 * MS_PER_DAY

/** Whether NOAA still serves flux for any part of `window`. */
export function isFluxRetained(window, currentTimeMs) {
  return currentTimeMs - window.toMs < FLUX_RETENTION_MS
}

/** Whether NOAA still serves events and indices for any part of `window`. */
export function areEventsRetained(window, currentTimeMs) {
  return currentTimeMs - window.toMs < EVENT_RETENTION_MS
}

/** Milliseconds until NOAA drops the start of `session`; negative once it has. */
export function computeRemainingRetention(session, currentTimeMs) {
  const ageMs = Math.max(0, currentTimeMs - getSessionInterval(session).fromMs)
  return { fluxMs: FLUX_RETENTION_MS - ageMs, eventsMs: EVENT_RETENTION_MS - ageMs }
}
