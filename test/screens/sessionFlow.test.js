import { screen } from '@testing-library/react-native'

import { MUNICH_SITE } from '../fakes/fakeLocation.js'
import { createSessionRecord } from '../fixtures/journalRecords.js'
import { advanceTime, pressControl, pressTwice, renderApp, typeText } from '../support/renderApp.js'
import {
  fillOrionForm,
  readLatestSession,
  startOrionSession,
  stopSession,
} from '../support/sessionSteps.js'

function renderWithSession(fields, options) {
  return renderApp({
    seedStores: ({ journalStore }) =>
      journalStore.getState().createSession(createSessionRecord(fields)),
    ...options,
  })
}

describe('New Session', () => {
  test('the Planetary preset shows the Jupiter warning', async () => {
    await renderApp()
    await pressControl('New session')

    await pressControl('Planetary')

    expect(screen.getByText('Below analyzer range; displaying 100–120 MHz')).toBeOnTheScreen()
  })

  test('a double tap on Start creates one session', async () => {
    const { stores } = await renderApp()
    await fillOrionForm()

    await pressTwice('Start')

    expect(stores.journalStore.getState().summaries).toHaveLength(1)
  })

  test('Back asks before it discards typed coordinates', async () => {
    await renderApp()
    await fillOrionForm()

    await pressControl('Back')
    await pressControl('Keep editing')

    expect(screen.getByLabelText('RA (J2000)')).toHaveDisplayValue('05:35:17')
  })

  test('Back asks nothing once the typed name and coordinates are saved as a target', async () => {
    await renderApp()
    await fillOrionForm()
    await typeText('Name', 'Orion')
    await pressControl('Save as target')

    await pressControl('Back')

    expect(screen.getByText('Recent sessions')).toBeOnTheScreen()
  })

  test('a typed target that is saved is linked to the session', async () => {
    const { stores } = await renderApp()
    await fillOrionForm()

    await pressControl('Save as target')
    await pressControl('Start')

    const [target] = stores.libraryStore.getState().targets
    expect((await readLatestSession(stores)).targetId).toBe(target.id)
  })

  test('a typed span cannot be saved under the name of another band', async () => {
    await renderApp()
    await pressControl('New session')
    await typeText('Min MHz', '1419')
    await pressControl('Save as band')

    await typeText('Band name', 'hydrogen ')
    await pressControl('Save band')

    expect(screen.getByText('Another band already has this name.')).toBeOnTheScreen()
  })

  test('the equipment notes of the previous session are copied on request', async () => {
    const { stores } = await renderWithSession({ equipmentNotes: '1.2 m dish, SAWbird' })
    await fillOrionForm()

    await pressControl('Same as last time')
    await pressControl('Start')

    expect((await readLatestSession(stores)).equipmentNotes).toBe('1.2 m dish, SAWbird')
  })

  test('the session stores the site that it was recorded at', async () => {
    const { stores } = await renderApp({ settings: { site: MUNICH_SITE } })

    await startOrionSession()

    expect((await readLatestSession(stores)).site).toEqual(MUNICH_SITE)
  })
})

describe('Connect a receiver', () => {
  test('an address typed with spaces and capitals is stored, and its stream is shown', async () => {
    const { stores } = await renderApp()
    await pressControl('Connect a receiver')

    await typeText('Address', ' Demo-Dish.test ')
    await pressControl('Connect')
    await advanceTime(1000)

    expect(stores.settingsStore.getState().settings.receiverUrl).toBe('ws://demo-dish.test:8765')
    expect(screen.getByText(/^Sending 1419.*1421.* MHz$/)).toBeOnTheScreen()
  })
})

