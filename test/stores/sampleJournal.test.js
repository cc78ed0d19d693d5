import { loadSampleJournal } from '../../dev/sampleJournal/loadSampleJournal.js'
import { planSampleSessions } from '../../dev/sampleJournal/sampleSessions.js'
import { MS_PER_HOUR } from '../../domain/journal/formatTime.js'
import { computeHomeStatistics } from '../../domain/journal/statistics.js'
import { createDeviceStore } from '../../stores/deviceStore.js'
import { createSessionRecord, createTargetRecord } from '../fixtures/journalRecords.js'
import { LAUNCH_TIME_MS, launchJournal } from '../support/launchJournal.js'

const OWN_SITE = { latDeg: -33.9, lonDeg: 18.4, heightM: 20 }
const OWN_TARGET = createTargetRecord({ name: 'Cygnus A', note: 'Mine' })

const loadSample = (app) => loadSampleJournal({ ...app, deviceStore: createDeviceStore(app) })

describe('a journal with its own data, relaunched after loadSampleJournal', () => {
  let app

  beforeAll(async () => {
    const firstLaunch = await launchJournal()
    await firstLaunch.getSettings().updateSettings({ site: OWN_SITE })
    firstLaunch.getLibrary().saveTarget(OWN_TARGET)
    await firstLaunch.getJournal().createSession(createSessionRecord())
    await loadSample(firstLaunch)
    app = await firstLaunch.relaunchApp()
  })

  test('keeps its own site, target and session', () => {
    const targets = app.getLibrary().targets.filter(({ name }) => name === OWN_TARGET.name)

    expect(app.getSettings().settings.site).toEqual(OWN_SITE)
    expect(targets).toMatchObject([{ note: 'Mine' }])
    expect(app.getJournal().summaries.map(({ id }) => id)).toContain('session1')
  })

  test('has a three-day streak', () => {
    expect(computeHomeStatistics(app.getJournal().summaries, LAUNCH_TIME_MS).streakDays).toBe(3)
  })

  test('has a hydrogen session with a reference and an integrated candidate', async () => {
    const { candidates } = await app.getJournal().openSession('sample-hydrogen')
    const { reference } = await app.getJournal().readSpectra('sample-hydrogen')

    expect(candidates.map(({ method }) => method)).toContain('integrated')
    expect(reference).not.toBeNull()
  })

  test('has one solar burst, which spans the middle of its session', async () => {
    const { session, events } = await app.getJournal().openSession('sample-solar')
    const middleMs = (Date.parse(session.startUT) + Date.parse(session.endUT)) / 2
    const bursts = events.filter(({ kind }) => kind === 'burst')

    expect(bursts).toHaveLength(1)
    expect(Date.parse(bursts[0].ut)).toBeLessThan(middleMs)
    expect(Date.parse(bursts[0].endUT)).toBeGreaterThan(middleMs)
  })

  test('gains nothing from a second load', async () => {
    const library = app.getLibrary()
    const { summaries } = app.getJournal()

    await loadSample(app)

    expect(app.getLibrary()).toEqual(library)
    expect(app.getJournal().summaries).toEqual(summaries)
  })
})

test('sample sessions are in the past and do not overlap, in any season and at any hour', () => {
  for (let stepIndex = 0; stepIndex < 24; stepIndex++) {
    const timeMs = Date.UTC(2026, 0, 1) + stepIndex * (15 * 24 + 1) * MS_PER_HOUR
    let nextStartMs = timeMs
    for (const { startMs, durationMs } of planSampleSessions(timeMs)) {
      expect(startMs + durationMs).toBeLessThan(nextStartMs)
      nextStartMs = startMs
    }
  }
})
