import { createStore } from 'zustand/vanilla'

import { createId } from '../domain/journal/createId.js'
import { interruptSession } from '../domain/journal/interruptSession.js'
import { getNextUpdatedAt, removeRecord, upsertRecord } from '../domain/journal/storedFormat.js'
import { createSummary, isInProgress, upsertSummary } from '../domain/journal/summary.js'

/**
 * `summaries` lists every session, newest first. `entries` holds `{ session, events, candidates }`
 * of the opened ones. A change applies to the state at once and resolves after the write was
 * attempted. A change to a deleted or unknown session does nothing.
 */
export function createJournalStore({ services, storage }) {
  return createStore((set, get) => {
    const hasSession = (sessionId) => get().summaries.some(({ id }) => id === sessionId)

    const stampRecord = (record, previousRecord) => ({
      ...record,
      updatedAt: getNextUpdatedAt(previousRecord, services.clock.getCurrentTime()),
    })

    function setEntry(entry) {
      set(({ entries, summaries }) => ({
        entries: { ...entries, [entry.session.id]: entry },
        summaries: upsertSummary(summaries, createSummary(entry)),
      }))
    }

    async function openSession(sessionId) {
      if (!get().entries[sessionId] && hasSession(sessionId)) {
        const entry = await storage.readEntry(sessionId)
        // The session can be opened by another caller, or deleted, during the read.
        if (entry && !get().entries[sessionId] && hasSession(sessionId)) setEntry(entry)
      }
      return get().entries[sessionId] ?? null
    }

    async function changeEntry(sessionId, partName, computeValue) {
      if (!get().entries[sessionId]) await openSession(sessionId)
      const entry = get().entries[sessionId]
      if (!entry) return
      const value = computeValue(entry[partName])
      // Queued first, because a subscriber can react to the new state with a later change.
      const write = storage.writeSessionFile(sessionId, partName, value)
      setEntry({ ...entry, [partName]: value })
      await write
    }

    const updateSession = (sessionId, changes) =>
      changeEntry(sessionId, 'session', (session) =>
        stampRecord({ ...session, ...changes }, session)
      )

    const readPart = async (sessionId, partName) =>
      hasSession(sessionId) ? storage.readSessionFile(sessionId, partName) : null

    async function writePart(sessionId, partName, value) {
      if (hasSession(sessionId)) await storage.writeSessionFile(sessionId, partName, value)
    }

    return {
      summaries: [],
      entries: {},

      async loadJournal() {
        set({ summaries: await storage.readSummaries() })
        const [current, ...superseded] = get().summaries.filter(isInProgress)
        // A session whose Stop could not be written is found in progress beside its successor.
        for (const { id } of superseded) {
          await changeEntry(id, 'session', (session) => interruptSession(session, 'completed'))
        }
        if (current) await openSession(current.id)
        // Not awaited: the repaired index is needed only by the next launch.
        storage.flushWrites()
      },

      hasSession,
      openSession,

      createSession(fields) {
        const session = stampRecord(fields)
        const write = storage.writeSessionFile(session.id, 'session', session)
        setEntry({ session, events: [], candidates: [] })
        return write
      },

      updateSession,

      saveEvent: (sessionId, event) =>
        changeEntry(sessionId, 'events', (events) => {
          const previousEvent = events.find(({ id }) => id === event.id)
          const fields = { ...previousEvent, ...event, id: event.id ?? createId(), sessionId }
          return upsertRecord(events, stampRecord(fields, previousEvent))
        }),

      deleteEvent: (sessionId, eventId) =>
        changeEntry(sessionId, 'events', (events) => removeRecord(events, eventId)),

      setCandidates: (sessionId, candidates) =>
        changeEntry(sessionId, 'candidates', () => candidates),

      readSpectra: (sessionId) => readPart(sessionId, 'spectra'),
      saveSpectra: (sessionId, spectra) => writePart(sessionId, 'spectra', spectra),
      readComparison: (sessionId) => readPart(sessionId, 'comparison'),
      saveComparison: (sessionId, comparison) => writePart(sessionId, 'comparison', comparison),

      /** Resolves to the file's path, or null for a deleted session. Rejects if the write fails. */
      writeShareFile: storage.writeShareFile,

      deleteSession(sessionId) {
        if (!hasSession(sessionId)) return Promise.resolve()
        const deletion = storage.deleteSession(sessionId)
        const { [sessionId]: deletedEntry, ...entries } = get().entries
        set({ entries, summaries: removeRecord(get().summaries, sessionId) })
        return deletion
      },

      flushWrites: () => storage.flushWrites(),

      /** Shows an entry that a restore has stored. It is opened only if it is, or must be, open. */
      showRestoredEntry(entry) {
        if (get().entries[entry.session.id] || isInProgress(entry.session)) setEntry(entry)
        else set({ summaries: upsertSummary(get().summaries, createSummary(entry)) })
      },

      /** Resets the state after the files were deleted. */
      resetJournal: () => set({ summaries: [], entries: {} }),
    }
  })
}
