import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Field } from '../../components/Field.js'
import { IconButton } from '../../components/IconButton.js'
import { Section } from '../../components/Section.js'
import { PresetChips } from '../../components/session/PresetChips.js'
import { selectPreset, selectTarget, typeName } from '../../domain/journal/sessionDraft.js'
import { MAX_TARGET_NAME_LENGTH } from '../../domain/journal/sessionSchema.js'
import { useBands } from '../../hooks/useBands.js'
import { useDeviceStore, useSettingsStore } from '../../hooks/useStores.js'
import { SavedTargetSheet } from './SavedTargetSheet.js'

export function TargetSection({ draft, onChange }) {
  const { t } = useTranslation('newSession')
  const site = useSettingsStore((state) => state.settings.site)
  const getCurrentTime = useDeviceStore((state) => state.getCurrentTime)
  const bands = useBands()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function handlePresetChange(presetKind) {
    const name = t(`target.suggestedName.${presetKind}`)
    onChange(selectPreset(draft, { presetKind, name, site, timeMs: getCurrentTime() }))
  }

  function handleTargetSelect(target) {
    onChange(selectTarget(draft, target, bands))
    setIsSheetVisible(false)
  }

  return (
    <Section title={t('target.title')}>
      <PresetChips presetKind={draft.presetKind} onChange={handlePresetChange} />
      <View className="flex-row gap-2">
        <Field
          label={t('target.name')}
          placeholder={t('target.namePlaceholder')}
          value={draft.name}
          maxLength={MAX_TARGET_NAME_LENGTH}
          onChangeText={(name) => onChange(typeName(draft, name))}
          autoCorrect={false}
          returnKeyType="done"
          className="flex-1"
        />
        <IconButton
          variant="secondary"
          icon={draft.targetId ? 'bookmark' : 'bookmark-outline'}
          color={draft.targetId ? 'accentText' : 'primary'}
          label={t('target.saved')}
          onPress={() => setIsSheetVisible(true)}
          className="w-14"
        />
      </View>
      <SavedTargetSheet
        isVisible={isSheetVisible}
        onSelect={handleTargetSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  )
}
