import { View } from 'react-native'

import { useIsLandscape } from '../hooks/useIsLandscape.js'

/** Two groups of cards: side by side in landscape, and one above the other in portrait. */
export function Columns({ first, second }) {
  const isLandscape = useIsLandscape()
  const columnClass = isLandscape ? 'flex-1 gap-3' : 'gap-3'
  return (
    <View className={isLandscape ? 'flex-row gap-4' : 'gap-3'}>
      <View className={columnClass}>{first}</View>
      <View className={columnClass}>{second}</View>
    </View>
  )
}
