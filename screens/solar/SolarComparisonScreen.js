import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../components/EmptyState.js'
import { IconButton } from '../../components/IconButton.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { formatDate, formatDayAndMonth, formatTime } from '../../domain/journal/formatTime.js'
import { getComparisonWindow } from '../../domain/solar/intervals.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useJournalStore, useSolarStore } from '../../hooks/useStores.js'
import { ComparisonContent } from './ComparisonContent.js'
import { ComparisonPlaceholder } from './ComparisonPlaceholder.js'
import { FetchProgress } from './FetchProgress.js'

function formatWindow(t, { fromMs, toMs }) {
  const times = { from: formatTime(fromMs), to: formatTime(toMs) }
  const date = formatDate(fromMs)
  if (date === formatDate(toMs)) return t('subtitle', { date, ...times })
  const dates = { fromDate: formatDayAndMonth(fromMs), toDate: formatDayAndMonth(toMs) }
  return t('subtitleOverDays', { ...dates, ...times })
}

export function SolarComparisonScreen({ route }) {
  const { sessionId } = route.params
  const { t } = useTranslation('solar')
  const isLandscape = useIsLandscape()
  const journalEntry = useJournalStore((state) => state.entries[sessionId])
  const status = useSolarStore((state) => state.entries[sessionId]?.status)
  const comparison = useSolarStore((state) => state.entries[sessionId]?.comparison)
  const openComparison = useSolarStore((state) => state.openComparison)
  const refreshComparison = useSolarStore((state) => state.refreshComparison)

  useEffect(() => {
    openComparison(sessionId)
  }, [openComparison, sessionId])

  const session = journalEntry?.session
  const isCompleted = session?.status === 'completed'
  const hasComparison = isCompleted && Boolean(comparison)
  const isFetching = status === 'fetching'
  const handleRefresh = status === 'expired' ? null : () => refreshComparison(sessionId)

  const header = (
    <ScreenHeader
      title={t('title')}
      subtitle={isCompleted && formatWindow(t, getComparisonWindow(session))}
    >
      {hasComparison && isFetching && <FetchProgress sessionId={sessionId} className="mr-2 w-10" />}
      {hasComparison && !isFetching && handleRefresh && (
        <IconButton icon="refresh" label={t('refresh')} onPress={handleRefresh} />
      )}
    </ScreenHeader>
  )
  return (
    <Screen header={header} isScrollable={!(hasComparison && isLandscape)}>
      {hasComparison && (
        <ComparisonContent
          journalEntry={journalEntry}
          comparison={comparison}
          isLandscape={isLandscape}
          onRetry={handleRefresh}
        />
      )}
      {isCompleted && comparison === null && (
        <ComparisonPlaceholder session={session} status={status} onRetry={handleRefresh} />
      )}
      {session && !isCompleted && <EmptyState icon="sunny-outline" title={t('notCompleted')} />}
    </Screen>
  )
}
