import { createRandom } from '../../../dev/receiver/signalModel.js'
import { computeHomeStatistics } from '../../../domain/journal/statistics.js'
import { createReceiverClient } from '../../../services/receiver/receiverClient.js'
import { createFakeWebSocket } from '../../fakes/fakeWebSocket.js'
import { createFrame, createSpikeFrame } from '../../fixtures/frames.js'
import { advanceTime, launchRecording, shiftClock } from '../../support/launchRecording.js'
import {
  countGaps,
  createSmallFrame,
  expectWithinCheckpoint,
  HOUR_MS,
  MINUTE_MS,
  NOTE,
  startNight,
  stopAndReopen,
} from '../../support/nightSession.js'

test('a 12-hour session keeps its memory and stored size flat', async () => {
  const { app, sessionId } = await startNight()
  const { fileSystem } = app.services
  async function measureAfter(durationMs) {
    // The clock jumps between frames, so that the test does not run 43,200 timer ticks.
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MINUTE_MS) {
      shiftClock(MINUTE_MS - 1000)
      await app.streamFrames(createSmallFrame, 1000)
    }
    const { source } = app.getRecording()
    const paths = fileSystem.listPaths().filter((path) => path.includes(sessionId))
    const texts = await Promise.all(paths.map((path) => fileSystem.readText(path)))
    return {
      storedLength: texts.join('').length,
      rowCount: source.getWaterfall('recent').rowCount + source.getWaterfall('session').rowCount,
      pointCount: source.getPowerSeries().powerDb.length,
      timerCount: jest.getTimerCount(),
    }
  }

  const early = await measureAfter(1.5 * HOUR_MS)
  const late = await measureAfter(10.5 * HOUR_MS)
  for (const name of Object.keys(early))
    expect([name, late[name] <= 1.05 * early[name]]).toEqual([name, true])
  expect((await stopAndReopen(app)).session).toMatchObject({
    activeSeconds: 43_210,
    anomalyCount: 1,
  })
})

test('a session across UT midnight has the right duration and counts for both days', async () => {
  const { app } = await startNight({ startUT: '2026-07-01T23:59:00.000Z' })
  await app.streamFrames(createSmallFrame, 110_000)
  const { session, summaries } = await stopAndReopen(app)
  expect(session).toMatchObject({
    activeSeconds: 120,
    endUT: '2026-07-02T00:01:00.000Z',
    weatherNotes: NOTE,
  })
  expect(computeHomeStatistics(summaries, Date.now()).streakDays).toBe(2)
})

test('50 disconnects lose no time, leak no socket and count the carrier once', async () => {
  const { app } = await startNight()
  for (let index = 0; index < 50; index++) {
    app.webSocket.getLatestSocket().disconnect()
    await advanceTime(8000)
    await app.streamFrames(createSmallFrame, 2000)
  }
  expect(app.webSocket.getActiveSockets()).toHaveLength(1)
  const { session, candidates } = await stopAndReopen(app)
  expect(session).toMatchObject({ activeSeconds: 510, anomalyCount: 1, weatherNotes: NOTE })
  expect(candidates[0].hits).toBe(110)
})

describe('a kill', () => {
  test('leaves the session paused at its last checkpoint', async () => {
    const { app } = await startNight()
    app.getRecording().markEvent(1420)
    await advanceTime(1500)
    const { session, events } = (await app.relaunchApp(HOUR_MS)).getEntry()
    expect(session).toMatchObject({
      status: 'paused',
      anomalyCount: 1,
      weatherNotes: NOTE,
      pauses: [{ fromUT: session.checkpointUT, toUT: null }],
    })
    expectWithinCheckpoint(session.activeSeconds, 11.5)
    expect(events).toHaveLength(1)
  })

  test('right after a new candidate keeps it', async () => {
    const app = await launchRecording()
    await app.startSession()
    app.sendFrame(createSpikeFrame())
    await advanceTime(0)
    expect((await app.relaunchApp()).getEntry().candidates).toHaveLength(1)
  })

  test('is followed by one continuous session on resume', async () => {
    const { app } = await startNight()
    await app.streamFrames(createSmallFrame, 30_000)
    const relaunchedApp = await app.relaunchApp(MINUTE_MS)
    await relaunchedApp.getRecording().resumeRecording()
    await relaunchedApp.streamFrames(createSmallFrame, 20_000)
    const { session, candidates, spectra } = await stopAndReopen(relaunchedApp)
    expectWithinCheckpoint(session.activeSeconds, 60)
    expect(session.anomalyCount).toBe(1)
    expect(candidates).toHaveLength(1)
    expect(spectra.integrationSeconds).toBeGreaterThanOrEqual(49)
  })
})

