import { sum } from 'd3-array'

import { subtractReference } from './referenceSubtraction.js'
import { chooseSmoothingBinCount, listSmoothingBinCounts, smoothSpectrum } from './smoothing.js'

/**
 * A spectrum as it is plotted, with the choices that were applied, or null for an empty one. A null
 * `smoothingBinCount` selects the default for the spectrum's bin width, which is `stepMHz`.
 */
export function createSpectrumView(spectrum, { reference = null, smoothingBinCount = 1 } = {}) {
  if (!spectrum || spectrum.length === 0) return null
  const stepMHz = Math.min(...spectrum.map((segment) => segment.stepMHz))
  const smoothingBinCounts = listSmoothingBinCounts(sum(spectrum, ({ powerDb }) => powerDb.length))
  const binCount = chooseSmoothingBinCount(smoothingBinCounts, smoothingBinCount, stepMHz)
  const difference = reference && subtractReference(spectrum, reference)
  return {
    spectrum: smoothSpectrum(difference ?? spectrum, binCount * stepMHz),
    stepMHz,
    smoothingBinCount: binCount,
    smoothingBinCounts,
    isReferenced: Boolean(difference),
  }
}

/** Only the average is smoothed and referenced. The other views show what the readouts measure. */
export function readSpectrumView(source, view, { reference, smoothingBinCount }) {
  const options = view === 'average' ? { reference, smoothingBinCount } : {}
  return createSpectrumView(source?.getSpectrum(view), options)
}

/** A smoothed curve gets two columns for each point of `width`, since one would show as steps. */
export function getColumnCount({ smoothingBinCount }, width) {
  return Math.round(smoothingBinCount > 1 ? 2 * width : width)
}

/** How far wide bins and smoothing spread a narrow interferer to each side, in MHz. */
export function getSpreadMHz({ stepMHz, smoothingBinCount }) {
  return stepMHz * (1 + smoothingBinCount / 2)
}
