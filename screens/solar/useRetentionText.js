import { useTranslation } from 'react-i18next'

import { formatDuration, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { computeRemainingRetention } from '../../domain/solar/retention.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'

/** Says how long NOAA will still have data for `session`, or returns null once it has none. */
export function useRetentionText(session) {
  const { t } = useTranslation('solar')
  const { fluxMs, eventsMs } = computeRemainingRetention(session, useCurrentTime(MS_PER_MINUTE))
  if (fluxMs > 0) return t('compare.fluxRetained', { duration: formatDuration(fluxMs / 1000) })
  if (eventsMs <= 0) return null
  return t('compare.eventsRetained', { duration: formatDuration(eventsMs / 1000) })
}
