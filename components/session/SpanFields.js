import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { parseSpan } from '../../domain/journal/span.js'
import { Field, FieldError } from '../Field.js'

const LABEL_KEYS = ['span.min', 'span.max']

/** The Min and Max MHz fields with their error. `texts` is `[minText, maxText]`. */
export function SpanFields({ texts, onChange, isRequiredShown = false }) {
  const { t } = useTranslation('newSession')
  const { errorCode, invalidFlags } = parseSpan(texts)
  const isErrorShown = errorCode === 'empty' ? isRequiredShown : errorCode !== undefined

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {LABEL_KEYS.map((labelKey, index) => (
          <Field
            key={labelKey}
            label={t(labelKey)}
            value={texts[index]}
            hasError={isErrorShown && invalidFlags[index]}
            onChangeText={(text) => onChange(index === 0 ? [text, texts[1]] : [texts[0], text])}
            inputMode="decimal"
            returnKeyType="done"
            className="flex-1"
          />
        ))}
      </View>
      <FieldError>{isErrorShown && t(`span.errors.${errorCode}`)}</FieldError>
    </View>
  )
}
