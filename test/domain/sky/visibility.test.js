import { MS_PER_HOUR } from '../../../domain/journal/formatTime.js'
import {
  computeAltitudeCurve,
  computePointing,
  computeVisibility,
} from '../../../domain/sky/visibility.js'

const MUNICH = { latDeg: 48.145, lonDeg: 11.607, heightM: 520 }
const SYDNEY = { latDeg: -33.87, lonDeg: 151.21, heightM: 40 }
const SVALBARD = { latDeg: 78.22, lonDeg: 15.63, heightM: 0 }
const ORION = { raDeg: 83.822, decDeg: -5.391 }
const CASSIOPEIA_A = { raDeg: 350.85, decDeg: 58.815 }
const START_MS = Date.parse('2025-05-31T02:41:00Z')
const HOURLY_TIMES_MS = Array.from({ length: 24 }, (_, hour) => START_MS + hour * MS_PER_HOUR)

describe.each([
  ['Orion from Munich', ORION, MUNICH],
  ['Orion from Sydney', ORION, SYDNEY],
  ['the Sun from Munich', 'sun', MUNICH],
  ['Jupiter from Sydney', 'jupiter', SYDNEY],
])('computeVisibility of %s through a day', (_, subject, site) => {
  const samples = HOURLY_TIMES_MS.map((timeMs) => ({
    timeMs,
    ...computeVisibility(subject, site, timeMs),
  }))
  const getAltitudeDeg = (timeMs) => computePointing(subject, site, timeMs).altitudeDeg

  test('has altitude 0° at rise and set', () => {
    for (const { riseMs, setMs } of samples) {
      expect(getAltitudeDeg(riseMs)).toBeCloseTo(0, 2)
      expect(getAltitudeDeg(setMs)).toBeCloseTo(0, 2)
    }
  })

  test('is on the meridian at transit, between rise and set', () => {
    for (const { riseMs, transitMs, setMs } of samples) {
      const { azimuthDeg } = computePointing(subject, site, transitMs)
      expect(Math.sin((azimuthDeg * Math.PI) / 180)).toBeCloseTo(0, 3)
      expect(riseMs < transitMs && transitMs < setMs).toBe(true)
    }
  })

  test('describes the pass in progress while up, and otherwise the next pass', () => {
    for (const { timeMs, isUp, riseMs, setMs } of samples) {
      expect(riseMs <= timeMs).toBe(isUp)
      expect(setMs).toBeGreaterThan(timeMs)
      expect(riseMs - timeMs).toBeLessThan(24 * MS_PER_HOUR)
    }
  })

  test('is rising while the altitude increases', () => {
    for (const { timeMs, isRising, altitudeDeg } of samples) {
      expect(isRising).toBe(getAltitudeDeg(timeMs + 1000) > altitudeDeg)
    }
  })
})

test('a circumpolar source has only its next transit', () => {
  const visibility = computeVisibility(CASSIOPEIA_A, MUNICH, START_MS)
  expect(visibility).toMatchObject({ kind: 'circumpolar', isUp: true, riseMs: null, setMs: null })
  expect(visibility.transitMs).toBeGreaterThan(START_MS)
  expect(computePointing(CASSIOPEIA_A, MUNICH, visibility.transitMs).altitudeDeg).toBeCloseTo(
    visibility.transitAltitudeDeg,
    2
  )
})

test('a source that never rises has no times', () => {
  expect(computeVisibility(CASSIOPEIA_A, SYDNEY, START_MS)).toMatchObject({
    kind: 'neverRises',
    isUp: false,
    riseMs: null,
    transitMs: null,
    setMs: null,
  })
})

test.each([
  ['2025-06-21T00:00:00Z', 'circumpolar'],
  ['2025-12-21T12:00:00Z', 'neverRises'],
])('the Sun from Svalbard on %s is %s', (ut, expectedKind) => {
  expect(computeVisibility('sun', SVALBARD, Date.parse(ut)).kind).toBe(expectedKind)
})

test('a source seen from the pole has a finite transit time', () => {
  const pole = { latDeg: -90, lonDeg: 0, heightM: 2835 }
  expect(Number.isFinite(computeVisibility(ORION, pole, START_MS).transitMs)).toBe(true)
})

test('computeAltitudeCurve follows the Sun to 0.01° across RA 0 h', () => {
  const startMs = Date.parse('2025-03-20T06:00:00Z')
  const window = { startMs, endMs: startMs + 24 * MS_PER_HOUR, sampleCount: 25 }
  const errorsDeg = computeAltitudeCurve('sun', MUNICH, window).map(({ timeMs, altitudeDeg }) =>
    Math.abs(altitudeDeg - computePointing('sun', MUNICH, timeMs).altitudeDeg)
  )
  expect(errorsDeg).toHaveLength(25)
  expect(Math.max(...errorsDeg)).toBeLessThan(0.01)
})
