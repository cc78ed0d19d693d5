import { createStore } from 'zustand/vanilla'

import { createId } from '../domain/journal/createId.js'
import { toIsoString } from '../domain/journal/formatTime.js'
import { interruptSession } from '../domain/journal/interruptSession.js'
import { createSession } from '../domain/journal/sessionSchema.js'
import { convertAbsenceToPause, getActiveSeconds } from '../domain/journal/sessionTime.js'
import { isInProgress } from '../domain/journal/summary.js'
import { roundFrequency } from '../domain/spectrum/grid.js'
import { createActiveRecording } from './recording/activeRecording.js'

const IDLE_STATE = {
  sessionId: null,
  source: null,
  readouts: { peakMHz: null, peakDb: null, signalDb: null, baselineDb: null, anomalyCount: 0 },
  // The plot's copy, which changes only with `revision`. The journal has the stored one.
  candidates: [],
  receiverStatus: 'none',
  lastFrameMs: null,
  frameRange: null,
  malformedFrameCount: 0,
  droppedFrameCount: 0,
  lineSearchStatus: null,
  reference: null,
  referenceCapture: null,
  pendingAbsence: null,
}

/**
 * The one session in progress. Its record, events and candidates are in the journal store.
 * `revision` changes when `source` has something new to draw. An action does nothing when it does
 * not apply, so a double tap acts once.
 */
export function createRecordingStore(context) {
  const { services, settingsStore, journalStore, deviceStore } = context
  const getJournal = journalStore.getState
  // The journal keeps a session in progress open.
  const findSessionInProgress = () =>
    Object.values(getJournal().entries)
      .map((entry) => entry.session)
      .find(isInProgress)

  return createStore((set, get) => {
    let recording = null
    let adoption = null
    let lastStop = Promise.resolve(null)
    let unsubscribers = null

    function attachSession(sessionId, spectra) {
      recording = createActiveRecording({ ...context, setState: set }, sessionId, spectra)
      const { source, getReference } = recording.recorder
      const pendingAbsence = recording.getSession().pendingAbsence ?? null
      set({ ...IDLE_STATE, sessionId, source, reference: getReference(), pendingAbsence })
      recording.startRecording()
    }

    function detachSession() {
      recording?.close()
      recording = null
      set(IDLE_STATE)
    }

    /** Takes up a session that a kill or a restore left in progress, paused at its last checkpoint. */
    async function adoptSession(sessionId) {
      const spectra = await getJournal().readSpectra(sessionId)
      const session = getJournal().entries[sessionId]?.session
      // During the read the store can be disposed, and the session attached by Start or deleted.
      if (!unsubscribers || recording || !session || !isInProgress(session)) return
      if (session.status === 'recording') {
        getJournal().updateSession(sessionId, interruptSession(session, 'paused'))
      }
      attachSession(sessionId, spectra)
    }

    function followJournal() {
      const session = recording && getJournal().entries[recording.sessionId]?.session
      if (session && isInProgress(session)) {
        const pendingAbsence = session.pendingAbsence ?? null
        if (pendingAbsence !== get().pendingAbsence) set({ pendingAbsence })
        recording.followReceiverAddress()
        return
      }
      if (recording) detachSession()
      const unattachedSession = findSessionInProgress()
      if (!unattachedSession || adoption) return
      adoption = adoptSession(unattachedSession.id).finally(() => {
        adoption = null
      })
    }

    function followAppState({ isAppActive }, previous) {
      if (isAppActive === previous.isAppActive) return
      recording?.handleAppState(isAppActive)
      if (!isAppActive) getJournal().flushWrites()
    }

    function updateSession(changes) {
      return recording && getJournal().updateSession(recording.sessionId, changes)
    }

    return {
      ...IDLE_STATE,
      revision: 0,

      /** Call once the journal is loaded, before any other action. */
      async restoreSession() {
        unsubscribers ??= [
          journalStore.subscribe(followJournal),
          deviceStore.subscribe(followAppState),
        ]
        followJournal()
        await adoption
      },

      /** Returns the new session's id, or that of the session already in progress. */
      startSession(fields) {
        const existingSession = findSessionInProgress()
        if (existingSession) return existingSession.id
        const { anomalyThresholdDb, site } = settingsStore.getState().settings
        const session = createSession(
          { anomalyThresholdDb, site, ...fields },
          services.clock.getCurrentTime()
        )
        getJournal().createSession(session)
        attachSession(session.id, null)
        return session.id
      },

      async pauseRecording() {
        if (recording?.getSession().status === 'recording') await recording.pauseRecording()
      },

      async resumeRecording() {
        if (recording?.getSession().status === 'paused') await recording.resumeRecording()
      },

      /** Resolves to the id of the completed session, once its files have been written. */
      stopRecording() {
        if (recording) {
          const { sessionId } = recording
          lastStop = recording.completeRecording().then(() => sessionId)
        }
        return lastStop
      },

      /** Saves an unnamed event at `cursorMHz`, or else at the live peak, and returns it. */
      markEvent(cursorMHz = null) {
        if (!recording) return null
        const { sessionId, recorder } = recording
        const frequencyMHz = cursorMHz ?? recorder.getLivePeakFrequency()
        const event = {
          id: createId(),
          sessionId,
          kind: 'mark',
          ut: toIsoString(services.clock.getCurrentTime()),
          label: '',
          freqMHz: frequencyMHz && roundFrequency(frequencyMHz),
        }
        getJournal().saveEvent(sessionId, event)
        return event
      },

      /** `answer` is 'observing' or 'pause'. */
      resolveAbsence(answer) {
        if (!get().pendingAbsence) return
        updateSession(
          answer === 'pause'
            ? convertAbsenceToPause(recording.getSession())
            : { pendingAbsence: null }
        )
      },

      getActiveSeconds: () =>
        recording ? getActiveSeconds(recording.getSession(), services.clock.getCurrentTime()) : 0,

      enableReceiver: () => updateSession({ usesReceiver: true }),
      reconnectReceiver: () => recording?.reconnectReceiver(),

      beginReference: () => recording?.referenceFlow.beginFlow(),
      startReferenceCapture: () => recording?.referenceFlow.startCapture(),
      finishReferenceCapture: () => recording?.referenceFlow.finishCapture(),
      cancelReferenceCapture: () => recording?.referenceFlow.cancelCapture(),
      endReference: () => recording?.referenceFlow.endFlow(),
      applyReference: (reference) => recording?.setReference(reference),
      removeReference: () => recording?.setReference(null),
      /** The grid that a reference captured now would have, or null before the first frame. */
      getReceiverGrid: () => recording?.recorder.getReceiverGrid() ?? null,

      /** Releases the socket and timers. It writes nothing, so `restoreSession` then acts as after a kill. */
      dispose() {
        unsubscribers?.forEach((unsubscribe) => unsubscribe())
        unsubscribers = null
        detachSession()
      },
    }
  })
}
