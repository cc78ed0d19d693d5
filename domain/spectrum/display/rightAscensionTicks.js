import { scaleLinear } from 'd3-scale'

import { formatTimeWithSeconds, MS_PER_DAY, MS_PER_MINUTE } from '../../journal/formatTime.js'
import { getSessionPosition } from '../../sky/sessionSky.js'
import { createTimeTicks } from './ticks.js'

const MS_PER_DEGREE = MS_PER_DAY / 360

export function isDriftScan({ drift, site }) {
  return Boolean(drift && site)
}

/**
 * The right ascension of a drift scan at both ends of `[startMs, endMs]`, in degrees. The second
 * value continues past 360, so that the two can be interpolated.
 */
export function getRightAscensionRange(session, [startMs, endMs]) {
  const startDeg = getSessionPosition(session, startMs).raDeg
  const endDeg = getSessionPosition(session, endMs).raDeg
  const expectedEndDeg = startDeg + (endMs - startMs) / MS_PER_DEGREE
  return [startDeg, endDeg + 360 * Math.round((expectedEndDeg - endDeg) / 360)]
}

function formatRightAscensionTick(rightAscensionMs, stepMs) {
  const [hours, minutes, seconds] = formatTimeWithSeconds(rightAscensionMs).split(':')
  return stepMs < MS_PER_MINUTE && seconds !== '00' ? `${seconds}s` : `${hours}h${minutes}m`
}

/** Ticks at round hours and minutes of right ascension, across the pixels `[first, last]`. */
export function createRightAscensionTicks(raRangeDeg, pixelRange, spacing) {
  const domainMs = raRangeDeg.map((raDeg) => raDeg * MS_PER_DEGREE)
  return createTimeTicks(scaleLinear(domainMs, pixelRange), spacing, formatRightAscensionTick)
}
