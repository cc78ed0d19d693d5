import * as v from 'valibot'

import { MS_PER_DAY } from './formatTime.js'
import { normalizeSearchText } from './search.js'
import { NOTE_NAMES } from './sessionSchema.js'

/** Days since the epoch, in UT. */
export const getDayNumber = (timeMs) => Math.floor(timeMs / MS_PER_DAY)

/** Accepts a session or a summary. */
export const isInProgress = ({ status }) => status !== 'completed'

/** The UT days on which the session was active, as inclusive ranges of day numbers. */
function findActiveDayRanges({ startUT, endUT, checkpointUT, pauses }) {
  const fromTimes = [startUT, ...pauses.map((pause) => pause.toUT)]
  const toTimes = [...pauses.map((pause) => pause.fromUT), endUT ?? checkpointUT ?? startUT]
  const ranges = []
  fromTimes.forEach((fromUT, index) => {
    const fromMs = Date.parse(fromUT)
    const toMs = Date.parse(toTimes[index])
    if (!(toMs > fromMs)) return
    // An interval that ends at midnight has no time in the following day.
    const range = { firstDay: getDayNumber(fromMs), lastDay: getDayNumber(toMs - 1) }
    const isRepeated = ranges.some(
      ({ firstDay, lastDay }) => firstDay <= range.firstDay && range.lastDay <= lastDay
    )
    if (!isRepeated) ranges.push(range)
  })
  if (ranges.length > 0) return ranges
  const startDay = getDayNumber(Date.parse(startUT))
  return [{ firstDay: startDay, lastDay: startDay }]
}

/** The latest candidate, preferring one that is not likely interference. */
function findLastLine(candidates) {
  const [candidate] = [...candidates].sort(
    (first, second) =>
      Number(Boolean(first.likelyInterference)) - Number(Boolean(second.likelyInterference)) ||
      Date.parse(second.firstUT) - Date.parse(first.firstUT)
  )
  if (!candidate) return null
  const { lineName, observedMHz, firstUT, likelyInterference } = candidate
  return { lineName, observedMHz, firstUT, likelyInterference: Boolean(likelyInterference) }
}

/**
 * What Home and Journal need from a session. The coordinates and span are there so that a damaged
 * session record can be rebuilt from its summary.
 */
export function createSummary({ session, events, candidates }) {
  const searchedTexts = [
    session.targetName,
    ...NOTE_NAMES.map((noteName) => session[noteName]),
    ...events.map((event) => event.label),
  ]
  return {
    id: session.id,
    targetName: session.targetName,
    presetKind: session.presetKind,
    status: session.status,
    startUT: session.startUT,
    endUT: session.endUT ?? null,
    activeSeconds: session.activeSeconds,
    raDeg: session.raDeg,
    decDeg: session.decDeg,
    minMHz: session.minMHz,
    maxMHz: session.maxMHz,
    sparkline: session.sparkline ?? null,
    eventCount: events.length,
    burstCount: events.filter((event) => event.kind === 'burst').length,
    lastLine: findLastLine(candidates),
    activeDayRanges: findActiveDayRanges(session),
    searchText: normalizeSearchText(searchedTexts.filter(Boolean).join('\n')),
  }
}

// ISO timestamps in UT sort as text.
function compareNewestFirst(first, second) {
  if (first.startUT !== second.startUT) return first.startUT < second.startUT ? 1 : -1
  return first.id < second.id ? 1 : -1
}

/** Sorts in place, newest first. */
export function sortSummaries(summaries) {
  // The stored index is already in order, and checking that is several times faster than a sort.
  const isSorted = summaries.every(
    (summary, index) => index === 0 || compareNewestFirst(summaries[index - 1], summary) < 0
  )
  return isSorted ? summaries : summaries.sort(compareNewestFirst)
}

/** Returns a sorted copy of the sorted `summaries` that has `summary` in place of its predecessor. */
export function upsertSummary(summaries, summary) {
  const result = summaries.filter(({ id }) => id !== summary.id)
  const index = result.findIndex((other) => compareNewestFirst(summary, other) < 0)
  result.splice(index === -1 ? result.length : index, 0, summary)
  return result
}

const isSummary = (summary) =>
  typeof summary?.id === 'string' &&
  typeof summary.targetName === 'string' &&
  typeof summary.presetKind === 'string' &&
  typeof summary.status === 'string' &&
  typeof summary.searchText === 'string' &&
  typeof summary.lastLine === 'object' &&
  Number.isFinite(summary.activeSeconds) &&
  Number.isFinite(Date.parse(summary.startUT)) &&
  Array.isArray(summary.activeDayRanges)

// A plain loop, because a schema for each of thousands of summaries would delay Home.
export const summariesSchema = v.custom(
  (summaries) => Array.isArray(summaries) && summaries.every(isSummary)
)
