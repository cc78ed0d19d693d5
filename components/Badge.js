import { View } from 'react-native'

import { AppText } from './AppText.js'

const APPEARANCE_BY_TONE = {
  neutral: { className: 'bg-raised', color: 'primary' },
  amber: { className: 'bg-amber-tint', color: 'amber' },
  accent: { className: 'bg-accent-tint', color: 'accentText' },
  danger: { className: 'bg-raised', color: 'danger' },
}

export function Badge({ label, tone = 'neutral' }) {
  const { className, color } = APPEARANCE_BY_TONE[tone]
  return (
    <View className={`max-w-full rounded-control px-2 py-1 ${className}`}>
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  )
}
