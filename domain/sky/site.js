import { parseDecimal } from '../journal/parseDecimal.js'

// From below the Dead Sea shore to above the highest summit.
const HEIGHT_RANGE = { minM: -500, maxM: 9000 }

/** Parses a height in metres, with or without "m". An empty text is sea level. */
export function parseHeight(text) {
  if (text.trim() === '') return { heightM: 0 }
  // "1,200" and "1.200" are thousands: a height is not known to the millimetre.
  const numberText = text
    .trim()
    .replace(/\s*m$/i, '')
    .replace(/^([1-9])[,. ](\d{3})$/, '$1$2')
  const heightM = parseDecimal(numberText)
  if (heightM === null) return { errorCode: 'heightFormat' }
  if (heightM < HEIGHT_RANGE.minM || heightM > HEIGHT_RANGE.maxM) {
    return { errorCode: 'heightRange' }
  }
  return { heightM }
}

function formatWithHemisphere(degrees, decimalCount, [positiveLetter, negativeLetter]) {
  const magnitude = Math.abs(degrees).toFixed(decimalCount)
  return `${magnitude}° ${degrees < 0 && Number(magnitude) > 0 ? negativeLetter : positiveLetter}`
}

/** "48.15° N" */
export function formatLatitude(latDeg, decimalCount = 2) {
  return formatWithHemisphere(latDeg, decimalCount, 'NS')
}

/** "11.61° E" */
export function formatLongitude(lonDeg, decimalCount = 2) {
  return formatWithHemisphere(lonDeg, decimalCount, 'EW')
}

/** "48.15° N, 11.61° E" */
export function formatSite({ latDeg, lonDeg }, decimalCount = 2) {
  return `${formatLatitude(latDeg, decimalCount)}, ${formatLongitude(lonDeg, decimalCount)}`
}
