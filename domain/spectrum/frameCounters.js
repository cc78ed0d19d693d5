import { addCoveredRange } from './coveredRanges.js'
import { countNewExcursions, getExcursionEdges, replaceExcursions } from './excursions.js'
import { roundFrequency } from './grid.js'

/** Keeps a session's peak, anomaly count and covered ranges, continuing from its stored values. */
export function createFrameCounters(session, storedExcursionEdgesMHz = []) {
  let { peakMHz, peakDb, anomalyCount, coveredRanges } = session
  let excursionEdgesMHz = storedExcursionEdgesMHz

  function addFrame(frame) {
    if (peakDb === null || frame.peakDb > peakDb) {
      peakMHz = roundFrequency(frame.peakMHz)
      peakDb = frame.peakDb
    }
    const edgesMHz = getExcursionEdges(frame)
    anomalyCount += countNewExcursions(edgesMHz, excursionEdgesMHz)
    excursionEdgesMHz = replaceExcursions(excursionEdgesMHz, frame, edgesMHz)
    coveredRanges = addCoveredRange(coveredRanges, frame, session)
  }

  return {
    addFrame,
    getCounters: () => ({ peakMHz, peakDb, anomalyCount, coveredRanges }),
    getActiveExcursionEdges: () => excursionEdgesMHz,
  }
}
