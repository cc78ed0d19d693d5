// The site is usually the observer's home, so no file shared from a session may depend on its
// exact value.

import { getSessionPosition } from '../sky/sessionSky.js'

export const SITE_DECIMAL_COUNT = 1

export const roundDecimals = (value, decimalCount) => Number(value.toFixed(decimalCount))

/**
 * A copy of `session` with its site rounded to 0.1° and at sea level. A drift scan's position is
 * recomputed, because with the time, azimuth and elevation it determines the site.
 */
export function roundSessionSite(session) {
  if (!session.site) return session
  const site = {
    latDeg: roundDecimals(session.site.latDeg, SITE_DECIMAL_COUNT),
    lonDeg: roundDecimals(session.site.lonDeg, SITE_DECIMAL_COUNT),
    heightM: 0,
  }
  const position = getSessionPosition({ ...session, site }, Date.parse(session.startUT))
  return { ...session, site, raDeg: position.raDeg, decDeg: position.decDeg }
}
