// What the CSV and FITS files of one session have in common, so that their axes are identical.

import { isSolarSystemSession } from '../journal/sessionSchema.js'
import { getSessionLsrCorrection } from '../sky/sessionSky.js'
import { subtractReference } from '../spectrum/display/referenceSubtraction.js'
import { getLowerEdge, getUpperEdge } from '../spectrum/grid.js'
import { HYDROGEN_LINE, LINE_WINDOW_MHZ } from '../spectrum/lineTable.js'
import { createStoredSource } from '../spectrum/storedSource.js'
import { roundSessionSite } from './roundedSite.js'

// Receivers round the start and step of each hop.
const GRID_TOLERANCE_BINS = 0.05
// A wider gap starts a new segment instead of filling the files with empty bins.
const MAX_GAP_BIN_COUNT = 1024

/** The index of the first bin of `segment` on the grid of `run`, or null if it is off that grid. */
function findContinuationIndex(run, { startMHz, stepMHz, powerDb }) {
  const firstPosition = (startMHz - run.startMHz) / run.stepMHz
  const index = Math.round(firstPosition)
  const firstError = firstPosition - index
  const lastError = firstError + powerDb.length * (stepMHz / run.stepMHz - 1)
  const isOnGrid = Math.max(Math.abs(firstError), Math.abs(lastError)) <= GRID_TOLERANCE_BINS
  const gapBinCount = index - run.binCount
  return isOnGrid && gapBinCount >= 0 && gapBinCount <= MAX_GAP_BIN_COUNT ? index : null
}

/** Joins consecutive segments that lie on one grid, such as the hops of a sweep. Gaps are NaN. */
function joinSegments(spectrum) {
  const runs = []
  for (const segment of spectrum) {
    const { startMHz, stepMHz, powerDb } = segment
    const index = runs.length > 0 ? findContinuationIndex(runs[runs.length - 1], segment) : null
    if (index === null) runs.push({ startMHz, stepMHz, parts: [] })
    const run = runs[runs.length - 1]
    run.parts.push({ index: index ?? 0, powerDb })
    run.binCount = (index ?? 0) + powerDb.length
  }
  return runs.map(({ parts, ...grid }) => {
    const powerDb = new Float32Array(grid.binCount).fill(NaN)
    for (const part of parts) powerDb.set(part.powerDb, part.index)
    return { ...grid, powerDb }
  })
}

function coversHydrogen(segment) {
  return (
    getLowerEdge(segment) < HYDROGEN_LINE.restMHz + LINE_WINDOW_MHZ &&
    getUpperEdge(segment) > HYDROGEN_LINE.restMHz - LINE_WINDOW_MHZ
  )
}

/**
 * Returns null when `spectra` is null or holds no average. `differences` is the average minus the
 * reference for each segment, or null. `lsrCorrectionKmPerS` is null when the files have no
 * velocities: `isHydrogen` is false, or the correction changed too much during the session.
 */
export function createSharedSpectrum(storedSession, spectra) {
  const source = spectra && createStoredSource(spectra)
  const average = source?.getSpectrum('average')
  if (!average) return null

  const session = roundSessionSite(storedSession)
  const segments = joinSegments(average)
  const reference = source.getReference()
  const endUT = session.endUT ?? session.checkpointUT ?? session.startUT
  const isHydrogen = !isSolarSystemSession(session) && segments.some(coversHydrogen)
  return {
    session,
    endUT,
    segments,
    differences: reference ? subtractReference(segments, reference) : null,
    integrationSeconds: source.getIntegrationSeconds(),
    isHydrogen,
    lsrCorrectionKmPerS: isHydrogen ? getSessionLsrCorrection(session, Date.parse(endUT)) : null,
  }
}
