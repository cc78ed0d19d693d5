// Text for the timeline's cursor and for screen readers. `t` is bound to the "solar" namespace.

import { max } from 'd3-array'

import { formatNumber } from '../../domain/journal/formatNumber.js'
import { formatTime, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { formatFlareClass } from '../../domain/solar/flareClass.js'
import { findPeakSample, findSampleAt } from '../../domain/solar/fluxSeries.js'
import {
  doIntervalsOverlap,
  getComparisonWindow,
  getObserverEventInterval,
  padInterval,
} from '../../domain/solar/intervals.js'
import { listOfficialEvents } from '../../domain/solar/officialEvents.js'
import { joinParts } from '../signal/formatSignal.js'
import { formatEventTitle } from './formatSolarText.js'

/** The highest level within half a minute of `timeMs`, or undefined where there is none. */
function findPowerDbAt({ startMs, stepMs, powerDb }, timeMs) {
  const getIndex = (offsetMs) => (timeMs + offsetMs - startMs) / stepMs
  const startIndex = Math.max(0, Math.floor(getIndex(-MS_PER_MINUTE / 2)))
  const endIndex = Math.max(0, Math.ceil(getIndex(MS_PER_MINUTE / 2)))
  return max(powerDb.subarray(startIndex, endIndex))
}

/** "17:05 UT · M3.2 · You −84.1 dB" */
export function formatCursorReadout(t, { comparison, powerSeries, cursorMs }) {
  const sample = findSampleAt(comparison.xray, cursorMs)
  const powerDb = powerSeries ? findPowerDbAt(powerSeries, cursorMs) : undefined
  return joinParts(
    t('plot.cursorTime', { time: formatTime(cursorMs) }),
    sample ? formatFlareClass(sample.flux) : t('plot.cursorGap'),
    powerDb !== undefined && t('plot.cursorPower', { level: formatNumber(powerDb, 1) })
  )
}

/** Names the observer's and NOAA's events within a minute of the cursor, or returns ''. */
export function formatCursorEvents(t, { journalEntry, comparison, cursorMs }) {
  const interval = padInterval({ fromMs: cursorMs, toMs: cursorMs }, MS_PER_MINUTE)
  const observerNames = journalEntry.events
    .filter((event) => doIntervalsOverlap(getObserverEventInterval(event), interval))
    .map(({ label, kind }) => label || t(`plot.cursorEvent.${kind}`))
  const officialNames = listOfficialEvents(comparison, interval).map((event) =>
    formatEventTitle(t, event)
  )
  return [...new Set([...observerNames, ...officialNames])].join(' · ')
}

export function formatTimelineSummary(t, { journalEntry, comparison }) {
  const { fromMs, toMs } = getComparisonWindow(journalEntry.session)
  const peak = findPeakSample(comparison.xray)
  return [
    t('plot.summary', { from: formatTime(fromMs), to: formatTime(toMs) }),
    peak &&
      t('plot.peakSummary', { fluxClass: formatFlareClass(peak.flux), time: formatTime(peak.ut) }),
    t('plot.countSummary', {
      flareCount: comparison.flares.length,
      radioEventCount: comparison.radioEvents.length,
      eventCount: journalEntry.events.length,
    }),
  ]
    .filter(Boolean)
    .join(' ')
}
