import { vars } from 'nativewind'
import { createContext, useContext, useMemo } from 'react'
import { View } from 'react-native'

import { getColorToken, themes } from './theme.js'

const ThemeContext = createContext(themes.standard)

function createColorVariables(colors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [`--${getColorToken(name)}`, color])
    )
  )
}

/** Supplies `theme` to useTheme, and to NativeWind classes as CSS variables. */
export function ThemeProvider({ theme, children }) {
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme])
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  )
}

export function useTheme() {
  return useContext(ThemeContext)
}
