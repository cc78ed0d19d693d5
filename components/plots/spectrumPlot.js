import { formatSignedNumber } from '../../domain/journal/formatNumber.js'
import { convertFrequencyToVelocity } from '../../domain/sky/velocity.js'
import { createNumberTicks } from '../../domain/spectrum/display/ticks.js'
import { findTracePeak } from '../../domain/spectrum/display/traceColumns.js'
import { HYDROGEN_REST_MHZ } from '../../domain/spectrum/lineTable.js'
import { drawXAxis } from './axes.js'
import { drawColumnTrace, drawLevelAxis } from './levelPlot.js'
import { drawBand, drawCursor, drawMarkerLine, drawPins } from './markers.js'
import { createXScale } from './signalLayout.js'

const FREQUENCY_TICK_SPACING = 62
const VELOCITY_TICK_SPACING = 40
const MIN_MASK_WIDTH = 5
// Any further out and the rest frequency would be a stray line on a solar spectrum.
const MAX_REST_LINE_VIEWPORT_MHZ = 100
const PIN_SEARCH_RADIUS = 2

export function drawMasks(painter, { area, xScale, masks, color, opacity }) {
  for (const { centerMHz, widthMHz } of masks) {
    const fromX = xScale(centerMHz - widthMHz / 2)
    const toX = xScale(centerMHz + widthMHz / 2)
    drawBand(painter, { area, fromX, toX, minWidth: MIN_MASK_WIDTH, color, opacity })
  }
}

function drawLineMarks(painter, { area, viewport: [minMHz, maxMHz], xScale, candidates }) {
  const { amber, secondary } = painter.colors
  const line = candidates.find(({ method }) => method === 'integrated')
  if (line?.minMHz) {
    const [fromX, toX] = [line.minMHz, line.maxMHz].map(xScale)
    drawBand(painter, { area, fromX, toX, color: amber, opacity: 0.08 })
  }
  const isRestVisible = minMHz < HYDROGEN_REST_MHZ && HYDROGEN_REST_MHZ < maxMHz
  if (isRestVisible && maxMHz - minMHz <= MAX_REST_LINE_VIEWPORT_MHZ) {
    drawMarkerLine(painter, { area, x: xScale(HYDROGEN_REST_MHZ), color: secondary, opacity: 0.6 })
  }
}

function drawCandidatePins(painter, { area, viewport, trace, xScale, yScale, candidates, t }) {
  const { outline, primary } = painter.colors
  const pins = candidates.flatMap(({ lineName, observedMHz, likelyInterference }) => {
    const x = xScale(observedMHz)
    const [fromMHz, toMHz] = [x - PIN_SEARCH_RADIUS, x + PIN_SEARCH_RADIUS].map(xScale.invert)
    const peak = findTracePeak(trace, viewport, fromMHz, toMHz)
    if (!peak) return []
    const pin = { x, y: yScale(peak.levelDb), label: lineName }
    if (!likelyInterference) return pin
    return { ...pin, label: t('interferencePin'), color: outline, textColor: primary }
  })
  drawPins(painter, { area, pins })
}

function drawVelocityAxis(painter, { area, viewport, lsrCorrectionKmPerS }) {
  const velocities = viewport.map((edgeMHz) =>
    convertFrequencyToVelocity(edgeMHz, lsrCorrectionKmPerS)
  )
  const velocityScale = createXScale(velocities, area)
  const ticks = createNumberTicks(velocityScale, VELOCITY_TICK_SPACING, formatSignedNumber)
  drawXAxis(painter, { area, ticks, side: 'top' })
}

/**
 * Power against frequency. A null `trace` leaves the axes empty, a null `lsrCorrectionKmPerS`
 * omits the velocity axis, and a null `cursorMHz` omits the cursor.
 */
export function drawSpectrumPlot(painter, options) {
  const { area, viewport, trace, dbRange, masks, cursorMHz, cursorDb, lsrCorrectionKmPerS, t } =
    options
  const xScale = createXScale(viewport, area)
  const xTicks = createNumberTicks(xScale, FREQUENCY_TICK_SPACING)
  const yScale = drawLevelAxis(painter, { area, dbRange, xTicks, unit: t('units.decibels') })
  drawXAxis(painter, { area, ticks: xTicks, unit: t('units.megahertz') })
  if (lsrCorrectionKmPerS !== null) drawVelocityAxis(painter, options)
  if (!trace) return

  drawLineMarks(painter, { ...options, xScale })
  drawColumnTrace(painter, options)
  drawMasks(painter, { area, xScale, masks, color: painter.colors.background, opacity: 0.5 })
  drawMasks(painter, { area, xScale, masks, color: painter.colors.secondary, opacity: 0.25 })
  if (cursorMHz !== null) drawCursor(painter, { area, x: xScale(cursorMHz), y: yScale(cursorDb) })
  drawCandidatePins(painter, { ...options, xScale, yScale })
}
