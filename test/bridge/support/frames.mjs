import assert from 'node:assert/strict'

export function assertClose(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, received ${actual}`
  )
}

export function findPeakIndex(values) {
  return values.reduce(
    (peakIndex, value, index) => (value > values[peakIndex] ? index : peakIndex),
    0
  )
}

export function findPeakMHz({ startMHz, stepMHz, powerDb }) {
  return startMHz + findPeakIndex(powerDb) * stepMHz
}
