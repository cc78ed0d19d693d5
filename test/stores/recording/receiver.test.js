import { createFrame } from '../../fixtures/frames.js'
import { advanceTime, launchRecording } from '../../support/launchRecording.js'

test('a session without a receiver opens no socket', async () => {
  const app = await launchRecording()
  await app.startSession({ usesReceiver: false })
  expect(app.getRecording().receiverStatus).toBe('none')
  expect(app.webSocket.sockets).toEqual([])
})

test('enableReceiver connects in mid-session', async () => {
  const app = await launchRecording()
  await app.startSession({ usesReceiver: false })
  await app.getRecording().enableReceiver()
  app.sendFrame(createFrame())
  expect(app.getRecording().receiverStatus).toBe('receiving')
})

test('5 s without a frame gives the waiting status and keeps the trace', async () => {
  const app = await launchRecording()
  await app.startSession()
  app.sendFrame(createFrame())
  const frameMs = Date.now()
  await advanceTime(5000)
  expect(app.getRecording()).toMatchObject({ receiverStatus: 'waiting', lastFrameMs: frameMs })
  expect(app.getRecording().source.getSpectrum('live')).toHaveLength(1)
})

test('a denied local-network permission opens no socket until reconnect is granted it', async () => {
  const requestPermission = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true)
  const app = await launchRecording({ services: { localNetwork: { requestPermission } } })
  await app.startSession()
  expect(app.getRecording().receiverStatus).toBe('permissionDenied')
  expect(app.webSocket.sockets).toEqual([])
  await app.getRecording().reconnectReceiver()
  expect(app.getRecording().receiverStatus).toBe('waiting')
  expect(app.webSocket.sockets).toHaveLength(1)
})

test('a permission granted after stop opens no socket', async () => {
  let grantPermission
  const requestPermission = () => new Promise((resolve) => (grantPermission = resolve))
  const app = await launchRecording({ services: { localNetwork: { requestPermission } } })
  await app.startSession()
  await app.getRecording().stopRecording()
  grantPermission(true)
  await advanceTime(0)
  expect(app.webSocket.sockets).toEqual([])
})

test('a changed address replaces the socket', async () => {
  const app = await launchRecording()
  await app.startSession()
  app.sendFrame(createFrame())
  await app.settingsStore.getState().updateSettings({ receiverUrl: 'ws://127.0.0.1:9000' })
  expect(app.webSocket.getActiveSockets().map(({ url }) => url)).toEqual(['ws://127.0.0.1:9000'])
})

test('a removed address disconnects', async () => {
  const app = await launchRecording()
  await app.startSession()
  await app.settingsStore.getState().updateSettings({ receiverUrl: '' })
  expect(app.getRecording().receiverStatus).toBe('none')
  expect(app.webSocket.getActiveSockets()).toEqual([])
})

test('frames wholly outside the span give their own status and range', async () => {
  const app = await launchRecording()
  await app.startSession()
  await app.streamFrames(() => createFrame({ startMHz: 400, stepMHz: 1, binCount: 11 }), 8000)
  expect(app.getRecording()).toMatchObject({
    receiverStatus: 'outsideSpan',
    frameRange: { minMHz: 400, maxMHz: 410 },
  })
})

test('a sweep with hops on both sides of the span is not outside it', async () => {
  const app = await launchRecording()
  await app.startSession()
  const statuses = new Set()
  for (let hopIndex = 0; hopIndex < 12; hopIndex++) {
    app.sendFrame(createFrame({ startMHz: 1430 + 10 * (hopIndex % 4), binCount: 200 }))
    await advanceTime(1000)
    statuses.add(app.getRecording().receiverStatus)
  }
  expect([...statuses]).toEqual(['receiving'])
})

test.each([
  ['by default', () => {}, 30],
  [
    'with Reduce Motion in Settings',
    (app) => app.settingsStore.getState().updateSettings({ reduceMotion: true }),
    2,
  ],
  ['with the system motion setting', (app) => app.services.systemMotion.emitValue(true), 2],
])('redraws are capped %s', async (_, configure, maxRedrawsPerSecond) => {
  const app = await launchRecording()
  await configure(app)
  await app.startSession()
  await app.streamFrames(() => createFrame(), 1000, 5)
  const firstRevision = app.getRecording().revision
  await app.streamFrames(() => createFrame(), 2000, 5)
  const redrawsPerSecond = (app.getRecording().revision - firstRevision) / 2
  expect(redrawsPerSecond).toBeLessThanOrEqual(maxRedrawsPerSecond)
  expect(redrawsPerSecond).toBeGreaterThan(0.9 * maxRedrawsPerSecond)
})

test('the last frame before a silence is published', async () => {
  const app = await launchRecording()
  await app.startSession()
  app.sendFrame(createFrame({ floorDb: -90 }))
  app.sendFrame(createFrame({ floorDb: -80 }))
  await advanceTime(50)
  expect(app.getRecording().readouts.baselineDb).toBe(-80)
})
