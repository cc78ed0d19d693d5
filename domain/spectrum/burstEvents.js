import { createId } from '../journal/createId.js'
import { toIsoString } from '../journal/formatTime.js'
import { isSolarSystemSession } from '../journal/sessionSchema.js'
import { roundLevel } from './decibels.js'
import { createBurstDetector } from './detection/burstDetector.js'
import { roundFrequency } from './grid.js'

export const isBurstSession = isSolarSystemSession

// The label is left out, so that an update does not replace the one that the observer gave.
function createEventFields(burst, id, sessionId) {
  return {
    id,
    sessionId,
    kind: 'burst',
    ut: toIsoString(burst.startMs),
    endUT: toIsoString(burst.endMs),
    freqMHz: null,
    minMHz: roundFrequency(burst.minMHz),
    maxMHz: roundFrequency(burst.maxMHz),
    strengthDb: roundLevel(burst.strengthDb),
  }
}

/** Runs the burst detector and collects its changes. Returns null for a session without bursts. */
export function createBurstCollector(session, masks) {
  if (!isBurstSession(session)) return null
  const detector = createBurstDetector({ masks })
  const eventIdByBurstId = new Map()
  const changeByEventId = new Map()
  let hasUrgentChange = false

  function collectChanges(detectorChanges) {
    for (const { type, burst } of detectorChanges) {
      if (type === 'start') eventIdByBurstId.set(burst.id, createId())
      const eventId = eventIdByBurstId.get(burst.id)
      changeByEventId.set(eventId, {
        fields: createEventFields(burst, eventId, session.id),
        isNew: type === 'start' || Boolean(changeByEventId.get(eventId)?.isNew),
        isWithdrawn: type === 'withdraw',
      })
      hasUrgentChange ||= type !== 'update'
    }
  }

  return {
    addFrame: (frame, timeMs) => collectChanges(detector.addFrame(frame, timeMs)),
    finishBursts: (timeMs) => collectChanges(detector.finishBursts(timeMs)),
    setMasks: (newMasks) => detector.setMasks(newMasks),
    hasUrgentChange: () => hasUrgentChange,
    /** The latest `{ fields, isNew, isWithdrawn }` of each burst that changed since the last call. */
    takeChanges() {
      const changes = [...changeByEventId.values()]
      changeByEventId.clear()
      hasUrgentChange = false
      return changes
    },
  }
}

/**
 * What a change from the collector means for a session's `events`: `{ savedEvent }`,
 * `{ deletedEventId }` or `{}`. A burst that the observer named keeps its label and is never
 * withdrawn, and one that they deleted stays deleted.
 */
export function resolveBurstChange(events, { fields, isNew, isWithdrawn }) {
  const event = events.find(({ id }) => id === fields.id)
  if (isWithdrawn) return event?.label === '' ? { deletedEventId: event.id } : {}
  return event || isNew ? { savedEvent: { label: '', ...event, ...fields } } : {}
}
