import { createFrame, createSpikeFrame, getLevelAt } from '../../fixtures/frames.js'
import { createRecordingSessionRecord } from '../../fixtures/journalRecords.js'
import {
  advanceTime,
  LAUNCH_UT,
  launchRecording,
  SESSION_FIELDS,
} from '../../support/launchRecording.js'

test('startSession stores a recording session with the threshold and site from Settings', async () => {
  const site = { latDeg: 48.1, lonDeg: 11.6, heightM: 500 }
  const app = await launchRecording({ settings: { anomalyThresholdDb: 9, site } })
  await app.startSession()
  expect(app.getEntry().session).toMatchObject({
    status: 'recording',
    startUT: LAUNCH_UT,
    anomalyThresholdDb: 9,
    site,
  })
})

test('a second startSession returns the session in progress', async () => {
  const app = await launchRecording()
  const firstId = app.getRecording().startSession(SESSION_FIELDS)
  const secondId = app.getRecording().startSession(SESSION_FIELDS)
  await advanceTime(0)
  expect(secondId).toBe(firstId)
  expect(app.getJournal().summaries).toHaveLength(1)
  expect(app.webSocket.sockets).toHaveLength(1)
})

test('a second stop resolves to the same id and leaves endUT unchanged', async () => {
  const app = await launchRecording()
  const sessionId = await app.startSession()
  await advanceTime(10_000)
  const firstStop = app.getRecording().stopRecording()
  await advanceTime(300)
  expect(await Promise.all([firstStop, app.getRecording().stopRecording()])).toEqual([
    sessionId,
    sessionId,
  ])
  expect(app.getJournal().entries[sessionId].session.endUT).toBe('2026-07-01T12:00:10.000Z')
})

test('a second pause adds no second pause interval', async () => {
  const app = await launchRecording()
  await app.startSession()
  await Promise.all([app.getRecording().pauseRecording(), app.getRecording().pauseRecording()])
  expect(app.getEntry().session.pauses).toHaveLength(1)
})

test('paused time is not active time', async () => {
  const app = await launchRecording()
  await app.startSession()
  await advanceTime(120_000)
  await app.getRecording().pauseRecording()
  await advanceTime(60_000)
  await app.getRecording().resumeRecording()
  await advanceTime(5500)
  expect(app.getRecording().getActiveSeconds()).toBe(125.5)
})

test('a frame during a pause is displayed but not recorded', async () => {
  const app = await launchRecording()
  await app.startSession()
  await app.getRecording().pauseRecording()
  await app.streamFrames(() => createSpikeFrame(), 3000)
  const { source, readouts } = app.getRecording()
  expect(getLevelAt(source.getSpectrum('live'), 1420.4)).toBe(-60)
  expect(source.getSpectrum('peakHold')).toBeNull()
  expect(readouts).toMatchObject({
    peakMHz: null,
    anomalyCount: 0,
    baselineDb: -90,
    signalDb: expect.closeTo(-86.48, 2),
  })
  expect(app.getEntry().candidates).toEqual([])
})

test('recorded times come from the device clock, not from the frame', async () => {
  const app = await launchRecording()
  await app.startSession()
  app.sendFrame({ ...createSpikeFrame(), t: '1970-01-01T00:00:00.000Z' })
  expect(app.getEntry().candidates[0].firstUT).toBe(LAUNCH_UT)
})

test.each([
  ['the cursor', 1410.25, 1410.25],
  ['the current peak without a cursor', null, 1430],
])('markEvent takes its frequency from %s', async (_, cursorMHz, expectedMHz) => {
  const app = await launchRecording()
  await app.startSession()
  app.sendFrame(createSpikeFrame(1405, -40))
  app.sendFrame(createSpikeFrame(1430, -70))
  app.getRecording().markEvent(cursorMHz)
  expect(app.getEntry().events).toMatchObject([
    { kind: 'mark', ut: LAUNCH_UT, freqMHz: expectedMHz },
  ])
})

test('the screen is kept awake only while recording', async () => {
  const app = await launchRecording()
  const { acquireLock, releaseLock } = app.services.keepAwake
  const isAwake = () => acquireLock.mock.calls.length > releaseLock.mock.calls.length
  await app.startSession()
  const states = [isAwake()]
  for (const action of ['pauseRecording', 'resumeRecording', 'stopRecording']) {
    await app.getRecording()[action]()
    states.push(isAwake())
  }
  expect(states).toEqual([true, false, true, false])
})

test('stop leaves no socket and no timer', async () => {
  const app = await launchRecording()
  await app.startSession()
  await app.streamFrames(() => createFrame(), 3000)
  await app.getRecording().stopRecording()
  expect(app.webSocket.getActiveSockets()).toEqual([])
  expect(jest.getTimerCount()).toBe(0)
})

test.each([
  ['deleting the session', (app, sessionId) => app.getJournal().deleteSession(sessionId)],
  ['deleting all data', (app) => app.backupStore.getState().deleteAllData()],
])(
  '%s during a spectra checkpoint stops the recording and brings nothing back',
  async (_, deleteData) => {
    const app = await launchRecording()
    const sessionId = await app.startSession()
    app.sendFrame(createSpikeFrame())
    jest.advanceTimersByTime(1000)
    await deleteData(app, sessionId)
    await advanceTime(60_000)
    expect(app.getRecording().sessionId).toBeNull()
    expect(app.webSocket.getActiveSockets()).toEqual([])
    expect(app.services.fileSystem.listPaths().filter((path) => path.includes(sessionId))).toEqual(
      []
    )
  }
)

test('a session in progress that a restore adds is taken up as paused', async () => {
  const app = await launchRecording()
  const session = createRecordingSessionRecord()
  app.getJournal().showRestoredEntry({ session, events: [], candidates: [] })
  await advanceTime(0)
  expect(app.getRecording().sessionId).toBe(session.id)
  expect(app.getEntry().session).toMatchObject({ status: 'paused', activeSeconds: 3600 })
})
