import { convertFrequencyToVelocity } from '../sky/velocity.js'
import { roundLevel } from '../spectrum/decibels.js'
import { getBinFrequency } from '../spectrum/grid.js'
import { formatCsv } from './csv.js'

// One millihertz, so that rounding never separates this axis from that of the FITS file.
const roundFrequencyMHz = (frequencyMHz) => Math.round(frequencyMHz * 1e9) / 1e9
const roundVelocity = (velocityKmPerS) => Math.round(velocityKmPerS * 1000) / 1000
const formatLevel = (levelDb) => (Number.isFinite(levelDb) ? roundLevel(levelDb) : null)

function listColumns({ segments, differences, lsrCorrectionKmPerS }) {
  const getFrequency = (segment, bin) => getBinFrequency(segments[segment], bin)
  const getVelocity = (segment, bin) =>
    convertFrequencyToVelocity(getFrequency(segment, bin), lsrCorrectionKmPerS)
  return [
    {
      name: 'frequency_mhz',
      getCell: (segment, bin) => roundFrequencyMHz(getFrequency(segment, bin)),
    },
    { name: 'power_db', getCell: (segment, bin) => formatLevel(segments[segment].powerDb[bin]) },
    differences && {
      name: 'above_reference_db',
      getCell: (segment, bin) => formatLevel(differences[segment].powerDb[bin]),
    },
    lsrCorrectionKmPerS !== null && {
      name: 'velocity_lsr_km_s',
      getCell: (segment, bin) => roundVelocity(getVelocity(segment, bin)),
    },
    segments.length > 1 && { name: 'segment', getCell: (segment) => segment + 1 },
  ].filter(Boolean)
}

/** One row for each bin of the result of createSharedSpectrum. A gap is an empty cell. */
export function formatSpectrumCsv(sharedSpectrum) {
  const columns = listColumns(sharedSpectrum)
  const rows = sharedSpectrum.segments.flatMap(({ binCount }, segment) =>
    Array.from({ length: binCount }, (_, bin) =>
      columns.map(({ getCell }) => getCell(segment, bin))
    )
  )
  return formatCsv(
    columns.map(({ name }) => name),
    rows
  )
}
