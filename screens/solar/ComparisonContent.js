import { useMemo } from 'react'
import { ScrollView, View } from 'react-native'

import { assessComparison } from '../../domain/solar/assessComparison.js'
import { isPublicationPending } from '../../domain/solar/comparison.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { FetchNotices } from './FetchNotices.js'
import { FetchProgress } from './FetchProgress.js'
import { IndicesCard } from './IndicesCard.js'
import { OfficialEventList } from './OfficialEventList.js'
import { SourceCredit } from './SourceCredit.js'
import { TimelineCard } from './TimelineCard.js'
import { VerdictCard } from './VerdictCard.js'

/** A comparison in one column, or in landscape with the plot fixed beside the rest. */
export function ComparisonContent({ journalEntry, comparison, isFetching, onRetry }) {
  const isLandscape = useIsLandscape()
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
  return (
    <View className="flex-1 flex-row gap-3 px-4">
      {isLandscape && <View className="flex-[1.3] pb-2 pt-1">{timeline}</View>}
      <ScrollView className="flex-1" showsVerticalScrollIndicator={false}>
        <View className="gap-3 pt-1">
          {isFetching ? (
            <FetchProgress sessionId={session.id} />
          ) : (
            <FetchNotices comparison={comparison} onRetry={onRetry} />
          )}
          <VerdictCard verdict={verdict} />
          {!isLandscape && timeline}
          <IndicesCard
            solarIndices={comparison.solarIndices}
            isPending={isPending && !comparison.missingParts.includes('solarIndices')}
          />
          <OfficialEventList results={results} isPending={isPending} />
          <SourceCredit fetchedAt={comparison.fetchedAt} />
        </View>
      </ScrollView>
    </View>
  )
}
