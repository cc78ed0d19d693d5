import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../../components/Card.js'
import { FactRow } from '../../components/FactRow.js'
import { Readout } from '../../components/Readout.js'
import { GalacticRow } from '../../components/sky/GalacticRow.js'
import { formatFrequencyRange, formatNumber } from '../../domain/journal/formatNumber.js'
import { formatElapsedTime, formatTimeWithSeconds } from '../../domain/journal/formatTime.js'
import {
  formatAzimuth,
  formatDeclination,
  formatDegrees,
  formatRightAscension,
} from '../../domain/sky/coordinates.js'
import { formatSite } from '../../domain/sky/site.js'

// The header of a small phone truncates a longer name.
const MAX_HEADER_NAME_LENGTH = 12

function SessionFacts({ session }) {
  const { t } = useTranslation('sessionDetail', { keyPrefix: 'metadata' })
  const { targetName, startUT, endUT, drift, site, bandName } = session
  const span = t('span', { range: formatFrequencyRange(session) })
  const time = t('timeValue', {
    from: formatTimeWithSeconds(startUT),
    to: formatTimeWithSeconds(endUT ?? startUT),
  })
  const position = t('positionValue', {
    rightAscension: formatRightAscension(session.raDeg),
    declination: formatDeclination(session.decDeg),
  })

  return (
    <View className="gap-1 border-t border-hairline pt-3">
      {targetName.length > MAX_HEADER_NAME_LENGTH && (
        <FactRow label={t('name')} value={targetName} />
      )}
      <FactRow label={t('time')} value={time} />
      {drift && (
        <FactRow
          label={t('drift')}
          value={t('driftValue', {
            azimuth: formatAzimuth(drift.azimuthDeg, 1),
            elevation: formatDegrees(drift.altitudeDeg, 1),
          })}
        />
      )}
      <FactRow label={t(drift ? 'startPosition' : 'position')} value={position} />
      <GalacticRow position={session} />
      <FactRow label={t('band')} value={bandName ? `${bandName} · ${span}` : span} />
      {site && <FactRow label={t('site')} value={formatSite(site)} />}
    </View>
  )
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
      <SessionFacts session={session} />
    </Card>
  )
}
