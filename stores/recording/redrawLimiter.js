/**
 * Calls `redraw` at once on a request, then at most once every `getIntervalMs()`. The last request
 * is never lost.
 */
export function createRedrawLimiter(redraw, getIntervalMs) {
  let cooldownTimer = null
  let isRedrawPending = false

  function requestRedraw() {
    isRedrawPending = cooldownTimer !== null
    if (isRedrawPending) return
    cooldownTimer = setTimeout(() => {
      cooldownTimer = null
      if (isRedrawPending) requestRedraw()
    }, getIntervalMs())
    redraw()
  }

  return { requestRedraw, cancelRedraw: () => clearTimeout(cooldownTimer) }
}
