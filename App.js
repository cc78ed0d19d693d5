import './global.css'
import './localization/i18n.js'

import { useFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { fontSources } from './components/fontSources.js'
import { StoresContext } from './hooks/useStores.js'
import { AppNavigator } from './screens/AppNavigator.js'
import { createStores, loadStores } from './stores/createStores.js'

const FILL_STYLE = { flex: 1 }

/** `services` holds every I/O adapter. `children` are drawn above the screens. */
export function App({ services, children }) {
  const [stores] = useState(() => createStores(services))
  const [areStoresLoaded, setAreStoresLoaded] = useState(false)
  const [areFontsLoaded, fontError] = useFonts(fontSources)
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null)

  useEffect(() => {
    const stopWatchingDevice = stores.deviceStore.getState().watchDevice()
    loadStores(stores).then(() => setAreStoresLoaded(true))
    return () => {
      stopWatchingDevice()
      stores.recordingStore.getState().dispose()
    }
  }, [stores])

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={FILL_STYLE}>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <AppNavigator>{children}</AppNavigator>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
