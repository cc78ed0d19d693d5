import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { SectionTitle } from '../../components/Section.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'
import { formatMonthAndYear } from '../../domain/journal/formatTime.js'
import { groupByMonth } from '../../domain/journal/months.js'
import { useOpenSession } from '../../hooks/useOpenSession.js'
import { JournalRow } from './JournalRow.js'

const LIST_STYLE = { flex: 1 }
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 4 }

function MonthHeader({ month }) {
  const { t } = useTranslation('journal')
  return (
    <View className="flex-row flex-wrap items-center justify-between bg-background py-2.5 pr-1">
      <SectionTitle>{formatMonthAndYear(month.startUT)}</SectionTitle>
      <AppText variant="caption" color="secondary" isTabular className="pl-1">
        {t('monthTotal', {
          sessions: t('sessionCount', { count: month.summaries.length }),
          hours: formatNumber(month.activeSeconds / 3600, 1),
        })}
      </AppText>
    </View>
  )
}

const renderMonthHeader = ({ section }) => <MonthHeader month={section} />
const renderMonthGap = () => <View className="h-3" />

/** A virtualized list of `summaries`, in which the current month's header stays at the top. */
export const MonthList = memo(function MonthList({ summaries }) {
  const openSession = useOpenSession()
  const sections = useMemo(
    () => groupByMonth(summaries).map((month) => ({ ...month, data: month.summaries })),
    [summaries]
  )

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={renderMonthHeader}
      renderSectionFooter={renderMonthGap}
      renderItem={({ item, index, section }) => (
        <JournalRow
          summary={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onOpen={openSession}
        />
      )}
      stickySectionHeadersEnabled
      initialNumToRender={16}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={LIST_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    />
  )
})
