import { useTranslation } from 'react-i18next'

import { formatSignedNumber } from '../../domain/journal/formatNumber.js'
import { formatAzimuth } from '../../domain/sky/coordinates.js'
import { computeGalacticPosition } from '../../domain/sky/ephemeris.js'
import { FactRow } from '../FactRow.js'

/** The Galactic longitude and latitude of a J2000 `position`. */
export function GalacticRow({ position }) {
  const { t } = useTranslation('sky')
  const { lonDeg, latDeg } = computeGalacticPosition(position)
  const value = t('galactic.value', {
    longitude: formatAzimuth(lonDeg, 1),
    latitude: formatSignedNumber(latDeg, 1),
  })
  return <FactRow label={t('galactic.label')} value={value} />
}
