// Grid and axis labels around an area. A tick is `{ position, label, color? }`.

import { clampValue } from '../../domain/spectrum/display/clampValue.js'
import { removeOverlappingLabels } from '../../domain/spectrum/display/labelPlacement.js'
import { drawPath, drawText, measureText } from './shapes.js'

/** Height of one row of labels above or below an area. */
export const AXIS_ROW_HEIGHT = 22
const LABEL_OFFSET = 8
const LABEL_HEIGHT = 12
const LABEL_GAP = 8
const TICK_MARK_LENGTH = 4

export function drawGrid(painter, { area, xTicks = [], yTicks = [] }) {
  const buildLines = (builder) => {
    for (const { position } of xTicks) {
      builder.moveTo(position, area.y).lineTo(position, area.y + area.height)
    }
    for (const { position } of yTicks) {
      builder.moveTo(area.x, position).lineTo(area.x + area.width, position)
    }
  }
  drawPath(painter, buildLines, { color: painter.colors.grid, strokeWidth: 1 })
}

/**
 * Labels a horizontal axis at the `side` 'bottom' or 'top' of `area`, with `unit` in the left
 * gutter. Labels stay within the area's width, and one that would touch an earlier one is omitted.
 */
export function drawXAxis(painter, { area, ticks, unit, side = 'bottom' }) {
  const isTop = side === 'top'
  const y = isTop ? area.y - AXIS_ROW_HEIGHT / 2 - 2 : area.y + area.height + AXIS_ROW_HEIGHT / 2
  const labels = ticks.map((tick) => {
    const width = measureText(painter, tick.label)
    const start = clampValue(tick.position - width / 2, area.x, area.x + area.width - width)
    return { ...tick, start, end: start + width, isMoved: start !== tick.position - width / 2 }
  })
  // A label that was moved in from an edge gives way to its neighbour.
  const visibleLabels = removeOverlappingLabels(
    [...labels.filter(({ isMoved }) => !isMoved), ...labels.filter(({ isMoved }) => isMoved)],
    { gap: LABEL_GAP }
  )
  for (const { label, start, color } of visibleLabels) {
    drawText(painter, { text: label, x: start, y, color })
  }
  if (unit) drawText(painter, { text: unit, x: area.x - LABEL_OFFSET, y, align: 'right' })
  if (!isTop) return

  // A top axis has no grid lines, so marks tie its labels to positions.
  const buildMarks = (builder) => {
    for (const { position } of visibleLabels) {
      builder.moveTo(position, area.y - TICK_MARK_LENGTH).lineTo(position, area.y)
    }
  }
  drawPath(painter, buildMarks, { color: painter.colors.secondary, opacity: 0.6, strokeWidth: 1 })
}

/**
 * Labels a vertical axis at the `side` 'left' or 'right' of `area`, with `unit` at the top. Labels
 * stay within the area's height, and one that would touch an earlier one is omitted.
 */
export function drawYAxis(painter, { area, ticks, unit, side = 'left' }) {
  const x = side === 'left' ? area.x - LABEL_OFFSET : area.x + area.width + LABEL_OFFSET
  const unitTicks = unit ? [{ position: area.y, label: unit }] : []
  const labels = [...unitTicks, ...ticks].map((tick) => {
    const maxStart = area.y + area.height - LABEL_HEIGHT
    const start = clampValue(tick.position - LABEL_HEIGHT / 2, area.y, maxStart)
    return { ...tick, start, end: start + LABEL_HEIGHT }
  })
  for (const { label, start, color } of removeOverlappingLabels(labels, { gap: 2 })) {
    const align = side === 'left' ? 'right' : 'left'
    drawText(painter, { text: label, x, y: start + LABEL_HEIGHT / 2, align, color })
  }
}
