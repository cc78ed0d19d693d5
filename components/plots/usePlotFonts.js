import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFont } from '@shopify/react-native-skia'
import { useMemo } from 'react'

export const PLOT_FONT_SIZE = 11

/** Returns the Skia fonts `{ regular, semibold }`, or null until both have loaded. */
export function usePlotFonts() {
  const regular = useFont(Inter_400Regular, PLOT_FONT_SIZE)
  const semibold = useFont(Inter_600SemiBold, PLOT_FONT_SIZE)
  return useMemo(() => {
    if (!regular || !semibold) return null
    for (const font of [regular, semibold]) {
      // A picture is recorded in points and scaled when drawn, so advances must not be rounded.
      font.setSubpixel(true)
      font.setLinearMetrics(true)
    }
    return { regular, semibold }
  }, [regular, semibold])
}
