import './global.css'
import './localization/i18n.js'

import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { AppTheme } from './components/AppTheme.js'
import { FailureScreen } from './components/FailureScreen.js'
import { fontSources } from './components/fontSources.js'
import { useSingleFlight } from './hooks/useSingleFlight.js'
import { StoresContext } from './hooks/useStores.js'
import { AppNavigator } from './screens/AppNavigator.js'
import { createStores, loadStores } from './stores/createStores.js'

const FILL_STYLE = { flex: 1 }

/** Resolves to 'loaded' or 'failed'. */
async function tryLoadStores(stores) {
  try {
    await loadStores(stores)
    return 'loaded'
  } catch (error) {
    console.warn('loadStores failed', error)
    return 'failed'
  }
}

/** `services` holds every I/O adapter. `children` are drawn above the screens. */
export function App({ services, children }) {
  const [stores] = useState(() => createStores(services))
  const [loadStatus, setLoadStatus] = useState('loading')
  const [areFontsLoaded, fontError] = useFonts(fontSources)
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    const stopWatchingDevice = stores.deviceStore.getState().watchDevice()
    tryLoadStores(stores).then(setLoadStatus)
    return () => {
      stopWatchingDevice()
      stores.recordingStore.getState().dispose()
    }
  }, [stores])

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  const [retryLoad, isRetrying] = useSingleFlight(() => tryLoadStores(stores).then(setLoadStatus))

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={FILL_STYLE}>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <AppTheme>
            {loadStatus === 'loaded' ? (
              <AppNavigator>{children}</AppNavigator>
            ) : (
              <FailureScreen keyPrefix="loadFailure" isBusy={isRetrying} onAction={retryLoad} />
            )}
          </AppTheme>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
