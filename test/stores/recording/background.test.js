import { createSpikeFrame, getLevelAt } from '../../fixtures/frames.js'
import { advanceTime, shiftClock } from '../../support/launchRecording.js'
import {
  countGaps,
  createSmallFrame,
  HOUR_MS,
  MINUTE_MS,
  NOTE,
  startNight,
  stopAndReopen,
} from '../../support/nightSession.js'

async function spendInBackground(app, durationMs) {
  app.services.appState.emitValue(false)
  await advanceTime(0)
  shiftClock(durationMs)
  app.services.appState.emitValue(true)
  await advanceTime(0)
}

describe('backgrounding', () => {
  test('keeps the time running and leaves a gap', async () => {
    const { app } = await startNight()
    await spendInBackground(app, 10 * MINUTE_MS)
    expect(app.getRecording().pendingAbsence).toBeNull()
    await app.streamFrames(createSmallFrame, 10_000)
    const { session, spectra } = await stopAndReopen(app)
    expect(session).toMatchObject({ activeSeconds: 620, weatherNotes: NOTE })
    expect(countGaps(spectra)).toBe(600)
  })

  test('reconnects at once when the app becomes active', async () => {
    const { app } = await startNight()
    app.webSocket.getLatestSocket().disconnect()
    await spendInBackground(app, MINUTE_MS)
    expect(app.webSocket.getActiveSockets()).toHaveLength(1)
  })

  test('saves everything, in case the system ends the app', async () => {
    const { app } = await startNight()
    app.sendFrame(createSpikeFrame(1410, -40))
    app.services.appState.emitValue(false)
    await advanceTime(0)
    const { source } = (await app.relaunchApp(HOUR_MS)).getRecording()
    expect(getLevelAt(source.getSpectrum('peakHold'), 1410)).toBe(-40)
  })

  test('checkpoints frames that arrive while no timer runs', async () => {
    const { app } = await startNight()
    app.services.appState.emitValue(false)
    for (let index = 0; index < 60; index++) {
      shiftClock(1000)
      app.sendFrame(createSmallFrame())
    }
    await advanceTime(0)
    const relaunchedApp = await app.relaunchApp()
    expect(relaunchedApp.getEntry().session.activeSeconds).toBe(70)
    expect(relaunchedApp.getRecording().source.getIntegrationSeconds()).toBe(69)
  })

  test.each([
    ['observing', 3615, 0],
    ['pause', 15, 1],
  ])(
    'for an hour asks, and the answer "%s" gives %d s',
    async (answer, activeSeconds, pauseCount) => {
      const { app } = await startNight()
      await spendInBackground(app, HOUR_MS)
      await advanceTime(5000)
      app.getRecording().resolveAbsence(answer)
      expect(app.getRecording().pendingAbsence).toBeNull()
      const { session } = await stopAndReopen(app)
      expect([session.activeSeconds, session.pauses.length]).toEqual([activeSeconds, pauseCount])
    }
  )

  test('twice without an answer asks about both hours', async () => {
    const { app } = await startNight()
    await spendInBackground(app, HOUR_MS)
    await spendInBackground(app, HOUR_MS)
    app.getRecording().resolveAbsence('pause')
    expect(app.getRecording().getActiveSeconds()).toBe(10)
  })

  test('asks again after a kill', async () => {
    const { app } = await startNight()
    await spendInBackground(app, HOUR_MS)
    expect((await app.relaunchApp()).getRecording().pendingAbsence).toEqual({
      fromUT: '2026-07-01T12:00:10.000Z',
      toUT: '2026-07-01T13:00:10.000Z',
    })
  })

  test('asks nothing about a paused session', async () => {
    const { app } = await startNight()
    await app.getRecording().pauseRecording()
    await spendInBackground(app, HOUR_MS)
    expect(app.getRecording().pendingAbsence).toBeNull()
  })

  test('does not mark a paused session as changed', async () => {
    const { app, sessionId } = await startNight()
    await app.getRecording().pauseRecording()
    const { updatedAt } = app.getJournal().entries[sessionId].session

    await spendInBackground(app, MINUTE_MS)

    expect(app.getJournal().entries[sessionId].session.updatedAt).toBe(updatedAt)
  })
})
