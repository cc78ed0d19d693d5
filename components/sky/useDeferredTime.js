import { useDeferredValue } from 'react'

import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'

/**
 * The current time for ephemeris work, or null in the first render. React supplies each value in a
 * background render that yields between components, so a screen opens without waiting for the work.
 */
export function useDeferredTime(intervalMs = MS_PER_MINUTE) {
  return useDeferredValue(useCurrentTime(intervalMs), null)
}
