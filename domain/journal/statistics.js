import { getDayNumber } from './summary.js'

const MIN_STREAK_SESSION_SECONDS = 60

function computeStreakDays(summaries, timeMs) {
  const today = getDayNumber(timeMs)
  const activeDays = new Set()
  for (const { activeSeconds, activeDayRanges } of summaries) {
    if (activeSeconds < MIN_STREAK_SESSION_SECONDS) continue
    for (const range of activeDayRanges) {
      for (let day = range.firstDay; day <= Math.min(range.lastDay, today); day++) {
        activeDays.add(day)
      }
    }
  }
  const lastDay = activeDays.has(today) ? today : today - 1
  let streakDays = 0
  while (activeDays.has(lastDay - streakDays)) streakDays++
  return streakDays
}

/**
 * The values of Home's tiles, from summaries sorted newest first. `lastLine` is the `lastLine` of
 * the latest session that has one, with its `sessionId`, or null.
 */
export function computeHomeStatistics(summaries, timeMs) {
  const latestWithLine = summaries.find((summary) => summary.lastLine !== null)
  return {
    streakDays: computeStreakDays(summaries, timeMs),
    loggedHours: summaries.reduce((total, summary) => total + summary.activeSeconds, 0) / 3600,
    lastLine: latestWithLine ? { ...latestWithLine.lastLine, sessionId: latestWithLine.id } : null,
  }
}
