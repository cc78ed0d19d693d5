import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Chip } from '../../components/Chip.js'
import { Icon } from '../../components/Icon.js'
import { Touchable } from '../../components/Touchable.js'
import { useLibraryStore, useRecordingStore } from '../../hooks/useStores.js'
import { ReferenceSheet } from '../reference/ReferenceSheet.js'
import { MasksSheet } from './MasksSheet.js'
import { getFitAction } from './useViewport.js'

// The padding keeps the chips' hit slop inside the ScrollView, outside which Android drops touches.
const CHIP_ROW_STYLE = { gap: 8, paddingVertical: 5 }

function ToolButton({ label, icon, isSelected = false, onPress }) {
  const toneClass = isSelected ? 'border-accent bg-accent-tint' : 'border-hairline bg-card'
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={3}
      onPress={onPress}
      className={`h-12 w-11 items-center justify-center rounded-control border ${toneClass}`}
    >
      <Icon name={icon} color={isSelected ? 'accentText' : 'primary'} />
    </Touchable>
  )
}

/** Reference, Fit, Notes and the ignored frequencies: chips, or icons alone with `hasLabels` off. */
export const LiveTools = memo(function LiveTools(props) {
  const { viewportControl, hasSignal, canFit, hasLabels, onOpenNotes } = props
  const { t } = useTranslation('plots')
  const [openSheet, setOpenSheet] = useState(null)
  const hasReference = useRecordingStore((state) => Boolean(state.source?.getReference()))
  const coveredRange = useRecordingStore(useShallow((state) => state.source?.getCoveredRange()))
  const maskCount = useLibraryStore((state) => state.masks.length)
  const fitAction = canFit && coveredRange && getFitAction(viewportControl, coveredRange)

  const tools = [
    hasSignal && {
      key: 'reference',
      label: t('reference'),
      icon: hasReference && hasLabels ? 'checkmark' : 'layers-outline',
      isSelected: hasReference,
      onPress: () => setOpenSheet('reference'),
    },
    fitAction && {
      key: 'fit',
      label: t(fitAction.labelKey),
      icon: fitAction.icon,
      onPress: fitAction.onPress,
    },
    { key: 'notes', label: t('notes'), icon: 'create-outline', onPress: onOpenNotes },
    hasSignal &&
      maskCount > 0 && {
        key: 'masks',
        label: t('masks.button', { count: maskCount }),
        icon: 'eye-off-outline',
        onPress: () => setOpenSheet('masks'),
      },
  ].filter(Boolean)

  const closeSheet = () => setOpenSheet(null)
  return (
    <View className={hasLabels ? 'shrink' : ''}>
      {hasLabels ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={CHIP_ROW_STYLE}
        >
          {tools.map(({ key, ...tool }) => (
            <Chip key={key} {...tool} />
          ))}
        </ScrollView>
      ) : (
        <View className="flex-row gap-1.5">
          {tools.map(({ key, ...tool }) => (
            <ToolButton key={key} {...tool} />
          ))}
        </View>
      )}
      <ReferenceSheet isVisible={openSheet === 'reference'} onClose={closeSheet} />
      <MasksSheet isVisible={openSheet === 'masks'} onClose={closeSheet} />
    </View>
  )
})
