import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { Icon } from '../../components/Icon.js'
import { useLayoutSize } from '../../components/plots/useLayoutSize.js'
import { Touchable } from '../../components/Touchable.js'
import { joinParts } from './formatSignal.js'
import { MaskAction } from './MaskAction.js'
import { useCandidateDescription } from './useCandidateDescription.js'

const CARD_GAP = 8
// With several candidates, this much of the next card shows that the strip scrolls.
const NEXT_CARD_WIDTH = 20
const MIN_FULL_CARD_WIDTH = 270
const LINE_PROPS = { isTabular: true, numberOfLines: 1, maxFontSizeMultiplier: 1.3 }

function CandidateCard({ candidate, description, width, isCompact, onPress }) {
  const { t } = useTranslation('plots')
  const { lineName, likelyInterference, isOutsideSpan, observedMHz } = candidate
  const { frequency, velocity, title, detail, badge } = description
  const isNarrow = width < MIN_FULL_CARD_WIDTH
  const canIgnore = likelyInterference && !isNarrow
  const secondLine = isNarrow ? (badge ?? velocity ?? detail) : joinParts(badge, detail)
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
        <AppText
          variant={isCompact ? 'smallStrong' : 'heading'}
          color={likelyInterference ? 'secondary' : 'amber'}
          {...LINE_PROPS}
        >
          {lineName}
        </AppText>
        <View className="flex-1 py-1">
          <AppText variant={isCompact ? 'small' : 'body'} {...LINE_PROPS}>
            {isNarrow ? frequency : title}
          </AppText>
          <AppText variant="caption" color="secondary" {...LINE_PROPS}>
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
export function CandidateStrip({ session, candidates, isCompact, onSelect }) {
  const describeCandidate = useCandidateDescription(session)
  const [size, onLayout] = useLayoutSize()
  const stripWidth = size?.width ?? MIN_FULL_CARD_WIDTH + NEXT_CARD_WIDTH
  const cardWidth = stripWidth - (candidates.length > 1 ? NEXT_CARD_WIDTH : 0)
  return (
    <View onLayout={onLayout}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        contentContainerStyle={{ gap: CARD_GAP }}
      >
        {candidates.map((candidate) => (
          <CandidateCard
            key={candidate.id}
            candidate={candidate}
            description={describeCandidate(candidate)}
            width={cardWidth}
            isCompact={isCompact}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </ScrollView>
    </View>
  )
}
