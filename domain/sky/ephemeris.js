// Conventions for every export:
//   position    { raDeg, decDeg }, J2000
//   site        { latDeg, lonDeg, heightM }, WGS84, longitude positive east
//   horizontal  { altitudeDeg, azimuthDeg }, azimuth from north through east, no refraction
//   date        a Date, UT

import {
  BaryState,
  Body,
  Equator,
  EquatorFromVector,
  GeoVector,
  HorizonFromVector,
  KM_PER_AU,
  MakeTime,
  Observer,
  ObserverState,
  RotateVector,
  Rotation_EQJ_GAL,
  Rotation_EQJ_HOR,
  Rotation_GAL_EQJ,
  Rotation_HOR_EQJ,
  SiderealTime,
  SphereFromVector,
  Spherical,
  VectorFromHorizon,
  VectorFromSphere,
} from 'astronomy-engine'

import { DEGREES_PER_HOUR, normalizeDegrees } from './angles.js'

const BODIES = { sun: Body.Sun, jupiter: Body.Jupiter }
const KM_PER_S_PER_AU_PER_DAY = KM_PER_AU / 86_400
const NO_REFRACTION = null
// The library attaches a time to every vector, including those whose direction does not need one.
const J2000 = MakeTime(0)

// The Sun's motion relative to the kinematic LSR: 20 km/s toward RA 18 h, Dec +30° (B1900),
// in J2000 axes.
const SOLAR_MOTION_KM_PER_S = { x: 0.29, y: -17.31726, z: 10.00141 }

function createObserver({ latDeg, lonDeg, heightM }) {
  return new Observer(latDeg, lonDeg, heightM)
}

function createUnitVector(lonDeg, latDeg) {
  return VectorFromSphere(new Spherical(latDeg, lonDeg, 1), J2000)
}

function convertToPosition({ ra, dec }) {
  return { raDeg: normalizeDegrees(ra * DEGREES_PER_HOUR), decDeg: dec }
}

/** Returns a function from a position to horizontal coordinates, for many positions at one date. */
export function createHorizontalConverter(site, date) {
  const rotation = Rotation_EQJ_HOR(date, createObserver(site))
  return ({ raDeg, decDeg }) => {
    const vector = RotateVector(rotation, createUnitVector(raDeg, decDeg))
    const { lat, lon } = HorizonFromVector(vector, NO_REFRACTION)
    return { altitudeDeg: lat, azimuthDeg: lon }
  }
}

export function computeHorizontalPosition(position, site, date) {
  return createHorizontalConverter(site, date)(position)
}

/** The inverse of computeHorizontalPosition. */
export function computeEquatorialPosition({ altitudeDeg, azimuthDeg }, site, date) {
  const vector = VectorFromHorizon(new Spherical(altitudeDeg, azimuthDeg, 1), date, NO_REFRACTION)
  const rotation = Rotation_HOR_EQJ(date, createObserver(site))
  return convertToPosition(EquatorFromVector(RotateVector(rotation, vector)))
}

/**
 * The astrometric position of 'sun' or 'jupiter': corrected for light time, not for aberration.
 * Topocentric, or geocentric when `site` is null.
 */
export function computeBodyPosition(bodyName, site, date) {
  const body = BODIES[bodyName]
  if (!body) throw new RangeError(`bodyName must be "sun" or "jupiter", received "${bodyName}"`)
  const isOfDate = false
  const hasAberration = false
  return convertToPosition(
    site
      ? Equator(body, date, createObserver(site), isOfDate, hasAberration)
      : EquatorFromVector(GeoVector(body, date, hasAberration))
  )
}

/**
 * The value to add to a topocentric radial velocity (positive receding) to refer it to the
 * kinematic LSR. When `site` is null it omits Earth's rotation, which is under 0.47 km/s.
 */
export function computeLsrCorrectionKmPerS({ raDeg, decDeg }, site, date) {
  const { x, y, z } = createUnitVector(raDeg, decDeg)
  const projectState = ({ vx, vy, vz }) => (vx * x + vy * y + vz * z) * KM_PER_S_PER_AU_PER_DAY

  const orbitKmPerS = projectState(BaryState(Body.Earth, date))
  const rotationKmPerS = site ? projectState(ObserverState(date, createObserver(site), false)) : 0
  const solarMotionKmPerS =
    SOLAR_MOTION_KM_PER_S.x * x + SOLAR_MOTION_KM_PER_S.y * y + SOLAR_MOTION_KM_PER_S.z * z
  return orbitKmPerS + rotationKmPerS + solarMotionKmPerS
}

/** Returns `{ lonDeg, latDeg }`: Galactic l in [0, 360) and b. */
export function computeGalacticPosition({ raDeg, decDeg }) {
  const vector = RotateVector(Rotation_EQJ_GAL(), createUnitVector(raDeg, decDeg))
  const { lon, lat } = SphereFromVector(vector)
  return { lonDeg: lon, latDeg: lat }
}

/** The inverse of computeGalacticPosition. */
export function convertGalacticToEquatorial({ lonDeg, latDeg }) {
  const vector = RotateVector(Rotation_GAL_EQJ(), createUnitVector(lonDeg, latDeg))
  return convertToPosition(EquatorFromVector(vector))
}

/** Local apparent sidereal time in [0, 24). */
export function computeLocalSiderealTimeHours(site, date) {
  return normalizeDegrees(SiderealTime(date) * DEGREES_PER_HOUR + site.lonDeg) / DEGREES_PER_HOUR
}
