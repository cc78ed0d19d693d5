import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location'

import { createLocation, FIX_TIMEOUT_MS } from '../../../services/device/location.js'

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}))

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  hasServicesEnabledAsync.mockResolvedValue(true)
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true })
})

test.each([
  [520, 520],
  [null, 0],
])('a fix with altitude %j gives a site with heightM %d', async (altitude, heightM) => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 48, longitude: 11, altitude } })
  expect(await createLocation().getCurrentSite()).toEqual({
    site: { latDeg: 48, lonDeg: 11, heightM },
  })
})

test('with location off, the permission is not requested', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false)
  expect(await createLocation().getCurrentSite()).toEqual({ errorCode: 'locationOff' })
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

test('with the permission denied, no fix is requested', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false })
  expect(await createLocation().getCurrentSite()).toEqual({ errorCode: 'permissionDenied' })
  expect(getCurrentPositionAsync).not.toHaveBeenCalled()
})

test('a fix that never arrives ends in a timeout', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
  const pendingResult = createLocation().getCurrentSite()
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS)
  expect(await pendingResult).toEqual({ errorCode: 'timeout' })
})
