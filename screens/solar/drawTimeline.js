import { drawGrid, drawXAxis, drawYAxis } from '../../components/plots/axes.js'
import { drawBand, drawCursor, drawMarkerLine, drawPins } from '../../components/plots/markers.js'
import { drawRectangle } from '../../components/plots/shapes.js'
import { parseFlareClass } from '../../domain/solar/flareClass.js'
import { findSampleAt } from '../../domain/solar/fluxSeries.js'
import {
  getComparisonWindow,
  getOfficialEventInterval,
  getSessionInterval,
  isTimeInInterval,
} from '../../domain/solar/intervals.js'
import { createTimeTicks } from '../../domain/spectrum/display/ticks.js'
import { drawFlux } from './drawFlux.js'
import { drawObserverLane } from './drawObserverLane.js'
import { computeTimelineAreas, createTimeScale } from './timelineLayout.js'

const TIME_TICK_SPACING = 52

// Short events are taller and opaque, so they stand out from a long one that they lie on.
const BAR_STYLES = {
  flare: { height: 6, opacity: 0.7 },
  sweep: { height: 6, opacity: 0.4 },
  noiseStorm: { height: 6, opacity: 0.4 },
  burst: { height: 11, opacity: 1 },
}
const MIN_BAR_WIDTH = 4

const getCenterY = (area) => area.y + area.height / 2

function drawEventBars(painter, { area, timeScale, events, color }) {
  for (const event of events) {
    const { fromMs, toMs } = getOfficialEventInterval(event)
    const { height, opacity } = BAR_STYLES[event.kind ?? 'flare']
    const width = Math.max(MIN_BAR_WIDTH, timeScale(toMs) - timeScale(fromMs))
    const x = (timeScale(fromMs) + timeScale(toMs) - width) / 2
    const y = getCenterY(area) - height / 2
    drawRectangle(painter, { x, y, width, height, radius: 3, color, opacity })
  }
}

/** Tags each flare's peak, strongest first, because a tag that finds no room is omitted. */
function drawFlareTags(painter, { area, window, timeScale, flares, getY }) {
  const pins = flares
    .filter((flare) => flare.class && isTimeInInterval(Date.parse(flare.peakUT), window))
    .map(({ peakUT, class: label }) => ({ peakUT, label, flux: parseFlareClass(label) }))
    .sort((first, second) => second.flux - first.flux)
    .map(({ peakUT, label, flux }) => ({ x: timeScale(Date.parse(peakUT)), y: getY(flux), label }))
  drawPins(painter, { area, pins })
}

/** Draws NOAA's flux and events above the session's own record, on one time axis. */
export function drawTimeline(painter, size, timeline) {
  const { journalEntry, comparison, powerSeries, matchedEvent, cursorMs, labels } = timeline
  const { session, events, candidates } = journalEntry
  const { xray, flares, radioEvents } = comparison
  const { colors } = painter
  const window = getComparisonWindow(session)
  const timeScale = createTimeScale(window, size.width)
  const areas = computeTimelineAreas(size)

  const sessionInterval = getSessionInterval(session)
  drawBand(painter, {
    area: areas.whole,
    fromX: timeScale(sessionInterval.fromMs),
    toX: timeScale(sessionInterval.toMs),
    minWidth: 2,
    color: colors.primary,
    opacity: 0.06,
  })
  const timeTicks = createTimeTicks(timeScale, TIME_TICK_SPACING)
  drawGrid(painter, { area: areas.whole, xTicks: timeTicks })
  drawXAxis(painter, { area: areas.whole, ticks: timeTicks, unit: labels.unit })
  drawYAxis(painter, {
    area: areas.whole,
    ticks: Object.entries(labels.lanes).map(([lane, label]) => ({
      position: getCenterY(areas[lane]),
      label,
    })),
  })

  const getY =
    xray.length > 0
      ? drawFlux(painter, { area: areas.flux, timeScale, samples: xray })
      : () => areas.flares.y
  drawEventBars(painter, { area: areas.flares, timeScale, events: flares, color: colors.amber })
  drawEventBars(painter, { area: areas.radio, timeScale, events: radioEvents, color: colors.event })
  if (matchedEvent) {
    const x = timeScale(Date.parse(matchedEvent.ut))
    drawMarkerLine(painter, { area: areas.whole, x, color: colors.event })
  }
  drawObserverLane(painter, {
    area: areas.observer,
    timeScale,
    powerSeries,
    events,
    candidates,
    interferenceLabel: labels.interference,
  })
  if (cursorMs !== null) {
    const sample = findSampleAt(xray, cursorMs)
    const y = sample ? getY(sample.flux) : NaN
    drawCursor(painter, { area: areas.whole, x: timeScale(cursorMs), y })
  }
  drawFlareTags(painter, { area: areas.flux, window, timeScale, flares, getY })
}
