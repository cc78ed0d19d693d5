import { act, screen } from '@testing-library/react-native'

import { SESSION_FIELDS } from '../support/launchRecording.js'
import { advanceTime, pressControl, renderApp } from '../support/renderApp.js'

async function openSheetInNewSession(stores) {
  await act(() => stores.recordingStore.getState().startSession(SESSION_FIELDS))
  await advanceTime(1000)
  await pressControl(/Orion/)
  await pressControl('Reference')
}

async function captureReference() {
  const { stores } = await renderApp({
    receiverScenario: 'hydrogen',
    settings: { reduceMotion: true },
  })
  await openSheetInNewSession(stores)
  await pressControl('Capture a reference')
  await pressControl('Capture')
  await advanceTime(2000)
  await pressControl('Finish now')
  return { stores, getRecording: stores.recordingStore.getState }
}

async function returnToTarget() {
  await advanceTime(1000)
  await pressControl('Back on target')
}

test('the guided flow captures a reference and closes when the dish is back', async () => {
  const { getRecording } = await captureReference()
  expect(screen.getByText('Reference captured')).toBeOnTheScreen()
  await returnToTarget()
  expect(screen.queryByText('Point back at your target')).toBeNull()
  expect(getRecording().source.getReference()).not.toBeNull()
})

test('a double tap on Finish now does not resume recording', async () => {
  const { getRecording } = await captureReference()
  await pressControl('Back on target')
  expect(getRecording().referenceCapture.step).toBe('returning')
})

test('a removed reference is offered with its age, and applied on request', async () => {
  const { getRecording } = await captureReference()
  await returnToTarget()
  jest.setSystemTime(Date.now() + 25 * 60_000)
  await pressControl('Reference')
  await pressControl('Remove')
  expect(screen.getByText(/Captured 25 min ago/)).toBeOnTheScreen()
  expect(getRecording().reference).toBeNull()
  await pressControl('Use it')
  expect(screen.getByText('Reference in use')).toBeOnTheScreen()
})
