import { useShallow } from 'zustand/react/shallow'

import { NOTE_NAMES } from '../domain/journal/sessionSchema.js'
import { useJournalStore } from './useStores.js'

const KEYSTROKE_FIELD_NAMES = [...NOTE_NAMES, 'updatedAt']
const CHECKPOINT_FIELD_NAMES = [
  ...KEYSTROKE_FIELD_NAMES,
  'activeSeconds',
  'checkpointUT',
  'peakMHz',
  'peakDb',
  'anomalyCount',
  'coveredRanges',
  'sparkline',
]

function useSessionWithout(sessionId, fieldNames) {
  return useJournalStore(
    useShallow(({ entries }) => {
      if (!entries[sessionId]) return undefined
      const fields = { ...entries[sessionId].session }
      for (const fieldName of fieldNames) delete fields[fieldName]
      return fields
    })
  )
}

/** An opened session without its notes, so that typing one does not render the caller. */
export const useSessionWithoutNotes = (sessionId) =>
  useSessionWithout(sessionId, KEYSTROKE_FIELD_NAMES)

/** As useSessionWithoutNotes, and without the time and counters that each checkpoint changes. */
export const useLiveSession = (sessionId) => useSessionWithout(sessionId, CHECKPOINT_FIELD_NAMES)
