import { View } from 'react-native'

import { AppText } from './AppText.js'

/** A small label on the left and its value on the right, read as one item by a screen reader. */
export function FactRow({ label, value }) {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      <AppText variant="small" className="shrink text-right">
        {value}
      </AppText>
    </View>
  )
}
