// A session has at most one candidate for each line and method. These functions return a new list.

import { createId } from '../journal/createId.js'
import { toIsoString } from '../journal/formatTime.js'
import { roundLevel } from './decibels.js'
import { roundFrequency } from './grid.js'
import { HYDROGEN_LINE } from './lineTable.js'

function findCandidate(candidates, { restMHz }, method) {
  return candidates.find(
    (candidate) => candidate.restMHz === restMHz && candidate.method === method
  )
}

function createCandidate(session, line, method, timeMs) {
  return {
    id: createId(),
    sessionId: session.id,
    ...line,
    method,
    firstUT: toIsoString(timeMs),
    hits: 0,
    significanceSigma: null,
    likelyInterference: false,
    isWidthUnresolved: false,
  }
}

function addHit(candidates, { session, line, method, measurement, timeMs }) {
  const previous = findCandidate(candidates, line, method)
  const candidate = {
    ...(previous ?? createCandidate(session, line, method, timeMs)),
    ...measurement,
  }
  candidate.hits += 1
  candidate.lastUT = toIsoString(timeMs)
  candidate.isOutsideSpan =
    candidate.observedMHz < session.minMHz || candidate.observedMHz > session.maxMHz
  if (!previous) return [...candidates, candidate]
  return candidates.map((other) => (other === previous ? candidate : other))
}

/** Counts one frame that showed `hit`. The measured values follow the strongest hit. */
export function addThresholdHit(candidates, { session, line, hit, timeMs }) {
  const previous = findCandidate(candidates, line, 'threshold')
  const measurement = !previous || hit.strengthDb > previous.strengthDb ? hit : {}
  return addHit(candidates, { session, line, method: 'threshold', measurement, timeMs })
}

/**
 * Refines the integrated H I candidate with `detectedLine`, or withdraws it when that is undefined.
 * Its `hits` counts the searches that found it.
 */
export function updateIntegratedCandidate(candidates, { session, detectedLine, timeMs }) {
  if (!detectedLine) {
    const previous = findCandidate(candidates, HYDROGEN_LINE, 'integrated')
    return previous ? candidates.filter((candidate) => candidate !== previous) : candidates
  }
  const measurement = {
    observedMHz: roundFrequency(detectedLine.observedMHz),
    strengthDb: roundLevel(detectedLine.strengthDb),
    minMHz: roundFrequency(detectedLine.minMHz),
    maxMHz: roundFrequency(detectedLine.maxMHz),
    widthKHz: detectedLine.widthKHz,
    significanceSigma: detectedLine.significanceSigma,
  }
  return addHit(candidates, {
    session,
    line: HYDROGEN_LINE,
    method: 'integrated',
    measurement,
    timeMs,
  })
}
