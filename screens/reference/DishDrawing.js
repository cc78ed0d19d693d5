import Svg, { Circle, G, Path } from 'react-native-svg'

import { useTheme } from '../../components/ThemeProvider.js'

// The dish is drawn facing right, and turns about the top of its mast.
const PIVOT = '24 27'
const STARS = [
  { cx: 53, cy: 7, r: 1.6 },
  { cx: 61, cy: 16, r: 1.1 },
  { cx: 43, cy: 3, r: 1 },
]

/** A dish that points at the ground or at the sky. `hasWaves` shows it receiving. */
export function DishDrawing({ isPointingUp, hasWaves, color }) {
  const { colors } = useTheme()
  const stroke = colors[color]
  return (
    <Svg width={72} height={63} viewBox="0 0 64 56" aria-hidden>
      <G stroke={stroke} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M4 54H60" opacity={0.5} />
        <Path d="M15 54L20 31L24 27M20 31L23 54" />
        <G transform={`rotate(${isPointingUp ? -38 : 32} ${PIVOT})`}>
          <Path d="M32 11Q16 27 32 43Z" fill={stroke} fillOpacity={0.18} />
          <Path d="M32 17L42 27L32 37" strokeWidth={1} />
          <Circle cx={42} cy={27} r={1.5} fill={stroke} />
          {hasWaves && <Path d="M48 22Q51 27 48 32M53 19Q58 27 53 35" />}
        </G>
      </G>
      {isPointingUp && STARS.map((star) => <Circle key={star.cx} {...star} fill={stroke} />)}
    </Svg>
  )
}
