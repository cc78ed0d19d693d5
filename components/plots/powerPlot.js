import { createRightAscensionTicks } from '../../domain/spectrum/display/rightAscensionTicks.js'
import { createTimeTicks } from '../../domain/spectrum/display/ticks.js'
import { findRuns, findTracePeak } from '../../domain/spectrum/display/traceColumns.js'
import { drawXAxis } from './axes.js'
import { drawColumnTrace, drawLevelAxis } from './levelPlot.js'
import { drawBand, drawCursor, drawMarkerLine, drawPins } from './markers.js'
import { canDrawText, drawText, measureText } from './shapes.js'
import { createXScale } from './signalLayout.js'

const TIME_TICK_SPACING = 66
// Puts the tag of a mark at the top of its line.
const MARK_PIN_OFFSET = 31
const MAX_PIN_LABEL_LENGTH = 18
// More pins than this would hide the trace. Every event still has its line or band.
const MAX_PIN_COUNT = 8

function isPausedAt(pauses, timeMs) {
  return pauses.some(
    ({ fromUT, toUT }) => Date.parse(fromUT) <= timeMs && (!toUT || timeMs <= Date.parse(toUT))
  )
}

function drawGaps(painter, { area, trace, xScale, pauses, t }) {
  const columnWidth = area.width / trace.maxDb.length
  const runs = findRuns(trace.maxDb)
  for (let index = 1; index < runs.length; index++) {
    const fromX = area.x + (runs[index - 1][1] + 1) * columnWidth
    const toX = area.x + runs[index][0] * columnWidth
    drawBand(painter, { area, fromX, toX, color: painter.colors.secondary, opacity: 0.13 })
    const x = (fromX + toX) / 2
    const text = t(isPausedAt(pauses, xScale.invert(x)) ? 'pausedGap' : 'noDataGap')
    if (measureText(painter, text) + 6 < toX - fromX) {
      drawText(painter, { text, x, y: area.y + area.height - 12, align: 'center' })
    }
  }
}

function drawEventMarks(painter, { area, xScale, events }) {
  const { amber, event: eventColor } = painter.colors
  for (const { kind, ut, endUT } of events) {
    const x = xScale(Date.parse(ut))
    if (kind === 'burst') {
      const toX = xScale(Date.parse(endUT))
      drawBand(painter, { area, fromX: x, toX, minWidth: 2, color: amber, opacity: 0.13 })
    } else if (x >= area.x && x <= area.x + area.width) {
      drawMarkerLine(painter, { area, x, color: eventColor })
    }
  }
}

function getPinLabel(painter, { kind, label }, t) {
  const characters = [...label]
  if (characters.length === 0 || !canDrawText(painter, label)) return t(`eventPins.${kind}`)
  if (characters.length <= MAX_PIN_LABEL_LENGTH) return label
  return `${characters
    .slice(0, MAX_PIN_LABEL_LENGTH - 1)
    .join('')
    .trimEnd()}…`
}

function drawEventPins(painter, { area, viewport, trace, xScale, yScale, events, t }) {
  const { event: eventColor, background } = painter.colors
  const visibleEvents = events.filter(({ ut }) => {
    const timeMs = Date.parse(ut)
    return timeMs >= viewport[0] && timeMs <= viewport[1]
  })
  const pins = visibleEvents.slice(-MAX_PIN_COUNT).flatMap((event) => {
    const label = getPinLabel(painter, event, t)
    const startMs = Date.parse(event.ut)
    if (event.kind === 'mark') {
      return {
        x: xScale(startMs),
        y: area.y + MARK_PIN_OFFSET,
        label,
        color: eventColor,
        textColor: background,
      }
    }
    const peak = findTracePeak(trace, viewport, startMs, Date.parse(event.endUT))
    return peak ? { x: xScale(peak.value), y: yScale(peak.levelDb), label } : []
  })
  drawPins(painter, { area, pins })
}

/**
 * Power against time, with gaps and events. `raRangeDeg`, the right ascension at both ends of
 * `viewport`, adds a scale at the top. A null `cursorMs` omits the cursor.
 */
export function drawPowerPlot(painter, options) {
  const { area, viewport, trace, dbRange, raRangeDeg, cursorMs, cursorDb, t } = options
  const xScale = createXScale(viewport, area)
  const xTicks = createTimeTicks(xScale, TIME_TICK_SPACING)
  const yScale = drawLevelAxis(painter, { area, dbRange, xTicks, unit: t('units.decibels') })
  drawXAxis(painter, { area, ticks: xTicks, unit: t('units.universalTime') })
  if (raRangeDeg) {
    const ticks = createRightAscensionTicks(raRangeDeg, xScale.range(), TIME_TICK_SPACING)
    drawXAxis(painter, { area, ticks, unit: t('units.rightAscension'), side: 'top' })
  }
  if (!trace) return

  drawGaps(painter, { ...options, xScale })
  drawEventMarks(painter, { ...options, xScale })
  drawColumnTrace(painter, options)
  if (cursorMs !== null) drawCursor(painter, { area, x: xScale(cursorMs), y: yScale(cursorDb) })
  drawEventPins(painter, { ...options, xScale, yScale })
}
