import * as fc from 'fast-check'

import {
  COUNT_PUBLISH_DELAY_MS,
  createReceiverClient,
  HANDOVER_DELAY_MS,
} from '../../../services/receiver/receiverClient.js'
import { createFakeWebSocket } from '../../fakes/fakeWebSocket.js'

const RECEIVER_URL = 'ws://127.0.0.1:9000'
const FRAME = { startMHz: 1420, stepMHz: 0.05, powerDb: [-90, -60, -90] }

function connectClient({ frameCostMs = 0 } = {}) {
  const network = createFakeWebSocket()
  const client = createReceiverClient({ ...network, getCurrentTime: () => Date.now() })
  const frames = []
  const states = []
  client.onFrame((frame) => {
    frames.push(frame)
    jest.setSystemTime(Date.now() + frameCostMs)
  })
  client.onState((state) => states.push(state))
  client.connect(RECEIVER_URL)
  return { ...network, client, frames, states, getStatus: () => states.at(-1).status }
}

/** Delivers frames on a fixed schedule; a frame waits while the previous one is being handled. */
function receiveFrames(socket, { frameCount, intervalMs }) {
  const startMs = Date.now()
  for (let index = 0; index < frameCount; index++) {
    jest.advanceTimersByTime(Math.max(0, startMs + index * intervalMs - Date.now()))
    socket.receiveFrame(FRAME)
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('frames', () => {
  test('a valid frame reaches the listener', () => {
    const { sockets, frames } = connectClient()
    sockets[0].receiveFrame(FRAME)
    expect(frames).toMatchObject([{ startMHz: 1420, stepMHz: 0.05 }])
  })

  test('state listeners are not called for each frame', () => {
    const { sockets, states } = connectClient()
    receiveFrames(sockets[0], { frameCount: 100, intervalMs: 100 })
    expect(states.map((state) => state.status)).toEqual(['connecting', 'receiving'])
  })

  test.each([
    ['text that is not JSON', 'hello'],
    ['a binary message', Buffer.from(JSON.stringify({ t: '2026-07-01T12:00:00Z', ...FRAME }))],
    ['an oversized message', ' '.repeat(5_000_000)],
  ])('%s is counted as malformed', (_, data) => {
    const { sockets, frames, states } = connectClient()
    sockets[0].receive(data)
    jest.advanceTimersByTime(COUNT_PUBLISH_DELAY_MS)
    expect(frames).toEqual([])
    expect(states.at(-1).malformedFrameCount).toBe(1)
  })

  test('counts are published once for many malformed messages', () => {
    const { sockets, states } = connectClient()
    for (let index = 0; index < 1000; index++) sockets[0].receive('{')
    jest.advanceTimersByTime(COUNT_PUBLISH_DELAY_MS)
    expect(states.map((state) => state.malformedFrameCount)).toEqual([0, 1000])
  })

  test('an unsubscribed listener is not called', () => {
    const { client, sockets } = connectClient()
    const listener = jest.fn()
    client.onFrame(listener)()
    sockets[0].receiveFrame(FRAME)
    expect(listener).not.toHaveBeenCalled()
  })
})

describe('retries', () => {
  test('the status becomes waiting 5 s after the last valid frame', () => {
    const { sockets, getStatus } = connectClient()
    sockets[0].receiveFrame(FRAME)
    jest.advanceTimersByTime(4999)
    sockets[0].receive('{')
    expect(getStatus()).toBe('receiving')
    jest.advanceTimersByTime(1)
    expect(getStatus()).toBe('waiting')
  })

  test.each(['refuse', 'disconnect'])('the status becomes waiting at once on %s', (action) => {
    const { sockets, getStatus } = connectClient()
    sockets[0][action]()
    expect(getStatus()).toBe('waiting')
  })

  test.each([
    ['refused', (socket) => socket.refuse()],
    ['closed', (socket) => [socket.accept(), socket.disconnect()]],
    ['hanging', () => {}],
    ['silent', (socket) => socket.accept()],
  ])('a %s socket is retried every 5 s', (_, respond) => {
    const { sockets, getLatestSocket } = connectClient()
    for (let attemptCount = 1; attemptCount <= 10; attemptCount++) {
      respond(getLatestSocket())
      jest.advanceTimersByTime(4999)
      expect(sockets).toHaveLength(attemptCount)
      jest.advanceTimersByTime(1)
    }
  })

  test('a silent socket is closed only after its replacement has opened', () => {
    const { sockets, getLatestSocket, getActiveSockets } = connectClient()
    sockets[0].accept()
    jest.advanceTimersByTime(30_000)
    expect(getActiveSockets()).toEqual([sockets[0], getLatestSocket()])
    getLatestSocket().accept()
    jest.advanceTimersByTime(HANDOVER_DELAY_MS)
    expect(getActiveSockets()).toEqual([getLatestSocket()])
  })

  test('a silent socket is kept when the receiver closes its replacement', () => {
    const { sockets, getActiveSockets } = connectClient()
    sockets[0].accept()
    jest.advanceTimersByTime(5000)
    sockets[1].accept()
    sockets[1].disconnect()
    jest.advanceTimersByTime(HANDOVER_DELAY_MS)
    expect(getActiveSockets()).toEqual([sockets[0]])
  })

  test.each([[[0]], [[0, 1]], [[1, 0]]])(
    'a frame that arrives on sockets %j during a handover is delivered once',
    (socketIndices) => {
      const { sockets, frames } = connectClient()
      sockets[0].accept()
      jest.advanceTimersByTime(5000)
      sockets[1].accept()
      socketIndices.forEach((index) => sockets[index].receiveFrame(FRAME))
      expect(frames).toHaveLength(1)
    }
  )

  test('an abandoned connection attempt that opens late is closed', () => {
    const { client, sockets, getActiveSockets } = connectClient()
    client.close()
    sockets[0].accept()
    expect(getActiveSockets()).toEqual([])
  })

  test('connect with the same address opens a socket at once', () => {
    const { client, sockets } = connectClient()
    sockets[0].refuse()
    client.connect(RECEIVER_URL)
    expect(sockets).toHaveLength(2)
  })

  test('connect with another address closes the previous socket', () => {
    const { client, sockets, getActiveSockets } = connectClient()
    sockets[0].accept()
    client.connect('ws://127.0.0.1:9001')
    expect(getActiveSockets().map((socket) => socket.url)).toEqual(['ws://127.0.0.1:9001'])
  })

  test('connect with an invalid address opens no socket', () => {
    const { client, getActiveSockets, getStatus } = connectClient()
    client.connect('ws://')
    expect(getActiveSockets()).toEqual([])
    expect(getStatus()).toBe('waiting')
  })

  test('no sequence of events sends a message or leaks a socket or timer', async () => {
    const actions = fc.constantFrom('accept', 'refuse', 'frame', 'malformed', 'connect', 'advance')
    await fc.assert(
      fc.property(fc.array(fc.tuple(actions, fc.nat(6000)), { size: 'medium' }), (steps) => {
        const { client, sockets, getActiveSockets } = connectClient()
        for (const [action, value] of steps) {
          const socket = getActiveSockets()[value % getActiveSockets().length]
          if (action === 'accept' && socket?.readyState === 0) socket.accept()
          if (action === 'refuse') socket?.refuse()
          if (action === 'frame') socket?.receiveFrame(FRAME)
          if (action === 'malformed') socket?.receive('{')
          if (action === 'connect') client.connect(RECEIVER_URL)
          if (action === 'advance') jest.advanceTimersByTime(value)
          expect(getActiveSockets().length).toBeLessThanOrEqual(2)
        }
        client.close()
        expect(getActiveSockets()).toEqual([])
        expect(jest.getTimerCount()).toBe(0)
        expect(sockets.flatMap((socket) => socket.sentMessages)).toEqual([])
      }),
      { seed: 1420 }
    )
  })
})

describe('overload', () => {
  test('a receiver that takes 60% of the thread loses no frame', () => {
    const { sockets, frames } = connectClient({ frameCostMs: 30 })
    receiveFrames(sockets[0], { frameCount: 1000, intervalMs: 50 })
    expect(frames).toHaveLength(1000)
  })

  test('a sweep of 700 hops that arrive together loses none', () => {
    const { sockets, frames } = connectClient({ frameCostMs: 1 })
    receiveFrames(sockets[0], { frameCount: 700, intervalMs: 0 })
    expect(frames).toHaveLength(700)
  })

  test('no backlog builds up when frames arrive three times faster than they are handled', () => {
    const { sockets } = connectClient({ frameCostMs: 30 })
    const startMs = Date.now()
    receiveFrames(sockets[0], { frameCount: 2000, intervalMs: 10 })
    expect(Date.now() - startMs).toBeLessThanOrEqual(2000 * 10 + 30)
  })

  test('every frame that is not delivered is counted', () => {
    const { client, sockets, frames, states } = connectClient({ frameCostMs: 30 })
    receiveFrames(sockets[0], { frameCount: 2000, intervalMs: 10 })
    client.close()
    expect(frames.length).toBeLessThan(600)
    expect(states.at(-1).droppedFrameCount).toBe(2000 - frames.length)
  })

  test('a dropped message is not parsed', () => {
    const { client, sockets, states } = connectClient({ frameCostMs: 2000 })
    sockets[0].receiveFrame(FRAME)
    sockets[0].receive('{')
    client.close()
    expect(states.at(-1)).toMatchObject({ malformedFrameCount: 0, droppedFrameCount: 1 })
  })

  test('a clock set backwards drops no frame', () => {
    const { sockets, frames } = connectClient({ frameCostMs: 30 })
    receiveFrames(sockets[0], { frameCount: 100, intervalMs: 100 })
    jest.setSystemTime(Date.now() - 3_600_000)
    receiveFrames(sockets[0], { frameCount: 100, intervalMs: 100 })
    expect(frames).toHaveLength(200)
  })
})
