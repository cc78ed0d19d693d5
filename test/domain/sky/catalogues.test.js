import { BRIGHT_SOURCES, listUnsavedSources } from '../../../domain/sky/brightSources.js'
import { computeGalacticPosition } from '../../../domain/sky/ephemeris.js'
import {
  listGalacticPlanePoints,
  MIN_PLANE_ALTITUDE_DEG,
} from '../../../domain/sky/galacticPlane.js'

const MUNICH = { latDeg: 48.145, lonDeg: 11.607, heightM: 520 }
const TIME_MS = Date.parse('2025-05-31T02:41:00Z')

test.each([
  ['cassiopeiaA', 111.7, -2.1],
  ['cygnusA', 76.2, 5.8],
  ['sagittariusA', 359.9, 0],
  ['taurusA', 184.6, -5.8],
  ['virgoA', 283.8, 74.5],
  ['orionNebula', 209, -19.4],
])('%s is at l = %d°, b = %d°', (id, expectedLonDeg, expectedLatDeg) => {
  const source = BRIGHT_SOURCES.find((candidate) => candidate.id === id)
  expect(computeGalacticPosition(source)).toEqual({
    lonDeg: expect.closeTo(expectedLonDeg, 1),
    latDeg: expect.closeTo(expectedLatDeg, 1),
  })
})

test('listUnsavedSources omits a source that is saved under another name', () => {
  const sources = listUnsavedSources([{ name: 'Cas A', raDeg: 350.866, decDeg: 58.812 }])
  expect(sources).toEqual(BRIGHT_SOURCES.filter(({ id }) => id !== 'cassiopeiaA'))
})

test('listGalacticPlanePoints starts with Cygnus, overhead in Munich on a May morning', () => {
  expect(listGalacticPlanePoints(MUNICH, TIME_MS)[0]).toMatchObject({
    galacticLonDeg: 80,
    constellation: 'Cygnus',
  })
})

test('listGalacticPlanePoints omits low points', () => {
  const altitudesDeg = listGalacticPlanePoints(MUNICH, TIME_MS).map((point) => point.altitudeDeg)
  expect(Math.min(...altitudesDeg)).toBeGreaterThanOrEqual(MIN_PLANE_ALTITUDE_DEG)
})

test('listGalacticPlanePoints lists the whole plane without a site', () => {
  const points = listGalacticPlanePoints(null, TIME_MS)
  expect(points).toHaveLength(36)
  expect(points[5]).toMatchObject({
    galacticLonDeg: 50,
    raDeg: expect.closeTo(290.83, 1),
    altitudeDeg: null,
  })
})
