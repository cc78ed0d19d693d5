import { generateSolarFrame } from '../../../dev/receiver/solarFrames.js'
import { resolveBurstChange } from '../../../domain/spectrum/burstEvents.js'
import { advanceTime, launchRecording } from '../../support/launchRecording.js'

/** Records until the simulated flare, which starts after 30 s, is in progress. */
async function recordFlareStart(presetKind = 'solar') {
  const app = await launchRecording()
  const sessionId = await app.startSession({ presetKind, minMHz: 100, maxMHz: 1500 })
  const startMs = Date.now()
  const streamSun = (durationMs) =>
    app.streamFrames((timeMs) => generateSolarFrame(timeMs, { startMs }), durationMs)
  await streamSun(60_000)
  return { app, sessionId, streamSun, burst: app.getEntry().events[0] }
}

test.each([
  ['solar', 1],
  ['planetary', 1],
  ['custom', 0],
])('a flare in a %s session gives %d burst', async (presetKind, expectedCount) => {
  const { app } = await recordFlareStart(presetKind)
  expect(app.getEntry().events.filter(({ kind }) => kind === 'burst')).toHaveLength(expectedCount)
})

test('a burst in progress survives a kill', async () => {
  const { app, burst } = await recordFlareStart()
  await advanceTime(0)
  expect((await app.relaunchApp()).getEntry().events).toMatchObject([
    { id: burst.id, kind: 'burst' },
  ])
})

test('a renamed burst keeps its label as it grows', async () => {
  const { app, sessionId, streamSun, burst } = await recordFlareStart()
  app.getJournal().saveEvent(sessionId, { id: burst.id, label: 'Type III' })
  await streamSun(120_000)
  const [event] = app.getEntry().events
  expect(event.label).toBe('Type III')
  expect(Date.parse(event.endUT)).toBeGreaterThan(Date.parse(burst.endUT))
})

test('a deleted burst does not come back', async () => {
  const { app, sessionId, streamSun, burst } = await recordFlareStart()
  app.getJournal().deleteEvent(sessionId, burst.id)
  await streamSun(120_000)
  await app.getRecording().stopRecording()
  expect(app.getJournal().entries[sessionId].events).toEqual([])
})

test.each([
  ['', { deletedEventId: 'burst1' }],
  ['Type III', {}],
])('withdrawing a burst labelled "%s" gives %j', (label, expectedResult) => {
  const change = { fields: { id: 'burst1' }, isNew: false, isWithdrawn: true }
  expect(resolveBurstChange([{ id: 'burst1', label }], change)).toEqual(expectedResult)
})
