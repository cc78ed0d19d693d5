import { createFakeReceiver, FAKE_RECEIVER_URL } from '../../../dev/receiver/fakeReceiver.js'
import { generateHydrogenFrame } from '../../../dev/receiver/hydrogenFrames.js'
import { generateSolarFrame } from '../../../dev/receiver/solarFrames.js'
import { createFakeWebSocket } from '../../fakes/fakeWebSocket.js'

function connectClient(scenario, url = FAKE_RECEIVER_URL) {
  const { WebSocket, sockets } = createFakeWebSocket()
  const receiver = createFakeReceiver({ getCurrentTime: () => Date.now(), WebSocket, scenario })
  const client = receiver.createClient()
  const frames = []
  const statuses = []
  client.onFrame((frame) => frames.push(frame))
  client.onState(({ status }) => statuses.push(status))
  client.connect(url)
  jest.advanceTimersByTime(1000)
  return { receiver, client, sockets, frames, statuses }
}

function getPowerDb({ startMHz, stepMHz, powerDb }, frequencyMHz) {
  return powerDb[Math.round((frequencyMHz - startMHz) / stepMHz)]
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each(['hydrogen', 'spike', 'solarBurst'])('%s sends frames without a network', (scenario) => {
  const { statuses, sockets } = connectClient(scenario)
  expect(statuses).toEqual(['connecting', 'receiving'])
  expect(sockets).toEqual([])
})

test('spike is one bin of -60 dB at 1420.4 MHz over -90 dB', () => {
  const [frame] = connectClient('spike').frames
  expect(getPowerDb(frame, 1420.4)).toBe(-60)
  expect(frame.powerDb.filter((value) => value !== -90)).toHaveLength(1)
})

test.each(['silent', 'refused'])('a client waits during %s and then recovers', (scenario) => {
  const { receiver, statuses } = connectClient('spike')
  receiver.setScenario(scenario)
  jest.advanceTimersByTime(12_000)
  receiver.setScenario('spike')
  jest.advanceTimersByTime(6000)
  expect(statuses).toEqual(['connecting', 'receiving', 'waiting', 'receiving'])
})

test('another address uses the WebSocket that was passed in', () => {
  const { sockets } = connectClient('spike', 'ws://127.0.0.1:9000')
  expect(sockets.map((socket) => socket.url)).toEqual(['ws://127.0.0.1:9000'])
})

test('no timer remains after the client closes', () => {
  const timerCount = jest.getTimerCount()
  connectClient('hydrogen').client.close()
  expect(jest.getTimerCount()).toBe(timerCount)
})

test('the hydrogen line is 0.5 dB above the ground spectrum', () => {
  const sky = generateHydrogenFrame(0)
  const ground = generateHydrogenFrame(0, { isPointingAtGround: true })
  const getRatioDb = (frequency) => getPowerDb(sky, frequency) - getPowerDb(ground, frequency)
  expect(getRatioDb(1420.39) - getRatioDb(1419.5)).toBeCloseTo(0.5, 1)
})

test('the Sun is quiet at first and bursts within 40 s', () => {
  const getLevelDb = (timeMs) => getPowerDb(generateSolarFrame(timeMs), 701)
  expect(Math.abs(getLevelDb(25_000) - getLevelDb(0))).toBeLessThan(1.5)
  expect(getLevelDb(40_000) - getLevelDb(0)).toBeGreaterThan(3)
})
