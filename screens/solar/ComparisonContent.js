import { useMemo } from 'react'
import { ScrollView, View } from 'react-native'

import { assessComparison } from '../../domain/solar/assessComparison.js'
import { isPublicationPending } from '../../domain/solar/comparison.js'
import { FetchNotices } from './FetchNotices.js'
import { IndicesCard } from './IndicesCard.js'
import { OfficialEventList } from './OfficialEventList.js'
import { SourceCredit } from './SourceCredit.js'
import { TimelineCard } from './TimelineCard.js'
import { VerdictCard } from './VerdictCard.js'

/** The cards of a comparison. In landscape the plot stays fixed and the rest scrolls beside it. */
export function ComparisonContent({ journalEntry, comparison, isLandscape, onRetry }) {
  const { session, events } = journalEntry
  const { verdict, results } = useMemo(
    () => assessComparison({ session, events, comparison }),
    [session, events, comparison]
  )
  const isPending = isPublicationPending(comparison, session)

  const timeline = (
    <TimelineCard
      journalEntry={journalEntry}
      comparison={comparison}
      matchedEvent={verdict.observerEvent}
      isFilling={isLandscape}
    />
  )
  const cards = (
    <>
      <FetchNotices comparison={comparison} onRetry={onRetry} />
      <VerdictCard verdict={verdict} />
      {!isLandscape && timeline}
      <IndicesCard
        solarIndices={comparison.solarIndices}
        isPending={isPending && !comparison.missingParts.includes('solarIndices')}
      />
      <OfficialEventList
        results={results}
        missingParts={comparison.missingParts}
        isPending={isPending}
      />
      <SourceCredit fetchedAt={comparison.fetchedAt} />
    </>
  )
  if (!isLandscape) return cards
  return (
    <View className="flex-1 flex-row gap-3 px-4">
      <View className="flex-[1.3] pb-2 pt-1">{timeline}</View>
      <View className="flex-1">
        <ScrollView showsVerticalScrollIndicator={false}>
          <View className="gap-3 pt-1">{cards}</View>
        </ScrollView>
      </View>
    </View>
  )
}
