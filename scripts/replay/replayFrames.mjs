import {
  ANALYZER_RANGE,
  BAND_ID_BY_PRESET_KIND,
  BUILT_IN_BANDS,
} from '../../domain/journal/bands.js'
import { toIsoString } from '../../domain/journal/formatTime.js'
import { createSession } from '../../domain/journal/sessionSchema.js'
import { checkpointTime, completeSession } from '../../domain/journal/sessionTime.js'
import { DEFAULT_SETTINGS } from '../../domain/journal/settings.js'
import { removeRecord, upsertRecord } from '../../domain/journal/storedFormat.js'
import { resolveBurstChange } from '../../domain/spectrum/burstEvents.js'
import { flattenPeakHold } from '../../domain/spectrum/flattenPeakHold.js'
import { createFrameMonitor } from '../../domain/spectrum/frameMonitor.js'
import { createRecorder } from '../../domain/spectrum/recorder.js'
import { createReferenceCapture } from '../../domain/spectrum/referenceCapture.js'
import { runAllSteps } from '../../domain/spectrum/storedSpectra.js'

/** The session fields of `presetKind`. The kind 'custom' spans the whole analyzer range. */
export function getPresetFields(presetKind) {
  const band = BUILT_IN_BANDS.find(({ id }) => id === BAND_ID_BY_PRESET_KIND[presetKind])
  const { minMHz, maxMHz } = band ?? ANALYZER_RANGE
  return { presetKind, bandId: band?.id, bandName: band?.name, minMHz, maxMHz }
}

/** Averages `timedFrames`, an async iterable of `{ frame, timeMs }`. Null if none is in `span`. */
export async function captureReference(timedFrames, span) {
  const monitor = createFrameMonitor(span)
  const capture = createReferenceCapture()
  let lastTimeMs
  for await (const { frame, timeMs } of timedFrames) {
    const measurement = monitor.measureFrame(frame, timeMs)
    if (measurement) capture.addMeasurement(measurement)
    lastTimeMs = timeMs
  }
  return capture.createReference(lastTimeMs)
}

function applyBurstChanges(events, burstChanges, timeMs) {
  return burstChanges.reduce((updatedEvents, change) => {
    const { savedEvent, deletedEventId } = resolveBurstChange(updatedEvents, change)
    if (!savedEvent) return removeRecord(updatedEvents, deletedEventId)
    return upsertRecord(updatedEvents, { ...savedEvent, updatedAt: toIsoString(timeMs) })
  }, events)
}

/** Records `timedFrames`, which must not be empty. Resolves to `{ session, candidates, events }`. */
export async function recordSession(timedFrames, fields, reference) {
  let session
  let recorder
  let lastTimeMs
  for await (const { frame, timeMs } of timedFrames) {
    if (!session) {
      const { anomalyThresholdDb } = DEFAULT_SETTINGS
      session = createSession(
        { raDeg: 0, decDeg: 0, usesReceiver: true, anomalyThresholdDb, ...fields },
        timeMs
      )
      recorder = createRecorder({ session })
      recorder.setReference(reference)
    }
    recorder.addFrame(frame, timeMs)
    recorder.advanceTime(timeMs)
    session = { ...session, ...checkpointTime(session, timeMs) }
    lastTimeMs = timeMs
  }

  recorder.finishRecording(lastTimeMs)
  const { candidates, burstChanges } = recorder.takeFindings()
  return {
    session: {
      ...session,
      ...completeSession(session, lastTimeMs),
      ...recorder.getCounters(),
      sparkline: recorder.createSparkline(),
      updatedAt: toIsoString(lastTimeMs),
      ...flattenPeakHold(runAllSteps(recorder.encodeSpectra())),
    },
    candidates: candidates ?? [],
    events: applyBurstChanges([], burstChanges, lastTimeMs),
  }
}
