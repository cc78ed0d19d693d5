import { scaleLinear } from 'd3-scale'

import { formatTime } from '../../domain/journal/formatTime.js'
import { createTimeTicks } from '../../domain/spectrum/display/ticks.js'
import { AXIS_ROW_HEIGHT, drawXAxis } from '../plots/axes.js'
import { drawDot, drawMarkerLine } from '../plots/markers.js'
import { drawClipped, drawPath } from '../plots/shapes.js'

// Night vision has one hue, so there a dash pattern tells the curves apart.
export const SERIES_STYLES = {
  target: { color: 'trace', monochromeDash: null, legendDashCount: 1 },
  sun: { color: 'amber', monochromeDash: [7, 3], legendDashCount: 2 },
  jupiter: { color: 'event', monochromeDash: [2, 3], legendDashCount: 3 },
}

const DOT_MARGIN = 6
const TICK_SPACING = 52
const BELOW_HORIZON_OPACITY = 0.3
// Negative altitudes approach this depth, so most of the height goes to the visible sky.
const MAX_DEPTH_DEG = 28

function compressAltitude(altitudeDeg) {
  return altitudeDeg >= 0 ? altitudeDeg : MAX_DEPTH_DEG * Math.tanh(altitudeDeg / MAX_DEPTH_DEG)
}

function createTicks(xScale, timeMs, labels) {
  const nowTick = { position: xScale(timeMs), label: labels.now }
  const hourTicks = createTimeTicks(xScale, TICK_SPACING, (tickMs) =>
    formatTime(tickMs).slice(0, 2)
  )
  const lastTick = hourTicks.pop()
  return [nowTick, { ...lastTick, label: `${lastTick.label} ${labels.unit}` }, ...hourTicks]
}

function drawCurve(painter, area, points, style) {
  drawClipped(painter, area, () =>
    drawPath(painter, (builder) => builder.addPoly(points, false), style)
  )
}

/** Draws `skyNow`, the result of computeSkyNow. `labels` is `{ now, unit }`. */
export function drawSkyNow(painter, { width, height }, { skyNow, labels, isMonochrome }) {
  const { timeMs, startMs, endMs, series } = skyNow
  const { colors } = painter
  const area = { x: 0, y: 0, width, height: height - AXIS_ROW_HEIGHT }
  const xScale = scaleLinear([startMs, endMs], [0, width])
  const yScale = scaleLinear([-MAX_DEPTH_DEG, 90], [area.height - DOT_MARGIN / 2, DOT_MARGIN])
  const getY = (altitudeDeg) => yScale(compressAltitude(altitudeDeg))
  const horizonY = yScale(0)
  const skyArea = { ...area, height: horizonY }
  const groundArea = { ...area, y: horizonY, height: area.height - horizonY }
  const nowX = xScale(timeMs)

  drawMarkerLine(painter, {
    area,
    y: horizonY,
    color: colors.secondary,
    opacity: 0.4,
    isDashed: false,
  })
  drawMarkerLine(painter, { area, x: nowX, color: colors.secondary, opacity: 0.5 })
  drawXAxis(painter, { area, ticks: createTicks(xScale, timeMs, labels) })

  for (const { id, curve } of series) {
    const { color, monochromeDash } = SERIES_STYLES[id]
    const style = {
      color: colors[color],
      strokeWidth: 1.5,
      dash: isMonochrome ? monochromeDash : null,
    }
    const points = curve.map((sample) => ({
      x: xScale(sample.timeMs),
      y: getY(sample.altitudeDeg),
    }))
    drawCurve(painter, groundArea, points, { ...style, opacity: BELOW_HORIZON_OPACITY })
    drawCurve(painter, skyArea, points, style)
  }
  for (const { id, visibility } of series) {
    drawDot(painter, {
      x: nowX,
      y: getY(visibility.altitudeDeg),
      color: colors[SERIES_STYLES[id].color],
      radius: visibility.isUp ? 4.5 : 3,
    })
  }
}
