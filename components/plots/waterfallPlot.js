import { FilterMode, MipmapMode } from '@shopify/react-native-skia'
import { scaleLinear } from 'd3-scale'

import {
  formatTime,
  formatTimeWithSeconds,
  MS_PER_MINUTE,
} from '../../domain/journal/formatTime.js'
import { clampValue } from '../../domain/spectrum/display/clampValue.js'
import { removeOverlappingLabels } from '../../domain/spectrum/display/labelPlacement.js'
import { createRightAscensionTicks } from '../../domain/spectrum/display/rightAscensionTicks.js'
import { createTimeTicks } from '../../domain/spectrum/display/ticks.js'
import { drawYAxis } from './axes.js'
import { drawCursor, drawMarkerLine, drawTag, measureTag, TAG_HEIGHT } from './markers.js'
import { drawClipped, drawPath, drawRectangle, drawWithPaint } from './shapes.js'
import { createXScale, createYScale } from './signalLayout.js'
import { drawMasks } from './spectrumPlot.js'

const CORNER_RADIUS = 8
const TIME_TICK_SPACING = 30
const POINTER_SIZE = 5
const TAG_MARGIN = 10
const BURST_BAR_WIDTH = 3

/** `[startMs, endMs]` of the rows, extended into the past to `minDurationMs`. */
export function getWaterfallTimeRange({ startMs, rowCount, rowDurationMs }, minDurationMs = 0) {
  const endMs = startMs + rowCount * rowDurationMs
  return [Math.min(startMs, endMs - minDurationMs), endMs]
}

function createAgeTicks(area, [startMs, endMs], t) {
  const ageScale = scaleLinear([0, endMs - startMs], [area.y, area.y + area.height])
  return createTimeTicks(ageScale, TIME_TICK_SPACING, (ageMs, stepMs) => {
    if (ageMs === 0) return t('now')
    if (stepMs < MS_PER_MINUTE) return t('secondsAgo', { seconds: ageMs / 1000 })
    return t('minutesAgo', { minutes: ageMs / MS_PER_MINUTE })
  })
}

// The gutter is too narrow for "02:44:30", so a tick between two minutes shows ":30".
function formatNarrowClockTick(timeMs) {
  return timeMs % MS_PER_MINUTE === 0 ? formatTime(timeMs) : formatTimeWithSeconds(timeMs).slice(5)
}

function drawRows({ canvas }, { area, image, waterfall, yScale }) {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() }
  const target = { ...area, height: yScale(waterfall.startMs) - area.y }
  drawWithPaint({}, (paint) =>
    canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.None, paint)
  )
}

function drawEventMark(painter, area, y) {
  const color = painter.colors.event
  const right = area.x + area.width
  drawMarkerLine(painter, { area, y, color })
  const buildPointer = (builder) =>
    builder
      .moveTo(right, y - POINTER_SIZE)
      .lineTo(right - 1.5 * POINTER_SIZE, y)
      .lineTo(right, y + POINTER_SIZE)
      .close()
  drawPath(painter, buildPointer, { color })
}

function drawBurstMarks(painter, { area, yScale, bursts, t }) {
  const { amber, scrim, primary } = painter.colors
  const right = area.x + area.width
  const bottom = area.y + area.height
  const bars = bursts
    .map(({ ut, endUT }) => ({
      ut,
      startY: yScale(Date.parse(ut)),
      endY: yScale(Date.parse(endUT)),
    }))
    .filter(({ startY, endY }) => endY <= bottom && startY >= area.y)

  // One path, because a stormy session has hundreds of bursts.
  function buildBars(builder) {
    for (const { startY, endY } of bars) {
      const height = Math.max(2, startY - endY)
      builder.addRect({ x: right - BURST_BAR_WIDTH, y: endY, width: BURST_BAR_WIDTH, height })
    }
  }
  drawPath(painter, buildBars, { color: amber })

  const tags = bars.map(({ ut, startY }) => {
    const start = clampValue(startY - TAG_HEIGHT / 2, area.y + 4, bottom - TAG_HEIGHT - 4)
    return { start, end: start + TAG_HEIGHT, ut }
  })
  for (const { start, ut } of removeOverlappingLabels(tags, { gap: 3 })) {
    const label = t('burstTag', { time: formatTimeWithSeconds(ut) })
    const size = measureTag(painter, label)
    const box = { ...size, x: right - TAG_MARGIN - size.width, y: start }
    drawTag(painter, { box, label, color: scrim, textColor: primary })
  }
}

function drawEvents(painter, { area, yScale, timeRange, waterfall, events, t }) {
  for (const { kind, ut } of events) {
    const timeMs = Date.parse(ut)
    // A mark that was just made belongs to the row that is still filling.
    const isShown = timeMs >= timeRange[0] && timeMs <= timeRange[1] + 2 * waterfall.rowDurationMs
    if (kind === 'mark' && isShown) {
      drawEventMark(painter, area, Math.max(area.y + 1, yScale(timeMs)))
    }
  }
  const bursts = events.filter(({ kind }) => kind === 'burst')
  drawBurstMarks(painter, { area, yScale, bursts, t })
}

/**
 * Time against frequency, newest at the top. `isCurrent` labels the time axis with ages instead of
 * UT. `raRangeDeg`, the right ascension at both ends of `timeRange`, adds a scale at the right.
 */
export function drawWaterfallPlot(painter, options) {
  const { area, viewport, timeRange, masks, isCurrent, raRangeDeg, t } = options
  const { cursorMHz = null, selectedTimeMs = null } = options
  const { card, background, primary } = painter.colors
  const xScale = createXScale(viewport, area)
  const yScale = createYScale(timeRange, area)

  drawClipped(painter, { ...area, radius: CORNER_RADIUS }, () => {
    drawRectangle(painter, { ...area, color: card })
    drawRows(painter, { ...options, yScale })
    drawMasks(painter, { area, xScale, masks, color: background, opacity: 0.55 })
    drawEvents(painter, { ...options, yScale })
    if (cursorMHz !== null) drawCursor(painter, { area, x: xScale(cursorMHz) })
    if (selectedTimeMs !== null) {
      drawMarkerLine(painter, { area, y: yScale(selectedTimeMs), color: primary, isDashed: false })
    }
  })

  if (isCurrent) {
    drawYAxis(painter, { area, ticks: createAgeTicks(area, timeRange, t) })
  } else {
    const ticks = createTimeTicks(yScale, TIME_TICK_SPACING, formatNarrowClockTick)
    drawYAxis(painter, { area, ticks, unit: t('units.universalTime') })
  }
  if (raRangeDeg) {
    const ticks = createRightAscensionTicks(raRangeDeg, yScale.range(), TIME_TICK_SPACING)
    drawYAxis(painter, { area, ticks, unit: t('units.rightAscension'), side: 'right' })
  }
}
