import { useMemo } from 'react'

import { BUILT_IN_BANDS } from '../domain/journal/bands.js'
import { useLibraryStore } from './useStores.js'

/** The built-in bands, then the observer's own. */
export function useBands() {
  const ownBands = useLibraryStore((state) => state.bands)
  return useMemo(() => [...BUILT_IN_BANDS, ...ownBands], [ownBands])
}
