import { ANALYZER_RANGE, MIN_SPAN_MHZ } from './bands.js'
import { parseDecimal } from './parseDecimal.js'

// 1420.5 − 1420.4 is slightly less than 0.1 in binary floating point.
const TOLERANCE_MHZ = 1e-9
const THOUSANDS_SEPARATOR_PATTERN = /^(\s*1)[,\s](?=\d{3}(\.|\s*$))/

/** Accepts a trailing unit and a thousands separator, since 1.420 MHz is never a valid limit. */
function parseFrequency(text) {
  return parseDecimal(text.replace(/\s*mhz\s*$/i, '').replace(THOUSANDS_SEPARATOR_PATTERN, '$1'))
}

const isInAnalyzerRange = (frequencyMHz) =>
  frequencyMHz >= ANALYZER_RANGE.minMHz && frequencyMHz <= ANALYZER_RANGE.maxMHz

/**
 * Parses `[minText, maxText]`. Returns `{ span: { minMHz, maxMHz } }`, or `{ errorCode,
 * invalidFlags }` with one flag for each text.
 */
export function parseSpan(texts) {
  const frequencies = texts.map(parseFrequency)
  const [minMHz, maxMHz] = frequencies
  const checks = [
    { errorCode: 'empty', invalidFlags: texts.map((text) => text.trim() === '') },
    { errorCode: 'format', invalidFlags: frequencies.map((value) => value === null) },
    { errorCode: 'range', invalidFlags: frequencies.map((value) => !isInAnalyzerRange(value)) },
    { errorCode: 'order', invalidFlags: texts.map(() => minMHz >= maxMHz) },
    {
      errorCode: 'tooNarrow',
      invalidFlags: texts.map(() => maxMHz - minMHz < MIN_SPAN_MHZ - TOLERANCE_MHZ),
    },
  ]
  return (
    checks.find(({ invalidFlags }) => invalidFlags.includes(true)) ?? { span: { minMHz, maxMHz } }
  )
}

export function formatSpanTexts({ minMHz, maxMHz }) {
  return [String(minMHz), String(maxMHz)]
}

export function areSpansOverlapping(first, second) {
  return first.minMHz <= second.maxMHz && second.minMHz <= first.maxMHz
}

/** The narrowest valid span, in steps of 0.1 MHz, that shows `range`; null if there is none. */
export function fitSpanToRange(range) {
  const minMHz = Math.max(ANALYZER_RANGE.minMHz, Math.floor(range.minMHz * 10) / 10)
  const maxMHz = Math.min(ANALYZER_RANGE.maxMHz, Math.ceil(range.maxMHz * 10) / 10)
  return minMHz < maxMHz ? { minMHz, maxMHz } : null
}
