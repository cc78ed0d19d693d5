import { act, screen } from '@testing-library/react-native'

import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp.js'
import { readLatestSession, startOrionSession, stopSession } from '../support/sessionSteps.js'

test('acceptance check 2: the Hydrogen Survey preset opens Live on 1400–1440 MHz and stores raDeg', async () => {
  const app = await renderApp()

  await startOrionSession()

  expect(screen.getByRole('button', { name: 'Mark Event' })).toBeOnTheScreen()
  const { stores } = await app.relaunchApp()
  const session = await act(() => readLatestSession(stores))
  expect(session).toMatchObject({ minMHz: 1400, maxMHz: 1440, presetKind: 'hydrogen' })
  expect(session.raDeg).toBeCloseTo(83.82, 2)
})

test('acceptance check 3: a declination of +95:00:00 shows an error and disables Start', async () => {
  await renderApp()
  await pressControl('New session')
  await pressControl('Solar')

  await typeText('Dec (J2000)', '+95:00:00')

  expect(screen.getByText('Declination must be between −90° and +90°.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
})

test('acceptance check 4: a span from 900 to 800 MHz shows an error and blocks Start', async () => {
  await renderApp()
  await pressControl('New session')
  await pressControl('Solar')

  await typeText('Min MHz', '900')
  await typeText('Max MHz', '800')

  expect(screen.getByText('Min must be lower than max.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
})

test('acceptance check 5: a spike at 1420.4 MHz gives a hydrogen candidate, one anomaly and the peak', async () => {
  await renderApp({ receiverScenario: 'spike' })
  await startOrionSession()

  await advanceTime(3000)

  expect(screen.getByLabelText(/^H I · 1420\.400 MHz/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Anomalies 1 over 6 dB')).toBeOnTheScreen()
  expect(screen.getByLabelText('Peak 1420.400 MHz −60.0 dB')).toBeOnTheScreen()
})

test('acceptance check 6: 120 s of recording and a pause of 60 s give 120 active seconds', async () => {
  const { stores } = await renderApp()
  await startOrionSession()
  await advanceTime(120_000)

  await pressControl('Pause')
  await advanceTime(60_000)
  await pressControl('Resume')
  await stopSession()

  const session = await readLatestSession(stores)
  expect(session.activeSeconds).toBeCloseTo(120, 0)
  expect(Date.parse(session.endUT) - Date.parse(session.startUT)).toBe(180_000)
})

test('acceptance check 7: a marked event appears in Session Detail with its UT time', async () => {
  await renderApp()
  await startOrionSession()
  jest.setSystemTime(Date.parse('2026-07-01T12:00:42Z'))

  await pressControl('Mark Event')
  await advanceTime(9000)
  await typeText('Label (optional)', 'burst')
  await pressControl('Done')
  await stopSession()

  expect(screen.getByRole('button', { name: /burst/ })).toHaveTextContent(/12:00:42 UT/)
})

test('acceptance check 8: weather notes survive a force-quit', async () => {
  const app = await renderApp()
  await startOrionSession()
  await stopSession()
  await pressControl('Weather')

  await typeText('Weather notes', 'Clear, −3 °C')
  await app.relaunchApp()

  await pressControl(/Hydrogen Survey/)
  await pressControl('Weather')
  expect(screen.getByLabelText('Weather notes')).toHaveDisplayValue('Clear, −3 °C')
})
