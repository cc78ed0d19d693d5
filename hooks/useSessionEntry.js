import { useEffect, useState } from 'react'

import { useJournalStore } from './useStores.js'

/**
 * Opens a session. Returns `{ entry, isLoading }`, where `entry` is `{ session, events,
 * candidates }`, or undefined while it loads and if it cannot be read.
 */
export function useSessionEntry(sessionId) {
  const entry = useJournalStore((state) => state.entries[sessionId])
  const openSession = useJournalStore((state) => state.openSession)
  const [settledSessionId, setSettledSessionId] = useState(null)

  useEffect(() => {
    openSession(sessionId).then(() => setSettledSessionId(sessionId))
  }, [openSession, sessionId])

  return { entry, isLoading: !entry && settledSessionId !== sessionId }
}
