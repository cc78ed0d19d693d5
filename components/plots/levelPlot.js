// The parts that the spectrum and the power plot share: a trace of columns on a dB axis.

import { createNumberTicks } from '../../domain/spectrum/display/ticks.js'
import { drawGrid, drawYAxis } from './axes.js'
import { createYScale } from './signalLayout.js'
import { drawTrace } from './trace.js'

/** Draws the grid and the dB axis, and returns the scale from dB to y. */
export function drawLevelAxis(painter, { area, dbRange, xTicks, unit }) {
  const yScale = createYScale(dbRange, area)
  const yTicks = createNumberTicks(yScale, Math.max(18, area.height / 7))
  drawGrid(painter, { area, xTicks, yTicks })
  drawYAxis(painter, { area, ticks: yTicks, unit })
  return yScale
}

export function drawColumnTrace(painter, { area, trace, dbRange: [minDb, maxDb] }) {
  const columnCount = trace.maxDb.length
  const xs = new Float32Array(columnCount)
  const ys = new Float32Array(columnCount)
  const lowYs = new Float32Array(columnCount)
  const bottom = area.y + area.height
  const pointsPerDb = area.height / (maxDb - minDb)
  let hasEnvelope = false
  for (let index = 0; index < columnCount; index++) {
    xs[index] = area.x + ((index + 0.5) * area.width) / columnCount
    ys[index] = bottom - (trace.maxDb[index] - minDb) * pointsPerDb
    lowYs[index] = bottom - (trace.minDb[index] - minDb) * pointsPerDb
    if (lowYs[index] - ys[index] > 1) hasEnvelope = true
  }
  drawTrace(painter, { area, xs, ys, lowYs: hasEnvelope ? lowYs : undefined, strokeWidth: 1.35 })
}
