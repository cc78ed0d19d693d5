import { roundLevel } from './decibels.js'
import { createGrid, getEnclosingRange } from './grid.js'
import { MAX_STORED_BIN_COUNT } from './limitResolution.js'
import { computePixelColumns } from './pixelColumns.js'
import { decodeSpectrum } from './storedSpectra.js'

function resampleToOneSegment(storedSegments, spectrum) {
  const range = getEnclosingRange(storedSegments)
  const finestStepMHz = Math.min(...storedSegments.map(({ stepMHz }) => stepMHz))
  const fullBinCount = Math.round((range.maxMHz - range.minMHz) / finestStepMHz)
  const grid = createGrid(range, Math.min(MAX_STORED_BIN_COUNT, fullBinCount))
  return { ...grid, powerDb: computePixelColumns(spectrum, range, grid.binCount).maxDb }
}

/**
 * The peak hold of stored `spectra` (or null) as plain numbers on one grid, with null for a
 * frequency that no frame covered: `{ peakHold, peakHoldStartMHz, peakHoldStepMHz }`.
 */
export function flattenPeakHold(spectra) {
  const spectrum = spectra && decodeSpectrum(spectra.peakHold)
  if (!spectrum) return { peakHold: [], peakHoldStartMHz: null, peakHoldStepMHz: null }
  const segment =
    spectrum.length === 1 ? spectrum[0] : resampleToOneSegment(spectra.peakHold, spectrum)
  return {
    peakHold: Array.from(segment.powerDb, (levelDb) =>
      Number.isNaN(levelDb) ? null : roundLevel(levelDb)
    ),
    peakHoldStartMHz: segment.startMHz,
    peakHoldStepMHz: segment.stepMHz,
  }
}
