// Analyses the frames of one session. It has no timer and does no I/O: the caller supplies the time,
// calls advanceTime about once a second, and stores what the recorder reports.

import { createBurstCollector } from './burstEvents.js'
import { addThresholdHit, updateIntegratedCandidate } from './candidates.js'
import { sumLinearPower } from './decibels.js'
import { createFrameCounters } from './frameCounters.js'
import { createFrameMonitor } from './frameMonitor.js'
import { getEnclosingRange } from './grid.js'
import { createIntegrator } from './integrator.js'
import { searchHydrogenLine } from './lineSearch.js'
import { HYDROGEN_LINE, HYDROXYL_LINE } from './lineTable.js'
import { createLiveSource } from './liveSource.js'
import { isReferenceApplicable } from './passbands.js'
import { getReferenceGrid } from './referenceCapture.js'
import { createSignalHistory } from './signalHistory.js'
import { createSparkline } from './sparkline.js'
import {
  decodeSpectrum,
  encodeSpectra,
  restoreHistory,
  restoreIntegrations,
} from './storedSpectra.js'
import { createHydroxylFinder, findThresholdHit } from './thresholdHit.js'

const LINE_SEARCH_INTERVAL_MS = 5000

/** `spectra` and `candidates` are what an earlier recorder of the same `session` left in storage. */
export function createRecorder({
  session,
  spectra = null,
  candidates: storedCandidates = [],
  masks: initialMasks = [],
}) {
  const monitor = createFrameMonitor(session, session.anomalyThresholdDb)
  const { liveSpectrum } = monitor
  const counters = createFrameCounters(session, spectra?.excursionEdgesMHz)
  const integrator = createIntegrator(spectra ? restoreIntegrations(spectra) : {})
  const history = createSignalHistory(session, spectra && restoreHistory(spectra))
  const findHydroxylHit = createHydroxylFinder(session.anomalyThresholdDb)
  const bursts = createBurstCollector(session, initialMasks)

  let masks = initialMasks
  let reference = spectra?.reference ?? null
  let referenceSpectrum = reference && decodeSpectrum(reference.spectrum)
  let appliedReference = selectAppliedReference()
  let candidates = storedCandidates
  let reportedCandidates = candidates
  let lineSearchStatus = session.lineSearchStatus
  let isLineSearchStale = false
  let nextLineSearchMs = -Infinity
  let isRecording = session.status === 'recording'
  let excludedUntilMs = -Infinity
  let lastTimeMs = Date.parse(session.checkpointUT ?? session.startUT)

  function selectAppliedReference() {
    return isReferenceApplicable(reference, integrator.getTunings()) ? referenceSpectrum : null
  }

  function followClock(timeMs) {
    if (timeMs < lastTimeMs) {
      history.shiftTime(timeMs - lastTimeMs)
      monitor.endGap(timeMs)
      excludedUntilMs = -Infinity
      nextLineSearchMs = -Infinity
    }
    lastTimeMs = timeMs
  }

  function addHit(line, hit, timeMs) {
    if (hit) candidates = addThresholdHit(candidates, { session, line, hit, timeMs })
  }

  function recordMeasurement(measurement) {
    const { frame, timeMs, durationMs } = measurement
    counters.addFrame(frame)
    addHit(HYDROGEN_LINE, findThresholdHit(frame, HYDROGEN_LINE), timeMs)
    history.addMeasurement(measurement, (binGroups) => {
      liveSpectrum.setTotalPower(integrator.addFrame(frame, durationMs, binGroups))
      return liveSpectrum.getMeanPower()
    })
    bursts?.addFrame(frame, timeMs)
    isLineSearchStale = true
  }

  /** Returns the frame monitor's measurement, or null for a frame wholly outside the span. */
  function addFrame(parsedFrame, timeMs) {
    followClock(timeMs)
    const measurement = monitor.measureFrame(parsedFrame, timeMs)
    const isRecorded = isRecording && (measurement?.previousMs ?? timeMs) >= excludedUntilMs
    if (isRecorded) addHit(HYDROXYL_LINE, findHydroxylHit(parsedFrame), timeMs)
    if (!measurement) return null
    if (isRecorded) recordMeasurement(measurement)
    else liveSpectrum.setTotalPower(sumLinearPower(measurement.frame.powerDb))
    return measurement
  }

  function refreshLineSearch(timeMs) {
    if (!isLineSearchStale || integrator.getTunings().length === 0) return
    isLineSearchStale = false
    nextLineSearchMs = timeMs + LINE_SEARCH_INTERVAL_MS
    const result = searchHydrogenLine(integrator.getTunings(), {
      reference,
      referenceSpectrum,
      masks,
    })
    if (!result) return
    candidates = updateIntegratedCandidate(candidates, {
      session,
      detectedLine: result.line,
      timeMs,
    })
    lineSearchStatus = result.status
  }

  function repeatLineSearch() {
    isLineSearchStale = true
    nextLineSearchMs = -Infinity
  }

  function pauseRecording(timeMs) {
    isRecording = false
    bursts?.finishBursts(timeMs)
  }

  return {
    source: createLiveSource({
      liveSpectrum,
      integrator,
      history,
      getReference: () => appliedReference,
    }),
    addFrame,

    /** Publishes new waterfall rows, and refines the integrated candidate when that is due. */
    advanceTime(timeMs) {
      followClock(timeMs)
      history.publishRows()
      integrator.refreshMerged()
      appliedReference = selectAppliedReference()
      if (timeMs >= nextLineSearchMs) refreshLineSearch(timeMs)
    },

    /** Later frames are displayed but not recorded. */
    pauseRecording,
    resumeRecording(timeMs) {
      isRecording = true
      monitor.endGap(timeMs)
    },
    /** Leaves out every frame that the receiver began to integrate before `timeMs`. */
    excludeFramesBefore(timeMs) {
      excludedUntilMs = timeMs
    },
    /** Shows the time without frames before `timeMs` as a gap, however slow the receiver is. */
    endGap: monitor.endGap,
    finishRecording(timeMs) {
      pauseRecording(timeMs)
      refreshLineSearch(timeMs)
    },

    setMasks(newMasks) {
      masks = newMasks
      bursts?.setMasks(newMasks)
      repeatLineSearch()
    },
    setReference(newReference) {
      reference = newReference
      referenceSpectrum = reference && decodeSpectrum(reference.spectrum)
      appliedReference = selectAppliedReference()
      repeatLineSearch()
    },
    getReference: () => reference,
    getCandidates: () => candidates,
    getReceiverGrid: () => getReferenceGrid(liveSpectrum.getGrids()),
    /** The levels of the latest frame, recorded or not. Both are null before the first. */
    getFrameLevels: () => ({
      signalDb: liveSpectrum.getSignalLevel(),
      baselineDb: monitor.getLastFrame()?.baselineDb ?? null,
    }),
    getLivePeakFrequency: liveSpectrum.getPeakFrequency,

    /** The session fields that change with every frame. */
    getCounters: () => ({ ...counters.getCounters(), lineSearchStatus }),

    /** True when a candidate or burst has appeared or gone since the last takeFindings. */
    hasUrgentFindings: () =>
      candidates.length !== reportedCandidates.length || Boolean(bursts?.hasUrgentChange()),
    /** `{ candidates, burstChanges }` since the last call. `candidates` is null if unchanged. */
    takeFindings() {
      const changedCandidates = candidates === reportedCandidates ? null : candidates
      reportedCandidates = candidates
      return { candidates: changedCandidates, burstChanges: bursts?.takeChanges() ?? [] }
    },

    createSparkline() {
      const coveredRange = getEnclosingRange(integrator.getCurrentMerged())
      if (!coveredRange) return session.sparkline
      const hasLine = lineSearchStatus === 'found'
      return createSparkline({
        average: integrator.getAverage(),
        reference: selectAppliedReference(),
        coveredRange,
        hasLine,
      })
    },
    /** A generator of the stored Spectra; see storedSpectra.js. */
    encodeSpectra: () =>
      encodeSpectra({
        integrator,
        history,
        reference,
        excursionEdgesMHz: counters.getActiveExcursionEdges(),
      }),
  }
}
