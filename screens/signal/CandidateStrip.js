import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { Icon } from '../../components/Icon.js'
import { useLayoutSize } from '../../components/plots/useLayoutSize.js'
import { Touchable } from '../../components/Touchable.js'
import { sortCandidates } from '../../domain/spectrum/display/candidateOrder.js'
import { useJournalStore } from '../../hooks/useStores.js'
import { joinParts } from './formatSignal.js'
import { MaskAction } from './MaskAction.js'
import { useCandidateDescription } from './useCandidateDescription.js'

const CARD_GAP = 8
// This much of the next card shows that the strip scrolls. A compact card is numbered instead.
const NEXT_CARD_WIDTH = 20
const MIN_FULL_CARD_WIDTH = 270

function CandidateCard({ candidate, description, position, width, isCompact, onPress }) {
  const { t } = useTranslation('plots')
  const { lineName, likelyInterference, isOutsideSpan, observedMHz } = candidate
  const { frequency, velocity, title, detail, badge } = description
  const isNarrow = width < MIN_FULL_CARD_WIDTH
  const canIgnore = likelyInterference && !isNarrow
  const secondLine = badge ?? (isNarrow && velocity ? velocity : detail)
  const textProps = {
    isTabular: true,
    numberOfLines: 1,
    maxFontSizeMultiplier: isNarrow ? 1.15 : 1.3,
  }
  return (
    <Card tone={likelyInterference ? 'neutral' : 'amber'} className="flex-row" style={{ width }}>
      <Touchable
        isFlat
        aria-label={joinParts(lineName, title, badge, detail)}
        accessibilityHint={isOutsideSpan ? undefined : t('candidate.zoomHint')}
        disabled={isOutsideSpan}
        onPress={onPress}
        className={`flex-1 flex-row items-center ${isCompact ? 'min-h-[46px] gap-2 pl-2.5' : 'min-h-[54px] gap-3 pl-3.5'}`}
      >
        <View className="items-center">
          <AppText
            variant={isCompact ? 'smallStrong' : 'heading'}
            color={likelyInterference ? 'secondary' : 'amber'}
            {...textProps}
          >
            {lineName}
          </AppText>
          {position && (
            <AppText variant="caption" color="secondary" {...textProps}>
              {position}
            </AppText>
          )}
        </View>
        <View className="flex-1 py-1">
          <AppText variant={isCompact ? 'small' : 'body'} {...textProps}>
            {isNarrow ? frequency : title}
          </AppText>
          <AppText variant="caption" color="secondary" {...textProps}>
            {secondLine}
          </AppText>
        </View>
        {!canIgnore && !isNarrow && !isOutsideSpan && (
          <View className="pr-3">
            <Icon name="chevron-forward" size={17} color="secondary" />
          </View>
        )}
      </Touchable>
      {canIgnore && <MaskAction frequencyMHz={observedMHz} />}
    </Card>
  )
}

/** One card for each candidate, side by side. */
export const CandidateStrip = memo(function CandidateStrip({ session, isCompact, onSelect }) {
  const candidates = sortCandidates(
    useJournalStore((state) => state.entries[session.id]?.candidates)
  )
  const { t } = useTranslation('plots')
  const describeCandidate = useCandidateDescription(session)
  const [size, onLayout] = useLayoutSize()
  const stripWidth = size?.width ?? MIN_FULL_CARD_WIDTH + NEXT_CARD_WIDTH
  const hasSeveral = candidates.length > 1
  const cardWidth = stripWidth - (hasSeveral && !isCompact ? NEXT_CARD_WIDTH : 0)
  return (
    <View onLayout={onLayout}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        contentContainerStyle={{ gap: CARD_GAP }}
      >
        {candidates.map((candidate, index) => (
          <CandidateCard
            key={candidate.id}
            candidate={candidate}
            description={describeCandidate(candidate)}
            position={
              hasSeveral &&
              isCompact &&
              t('candidate.position', { number: index + 1, count: candidates.length })
            }
            width={cardWidth}
            isCompact={isCompact}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </ScrollView>
    </View>
  )
})
