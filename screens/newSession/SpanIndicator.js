import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { ANALYZER_RANGE } from '../../domain/journal/bands.js'

const RANGE_WIDTH_MHZ = ANALYZER_RANGE.maxMHz - ANALYZER_RANGE.minMHz
const INNER_TICKS_MHZ = [500, 1000]

const getPercent = (frequencyMHz) =>
  (100 * (frequencyMHz - ANALYZER_RANGE.minMHz)) / RANGE_WIDTH_MHZ

function TickLabel({ children }) {
  return (
    <AppText variant="caption" color="secondary">
      {children}
    </AppText>
  )
}

/** Shows where `span`, if there is one, lies in the analyzer's range. */
export function SpanIndicator({ span }) {
  const { t } = useTranslation('newSession')
  return (
    <View className="gap-1.5 px-1 pt-1" aria-hidden>
      <View className="h-2 flex-row rounded-full bg-raised">
        {span && (
          <>
            <View className="shrink" style={{ width: `${getPercent(span.minMHz)}%` }} />
            <View
              className="min-w-2 rounded-full bg-accent"
              style={{ width: `${getPercent(span.maxMHz) - getPercent(span.minMHz)}%` }}
            />
          </>
        )}
      </View>
      <View className="flex-row justify-between">
        <TickLabel>{ANALYZER_RANGE.minMHz}</TickLabel>
        {INNER_TICKS_MHZ.map((frequencyMHz) => (
          <View
            key={frequencyMHz}
            className="absolute -ml-8 w-16 items-center"
            style={{ left: `${getPercent(frequencyMHz)}%` }}
          >
            <TickLabel>{frequencyMHz}</TickLabel>
          </View>
        ))}
        <TickLabel>{`${ANALYZER_RANGE.maxMHz} ${t('band.unit')}`}</TickLabel>
      </View>
    </View>
  )
}
