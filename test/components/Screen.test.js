import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { renderApp } from '../support/renderApp.js'

const KEYBOARD_EVENT = { endCoordinates: { screenY: 500, height: 344 } }

test.each([
  ['keyboardWillShow', 'keyboardWillHide'],
  ['keyboardDidShow', 'keyboardDidHide'],
])('the navigation bar is hidden from %s to %s', async (showEventName, hideEventName) => {
  await renderApp()

  await act(async () => DeviceEventEmitter.emit(showEventName, KEYBOARD_EVENT))
  expect(screen.queryByRole('tab', { name: 'Journal' })).toBeNull()

  await act(async () => DeviceEventEmitter.emit(hideEventName, KEYBOARD_EVENT))
  expect(screen.getByRole('tab', { name: 'Journal' })).toBeOnTheScreen()
})
