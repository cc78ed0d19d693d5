import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { Icon } from '../../components/Icon.js'
import { formatVerdict } from './formatSolarText.js'

const ICON_BY_VERDICT_KIND = {
  match: 'pulse',
  belowHorizon: 'moon-outline',
  eventBelowHorizon: 'moon-outline',
  noMatch: 'pulse',
  quiet: 'sunny-outline',
  elevated: 'sunny',
  noEvents: 'sunny-outline',
  unknown: 'help-circle-outline',
}

/** The one-sentence answer, led by the class of the flare that it concerns. */
export function VerdictCard({ verdict }) {
  const { t } = useTranslation('solar')
  const { sentence, detail } = formatVerdict(t, verdict)
  const isMatch = verdict.kind === 'match'
  const color = isMatch ? 'amber' : 'secondary'
  const flareClass = verdict.officialEvent?.class
  return (
    <Card
      accessible
      tone={isMatch ? 'amber' : 'neutral'}
      className="min-h-16 flex-row items-center gap-3.5 px-3.5 py-3"
    >
      {flareClass ? (
        <AppText variant="readout" color={color}>
          {flareClass}
        </AppText>
      ) : (
        <Icon name={ICON_BY_VERDICT_KIND[verdict.kind]} size={28} color={color} />
      )}
      <View className="flex-1 gap-0.5">
        <AppText>{sentence}</AppText>
        {detail ? (
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Card>
  )
}
