import { createId } from '../journal/createId.js'
import { toIsoString } from '../journal/formatTime.js'
import { countBins, isSameGrid } from './grid.js'
import { createIntegrator } from './integrator.js'
import { encodeAverage } from './storedSpectra.js'

/** One grid that identifies a set of tunings: the lowest one's start and step, and all their bins. */
export function getReferenceGrid(grids) {
  if (grids.length === 0) return null
  const { startMHz, stepMHz } = grids.reduce((lowest, grid) =>
    grid.startMHz < lowest.startMHz ? grid : lowest
  )
  return { startMHz, stepMHz, binCount: countBins(grids) }
}

/** The first of `references` that was captured on `grid`, or null. */
export function findReferenceOnGrid(references, grid) {
  return (grid && references.find((reference) => isSameGrid(reference.grid, grid))) ?? null
}

/** Averages measurements from the frame monitor into a Reference. */
export function createReferenceCapture() {
  const integrator = createIntegrator()

  return {
    addMeasurement: ({ frame, durationMs }) => integrator.addFrame(frame, durationMs),
    getIntegrationSeconds: integrator.getIntegrationSeconds,
    /** Returns null when no frame was captured. */
    createReference(timeMs) {
      if (integrator.getTunings().length === 0) return null
      return {
        id: createId(),
        capturedUT: toIsoString(timeMs),
        integrationSeconds: integrator.getIntegrationSeconds(),
        grid: getReferenceGrid(integrator.getTunings()),
        spectrum: encodeAverage(integrator.getCurrentMerged()),
        updatedAt: toIsoString(timeMs),
      }
    },
  }
}
