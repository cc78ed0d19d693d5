import { scaleLinear } from 'd3-scale'

import { drawGrid, drawYAxis } from '../../components/plots/axes.js'
import { drawRectangle } from '../../components/plots/shapes.js'
import { drawTrace } from '../../components/plots/trace.js'
import { computeFluxAxis } from '../../domain/solar/fluxAxis.js'
import { splitAtGaps } from '../../domain/solar/fluxSeries.js'

const CLASS_STRIP_WIDTH = 3
const CLASS_STRIP_OPACITIES = { A: 0.12, B: 0.2, C: 0.36, M: 0.62, X: 0.95, X10: 0.95 }

/** A strip beside the axis, in which each class is a band that is brighter than the one below. */
function drawClassBands(painter, area, levels, yScale) {
  for (const { logFlux, label } of levels) {
    const y = Math.max(area.y, yScale(logFlux + 1) + 1)
    drawRectangle(painter, {
      x: area.x - CLASS_STRIP_WIDTH,
      y,
      width: CLASS_STRIP_WIDTH,
      height: yScale(logFlux) - y,
      radius: CLASS_STRIP_WIDTH / 2,
      color: painter.colors.amber,
      opacity: CLASS_STRIP_OPACITIES[label],
    })
  }
}

/** Draws `samples` on a log axis. Returns the function that maps a flux to y. */
export function drawFlux(painter, { area, timeScale, samples }) {
  const { domain, levels } = computeFluxAxis(samples)
  const yScale = scaleLinear(domain, [area.y + area.height, area.y])
  const getY = (flux) => yScale(Math.log10(flux))
  const ticks = levels.map(({ logFlux, label }) => ({ position: yScale(logFlux), label }))
  drawGrid(painter, { area, yTicks: ticks })
  drawYAxis(painter, { area: { ...area, x: area.x - CLASS_STRIP_WIDTH }, ticks })
  drawClassBands(painter, area, levels, yScale)

  const gapPoint = { x: NaN, y: NaN }
  const points = splitAtGaps(samples).flatMap((run) => [
    ...run.map(({ ut, flux }) => ({ x: timeScale(Date.parse(ut)), y: getY(flux) })),
    gapPoint,
  ])
  drawTrace(painter, {
    area,
    xs: points.map(({ x }) => x),
    ys: points.map(({ y }) => y),
    color: painter.colors.amber,
    fillOpacity: 0.42,
    strokeWidth: 1.75,
  })
  return getY
}
