import { formatNumber, formatSignedNumber } from '../../domain/journal/formatNumber.js'
import { formatDuration } from '../../domain/journal/formatTime.js'
import { formatDeclination, formatRightAscension } from '../../domain/sky/coordinates.js'
import { convertFrequencyToVelocity } from '../../domain/sky/velocity.js'

/** Joins the parts that are not empty, null or false with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ')
}

export function formatFrequency(t, frequencyMHz) {
  return t('values.frequency', { value: formatNumber(frequencyMHz, 3) })
}

/** Hundredths matter for a line of about 1 dB, and are noise for anything larger. */
export function formatLevel(t, levelDb) {
  return t('values.level', { value: formatNumber(levelDb, Math.abs(levelDb) < 5 ? 2 : 1) })
}

export function formatVelocity(t, frequencyMHz, lsrCorrectionKmPerS) {
  const velocityKmPerS = convertFrequencyToVelocity(frequencyMHz, lsrCorrectionKmPerS)
  return t('values.velocity', { value: formatSignedNumber(velocityKmPerS, 1) })
}

export function formatBandwidth(t, widthMHz) {
  if (widthMHz >= 1) return t('values.frequency', { value: formatNumber(widthMHz) })
  const widthKHz = 1000 * widthMHz
  return t('values.kilohertz', { value: formatNumber(widthKHz, widthKHz < 1 ? 1 : 0) })
}

export function formatIntegrationTime(t, source) {
  return t('integrationTime', { duration: formatDuration(source.getIntegrationSeconds()) })
}

export function formatPointing(t, { raDeg, decDeg }) {
  return joinParts(
    t('values.rightAscension', { value: formatRightAscension(raDeg, 0) }),
    t('values.declination', { value: formatDeclination(decDeg) })
  )
}
