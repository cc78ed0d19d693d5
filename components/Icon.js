import { Ionicons } from '@react-native-vector-icons/ionicons'

import { useTheme } from './ThemeProvider.js'

/** A decorative Ionicons glyph. `color` names a theme colour. */
export function Icon({ name, size = 20, color = 'primary' }) {
  const { colors } = useTheme()
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
}
