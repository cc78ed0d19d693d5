import { normalizeNumericText } from '../journal/parseDecimal.js'

const MAX_TEXT_LENGTH = 48

const NUMBER = '(\\d+(?:\\.\\d*)?|\\.\\d+)'
// Groups: sign, first field, its unit, minutes, seconds. A field ends with its unit, ":" or a space.
const ANGLE_PATTERN = new RegExp(
  `^([+-])? ?${NUMBER} ?([h°])?` +
    `(?:(?:[ :]+|(?<=[h°]))${NUMBER} ?'?` +
    `(?:(?:[ :]+|(?<='))${NUMBER} ?"?)?)?$`
)

/** Reduces the typed variants of each unit to h, °, ' and ", and whitespace to single spaces. */
function normalizeUnits(text) {
  return normalizeNumericText(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/hours?|hrs?|ʰ/g, 'h')
    .replace(/degrees?|deg|[dº˚*]/g, '°')
    .replace(/min|[mᵐ′’‘´`]/g, "'")
    .replace(/sec|''|[sˢ″”“]/g, '"')
}

/**
 * Parses an angle or time of one to three fields, such as "−5°23′28″", "5 35.3" or "83.82°".
 * Returns `{ value, unit, fieldCount }`, with `value` in the unit of the first field and `unit`
 * 'h', '°' or null, or `{ errorCode }` with 'Required', 'Format' or 'Minutes'.
 */
export function parseSexagesimal(text) {
  const trimmedText = text.trim()
  if (trimmedText === '') return { errorCode: 'Required' }
  const match =
    trimmedText.length <= MAX_TEXT_LENGTH && ANGLE_PATTERN.exec(normalizeUnits(trimmedText))
  if (!match) return { errorCode: 'Format' }

  const [, sign, firstField, unit = null, ...subfields] = match
  const fields = [firstField, ...subfields].filter((field) => field !== undefined)
  if (fields.slice(0, -1).some((field) => field.includes('.'))) return { errorCode: 'Format' }

  const [whole, minutes = 0, seconds = 0] = fields.map(Number)
  if (minutes >= 60 || seconds >= 60) return { errorCode: 'Minutes' }
  // The sign is read separately from the first field, so "-00:30" is negative.
  const magnitude = whole + minutes / 60 + seconds / 3600
  const value = sign === '-' && magnitude > 0 ? -magnitude : magnitude
  return { value, unit, fieldCount: fields.length }
}

/**
 * Formats a non-negative `value` as "dd:mm:ss" with `decimalCount` decimals of a second. Rounding
 * precedes the split into fields, so no field reads 60; the first field wraps at `modulus`.
 */
export function formatSexagesimal(value, decimalCount, modulus = Infinity) {
  const stepsPerSecond = 10 ** decimalCount
  const stepsPerMinute = 60 * stepsPerSecond
  const stepCount = Math.round(value * 3600 * stepsPerSecond)
  const minuteCount = Math.floor(stepCount / stepsPerMinute)
  const seconds = (stepCount % stepsPerMinute) / stepsPerSecond
  return [
    String(Math.floor(minuteCount / 60) % modulus).padStart(2, '0'),
    String(minuteCount % 60).padStart(2, '0'),
    (seconds < 10 ? '0' : '') + seconds.toFixed(decimalCount),
  ].join(':')
}
