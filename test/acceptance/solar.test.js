/** @jest-environment ./test/support/timeZonePhoneEnvironment.js */

import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import * as markers from '../../components/plots/markers.js'
import { MS_PER_HOUR } from '../../domain/journal/formatTime.js'
import { createFakeSolarSource } from '../fakes/fakeSolarSource.js'
import { createCandidateRecord } from '../fixtures/journalRecords.js'
import {
  createBurstRecord,
  createSolarSessionRecord,
  createSolarSpectraRecord,
  DAYS_AFTER_SESSION_UT,
  NIGHTTIME_SITE,
  SOLAR_SESSION_ID,
  SOON_AFTER_SESSION_UT,
} from '../fixtures/solarRecords.js'
import { describeInTimeZones } from '../support/describeInTimeZones.js'
import { getPlot, readPlotPixels } from '../support/plotSteps.js'
import { advanceTime, pressControl, renderApp } from '../support/renderApp.js'

const OFFLINE_TEXT = 'Offline — try again when connected.'
const NOT_AVAILABLE_TEXT = 'Data not available for this date.'
const MATCH_TEXT = 'Your burst at 17:05 UT falls inside this flare.'
const RETENTION_TEXT = 'NOAA keeps this session’s X-ray flux for another 4 d 7 h.'
const PENDING_TEXT = /^NOAA publishes radio events hours later/
const SESSION_ROW_NAME = /Afternoon Sun/

async function openSessionDetail({ startUT = DAYS_AFTER_SESSION_UT, session, ...source } = {}) {
  const app = await renderApp({
    startUT,
    services: { solarSource: createFakeSolarSource(source) },
    async seedStores({ journalStore }) {
      const journal = journalStore.getState()
      await journal.createSession(
        createSolarSessionRecord({ targetName: 'Afternoon Sun', ...session })
      )
      await journal.saveEvent(SOLAR_SESSION_ID, createBurstRecord())
      await journal.saveSpectra(SOLAR_SESSION_ID, createSolarSpectraRecord())
    },
  })
  await pressControl(SESSION_ROW_NAME)
  return app
}

async function openComparison(options) {
  const app = await openSessionDetail(options)
  await pressControl('Compare with solar indices')
  return app
}

// The time axis takes the last 316 points of this width.
function layOutTimeline(name) {
  return fireEvent(getPlot(name), 'layout', {
    nativeEvent: { layout: { width: 368, height: 250 } },
  })
}

describeInTimeZones(() => {
  test('acceptance check 9: Compare without a network shows the offline message', async () => {
    await openComparison({ scenario: 'error' })
    expect(screen.getByText(OFFLINE_TEXT)).toBeVisible()
  })

  test('a timeout shows progress and then the offline message', async () => {
    await openComparison({ scenario: 'timeout' })
    expect(screen.getByRole('progressbar', { name: 'Fetching from NOAA…' })).toBeVisible()
    await advanceTime(15_000)
    expect(screen.getByText(OFFLINE_TEXT)).toBeVisible()
  })

  test('a comparison shows the match, indices, events and credit in UT', async () => {
    await openComparison()
    for (const text of [
      '23 Apr 2026 · 15:40–18:30 UT',
      MATCH_TEXT,
      'A coincidence in time, not proof.',
      '128',
      '17:00–17:14 UT · peak 17:08',
      '17:02–17:08 UT · 4,500 sfu',
      'Type VI sweep, 25–83 MHz',
      'NOAA SWPC · fetched 26 Apr 09:00 UT',
    ]) {
      expect(screen.getByText(text)).toBeVisible()
    }
    expect(screen.getAllByText('Match')).toHaveLength(2)
    expect(screen.queryByText(PENDING_TEXT)).toBeNull()
  })

  test('offline after a relaunch, the cache is shown as stale with its age', async () => {
    const { services, relaunchApp } = await openComparison({ startUT: SOON_AFTER_SESSION_UT })
    services.solarSource.setScenario('error')
    await relaunchApp(3 * MS_PER_HOUR + 30_000)
    await pressControl(SESSION_ROW_NAME)
    await pressControl('Compare with solar indices')
    expect(screen.getByText('Saved 3 h ago')).toBeVisible()
    expect(screen.getByText(MATCH_TEXT)).toBeVisible()
  })

  test('past 7 days the flux is not available and the events are listed', async () => {
    await openComparison({ startUT: '2026-05-05T09:00:00Z', scenario: 'eventsOnly' })
    expect(screen.getByText(NOT_AVAILABLE_TEXT)).toBeVisible()
    expect(screen.getByText('M4.9 X-ray flare')).toBeVisible()
  })

  test('past 30 days no data is available, even offline', async () => {
    await openComparison({ startUT: '2026-06-01T09:00:00Z', scenario: 'error' })
    expect(screen.getByText(NOT_AVAILABLE_TEXT)).toBeVisible()
  })
})

