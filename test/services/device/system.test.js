import { AppState, PermissionsAndroid, Platform } from 'react-native'

import { appState, localNetwork } from '../../../services/device/system.js'

function mockAndroid(apiLevel, permissionResult) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permissionResult)
}

afterEach(() => jest.restoreAllMocks())

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('on Android 17 the local network answer "%s" gives %p', async (permissionResult, expected) => {
  const request = mockAndroid(37, permissionResult)

  expect(await localNetwork.requestPermission()).toBe(expected)
  expect(request).toHaveBeenCalledWith('android.permission.ACCESS_LOCAL_NETWORK')
})

test('before Android 17 the local network needs no permission', async () => {
  mockAndroid(36, 'denied')

  expect(await localNetwork.requestPermission()).toBe(true)
})

test('appState reports the background and the foreground, but not "inactive"', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener')
  const listener = jest.fn()
  appState.subscribe(listener)
  const [, emitState] = addEventListener.mock.lastCall

  for (const state of ['inactive', 'background', 'active']) emitState(state)

  expect(listener.mock.calls).toEqual([[false], [true]])
})
