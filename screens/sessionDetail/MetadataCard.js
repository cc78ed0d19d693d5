import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { Readout } from '../../components/Readout.js'
import {
  formatFrequencyRange,
  formatNumber,
  formatSignedNumber,
} from '../../domain/journal/formatNumber.js'
import { formatElapsedTime, formatTimeWithSeconds } from '../../domain/journal/formatTime.js'
import {
  formatAzimuth,
  formatDeclination,
  formatDegrees,
  formatRightAscension,
} from '../../domain/sky/coordinates.js'
import { computeGalacticPosition } from '../../domain/sky/ephemeris.js'
import { formatSite } from '../../domain/sky/site.js'

// The header of a small phone truncates a longer name.
const MAX_HEADER_NAME_LENGTH = 12

/** Returns `[labelKey, value]` pairs. */
function listFacts(t, session) {
  const { drift, site, bandName } = session
  const galactic = computeGalacticPosition(session)
  const span = t('metadata.span', { range: formatFrequencyRange(session) })
  return [
    session.targetName.length > MAX_HEADER_NAME_LENGTH && ['name', session.targetName],
    [
      'time',
      t('metadata.timeValue', {
        from: formatTimeWithSeconds(session.startUT),
        to: formatTimeWithSeconds(session.endUT ?? session.startUT),
      }),
    ],
    drift && [
      'drift',
      t('metadata.driftValue', {
        azimuth: formatAzimuth(drift.azimuthDeg, 1),
        elevation: formatDegrees(drift.altitudeDeg, 1),
      }),
    ],
    [
      drift ? 'startPosition' : 'position',
      t('metadata.positionValue', {
        rightAscension: formatRightAscension(session.raDeg),
        declination: formatDeclination(session.decDeg),
      }),
    ],
    [
      'galactic',
      t('metadata.galacticValue', {
        longitude: formatAzimuth(galactic.lonDeg, 1),
        latitude: `${formatSignedNumber(galactic.latDeg, 1)}°`,
      }),
    ],
    ['band', bandName ? `${bandName} · ${span}` : span],
    site && ['site', formatSite(site)],
  ].filter(Boolean)
}

export function MetadataCard({ session }) {
  const { t } = useTranslation('sessionDetail')
  const hasPeak = session.peakMHz !== null

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row justify-between gap-2">
        <Readout
          isCompact
          label={t('metadata.active')}
          value={formatElapsedTime(session.activeSeconds)}
          caption={t('metadata.pauses', { count: session.pauses.length })}
        />
        <Readout
          isCompact
          label={t('metadata.peak')}
          value={hasPeak ? formatNumber(session.peakMHz, 3) : null}
          caption={hasPeak && t('metadata.peakCaption', { level: formatNumber(session.peakDb, 1) })}
        />
        <Readout
          isCompact
          label={t('metadata.anomalies')}
          value={String(session.anomalyCount)}
          caption={t('metadata.threshold', { threshold: session.anomalyThresholdDb })}
        />
      </View>
      <View className="gap-1 border-t border-hairline pt-3">
        {listFacts(t, session).map(([labelKey, value]) => (
          <View key={labelKey} accessible className="flex-row justify-between gap-3">
            <AppText variant="small" color="secondary">
              {t(`metadata.${labelKey}`)}
            </AppText>
            <AppText variant="small" className="shrink text-right">
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  )
}