test('Try again loads the comparison once the network is back', async () => {
  const { services } = await openComparison({ scenario: 'error' })
  services.solarSource.setScenario('flare')
  await pressControl('Try again')
  expect(screen.getByText(MATCH_TEXT)).toBeVisible()
})

test('the parts whose feeds failed are named', async () => {
  await openComparison({ scenario: 'fluxOnly' })
  expect(screen.getByText('Could not load radio events or the indices')).toBeVisible()
})

test('a quiet Sun soon after the session comes with the publication delay', async () => {
  await openComparison({ scenario: 'quiet', startUT: SOON_AFTER_SESSION_UT })
  expect(screen.getByText('The Sun was quiet during your session.')).toBeVisible()
  expect(screen.getByText(PENDING_TEXT)).toBeVisible()
})

test('no match is claimed while the Sun was below the horizon', async () => {
  await openComparison({ session: { site: NIGHTTIME_SITE } })
  expect(screen.getByText('The Sun was below the horizon for your whole session.')).toBeVisible()
  expect(screen.queryByText('Match')).toBeNull()
})

test('a tap on the plot reads out the time, flux, power and events there', async () => {
  await openComparison()
  await layOutTimeline(/X-ray flux peaks at M4\.9 at 17:08 UT/)
  const tap = { x: 158, y: 50, state: State.ACTIVE }
  await act(() => fireGestureHandler(getByGestureTestId('plot-tap'), [tap]))
  expect(screen.getByText(/^17:05 UT · M2\.\d · You −81\.\d dB$/)).toBeVisible()
  expect(screen.getByText(/^Your burst · M4\.9 X-ray flare · Radio burst, 245 MHz/)).toBeVisible()
})

test.each([
  ['flare', true],
  ['outage', false],
])('in the %s scenario, a flux curve at 17:25 is drawn: %s', async (scenario, isExpected) => {
  await openComparison({ scenario })
  await layOutTimeline(/^Solar activity/)
  const { pixels } = readPlotPixels(/^Solar activity/)
  const column = pixels.filter((_, index) => index % 368 === 247)
  expect(column.some(({ red, blue }) => red - blue > 100)).toBe(isExpected)
})

test.each([
  [false, 'H I'],
  [true, 'Likely RFI'],
])('a candidate with likelyInterference %s is pinned as %s', async (likelyInterference, label) => {
  const drawPins = jest.spyOn(markers, 'drawPins')
  const { stores } = await openComparison()
  const candidate = createCandidateRecord({ likelyInterference })
  await act(() => stores.journalStore.getState().setCandidates(SOLAR_SESSION_ID, [candidate]))
  await layOutTimeline(/^Solar activity/)
  const labels = drawPins.mock.calls.flatMap(([, { pins }]) => pins.map((pin) => pin.label))
  drawPins.mockRestore()
  expect(labels).toContain(label)
})

test('the SolarHam link opens its home page', async () => {
  const { services } = await openComparison()
  await pressControl('SolarHam')
  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.solarham.com/')
})

test('Session Detail says how long NOAA keeps the flux, without contacting it', async () => {
  const { services } = await openSessionDetail()
  expect(screen.getByText(RETENTION_TEXT)).toBeVisible()
  expect(services.solarSource.requests).toEqual([])
})

test('Session Detail drops that line once the session is compared', async () => {
  await openComparison()
  await pressControl('Back')
  expect(screen.getByRole('button', { name: 'Compare with solar indices' })).toBeVisible()
  expect(screen.queryByText(RETENTION_TEXT)).toBeNull()
})
