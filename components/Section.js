import { View } from 'react-native'

import { AppText } from './AppText.js'

export function SectionTitle({ children }) {
  return (
    <AppText variant="label" color="secondary" role="heading" className="px-1">
      {children}
    </AppText>
  )
}

export function Section({ title, children }) {
  return (
    <View className="gap-2.5 pt-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  )
}