describe('Live', () => {
  test('without a receiver it offers to connect one', async () => {
    await renderApp()

    await startOrionSession()

    expect(screen.getByRole('button', { name: 'Connect a receiver' })).toBeOnTheScreen()
  })

  test('a refused connection shows the waiting state, and Reconnect recovers', async () => {
    const { services } = await renderApp({ receiverScenario: 'refused' })
    await startOrionSession()
    expect(screen.getByText('Waiting for receiver…')).toBeOnTheScreen()

    services.fakeReceiver.setScenario('spike')
    await pressControl('Reconnect')
    await advanceTime(1000)

    expect(screen.getByLabelText('Peak 1420.400 MHz −60.0 dB')).toBeOnTheScreen()
  })

  test('frames outside the span name both ranges', async () => {
    await renderApp({ receiverScenario: 'spike' })
    await pressControl('New session')
    await pressControl('Planetary')

    await pressControl('Start')
    await advanceTime(1000)

    expect(screen.getByText(/sends 1400–1440 MHz.*covers 100–120 MHz/)).toBeOnTheScreen()
  })

  test('the title opens the rise, transit and set of the target', async () => {
    await renderApp({ settings: { site: MUNICH_SITE } })
    await startOrionSession()

    await pressControl(/El \d+° · Az \d+°/)

    expect(screen.getByText(/^Rose 04:\d\d, sets 15:\d\d UT/)).toBeOnTheScreen()
  })

  test('an open sheet hides the screen behind it from screen readers', async () => {
    await renderApp()
    await startOrionSession()

    await pressControl('Notes')

    expect(screen.queryByRole('button', { name: 'Mark Event' })).toBeNull()
  })

  test('Stop alone does not end the session', async () => {
    const { stores } = await renderApp()
    await startOrionSession()

    await pressControl('Stop')

    expect((await readLatestSession(stores)).status).toBe('recording')
  })

  test('a double tap on Stop session completes it once and opens Session Detail', async () => {
    const { stores } = await renderApp()
    await startOrionSession()
    await pressControl('Stop')

    await pressTwice('Stop session')

    expect((await readLatestSession(stores)).status).toBe('completed')
    expect(screen.getAllByText('Candidates and events', { hidden: true })).toHaveLength(1)
  })

  test('a double tap on Mark Event marks one event', async () => {
    const { stores } = await renderApp()
    await startOrionSession()

    await pressTwice('Mark Event')

    expect(stores.journalStore.getState().summaries[0].eventCount).toBe(1)
  })

  test('after a kill, Home leads back to the paused session with its notes', async () => {
    const app = await renderApp()
    await startOrionSession()
    await pressControl('Notes')
    await typeText('Observation notes', 'Feed loose')

    await app.relaunchApp(3_600_000)
    await pressControl('Return to Hydrogen Survey')
    expect(screen.getByLabelText('Paused 00:00')).toBeOnTheScreen()
    await pressControl('Notes')

    expect(screen.getByLabelText('Observation notes')).toHaveDisplayValue('Feed loose')
  })
})

describe('Session Detail', () => {
  test('it shows the spectrum that was recorded up to Stop', async () => {
    await renderApp({ receiverScenario: 'spike' })
    await startOrionSession()
    await advanceTime(1000)

    await stopSession()

    expect(screen.getByRole('tab', { name: 'Peak hold' })).toBeSelected()
  })

  test('edited coordinates change the Galactic coordinates', async () => {
    await renderWithSession()
    await pressControl(/Cygnus A/)
    await pressControl('Edit metadata')

    await typeText('RA (J2000)', '17:45:37.2')
    await typeText('Dec (J2000)', '-28:56:10')
    await pressControl('Save')

    expect(screen.getByText('ℓ 0.0° · b 0.0°')).toBeOnTheScreen()
  })

  test('a double tap on Delete removes the session and its files, and returns to Home', async () => {
    const { services } = await renderWithSession()
    await pressControl(/Cygnus A/)
    await pressControl('Delete session')

    await pressTwice('Delete')

    expect(screen.getByText('No sessions yet — start your first observation.')).toBeOnTheScreen()
    expect(services.fileSystem.listPaths().filter((path) => path.includes('session1'))).toEqual([])
  })
})
