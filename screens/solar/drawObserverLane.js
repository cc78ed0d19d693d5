import { scaleLinear } from 'd3-scale'

import { drawBand, drawDot, drawPins } from '../../components/plots/markers.js'
import { drawTrace } from '../../components/plots/trace.js'
import { getObserverEventInterval } from '../../domain/solar/intervals.js'
import { computePowerTrace, measureTrace } from '../../domain/spectrum/display/traceColumns.js'

const CURVE_PADDING = 6

// Keeps the noise of a steady signal from filling the lane.
const MIN_POWER_SPAN_DB = 2

function drawPowerCurve(painter, { area, timeScale, powerSeries }) {
  const viewport = timeScale.domain()
  const columnCount = Math.round(area.width)
  const trace = computePowerTrace(powerSeries, viewport, columnCount)
  const measurement = measureTrace(trace, viewport)
  if (!measurement) return
  const [minDb, maxDb] = measurement.extent
  const yScale = scaleLinear(
    [minDb, Math.max(maxDb, minDb + MIN_POWER_SPAN_DB)],
    [area.y + area.height - CURVE_PADDING, area.y + CURVE_PADDING]
  )
  drawTrace(painter, {
    area,
    xs: trace.maxDb.map((_, index) => area.x + ((index + 0.5) * area.width) / columnCount),
    ys: trace.maxDb.map((levelDb) => (Number.isNaN(levelDb) ? NaN : yScale(levelDb))),
    strokeWidth: 1.25,
  })
}

/** The session's own record: its power curve, bursts, marks and line candidates. */
export function drawObserverLane(
  painter,
  { area, timeScale, powerSeries, events, candidates, interferenceLabel }
) {
  const color = painter.colors.event
  const bottom = area.y + area.height
  for (const event of events) {
    const { fromMs, toMs } = getObserverEventInterval(event)
    const [fromX, toX] = [timeScale(fromMs), timeScale(toMs)]
    drawBand(painter, { area, fromX, toX, color, opacity: 0.2 })
  }
  if (powerSeries) drawPowerCurve(painter, { area, timeScale, powerSeries })
  for (const { ut } of events) {
    drawDot(painter, { x: timeScale(Date.parse(ut)), y: bottom, color, radius: 2.5 })
  }
  drawPins(painter, {
    area,
    pins: candidates.map(({ firstUT, lineName, likelyInterference }) => ({
      x: timeScale(Date.parse(firstUT)),
      y: bottom - CURVE_PADDING,
      label: likelyInterference ? interferenceLabel : lineName,
      color: painter.colors.outline,
      textColor: likelyInterference ? painter.colors.primary : painter.colors.amber,
    })),
  })
}
