import { View } from 'react-native'
import { Chip as PaperChip } from 'react-native-paper'

import { Icon } from './Icon.js'
import { radii } from './theme.js'
import { useTheme } from './ThemeProvider.js'

const CHIP_HEIGHT = 38
// With this slop a chip's touch target is 48 high.
const HIT_SLOP = { top: 5, bottom: 5 }

export function Chip({ label, icon, isSelected = false, isDisabled = false, ...chipProps }) {
  const { colors } = useTheme()
  const enabledColor = isSelected ? 'accentText' : 'primary'
  const color = isDisabled ? 'secondary' : enabledColor
  return (
    <PaperChip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      disabled={isDisabled}
      accessibilityLabel={label}
      hitSlop={HIT_SLOP}
      maxFontSizeMultiplier={1.5}
      icon={icon ? () => <Icon name={icon} size={16} color={color} /> : undefined}
      style={{
        maxWidth: '100%',
        borderRadius: radii.control,
        borderColor: isSelected ? colors.accent : colors.hairline,
        backgroundColor: isSelected ? colors.accentTint : colors.card,
      }}
      textStyle={{
        flexShrink: 1,
        marginVertical: (CHIP_HEIGHT - 22) / 2,
        marginLeft: icon ? 4 : 12,
        marginRight: 12,
        lineHeight: 20,
        color: colors[color],
      }}
      {...chipProps}
    >
      {label}
    </PaperChip>
  )
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }) {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-2.5">{children}</View>
}
