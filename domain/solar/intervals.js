// An interval is { fromMs, toMs } in epoch milliseconds, and includes both ends.

import { MS_PER_DAY, MS_PER_HOUR } from '../journal/formatTime.js'

const WINDOW_MARGIN_MS = MS_PER_HOUR

// NOAA omits the end of an event in progress, and of one that ended during a data gap.
const OPEN_EVENT_DURATION_MS = MS_PER_HOUR

export function padInterval({ fromMs, toMs }, marginMs) {
  return { fromMs: fromMs - marginMs, toMs: toMs + marginMs }
}

export function doIntervalsOverlap(first, second) {
  return first.fromMs <= second.toMs && second.fromMs <= first.toMs
}

export function isTimeInInterval(timeMs, { fromMs, toMs }) {
  return timeMs >= fromMs && timeMs <= toMs
}

/** The interval of a completed session. A clock set backwards can put `endUT` before `startUT`. */
export function getSessionInterval({ startUT, endUT }) {
  const timesMs = [Date.parse(startUT), Date.parse(endUT)]
  return { fromMs: Math.min(...timesMs), toMs: Math.max(...timesMs) }
}

export function getComparisonWindow(session) {
  return padInterval(getSessionInterval(session), WINDOW_MARGIN_MS)
}

/** The interval of a flare or radio event. */
export function getOfficialEventInterval({ beginUT, peakUT, endUT }) {
  const toMs = endUT ? Date.parse(endUT) : Date.parse(peakUT ?? beginUT) + OPEN_EVENT_DURATION_MS
  return { fromMs: Date.parse(beginUT), toMs }
}

/** The interval of the observer's burst, or the instant of a mark. */
export function getObserverEventInterval({ ut, endUT }) {
  return { fromMs: Date.parse(ut), toMs: Date.parse(endUT ?? ut) }
}

/** The start of the UT day that holds the middle of `interval`: the day whose indices apply. */
export function getIndexDayMs({ fromMs, toMs }) {
  return Math.floor((fromMs + toMs) / 2 / MS_PER_DAY) * MS_PER_DAY
}
