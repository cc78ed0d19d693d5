// Typed and displayed angles. Each parser returns `{ degrees }` or `{ errorCode }`, where the code
// is the quantity followed by the cause, such as 'declinationRange'.

import { formatNumber } from '../journal/formatNumber.js'
import { removeInvisibleCharacters } from '../journal/parseDecimal.js'
import { DEGREES_PER_HOUR, normalizeDegrees } from './angles.js'
import { formatSexagesimal, parseSexagesimal } from './sexagesimal.js'

// "s" is the unit of seconds only in the lettered form "33d52m10s", in one letter case.
const LETTERED_SECONDS_PATTERN = /(m\s*[\d.,]+\s*s|M\s*[\d.,]+\s*S)$/
// Three fields and a lowercase "s" in any other form can mean either seconds or south.
const AMBIGUOUS_SOUTH_PATTERN = /\d[^\d.,]+\d+[^\d.,]+[\d.,]+s$/

/** Replaces a leading or trailing hemisphere letter with a sign. Returns null if ambiguous. */
function convertHemisphereToSign(text, [positiveLetter, negativeLetter]) {
  const isLetter = (letter) => letter === positiveLetter || letter === negativeLetter
  const addSign = (letter, angleText) => (letter === negativeLetter ? '-' : '+') + angleText.trim()
  const firstLetter = text.slice(0, 1).toUpperCase()
  const lastLetter = text.slice(-1).toUpperCase()

  if (isLetter(firstLetter)) return addSign(firstLetter, text.slice(1))
  if (!isLetter(lastLetter) || LETTERED_SECONDS_PATTERN.test(text)) return text
  return AMBIGUOUS_SOUTH_PATTERN.test(text) ? null : addSign(lastLetter, text.slice(0, -1))
}

function parseDegrees(text, { quantity, minDeg, maxDeg, hemisphereLetters }) {
  const signedText = hemisphereLetters
    ? convertHemisphereToSign(removeInvisibleCharacters(text), hemisphereLetters)
    : text
  if (signedText === null) return { errorCode: `${quantity}Format` }

  const { value, unit, errorCode } = parseSexagesimal(signedText)
  if (errorCode) return { errorCode: quantity + errorCode }
  if (unit === 'h') return { errorCode: `${quantity}Format` }
  if (value < minDeg || value > maxDeg) return { errorCode: `${quantity}Range` }
  return { degrees: value }
}

/** Hours unless marked as degrees. A single number needs a unit, because it could be either. */
export function parseRightAscension(text) {
  const { value, unit, fieldCount, errorCode } = parseSexagesimal(text)
  if (errorCode) return { errorCode: `rightAscension${errorCode}` }
  if (fieldCount === 1 && unit === null) return { errorCode: 'rightAscensionUnit' }

  const degrees = unit === '°' ? value : value * DEGREES_PER_HOUR
  if (degrees < 0 || degrees >= 360) return { errorCode: 'rightAscensionRange' }
  return { degrees }
}

export function parseDeclination(text) {
  return parseDegrees(text, {
    quantity: 'declination',
    minDeg: -90,
    maxDeg: 90,
    hemisphereLetters: 'NS',
  })
}

/** From north through east. 360° is returned as 0°. */
export function parseAzimuth(text) {
  const result = parseDegrees(text, { quantity: 'azimuth', minDeg: 0, maxDeg: 360 })
  return result.degrees === 360 ? { degrees: 0 } : result
}

export function parseElevation(text) {
  return parseDegrees(text, { quantity: 'elevation', minDeg: 0, maxDeg: 90 })
}

export function parseLatitude(text) {
  return parseDegrees(text, {
    quantity: 'latitude',
    minDeg: -90,
    maxDeg: 90,
    hemisphereLetters: 'NS',
  })
}

/** Positive east. */
export function parseLongitude(text) {
  return parseDegrees(text, {
    quantity: 'longitude',
    minDeg: -180,
    maxDeg: 180,
    hemisphereLetters: 'EW',
  })
}

/** "05:35:17.0" */
export function formatRightAscension(raDeg, decimalCount = 1) {
  return formatSexagesimal(normalizeDegrees(raDeg) / DEGREES_PER_HOUR, decimalCount, 24)
}

/** "−05:23:28" or "+40:44:02" */
export function formatDeclination(decDeg) {
  const magnitude = formatSexagesimal(Math.abs(decDeg), 0)
  return (decDeg < 0 && magnitude !== '00:00:00' ? '−' : '+') + magnitude
}

/** "19:59:28.4 · +40:44:02" */
export function formatPosition({ raDeg, decDeg }) {
  return `${formatRightAscension(raDeg)} · ${formatDeclination(decDeg)}`
}

/** "20:03", truncated to the minute as a clock is. */
export function formatSiderealTime(hours) {
  return formatSexagesimal(hours, 0, 24).slice(0, 5)
}

/** "56°" or "−14°" */
export function formatDegrees(degrees, decimalCount = 0) {
  return `${formatNumber(degrees, decimalCount)}°`
}

/** An azimuth or Galactic longitude: "198°", and "0°" where rounding would give 360°. */
export function formatAzimuth(degrees, decimalCount = 0) {
  return formatDegrees(normalizeDegrees(Number(degrees.toFixed(decimalCount))), decimalCount)
}
