import { getFrameStartTime } from './frameInterval.js'
import { createFrameTrimmer } from './frameTrimmer.js'
import { createLiveSpectrum } from './liveSpectrum.js'

/** Measures and displays every frame, recorded or not. */
export function createFrameMonitor(span, thresholdDb = Infinity) {
  const trimFrame = createFrameTrimmer(span, thresholdDb)
  const liveSpectrum = createLiveSpectrum()
  let lastMeasurement = null
  let gapEndMs = -Infinity

  /**
   * Returns null for a frame wholly outside the span, or else a measurement:
   * - `frame`: the trimmed frame, valid until the next call
   * - `fromMs`, `timeMs`: the interval that it stands for
   * - `durationMs`: the part of that interval that no earlier frame stood for
   * - `previousMs`: when its tuning was last received, or null
   */
  function measureFrame(parsedFrame, timeMs) {
    const frame = trimFrame(parsedFrame)
    if (!frame) return null
    const lastFrameMs = lastMeasurement?.timeMs ?? null
    const cadence = liveSpectrum.addFrame(frame, timeMs)
    const fromMs = Math.min(
      timeMs,
      Math.max(gapEndMs, getFrameStartTime(cadence, lastFrameMs, timeMs))
    )
    const durationMs = Math.max(0, timeMs - Math.max(fromMs, lastFrameMs ?? timeMs))
    lastMeasurement = { frame, fromMs, timeMs, durationMs, previousMs: cadence.previousMs }
    return lastMeasurement
  }

  return {
    liveSpectrum,
    measureFrame,
    getLastFrame: () => lastMeasurement?.frame ?? null,
    /** No later frame stands for the time before `timeMs`. */
    endGap(timeMs) {
      gapEndMs = timeMs
    },
  }
}
