// Lists of NOAA's events. Each satellite, station and fetch reports an event separately.

import { MS_PER_MINUTE } from '../journal/formatTime.js'
import { parseFlareClass } from './flareClass.js'
import { doIntervalsOverlap, getOfficialEventInterval, isTimeInInterval } from './intervals.js'

// Two satellites can differ by a minute on when a flare began.
const FLARE_BEGIN_TOLERANCE_MS = 2 * MS_PER_MINUTE

function compareBeginTimes(first, second) {
  return Date.parse(first.beginUT) - Date.parse(second.beginUT)
}

export function selectOverlappingEvents(events, interval) {
  return events.filter((event) => doIntervalsOverlap(getOfficialEventInterval(event), interval))
}

/** Sorts flares first, by class, and then the shortest radio event, which says most about a time. */
export function compareSignificance(first, second) {
  const getFlareRank = (event) =>
    event.kind === 'flare' ? (parseFlareClass(event.class) ?? 0) : -1
  const getDurationMs = (event) => {
    const { fromMs, toMs } = getOfficialEventInterval(event)
    return toMs - fromMs
  }
  return getFlareRank(second) - getFlareRank(first) || getDurationMs(first) - getDurationMs(second)
}

/** The flares, with a `kind` of 'flare', and radio events in `interval`, most significant first. */
export function listOfficialEvents({ flares, radioEvents }, interval) {
  const events = [...flares.map((flare) => ({ kind: 'flare', ...flare })), ...radioEvents]
  return selectOverlappingEvents(events, interval).sort(compareSignificance)
}

function deduplicateEvents(events, isSameEvent) {
  const uniqueEvents = []
  for (const event of events) {
    if (!uniqueEvents.some((other) => isSameEvent(event, other))) uniqueEvents.push(event)
  }
  return uniqueEvents.sort(compareBeginTimes)
}

const isPeakInside = (flare, other) =>
  isTimeInInterval(Date.parse(flare.peakUT), getOfficialEventInterval(other))

function isSameFlare(first, second) {
  if (Math.abs(compareBeginTimes(first, second)) <= FLARE_BEGIN_TOLERANCE_MS) return true
  return isPeakInside(first, second) && isPeakInside(second, first)
}

/** Keeps the most complete report of each flare; of equally complete ones, the earlier entry. */
export function deduplicateFlares(flares) {
  const countUnknownFields = (flare) =>
    [flare.peakUT, flare.endUT, flare.class].filter((value) => value === null).length
  const mostCompleteFirst = [0, 1, 2, 3].flatMap((count) =>
    flares.filter((flare) => countUnknownFields(flare) === count)
  )
  return deduplicateEvents(mostCompleteFirst, isSameFlare)
}

// Stations differ on a sweep's frequency range, so its type identifies it.
function isSameRadioEvent(first, second) {
  return (
    first.kind === second.kind &&
    (first.kind === 'sweep'
      ? first.sweepType === second.sweepType
      : first.minMHz === second.minMHz) &&
    doIntervalsOverlap(getOfficialEventInterval(first), getOfficialEventInterval(second))
  )
}

/** Keeps the earlier entry of each radio event. */
export function deduplicateRadioEvents(radioEvents) {
  return deduplicateEvents(radioEvents, isSameRadioEvent)
}
