import { useMemo } from 'react'

import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { getLsrCorrectionAt, getSessionLsrCorrection } from '../../domain/sky/sessionSky.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'

// The ephemeris depends only on these fields.
function useSessionSky({ raDeg, decDeg, drift, site, startUT, endUT, pauses }) {
  return useMemo(
    () => ({ raDeg, decDeg, drift, site, startUT, endUT, pauses }),
    [raDeg, decDeg, drift, site, startUT, endUT, pauses]
  )
}

/** The LSR correction of the whole session in km/s, or null when no one value describes it. */
export function useSessionLsrCorrection(session) {
  const sessionSky = useSessionSky(session)
  const timeMs = useCurrentTime(MS_PER_MINUTE)
  return useMemo(() => getSessionLsrCorrection(sessionSky, timeMs), [sessionSky, timeMs])
}

/** The LSR correction in km/s at `timeMs`, or null when that is null. */
export function useLsrCorrectionAt(session, timeMs) {
  const sessionSky = useSessionSky(session)
  return useMemo(
    () => (timeMs === null ? null : getLsrCorrectionAt(sessionSky, timeMs)),
    [sessionSky, timeMs]
  )
}
