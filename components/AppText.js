import { Text } from 'react-native'

import { useTheme } from './ThemeProvider.js'

const CLASS_BY_VARIANT = {
  hero: 'font-display text-[34px] leading-[40px]',
  title: 'font-display text-[28px] leading-[34px]',
  heading: 'font-display text-[20px] leading-[26px]',
  readout: 'font-display text-[26px] leading-[30px]',
  body: 'font-regular text-[15px] leading-[20px]',
  strong: 'font-strong text-[15px] leading-[20px]',
  small: 'font-regular text-[13px] leading-[18px]',
  smallStrong: 'font-strong text-[13px] leading-[18px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  badge: 'font-strong text-[11px] leading-[14px]',
  label: 'font-strong text-[11px] leading-[14px] uppercase tracking-[1.2px]',
}

// Display text is large already, and shares its row with other readouts.
const DISPLAY_VARIANTS = ['hero', 'title', 'heading', 'readout']
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] }

/** All text. `color` names a theme colour; `isTabular` gives digits one width. */
export function AppText({
  variant = 'body',
  color = 'primary',
  isTabular = false,
  className = '',
  style,
  ...textProps
}) {
  const { colors } = useTheme()
  return (
    <Text
      className={`${CLASS_BY_VARIANT[variant]} ${className}`}
      style={[{ color: colors[color] }, isTabular && TABULAR_STYLE, style]}
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.3 : 2}
      {...textProps}
    />
  )
}
