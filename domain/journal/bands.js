export const ANALYZER_RANGE = { minMHz: 100, maxMHz: 1500 }
export const MIN_SPAN_MHZ = 0.1

// Shown in place of a band that lies below ANALYZER_RANGE.
const LOWEST_DISPLAY_SPAN = { minMHz: 100, maxMHz: 120 }

export const BUILT_IN_BANDS = [
  { id: 'hydrogen', name: 'Hydrogen', minMHz: 1400, maxMHz: 1440, builtIn: true },
  { id: 'solar-broadband', name: 'Solar Broadband', minMHz: 100, maxMHz: 1500, builtIn: true },
  { id: 'jupiter-decametric', name: 'Jupiter Decametric', minMHz: 18, maxMHz: 40, builtIn: true },
]

export const DEFAULT_BAND_ID = 'hydrogen'

export const BAND_ID_BY_PRESET_KIND = {
  solar: 'solar-broadband',
  planetary: 'jupiter-decametric',
  hydrogen: 'hydrogen',
}

export function isBelowAnalyzerRange(band) {
  return band.maxMHz <= ANALYZER_RANGE.minMHz
}

/** Returns the `{ minMHz, maxMHz }` that a session on `band` records. */
export function getDisplaySpan(band) {
  if (isBelowAnalyzerRange(band)) return LOWEST_DISPLAY_SPAN
  return { minMHz: band.minMHz, maxMHz: band.maxMHz }
}
