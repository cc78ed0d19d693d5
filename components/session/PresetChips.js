import { useTranslation } from 'react-i18next'

import { Chip, ChipGroup } from '../Chip.js'

const ICON_BY_PRESET_KIND = { solar: 'sunny', planetary: 'planet', hydrogen: 'pulse' }

/** Pressing the selected preset again gives the kind 'custom'. */
export function PresetChips({ presetKind, onChange }) {
  const { t } = useTranslation()
  return (
    <ChipGroup>
      {Object.entries(ICON_BY_PRESET_KIND).map(([kind, icon]) => (
        <Chip
          key={kind}
          label={t(`presetKind.${kind}`)}
          icon={kind === presetKind ? icon : undefined}
          isSelected={kind === presetKind}
          onPress={() => onChange(kind === presetKind ? 'custom' : kind)}
        />
      ))}
    </ChipGroup>
  )
}
