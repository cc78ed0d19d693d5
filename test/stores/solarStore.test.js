/** @jest-environment ./test/support/timeZoneEnvironment.js */

import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/journal/formatTime.js'
import { IDLE_TIMEOUT_MS } from '../../services/solar/downloadText.js'
import { createNoaaSolarSource } from '../../services/solar/noaaSolarSource.js'
import { createSolarStore } from '../../stores/solarStore.js'
import { createRecordingSessionRecord } from '../fixtures/journalRecords.js'
import {
  createBurstRow,
  createCannedFetch,
  createFluxRows,
  failRequest,
  stallRequest,
} from '../fixtures/noaaFeeds.js'
import {
  createSolarSessionRecord,
  DAYS_AFTER_SESSION_UT,
  SOLAR_SESSION_ID,
  SOON_AFTER_SESSION_UT,
} from '../fixtures/solarRecords.js'
import { describeInTimeZones } from '../support/describeInTimeZones.js'
import { launchJournal } from '../support/launchJournal.js'

const createFlux = (fluxes) => createFluxRows('2026-04-23T17:00:00Z', fluxes)

function attachSolarStore(journal, currentUT, overrides) {
  const { clock, journalStore } = journal
  clock.timeMs = Date.parse(currentUT)
  const { fetch, bodies, requests } = createCannedFetch(overrides)
  const solarSource = createNoaaSolarSource({ fetch, getCurrentTime: clock.getCurrentTime })
  const store = createSolarStore({ services: { clock, solarSource }, journalStore })
  return {
    ...journal,
    bodies,
    requests,
    store,
    getEntry: () => store.getState().entries[SOLAR_SESSION_ID],
    openComparison: () => store.getState().openComparison(SOLAR_SESSION_ID),
    refreshComparison: () => store.getState().refreshComparison(SOLAR_SESSION_ID),
  }
}

async function createContext({ currentUT = SOON_AFTER_SESSION_UT, bodies, session } = {}) {
  const journal = await launchJournal()
  await journal.getJournal().createSession(session ?? createSolarSessionRecord())
  return attachSolarStore(journal, currentUT, bodies)
}

async function createCachedContext(options) {
  const context = await createContext(options)
  await context.openComparison()
  context.requests.length = 0
  return { ...context, cached: context.getEntry().comparison }
}

/** Starts a refresh whose flux response waits for `finishFetch`. */
function startSuspendedRefresh({ bodies, refreshComparison }) {
  const { promise, resolve } = Promise.withResolvers()
  bodies.flux = () => promise
  const refresh = refreshComparison()
  return function finishFetch() {
    resolve(createFlux([1e-6]))
    return refresh
  }
}

afterEach(() => jest.useRealTimers())

