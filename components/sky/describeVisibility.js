// Texts for the result of computeVisibility. `t` translates the namespace `sky`.

import { formatTime } from '../../domain/journal/formatTime.js'

/** "rising", "setting", "rises 07:09" or "never rises" */
export function describeTrend(t, { isUp, isRising, riseMs }) {
  if (isUp) return t(isRising ? 'trend.rising' : 'trend.setting')
  return riseMs === null ? t('trend.neverRises') : t('trend.rises', { time: formatTime(riseMs) })
}

/** The notice for a subject below the horizon, or null while it is up. */
export function describeBelowHorizon(t, { isUp, riseMs }) {
  if (isUp) return null
  if (riseMs === null) return t('pointing.neverRises')
  return t('pointing.belowHorizon', { time: formatTime(riseMs) })
}
