import { useEffect, useEffectEvent, useRef } from 'react'
import { Keyboard, ScrollView, TextInput, View } from 'react-native'

const FIELD_MARGIN = 16

/** A ScrollView that keeps its focused field in view when the keyboard opens or the field grows. */
export function FormScrollView({ contentClassName, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)
  const viewportHeightRef = useRef(0)
  const scrollOffsetRef = useRef(0)
  const revealedHeightRef = useRef(0)

  function measureFocusedField(onMeasure) {
    if (!Keyboard.isVisible()) return
    // measureLayout reports nothing for a field outside contentRef, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (left, top, width, height) => onMeasure({ top, height })
    )
  }

  function revealField({ top, height }) {
    revealedHeightRef.current = height
    const y = top + height + FIELD_MARGIN - viewportHeightRef.current
    if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false })
  }

  // Other content changes size too, and the observer may have scrolled away from the field.
  function revealResizedField(field) {
    if (field.height !== revealedHeightRef.current) revealField(field)
  }

  function handleLayout({ nativeEvent: { layout } }) {
    viewportHeightRef.current = layout.height
    measureFocusedField(revealField)
  }

  // On iOS the layout changes before Keyboard.isVisible() does; on Android, after.
  const handleKeyboardShown = useEffectEvent(() => measureFocusedField(revealField))
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown())
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="form-scroll-view"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onContentSizeChange={() => measureFocusedField(revealResizedField)}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  )
}
