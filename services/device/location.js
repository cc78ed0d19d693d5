import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location'

// A first satellite fix without a network can take half a minute.
export const FIX_TIMEOUT_MS = 45_000

// High accuracy uses satellites, which work at a site without a network. The settings dialog would
// ask the observer to turn on Google's network location.
const FIX_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false }

async function readFix() {
  const { coords } = await getCurrentPositionAsync(FIX_OPTIONS)
  return {
    site: { latDeg: coords.latitude, lonDeg: coords.longitude, heightM: coords.altitude ?? 0 },
  }
}

async function readFixWithTimeout() {
  let timer
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS, { errorCode: 'timeout' })
  })
  try {
    return await Promise.race([readFix(), timeout])
  } finally {
    clearTimeout(timer)
  }
}

export function createLocation() {
  return {
    /**
     * Takes one foreground fix. Resolves to `{ site }`, or to `{ errorCode }` with 'locationOff',
     * 'permissionDenied' or 'timeout'. Rejects when the system reports that it has no fix.
     */
    async getCurrentSite() {
      // iOS reports the permission as denied while location is off, so this check comes first.
      if (!(await hasServicesEnabledAsync())) return { errorCode: 'locationOff' }
      const { granted } = await requestForegroundPermissionsAsync()
      return granted ? readFixWithTimeout() : { errorCode: 'permissionDenied' }
    },
  }
}
