import { extent } from 'd3-array'

import { HYDROGEN_LINE } from './lineTable.js'
import { computePixelColumns } from './pixelColumns.js'

const DIGIT_COUNT = 32
const RADIX = 36

const LINE_RANGE = { minMHz: HYDROGEN_LINE.restMHz - 0.6, maxMHz: HYDROGEN_LINE.restMHz + 0.6 }

// A flatter spectrum is drawn flat instead of being stretched into noise.
const MIN_LEVEL_RANGE_DB = 0.2

/**
 * A thumbnail of `average` as 32 base-36 digits, from 0 (lowest, or a gap) to z. With `hasLine` it
 * shows the hydrogen line, using each column's minimum so that narrow interference does not dwarf it.
 */
export function createSparkline({ average, reference, coveredRange, hasLine }) {
  const reduceSpectrum = (spectrum) =>
    hasLine
      ? computePixelColumns(spectrum, LINE_RANGE, DIGIT_COUNT).minDb
      : computePixelColumns(spectrum, coveredRange, DIGIT_COUNT).maxDb
  const referenceDb = hasLine && reference ? reduceSpectrum(reference) : null
  const levelsDb = reduceSpectrum(average).map(
    (levelDb, index) => levelDb - (referenceDb?.[index] ?? 0)
  )

  const [lowestDb, highestDb] = extent(levelsDb)
  const digitsPerDb = (RADIX - 1) / Math.max(MIN_LEVEL_RANGE_DB, highestDb - lowestDb)
  return Array.from(levelsDb, (levelDb) =>
    (Math.round((levelDb - lowestDb) * digitsPerDb) || 0).toString(RADIX)
  ).join('')
}
