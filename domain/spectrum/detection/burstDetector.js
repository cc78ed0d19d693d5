// Detects broadband bursts against each channel's own background. The frame's median cannot serve
// as the baseline: a burst raises it too, and carriers always exceed it.

import { createChannelAverager } from './burstChannels.js'
import { createBurstTracker } from './burstTracker.js'

// Longer than a slow sweep. After such a gap the gain and pointing are unknown.
const MAX_FRAME_GAP_MS = 120_000
// The duration given to the last frame before a gap or the end.
const LAST_FRAME_MS = 1000

/**
 * `addFrame(frame, timeMs)` and `finishBursts(timeMs)` return a list, usually empty, of
 * `{ type: 'start' | 'update' | 'end' | 'withdraw', burst }`, where `burst` is
 * `{ id, startMs, endMs, minMHz, maxMHz, strengthDb }`. Frames are already trimmed to the span.
 * After `finishBursts`, the next frame starts a new background.
 */
export function createBurstDetector({ masks }) {
  const averager = createChannelAverager(masks)
  let tracker = null
  let lastFrameMs = null
  let burstCount = 0

  const createBurstId = () => ++burstCount

  function trackStep(step) {
    if (step === null) return []
    if (tracker?.layout === step.layout) return tracker.addStep(step)
    const changes = tracker?.finishBursts(step.startMs) ?? []
    tracker = createBurstTracker(step.layout, createBurstId)
    return [...changes, ...tracker.addStep(step)]
  }

  function finishBursts(timeMs) {
    const endMs = Math.max(lastFrameMs, Math.min(timeMs, lastFrameMs + LAST_FRAME_MS))
    const changes = [
      ...trackStep(averager.flushStep(endMs)),
      ...(tracker?.finishBursts(endMs) ?? []),
    ]
    tracker = null
    return changes
  }

  function addFrame(frame, timeMs) {
    const isContinuous = timeMs >= lastFrameMs && timeMs - lastFrameMs <= MAX_FRAME_GAP_MS
    const changes = isContinuous ? [] : finishBursts(timeMs)
    lastFrameMs = timeMs
    return changes.concat(trackStep(averager.addFrame(frame, timeMs)))
  }

  return { addFrame, finishBursts, setMasks: averager.setMasks }
}
