import { useTranslation } from 'react-i18next'

import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import {
  formatAzimuth,
  formatDeclination,
  formatDegrees,
  formatRightAscension,
} from '../../domain/sky/coordinates.js'
import { getSessionPosition } from '../../domain/sky/sessionSky.js'
import { computeVisibility } from '../../domain/sky/visibility.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { describeBelowHorizon } from './describeVisibility.js'

/**
 * Returns `{ pointingText, horizonNotice }` for a session in progress. The text gives elevation and
 * azimuth; in a drift scan, or without a site, it gives the current RA and Dec. The notice is null
 * unless the target is below the horizon. A drift scan re-renders the caller every second.
 */
export function useSessionPointing(session) {
  const { t } = useTranslation('sky')
  const timeMs = useCurrentTime(session.drift ? 1000 : MS_PER_MINUTE)
  const position = getSessionPosition(session, timeMs)

  if (session.drift || !session.site) {
    const pointingText = t('pointing.equatorial', {
      rightAscension: formatRightAscension(position.raDeg, 0),
      declination: formatDeclination(position.decDeg),
    })
    return { pointingText, horizonNotice: null }
  }

  const visibility = computeVisibility(position, session.site, timeMs)
  const pointingText = t('pointing.horizontal', {
    elevation: formatDegrees(visibility.altitudeDeg),
    azimuth: formatAzimuth(visibility.azimuthDeg),
  })
  return { pointingText, horizonNotice: describeBelowHorizon(t, visibility) }
}
