import { useTranslation } from 'react-i18next'

import { formatNumber } from '../../domain/journal/formatNumber.js'
import { HYDROGEN_LINE } from '../../domain/spectrum/lineTable.js'
import { formatFrequency, formatLevel, formatVelocity, joinParts } from './formatSignal.js'
import { useSessionLsrCorrection } from './useLsrCorrection.js'

function describeMeasurement(t, candidate) {
  const { method, strengthDb, widthKHz, significanceSigma, hits, isWidthUnresolved } = candidate
  const level = formatLevel(t, strengthDb)
  if (method === 'threshold') {
    const widthNote = isWidthUnresolved && t('candidate.widthUnresolved')
    return joinParts(level, t('candidate.hits', { count: hits }), widthNote)
  }
  return joinParts(
    level,
    t('candidate.width', { value: formatNumber(widthKHz) }),
    t('candidate.significance', { value: formatNumber(significanceSigma) })
  )
}

/** `{ frequency, velocity, title, detail, badge }`. `velocity` and `badge` may be null. */
export function describeCandidate(t, candidate, lsrCorrectionKmPerS) {
  const { lineName, observedMHz, likelyInterference, isOutsideSpan } = candidate
  const hasVelocity =
    lineName === HYDROGEN_LINE.lineName && !likelyInterference && lsrCorrectionKmPerS !== null
  const frequency = formatFrequency(t, observedMHz)
  const velocity = hasVelocity ? formatVelocity(t, observedMHz, lsrCorrectionKmPerS) : null
  const badge = joinParts(
    likelyInterference && t('common:likelyInterference'),
    isOutsideSpan && t('candidate.outsideSpan')
  )
  return {
    frequency,
    velocity,
    title: joinParts(frequency, velocity),
    detail: describeMeasurement(t, candidate),
    badge: badge || null,
  }
}

/** Returns a function that gives describeCandidate for a candidate of `session`. */
export function useCandidateDescription(session) {
  const { t } = useTranslation('plots')
  const lsrCorrectionKmPerS = useSessionLsrCorrection(session)
  return (candidate) => describeCandidate(t, candidate, lsrCorrectionKmPerS)
}
