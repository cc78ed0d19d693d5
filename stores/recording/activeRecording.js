import {
  completeSession,
  findAbsence,
  pauseSession,
  resumeSession,
} from '../../domain/journal/sessionTime.js'
import { createRecorder } from '../../domain/spectrum/recorder.js'
import { createCheckpoints } from './checkpoints.js'
import { createLiveFeed } from './liveFeed.js'
import { createReferenceFlow } from './referenceFlow.js'

const TICK_INTERVAL_MS = 1000

/**
 * Runs the session in progress until `close` is called: its recorder, receiver, checkpoints and
 * wake lock. `context` holds the services, the other stores and the recording store's `setState`.
 */
export function createActiveRecording(context, sessionId, spectra) {
  const { services, settingsStore, libraryStore, journalStore, deviceStore, setState } = context
  const { clock, keepAwake } = services
  const getEntry = () => journalStore.getState().entries[sessionId]
  const getSession = () => getEntry().session

  const recorder = createRecorder({ ...getEntry(), spectra, masks: libraryStore.getState().masks })
  const checkpoints = createCheckpoints({ sessionId, recorder, journalStore })
  const referenceFlow = createReferenceFlow({ clock, onStepChange: handleReferenceStep })
  const feed = createLiveFeed(context, { recorder, referenceFlow, onFrame: handleFrame })
  let isRecordingFrames = getSession().status === 'recording'
  let isKeptAwake = false
  let hasChangedSinceTick = false
  let lastTickMs = clock.getCurrentTime()
  let backgroundedMs = null

  function runTick() {
    lastTickMs = clock.getCurrentTime()
    const previousCandidates = recorder.getCandidates()
    recorder.advanceTime(lastTickMs)
    checkpoints.saveUrgentFindings(lastTickMs)
    checkpoints.saveWhatIsDue(lastTickMs, deviceStore.getState())
    if (hasChangedSinceTick || recorder.getCandidates() !== previousCandidates) feed.requestRedraw()
    hasChangedSinceTick = false
  }

  function handleFrame(measurement, timeMs) {
    hasChangedSinceTick = true
    if (measurement && isRecordingFrames) checkpoints.markSpectraChanged()
    if (measurement) referenceFlow.addMeasurement(measurement)
    checkpoints.saveUrgentFindings(timeMs)
    // Android stops timers in the background, but can still deliver frames.
    if (Math.abs(timeMs - lastTickMs) >= 2 * TICK_INTERVAL_MS) runTick()
  }

  function setKeptAwake(isNeeded) {
    if (isNeeded === isKeptAwake) return
    isKeptAwake = isNeeded
    if (isNeeded) keepAwake.acquireLock()
    else keepAwake.releaseLock()
  }

  /** Frames are recorded only while `status` is 'recording' and the dish is on the target. */
  function followStatus(status, timeMs) {
    setKeptAwake(status === 'recording' || referenceFlow.isOpen())
    const shouldRecord = status === 'recording' && !referenceFlow.isOpen()
    if (shouldRecord === isRecordingFrames) return
    isRecordingFrames = shouldRecord
    if (shouldRecord) recorder.resumeRecording(timeMs)
    else recorder.pauseRecording(timeMs)
  }

  function changeStatus(computeChanges) {
    const timeMs = clock.getCurrentTime()
    const changes = computeChanges(getSession(), timeMs)
    followStatus(changes.status, timeMs)
    if (changes.status === 'completed') recorder.finishRecording(timeMs)
    return checkpoints.saveAll(timeMs, changes)
  }

  function setReference(reference) {
    recorder.setReference(reference)
    checkpoints.markSpectraChanged()
    recorder.advanceTime(clock.getCurrentTime())
    checkpoints.saveAll(clock.getCurrentTime())
    setState({ reference })
    feed.requestRedraw()
  }

  function handleReferenceStep(capturedReference) {
    const timeMs = clock.getCurrentTime()
    followStatus(getSession().status, timeMs)
    if (!referenceFlow.isOpen()) recorder.excludeFramesBefore(timeMs)
    if (capturedReference) setReference(libraryStore.getState().saveReference(capturedReference))
    setState({ referenceCapture: referenceFlow.getState() })
  }

  function handleAppState(isAppActive) {
    const timeMs = clock.getCurrentTime()
    if (!isAppActive) {
      backgroundedMs = timeMs
      // A paused session is saved already, and a new updatedAt would make it win over a backup.
      if (getSession().status === 'recording') checkpoints.saveAll(timeMs)
      return
    }
    const pendingAbsence = findAbsence(getSession(), backgroundedMs ?? timeMs, timeMs)
    if (pendingAbsence && getSession().status === 'recording') {
      checkpoints.saveAll(timeMs, { pendingAbsence })
    }
    recorder.endGap(timeMs)
    feed.reconnectReceiver()
    feed.requestRedraw()
  }

  function followReceiverAddress() {
    feed.setUrl(getSession().usesReceiver ? settingsStore.getState().settings.receiverUrl : '')
  }

  const tickTimer = setInterval(runTick, TICK_INTERVAL_MS)
  const unsubscribers = [
    settingsStore.subscribe(followReceiverAddress),
    libraryStore.subscribe(({ masks }, previous) => {
      if (masks === previous.masks) return
      recorder.setMasks(masks)
      hasChangedSinceTick = true
    }),
  ]

  return {
    sessionId,
    recorder,
    referenceFlow,
    getSession,
    setReference,
    followReceiverAddress,
    handleAppState,
    reconnectReceiver: feed.reconnectReceiver,
    pauseRecording: () => changeStatus(pauseSession),
    resumeRecording: () => changeStatus(resumeSession),
    completeRecording: () => changeStatus(completeSession),

    startRecording() {
      followStatus(getSession().status, clock.getCurrentTime())
      followReceiverAddress()
      feed.publishState()
    },

    /** Releases everything, and writes nothing. */
    close() {
      clearInterval(tickTimer)
      unsubscribers.forEach((unsubscribe) => unsubscribe())
      checkpoints.cancelSteps()
      feed.close()
      setKeptAwake(false)
    },
  }
}
