// Places the hops of one or more sweeps on evenly spaced grids.
import { MAX_BIN_COUNT } from '../frame.js'
import { interpolateGaps } from '../interpolateGaps.js'

// A wider gap between hops ends the grid, so that no spectrum is invented to fill it.
const MAX_GAP_BIN_COUNT = 2
const STEP_TOLERANCE = 1e-4

function groupAdjacentHops(hops) {
  const groups = []
  for (const hop of hops.toSorted((first, second) => first.startHz - second.startHz)) {
    const { startHz, stepHz } = hop
    const endHz = startHz + (hop.power.length - 1) * stepHz
    const group = groups.at(-1)
    const isAdjacent =
      group !== undefined &&
      Math.abs(stepHz / group.stepHz - 1) < STEP_TOLERANCE &&
      Math.round((startHz - group.endHz) / stepHz) <= MAX_GAP_BIN_COUNT + 1
    if (isAdjacent) {
      group.hops.push(hop)
      group.endHz = Math.max(group.endHz, endHz)
    } else {
      groups.push({ startHz, stepHz, endHz, hops: [hop] })
    }
  }
  return groups
}

function buildGrid({ startHz, stepHz, endHz, hops }) {
  const sourceBinCount = Math.round((endHz - startHz) / stepHz) + 1
  const mergeFactor = Math.ceil(sourceBinCount / MAX_BIN_COUNT)
  const powerSum = new Float64Array(Math.ceil(sourceBinCount / mergeFactor))
  const valueCounts = new Uint32Array(powerSum.length)

  for (const hop of hops) {
    const firstIndex = Math.round((hop.startHz - startHz) / stepHz)
    hop.power.forEach((value, index) => {
      if (Number.isNaN(value)) return
      const gridIndex = Math.floor((firstIndex + index) / mergeFactor)
      powerSum[gridIndex] += value
      valueCounts[gridIndex] += 1
    })
  }

  const power = powerSum.map((sum, index) => sum / valueCounts[index])
  interpolateGaps(power)
  return {
    startHz: startHz + ((mergeFactor - 1) / 2) * stepHz,
    stepHz: stepHz * mergeFactor,
    power,
  }
}

/**
 * Returns `{ startHz, stepHz, power }` for each contiguous frequency range, in ascending order.
 * Values that fall in one bin are averaged in linear power, and bins are merged to fit a frame.
 */
export function buildSweepGrids(hops) {
  const measuredHops = hops.filter((hop) => hop.power.some(Number.isFinite))
  return groupAdjacentHops(measuredHops).map(buildGrid)
}
