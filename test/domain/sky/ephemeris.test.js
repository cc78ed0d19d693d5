import { readFileSync } from 'node:fs'
import path from 'node:path'

import { parse } from 'papaparse'

import { normalizeSignedDegrees } from '../../../domain/sky/angles.js'
import {
  computeBodyPosition,
  computeEquatorialPosition,
  computeGalacticPosition,
  computeHorizontalPosition,
  computeLocalSiderealTimeHours,
  computeLsrCorrectionKmPerS,
  convertGalacticToEquatorial,
} from '../../../domain/sky/ephemeris.js'

const MAX_ANGLE_ERROR_DEG = 0.02
const MAX_VELOCITY_ERROR_KM_PER_S = 0.05

const referenceText = readFileSync(path.join(__dirname, 'astropyReference.csv'), 'utf8')
const referenceRows = parse(referenceText, {
  header: true,
  comments: '#',
  dynamicTyping: true,
  skipEmptyLines: true,
}).data.map((row) => ({
  ...row,
  date: new Date(row.ut),
  site: { latDeg: row.latDeg, lonDeg: row.lonDeg, heightM: row.heightM },
  position: { raDeg: row.raDeg, decDeg: row.decDeg },
}))

const computeWorstError = (computeError) =>
  Math.max(...referenceRows.map((row) => Math.abs(computeError(row))))

/** The larger of the errors in the two coordinates, each `[longitude, latitude]` in degrees. */
const computeCoordinateError = (actual, expected) =>
  Math.max(
    Math.abs(normalizeSignedDegrees(actual[0] - expected[0])),
    Math.abs(actual[1] - expected[1])
  )

const computePositionError = (actual, expected) =>
  computeCoordinateError([actual.raDeg, actual.decDeg], [expected.raDeg, expected.decDeg])

test('the reference table has 30 rows', () => {
  expect(referenceRows).toHaveLength(30)
})

test('computeHorizontalPosition is within 0.02° of astropy', () => {
  const worstErrorDeg = computeWorstError((row) => {
    const { azimuthDeg, altitudeDeg } = computeHorizontalPosition(row.position, row.site, row.date)
    return computeCoordinateError([azimuthDeg, altitudeDeg], [row.azimuthDeg, row.altitudeDeg])
  })
  expect(worstErrorDeg).toBeLessThan(MAX_ANGLE_ERROR_DEG)
})

test('computeEquatorialPosition inverts computeHorizontalPosition', () => {
  const worstErrorDeg = computeWorstError(({ position, site, date }) => {
    const horizontal = computeHorizontalPosition(position, site, date)
    return computePositionError(computeEquatorialPosition(horizontal, site, date), position)
  })
  expect(worstErrorDeg).toBeLessThan(1e-8)
})

test('computeGalacticPosition is within 0.02° of astropy', () => {
  const worstErrorDeg = computeWorstError((row) => {
    const { lonDeg, latDeg } = computeGalacticPosition(row.position)
    return computeCoordinateError([lonDeg, latDeg], [row.galacticLonDeg, row.galacticLatDeg])
  })
  expect(worstErrorDeg).toBeLessThan(MAX_ANGLE_ERROR_DEG)
})

test('convertGalacticToEquatorial inverts computeGalacticPosition', () => {
  const worstErrorDeg = computeWorstError(({ position }) =>
    computePositionError(convertGalacticToEquatorial(computeGalacticPosition(position)), position)
  )
  expect(worstErrorDeg).toBeLessThan(1e-8)
})

describe.each(['sun', 'jupiter'])('computeBodyPosition of %s', (bodyName) => {
  const computeBodyError = (row, site) =>
    computePositionError(computeBodyPosition(bodyName, site, row.date), {
      raDeg: row[`${bodyName}RaDeg`],
      decDeg: row[`${bodyName}DecDeg`],
    })

  test('is within 0.02° of astropy', () => {
    const worstErrorDeg = computeWorstError((row) => computeBodyError(row, row.site))
    expect(worstErrorDeg).toBeLessThan(MAX_ANGLE_ERROR_DEG)
  })

  test('is within 0.02° of astropy without a site', () => {
    const worstErrorDeg = computeWorstError((row) => computeBodyError(row, null))
    expect(worstErrorDeg).toBeLessThan(MAX_ANGLE_ERROR_DEG)
  })
})

test('computeBodyPosition names an unknown body in its error', () => {
  expect(() => computeBodyPosition('mars', null, new Date(0))).toThrow('received "mars"')
})

test('computeLsrCorrectionKmPerS is within 0.05 km/s of astropy', () => {
  const worstErrorKmPerS = computeWorstError(
    (row) => computeLsrCorrectionKmPerS(row.position, row.site, row.date) - row.lsrCorrectionKmPerS
  )
  expect(worstErrorKmPerS).toBeLessThan(MAX_VELOCITY_ERROR_KM_PER_S)
})

test("computeLsrCorrectionKmPerS without a site differs only by Earth's rotation", () => {
  const worstErrorKmPerS = computeWorstError(
    (row) => computeLsrCorrectionKmPerS(row.position, null, row.date) - row.lsrCorrectionKmPerS
  )
  expect(worstErrorKmPerS).toBeLessThan(0.47)
})

test('computeLocalSiderealTimeHours is within 1 s of astropy', () => {
  const worstErrorHours = computeWorstError(
    (row) => computeLocalSiderealTimeHours(row.site, row.date) - row.siderealTimeHours
  )
  expect(worstErrorHours * 3600).toBeLessThan(1)
})