test('a clock set backwards costs at most one checkpoint interval', async () => {
  const { app } = await startNight()
  await app.streamFrames(createSmallFrame, 51_000)
  shiftClock(-HOUR_MS)
  await app.streamFrames(createSmallFrame, 59_000)
  const { session, spectra } = await stopAndReopen(app)
  expectWithinCheckpoint(session.activeSeconds, 120)
  expect(Date.parse(session.endUT) - Date.parse(session.startUT)).toBe(1000 * session.activeSeconds)
  expect(session.weatherNotes).toBe(NOTE)
  expect(countGaps(spectra)).toBe(0)
})

test('a full disk is reported, and nothing is lost once there is room again', async () => {
  const { app, sessionId } = await startNight()
  app.services.fileSystem.setDiskFull(true)
  app.getJournal().updateSession(sessionId, { observationNotes: 'Typed on a full disk' })
  await app.streamFrames(createSmallFrame, 110_000)
  await app.getRecording().stopRecording()
  expect(app.storageStatusStore.getState().failedWriteCount).toBeGreaterThan(0)

  app.services.fileSystem.setDiskFull(false)
  await advanceTime(MINUTE_MS)
  const { session, spectra } = await stopAndReopen(app)
  expect(session).toMatchObject({
    status: 'completed',
    activeSeconds: 120,
    observationNotes: 'Typed on a full disk',
  })
  expect(spectra.integrationSeconds).toBe(119)
})

function createMalformedMessage(random) {
  const pickItem = (items) => items[Math.floor(random.getUniform() * items.length)]
  const frame = createFrame({
    startMHz: 1420,
    binCount: 12,
    signals: [{ frequencyMHz: 1420.3, levelDb: 0 }],
  })
  const text = JSON.stringify(frame)
  const invalidValue = pickItem([null, true, {}, [[]], undefined])
  return pickItem([
    () => text.slice(0, Math.floor(random.getUniform() * text.length)),
    () => JSON.stringify({ ...frame, [pickItem(Object.keys(frame))]: invalidValue }),
    () => JSON.stringify({ ...frame, powerDb: [...frame.powerDb, invalidValue] }),
    () => JSON.stringify({ ...frame, stepMHz: -random.getUniform() }),
    () => text.replace('-90', '1e999'),
    () => new ArrayBuffer(4),
  ])()
}

test('10,000 malformed frames among good ones change no result', async () => {
  async function recordNight(malformedPerFrame) {
    const { app } = await startNight()
    const random = createRandom(8)
    for (let index = 0; index < 50; index++) {
      for (let count = 0; count < malformedPerFrame; count++) {
        app.webSocket.getLatestSocket().receive(createMalformedMessage(random))
      }
      await app.streamFrames(() => createSpikeFrame(1420 + (index % 7) / 10, -70 + index), 1000)
    }
    const { malformedFrameCount } = app.getRecording()
    const { session, candidates, spectra } = await stopAndReopen(app)
    const removeIds = ({ id, sessionId, ...fields }) => fields
    return {
      malformedFrameCount,
      results: [removeIds(session), candidates.map(removeIds), spectra],
    }
  }
  const clean = await recordNight(0)
  expect(await recordNight(200)).toEqual({ malformedFrameCount: 10_000, results: clean.results })
})

test('under overload, frames are dropped unparsed and counted, and Mark Event is not delayed', async () => {
  const FRAME_COST_MS = 50
  const { WebSocket, getLatestSocket } = createFakeWebSocket()
  let analysedCount = 0
  function createSlowClient() {
    const client = createReceiverClient({ WebSocket, getCurrentTime: () => Date.now() })
    client.onFrame(() => {
      analysedCount += 1
      shiftClock(FRAME_COST_MS)
    })
    return client
  }
  const app = await launchRecording({ services: { createReceiverClient: createSlowClient } })
  await app.startSession()

  const backlogStartMs = Date.now()
  for (let index = 0; index < 1000; index++) getLatestSocket().receiveFrame(createSmallFrame())
  const event = app.getRecording().markEvent(null)
  await advanceTime(1000)
  expect(Date.parse(event.ut) - backlogStartMs).toBeLessThanOrEqual(1100)
  expect(app.getRecording().droppedFrameCount).toBe(1000 - analysedCount)
})
