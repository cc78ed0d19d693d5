import { Platform } from 'react-native'

import { createDeviceServices } from '../services/device/createDeviceServices.js'
import { createFakeSolarSource } from '../test/fakes/fakeSolarSource.js'
import { createBrowserServices } from './createBrowserServices.js'
import { createDevClock } from './createDevClock.js'
import { createFakeReceiver } from './receiver/fakeReceiver.js'

const SOLAR_FETCH_DELAY_MS = 900

/** Returns `{ services, fakeReceiver, getMessageCount }`. A phone keeps its real device services. */
export function createDevServices({ startUT }) {
  const clock = createDevClock(startUT)
  let messageCount = 0

  // Browser tests wait on the count to play a recording frame by frame.
  function CountingWebSocket(url) {
    const socket = new WebSocket(url)
    socket.addEventListener('message', () => messageCount++)
    return socket
  }

  const fakeReceiver = createFakeReceiver({
    getCurrentTime: clock.getCurrentTime,
    WebSocket: CountingWebSocket,
  })
  const services = {
    ...(Platform.OS === 'web' ? createBrowserServices() : createDeviceServices()),
    clock,
    createReceiverClient: fakeReceiver.createClient,
    solarSource: createFakeSolarSource({ delayMs: SOLAR_FETCH_DELAY_MS }),
  }
  return { services, fakeReceiver, getMessageCount: () => messageCount }
}
