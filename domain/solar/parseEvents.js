import { parseFeedNumber, parseFeedTime, parseJsonRows } from './feedValues.js'
import { parseFlareClass } from './flareClass.js'

const RADIO_KIND_BY_TYPE = new Map([
  ['RBR', 'burst'],
  ['RSP', 'sweep'],
  ['RNS', 'noiseStorm'],
])
const FLARE_TYPE = 'XRA'
const DUPLICATE_STATUS = '-'

const FREQUENCY_PATTERN = /^\s*(\d+)(?:-(\d+))?\s*$/
const SWEEP_TYPE_PATTERN = /^(?:CTM|[IV]+)/

/** Returns null without a valid begin. A peak or end before the begin counts as unknown. */
function parseEventTimes(beginText, peakText, endText) {
  const beginUT = parseFeedTime(beginText)
  if (beginUT === null) return null
  const parseLaterTime = (text) => {
    const ut = parseFeedTime(text)
    return ut !== null && ut >= beginUT ? ut : null
  }
  return { beginUT, peakUT: parseLaterTime(peakText), endUT: parseLaterTime(endText) }
}

const parseEditedTimes = (row) =>
  parseEventTimes(row.begin_datetime, row.max_datetime, row.end_datetime)

function createFlare(times, classText) {
  return times && { ...times, class: parseFlareClass(classText) === null ? null : classText }
}

function parseRadioEvent(row) {
  const kind = RADIO_KIND_BY_TYPE.get(row.type)
  const times = kind && parseEditedTimes(row)
  const frequencyMatch = times && FREQUENCY_PATTERN.exec(row.frequency)
  if (!frequencyMatch) return null
  const isSweep = kind === 'sweep'
  return {
    kind,
    ...times,
    minMHz: Number(frequencyMatch[1]),
    maxMHz: Number(frequencyMatch[2] ?? frequencyMatch[1]),
    peakSfu: isSweep ? null : parseFeedNumber(row.particulars1),
    sweepType: isSweep ? (SWEEP_TYPE_PATTERN.exec(row.particulars1)?.[0] ?? null) : null,
  }
}

/** Reads xray-flares-7-day.json or xray-flares-latest.json. Invalid rows are skipped. */
export function parseFlares(text) {
  return parseJsonRows(text)
    .filter(Boolean)
    .map((row) =>
      createFlare(parseEventTimes(row.begin_time, row.max_time, row.end_time), row.max_class)
    )
    .filter(Boolean)
}

/** Reads edited_events.json. Invalid rows, and those that NOAA marks as duplicates, are skipped. */
export function parseEditedEvents(text) {
  const rows = parseJsonRows(text).filter((row) => row && row.status_text !== DUPLICATE_STATUS)
  return {
    flares: rows
      .filter((row) => row.type === FLARE_TYPE)
      .map((row) => createFlare(parseEditedTimes(row), row.particulars1))
      .filter(Boolean),
    radioEvents: rows.map(parseRadioEvent).filter(Boolean),
  }
}
