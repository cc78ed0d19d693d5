import { createReceiverClient } from '../../services/receiver/receiverClient.js'
import { generateHydrogenFrame, HYDROGEN_FRAME_INTERVAL_MS } from './hydrogenFrames.js'
import { createInProcessSocket } from './inProcessSocket.js'
import { generateSolarFrame, SOLAR_FRAME_INTERVAL_MS } from './solarFrames.js'
import { generateSpikeFrame, SPIKE_FRAME_INTERVAL_MS } from './spikeFrames.js'

// The .test domain is reserved, so this name never belongs to a real receiver.
export const FAKE_RECEIVER_URL = 'ws://demo-dish.test:8765'

const SCENARIOS = {
  hydrogen: { generateFrame: generateHydrogenFrame, intervalMs: HYDROGEN_FRAME_INTERVAL_MS },
  spike: { generateFrame: generateSpikeFrame, intervalMs: SPIKE_FRAME_INTERVAL_MS },
  solarBurst: { generateFrame: generateSolarFrame, intervalMs: SOLAR_FRAME_INTERVAL_MS },
  silent: {},
  refused: { refusesConnections: true },
}

export const SCENARIO_NAMES = Object.keys(SCENARIOS)

/**
 * A receiver at FAKE_RECEIVER_URL. Its clients are real ReceiverClients, which reach any other
 * address through `WebSocket`. A scenario starts when it is selected or its first client connects.
 */
export function createFakeReceiver({ getCurrentTime, WebSocket, scenario = 'hydrogen' }) {
  const openSockets = new Set()
  let scenarioName = scenario
  let isPointingAtGround = false
  let frameTimer = null

  function restartScenario() {
    clearInterval(frameTimer)
    const { generateFrame, intervalMs } = SCENARIOS[scenarioName]
    if (!generateFrame || openSockets.size === 0) return
    const startMs = getCurrentTime()
    frameTimer = setInterval(() => {
      const data = JSON.stringify(generateFrame(getCurrentTime(), { startMs, isPointingAtGround }))
      openSockets.forEach((socket) => socket.onmessage?.({ data }))
    }, intervalMs)
  }

  const server = {
    acceptSocket(socket) {
      if (SCENARIOS[scenarioName].refusesConnections) return false
      openSockets.add(socket)
      if (openSockets.size === 1) restartScenario()
      return true
    },
    removeSocket(socket) {
      openSockets.delete(socket)
      if (openSockets.size === 0) clearInterval(frameTimer)
    },
  }

  // ReceiverClient calls this with `new`, which yields the returned object.
  function RoutingWebSocket(url) {
    return url === FAKE_RECEIVER_URL ? createInProcessSocket(server) : new WebSocket(url)
  }

  return {
    createClient: () => createReceiverClient({ WebSocket: RoutingWebSocket, getCurrentTime }),
    getScenario: () => scenarioName,
    setScenario(name) {
      if (!SCENARIO_NAMES.includes(name)) {
        throw new Error(`name must be one of ${SCENARIO_NAMES.join(', ')}, received ${name}`)
      }
      scenarioName = name
      if (SCENARIOS[name].refusesConnections) openSockets.forEach((socket) => socket.close())
      restartScenario()
    },
    getPointingAtGround: () => isPointingAtGround,
    setPointingAtGround(value) {
      isPointingAtGround = value
    },
  }
}
