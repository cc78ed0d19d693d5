import { useShallow } from 'zustand/react/shallow'

import { isInProgress } from '../domain/journal/summary.js'
import { useJournalStore } from './useStores.js'

/** `{ targetName, status }` of the session in progress, or undefined. A checkpoint changes neither. */
export function useSessionInProgress() {
  return useJournalStore(
    useShallow(({ summaries }) => {
      const summary = summaries.find(isInProgress)
      return summary && { targetName: summary.targetName, status: summary.status }
    })
  )
}
