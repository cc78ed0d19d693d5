// Frames carry no integration time. A frame is taken to cover the time since the previous frame of
// its tuning, unless that interval is so much longer than usual that it was an outage.

const ALWAYS_CONTINUOUS_MS = 5000
const MAX_INTERVAL_GROWTH = 3
const MAX_FIRST_INTERVAL_MS = 120_000

/**
 * The time from which the frame received at `timeMs` stands for the signal.
 * `cadence` comes from the live spectrum. `lastFrameMs` is the latest frame of any tuning, or null.
 */
export function getFrameStartTime({ previousMs, previousIntervalMs }, lastFrameMs, timeMs) {
  const fromMs = previousMs ?? lastFrameMs ?? timeMs
  let maxIntervalMs = ALWAYS_CONTINUOUS_MS
  if (previousIntervalMs !== null) {
    maxIntervalMs = Math.max(maxIntervalMs, MAX_INTERVAL_GROWTH * previousIntervalMs)
  } else if (previousMs !== null) {
    maxIntervalMs = MAX_FIRST_INTERVAL_MS
  }
  return fromMs < timeMs && timeMs - fromMs <= maxIntervalMs ? fromMs : timeMs
}
