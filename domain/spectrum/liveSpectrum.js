// The latest frame of each tuning. A sweep sent as one frame for each hop builds up to a whole
// trace, and a tuning that the receiver has left disappears.

import { greatest } from 'd3-array'

import { convertPowerToDb } from './decibels.js'
import {
  countBins,
  findBinRange,
  getOverlapMHz,
  getUpperEdge,
  getWidthMHz,
  isSameGrid,
  sliceGrid,
} from './grid.js'
import { MAX_TOTAL_BIN_COUNT, MAX_TUNING_COUNT } from './integrator.js'

/** True when the grids share more than half of the narrower one. The hops of a sweep share less. */
function isMostlyOverlapping(first, second) {
  return getOverlapMHz(first, second) > Math.min(getWidthMHz(first), getWidthMHz(second)) / 2
}

function buildSpectrum(tunings) {
  const spectrum = []
  let minMHz = -Infinity
  for (const tuning of [...tunings].sort((first, second) => first.startMHz - second.startMHz)) {
    const { fromIndex, toIndex } = findBinRange(tuning, { minMHz, maxMHz: Infinity })
    if (fromIndex === toIndex) continue
    const { startMHz, stepMHz } = sliceGrid(tuning, fromIndex, toIndex)
    spectrum.push({ startMHz, stepMHz, powerDb: tuning.powerDb.subarray(fromIndex) })
    minMHz = getUpperEdge(tuning)
  }
  return spectrum
}

export function createLiveSpectrum() {
  let tunings = []
  let frameNumber = 0
  let latestTuning = null
  let spectrum = null

  function addTuning(frame) {
    const { startMHz, stepMHz, binCount } = frame
    // A drifting receiver has a new grid in every frame, and keeps its cadence.
    const replacedTuning = tunings.find((other) => isMostlyOverlapping(other, frame))
    const tuning = {
      startMHz,
      stepMHz,
      binCount,
      powerDb: new Float64Array(binCount),
      frameNumber: 0,
      previousFrameNumber: 0,
      timeMs: replacedTuning?.timeMs ?? null,
      intervalMs: replacedTuning?.intervalMs ?? null,
    }
    tunings = [...tunings.filter((other) => !isMostlyOverlapping(other, tuning)), tuning]
    while (tunings.length > MAX_TUNING_COUNT || countBins(tunings) > MAX_TOTAL_BIN_COUNT) {
      tunings.shift()
    }
    return tuning
  }

  /**
   * Shows a trimmed frame. Returns `{ previousMs, previousIntervalMs }`: when its tuning was last
   * received, and the interval before that. Each is null when unknown.
   */
  function addFrame(frame, timeMs) {
    const tuning = tunings.find((other) => isSameGrid(other, frame)) ?? addTuning(frame)
    const cadence = { previousMs: tuning.timeMs, previousIntervalMs: tuning.intervalMs }

    // A tuning that was skipped while this one came twice is no longer part of the sweep.
    const { previousFrameNumber } = tuning
    tunings = tunings.filter((other) => other.frameNumber >= previousFrameNumber)

    tuning.previousFrameNumber = tuning.frameNumber
    tuning.frameNumber = ++frameNumber
    tuning.intervalMs = tuning.timeMs === null ? null : timeMs - tuning.timeMs
    tuning.timeMs = timeMs
    latestTuning = tuning
    tuning.peakMHz = frame.peakMHz
    tuning.peakDb = frame.peakDb
    tuning.powerDb.set(frame.powerDb)
    spectrum = null
    return cadence
  }

  return {
    addFrame,
    /** Completes the latest frame with its linear power, which the integration yields at no cost. */
    setTotalPower(totalPower) {
      latestTuning.totalPower = totalPower
    },
    /** The mean linear power of the latest frame, in dB. */
    getSignalLevel: () =>
      latestTuning && convertPowerToDb(latestTuning.totalPower / latestTuning.binCount),
    getGrids: () => tunings,
    getSpectrum: () => (spectrum ??= buildSpectrum(tunings)),
    getPeakFrequency: () => greatest(tunings, (tuning) => tuning.peakDb)?.peakMHz ?? null,
    /** Mean linear power over all tunings, which does not jump from hop to hop. */
    getMeanPower: () =>
      tunings.reduce((sum, tuning) => sum + tuning.totalPower, 0) / countBins(tunings),
  }
}
