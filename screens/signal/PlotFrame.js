import { View } from 'react-native'

import { useLayoutSize } from '../../components/plots/useLayoutSize.js'

/** Measures itself and renders `children(size)`. Its axis labels reach into the left margin. */
export function PlotFrame({ style, children }) {
  const [size, onLayout] = useLayoutSize()
  return (
    <View testID="plot-frame" className="-ml-2" style={style} onLayout={onLayout}>
      {size && children(size)}
    </View>
  )
}
