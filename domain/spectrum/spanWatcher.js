// Decides whether the receiver is tuned outside the span. One frame cannot tell, because a sweep
// has hops on both sides of the limit: a whole cycle of hops must pass without one inside.

// For a receiver that never repeats a start frequency.
const MAX_CYCLE_MS = 60_000

/**
 * Returns `watchFrame(frame, isInSpan, timeMs)`, which returns the `{ minMHz, maxMHz }` that the
 * receiver covers while it is outside the span, and null otherwise.
 */
export function createSpanWatcher() {
  let hasSeenSpan = false
  let cycle = null
  let outsideRange = null

  return function watchFrame({ startMHz, stepMHz, powerDb }, isInSpan, timeMs) {
    if (isInSpan) {
      hasSeenSpan = true
      cycle = null
      outsideRange = null
      return null
    }

    const isCycleComplete =
      cycle &&
      (cycle.startFrequencies.has(startMHz) || Math.abs(timeMs - cycle.startMs) > MAX_CYCLE_MS)
    if (isCycleComplete) outsideRange = cycle.range
    if (isCycleComplete || !cycle)
      cycle = { startMs: timeMs, startFrequencies: new Set(), range: null }

    cycle.startFrequencies.add(startMHz)
    cycle.range = {
      minMHz: Math.min(cycle.range?.minMHz ?? Infinity, startMHz),
      maxMHz: Math.max(cycle.range?.maxMHz ?? -Infinity, startMHz + stepMHz * (powerDb.length - 1)),
    }
    return outsideRange ?? (hasSeenSpan ? null : cycle.range)
  }
}
