// The three pairs of angles that an observer types. `texts` is an array of a pair's two texts.

import { formatNumber } from '../journal/formatNumber.js'
import {
  formatDeclination,
  formatRightAscension,
  parseAzimuth,
  parseDeclination,
  parseElevation,
  parseLatitude,
  parseLongitude,
  parseRightAscension,
} from './coordinates.js'
import { formatLatitude, formatLongitude } from './site.js'

// 0.0001° is 11 m on the ground.
const SITE_DECIMAL_COUNT = 4
const MAX_PAIR_LENGTH = 100

const formatTrimmedDegrees = (degrees) => formatNumber(degrees, 3).replace(/\.?0+$/, '')

export const COORDINATE_PAIRS = {
  equatorial: [
    { key: 'raDeg', parseText: parseRightAscension, formatText: formatRightAscension },
    { key: 'decDeg', parseText: parseDeclination, formatText: formatDeclination },
  ],
  horizontal: [
    { key: 'azimuthDeg', parseText: parseAzimuth, formatText: formatTrimmedDegrees },
    { key: 'altitudeDeg', parseText: parseElevation, formatText: formatTrimmedDegrees },
  ],
  geographic: [
    {
      key: 'latDeg',
      parseText: parseLatitude,
      formatText: (latDeg) => formatLatitude(latDeg, SITE_DECIMAL_COUNT),
    },
    {
      key: 'lonDeg',
      parseText: parseLongitude,
      formatText: (lonDeg) => formatLongitude(lonDeg, SITE_DECIMAL_COUNT),
    },
  ],
}

/** The texts that show `coordinates`, or two empty texts when it is null or undefined. */
export function formatCoordinatePair(kind, coordinates) {
  return COORDINATE_PAIRS[kind].map(({ key, formatText }) =>
    coordinates ? formatText(coordinates[key]) : ''
  )
}

/**
 * Returns the pair, such as `{ raDeg, decDeg }`, or null unless both texts are valid. A text that
 * still shows its angle in `original` gives that angle back, so that saving a form does not round it.
 */
export function parseCoordinatePair(kind, texts, original = null) {
  const originalTexts = formatCoordinatePair(kind, original)
  const entries = COORDINATE_PAIRS[kind].map(({ key, parseText }, index) => {
    const isUnchanged = original && texts[index] === originalTexts[index]
    return [key, isUnchanged ? original[key] : parseText(texts[index]).degrees]
  })
  return entries.every(([, degrees]) => degrees !== undefined) ? Object.fromEntries(entries) : null
}

/**
 * Splits a text that holds both angles, as maps and catalogues give them, into the two texts.
 * Returns null when the text is one valid angle, or unless exactly one split is valid.
 */
export function splitCoordinatePair(kind, pastedText) {
  const [first] = COORDINATE_PAIRS[kind]
  const text = pastedText.replace(/[()]/g, '')
  if (text.length > MAX_PAIR_LENGTH || !first.parseText(text).errorCode) return null
  const validSplits = [...text.matchAll(/[\s,;·]+/g)]
    // A comma between two digits is a decimal mark, unless the text has decimal points.
    .filter(([separator]) => separator !== ',' || text.includes('.'))
    .map(({ 0: separator, index }) => [text.slice(0, index), text.slice(index + separator.length)])
    .filter((texts) => parseCoordinatePair(kind, texts))
  return validSplits.length === 1 ? validSplits[0] : null
}
