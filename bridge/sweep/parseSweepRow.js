// A row is one hop: date, time, low Hz, high Hz, step Hz, sample count, then levels in dB. The
// three programs share these columns and differ in their meaning:
//
// rtl_power     local time; the last level is repeated; the bins are centred on the hop, and with
//               -c there are up to two more of them than low and high span
// hackrf_sweep  local time; hops of exactly 5 MHz; low is the edge of bin 0; one FFT, unaveraged
// soapy_power   UTC; frequencies have decimals; low is the centre of bin 0
import { quoteText } from '../bridgeError.js'

const HEADER_FIELD_COUNT = 6
const HACKRF_HOP_WIDTH_HZ = 5e6
const MAX_RTL_POWER_SURPLUS = 3
// rtl_power and hackrf_sweep print the step with two decimals.
const STEP_ROUNDING_HZ = 0.005
const MIN_STEP_HZ = 0.1
const MAX_FREQUENCY_HZ = 1e12
const MAX_LEVEL_DB = 300

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/
const TIME_PATTERN = /^\d\d?:\d\d:\d\d(\.\d+)?$/
// Windows prints infinity and NaN as -1.#J, 1.#R and the like, which parseFloat reads as ±1.
const NON_FINITE_PATTERN = /^[-+]?(inf(inity)?|nan(\(\w+\))?|1\.#\w+)$/i

/** A spreadsheet may have saved the row with quotes, tabs, or semicolons and decimal commas. */
function splitFields(text) {
  const unquotedText = text.replaceAll('"', '')
  const fields = /[;\t]/.test(text)
    ? unquotedText.replaceAll(',', '.').split(/[;\t]/)
    : unquotedText.split(',')
  while (fields.at(-1)?.trim() === '') fields.pop()
  return fields.map((field) => field.trim())
}

function parseNumber(text) {
  return text === '' ? NaN : Number(text)
}

function parseTimeMs(date, time, isUtc) {
  if (!DATE_PATTERN.test(date) || !TIME_PATTERN.test(time)) return NaN
  return Date.parse(`${date}T${time.replace(/^\d:/, '0$&')}${isUtc ? 'Z' : ''}`)
}

/** Returns `{ program, binCount, startHz }`, or null if `levelCount` fits no program. */
function findBinLayout({ lowHz, highHz, stepHz, levelCount, hasDecimals }) {
  const surplus = levelCount - (highHz - lowHz) / stepHz
  const roundingError = (levelCount * STEP_ROUNDING_HZ) / stepHz
  const tolerance = 0.5 + roundingError
  if (surplus < -tolerance || surplus > MAX_RTL_POWER_SURPLUS + tolerance) return null

  if (levelCount > 1 && surplus > 0.5 - (hasDecimals ? 0 : roundingError)) {
    const binCount = levelCount - 1
    const startHz = (lowHz + highHz) / 2 - Math.floor(binCount / 2) * stepHz
    return { program: 'rtl_power', binCount, startHz }
  }
  if (!hasDecimals && highHz - lowHz === HACKRF_HOP_WIDTH_HZ) {
    return { program: 'hackrf_sweep', binCount: levelCount, startHz: lowHz + stepHz / 2 }
  }
  return { program: 'soapy_power', binCount: levelCount, startHz: lowHz }
}

/**
 * Returns `{ hop: { program, timeMs, lowHz, startHz, stepHz, power } }` or `{ problem }`.
 * `startHz` is the centre of bin 0; `power` is linear, with NaN where the level is not finite.
 */
export function parseSweepRow(text) {
  const fields = splitFields(text)
  if (fields.length <= HEADER_FIELD_COUNT) {
    return { problem: `expected at least 7 comma-separated fields in ${quoteText(text)}` }
  }

  const [date, time, lowText] = fields
  const [lowHz, highHz, stepHz] = fields.slice(2, 5).map(parseNumber)
  const isSpanValid = lowHz >= 0 && highHz > lowHz && highHz <= MAX_FREQUENCY_HZ
  if (!(isSpanValid && stepHz >= MIN_STEP_HZ && stepHz <= highHz)) {
    const received = quoteText(fields.slice(2, 5).join(', '))
    return { problem: `expected low, high and step in Hz, received ${received}` }
  }

  const levels = fields.slice(HEADER_FIELD_COUNT)
  const hasDecimals = lowText.includes('.')
  const layout = findBinLayout({ lowHz, highHz, stepHz, levelCount: levels.length, hasDecimals })
  if (!layout) {
    const expectedCount = Math.round((highHz - lowHz) / stepHz)
    return { problem: `expected ${expectedCount} levels, received ${levels.length}` }
  }

  const timeMs = parseTimeMs(date, time, layout.program === 'soapy_power')
  if (Number.isNaN(timeMs)) {
    return { problem: `expected "YYYY-MM-DD, hh:mm:ss", received ${quoteText(`${date}, ${time}`)}` }
  }

  const power = new Float64Array(layout.binCount)
  for (let index = 0; index < power.length; index++) {
    const levelDb = parseNumber(levels[index])
    if (Math.abs(levelDb) <= MAX_LEVEL_DB) power[index] = 10 ** (levelDb / 10)
    else if (NON_FINITE_PATTERN.test(levels[index])) power[index] = NaN
    else return { problem: `expected a level in dB, received ${quoteText(levels[index])}` }
  }
  return { hop: { program: layout.program, timeMs, lowHz, startHz: layout.startHz, stepHz, power } }
}
