import { DarkTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme } from 'react-native-paper'

import { fontFamilies } from './theme.js'

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
})

export function createPaperTheme(colors, isMotionReduced) {
  return {
    ...MD3DarkTheme,
    fonts: paperFonts,
    animation: { ...MD3DarkTheme.animation, scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...MD3DarkTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentText,
      secondary: colors.secondary,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.primary,
      surface: colors.card,
      onSurface: colors.primary,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.secondary,
      onSurfaceDisabled: colors.secondary,
      inverseSurface: colors.raised,
      inverseOnSurface: colors.primary,
      inversePrimary: colors.accentText,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  }
}

export function createNavigationTheme(colors) {
  return {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
  }
}
