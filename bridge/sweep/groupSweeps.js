import { BridgeError } from '../bridgeError.js'

// Above hackrf_sweep's finest sweep of its whole range, which has 2.5 million bins.
const MAX_SWEEP_BIN_COUNT = 4_000_000
const MAX_SWEEP_HOP_COUNT = 100_000

/**
 * Groups the `{ hop }` records into sweeps and yields `{ hops, startMs, endMs }`. `startMs` is the
 * time of the row before the sweep, and `endMs` of the row that showed it to be complete.
 *
 * No program marks the end of a sweep. The first one ends when a hop recurs. That reveals the last
 * hop, so later sweeps are yielded as soon as it arrives instead of one interval late.
 */
export async function* groupSweeps(records) {
  const hopsByLowHz = new Map()
  let binCount = 0
  let previousHop = null
  let lastLowHz = null
  let startMs = null
  let isFirstSweep = true

  function takeHops() {
    const hops = [...hopsByLowHz.values()]
    hopsByLowHz.clear()
    binCount = 0
    return hops
  }

  for await (const { hop, followsSkippedLine } of records) {
    const [firstLowHz] = hopsByLowHz.keys()
    const isRecurring = hopsByLowHz.has(hop.lowHz)
    if (isRecurring || (hop.lowHz < firstLowHz && hop.timeMs > previousHop.timeMs)) {
      // A skipped row may have been the last hop.
      if (!followsSkippedLine) lastLowHz = previousHop.lowHz
      const hops = takeHops()
      // Input that begins in the middle of a sweep lacks that sweep's first hops.
      if (isRecurring || !isFirstSweep) yield { hops, startMs, endMs: hop.timeMs }
      isFirstSweep = false
    }

    if (hopsByLowHz.size === 0) startMs = (previousHop ?? hop).timeMs
    hopsByLowHz.set(hop.lowHz, hop)
    binCount += hop.power.length
    previousHop = hop
    if (binCount > MAX_SWEEP_BIN_COUNT || hopsByLowHz.size > MAX_SWEEP_HOP_COUNT) {
      throw new BridgeError(
        `a sweep has more than ${MAX_SWEEP_BIN_COUNT} bins or ${MAX_SWEEP_HOP_COUNT} hops. Use wider bins.`
      )
    }
    if (hop.lowHz === lastLowHz) yield { hops: takeHops(), startMs, endMs: hop.timeMs }
  }

  // Once the last hop is known, rows that remain are a sweep that was interrupted.
  if (lastLowHz === null) yield { hops: takeHops(), startMs, endMs: previousHop.timeMs }
}
