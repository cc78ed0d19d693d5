import { range } from 'd3-array'
import { memo } from 'react'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'

import { useTheme } from '../../components/ThemeProvider.js'

const WIDTH = 390
const HEIGHT = 190
const PROFILE_COUNT = 20
const PROFILE_SPACING = 6.3
const FIRST_BASELINE_Y = 66

const computeGaussian = (x, center, width) => Math.exp(-(((x - center) / width) ** 2))

// Stacked hydrogen profiles along the Galactic plane: local gas stays at one velocity, while two
// spiral arms drift with longitude. `position` runs from 0 (top profile) to 1 (bottom profile).
function computeProfileHeight(x, position) {
  const localGas = (24 + 12 * Math.sin(position * 3.4)) * computeGaussian(x, 293, 17 + 3 * position)
  const nearArm = 36 * (1 - 0.75 * position) * computeGaussian(x, 262 - 46 * position ** 2, 27)
  const outerArm = 21 * Math.sin(0.6 + position * 2.2) * computeGaussian(x, 338 + 24 * position, 24)
  const ripple =
    0.55 * Math.sin(x * 0.11 + position * 9) + 0.35 * Math.sin(x * 0.23 + position * 31)
  return localGas + nearArm + outerArm + ripple
}

const PROFILES = range(PROFILE_COUNT).map((index) => {
  const position = index / (PROFILE_COUNT - 1)
  const baselineY = FIRST_BASELINE_Y + index * PROFILE_SPACING
  const points = range(0, WIDTH + 3, 3).map(
    (x) => `${x} ${(baselineY - computeProfileHeight(x, position)).toFixed(1)}`
  )
  // The path closes outside the view, so that its fill hides the profiles behind it.
  return {
    path: `M-9 ${HEIGHT + 9}L${points.join('L')}H${WIDTH + 9}V${HEIGHT + 9}Z`,
    opacity: 0.12 + 0.88 * computeGaussian(position, 0.36, 0.42),
  }
})

export const HeaderArtwork = memo(function HeaderArtwork() {
  const { colors } = useTheme()
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMaxYMax meet"
      aria-hidden
    >
      <Defs>
        <LinearGradient id="fade" x1={70} x2={300} y1={0} y2={0} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.trace} stopOpacity={0} />
          <Stop offset={0.5} stopColor={colors.trace} stopOpacity={0.14} />
          <Stop offset={1} stopColor={colors.trace} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      {PROFILES.map(({ path, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill={colors.background}
          stroke="url(#fade)"
          strokeOpacity={opacity}
          strokeWidth={1.1}
        />
      ))}
    </Svg>
  )
})
