import { createReceiverClient } from '../../services/receiver/receiverClient.js'
import { createStores, loadStores } from '../../stores/createStores.js'
import { createFakeWebSocket } from '../fakes/fakeWebSocket.js'
import { createMemoryFileSystem } from '../fakes/memoryFileSystem.js'

export const LAUNCH_UT = '2026-07-01T12:00:00.000Z'
export const RECEIVER_URL = 'ws://127.0.0.1:8765'

export const SESSION_FIELDS = {
  targetName: 'Orion',
  presetKind: 'hydrogen',
  raDeg: 83.82,
  decDeg: -5.39,
  minMHz: 1400,
  maxMHz: 1440,
  usesReceiver: true,
}

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs)

/** Moves the device clock without running timers, as a suspension or a changed clock does. */
export const shiftClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs)

function createEmitter() {
  let listener = null
  return {
    subscribe(newListener) {
      listener = newListener
      return () => (listener = null)
    },
    emitValue: (value) => listener(value),
  }
}

async function launchStores(fileSystem, serviceOverrides) {
  const webSocket = createFakeWebSocket()
  const clock = { getCurrentTime: () => Date.now() }
  const services = {
    appState: createEmitter(),
    clock,
    createReceiverClient: () => createReceiverClient({ WebSocket: webSocket.WebSocket, ...clock }),
    fileSystem,
    keepAwake: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    localNetwork: { requestPermission: async () => true },
    systemMotion: createEmitter(),
    ...serviceOverrides,
  }
  const stores = createStores(services)
  stores.deviceStore.getState().watchDevice()
  await loadStores(stores)
  await advanceTime(0)

  const getRecording = stores.recordingStore.getState
  const getJournal = stores.journalStore.getState
  const sendFrame = (frame) => webSocket.getLatestSocket().receiveFrame(frame)

  return {
    ...stores,
    services,
    webSocket,
    getRecording,
    getJournal,
    sendFrame,
    getEntry: () => getJournal().entries[getRecording().sessionId],

    async startSession(fields) {
      const sessionId = getRecording().startSession({ ...SESSION_FIELDS, ...fields })
      await advanceTime(0)
      return sessionId
    },

    /** Sends `createFrame(timeMs)` after each `intervalMs`, for `durationMs`. */
    async streamFrames(createFrame, durationMs, intervalMs = 1000) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
        await advanceTime(intervalMs)
        sendFrame(createFrame(Date.now()))
      }
    },

    /** Kills the app with no chance to save, waits `downtimeMs`, and launches it on the same files. */
    relaunchApp(downtimeMs = 0) {
      const survivingFileSystem = fileSystem.simulateRestart()
      // Clearing the timers also resets the fake clock.
      const relaunchMs = Date.now() + downtimeMs
      jest.clearAllTimers()
      jest.setSystemTime(relaunchMs)
      return launchStores(survivingFileSystem, serviceOverrides)
    },
  }
}

/** The real stores, storage and receiver client, on a fake clock, file system and WebSocket. */
export async function launchRecording({ startUT = LAUNCH_UT, settings, services } = {}) {
  jest.useFakeTimers({ now: Date.parse(startUT) })
  const app = await launchStores(createMemoryFileSystem(), services)
  await app.settingsStore.getState().updateSettings({ receiverUrl: RECEIVER_URL, ...settings })
  return app
}
