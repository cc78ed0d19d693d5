import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useReducedMotion } from '../hooks/useReducedMotion.js'
import { useTheme } from './ThemeProvider.js'

const HALO_STYLE = { position: 'absolute', width: 16, height: 16, borderRadius: 8, opacity: 0.25 }
const HALO_ANIMATION = {
  animationName: { from: { opacity: 0.4 }, to: { opacity: 0.05 } },
  animationDuration: '1s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
}

/** A dot in a theme colour, whose halo pulses while `isActive`. */
export function StatusLight({ color, isActive }) {
  const backgroundColor = useTheme().colors[color]
  const isMotionReduced = useReducedMotion()
  const isAnimated = isActive && !isMotionReduced
  return (
    <View className="h-4 w-4 items-center justify-center" aria-hidden>
      <Animated.View
        cssInterop={false}
        style={[HALO_STYLE, { backgroundColor }, isAnimated && HALO_ANIMATION]}
      />
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor }} />
    </View>
  )
}
