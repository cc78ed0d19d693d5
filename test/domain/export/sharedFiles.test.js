import * as fc from 'fast-check'
import Papa from 'papaparse'

import { createSharedSpectrum } from '../../../domain/export/sharedSpectrum.js'
import { formatSpectrumCsv } from '../../../domain/export/spectrumCsv.js'
import { encodeSpectrumFits } from '../../../domain/export/spectrumFits.js'
import { computeHorizontalPosition } from '../../../domain/sky/ephemeris.js'
import { moveDriftScan, NEARBY_SITES } from '../../fixtures/nearbySites.js'
import {
  createMunichSession,
  createSegment,
  createSpectra,
  PEAK_MHZ,
  PEAK_SEGMENT,
} from '../../fixtures/sharedSessions.js'
import { readAxis, readFits } from '../../support/readFits.js'

const SIX_HOUR_DRIFT = {
  drift: { azimuthDeg: 180, altitudeDeg: 57 },
  endUT: '2025-05-31T08:45:00.000Z',
}

function createFiles(sessionFields, average, reference) {
  const session = createMunichSession(sessionFields)
  const sharedSpectrum = createSharedSpectrum(session, createSpectra(average, reference))
  const csvText = formatSpectrumCsv(sharedSpectrum)
  const bytes = encodeSpectrumFits(sharedSpectrum)
  const images = readFits(bytes)
  const rows = Papa.parse(csvText, { header: true, dynamicTyping: true, skipEmptyLines: true }).data
  return { rows, bytes, images, header: images[0].header }
}

test('a 1420.546 MHz peak seen from Munich is at +5.7 km/s in both files', () => {
  const { rows, images } = createFiles()
  const peakIndex = rows.findIndex((row) => row.frequency_mhz === PEAK_MHZ)
  expect(Math.abs(rows[peakIndex].velocity_lsr_km_s - 5.7)).toBeLessThan(0.5)
  expect(readAxis(images[0], 'V')[peakIndex]).toBeCloseTo(rows[peakIndex].velocity_lsr_km_s, 2)
})

test('the FITS axes and levels equal those of the CSV for any segments', async () => {
  const segmentArbitrary = fc.record({
    gapBinCount: fc.constantFrom(0, 3, 0.4, 5000),
    stepMHz: fc.constantFrom(0.0024414062, 2.4 / 131_072, 3.6289267016),
    levelsDb: fc.array(fc.constantFrom(-90.25, 12.5, NaN), { minLength: 1, maxLength: 800 }),
  })
  const segmentsArbitrary = fc.array(segmentArbitrary, { minLength: 1, maxLength: 5 })
  const property = fc.property(segmentsArbitrary, (descriptions) => {
    let edgeMHz = 1416.00244
    const average = descriptions.map(({ gapBinCount, stepMHz, levelsDb }) => {
      const startMHz = edgeMHz + (gapBinCount + 0.5) * stepMHz
      edgeMHz = startMHz + (levelsDb.length - 0.5) * stepMHz
      return createSegment(startMHz, stepMHz, levelsDb)
    })
    const { rows, images } = createFiles({}, average)
    const errorsHz = images
      .flatMap((image) => readAxis(image))
      .map((frequencyHz, index) => Math.abs(frequencyHz - rows[index].frequency_mhz * 1e6))
    expect(Math.max(...errorsHz)).toBeLessThan(0.001)
    expect(images.flatMap(({ values }) => values)).toEqual(rows.map((row) => row.power_db ?? NaN))
  })
  await fc.assert(property, { seed: 1420, numRuns: 60 })
})

test('hops on one grid become one image, with an empty cell for each missing bin', () => {
  const average = [createSegment(400, 1, [-1, -2]), createSegment(403, 1, [-4])]
  const { rows, images } = createFiles({}, average)
  expect(images.map(({ values }) => values)).toEqual([[-1, -2, NaN, -4]])
  expect(rows[2]).toEqual({ frequency_mhz: 402, power_db: null })
})

test('segments on different grids are numbered alike in both files', () => {
  const average = [createSegment(400, 1, [-1, -2]), createSegment(402, 0.5, [-3, -4])]
  const { rows, images } = createFiles({}, average)
  expect(rows.map((row) => row.segment)).toEqual([1, 1, 2, 2])
  expect(images.map(({ header }) => header.EXTVER)).toEqual([1, 2])
})

test('a reference adds the difference to both files', () => {
  const reference = createSegment(PEAK_SEGMENT.startMHz, 0.002, [-80, -79.5, -80, -79.5, -80])
  const { rows, images } = createFiles({}, [PEAK_SEGMENT], [reference])
  const expectedDb = [0, 0, 1.5, 0, 0]
  expect(rows.map((row) => row.above_reference_db)).toEqual(expectedDb)
  expect(images[1]).toMatchObject({ header: { EXTNAME: 'ABOVEREF' }, values: expectedDb })
})

test.each([
  ['a six-hour drift scan', SIX_HOUR_DRIFT],
  ['a solar session', { presetKind: 'solar' }],
])('the files of %s have no velocities', (_, fields) => {
  const { rows, header } = createFiles(fields)
  expect(Object.keys(rows[0])).toEqual(['frequency_mhz', 'power_db'])
  expect(header).not.toHaveProperty('CTYPE1V')
})

test('the FITS header describes the observation', () => {
  expect(createFiles().header).toMatchObject({
    OBJECT: 'Aquila arm',
    'DATE-OBS': '2025-05-31T02:45:00.000',
    'MJD-OBS': expect.closeTo(60826.114583, 5),
    EXPTIME: 350,
    RA: 290.84,
    DEC: 15.11,
    CTYPE1: 'FREQ',
    RESTFRQ: 1_420_405_752,
  })
})

test('the FITS header rounds the site to 0.1°', () => {
  expect(createFiles().header).toMatchObject({ SITELAT: 48.1, SITELONG: 11.6 })
})

test('the FITS header rounds the position of a drift scan, which would give the exact site', () => {
  const session = createMunichSession()
  const drift = computeHorizontalPosition(session, session.site, new Date(session.startUT))
  expect(createFiles({ drift }).header).toMatchObject({ RA: 290.8, DEC: 15.1 })
})

test('the files of a short drift scan are the same for two sites that round to the same 0.1°', () => {
  const session = createMunichSession({ drift: SIX_HOUR_DRIFT.drift })
  const [first, second] = NEARBY_SITES.map((site) => createFiles(moveDriftScan(session, site)))
  expect(first.header).toHaveProperty('CRVAL1V')
  expect(first).toEqual(second)
})

test('the FITS header of a session without a site names none', () => {
  expect(createFiles({ site: null }).header).not.toHaveProperty('SITELAT')
})

test.each([
  ["Barnard's Loop / east", "Barnard's Loop / east"],
  ['=1+1', '=1+1'],
  ['Célestine B0329−54', 'Celestine B0329-54'],
  ['M42\nEND 📡', 'M42?END ?'],
  ["'".repeat(60), "'".repeat(34)],
])('the target %j has OBJECT %j', (targetName, expectedText) => {
  const { header, bytes } = createFiles({ targetName })
  expect(header.OBJECT).toBe(expectedText)
  expect(bytes.length % 2880).toBe(0)
})

test('a target name outside ASCII is kept in a comment', () => {
  expect(createFiles({ targetName: '太陽' }).images[0].comments).toEqual([
    'Target name: \\u592a\\u967d',
  ])
})
