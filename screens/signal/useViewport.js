import { useEffect, useMemo, useState } from 'react'

import {
  constrainViewport,
  interpolateViewport,
  panViewport,
  zoomViewport,
} from '../../domain/spectrum/display/viewport.js'
import { useReducedMotion } from '../../hooks/useReducedMotion.js'

const TRANSITION_FRAME_COUNT = 12

const getTarget = ({ requested }, limits) => constrainViewport(requested ?? limits.bounds, limits)

function getVisibleViewport(state, limits) {
  const target = getTarget(state, limits)
  if (state.framesLeft === 0) return target
  const easedProgress = 1 - (state.framesLeft / TRANSITION_FRAME_COUNT) ** 2
  return interpolateViewport(state.origin, target, easedProgress)
}

/**
 * The visible part of an axis from `min` to `max`, and the functions that move it. While the whole
 * axis is visible, the viewport follows `min` and `max` as they change. `showRange` and `showAll`
 * zoom over a few frames, or at once with Reduce Motion.
 */
export function useViewport({ min, max, minWidth, initialViewport = null }) {
  const [state, setState] = useState({ requested: initialViewport, origin: null, framesLeft: 0 })
  const limits = useMemo(() => ({ bounds: [min, max], minWidth }), [min, max, minWidth])
  const transitionFrameCount = useReducedMotion() ? 0 : TRANSITION_FRAME_COUNT

  useEffect(() => {
    if (state.framesLeft === 0) return undefined
    const requestId = requestAnimationFrame(() =>
      setState((current) => ({ ...current, framesLeft: Math.max(0, current.framesLeft - 1) }))
    )
    return () => cancelAnimationFrame(requestId)
  }, [state])

  const actions = useMemo(() => {
    const moveViewport = (getNext, framesLeft = 0) =>
      setState((current) => {
        const origin = getVisibleViewport(current, limits)
        const next = constrainViewport(getNext(origin), limits)
        return { requested: next === limits.bounds ? null : next, origin, framesLeft }
      })
    const showRange = (range) => moveViewport(() => range, transitionFrameCount)
    return {
      zoomBy: (factor, focusFraction) =>
        moveViewport((current) => zoomViewport(current, factor, focusFraction, limits)),
      panBy: (fraction) => moveViewport((current) => panViewport(current, fraction, limits)),
      showRange,
      showAll: () => showRange(limits.bounds),
    }
  }, [limits, transitionFrameCount])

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
