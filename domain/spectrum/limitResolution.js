import { countBins, createGrid, findBinRange, getEnclosingRange, getGridRange } from './grid.js'
import { resampleIntegrations, sliceIntegration } from './integration.js'
import { HYDROGEN_LINE } from './lineTable.js'
import { MAX_BIN_COUNT } from './parseFrame.js'

export const MAX_STORED_BIN_COUNT = 16_384

// A full sweep with an RTL-SDR has about 500 hops.
const MAX_SEGMENTS_PER_GROUP = 512

const FULL_RESOLUTION_RANGE = {
  minMHz: HYDROGEN_LINE.restMHz - 2,
  maxMHz: HYDROGEN_LINE.restMHz + 2,
}

/** Splits the integrations into those below, inside and above FULL_RESOLUTION_RANGE. */
function splitAroundHydrogen(integrations) {
  const groups = [[], [], []]
  for (const integration of integrations) {
    const { fromIndex, toIndex } = findBinRange(integration, FULL_RESOLUTION_RANGE)
    const limits = [0, fromIndex, toIndex, integration.binCount]
    groups.forEach((group, index) => {
      if (limits[index] === limits[index + 1]) return
      group.push(sliceIntegration(integration, limits[index], limits[index + 1]))
    })
  }
  return groups
}

/** Keeps `retainedFraction` of the bins of `group`, and at least one for each integration. */
function reduceGroup(group, retainedFraction) {
  const scaleBinCount = (binCount) =>
    Math.max(1, Math.floor(binCount * Math.min(1, retainedFraction)))
  if (group.length > MAX_SEGMENTS_PER_GROUP) {
    const grid = createGrid(getEnclosingRange(group), scaleBinCount(countBins(group)))
    return [{ ...resampleIntegrations(group, grid), isBlended: true }]
  }
  if (retainedFraction >= 1) return group
  return group.map((integration) => {
    const grid = createGrid(getGridRange(integration), scaleBinCount(integration.binCount))
    return resampleIntegrations([integration], grid)
  })
}

/**
 * Reduces merged integrations to MAX_STORED_BIN_COUNT bins, not counting those within 2 MHz of H I,
 * which keep the receiver's resolution.
 */
export function limitResolution(integrations) {
  const isWithinLimits =
    countBins(integrations) <= MAX_STORED_BIN_COUNT && integrations.length <= MAX_SEGMENTS_PER_GROUP
  if (isWithinLimits) return integrations

  const [below, inside, above] = splitAroundHydrogen(integrations)
  const outerBinCount = countBins(below) + countBins(above)
  const reservedBinCount = Math.min(below.length + above.length, 2 * MAX_SEGMENTS_PER_GROUP)
  const outerFraction =
    outerBinCount <= MAX_STORED_BIN_COUNT
      ? 1
      : (MAX_STORED_BIN_COUNT - reservedBinCount) / outerBinCount
  return [
    ...reduceGroup(below, outerFraction),
    ...reduceGroup(inside, MAX_BIN_COUNT / countBins(inside)),
    ...reduceGroup(above, outerFraction),
  ]
}
