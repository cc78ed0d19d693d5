import { memo } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'

import { clampValue } from '../../domain/spectrum/display/clampValue.js'

// A drag must start sideways. One that starts up or down is left to the enclosing ScrollView.
const DRAG_OFFSET = 8
const SCROLL_OFFSET = 12
const LONG_PRESS_MS = 250

/**
 * A transparent layer over `area` of a plot; render it after the plot, in the same parent.
 *
 * - `onTouch({ x, y, fraction })`: a tap, or a drag after a long press. `x` and `y` are in the
 *   parent's coordinates, and `fraction` is the position along the area's width.
 * - `onPan(fraction)`: a drag by that fraction of the width. Without it, a drag calls `onTouch`.
 * - `onZoom(factor, focusFraction)`: a pinch.
 *
 * The callbacks set React state, so every gesture runs on the JavaScript thread.
 */
export const PlotGestures = memo(function PlotGestures({ area, onTouch, onPan, onZoom }) {
  function reportTouch(event) {
    const x = clampValue(event.x, 0, area.width)
    const y = clampValue(event.y, 0, area.height)
    onTouch({ x: area.x + x, y: area.y + y, fraction: x / area.width })
  }

  function reportDrag(event) {
    if (onPan) onPan(event.changeX / area.width)
    else reportTouch(event)
  }

  function reportPinch(event) {
    onZoom(event.scaleChange, clampValue(event.focalX / area.width, 0, 1))
  }

  const pinch = usePinchGesture({
    testID: 'plot-pinch',
    runOnJS: true,
    enabled: onZoom !== undefined,
    onUpdate: reportPinch,
  })
  const drag = usePanGesture({
    testID: 'plot-drag',
    runOnJS: true,
    averageTouches: true,
    activeOffsetX: [-DRAG_OFFSET, DRAG_OFFSET],
    failOffsetY: [-SCROLL_OFFSET, SCROLL_OFFSET],
    onUpdate: reportDrag,
  })
  const longPressDrag = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: reportTouch,
    onUpdate: reportTouch,
  })
  const tap = useTapGesture({
    testID: 'plot-tap',
    runOnJS: true,
    maxDistance: SCROLL_OFFSET,
    onActivate: reportTouch,
  })
  const gesture = useCompetingGestures(useSimultaneousGestures(pinch, drag), longPressDrag, tap)

  const { x, y, width, height } = area
  return (
    <View style={{ position: 'absolute', left: x, top: y }}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={{ width, height }} />
      </GestureDetector>
    </View>
  )
})
