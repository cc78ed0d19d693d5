import { useMemo, useState } from 'react'

import {
  constrainViewport,
  panViewport,
  zoomViewport,
} from '../../domain/spectrum/display/viewport.js'

/**
 * The visible part of an axis from `min` to `max`, and the functions that move it. While the whole
 * axis is visible, the viewport follows `min` and `max` as they change.
 */
export function useViewport({ min, max, minWidth, initialViewport = null }) {
  const [requestedViewport, setRequestedViewport] = useState(initialViewport)
  const limits = useMemo(() => ({ bounds: [min, max], minWidth }), [min, max, minWidth])

  const actions = useMemo(() => {
    const moveViewport = (getNext) =>
      setRequestedViewport((current) => {
        const next = getNext(constrainViewport(current ?? limits.bounds, limits))
        return next === limits.bounds ? null : next
      })
    return {
      zoomBy: (factor, focusFraction) =>
        moveViewport((current) => zoomViewport(current, factor, focusFraction, limits)),
      panBy: (fraction) => moveViewport((current) => panViewport(current, fraction, limits)),
      showRange: (range) => moveViewport(() => constrainViewport(range, limits)),
      showAll: () => setRequestedViewport(null),
    }
  }, [limits])

  return useMemo(() => {
    const viewport = constrainViewport(requestedViewport ?? limits.bounds, limits)
    const isShowing = (range) =>
      constrainViewport(range, limits).every(
        (edge, index) => Math.abs(edge - viewport[index]) < 0.002 * (viewport[1] - viewport[0])
      )
    return { ...actions, viewport, isShowing, isShowingAll: isShowing(limits.bounds) }
  }, [actions, limits, requestedViewport])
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
