import { useMemo } from 'react'

import {
  getRightAscensionRange,
  isDriftScan,
} from '../../domain/spectrum/display/rightAscensionTicks.js'

/** The right ascension at both ends of `timeRange`, or null unless the session is a drift scan. */
export function useRightAscensionRange({ drift, site }, timeRange) {
  return useMemo(() => {
    const pointing = { drift, site }
    return timeRange && isDriftScan(pointing) ? getRightAscensionRange(pointing, timeRange) : null
  }, [drift, site, timeRange])
}
