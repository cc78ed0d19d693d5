import { registerRootComponent } from 'expo'
import { lazy, Suspense } from 'react'
import { LogBox } from 'react-native'

// NativeWind registers this component at load; the app does not use it.
LogBox.ignoreLogs(['ImageBackground is deprecated'])

// In the browser, Skia reads globalThis.CanvasKit when its module is evaluated, so the app is
// required only after that is set. A phone has no CanvasKitInit and needs none.
const DevApp = lazy(async () => {
  globalThis.CanvasKit = await globalThis.CanvasKitInit?.()
  return { default: require('./DevApp.js').DevApp }
})

registerRootComponent(function Root() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  )
})
