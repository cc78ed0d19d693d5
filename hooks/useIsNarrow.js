import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 384

/** True on a small phone, and where large system text leaves as little room as one. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
