import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { Readout } from '../../components/Readout.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'
import { formatDayAndMonth, formatTime, MS_PER_HOUR } from '../../domain/journal/formatTime.js'
import { computeHomeStatistics } from '../../domain/journal/statistics.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useFocusedSummaries } from '../../hooks/useFocusedStore.js'

function LastLineReadout({ line }) {
  const { t } = useTranslation('home')
  const frequency = formatNumber(line.observedMHz, 3)
  const time = t('lastLineTime', {
    day: formatDayAndMonth(line.firstUT),
    time: formatTime(line.firstUT),
  })
  const warning = line.likelyInterference ? t('common:likelyInterference') : null
  const spokenLine = t('lastLineSpoken', { lineName: line.lineName, frequency })
  return (
    <View
      accessible
      aria-label={[t('lastLine'), spokenLine, time, warning].filter(Boolean).join(', ')}
      className="gap-0.5"
    >
      <AppText variant="label" color="secondary" maxFontSizeMultiplier={1.15}>
        {t('lastLine')}
      </AppText>
      <AppText variant="heading" className="py-0.5" maxFontSizeMultiplier={1}>
        <AppText
          variant="heading"
          color={warning ? 'secondary' : 'amber'}
          maxFontSizeMultiplier={1}
        >
          {line.lineName}
        </AppText>{' '}
        {frequency}
      </AppText>
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.15}>
        {time}
      </AppText>
      {warning && (
        <AppText variant="caption" color="amber" maxFontSizeMultiplier={1.15}>
          {warning}
        </AppText>
      )}
    </View>
  )
}

export function HomeTiles() {
  const { t } = useTranslation('home')
  const summaries = useFocusedSummaries()
  const timeMs = useCurrentTime(MS_PER_HOUR)
  const { streakDays, loggedHours, lastLine } = useMemo(
    () => computeHomeStatistics(summaries, timeMs),
    [summaries, timeMs]
  )

  return (
    <View className="flex-row flex-wrap gap-2">
      <Card className="grow py-3 pl-3 pr-2">
        <Readout
          label={t('streak')}
          value={String(streakDays)}
          caption={t('streakUnit', { count: streakDays })}
        />
      </Card>
      <Card className="grow py-3 pl-3 pr-2">
        <Readout
          label={t('logged')}
          value={formatNumber(loggedHours, 1)}
          caption={t('loggedUnit')}
        />
      </Card>
      <Card className="min-w-[140px] grow py-3 pl-3 pr-2">
        {lastLine ? (
          <LastLineReadout line={lastLine} />
        ) : (
          <Readout label={t('lastLine')} value={null} />
        )}
      </Card>
    </View>
  )
}
