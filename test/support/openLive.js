import { act } from '@testing-library/react-native'

import { createReceiverClient } from '../../services/receiver/receiverClient.js'
import { createFakeWebSocket } from '../fakes/fakeWebSocket.js'
import { layOutPlot } from './plotSteps.js'
import { advanceTime, renderApp } from './renderApp.js'
import { startOrionSession } from './sessionSteps.js'

/** Opens Live on a 1400–1440 MHz session and sends it `frames`, one a second. */
export async function openLive(frames, settings) {
  const { WebSocket, getLatestSocket } = createFakeWebSocket()
  const app = await renderApp({
    // Reduce Motion makes each zoom immediate.
    settings: { receiverUrl: 'ws://127.0.0.1:8765', reduceMotion: true, ...settings },
    services: {
      createReceiverClient: () =>
        createReceiverClient({ WebSocket, getCurrentTime: () => Date.now() }),
    },
  })
  async function sendFrames(newFrames, intervalMs = 1000) {
    for (const frame of newFrames) {
      await act(() => getLatestSocket().receiveFrame(frame))
      await advanceTime(intervalMs)
    }
  }
  await startOrionSession()
  await sendFrames(frames)
  await layOutPlot()
  return { ...app, sendFrames }
}
