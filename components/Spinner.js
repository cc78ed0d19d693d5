import { ActivityIndicator } from 'react-native'

import { useReducedMotion } from '../hooks/useReducedMotion.js'
import { Icon } from './Icon.js'
import { useTheme } from './ThemeProvider.js'

export function Spinner({ color = 'accent' }) {
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  if (isMotionReduced) return <Icon name="hourglass-outline" color={color} />
  return <ActivityIndicator color={colors[color]} aria-hidden />
}
