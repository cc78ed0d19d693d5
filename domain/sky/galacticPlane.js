import { Constellation } from 'astronomy-engine'

import { DEGREES_PER_HOUR } from './angles.js'
import { convertGalacticToEquatorial, createHorizontalConverter } from './ephemeris.js'

// About one beam of a 1.5 m dish at 21 cm.
const LONGITUDE_STEP_DEG = 10
// Lower than this, a small dish also sees the warm ground.
export const MIN_PLANE_ALTITUDE_DEG = 15

function createPlanePoint(galacticLonDeg) {
  const position = convertGalacticToEquatorial({ lonDeg: galacticLonDeg, latDeg: 0 })
  const { name } = Constellation(position.raDeg / DEGREES_PER_HOUR, position.decDeg)
  return { galacticLonDeg, constellation: name, ...position }
}

/**
 * Lists points on the Galactic equator as `{ galacticLonDeg, constellation, raDeg, decDeg,
 * altitudeDeg }`: those at least MIN_PLANE_ALTITUDE_DEG high, highest first. When `site` is null it
 * lists every point in order of longitude, with a null `altitudeDeg`.
 */
export function listGalacticPlanePoints(site, timeMs) {
  const points = Array.from({ length: 360 / LONGITUDE_STEP_DEG }, (_, index) =>
    createPlanePoint(index * LONGITUDE_STEP_DEG)
  )
  if (!site) return points.map((point) => ({ ...point, altitudeDeg: null }))

  const convertToHorizontal = createHorizontalConverter(site, new Date(timeMs))
  return points
    .map((point) => ({ ...point, altitudeDeg: convertToHorizontal(point).altitudeDeg }))
    .filter((point) => point.altitudeDeg >= MIN_PLANE_ALTITUDE_DEG)
    .sort((first, second) => second.altitudeDeg - first.altitudeDeg)
}
