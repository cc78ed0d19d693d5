import { BridgeError } from '../bridgeError.js'
import { createFrame } from '../frame.js'
import { readRecords } from '../readRecords.js'
import { groupSweeps } from './groupSweeps.js'
import { parseSweepRow } from './parseSweepRow.js'
import { buildSweepGrids } from './sweepGrid.js'

// A hackrf_sweep row is one FFT, whose noise is 6 dB above the median in 6% of bins. After 8
// sweeps that is under one bin in a million, so noise does not count as an anomaly in the app.
const MIN_HACKRF_SWEEP_COUNT = 8
// The app reports a missing receiver after 5 s.
const MAX_HACKRF_INTERVAL_MS = 4000
// These bound memory when the interval is long or the timestamps do not advance.
const MAX_PENDING_BIN_COUNT = 8_000_000
const MAX_PENDING_HOP_COUNT = 100_000

const NO_POWER_MESSAGE = 'every level is -inf or nan, so the radio delivers no signal'

function isFrameDue({ hops, sweepCount, binCount }, elapsedMs, frameRateHz) {
  if (binCount >= MAX_PENDING_BIN_COUNT || hops.length >= MAX_PENDING_HOP_COUNT) return true
  const needsMoreSweeps =
    hops[0].program === 'hackrf_sweep' &&
    sweepCount < MIN_HACKRF_SWEEP_COUNT &&
    elapsedMs < MAX_HACKRF_INTERVAL_MS
  return elapsedMs >= 1000 / frameRateHz && !needsMoreSweeps
}

/**
 * Yields the hops for each frame: one sweep, or several that follow each other faster than
 * `frameRateHz`. Time is taken from the rows, so a saved file gives the same frames as a pipe.
 */
async function* batchSweeps(sweeps, frameRateHz) {
  const createBatch = () => ({ hops: [], sweepCount: 0, binCount: 0, startMs: null })
  let batch = createBatch()

  for await (const { hops, startMs, endMs } of sweeps) {
    batch.startMs ??= startMs
    for (const hop of hops) {
      batch.hops.push(hop)
      batch.binCount += hop.power.length
    }
    batch.sweepCount += 1
    // Local time can step backwards.
    if (!isFrameDue(batch, Math.abs(endMs - batch.startMs), frameRateHz)) continue
    yield batch.hops
    batch = createBatch()
  }
  if (batch.sweepCount > 0) yield batch.hops
}

/** Yields frames from the CSV output of rtl_power, hackrf_sweep or soapy_power. */
export async function* readSweepFrames(stream, { frameRateHz }, status) {
  const records = readRecords(stream, {
    inputName: 'standard input',
    formatName: 'rtl_power, hackrf_sweep or soapy_power output',
    parseLine: parseSweepRow,
    onSkippedLine: status.countSkippedLine,
  })
  let frameCount = 0
  let emptyBatchCount = 0

  for await (const hops of batchSweeps(groupSweeps(records), frameRateHz)) {
    const { program, timeMs } = hops.at(-1)
    const grids = buildSweepGrids(hops)
    status.setDetail(program)
    // A single empty sweep at the end of the input is reported by the error below instead.
    if (grids.length === 0 && ++emptyBatchCount > 1) status.showWarning(`${NO_POWER_MESSAGE}.`)
    frameCount += grids.length
    yield* grids.map((grid) => createFrame({ timeMs, ...grid }))
  }

  if (frameCount > 0) return
  throw new BridgeError(
    emptyBatchCount > 0 ? `${NO_POWER_MESSAGE}.` : 'standard input ended before a complete sweep.'
  )
}
