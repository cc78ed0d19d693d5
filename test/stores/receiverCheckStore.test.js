import { createReceiverClient } from '../../services/receiver/receiverClient.js'
import { createReceiverCheckStore } from '../../stores/receiverCheckStore.js'
import { createFakeWebSocket } from '../fakes/fakeWebSocket.js'

const createHop = (startMHz) => ({ startMHz, stepMHz: 1, powerDb: [-90, -90, -90] })

async function startCheck({ isPermissionGranted = true } = {}) {
  jest.useFakeTimers()
  const network = createFakeWebSocket()
  const clock = { getCurrentTime: () => Date.now() }
  const store = createReceiverCheckStore({
    services: {
      clock,
      createReceiverClient: () => createReceiverClient({ ...clock, WebSocket: network.WebSocket }),
      localNetwork: { requestPermission: async () => isPermissionGranted },
    },
  })
  const stopCheck = store.getState().startCheck('ws://127.0.0.1:8765')
  await jest.advanceTimersByTimeAsync(0)
  return { store, network, stopCheck }
}

function sendHops(network, startFrequencies, intervalMs) {
  for (const startMHz of startFrequencies) {
    network.getLatestSocket().receiveFrame(createHop(startMHz))
    jest.advanceTimersByTime(intervalMs)
  }
}

test('the check reports the whole range of a slow sweep that is sent hop by hop', async () => {
  const { store, network } = await startCheck()

  sendHops(network, [200, 203, 206, 209], 2000)

  expect(store.getState().stream).toMatchObject({ minMHz: 200, maxMHz: 211, framesPerSecond: 0.5 })
})

test('the check closes its socket once it has sampled the stream, and keeps the result', async () => {
  const { store, network } = await startCheck()

  sendHops(network, [200, 200, 200, 200], 1000)

  expect(network.getActiveSockets()).toEqual([])
  expect(store.getState().status).toBe('receiving')
})

test('a denied permission opens no socket', async () => {
  const { store, network } = await startCheck({ isPermissionGranted: false })

  expect(store.getState().status).toBe('permissionDenied')
  expect(network.sockets).toEqual([])
})

test('stopping the check leaves no socket or timer', async () => {
  const { network, stopCheck } = await startCheck()

  stopCheck()

  expect(network.getActiveSockets()).toEqual([])
  expect(jest.getTimerCount()).toBe(0)
})
