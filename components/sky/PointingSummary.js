import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDeclination, formatRightAscension } from '../../domain/sky/coordinates.js'
import { computeEquatorialPosition } from '../../domain/sky/ephemeris.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useSettingsStore } from '../../hooks/useStores.js'
import { Card } from '../Card.js'
import { Notice } from '../Notice.js'
import { Readout } from '../Readout.js'
import { VisibilityCard } from './VisibilityCard.js'

export function MissingSiteNotice({ message, tone }) {
  const { t } = useTranslation('sky')
  const navigation = useNavigation()
  return (
    <Notice
      tone={tone}
      icon="location-outline"
      message={message}
      actionLabel={t('pointing.setSite')}
      onAction={() => navigation.navigate('Site')}
    />
  )
}

function DriftCard({ drift, site }) {
  const { t } = useTranslation('sky')
  const { raDeg, decDeg } = computeEquatorialPosition(drift, site, new Date(useCurrentTime(1000)))
  return (
    <Card className="flex-row gap-2 px-3.5 py-3">
      <Readout
        isCompact
        className="flex-1"
        label={t('pointing.rightAscensionNow')}
        value={formatRightAscension(raDeg, 0)}
      />
      <Readout
        isCompact
        className="flex-1"
        label={t('pointing.declinationNow')}
        value={formatDeclination(decDeg)}
      />
    </Card>
  )
}

/** Where `subject` (a position, 'sun' or 'jupiter') is from the saved site. Nothing for null. */
export function PointingSummary({ subject }) {
  const { t } = useTranslation('sky')
  const site = useSettingsStore((state) => state.settings.site)
  if (!subject) return null
  if (!site) return <MissingSiteNotice message={t('pointing.missingSite')} />
  return <VisibilityCard subject={subject} site={site} />
}

/** The RA and Dec that a dish fixed at `drift`, `{ azimuthDeg, altitudeDeg }` or null, sees now. */
export function DriftSummary({ drift }) {
  const { t } = useTranslation('sky')
  const site = useSettingsStore((state) => state.settings.site)
  if (!site) return <MissingSiteNotice tone="amber" message={t('pointing.driftNeedsSite')} />
  return drift ? <DriftCard drift={drift} site={site} /> : null
}
