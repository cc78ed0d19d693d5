import { useJournalStore } from '../../hooks/useStores.js'

/** The record of the session on Live. It changes at each checkpoint, so use it in small components. */
export function useLiveSession(sessionId) {
  return useJournalStore((state) => state.entries[sessionId]?.session)
}
