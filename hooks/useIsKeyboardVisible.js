import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

// KeyboardAvoidingView resizes on the "will" events on iOS. Android sends only the "did" events.
const VISIBILITY_BY_EVENT_NAME = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
}

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible())
  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT_NAME).map(([eventName, visibility]) =>
      Keyboard.addListener(eventName, () => setIsVisible(visibility))
    )
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isVisible
}
