// A tick is `{ position, label }`, with the position in pixels. A scale is a d3 linear scale.

import { range, ticks, tickStep } from 'd3-array'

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

/** Round values about `spacing` pixels apart, with as many decimals as their step needs. */
export function createNumberTicks(scale, spacing, formatValue = formatNumber) {
  const [min, max] = getSortedDomain(scale)
  const tickCount = getTickCount(scale, spacing)
  const step = tickStep(min, max, tickCount)
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9))
  return ticks(min, max, tickCount).map((value) => ({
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
  return range(Math.ceil(minMs / stepMs), Math.floor(maxMs / stepMs) + 1).map((index) => ({
    position: scale(index * stepMs),
    label: formatValue(index * stepMs, stepMs),
  }))
}

function formatClockTick(timeMs, stepMs) {
  return stepMs < MS_PER_MINUTE ? formatTimeWithSeconds(timeMs) : formatTime(timeMs)
}
