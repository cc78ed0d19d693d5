import { useRef } from 'react'
import { Keyboard, ScrollView, TextInput, View } from 'react-native'

const FIELD_MARGIN = 16

/** A ScrollView that keeps its focused field in view when the keyboard takes away its height. */
export function FormScrollView({ contentClassName, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)

  function revealFocusedField({ nativeEvent: { layout } }) {
    if (!Keyboard.isVisible()) return
    // measureLayout reports nothing for a field outside contentRef, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (left, top, width, height) => {
        const y = Math.max(0, top + height + FIELD_MARGIN - layout.height)
        scrollViewRef.current?.scrollTo({ y, animated: false })
      }
    )
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onLayout={revealFocusedField}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  )
}
