import { View } from 'react-native'

import { AppText } from './AppText.js'

/** A labelled figure, read as one item by a screen reader. A null `value` shows a dash. */
export function Readout({ label, value, unit, caption, isCompact = false, className = '' }) {
  const hasValue = value !== null
  const valueText = hasValue ? value : '—'
  return (
    <View
      accessible
      aria-label={[label, valueText, hasValue && unit, caption].filter(Boolean).join(' ')}
      className={`gap-0.5 ${className}`}
    >
      <AppText variant="label" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
      <View className="flex-row items-baseline gap-1">
        <AppText variant={isCompact ? 'heading' : 'readout'} isTabular maxFontSizeMultiplier={1.15}>
          {valueText}
        </AppText>
        {hasValue && unit ? (
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.15}>
            {unit}
          </AppText>
        ) : null}
      </View>
      {caption ? (
        <AppText variant="caption" color="secondary" isTabular maxFontSizeMultiplier={1.15}>
          {caption}
        </AppText>
      ) : null}
    </View>
  )
}
