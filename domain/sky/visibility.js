// When a subject is above the geometric horizon. A subject is a J2000 position, 'sun' or 'jupiter'.
// Times follow from the hour angle in closed form, which costs far less than an altitude search
// and treats circumpolar and never-rising subjects without a search limit.

import { DEG2RAD, RAD2DEG } from 'astronomy-engine'

import { normalizeDegrees, normalizeSignedDegrees } from './angles.js'
import { computeBodyPosition, computeHorizontalPosition } from './ephemeris.js'

const MS_PER_HOUR_ANGLE_DEG = 86_164_090.5 / 360
// Each refinement divides the error from the Sun's own motion by about 365.
const REFINEMENT_COUNT = 2

const isBody = (subject) => typeof subject === 'string'

/** Returns `{ altitudeDeg, azimuthDeg }` of a subject. */
export function computePointing(subject, site, timeMs) {
  const date = new Date(timeMs)
  const position = isBody(subject) ? computeBodyPosition(subject, site, date) : subject
  return computeHorizontalPosition(position, site, date)
}

/** The hour angle now and at setting, and the altitude extremes, of the circle through a pointing. */
function computeDiurnalCircle({ altitudeDeg, azimuthDeg }, { latDeg }) {
  const latitude = latDeg * DEG2RAD
  const up = Math.sin(altitudeDeg * DEG2RAD)
  const north = Math.cos(altitudeDeg * DEG2RAD) * Math.cos(azimuthDeg * DEG2RAD)
  const west = -Math.cos(altitudeDeg * DEG2RAD) * Math.sin(azimuthDeg * DEG2RAD)
  const towardMeridian = up * Math.cos(latitude) - north * Math.sin(latitude)
  const towardPole = up * Math.sin(latitude) + north * Math.cos(latitude)

  const declination = Math.atan2(towardPole, Math.hypot(west, towardMeridian))
  const settingCosine = -Math.tan(latitude) * Math.tan(declination)
  return {
    hourAngleDeg: Math.atan2(west, towardMeridian) * RAD2DEG,
    settingHourAngleDeg: Math.acos(Math.max(-1, Math.min(1, settingCosine))) * RAD2DEG,
    maxAltitudeDeg: 90 - Math.abs(latDeg - declination * RAD2DEG),
    minAltitudeDeg: Math.abs(latDeg + declination * RAD2DEG) - 90,
  }
}

/** Corrects an event time for a body's motion. `side` is −1 at rise, 0 at transit and 1 at set. */
function refineEventTime(bodyName, site, estimateMs, side) {
  let timeMs = estimateMs
  for (let count = 0; count < REFINEMENT_COUNT; count++) {
    const circle = computeDiurnalCircle(computePointing(bodyName, site, timeMs), site)
    const errorDeg = normalizeSignedDegrees(side * circle.settingHourAngleDeg - circle.hourAngleDeg)
    timeMs += errorDeg * MS_PER_HOUR_ANGLE_DEG
  }
  return timeMs
}

function classifyCircle({ minAltitudeDeg, maxAltitudeDeg }) {
  if (maxAltitudeDeg < 0) return 'neverRises'
  return minAltitudeDeg >= 0 ? 'circumpolar' : 'risesAndSets'
}

/**
 * Returns `{ altitudeDeg, azimuthDeg, isUp, isRising, kind, riseMs, transitMs, setMs,
 * transitAltitudeDeg }`. For the `kind` 'risesAndSets' the times are those of the pass in progress,
 * or of the next pass while the subject is down. 'circumpolar' has only the next transit, and
 * 'neverRises' has no time; an absent time is null.
 */
export function computeVisibility(subject, site, timeMs) {
  const pointing = computePointing(subject, site, timeMs)
  const circle = computeDiurnalCircle(pointing, site)
  const kind = classifyCircle(circle)
  const isUp = pointing.altitudeDeg >= 0
  const hasHorizonEvents = kind === 'risesAndSets'
  const degreesToTransit =
    hasHorizonEvents && isUp ? -circle.hourAngleDeg : normalizeDegrees(-circle.hourAngleDeg)

  function computeEventTime(side) {
    const degreesToEvent = degreesToTransit + side * circle.settingHourAngleDeg
    const estimateMs = timeMs + degreesToEvent * MS_PER_HOUR_ANGLE_DEG
    return Math.round(
      isBody(subject) ? refineEventTime(subject, site, estimateMs, side) : estimateMs
    )
  }

  return {
    ...pointing,
    isUp,
    isRising: circle.hourAngleDeg < 0,
    kind,
    riseMs: hasHorizonEvents ? computeEventTime(-1) : null,
    transitMs: kind === 'neverRises' ? null : computeEventTime(0),
    setMs: hasHorizonEvents ? computeEventTime(1) : null,
    transitAltitudeDeg: circle.maxAltitudeDeg,
  }
}

/**
 * Returns `sampleCount` evenly spaced `{ timeMs, altitudeDeg }` from `startMs` to `endMs`. A body's
 * position is interpolated between the two ends, which is within 0.01° for a window of up to a day.
 */
export function computeAltitudeCurve(subject, site, { startMs, endMs, sampleCount }) {
  const [first, last] = [startMs, endMs].map((timeMs) =>
    isBody(subject) ? computeBodyPosition(subject, site, new Date(timeMs)) : subject
  )
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = index / (sampleCount - 1)
    const timeMs = startMs + fraction * (endMs - startMs)
    const position = {
      raDeg: first.raDeg + fraction * normalizeSignedDegrees(last.raDeg - first.raDeg),
      decDeg: first.decDeg + fraction * (last.decDeg - first.decDeg),
    }
    return { timeMs, altitudeDeg: computePointing(position, site, timeMs).altitudeDeg }
  })
}
