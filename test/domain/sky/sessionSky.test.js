import { MS_PER_HOUR, toIsoString } from '../../../domain/journal/formatTime.js'
import { normalizeDegrees } from '../../../domain/sky/angles.js'
import {
  getLsrCorrectionAt,
  getSessionLsrCorrection,
  getSessionPosition,
  isSunAboveHorizon,
} from '../../../domain/sky/sessionSky.js'
import {
  convertFrequencyToVelocity,
  convertVelocityToFrequency,
} from '../../../domain/sky/velocity.js'

const MUNICH = { latDeg: 48.145, lonDeg: 11.607, heightM: 520 }
const SOUTH_DRIFT = { azimuthDeg: 180, altitudeDeg: 56 }
const START_MS = Date.parse('2025-05-31T02:48:00Z')
const addHours = (hours) => START_MS + hours * MS_PER_HOUR

function createSession(fields) {
  return {
    raDeg: 290.84,
    decDeg: 15.11,
    site: MUNICH,
    drift: null,
    startUT: toIsoString(START_MS),
    endUT: toIsoString(addHours(0.1)),
    pauses: [],
    ...fields,
  }
}

test.each([
  ['with', MUNICH],
  ['without', null],
])('a 1420.546 MHz peak at l = 50° is at +5.7 km/s %s a site', (_, site) => {
  const correctionKmPerS = getSessionLsrCorrection(createSession({ site }), addHours(1000))
  expect(convertFrequencyToVelocity(1420.546, correctionKmPerS)).toBeCloseTo(5.7, 0)
})

test('convertVelocityToFrequency inverts convertFrequencyToVelocity', () => {
  const velocityKmPerS = convertFrequencyToVelocity(1420.1, -12)
  expect(convertVelocityToFrequency(velocityKmPerS, -12)).toBeCloseTo(1420.1, 9)
})

test('a tracked session keeps its stored position', () => {
  expect(getSessionPosition(createSession(), addHours(6))).toEqual({ raDeg: 290.84, decDeg: 15.11 })
})

test('a drift scan advances about 90° of right ascension in 6 hours', () => {
  const session = createSession({ drift: SOUTH_DRIFT })
  const [first, last] = [0, 6].map((hours) => getSessionPosition(session, addHours(hours)))
  expect(normalizeDegrees(last.raDeg - first.raDeg)).toBeCloseTo(90.25, 0)
  expect(last.decDeg).toBeCloseTo(first.decDeg, 0)
})

test('a tracked session of 6 hours has one correction', () => {
  const session = createSession({ endUT: toIsoString(addHours(6)) })
  expect(getSessionLsrCorrection(session, addHours(7))).toBeCloseTo(
    getLsrCorrectionAt(session, addHours(3)),
    0
  )
})

test.each([6, 23.934])('a drift scan of %d hours has no single correction', (hours) => {
  const session = createSession({ drift: SOUTH_DRIFT, endUT: toIsoString(addHours(hours)) })
  expect(getSessionLsrCorrection(session, addHours(48))).toBeNull()
})

test('a drift scan in progress is measured to the current time', () => {
  const session = createSession({ drift: SOUTH_DRIFT, endUT: null })
  expect(getSessionLsrCorrection(session, addHours(0.05))).not.toBeNull()
  expect(getSessionLsrCorrection(session, addHours(6))).toBeNull()
})

test('a paused drift scan is measured to the start of the pause', () => {
  const pauses = [{ fromUT: toIsoString(addHours(0.05)), toUT: null }]
  const session = createSession({ drift: SOUTH_DRIFT, endUT: null, pauses })
  expect(getSessionLsrCorrection(session, addHours(6))).not.toBeNull()
})

test.each([
  ['2025-05-31T11:00:00Z', true],
  ['2025-05-31T23:00:00Z', false],
])('isSunAboveHorizon in Munich at %s is %s', (ut, isExpectedAbove) => {
  expect(isSunAboveHorizon(MUNICH, Date.parse(ut))).toBe(isExpectedAbove)
})
