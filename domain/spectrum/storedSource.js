import { getEnclosingRange } from './grid.js'
import { decodeFloatLevels, decodeQuantizedLevels } from './levelCodec.js'
import { isReferenceApplicable } from './passbands.js'
import { createWaterfall } from './signalHistory.js'
import { decodeSpectrum } from './storedSpectra.js'

function decodeWaterfall({ rows, ...layout }) {
  const decodedRows = []
  const columnEdgesMHz = Float64Array.from(layout.columnEdgesMHz)
  return createWaterfall(
    { ...layout, columnEdgesMHz, rowCount: rows.length, revision: 0 },
    (rowIndex) =>
      rows[rowIndex] && (decodedRows[rowIndex] ??= decodeQuantizedLevels(rows[rowIndex]))
  )
}

/** The SignalSource of stored `spectra`. Each part is decoded when it is first read. */
export function createStoredSource(spectra) {
  const { reference, waterfall, powerSeries } = spectra
  const isReferenced = isReferenceApplicable(reference, spectra.average)
  const decoded = {}
  return {
    getSpectrum: (view) =>
      view === 'live' ? null : (decoded[view] ??= decodeSpectrum(spectra[view])),
    getReference: () =>
      isReferenced ? (decoded.reference ??= decodeSpectrum(reference.spectrum)) : null,
    getIntegrationSeconds: () => spectra.integrationSeconds,
    getCoveredRange: () => getEnclosingRange(spectra.peakHold),
    getWaterfall: (extent) =>
      extent === 'session' ? (decoded.waterfall ??= waterfall && decodeWaterfall(waterfall)) : null,
    getPowerSeries: () =>
      (decoded.powerSeries ??= powerSeries && {
        ...powerSeries,
        powerDb: decodeFloatLevels(powerSeries.powerDb),
      }),
  }
}
