// Answers "was what I recorded the Sun?" with coincidences in time between the observer's events
// and NOAA's.

import { MS_PER_MINUTE } from '../journal/formatTime.js'
import { areSpansOverlapping } from '../journal/span.js'
import { isSunAboveHorizon } from '../sky/sessionSky.js'
import { findPeakSample, selectSamples } from './fluxSeries.js'
import {
  doIntervalsOverlap,
  getObserverEventInterval,
  getOfficialEventInterval,
  getSessionInterval,
  padInterval,
} from './intervals.js'
import { compareSignificance, listOfficialEvents } from './officialEvents.js'

const MATCH_TOLERANCE_MS = 2 * MS_PER_MINUTE
const HORIZON_STEP_MS = 10 * MS_PER_MINUTE

// The background reaches class C near solar maximum, so only class M rules out a quiet Sun.
const MAX_QUIET_FLUX = 1e-5

// With more of the flux missing, a flare could have gone unlisted.
const MIN_FLUX_COVERAGE = 0.8

/** Without a site the Sun's altitude is unknown, and it counts as up. */
function isSunUpDuring(site, { fromMs, toMs }) {
  if (!site) return true
  for (let timeMs = fromMs; timeMs < toMs; timeMs += HORIZON_STEP_MS) {
    if (isSunAboveHorizon(site, timeMs)) return true
  }
  return isSunAboveHorizon(site, toMs)
}

function isFrequencyCovered(officialEvent, coveredRanges) {
  if (officialEvent.kind === 'flare') return true
  return coveredRanges.some((range) => areSpansOverlapping(range, officialEvent))
}

function assessOfficialEvent(officialEvent, session, observerEvents) {
  const interval = padInterval(getOfficialEventInterval(officialEvent), MATCH_TOLERANCE_MS)
  const simultaneousEvents = observerEvents.filter((event) =>
    doIntervalsOverlap(getObserverEventInterval(event), interval)
  )
  const createResult = (outcome, matchedEvents = []) => ({ officialEvent, outcome, matchedEvents })
  if (simultaneousEvents.length === 0) return createResult('none')
  if (!isFrequencyCovered(officialEvent, session.coveredRanges)) return createResult('notCovered')
  const matchedEvents = simultaneousEvents.filter((event) =>
    isSunUpDuring(session.site, getObserverEventInterval(event))
  )
  return createResult(matchedEvents.length > 0 ? 'match' : 'belowHorizon', matchedEvents)
}

/** The match to name: a detected burst before a mark, then the most significant official event. */
function createMatchVerdict(results) {
  const pairs = results.flatMap(({ officialEvent, matchedEvents }) =>
    matchedEvents.map((observerEvent) => ({ officialEvent, observerEvent }))
  )
  if (pairs.length === 0) return null
  const getStrengthDb = ({ observerEvent }) => observerEvent.strengthDb ?? 0
  const burstPairs = pairs.filter(({ observerEvent }) => observerEvent.kind === 'burst')
  const [{ officialEvent, observerEvent }] = (burstPairs.length > 0 ? burstPairs : pairs).sort(
    (first, second) =>
      compareSignificance(first.officialEvent, second.officialEvent) ||
      getStrengthDb(second) - getStrengthDb(first)
  )
  return {
    kind: 'match',
    officialEvent,
    observerEvent,
    isInside: doIntervalsOverlap(
      getObserverEventInterval(observerEvent),
      getOfficialEventInterval(officialEvent)
    ),
    otherEventCount: new Set(pairs.map((pair) => pair.observerEvent)).size - 1,
  }
}

/** The verdict for a session that overlaps no official event. */
function createBackgroundVerdict({ xray, missingParts }, interval) {
  const samples = selectSamples(xray, interval)
  const peakFlux = findPeakSample(samples)?.flux
  if (peakFlux >= MAX_QUIET_FLUX) return { kind: 'elevated', peakFlux }
  if (missingParts.includes('flares')) return { kind: 'unknown' }
  const minuteCount = (interval.toMs - interval.fromMs) / MS_PER_MINUTE
  const isFluxCovered = samples.length >= MIN_FLUX_COVERAGE * minuteCount
  return isFluxCovered ? { kind: 'quiet', peakFlux } : { kind: 'noEvents' }
}

/**
 * Returns `{ verdict, results }`. `results` has `{ officialEvent, outcome, matchedEvents }` for each
 * flare and radio event that overlaps the session, most significant first; `outcome` is 'match',
 * 'notCovered', 'belowHorizon' or 'none'. `verdict.kind` is 'match', 'belowHorizon' (throughout),
 * 'eventBelowHorizon', 'noMatch', 'quiet', 'elevated', 'noEvents' (and too little flux to call the
 * Sun quiet) or 'unknown' (no flare list).
 */
export function assessComparison({ session, events, comparison }) {
  const sessionInterval = getSessionInterval(session)
  const interval = padInterval(sessionInterval, MATCH_TOLERANCE_MS)
  const results = listOfficialEvents(comparison, interval).map((officialEvent) =>
    assessOfficialEvent(officialEvent, session, events)
  )

  function createUnmatchedVerdict() {
    if (!isSunUpDuring(session.site, sessionInterval)) return { kind: 'belowHorizon' }
    if (results.some(({ outcome }) => outcome === 'belowHorizon')) {
      return { kind: 'eventBelowHorizon' }
    }
    if (results.length === 0) return createBackgroundVerdict(comparison, interval)
    const hasObserverEvents = events.length > 0
    return { kind: 'noMatch', officialEvent: results[0].officialEvent, hasObserverEvents }
  }

  return { verdict: createMatchVerdict(results) ?? createUnmatchedVerdict(), results }
}
