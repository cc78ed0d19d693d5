import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { Chip, ChipGroup } from '../../components/Chip.js'

const PRESET_KINDS = [null, 'hydrogen', 'solar', 'planetary', 'custom']

// The vertical padding keeps the chips' touch targets inside the scroll view.
const ROW_STYLE = { gap: 8, paddingHorizontal: 16, paddingVertical: 6 }
const WRAPPED_STYLE = { paddingLeft: 16, paddingVertical: 6 }

/** `value` is a preset kind, or null for all. The chips scroll sideways unless `isWrapping`. */
export const PresetFilter = memo(function PresetFilter({ value, isWrapping, onChange }) {
  const { t } = useTranslation('journal')
  const chips = PRESET_KINDS.map((presetKind) => (
    <Chip
      key={presetKind}
      label={presetKind === null ? t('allKinds') : t(`common:presetKind.${presetKind}`)}
      isSelected={presetKind === value}
      onPress={() => onChange(presetKind === value ? null : presetKind)}
    />
  ))

  return (
    <ScrollView
      horizontal={!isWrapping}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isWrapping ? WRAPPED_STYLE : ROW_STYLE}
    >
      {isWrapping ? <ChipGroup>{chips}</ChipGroup> : chips}
    </ScrollView>
  )
})
