import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { Readout } from '../../components/Readout.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'

const formatIndex = (value, decimalCount) =>
  value === null ? null : formatNumber(value, decimalCount)

/** `isPending` says that a missing daily value has not been published yet. */
export function IndicesCard({ solarIndices, isPending }) {
  const { t } = useTranslation('solar')
  const { f107Sfu, sunspotNumber, kp } = solarIndices
  const readouts = [
    { label: t('indices.f107'), value: formatIndex(f107Sfu, 0), unit: t('indices.sfu') },
    { label: t('indices.sunspots'), value: formatIndex(sunspotNumber, 0) },
    { label: t('indices.kp'), value: formatIndex(kp, 1) },
  ]
  return (
    <Card className="gap-1.5 px-3.5 py-3">
      <View className="flex-row gap-2">
        {readouts.map((readout) => (
          <Readout key={readout.label} isCompact className="flex-1" {...readout} />
        ))}
      </View>
      {isPending && f107Sfu === null && (
        <AppText variant="caption" color="secondary">
          {t('indices.pending')}
        </AppText>
      )}
    </Card>
  )
}
