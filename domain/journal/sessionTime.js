// A session stores `activeSeconds` as of `checkpointUT`, and each checkpoint adds the time since the
// previous one. A clock set backwards therefore costs at most one checkpoint interval, and a kill
// adds nothing. Each function returns the fields to change.

import { MS_PER_MINUTE, toIsoString } from './formatTime.js'

const MAX_UNQUESTIONED_ABSENCE_MS = 30 * MS_PER_MINUTE

const roundToMilliseconds = (seconds) => Math.round(seconds * 1000) / 1000

export function getActiveSeconds({ status, activeSeconds, checkpointUT, startUT }, timeMs) {
  if (status !== 'recording') return activeSeconds
  const elapsedMs = Math.max(0, timeMs - Date.parse(checkpointUT ?? startUT))
  return roundToMilliseconds(activeSeconds + elapsedMs / 1000)
}

export function checkpointTime(session, timeMs) {
  return { activeSeconds: getActiveSeconds(session, timeMs), checkpointUT: toIsoString(timeMs) }
}

function closeOpenPause(pauses, timeMs) {
  return pauses.map(({ fromUT, toUT }) => ({
    fromUT,
    toUT: toUT ?? toIsoString(Math.max(timeMs, Date.parse(fromUT))),
  }))
}

export function pauseSession(session, timeMs) {
  const pauses = [...session.pauses, { fromUT: toIsoString(timeMs), toUT: null }]
  return { ...checkpointTime(session, timeMs), status: 'paused', pauses }
}

export function resumeSession(session, timeMs) {
  const pauses = closeOpenPause(session.pauses, timeMs)
  return { ...checkpointTime(session, timeMs), status: 'recording', pauses }
}

export function completeSession(session, timeMs) {
  const checkpoint = checkpointTime(session, timeMs)
  // After the clock was set backwards, the session must still be at least as long as it was active.
  const earliestEndMs = Date.parse(session.startUT) + Math.round(checkpoint.activeSeconds * 1000)
  return {
    ...checkpoint,
    status: 'completed',
    endUT: toIsoString(Math.max(timeMs, earliestEndMs)),
    pauses: closeOpenPause(session.pauses, timeMs),
    pendingAbsence: null,
  }
}

/**
 * The interval in the background, if it is long enough to ask the observer about, or else null.
 * It extends an unanswered `pendingAbsence`, whose question has blocked the screen since.
 */
export function findAbsence({ pendingAbsence }, fromMs, toMs) {
  if (toMs - fromMs <= MAX_UNQUESTIONED_ABSENCE_MS) return null
  return { fromUT: pendingAbsence?.fromUT ?? toIsoString(fromMs), toUT: toIsoString(toMs) }
}

/** Turns `pendingAbsence`, which has been counted as active time, into a pause. */
export function convertAbsenceToPause({ pendingAbsence, activeSeconds, pauses }) {
  const absenceSeconds =
    (Date.parse(pendingAbsence.toUT) - Date.parse(pendingAbsence.fromUT)) / 1000
  return {
    activeSeconds: roundToMilliseconds(Math.max(0, activeSeconds - absenceSeconds)),
    pauses: [...pauses, pendingAbsence].sort(
      (first, second) => Date.parse(first.fromUT) - Date.parse(second.fromUT)
    ),
    pendingAbsence: null,
  }
}
