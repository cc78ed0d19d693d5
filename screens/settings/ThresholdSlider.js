import Slider from '@react-native-community/slider'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { ANOMALY_THRESHOLD_RANGE } from '../../domain/journal/settings.js'

const { minDb, maxDb } = ANOMALY_THRESHOLD_RANGE
const STEP_DB_BY_ACTION = { increment: 1, decrement: -1 }
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_DB_BY_ACTION).map((name) => ({ name }))
const SLIDER_STYLE = { height: 48 }

/**
 * Calls `onChange` once, when a drag ends. A screen reader adjusts the whole row, because the native
 * slider reports the end of a change only for a touch.
 */
export function ThresholdSlider({ thresholdDb, onChange }) {
  const { t } = useTranslation('settings')
  const { colors } = useTheme()
  const [draggedDb, setDraggedDb] = useState(null)

  function commitThreshold(valueDb) {
    const steppedDb = Math.min(maxDb, Math.max(minDb, Math.round(valueDb)))
    if (steppedDb !== thresholdDb) onChange(steppedDb)
    setDraggedDb(null)
  }

  function stepThreshold({ nativeEvent: { actionName } }) {
    commitThreshold(thresholdDb + STEP_DB_BY_ACTION[actionName])
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('threshold.title')}
      aria-valuetext={t('threshold.spokenValue', { count: thresholdDb })}
      accessibilityHint={t('threshold.hint')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepThreshold}
      className="px-3.5 pt-3"
    >
      <View className="-mb-1.5 flex-row gap-3">
        <View className="flex-1 gap-px">
          <AppText>{t('threshold.title')}</AppText>
          <AppText variant="caption" color="secondary">
            {t('threshold.hint')}
          </AppText>
        </View>
        <AppText variant="strong" isTabular>
          {t('threshold.value', { value: Math.round(draggedDb ?? thresholdDb) })}
        </AppText>
      </View>
      <View aria-hidden>
        <Slider
          testID="threshold-slider"
          value={thresholdDb}
          minimumValue={minDb}
          maximumValue={maxDb}
          step={1}
          tapToSeek
          onValueChange={setDraggedDb}
          onSlidingComplete={commitThreshold}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={SLIDER_STYLE}
        />
      </View>
    </View>
  )
}
