import { StatusBar } from 'expo-status-bar'

import { useSettingsStore } from '../hooks/useStores.js'
import { themes } from './theme.js'
import { ThemeProvider } from './ThemeProvider.js'

/** Applies the theme that is chosen in Settings. */
export function AppTheme({ children }) {
  const hasNightVision = useSettingsStore((state) => state.settings.nightVision)
  return (
    <ThemeProvider theme={hasNightVision ? themes.night : themes.standard}>
      {/* The system draws the status bar in white, which night vision must not show. */}
      <StatusBar style="light" hidden={hasNightVision} />
      {children}
    </ThemeProvider>
  )
}
