import { act, fireEvent, screen } from '@testing-library/react-native'

import { createTargetRecord } from '../fixtures/journalRecords.js'
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp.js'

const OWN_BAND = { id: 'close-up', name: 'Close-up', minMHz: 1419, maxMHz: 1422 }

async function openSettings(options) {
  const app = await renderApp(options)
  await pressControl('Settings')
  return app
}

async function openBands(options) {
  const app = await openSettings(options)
  await pressControl(/Default band/)
  return app
}

const getSettings = ({ stores }) => stores.settingsStore.getState().settings
const getSlider = () => screen.getByTestId('threshold-slider', { includeHiddenElements: true })

function adjustThreshold(actionName) {
  const row = screen.getByRole('slider', { name: 'Anomaly threshold' })
  return fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } })
}

describe('Settings', () => {
  test('shows the receiver address and the site', async () => {
    await openSettings({
      receiverScenario: 'silent',
      settings: { site: { latDeg: 48.15, lonDeg: 11.61, heightM: 520 } },
    })

    expect(screen.getByRole('button', { name: /Address/ })).toHaveTextContent(/demo-dish.test:8765/)
    expect(screen.getByRole('button', { name: /Site/ })).toHaveTextContent(/48.15° N, 11.61° E/)
  })

  test('a drag shows the threshold without saving it', async () => {
    const app = await openSettings()

    await fireEvent(getSlider(), 'valueChange', 14)

    expect(screen.getByText('14 dB')).toBeOnTheScreen()
    expect(getSettings(app).anomalyThresholdDb).toBe(6)
  })

  test('the threshold at the end of a drag survives a relaunch', async () => {
    const app = await openSettings()

    await fireEvent(getSlider(), 'slidingComplete', 12)
    await advanceTime(0)

    expect(getSettings(await app.relaunchApp()).anomalyThresholdDb).toBe(12)
  })

  test.each([
    ['increment', 6, 7],
    ['increment', 30, 30],
    ['decrement', 1, 1],
  ])(
    'the %s action takes the threshold from %d to %d',
    async (actionName, initialDb, expectedDb) => {
      const app = await openSettings({ settings: { anomalyThresholdDb: initialDb } })

      await adjustThreshold(actionName)

      expect(getSettings(app).anomalyThresholdDb).toBe(expectedDb)
    }
  )

  test.each([
    [/Reduce Motion/, 'reduceMotion'],
    [/Night vision/, 'nightVision'],
  ])('the %s switch turns on %s', async (name, settingName) => {
    const app = await openSettings()

    await pressControl(name)

    expect(screen.getByRole('switch', { name })).toBeChecked()
    expect(getSettings(app)[settingName]).toBe(true)
  })

  test('Reduce Motion is locked on, with the reason, while the system setting is on', async () => {
    const { services } = await openSettings()

    await act(() => services.systemMotion.emitValue(true))

    const row = screen.getByRole('switch', { name: /Reduce Motion/ })
    expect(row).toBeChecked()
    expect(row).toBeDisabled()
    expect(row).toHaveTextContent(/Turned on in your phone’s settings/)
  })

  test('an ignored frequency can be removed', async () => {
    await openSettings({
      seedStores: ({ libraryStore }) =>
        libraryStore.getState().addMask({ centerMHz: 1420.004, widthMHz: 0.03 }),
    })
    await pressControl(/Ignored frequencies/)

    await pressControl('Stop ignoring 1420.004 MHz')
    await pressControl('Close')

    expect(screen.getByRole('button', { name: /Ignored frequencies/ })).toHaveTextContent(/None/)
  })
})

describe('Default band', () => {
  const OWN_DEFAULT_OPTIONS = {
    settings: { defaultBandId: OWN_BAND.id },
    seedStores({ libraryStore }) {
      libraryStore.getState().saveBand(OWN_BAND)
      libraryStore.getState().saveTarget(createTargetRecord({ defaultBandId: OWN_BAND.id }))
    },
  }

  test('a new session starts with the chosen band', async () => {
    await openBands()

    await pressControl('Solar Broadband')
    await pressControl('Back')
    await pressControl('Home')
    await pressControl('New session')

    expect(screen.getByLabelText('Min MHz')).toHaveDisplayValue('100')
    expect(screen.getByLabelText('Max MHz')).toHaveDisplayValue('1500')
  })

  test('a band is added from a name and a typed span', async () => {
    await openBands()
    await pressControl('Add a band')

    await typeText('Band name', 'Close-up')
    await typeText('Min MHz', '1419,5')
    await typeText('Max MHz', '1422')
    await pressControl('Save band')

    expect(screen.getByRole('radio', { name: 'Close-up' })).toHaveTextContent(/1419.5–1422 MHz/)
  })

  test('the confirmation names the defaults that a deletion changes', async () => {
    await openBands(OWN_DEFAULT_OPTIONS)

    await pressControl('Delete Close-up')

    expect(screen.getByText(/Hydrogen becomes your default band. 1 saved target/)).toBeOnTheScreen()
  })

  test('a cancelled deletion keeps the band', async () => {
    await openBands(OWN_DEFAULT_OPTIONS)

    await pressControl('Delete Close-up')
    await pressControl('Cancel')

    expect(screen.getByRole('radio', { name: 'Close-up' })).toBeChecked()
  })

  test('deleting a band leaves no default that refers to it', async () => {
    const { stores } = await openBands(OWN_DEFAULT_OPTIONS)

    await pressControl('Delete Close-up')
    await pressControl('Delete')

    expect(screen.queryByRole('radio', { name: 'Close-up' })).toBeNull()
    expect(screen.getByRole('radio', { name: 'Hydrogen' })).toBeChecked()
    expect(stores.libraryStore.getState().targets[0].defaultBandId).toBeNull()
  })
})
