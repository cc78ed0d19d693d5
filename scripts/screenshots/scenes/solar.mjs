import { createCandidateRecord, createEventRecord } from '../../../test/fixtures/journalRecords.js'
import {
  createBurstRecord,
  createSolarSessionRecord,
  createSolarSpectraRecord,
  DAYS_AFTER_SESSION_UT,
  NIGHTTIME_SITE,
  SOLAR_SESSION_ID,
  SOON_AFTER_SESSION_UT,
} from '../../../test/fixtures/solarRecords.js'

const CREDIT_TEXT = /NOAA SWPC/

function seedSession(app, { session, events = [createBurstRecord()], candidates = [] }) {
  return app.runInApp(
    async ({ stores }, records) => {
      const journal = stores.journalStore.getState()
      const { id } = records.session
      await journal.createSession(records.session)
      for (const event of records.events) await journal.saveEvent(id, event)
      await journal.setCandidates(id, records.candidates)
      await journal.saveSpectra(id, records.spectra)
    },
    {
      session: createSolarSessionRecord(session),
      events,
      candidates,
      spectra: createSolarSpectraRecord(),
    }
  )
}

function setSolarSource(app, scenario, delayMs = 0) {
  return app.runInApp(
    ({ solarSource }, options) => {
      solarSource.setScenario(options.scenario)
      solarSource.setDelay(options.delayMs)
    },
    { scenario, delayMs }
  )
}

function createScene(name, options, finishScene) {
  const { startUT = DAYS_AFTER_SESSION_UT, scenario = 'flare', delayMs, isScreen } = options
  return {
    name: `solar-${name}`,
    options: { startUT },
    isScreen,
    async setUpScene(app) {
      await seedSession(app, options)
      await setSolarSource(app, scenario, delayMs)
      await app.openRoute('SolarComparison', { sessionId: SOLAR_SESSION_ID })
      await app.waitForText(options.expectedText ?? CREDIT_TEXT)
      await finishScene?.(app)
    },
  }
}

export default [
  {
    name: 'solar-compare-footer',
    options: { startUT: DAYS_AFTER_SESSION_UT },
    async setUpScene(app) {
      await seedSession(app, {})
      await app.openRoute('SessionDetail', { sessionId: SOLAR_SESSION_ID })
      await app.waitForText(/^NOAA keeps/)
    },
  },
  createScene('match', { isScreen: true }),
  createScene(
    'cursor',
    {
      events: [createBurstRecord(), createEventRecord({ id: 'mark', ut: '2026-04-23T17:22:00Z' })],
      candidates: [createCandidateRecord({ firstUT: '2026-04-23T16:46:00.000Z' })],
    },
    async (app) => {
      const plot = app.page.getByRole('img', { name: /Solar activity/ })
      await plot.tap({ position: { x: 196, y: 100 } })
      await app.waitForText(/UT · M/)
    }
  ),
  createScene('pending', { startUT: SOON_AFTER_SESSION_UT }, (app) =>
    app.scrollToText(CREDIT_TEXT)
  ),
  createScene('loading', { delayMs: 10_000, expectedText: '33%' }),
  createScene('refreshing', {}, async (app) => {
    await setSolarSource(app, 'flare', 10_000)
    await app.pressControl('Refresh from NOAA')
    await app.waitForText('33%')
  }),
  createScene('offline', { scenario: 'error', expectedText: /^Offline/ }),
  createScene('stale', { startUT: SOON_AFTER_SESSION_UT }, async (app) => {
    await setSolarSource(app, 'error')
    await app.runInApp(({ clock }, ut) => clock.runFrom(Date.parse(ut)), DAYS_AFTER_SESSION_UT)
    await app.pressControl('Back')
    await app.openRoute('SolarComparison', { sessionId: SOLAR_SESSION_ID })
    await app.waitForText(/^Saved 2 d/)
  }),
  createScene('flux-expired', {
    startUT: '2026-05-05T09:00:00Z',
    scenario: 'eventsOnly',
    isScreen: true,
  }),
  createScene('expired', { startUT: '2026-07-01T09:00:00Z', expectedText: /^Data not available/ }),
  createScene('parts-missing', { scenario: 'fluxOnly' }),
  createScene('flux-gap', { scenario: 'outage', events: [] }),
  createScene('quiet', { scenario: 'quiet' }),
  createScene('below-horizon', { session: { site: NIGHTTIME_SITE } }),
]
