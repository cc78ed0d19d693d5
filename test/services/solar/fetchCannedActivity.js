import { createNoaaSolarSource } from '../../../services/solar/noaaSolarSource.js'
import { createCannedFetch, WINDOW } from '../../fixtures/noaaFeeds.js'
import { SOON_AFTER_SESSION_UT } from '../../fixtures/solarRecords.js'

/** Starts a fetch of WINDOW from the real source on canned feeds. Returns `{ promise, requests }`. */
export function startCannedFetch(bodies, { currentUT = SOON_AFTER_SESSION_UT, ...options } = {}) {
  const { fetch, requests } = createCannedFetch(bodies)
  const source = createNoaaSolarSource({ fetch, getCurrentTime: () => Date.parse(currentUT) })
  return { promise: source.fetchSolarActivity({ ...WINDOW, ...options }), requests }
}

export const fetchCannedActivity = (bodies, options) => startCannedFetch(bodies, options).promise
