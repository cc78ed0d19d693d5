import Animated from 'react-native-reanimated'

import { useReducedMotion } from '../hooks/useReducedMotion.js'

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: '250ms',
}

export function FadeInView({ children }) {
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View cssInterop={false} style={isMotionReduced ? undefined : FADE_ANIMATION}>
      {children}
    </Animated.View>
  )
}
