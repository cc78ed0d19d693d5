import { scaleLinear } from 'd3-scale'

import { AXIS_ROW_HEIGHT } from './axes.js'

const CAPTION_HEIGHT = 20
const LEFT_GUTTER = 48
const RIGHT_AXIS_GUTTER = 52
const TOP_AXIS_HEIGHT = 18

/**
 * Divides `size` into `plotArea` and, when `waterfallFraction` of the height goes to it,
 * `waterfallArea`, with their shared axis between them. `touchArea` covers both.
 */
export function computeSignalLayout(size, options) {
  const { waterfallFraction = 0, hasCaption = true, hasTopAxis, hasRightAxis } = options
  const x = LEFT_GUTTER
  const width = Math.max(1, size.width - x - (hasRightAxis ? RIGHT_AXIS_GUTTER : 0))
  const y = (hasCaption ? CAPTION_HEIGHT : 0) + (hasTopAxis ? TOP_AXIS_HEIGHT : 0)
  // The waterfall keeps its height when the caption or the top axis appears.
  const waterfallHeight = Math.round(waterfallFraction * Math.max(0, size.height - AXIS_ROW_HEIGHT))
  const waterfallY = size.height - waterfallHeight
  return {
    plotArea: { x, y, width, height: Math.max(1, waterfallY - AXIS_ROW_HEIGHT - y) },
    waterfallArea:
      waterfallHeight > 0 ? { x, y: waterfallY, width, height: waterfallHeight } : null,
    touchArea: { x, y, width, height: Math.max(1, size.height - y) },
  }
}

export function createXScale(viewport, area) {
  return scaleLinear(viewport, [area.x, area.x + area.width])
}

/** Maps the first value of `domain` to the bottom of `area`. */
export function createYScale(domain, area) {
  return scaleLinear(domain, [area.y + area.height, area.y])
}
