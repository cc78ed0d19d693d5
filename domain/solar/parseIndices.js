// Each parser returns the values of the UT day that starts at `dayMs`, with null for a missing one.

import { toIsoString } from '../journal/formatTime.js'
import { parseFeedNumber, parseFeedTime, parseJsonRows } from './feedValues.js'

const TABLE_ROW_PATTERN = /^\d{4} \d\d \d\d /
const KP_VALUE_PATTERN = /-?\d\.\d\d/g

const formatIsoDate = (dayMs) => toIsoString(dayMs).slice(0, 10)

/** The row of a text table without its date, or '' if the day has none. */
function findTableRow(text, dayMs) {
  const rows = text.split('\n').filter((line) => TABLE_ROW_PATTERN.test(line))
  if (rows.length === 0) throw new SyntaxError('Expected a table with rows that start with a date')
  const dateText = formatIsoDate(dayMs).replace(/-/g, ' ')
  return rows.find((row) => row.startsWith(dateText))?.slice(dateText.length) ?? ''
}

/** The highest valid value. A Kp of 0 is valid. */
export function findHighestKp(values) {
  const validValues = values.map(parseFeedNumber).filter((value) => value !== null)
  return validValues.length > 0 ? Math.max(...validValues) : null
}

/** Reads daily-solar-indices.txt. */
export function parseDailySolarIndices(text, dayMs) {
  // Whitespace must follow the second column; otherwise the file was cut inside that number.
  const match = /^\s*(\S+)\s+(\S+)\s/.exec(findTableRow(text, dayMs))
  return { f107Sfu: parseFeedNumber(match?.[1]), sunspotNumber: parseFeedNumber(match?.[2]) }
}

/** Reads daily-geomagnetic-indices.txt, in which only the planetary columns have decimals. */
export function parseDailyKp(text, dayMs) {
  return findHighestKp(findTableRow(text, dayMs).match(KP_VALUE_PATTERN) ?? [])
}

/** Reads noaa-planetary-k-index.json. */
export function parseThreeHourlyKp(text, dayMs) {
  const isoDate = formatIsoDate(dayMs)
  const rows = parseJsonRows(text).filter((row) =>
    parseFeedTime(row?.time_tag)?.startsWith(isoDate)
  )
  return findHighestKp(rows.map((row) => row.Kp))
}
