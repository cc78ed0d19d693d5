import Svg, { Polyline } from 'react-native-svg'

import { useTheme } from '../ThemeProvider.js'

const WIDTH = 30
const HEIGHT = 22
const RADIX = 36

/** A session's spectrum thumbnail. Each of `digits` is one level in base 36. */
export function Sparkline({ digits }) {
  const { colors } = useTheme()
  const points = Array.from(digits, (digit, index) => {
    const x = (WIDTH * index) / (digits.length - 1)
    const y = HEIGHT * (1 - Number.parseInt(digit, RADIX) / (RADIX - 1))
    return `${x.toFixed(1)},${y.toFixed(1)}`
  })
  return (
    <Svg width={WIDTH + 2} height={HEIGHT + 2} viewBox={`-1 -1 ${WIDTH + 2} ${HEIGHT + 2}`}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.trace}
        strokeWidth={1.3}
        strokeLinejoin="round"
      />
    </Svg>
  )
}
