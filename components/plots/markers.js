// Marks drawn over a plot: lines, bands, pinned labels and the cursor.

import { clampValue } from '../../domain/spectrum/display/clampValue.js'
import { findLabelBox } from '../../domain/spectrum/display/labelPlacement.js'
import { drawCircle, drawLine, drawRectangle, drawText, measureText } from './shapes.js'

export const TAG_HEIGHT = 18
const TAG_PADDING = 7
const PIN_DISTANCE = 13
const DASH_INTERVALS = [3, 3]

/** A dashed line across `area`: vertical at `x`, or horizontal at `y`. */
export function drawMarkerLine(painter, { area, x, y, color, opacity, isDashed = true }) {
  const ends =
    x === undefined
      ? { x1: area.x, y1: y, x2: area.x + area.width, y2: y }
      : { x1: x, y1: area.y, x2: x, y2: area.y + area.height }
  drawLine(painter, { ...ends, color, opacity, dash: isDashed ? DASH_INTERVALS : undefined })
}

/** Shades the part of `area` between `fromX` and `toX`, at least `minWidth` wide. */
export function drawBand(painter, { area, fromX, toX, minWidth = 1, color, opacity }) {
  const padding = Math.max(0, minWidth - (toX - fromX)) / 2
  const left = Math.max(area.x, fromX - padding)
  const right = Math.min(area.x + area.width, toX + padding)
  if (right > left) {
    drawRectangle(painter, { ...area, x: left, width: right - left, color, opacity })
  }
}

export function measureTag(painter, label) {
  return { width: measureText(painter, label, 'semibold') + 2 * TAG_PADDING, height: TAG_HEIGHT }
}

/** A label on a rounded `box`, whose size comes from measureTag. */
export function drawTag(painter, { box, label, color, textColor }) {
  drawRectangle(painter, { ...box, radius: 6, color })
  drawText(painter, {
    text: label,
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    align: 'center',
    weight: 'semibold',
    color: textColor,
  })
}

/**
 * Pins a tag to each `{ x, y, label, color?, textColor? }` inside `area`. Tags never overlap:
 * earlier pins choose first, and a pin that finds no free position is omitted.
 */
export function drawPins(painter, { area, pins }) {
  const { amber, onAmber } = painter.colors
  const occupiedBoxes = []
  for (const { x, y, label, color = amber, textColor = onAmber } of pins) {
    if (x < area.x || x > area.x + area.width) continue
    const anchor = { x, y: clampValue(y, area.y, area.y + area.height) }
    const size = measureTag(painter, label)
    const box = findLabelBox({ anchor, size, area, distance: PIN_DISTANCE, occupiedBoxes })
    if (!box) continue
    occupiedBoxes.push(box)
    drawPinStem(painter, anchor, box, color)
    drawTag(painter, { box, label, color, textColor })
  }
}

// Runs from the nearest point of the tag to just short of the anchor, leaving the trace visible.
function drawPinStem(painter, anchor, box, color) {
  const x1 = clampValue(anchor.x, box.x, box.x + box.width)
  const y1 = clampValue(anchor.y, box.y, box.y + box.height)
  const x2 = anchor.x + 4 * Math.sign(x1 - anchor.x)
  const y2 = anchor.y + 4 * Math.sign(y1 - anchor.y)
  drawLine(painter, { x1, y1, x2, y2, color, strokeWidth: 1.25 })
}

/** A dot with a ring of the page colour, which separates it from the line under it. */
export function drawDot(painter, { x, y, color, radius = 4 }) {
  drawCircle(painter, { x, y, radius: radius + 1.5, color: painter.colors.background })
  drawCircle(painter, { x, y, radius, color })
}

/** A vertical line at `x`, with a dot at `y` unless that is NaN or omitted. */
export function drawCursor(painter, { area, x, y = NaN }) {
  if (x < area.x || x > area.x + area.width) return
  const color = painter.colors.primary
  drawMarkerLine(painter, { area, x, color, opacity: 0.7, isDashed: false })
  if (!Number.isNaN(y)) {
    drawDot(painter, { x, y: clampValue(y, area.y, area.y + area.height), color, radius: 3.5 })
  }
}
