// Every formatter takes an ISO string, epoch milliseconds or a Date, and formats it in UT.

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
]

export const MS_PER_MINUTE = 60_000
export const MS_PER_HOUR = 3_600_000
export const MS_PER_DAY = 86_400_000

const padTwoDigits = (value) => String(value).padStart(2, '0')

export function toIsoString(time) {
  return new Date(time).toISOString()
}

/** "02:41" */
export function formatTime(time) {
  return toIsoString(time).slice(11, 16)
}

/** "02:41:07" */
export function formatTimeWithSeconds(time) {
  return toIsoString(time).slice(11, 19)
}

/** "31 May" */
export function formatDayAndMonth(time) {
  const date = new Date(time)
  return `${date.getUTCDate()} ${MONTH_NAMES[date.getUTCMonth()].slice(0, 3)}`
}

/** "31 May 2025" */
export function formatDate(time) {
  return `${formatDayAndMonth(time)} ${new Date(time).getUTCFullYear()}`
}

/** "September 2025" */
export function formatMonthAndYear(time) {
  const date = new Date(time)
  return `${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCFullYear()}`
}

/** "06:57", or "1:06:57" from one hour. */
export function formatElapsedTime(totalSeconds) {
  const wholeSeconds = Math.floor(totalSeconds)
  const hours = Math.floor(wholeSeconds / 3600)
  const minutes = padTwoDigits(Math.floor(wholeSeconds / 60) % 60)
  const seconds = padTwoDigits(wholeSeconds % 60)
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`
}

/** The two most significant units: "42 s", "14 min", "1 h 52 min" or "3 d 4 h". */
export function formatDuration(totalSeconds) {
  const minutes = Math.floor(totalSeconds / 60)
  const hours = Math.floor(minutes / 60)
  if (minutes === 0) return `${Math.floor(totalSeconds)} s`
  if (hours === 0) return `${minutes} min`
  if (hours < 48) return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`
  const days = Math.floor(hours / 24)
  return hours % 24 === 0 ? `${days} d` : `${days} d ${hours % 24} h`
}
