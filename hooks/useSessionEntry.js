import { useEffect, useState } from 'react'

import { useSessionWithoutNotes } from './useSessionFields.js'
import { useJournalStore } from './useStores.js'

/**
 * Opens a session. Returns `{ entry, isLoading }`, where `entry` is `{ session, events,
 * candidates }`, or undefined while it loads and if it cannot be read. `session` has no notes.
 */
export function useSessionEntry(sessionId) {
  const session = useSessionWithoutNotes(sessionId)
  const events = useJournalStore((state) => state.entries[sessionId]?.events)
  const candidates = useJournalStore((state) => state.entries[sessionId]?.candidates)
  const openSession = useJournalStore((state) => state.openSession)
  const [unreadableSessionId, setUnreadableSessionId] = useState(null)

  useEffect(() => {
    openSession(sessionId).then((entry) => {
      if (!entry) setUnreadableSessionId(sessionId)
    })
  }, [openSession, sessionId])

  return {
    entry: session && { session, events, candidates },
    isLoading: !session && unreadableSessionId !== sessionId,
  }
}
