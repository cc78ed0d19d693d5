import { buildFrame } from './signalModel.js'

export const SPIKE_FRAME_INTERVAL_MS = 250

const GRID = { startMHz: 1400, stepMHz: 0.05, binCount: 801 }
const SPIKE_BIN_INDEX = Math.round((1420.4 - GRID.startMHz) / GRID.stepMHz)

/** Returns 1400 to 1440 MHz at exactly -90 dB, with one bin of -60 dB at 1420.4 MHz. */
export function generateSpikeFrame(timeMs) {
  return buildFrame(timeMs, GRID, (_, binIndex) => (binIndex === SPIKE_BIN_INDEX ? -60 : -90))
}
