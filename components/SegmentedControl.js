import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { AppText } from './AppText.js'
import { useTheme } from './ThemeProvider.js'

// With this slop a tab's touch target is 48 high.
const HIT_SLOP = { top: 6, bottom: 6 }
const TAB_STYLE = {
  flexGrow: 1,
  flexShrink: 1,
  minHeight: 36,
  justifyContent: 'center',
  paddingHorizontal: 3,
  borderRadius: 9,
}

/** Tabs over `options`, each `{ value, label }`. Use `isInset` inside a card. */
export function SegmentedControl({ options, value, onChange, isInset = false, className = '' }) {
  const { colors } = useTheme()
  const surfaceClass = isInset ? 'border-transparent bg-background' : 'border-hairline bg-card'
  return (
    <View
      role="tablist"
      className={`flex-row rounded-control border p-[3px] ${surfaceClass} ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            borderless
            hitSlop={HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[TAB_STYLE, isSelected && { backgroundColor: colors.outline }]}
          >
            <AppText
              variant={isSelected ? 'smallStrong' : 'small'}
              color={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="text-center"
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        )
      })}
    </View>
  )
}
