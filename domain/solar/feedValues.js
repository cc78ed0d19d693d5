// Field and document parsers shared by NOAA's feeds.

import { toIsoString } from '../journal/formatTime.js'

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d+)?)Z?$/
const NON_FINITE_VALUE_PATTERN = /:\s*-?(?:NaN|Infinity)\b/g

/**
 * Returns an ISO timestamp, or null for "Unk", null and other non-times. Every NOAA time is UTC,
 * but some feeds omit the "Z", and Date would read those as local time.
 */
export function parseFeedTime(text) {
  const match = TIMESTAMP_PATTERN.exec(text)
  const timeMs = match ? Date.parse(`${match[1]}Z`) : NaN
  return Number.isNaN(timeMs) ? null : toIsoString(timeMs)
}

/** Returns a number of at least 0, or null for NOAA's missing values (-999, -1.00, "*", null). */
export function parseFeedNumber(value) {
  const number = Number.parseFloat(value)
  return Number.isFinite(number) && number >= 0 ? number : null
}

function parseJsonWithNonFiniteValues(text) {
  try {
    return JSON.parse(text)
  } catch {
    // Rewriting only after a failure spares a well-formed file a second pass.
    return JSON.parse(text.replace(NON_FINITE_VALUE_PATTERN, ':null'))
  }
}

/** Returns the rows of a JSON feed. Throws a SyntaxError if `text` is not one whole array. */
export function parseJsonRows(text) {
  const rows = parseJsonWithNonFiniteValues(text)
  if (!Array.isArray(rows)) throw new SyntaxError(`Expected a JSON array, received ${typeof rows}`)
  return rows
}
