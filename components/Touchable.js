import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { useState } from 'react'
import { Pressable } from 'react-native'

import { useReducedMotion } from '../hooks/useReducedMotion.js'

const DIMMED_STYLE = { opacity: 0.7 }
const DIPPED_STYLE = { opacity: 0.8, transform: [{ scale: 0.975 }] }

/** The base of every pressable control. It dips while pressed, or only dims with `isFlat`. */
export function Touchable({ onPress, hasHaptics = false, isFlat = false, style, ...props }) {
  const [isPressed, setIsPressed] = useState(false)
  const isMotionReduced = useReducedMotion()
  const pressedStyle = isFlat || isMotionReduced ? DIMMED_STYLE : DIPPED_STYLE

  function handlePress() {
    if (hasHaptics) impactAsync(ImpactFeedbackStyle.Medium)
    return onPress()
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle]}
      {...props}
    />
  )
}
