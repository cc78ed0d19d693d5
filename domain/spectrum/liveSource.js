import { getEnclosingRange } from './grid.js'

/** The SignalSource of a recorder. Its arrays are valid until the next frame. */
export function createLiveSource({ liveSpectrum, integrator, history, getReference }) {
  const spectrumGetters = {
    live: liveSpectrum.getSpectrum,
    average: integrator.getAverage,
    peakHold: integrator.getPeakHold,
  }
  return {
    getSpectrum(view) {
      const spectrum = spectrumGetters[view]()
      return spectrum.length > 0 ? spectrum : null
    },
    getReference,
    getIntegrationSeconds: integrator.getIntegrationSeconds,
    getCoveredRange: () =>
      getEnclosingRange([...integrator.getTunings(), ...liveSpectrum.getGrids()]),
    getWaterfall: history.getWaterfall,
    getPowerSeries: history.getPowerSeries,
  }
}
