import { minIndex } from 'd3-array'

import { getGridRange, roundFrequency } from './grid.js'

// The ranges are part of the session record, which is rewritten at every checkpoint.
const MAX_RANGE_COUNT = 32

const joinRanges = (ranges) => ({
  minMHz: Math.min(...ranges.map((range) => range.minMHz)),
  maxMHz: Math.max(...ranges.map((range) => range.maxMHz)),
})

function joinClosestRanges(ranges) {
  const index = minIndex(
    ranges.slice(1),
    (range, previousIndex) => range.minMHz - ranges[previousIndex].maxMHz
  )
  return [
    ...ranges.slice(0, index),
    joinRanges(ranges.slice(index, index + 2)),
    ...ranges.slice(index + 2),
  ]
}

/** Adds the part of `span` that `grid` covers to ascending `ranges`. Returns `ranges` if it is not new. */
export function addCoveredRange(ranges, grid, span) {
  const gridRange = getGridRange(grid)
  const minMHz = roundFrequency(Math.max(span.minMHz, gridRange.minMHz))
  const maxMHz = roundFrequency(Math.min(span.maxMHz, gridRange.maxMHz))
  if (ranges.some((range) => range.minMHz <= minMHz && range.maxMHz >= maxMHz)) return ranges

  const below = ranges.filter((range) => range.maxMHz < minMHz - grid.stepMHz)
  const above = ranges.filter((range) => range.minMHz > maxMHz + grid.stepMHz)
  const touching = ranges.slice(below.length, ranges.length - above.length)
  const updatedRanges = [...below, joinRanges([...touching, { minMHz, maxMHz }]), ...above]
  return updatedRanges.length > MAX_RANGE_COUNT ? joinClosestRanges(updatedRanges) : updatedRanges
}
