import { View } from 'react-native'

/** Gives `area` of a plot its spoken `summary`. */
export function PlotRegion({ area: { x, y, width, height }, summary }) {
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  )
}
