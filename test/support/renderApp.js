import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { App } from '../../App.js'
import { createFakeReceiver, FAKE_RECEIVER_URL } from '../../dev/receiver/fakeReceiver.js'
import { useStores } from '../../hooks/useStores.js'
import { createStores, loadStores } from '../../stores/createStores.js'
import { createFakeLocation } from '../fakes/fakeLocation.js'
import { createFakeSolarSource } from '../fakes/fakeSolarSource.js'
import { createFakeWebSocket } from '../fakes/fakeWebSocket.js'
import { createMemoryFileSystem } from '../fakes/memoryFileSystem.js'

const DEFAULT_START_UT = '2026-07-01T12:00:00.000Z'

function createSubscribable() {
  const listeners = new Set()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
  }
}

function createServices(receiverScenario, overrides) {
  const clock = { getCurrentTime: () => Date.now() }
  const fakeReceiver = createFakeReceiver({
    ...clock,
    WebSocket: createFakeWebSocket().WebSocket,
    scenario: receiverScenario,
  })
  return {
    appState: createSubscribable(),
    clock,
    createReceiverClient: fakeReceiver.createClient,
    fakeReceiver,
    fileSystem: createMemoryFileSystem(),
    keepAwake: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    links: { openUrl: jest.fn() },
    localNetwork: { requestPermission: async () => true },
    location: createFakeLocation(),
    sharing: { shareFile: jest.fn(async () => {}) },
    solarSource: createFakeSolarSource(),
    systemMotion: createSubscribable(),
    ...overrides,
  }
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs))

/** Presses the button, tab or switch with this name, then lets the writes that it started finish. */
export async function pressControl(name) {
  await fireEvent.press(screen.getAllByRole(/button|tab|switch|radio|link/, { name }).at(-1))
  await advanceTime(0)
}

/** Two presses before React has rendered the effect of the first. */
export async function pressTwice(name) {
  const button = screen.getAllByRole('button', { name }).at(-1)
  await act(async () => {
    await fireEvent.press(button)
    await fireEvent.press(button)
  })
  await advanceTime(0)
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

async function launchApp(services) {
  let stores
  function StoresProbe() {
    stores = useStores()
    return null
  }
  await render(
    <App services={services}>
      <StoresProbe />
    </App>
  )
  await screen.findByText('Feedhorn')

  /** Kills the app with no chance to save, waits `downtimeMs`, and opens it on the same files. */
  async function relaunchApp(downtimeMs = 0) {
    const fileSystem = services.fileSystem.simulateRestart()
    await screen.unmount()
    jest.setSystemTime(Date.now() + downtimeMs)
    return launchApp({ ...services, fileSystem })
  }

  return { services, stores, relaunchApp }
}

/**
 * Renders the whole app on fakes and a fake clock, and waits for Home. `receiverScenario` sets the
 * fake receiver's address in Settings. `seedStores(stores)` fills the journal before the launch.
 */
export async function renderApp({
  startUT = DEFAULT_START_UT,
  receiverScenario,
  settings,
  seedStores,
  services: serviceOverrides,
} = {}) {
  jest.useFakeTimers({ now: Date.parse(startUT) })
  const services = createServices(receiverScenario, serviceOverrides)

  const stores = createStores(services)
  await loadStores(stores)
  const receiverUrl = receiverScenario ? FAKE_RECEIVER_URL : ''
  await stores.settingsStore.getState().updateSettings({ receiverUrl, ...settings })
  await seedStores?.(stores)
  await stores.journalStore.getState().flushWrites()
  stores.recordingStore.getState().dispose()

  return launchApp(services)
}
