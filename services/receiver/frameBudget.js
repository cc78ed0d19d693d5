// A token bucket of JavaScript thread time. React Native's WebSocket has no backpressure, so
// without a limit a fast receiver fills the event queue and touches wait behind its messages.

const MAX_DUTY_CYCLE = 0.7
// A full bucket allows CAPACITY_MS / (1 - MAX_DUTY_CYCLE) = 1 s of uninterrupted work, which
// covers a sweep whose hops arrive together.
const CAPACITY_MS = 300

export function createFrameBudget(getCurrentTime) {
  let availableMs = CAPACITY_MS
  let lastReadingMs = getCurrentTime()

  /** Returns the time since the previous call, or 0 if the clock was set backwards. */
  function readElapsedMs() {
    const currentTimeMs = getCurrentTime()
    const elapsedMs = Math.max(0, currentTimeMs - lastReadingMs)
    lastReadingMs = currentTimeMs
    return elapsedMs
  }

  return {
    /** Runs `task` and returns true, or returns false without running it if no time is left. */
    tryRun(task) {
      availableMs = Math.min(CAPACITY_MS, availableMs + readElapsedMs() * MAX_DUTY_CYCLE)
      if (availableMs <= 0) return false
      task()
      // The lower bound limits the effect of a suspension or a clock change during the task.
      availableMs = Math.max(-CAPACITY_MS, availableMs - readElapsedMs() * (1 - MAX_DUTY_CYCLE))
      return true
    },
  }
}
