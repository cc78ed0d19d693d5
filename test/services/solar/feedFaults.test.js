/** @jest-environment ./test/support/timeZoneEnvironment.js */

import {
  createBurstRow,
  createEditedFlareRow,
  createFlareRow,
  createFluxRows,
  createTable,
} from '../../fixtures/noaaFeeds.js'
import { describeInTimeZones } from '../../support/describeInTimeZones.js'
import { fetchCannedActivity } from './fetchCannedActivity.js'

const START_UT = '2026-04-23T17:00:00Z'
const PAST_FLUX_RETENTION = { currentUT: '2026-05-05T00:00:00Z' }
const repeatValue = (value, count) => Array(count).fill(value)

async function fetchFluxValues(flux) {
  return (await fetchCannedActivity({ flux })).xray.map((sample) => sample.flux)
}

const fetchSeries = (fluxes, startUT = START_UT) => fetchFluxValues(createFluxRows(startUT, fluxes))

describeInTimeZones(() => {
  describe('flux', () => {
    test('zeros and absent rows are left out', async () => {
      expect(await fetchSeries([1e-6, 0, 0, 2e-6, undefined, 3e-6])).toEqual([1e-6, 2e-6, 3e-6])
    })

    test('samples outside the window are left out, and its ends are included', async () => {
      const fluxes = [1e-6, 2e-6, ...repeatValue(undefined, 169), 3e-6, 4e-6]
      expect(await fetchSeries(fluxes, '2026-04-23T15:39:00Z')).toEqual([2e-6, 3e-6])
    })

    test('a file that is newest first gives samples oldest first', async () => {
      const rows = createFluxRows(START_UT, [1e-6, 2e-6, 3e-6]).reverse()
      expect(await fetchFluxValues(rows)).toEqual([1e-6, 2e-6, 3e-6])
    })

    test('a bare NaN token costs only its row', async () => {
      const text = JSON.stringify(createFluxRows(START_UT, [1e-6, 7, 3e-6]))
      expect(await fetchFluxValues(text.replace('"flux":7', '"flux": NaN'))).toEqual([1e-6, 3e-6])
    })

    test('invalid rows are skipped', async () => {
      const [, row] = createFluxRows(START_UT, [1e-6])
      const invalidRows = [
        null,
        'text',
        { ...row, time_tag: null },
        { ...row, time_tag: '2026-04-23T17:99:00Z' },
        { ...row, flux: '1e-5' },
        { ...row, flux: -99999 },
      ]
      expect(await fetchFluxValues([...invalidRows, row])).toEqual([1e-6])
    })

    const level = repeatValue(1e-6, 8)
    const eclipseEdge = [1e-7, 4e-8, 2e-8, 5e-9, 1e-9]
    const eclipse = [...eclipseEdge, ...repeatValue(0, 60), ...[...eclipseEdge].reverse()]

    test('the falsely low samples on both sides of an eclipse are left out', async () => {
      expect(await fetchSeries([...level, ...eclipse, ...level])).toEqual([...level, ...level])
    })

    test('they are left out when the eclipse began before the window', async () => {
      const fluxes = [...level, ...eclipse, ...level]
      expect(await fetchSeries(fluxes, '2026-04-23T14:25:00Z')).toEqual(level)
    })

    test('they are left out when the file starts inside the eclipse', async () => {
      expect(await fetchSeries([...eclipse.slice(30), ...level])).toEqual(level)
    })

    test('they are left out when the file ends before the zeros begin', async () => {
      expect(await fetchSeries([...level, ...eclipseEdge.slice(0, 3)])).toEqual(level)
    })

    test('the steep rise of a flare is kept on both sides of a gap', async () => {
      const rise = [1e-6, 3e-6, 1e-5, 3e-5, 6e-5, 9e-5, 1e-4]
      const fluxes = [...level, 0, 0, ...rise, 0, 0]
      expect(await fetchSeries(fluxes)).toEqual([...level, ...rise])
    })
  })

  describe('flares', () => {
    const flareInProgress = createFlareRow({ max_time: 'Unk', end_time: 'Unk', max_class: null })

    test('a flare in progress that only the latest file has is listed', async () => {
      const bodies = { recentFlares: [], latestFlare: [flareInProgress] }
      expect((await fetchCannedActivity(bodies)).flares).toEqual([
        { beginUT: '2026-04-23T17:00:00.000Z', peakUT: null, endUT: null, class: null },
      ])
    })

    test('a flare in both files is listed once, from its complete row', async () => {
      const bodies = { recentFlares: [flareInProgress], latestFlare: [createFlareRow()] }
      expect((await fetchCannedActivity(bodies)).flares).toMatchObject([{ class: 'M4.9' }])
    })

    test('a finished flare without a peak takes its class and end from the event list', async () => {
      const { flares } = await fetchCannedActivity({
        recentFlares: [
          createFlareRow({ max_time: null, max_class: null, end_time: '2026-04-23T18:20:00Z' }),
        ],
        editedEvents: [createEditedFlareRow({ particulars1: 'M1.3' })],
      })
      expect(flares).toMatchObject([{ class: 'M1.3', endUT: '2026-04-23T17:14:00.000Z' }])
    })

    test('another satellite with an earlier begin adds no second flare', async () => {
      const editedEvents = [
        createEditedFlareRow({ begin_datetime: '2026-04-23T16:55:00', particulars1: 'M5.0' }),
      ]
      const { flares } = await fetchCannedActivity({ editedEvents })
      expect(flares).toMatchObject([{ class: 'M4.9' }])
    })

    test('a flare that begins as the previous one ends is a second flare', async () => {
      const nextFlare = createFlareRow({
        begin_time: '2026-04-23T17:14:00Z',
        max_time: '2026-04-23T17:17:00Z',
        end_time: '2026-04-23T17:19:00Z',
        max_class: 'C6.0',
      })
      const { flares } = await fetchCannedActivity({ recentFlares: [nextFlare, createFlareRow()] })
      expect(flares).toMatchObject([{ class: 'M4.9' }, { class: 'C6.0' }])
    })

    test('after 7 days flares come from the event list', async () => {
      const bodies = { editedEvents: [createEditedFlareRow()] }
      expect((await fetchCannedActivity(bodies, PAST_FLUX_RETENTION)).flares).toMatchObject([
        { class: 'M4.9', peakUT: '2026-04-23T17:08:00.000Z' },
      ])
    })

    test('invalid rows are skipped', async () => {
      const recentFlares = [null, 7, createFlareRow({ begin_time: 'Unk' }), createFlareRow()]
      expect((await fetchCannedActivity({ recentFlares })).flares).toHaveLength(1)
    })
  })

  describe('radio events', () => {
    const fetchRadioEvents = async (...editedEvents) =>
      (await fetchCannedActivity({ editedEvents })).radioEvents

    test('a row marked "-" is a duplicate', async () => {
      const duplicateRow = createBurstRow({ status_text: '-', particulars1: '4100' })
      const radioEvents = await fetchRadioEvents(duplicateRow, createBurstRow())
      expect(radioEvents).toMatchObject([{ peakSfu: 4500 }])
    })

    test('rows that share a bin are separate events', async () => {
      const radioEvents = await fetchRadioEvents(
        createBurstRow(),
        createBurstRow({ frequency: '1415' })
      )
      expect(radioEvents).toMatchObject([{ minMHz: 245 }, { minMHz: 1415 }])
    })

    test('a burst whose begin equals its end is kept', async () => {
      const time = '2026-04-23T17:05:00'
      const row = createBurstRow({ begin_datetime: time, end_datetime: time })
      expect(await fetchRadioEvents(row)).toMatchObject([{ endUT: `${time}.000Z` }])
    })

    test.each([
      ['III/2', 'III'],
      ['VI/1', 'VI'],
      ['CTM/1', 'CTM'],
    ])('a sweep of %s has a range, a type and no peak', async (particulars1, sweepType) => {
      const fields = { type: 'RSP', frequency: '025-180', max_datetime: null, particulars1 }
      expect(await fetchRadioEvents(createBurstRow(fields))).toMatchObject([
        { kind: 'sweep', minMHz: 25, maxMHz: 180, sweepType, peakUT: null, peakSfu: null },
      ])
    })

    test('a noise storm that began before the window is listed first', async () => {
      const stormRow = createBurstRow({ type: 'RNS', begin_datetime: '2026-04-23T04:00:00' })
      const radioEvents = await fetchRadioEvents(createBurstRow(), stormRow)
      expect(radioEvents).toMatchObject([{ kind: 'noiseStorm' }, { kind: 'burst' }])
    })

    test('optical events and invalid rows are skipped', async () => {
      const radioEvents = await fetchRadioEvents(
        null,
        createBurstRow({ type: 'FLA' }),
        createBurstRow({ frequency: '' }),
        createBurstRow({ begin_datetime: null }),
        createBurstRow({ frequency: '410' })
      )
      expect(radioEvents).toMatchObject([{ minMHz: 410 }])
    })
  })

  describe('indices', () => {
    const fetchIndices = async (bodies, options) =>
      (await fetchCannedActivity(bodies, options)).solarIndices

    test.each([
      ['-999 and "*"', createTable('2026 04 23 -999      *      180      1')],
      ['a day that is not listed yet', createTable('2026 04 22  120     60      110      0')],
      ['a file cut inside the sunspot number', '2026 04 23  128     7'],
    ])('%s gives no daily values', async (_, dailyIndices) => {
      const expectedIndices = { f107Sfu: null, sunspotNumber: null, kp: 2.33 }
      expect(await fetchIndices({ dailyIndices })).toEqual(expectedIndices)
    })

    test('a Kp of 0 is a value', async () => {
      const threeHourlyKp = [{ time_tag: '2026-04-23T00:00:00', Kp: 0 }]
      expect((await fetchIndices({ threeHourlyKp })).kp).toBe(0)
    })

    test('after 7 days Kp is the highest planetary value of the daily table', async () => {
      expect((await fetchIndices({}, PAST_FLUX_RETENTION)).kp).toBe(1.67)
    })

    test('a Kp of -1.00 is missing', async () => {
      const dailyKp = createTable(`2026 04 23    -1${' -1.00'.repeat(8)}`)
      expect((await fetchIndices({ dailyKp }, PAST_FLUX_RETENTION)).kp).toBeNull()
    })
  })
})
