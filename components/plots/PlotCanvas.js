import { View } from 'react-native'

import { PlotPicture } from './PlotPicture.js'
import { useLayoutSize } from './useLayoutSize.js'

/** A plot that takes its size from `style`. `summary` is what a screen reader speaks for it. */
export function PlotCanvas({ draw, summary, style }) {
  const [size, onLayout] = useLayoutSize()
  return (
    <View accessible role="img" aria-label={summary} style={style} onLayout={onLayout}>
      {size && <PlotPicture draw={draw} size={size} />}
    </View>
  )
}
