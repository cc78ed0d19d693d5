import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AccessibilityInfo, AppState, Linking, PermissionsAndroid, Platform } from 'react-native'

const KEEP_AWAKE_TAG = 'recording'
// Android 17 introduced ACCESS_LOCAL_NETWORK. Earlier versions report it as denied.
const LOCAL_NETWORK_API_LEVEL = 37

export const clock = { getCurrentTime: () => Date.now() }

export const links = { openUrl: (url) => Linking.openURL(url) }

export const keepAwake = {
  acquireLock: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  releaseLock: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
}

export const appState = {
  /** The iOS state "inactive" (Control Centre, a permission prompt) still counts as active. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
}

export const systemMotion = {
  subscribe(listener) {
    AccessibilityInfo.isReduceMotionEnabled().then(listener)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener)
    return () => subscription.remove()
  },
}

export const localNetwork = {
  /** iOS asks by itself on the first connection, and does not report the answer. */
  async requestPermission() {
    if (Platform.OS !== 'android' || Platform.Version < LOCAL_NETWORK_API_LEVEL) return true
    const result = await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK
    )
    return result === PermissionsAndroid.RESULTS.GRANTED
  },
}
