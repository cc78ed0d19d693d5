import { createSession } from '../../domain/journal/sessionSchema.js'
import { createFrameMonitor } from '../../domain/spectrum/frameMonitor.js'
import { createRecorder } from '../../domain/spectrum/recorder.js'
import { createReferenceCapture } from '../../domain/spectrum/referenceCapture.js'
import { runAllSteps } from '../../domain/spectrum/storedSpectra.js'

export const START_MS = Date.parse('2026-07-01T12:00:00.000Z')

const SESSION_FIELDS = {
  targetName: 'Orion',
  presetKind: 'hydrogen',
  raDeg: 0,
  decDeg: 0,
  minMHz: 1400,
  maxMHz: 1440,
}

/** A recorder with its own clock. `fields` change the session, and `spectra` and `candidates` are what it continues. */
export function startRecorder(fields, { spectra, candidates = [], startMs = START_MS } = {}) {
  const session = createSession({ ...SESSION_FIELDS, ...fields }, startMs)
  const recorder = createRecorder({ session, spectra, candidates })
  let timeMs = startMs

  /** Adds each frame `intervalMs` after the previous one. */
  function addFrames(frames, intervalMs = 1000) {
    for (const frame of frames) {
      timeMs += intervalMs
      recorder.addFrame(frame, timeMs)
    }
    recorder.advanceTime(timeMs)
  }

  return {
    ...recorder,
    addFrames,
    getTime: () => timeMs,
    getCandidates: () => (candidates = recorder.takeFindings().candidates ?? candidates),
    /** The stored form, as it reads after a round trip through a file. */
    getSpectra: () => JSON.parse(JSON.stringify(runAllSteps(recorder.encodeSpectra()))),
  }
}

export function recordFrames(frames, fields) {
  const recorder = startRecorder(fields)
  recorder.addFrames(frames)
  return recorder
}

export function captureReference(frames, span = SESSION_FIELDS) {
  const monitor = createFrameMonitor(span)
  const capture = createReferenceCapture()
  for (const frame of frames) capture.addMeasurement(monitor.measureFrame(frame, 0))
  return capture.createReference(0)
}

export const repeatFrame = (frame, count) => new Array(count).fill(frame)
