import { MS_PER_MINUTE, toIsoString } from '../../domain/journal/formatTime.js'
import { createSession } from '../../domain/journal/sessionSchema.js'
import { completeSession, pauseSession, resumeSession } from '../../domain/journal/sessionTime.js'
import { resolveBurstChange } from '../../domain/spectrum/burstEvents.js'
import { createFrameMonitor } from '../../domain/spectrum/frameMonitor.js'
import { createRecorder } from '../../domain/spectrum/recorder.js'
import { createReferenceCapture } from '../../domain/spectrum/referenceCapture.js'
import { runAllSteps } from '../../domain/spectrum/storedSpectra.js'
import { SAMPLE_SITE } from './sampleLibrary.js'

const REFERENCE_FRAME_COUNT = 20
// The line search is the slowest step. One early run dates the candidate, and finish refines it.
const EARLY_SEARCH_FRAME_INDEX = 10

const getMinuteTime = (plan, minute) => plan.startMs + Math.round(minute * MS_PER_MINUTE)

function captureReference(session, { intervalMs, generateReferenceFrame }, endMs) {
  const monitor = createFrameMonitor(session)
  const capture = createReferenceCapture()
  for (let remainingCount = REFERENCE_FRAME_COUNT; remainingCount > 0; remainingCount--) {
    const timeMs = endMs - remainingCount * intervalMs
    capture.addMeasurement(monitor.measureFrame(generateReferenceFrame(timeMs), timeMs))
  }
  return capture.createReference(endMs)
}

function isPausedAt({ pauses }, timeMs) {
  return pauses.some(
    ({ fromUT, toUT }) => Date.parse(fromUT) <= timeMs && timeMs < Date.parse(toUT)
  )
}

function recordSignal(startedSession, completedSession, signal) {
  const startMs = Date.parse(completedSession.startUT)
  const endMs = Date.parse(completedSession.endUT)
  const recorder = createRecorder({ session: startedSession })
  if (signal.generateReferenceFrame) {
    recorder.setReference(captureReference(startedSession, signal, startMs))
  }
  for (let index = 0; startMs + index * signal.intervalMs <= endMs; index++) {
    const timeMs = startMs + index * signal.intervalMs
    if (isPausedAt(completedSession, timeMs)) continue
    recorder.addFrame(signal.generateFrame(timeMs), timeMs)
    if (index === EARLY_SEARCH_FRAME_INDEX) recorder.advanceTime(timeMs)
  }
  recorder.finishRecording(endMs)

  const { candidates, burstChanges } = recorder.takeFindings()
  return {
    counters: { ...recorder.getCounters(), sparkline: recorder.createSparkline() },
    bursts: burstChanges.flatMap((change) => resolveBurstChange([], change).savedEvent ?? []),
    candidates: candidates ?? [],
    spectra: runAllSteps(recorder.encodeSpectra()),
  }
}

function completePlannedSession(startedSession, plan) {
  const session = { ...startedSession }
  if (plan.pause) {
    Object.assign(session, pauseSession(session, getMinuteTime(plan, plan.pause.fromMinute)))
    Object.assign(session, resumeSession(session, getMinuteTime(plan, plan.pause.toMinute)))
  }
  return { ...session, ...completeSession(session, plan.startMs + plan.durationMs) }
}

/** Runs a plan through the recorder. Returns `{ session, events, candidates, spectra }`. */
export function recordPlan(plan) {
  const fields = { ...plan.fields, site: SAMPLE_SITE, usesReceiver: Boolean(plan.createSignal) }
  const startedSession = { ...createSession(fields, plan.startMs), id: plan.id }
  const session = completePlannedSession(startedSession, plan)
  const marks = (plan.marks ?? []).map(({ minute, label, freqMHz = null }) => ({
    kind: 'mark',
    ut: toIsoString(getMinuteTime(plan, minute)),
    label,
    freqMHz,
  }))
  if (!plan.createSignal) return { session, events: marks, candidates: [], spectra: null }

  const { counters, bursts, ...results } = recordSignal(
    startedSession,
    session,
    plan.createSignal(session)
  )
  return { session: { ...session, ...counters }, events: [...marks, ...bursts], ...results }
}
