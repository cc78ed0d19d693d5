// Collision handling for plot labels. Every coordinate is in pixels.

import { clampValue } from './clampValue.js'

function doIntervalsOverlap(first, second, gap) {
  return first.start < second.end + gap && second.start < first.end + gap
}

/**
 * Keeps each `{ start, end }` label that is at least `gap` away from the `obstacles` and from the
 * labels kept before it, so earlier labels have priority.
 */
export function removeOverlappingLabels(labels, { obstacles = [], gap = 0 } = {}) {
  const occupied = [...obstacles]
  return labels.filter((label) => {
    if (occupied.some((interval) => doIntervalsOverlap(label, interval, gap))) return false
    occupied.push(label)
    return true
  })
}

function doBoxesOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}

/**
 * Positions a `size` box for the point `anchor`: above it when that fits in `area`, otherwise
 * beside or below it. Returns null when every position overlaps one of `occupiedBoxes`.
 */
export function findLabelBox({ anchor, size, area, distance, occupiedBoxes = [] }) {
  const { width, height } = size
  const offsets = [
    [-width / 2, -distance - height],
    [distance, -height / 2],
    [-distance - width, -height / 2],
    [-width / 2, -distance - 2 * height - 4],
    [-width / 2, distance],
  ]
  const anchorBox = { x: anchor.x - 2, y: anchor.y - 2, width: 4, height: 4 }
  const boxes = offsets.map(([offsetX, offsetY]) => ({
    x: clampValue(anchor.x + offsetX, area.x, area.x + area.width - width),
    y: clampValue(anchor.y + offsetY, area.y, area.y + area.height - height),
    width,
    height,
  }))
  const obstacles = [anchorBox, ...occupiedBoxes]
  return boxes.find((box) => !obstacles.some((other) => doBoxesOverlap(box, other))) ?? null
}
