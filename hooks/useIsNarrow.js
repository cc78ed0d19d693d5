import { useWindowDimensions } from 'react-native'

import { useIsLandscape } from './useIsLandscape.js'

const MIN_REGULAR_WIDTH = 384

/** True on a small phone, and where large system text leaves as little room as one. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}

/** As useIsNarrow, for content that shares a landscape screen with a second column. */
export function useIsColumnNarrow() {
  const isLandscape = useIsLandscape()
  return useIsNarrow() || isLandscape
}
