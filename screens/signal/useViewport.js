import { useEffect, useMemo, useState } from 'react'

import {
  constrainViewport,
  interpolateViewport,
  panViewport,
  zoomViewport,
} from '../../domain/spectrum/display/viewport.js'
import { useReducedMotion } from '../../hooks/useReducedMotion.js'

const TRANSITION_MS = 220

const getTarget = ({ requested }, limits) => constrainViewport(requested ?? limits.bounds, limits)

function getVisibleViewport(state, limits) {
  const target = getTarget(state, limits)
  if (state.progress === 1) return target
  const easedProgress = 1 - (1 - state.progress) ** 2
  return interpolateViewport(state.origin, target, easedProgress)
}

function advanceTransition(state, frameTimeMs) {
  if (state.progress === 1) return state
  const startMs = state.startMs ?? frameTimeMs
  return { ...state, startMs, progress: Math.min(1, (frameTimeMs - startMs) / TRANSITION_MS) }
}

/**
 * The visible part of an axis from `min` to `max`, and the functions that move it. While the whole
 * axis is visible, the viewport follows `min` and `max` as they change. `showRange` and `showAll`
 * ease to their range, or at once with Reduce Motion.
 */
export function useViewport({ min, max, minWidth, initialViewport = null }) {
  const [state, setState] = useState({ requested: initialViewport, progress: 1 })
  const limits = useMemo(() => ({ bounds: [min, max], minWidth }), [min, max, minWidth])
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    if (state.progress === 1) return undefined
    const requestId = requestAnimationFrame((frameTimeMs) =>
      setState((current) => advanceTransition(current, frameTimeMs))
    )
    return () => cancelAnimationFrame(requestId)
  }, [state])

  const actions = useMemo(() => {
    const moveViewport = (getNext, progress = 1) =>
      setState((current) => {
        const origin = getVisibleViewport(current, limits)
        const next = constrainViewport(getNext(origin), limits)
        return { requested: next === limits.bounds ? null : next, origin, progress }
      })
    const showRange = (range) => moveViewport(() => range, isMotionReduced ? 1 : 0)
    return {
      zoomBy: (factor, focusFraction) =>
        moveViewport((current) => zoomViewport(current, factor, focusFraction, limits)),
      panBy: (fraction) => moveViewport((current) => panViewport(current, fraction, limits)),
      showRange,
      showAll: () => showRange(limits.bounds),
    }
  }, [limits, isMotionReduced])

  return useMemo(() => {
    const target = getTarget(state, limits)
    const tolerance = 0.002 * (target[1] - target[0])
    const isShowing = (range) =>
      constrainViewport(range, limits).every(
        (edge, index) => Math.abs(edge - target[index]) < tolerance
      )
    const viewport = getVisibleViewport(state, limits)
    return { ...actions, viewport, isShowing, isShowingAll: isShowing(limits.bounds) }
  }, [actions, limits, state])
}

const MIN_FREQUENCY_WIDTH_MHZ = 0.05

export function useFrequencyViewport({ minMHz, maxMHz }, initialViewport) {
  return useViewport({
    min: minMHz,
    max: maxMHz,
    minWidth: MIN_FREQUENCY_WIDTH_MHZ,
    initialViewport,
  })
}

/**
 * What the Fit button does: zoom to `coveredRange`, or, once there, go back to the full span.
 * Returns `{ labelKey, icon, onPress }`.
 */
export function getFitAction({ isShowing, isShowingAll, showRange, showAll }, coveredRange) {
  const range = [coveredRange.minMHz, coveredRange.maxMHz]
  if (isShowing(range) && !isShowingAll) {
    return { labelKey: 'fullSpan', icon: 'resize-outline', onPress: showAll }
  }
  return { labelKey: 'fit', icon: 'scan-outline', onPress: () => showRange(range) }
}
