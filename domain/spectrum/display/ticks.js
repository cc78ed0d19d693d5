// A tick is `{ position, label }`, with the position in pixels. A scale is a d3 linear scale.

import { range } from 'd3-array'

import { formatNumber } from '../../journal/formatNumber.js'
import { formatTime, formatTimeWithSeconds, MS_PER_MINUTE } from '../../journal/formatTime.js'

const TIME_STEPS_MS = [
  ...[1, 2, 5, 10, 15, 30].map((seconds) => seconds * 1000),
  ...[1, 2, 3, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720, 1440].map(
    (minutes) => minutes * MS_PER_MINUTE
  ),
]

function getSortedDomain(scale) {
  const [first, last] = scale.domain()
  return first <= last ? [first, last] : [last, first]
}

function getTickCount(scale, spacing) {
  const [first, last] = scale.range()
  return Math.max(2, Math.abs(last - first) / spacing)
}

function listMultiples(step, min, max) {
  return range(Math.ceil(min / step - 1e-9), Math.floor(max / step + 1e-9) + 1).map(
    (index) => index * step
  )
}

/** Round values at least `spacing` pixels apart, with as many decimals as their step needs. */
export function createNumberTicks(scale, spacing, formatValue = formatNumber) {
  const [min, max] = getSortedDomain(scale)
  const minStep = (max - min) / getTickCount(scale, spacing)
  // d3's tickStep rounds to the nearest step, which can leave too little room for the labels.
  const decade = 10 ** Math.floor(Math.log10(minStep))
  const step = decade * [1, 2, 5, 10].find((factor) => factor * decade >= minStep * (1 - 1e-9))
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9))
  return listMultiples(step, min, max).map((value) => ({
    position: scale(value),
    label: formatValue(value, decimalCount),
  }))
}

/**
 * Round times at least `spacing` pixels apart on a scale in milliseconds, each labelled by
 * `formatValue(valueMs, stepMs)`. The default label is the UT of an epoch time.
 */
export function createTimeTicks(scale, spacing, formatValue = formatClockTick) {
  const [minMs, maxMs] = getSortedDomain(scale)
  const minStepMs = (maxMs - minMs) / getTickCount(scale, spacing)
  const stepMs =
    TIME_STEPS_MS.find((candidateMs) => candidateMs >= minStepMs) ??
    TIME_STEPS_MS[TIME_STEPS_MS.length - 1]
  return listMultiples(stepMs, minMs, maxMs).map((valueMs) => ({
    position: scale(valueMs),
    label: formatValue(valueMs, stepMs),
  }))
}

function formatClockTick(timeMs, stepMs) {
  return stepMs < MS_PER_MINUTE ? formatTimeWithSeconds(timeMs) : formatTime(timeMs)
}
