import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { COORDINATE_PAIRS, splitCoordinatePair } from '../../domain/sky/coordinatePairs.js'
import { Field, FieldError } from '../Field.js'

// Number pads lack ":", "−" and letters. These keyboards show digits first and reach every character.
export const ANGLE_INPUT_PROPS = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'visible-password' }),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
}

// "05:" is on its way to a valid angle, so a format error waits for a pause in typing.
export const TYPING_PAUSE_MS = 1200

/** Returns the message to show for one field's `text`, and the handlers that decide when. */
function useAngleError(text, parseText, isRequiredShown) {
  const { t } = useTranslation('sky')
  const [isFocused, setIsFocused] = useState(false)
  const [wasVisited, setWasVisited] = useState(false)
  const [settledText, setSettledText] = useState(text)

  useEffect(() => {
    if (text === settledText) return undefined
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text, settledText])

  const { errorCode } = parseText(text)
  const isTyping = isFocused && text !== settledText
  const isErrorShown =
    text.trim() === ''
      ? isRequiredShown || (wasVisited && !isFocused)
      : !isTyping || errorCode?.endsWith('Range')
  return {
    message: errorCode && isErrorShown ? t(`errors.${errorCode}`) : null,
    onFocus: () => setIsFocused(true),
    onBlur() {
      setIsFocused(false)
      setWasVisited(true)
    },
  }
}

/**
 * Two fields side by side with their errors below. `kind` is 'equatorial', 'horizontal' or
 * 'geographic'; `texts` and the argument of `onChange` are arrays of the two texts. An empty field
 * is reported once it has been visited, or at once with `isRequiredShown`.
 */
export function CoordinateFields({ kind, texts, onChange, isRequiredShown = false }) {
  const { t } = useTranslation('sky')
  const secondFieldRef = useRef(null)
  const [first, second] = COORDINATE_PAIRS[kind]
  const firstError = useAngleError(texts[0], first.parseText, isRequiredShown)
  const secondError = useAngleError(texts[1], second.parseText, isRequiredShown)

  function changeFirstText(text) {
    // Only a paste is split: splitting at a keystroke would move text away from the caret.
    const isPasted = Math.abs(text.length - texts[0].length) > 1
    onChange((isPasted && splitCoordinatePair(kind, text)) || [text, texts[1]])
  }

  const getFieldProps = ({ key }, { message, onFocus, onBlur }) => ({
    ...ANGLE_INPUT_PROPS,
    label: t(`fields.${key}.label`),
    placeholder: t(`fields.${key}.placeholder`),
    hasError: message !== null,
    className: 'flex-1',
    onFocus,
    onBlur,
  })

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Field
          {...getFieldProps(first, firstError)}
          value={texts[0]}
          onChangeText={changeFirstText}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => secondFieldRef.current.focus()}
        />
        <Field
          {...getFieldProps(second, secondError)}
          ref={secondFieldRef}
          value={texts[1]}
          onChangeText={(text) => onChange([texts[0], text])}
          returnKeyType="done"
        />
      </View>
      <FieldError>{firstError.message}</FieldError>
      <FieldError>{secondError.message}</FieldError>
    </View>
  )
}
