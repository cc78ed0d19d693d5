// Reduces frames of any grid, rate and hop order to one level for each channel and time step.

import { getEnclosingRange, getGridRange } from '../grid.js'
import { isSamePassband } from '../passbands.js'
import { isMasked } from './masks.js'

const MAX_CHANNEL_COUNT = 192
// A burst is broadband, so a sample of the bins measures it and bounds the cost of a frame.
const SAMPLES_PER_SWEEP = 768
const MIN_SAMPLES_PER_HOP = 16
// About one second. The margin keeps a 1 Hz receiver with timing jitter at one frame per step.
const MIN_STEP_MS = 750
// Longer than a slow sweep. Ends a step whose frames never repeat a tuning.
const MAX_STEP_MS = 60_000

/** Equal channels from `minMHz` to `maxMHz`, none narrower than a bin of `stepMHz`. */
function createLayout({ minMHz, maxMHz }, stepMHz) {
  const channelCount = Math.min(MAX_CHANNEL_COUNT, Math.round((maxMHz - minMHz) / stepMHz))
  return { minMHz, maxMHz, channelCount, channelWidthMHz: (maxMHz - minMHz) / channelCount }
}

function isSameCoverage(layout, { minMHz, maxMHz }) {
  // A sweep that lost its first or last hops under overload has not been retuned.
  const isMostlyCovered = maxMHz - minMHz > (layout.maxMHz - layout.minMHz) / 2
  const toleranceMHz = layout.channelWidthMHz
  return (
    isMostlyCovered &&
    minMHz > layout.minMHz - toleranceMHz &&
    maxMHz < layout.maxMHz + toleranceMHz
  )
}

// Averaging in dB keeps one strong carrier from dominating its channel.
function computeChannelLevels(hops, layout, masks) {
  const { minMHz, channelWidthMHz, channelCount } = layout
  const levelsDb = new Float64Array(channelCount)
  const sampleCounts = new Uint32Array(channelCount)
  for (const { startMHz, stepMHz, stride, sumsDb, frameCount } of hops) {
    const firstPosition = (startMHz - minMHz) / channelWidthMHz
    const positionPerSample = (stride * stepMHz) / channelWidthMHz
    for (let index = 0; index < sumsDb.length; index++) {
      const channel = Math.floor(firstPosition + index * positionPerSample)
      if (channel < 0 || channel >= channelCount) continue
      levelsDb[channel] += sumsDb[index] / frameCount
      sampleCounts[channel] += 1
    }
  }
  for (let channel = 0; channel < channelCount; channel++) {
    const centerMHz = minMHz + (channel + 0.5) * channelWidthMHz
    const hasData = sampleCounts[channel] > 0 && !isMasked(masks, centerMHz, channelWidthMHz)
    levelsDb[channel] = hasData ? levelsDb[channel] / sampleCounts[channel] : NaN
  }
  return levelsDb
}

function createHop({ startMHz, stepMHz, binCount }, layout) {
  const centerMHz = startMHz + ((binCount - 1) * stepMHz) / 2
  const isInLayout = layout !== null && centerMHz > layout.minMHz && centerMHz < layout.maxMHz
  const sweepFraction = isInLayout ? (binCount * stepMHz) / (layout.maxMHz - layout.minMHz) : 0
  const sampleLimit = Math.max(MIN_SAMPLES_PER_HOP, Math.min(sweepFraction, 1) * SAMPLES_PER_SWEEP)
  const stride = Math.ceil(binCount / Math.round(sampleLimit))
  const sumsDb = new Float64Array(Math.ceil(binCount / stride))
  return { startMHz, stepMHz, binCount, stride, sumsDb, frameCount: 0 }
}

function accumulateFrame(hop, powerDb) {
  const { sumsDb, stride } = hop
  const sampleCount = sumsDb.length
  for (let index = 0; index < sampleCount; index++) sumsDb[index] += powerDb[index * stride]
  hop.frameCount += 1
}

/**
 * A step lasts one second or one sweep, whichever is longer. `addFrame` and `flushStep` return the
 * step that they complete, or null: `{ layout, levelsDb, startMs, endMs }`, where `levelsDb` is
 * NaN for a channel without data. The first step of a tuning only establishes its `layout`.
 */
export function createChannelAverager(initialMasks) {
  const hopsByGrid = new Map()
  let masks = initialMasks
  let layout = null
  let startMs = null

  function flushStep(endMs) {
    const hops = [...hopsByGrid.values()]
    hopsByGrid.clear()
    if (hops.length === 0) return null
    const coverage = getEnclosingRange(hops)
    if (layout === null || !isSameCoverage(layout, coverage)) {
      layout = createLayout(coverage, Math.max(...hops.map((hop) => hop.stepMHz)))
      return null
    }
    return { layout, levelsDb: computeChannelLevels(hops, layout, masks), startMs, endMs }
  }

  // A receiver that drifts, or rounds startMHz differently each time, never repeats a grid exactly.
  function isNearFirstHop(frame) {
    const [firstHop] = hopsByGrid.values()
    return firstHop !== undefined && isSamePassband(getGridRange(firstHop), getGridRange(frame))
  }

  function addFrame(frame, timeMs) {
    const gridKey = `${frame.startMHz} ${frame.stepMHz} ${frame.binCount}`
    const durationMs = hopsByGrid.has(gridKey) || isNearFirstHop(frame) ? MIN_STEP_MS : MAX_STEP_MS
    const completedStep = timeMs - startMs >= durationMs ? flushStep(timeMs) : null
    if (hopsByGrid.size === 0) startMs = timeMs
    if (!hopsByGrid.has(gridKey)) hopsByGrid.set(gridKey, createHop(frame, layout))
    accumulateFrame(hopsByGrid.get(gridKey), frame.powerDb)
    return completedStep
  }

  function setMasks(nextMasks) {
    masks = nextMasks
  }

  return { addFrame, flushStep, setMasks }
}
