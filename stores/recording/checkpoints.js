import { checkpointTime } from '../../domain/journal/sessionTime.js'
import { resolveBurstChange } from '../../domain/spectrum/burstEvents.js'
import { runAllSteps } from '../../domain/spectrum/storedSpectra.js'

const COUNTERS_INTERVAL_MS = 2000
const SPECTRA_INTERVAL_MS = 30_000

// A timer can fire slightly early, which must not postpone a checkpoint by a whole tick.
const TIMER_TOLERANCE_MS = 100

// The magnitude makes a checkpoint due after the clock was set backwards.
const isDue = (lastMs, intervalMs, timeMs) =>
  Math.abs(timeMs - lastMs) >= intervalMs - TIMER_TOLERANCE_MS

/** Writes what `recorder` has derived from frames to the journal. */
export function createCheckpoints({ sessionId, recorder, journalStore }) {
  const getJournal = journalStore.getState
  const getEntry = () => getJournal().entries[sessionId]
  let lastCountersMs = Date.parse(getEntry().session.checkpointUT ?? getEntry().session.startUT)
  let lastSpectraMs = -Infinity
  let hasUnsavedSpectra = false
  let stepTimer = null

  function saveFindings() {
    const { candidates, burstChanges } = recorder.takeFindings()
    const writes = candidates ? [getJournal().setCandidates(sessionId, candidates)] : []
    for (const change of burstChanges) {
      const { savedEvent, deletedEventId } = resolveBurstChange(getEntry().events, change)
      if (savedEvent) writes.push(getJournal().saveEvent(sessionId, savedEvent))
      if (deletedEventId) writes.push(getJournal().deleteEvent(sessionId, deletedEventId))
    }
    return Promise.all(writes)
  }

  function saveCounters(timeMs, sessionChanges) {
    lastCountersMs = timeMs
    const changes = {
      ...checkpointTime(getEntry().session, timeMs),
      ...recorder.getCounters(),
      ...sessionChanges,
    }
    return Promise.all([saveFindings(), getJournal().updateSession(sessionId, changes)])
  }

  function cancelSteps() {
    clearTimeout(stepTimer)
    stepTimer = null
  }

  function* writeSpectra() {
    getJournal().updateSession(sessionId, { sparkline: recorder.createSparkline() })
    yield
    const spectra = yield* recorder.encodeSpectra()
    getJournal().saveSpectra(sessionId, spectra)
  }

  /** Runs one step on each timer, so that frames and touches are handled in between. */
  function saveSpectraInSteps(timeMs) {
    if (stepTimer !== null) return
    lastSpectraMs = timeMs
    hasUnsavedSpectra = false
    const steps = writeSpectra()
    function runStep() {
      stepTimer = steps.next().done ? null : setTimeout(runStep, 0)
    }
    stepTimer = setTimeout(runStep, 0)
  }

  /** Writes everything now, and `sessionChanges` last. Resolves when the writes were attempted. */
  function saveAll(timeMs, sessionChanges) {
    const writes = []
    if (hasUnsavedSpectra || stepTimer !== null) {
      cancelSteps()
      lastSpectraMs = timeMs
      hasUnsavedSpectra = false
      writes.push(getJournal().saveSpectra(sessionId, runAllSteps(recorder.encodeSpectra())))
    }
    writes.push(saveCounters(timeMs, { sparkline: recorder.createSparkline(), ...sessionChanges }))
    return Promise.all(writes)
  }

  return {
    saveAll,
    cancelSteps,
    markSpectraChanged() {
      hasUnsavedSpectra = true
    },

    /** A new or withdrawn candidate or burst does not wait for the next checkpoint. */
    saveUrgentFindings(timeMs) {
      if (recorder.hasUrgentFindings()) saveCounters(timeMs)
    },

    /** Android runs no timers in the background, so there the spectra are encoded in one go. */
    saveWhatIsDue(timeMs, { isAppActive }) {
      if (hasUnsavedSpectra && isDue(lastSpectraMs, SPECTRA_INTERVAL_MS, timeMs)) {
        if (isAppActive) saveSpectraInSteps(timeMs)
        else saveAll(timeMs)
      }
      if (getEntry().session.status !== 'recording') saveFindings()
      else if (isDue(lastCountersMs, COUNTERS_INTERVAL_MS, timeMs)) saveCounters(timeMs)
    },
  }
}
