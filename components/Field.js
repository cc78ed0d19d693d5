import { useState } from 'react'
import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { useIsLandscape } from '../hooks/useIsLandscape.js'
import { AppText } from './AppText.js'
import { useTheme } from './ThemeProvider.js'

const HIDDEN_STYLE = { display: 'none' }
const MULTILINE_MIN_HEIGHT = 112
// A focused note must fit above the keyboard. Beyond this height it scrolls to follow its caret.
const FOCUSED_MAX_HEIGHT = 176

export function FieldError({ children }) {
  if (!children) return null
  return (
    <AppText variant="small" color="danger" role="alert" className="px-1">
      {children}
    </AppText>
  )
}

/**
 * A labelled text field. `error` is shown below it; `hasError` only outlines it, for fields that
 * share one FieldError. Other props go to the TextInput.
 */
export function Field({
  label,
  error,
  hasError = Boolean(error),
  multiline = false,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const focusedMaxHeight = useIsLandscape() ? MULTILINE_MIN_HEIGHT : FOCUSED_MAX_HEIGHT
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline'

  return (
    <View className={`gap-2 ${className}`}>
      <View
        className={`overflow-hidden rounded-control border bg-card ${hasError ? 'border-danger' : validBorderClass}`}
      >
        <TextInput
          aria-label={label}
          multiline={multiline}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.3}
          placeholderTextColor={colors.secondary}
          underlineStyle={HIDDEN_STYLE}
          style={{ backgroundColor: colors.card, paddingHorizontal: 12, fontSize: 16 }}
          contentStyle={{
            paddingTop: multiline ? 28 : 22,
            paddingBottom: multiline ? 12 : 2,
            minHeight: multiline ? MULTILINE_MIN_HEIGHT : 56,
            maxHeight: isFocused ? focusedMaxHeight : undefined,
          }}
          onFocus={() => {
            setIsFocused(true)
            onFocus?.()
          }}
          onBlur={() => {
            setIsFocused(false)
            onBlur?.()
          }}
          {...inputProps}
        />
        <View className="pointer-events-none absolute left-0 right-0 top-0 bg-card px-3 pt-2">
          <AppText
            variant="caption"
            color={hasError ? 'danger' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            aria-hidden
          >
            {label}
          </AppText>
        </View>
      </View>
      <FieldError>{error}</FieldError>
    </View>
  )
}
