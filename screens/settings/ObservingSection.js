import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { Row } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { SwitchRow } from '../../components/SwitchRow.js'
import { formatSite } from '../../domain/sky/site.js'
import { useReducedMotion } from '../../hooks/useReducedMotion.js'
import { useDeviceStore, useLibraryStore, useSettingsStore } from '../../hooks/useStores.js'
import { MasksSheet } from '../signal/MasksSheet.js'

export function ObservingSection() {
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  const { settings, updateSettings } = useSettingsStore((state) => state)
  const maskCount = useLibraryStore((state) => state.masks.length)
  const isMotionReduced = useReducedMotion()
  const isReducedInSystem = useDeviceStore((state) => state.isMotionReduced)
  const [areMasksVisible, setAreMasksVisible] = useState(false)

  return (
    <Section title={t('observing')}>
      <ListCard>
        <Row
          title={t('site')}
          value={settings.site ? formatSite(settings.site) : t('notSet')}
          hasChevron
          onPress={() => navigation.navigate('Site')}
        />
        <Row
          title={t('plots:masks.title')}
          value={maskCount > 0 ? String(maskCount) : t('noMasks')}
          hasChevron
          onPress={() => setAreMasksVisible(true)}
        />
        <SwitchRow
          title={t('reduceMotion')}
          subtitle={t(isReducedInSystem ? 'reduceMotionInSystem' : 'reduceMotionHint')}
          isOn={isMotionReduced}
          disabled={isReducedInSystem}
          onChange={(reduceMotion) => updateSettings({ reduceMotion })}
        />
        <SwitchRow
          title={t('nightVision')}
          subtitle={t('nightVisionHint')}
          isOn={settings.nightVision}
          onChange={(nightVision) => updateSettings({ nightVision })}
        />
      </ListCard>
      <MasksSheet isVisible={areMasksVisible} onClose={() => setAreMasksVisible(false)} />
    </Section>
  )
}
