import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { Row } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { formatReceiverAddress } from '../../domain/receiver/address.js'
import { useBands } from '../../hooks/useBands.js'
import { useSettingsStore } from '../../hooks/useStores.js'
import { ThresholdSlider } from './ThresholdSlider.js'

export function ReceiverSection() {
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  const { settings, updateSettings } = useSettingsStore((state) => state)
  const defaultBand = useBands().find(({ id }) => id === settings.defaultBandId)

  return (
    <Section title={t('receiver')}>
      <ListCard>
        <Row
          title={t('address')}
          value={settings.receiverUrl ? formatReceiverAddress(settings.receiverUrl) : t('notSet')}
          hasChevron
          onPress={() => navigation.navigate('Receiver')}
        />
        <Row
          title={t('defaultBand')}
          value={defaultBand?.name ?? t('notSet')}
          hasChevron
          onPress={() => navigation.navigate('Bands')}
        />
        <ThresholdSlider
          thresholdDb={settings.anomalyThresholdDb}
          onChange={(anomalyThresholdDb) => updateSettings({ anomalyThresholdDb })}
        />
      </ListCard>
    </Section>
  )
}
