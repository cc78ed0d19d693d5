// Accumulates frames by frequency. Each tuning of the receiver has its own integration, so adding a
// frame never resamples, and the line search can use one passband at a time. Overlaps are resolved
// when the result is read.

import { countBins, isSameGrid } from './grid.js'
import {
  addFrameToIntegration,
  computeAverageSegment,
  computePeakHoldSegment,
  createIntegration,
} from './integration.js'
import { limitResolution } from './limitResolution.js'
import { mergeIntegrations } from './mergeIntegrations.js'

// Beyond either limit, everything so far is merged and reduced to the stored resolution.
export const MAX_TUNING_COUNT = 2048
export const MAX_TOTAL_BIN_COUNT = 524_288

// Merging more than this at every redraw would starve the analysis, so it waits for refreshMerged().
const MAX_EAGER_MERGE_BIN_COUNT = 16_384
const MAX_EAGER_MERGE_TUNING_COUNT = 32

export function createIntegrator({ integrations = [], integrationSeconds = 0 } = {}) {
  let tunings = integrations
  let totalBinCount = countBins(tunings)
  let integrationMs = integrationSeconds * 1000
  let cache = {}
  let isCacheStale = false

  function refreshMerged() {
    if (isCacheStale) cache = {}
    isCacheStale = false
  }

  function addTuning(grid) {
    if (tunings.length >= MAX_TUNING_COUNT || totalBinCount + grid.binCount > MAX_TOTAL_BIN_COUNT) {
      tunings = limitResolution(mergeIntegrations(tunings))
      totalBinCount = countBins(tunings)
    }
    const tuning = createIntegration(grid)
    tunings = [...tunings, tuning]
    totalBinCount += grid.binCount
    return tuning
  }

  /** Adds a trimmed frame that extends the integration time by `durationMs`. See addFrameToIntegration. */
  function addFrame(frame, durationMs, binGroups) {
    const tuning = tunings.find((other) => isSameGrid(other, frame) && !other.isBlended)
    const totalPower = addFrameToIntegration(tuning ?? addTuning(frame), frame, binGroups)
    integrationMs += durationMs
    isCacheStale = true
    const isMergeCheap =
      totalBinCount <= MAX_EAGER_MERGE_BIN_COUNT && tunings.length <= MAX_EAGER_MERGE_TUNING_COUNT
    if (tunings.length === 1 || isMergeCheap) refreshMerged()
    return totalPower
  }

  const getMerged = () => (cache.merged ??= mergeIntegrations(tunings))

  return {
    addFrame,
    refreshMerged,
    getTunings: () => tunings,
    getIntegrationSeconds: () => integrationMs / 1000,
    getAverage: () => (cache.average ??= getMerged().map(computeAverageSegment)),
    getPeakHold: () => (cache.peakHold ??= getMerged().map(computePeakHoldSegment)),
    /** The merged integrations, including every frame added so far. */
    getCurrentMerged() {
      refreshMerged()
      return getMerged()
    },
  }
}
