// A viewport is the visible `[min, max]` part of an axis, in MHz or in epoch milliseconds.
// Its limits are `{ bounds: [min, max], minWidth }`.

import { HYDROGEN_REST_MHZ } from '../lineTable.js'
import { clampValue } from './clampValue.js'

// ±170 km/s, which holds nearly all Galactic hydrogen.
const LINE_VIEW_HALF_WIDTH_MHZ = 0.8
// Wide enough for the whole band of an RTL-SDR.
const MAX_VELOCITY_AXIS_WIDTH_MHZ = 3.5

/** Resizes `[min, max]` about its centre to a permitted width, then moves it inside the bounds. */
export function constrainViewport([min, max], { bounds, minWidth }) {
  const boundsWidth = bounds[1] - bounds[0]
  const width = Math.max(max - min, minWidth)
  if (width >= boundsWidth) return bounds
  const start = clampValue((min + max - width) / 2, bounds[0], bounds[1] - width)
  return [start, start + width]
}

/** The value at `fraction` (0 to 1) of the viewport's width. */
export function getViewportValue([min, max], fraction) {
  return min + fraction * (max - min)
}

/** Magnifies by `factor`, keeping the value at `focusFraction` of the width where it is. */
export function zoomViewport(viewport, factor, focusFraction, limits) {
  const width = Math.max((viewport[1] - viewport[0]) / factor, limits.minWidth)
  const start = getViewportValue(viewport, focusFraction) - focusFraction * width
  return constrainViewport([start, start + width], limits)
}

/** Moves the content to the right by `fraction` of the width. */
export function panViewport([min, max], fraction, limits) {
  const shift = fraction * (max - min)
  return constrainViewport([min - shift, max - shift], limits)
}

/** The viewport at `progress` (0 to 1) of a zoom from `from` to `to`, at an even rate of magnification. */
export function interpolateViewport(from, to, progress) {
  const widthRatio = (to[1] - to[0]) / (from[1] - from[0])
  const isPan = Math.abs(widthRatio - 1) < 1e-6
  const fraction = isPan ? progress : (widthRatio ** progress - 1) / (widthRatio - 1)
  return from.map((edge, index) => edge + fraction * (to[index] - edge))
}

/** The viewport that shows the whole hydrogen profile around a line at `observedMHz`. */
export function getLineViewport(observedMHz) {
  const centerMHz = (observedMHz + HYDROGEN_REST_MHZ) / 2
  return [centerMHz - LINE_VIEW_HALF_WIDTH_MHZ, centerMHz + LINE_VIEW_HALF_WIDTH_MHZ]
}

/** The viewport of the integrated line among `candidates`, or null when there is none. */
function findLineViewport(candidates) {
  const line = candidates.find(({ method }) => method === 'integrated')
  return line ? getLineViewport(line.observedMHz) : null
}

/** The most telling viewport of a stored session: its line, or else all that was covered. */
export function getSignalViewport(candidates, { minMHz, maxMHz }) {
  const limits = { bounds: [minMHz, maxMHz], minWidth: 0 }
  return constrainViewport(findLineViewport(candidates) ?? limits.bounds, limits)
}

/** Whether `frequencyMHz` is close enough to H I for its Doppler velocity to mean something. */
export function isNearHydrogenLine(frequencyMHz) {
  return Math.abs(frequencyMHz - HYDROGEN_REST_MHZ) <= MAX_VELOCITY_AXIS_WIDTH_MHZ / 2
}

export function isZoomedToHydrogenLine([minMHz, maxMHz]) {
  return maxMHz - minMHz <= MAX_VELOCITY_AXIS_WIDTH_MHZ && isNearHydrogenLine((minMHz + maxMHz) / 2)
}