describeInTimeZones(() => {
  test('a failure without a cache leaves no comparison', async () => {
    const context = await createContext({ bodies: { flux: failRequest } })
    await context.openComparison()
    expect(context.getEntry()).toMatchObject({ status: 'failed', comparison: null })
  })

  test('a complete cache is read after a relaunch without a request', async () => {
    const { relaunchApp, cached } = await createCachedContext({ currentUT: DAYS_AFTER_SESSION_UT })
    const context = attachSolarStore(await relaunchApp(), DAYS_AFTER_SESSION_UT)
    await context.openComparison()
    expect(context.getEntry().comparison).toEqual(cached)
    expect(context.requests).toEqual([])
  })

  test('the cache is in the state while its refresh is running', async () => {
    const context = await createCachedContext()
    const finishFetch = startSuspendedRefresh(context)
    expect(context.getEntry()).toMatchObject({ status: 'fetching', comparison: context.cached })
    await finishFetch()
  })

  test('opening a cache from soon after the session adds the events published since', async () => {
    const context = await createCachedContext({ bodies: { editedEvents: [] } })
    context.clock.timeMs += 8 * MS_PER_HOUR
    context.bodies.editedEvents = [createBurstRow()]
    await context.openComparison()
    expect(context.getEntry().comparison.radioEvents).toHaveLength(1)
  })

  test('opening a cache with a missing part fetches that part', async () => {
    const bodies = { editedEvents: failRequest }
    const context = await createCachedContext({ currentUT: DAYS_AFTER_SESSION_UT, bodies })
    context.bodies.editedEvents = [createBurstRow()]
    await context.openComparison()
    expect(context.getEntry().comparison).toMatchObject({ missingParts: [], radioEvents: [{}] })
  })

  test('a revised radio event replaces the cached one', async () => {
    const context = await createCachedContext()
    context.bodies.editedEvents = [
      createBurstRow({ begin_datetime: '2026-04-23T17:02:00', particulars1: '4700' }),
    ]
    await context.refreshComparison()
    expect(context.getEntry().comparison.radioEvents).toMatchObject([{ peakSfu: 4700 }])
  })

  test('a refresh after a satellite switch keeps the peak and adds the new samples', async () => {
    const context = await createCachedContext({ bodies: { flux: createFlux([9e-5, 1e-4, 0]) } })
    context.bodies.flux = createFlux([9e-5, 0, 8e-5, 7e-5])
    await context.refreshComparison()
    const { xray, stale } = context.getEntry().comparison
    expect(xray.map(({ flux }) => flux)).toEqual([9e-5, 1e-4, 8e-5, 7e-5])
    expect(stale).toBe(false)
  })

  test.each([
    ['fails', failRequest],
    ['is empty', []],
    ['has only zeros', createFlux([0, 0, 0])],
  ])('a refresh that %s keeps the cache and its fetch time, marked stale', async (_, flux) => {
    const context = await createCachedContext()
    context.clock.timeMs += MS_PER_HOUR
    context.bodies.flux = flux
    await context.refreshComparison()
    const stored = await (await context.relaunchApp()).getJournal().readComparison(SOLAR_SESSION_ID)
    expect(stored).toEqual({ ...context.cached, stale: true })
  })

  test('a refresh that times out marks the cache stale', async () => {
    const context = await createCachedContext()
    jest.useFakeTimers()
    context.bodies.flux = stallRequest
    const refresh = context.refreshComparison()
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS)
    await refresh
    expect(context.getEntry().comparison).toEqual({ ...context.cached, stale: true })
  })

  test('opening a stale cache refreshes it and clears the mark', async () => {
    const context = await createCachedContext({ currentUT: DAYS_AFTER_SESSION_UT })
    context.bodies.flux = failRequest
    await context.refreshComparison()
    context.bodies.flux = createFlux([1e-6])
    await context.openComparison()
    expect(context.getEntry().comparison.stale).toBe(false)
  })

  test('a refresh after 7 days keeps the cached flux and is not stale', async () => {
    const context = await createCachedContext()
    context.clock.timeMs += 10 * MS_PER_DAY
    await context.refreshComparison()
    expect(context.getEntry().comparison).toMatchObject({ xray: context.cached.xray, stale: false })
  })

  test('after 30 days the cache is shown unchanged, without a request', async () => {
    const context = await createCachedContext()
    context.clock.timeMs += 400 * MS_PER_DAY
    await context.openComparison()
    expect(context.getEntry().comparison).toEqual(context.cached)
    expect(context.requests).toEqual([])
  })

  test('after 30 days a session without a cache is expired', async () => {
    const context = await createContext({ currentUT: '2026-06-01T00:00:00Z' })
    await context.openComparison()
    expect(context.getEntry()).toMatchObject({ status: 'expired', comparison: null })
  })
})

test('two refreshes at once make one request', async () => {
  const context = await createCachedContext()
  await Promise.all([context.refreshComparison(), context.refreshComparison()])
  expect(context.requests.filter(({ feedName }) => feedName === 'flux')).toHaveLength(1)
})

test('a session in progress is not compared', async () => {
  const context = await createContext({ session: createRecordingSessionRecord() })
  await context.openComparison()
  expect(context.requests).toEqual([])
})

test('loadComparison makes no request', async () => {
  const context = await createContext()
  await context.store.getState().loadComparison(SOLAR_SESSION_ID)
  expect(context.getEntry().comparison).toBeNull()
  expect(context.requests).toEqual([])
})

describe.each([
  ['the session', ({ getJournal }) => getJournal().deleteSession(SOLAR_SESSION_ID)],
  ['all data', ({ backupStore }) => backupStore.getState().deleteAllData()],
])('deleting %s during a fetch', (_, deleteData) => {
  test('brings back no state and no file', async () => {
    const context = await createCachedContext()
    const finishFetch = startSuspendedRefresh(context)
    await deleteData(context)
    await finishFetch()
    await context.getJournal().flushWrites()
    expect(context.store.getState().entries).toEqual({})
    expect(context.fileSystem.listPaths().join()).not.toContain(SOLAR_SESSION_ID)
  })

  test('gives no comparison to a session that is restored with the same id', async () => {
    const context = await createCachedContext()
    const finishFetch = startSuspendedRefresh(context)
    await deleteData(context)
    await context.getJournal().createSession(createSolarSessionRecord())
    await finishFetch()
    expect(await context.getJournal().readComparison(SOLAR_SESSION_ID)).toBeNull()
  })
})
