import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatTime } from '../../domain/journal/formatTime.js'
import { formatAzimuth, formatDegrees } from '../../domain/sky/coordinates.js'
import { computeVisibility } from '../../domain/sky/visibility.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { AppText } from '../AppText.js'
import { Card } from '../Card.js'
import { Icon } from '../Icon.js'
import { Readout } from '../Readout.js'
import { describeBelowHorizon, describeTrend } from './describeVisibility.js'

// The sky turns 0.06° in this time, less than the last digit shown.
const REFRESH_INTERVAL_MS = 15_000
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']

function getCompassPoint(azimuthDeg) {
  return COMPASS_POINTS[Math.round(azimuthDeg / 45) % COMPASS_POINTS.length]
}

function describePass(t, visibility) {
  const { kind, isUp, riseMs, setMs } = visibility
  if (kind === 'circumpolar') return t('pointing.neverSets')
  if (kind === 'neverRises') return describeBelowHorizon(t, visibility)
  const times = { riseTime: formatTime(riseMs), setTime: formatTime(setMs) }
  return t(isUp ? 'pointing.currentPass' : 'pointing.nextPass', times)
}

/** Elevation, azimuth and the pass of `subject` (a position, 'sun' or 'jupiter') from `site`. */
export function VisibilityCard({ subject, site, isHorizonWarningShown = true }) {
  const { t } = useTranslation('sky')
  const visibility = computeVisibility(subject, site, useCurrentTime(REFRESH_INTERVAL_MS))
  const { altitudeDeg, azimuthDeg, isUp, transitMs, transitAltitudeDeg } = visibility
  const hasWarning = !isUp && isHorizonWarningShown

  return (
    <Card>
      <View className="flex-row gap-2 px-3.5 py-3">
        <Readout
          isCompact
          className="flex-1"
          label={t('pointing.elevation')}
          value={formatDegrees(altitudeDeg, 1)}
          caption={isUp ? describeTrend(t, visibility) : t('trend.notUp')}
        />
        <Readout
          isCompact
          className="flex-1"
          label={t('pointing.azimuth')}
          value={formatAzimuth(azimuthDeg, 1)}
          caption={t(`compass.${getCompassPoint(azimuthDeg)}`)}
        />
        <Readout
          isCompact
          className="flex-1"
          label={t('pointing.transit')}
          value={transitMs === null ? null : formatTime(transitMs)}
          unit={t('skyNow.unit')}
          caption={t('pointing.transitElevation', { elevation: formatDegrees(transitAltitudeDeg) })}
        />
      </View>
      <View
        className={`flex-row items-center gap-2 border-t px-3.5 py-2.5 ${hasWarning ? 'border-amber-outline bg-amber-tint' : 'border-hairline'}`}
      >
        <Icon
          name={hasWarning ? 'warning-outline' : 'time-outline'}
          size={16}
          color={hasWarning ? 'amber' : 'secondary'}
        />
        <AppText variant="small" color={hasWarning ? 'primary' : 'secondary'} className="flex-1">
          {describePass(t, visibility)}
        </AppText>
      </View>
    </Card>
  )
}
