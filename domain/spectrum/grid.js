// A grid is `{ startMHz, stepMHz, binCount }`, with `startMHz` the centre of bin 0.

// Keeps a bin centred exactly on a range limit on the intended side despite rounding.
const EPSILON_MHZ = 1e-9

// Receivers round startMHz and stepMHz differently from frame to frame and from run to run.
const GRID_TOLERANCE_BINS = 0.25

export function getLowerEdge(grid) {
  return grid.startMHz - grid.stepMHz / 2
}

export function getUpperEdge(grid) {
  return grid.startMHz + (grid.binCount - 0.5) * grid.stepMHz
}

export function getWidthMHz(grid) {
  return grid.binCount * grid.stepMHz
}

/** Negative for grids that are apart. */
export function getOverlapMHz(first, second) {
  return (
    Math.min(getUpperEdge(first), getUpperEdge(second)) -
    Math.max(getLowerEdge(first), getLowerEdge(second))
  )
}

export function getBinFrequency(grid, binIndex) {
  return grid.startMHz + binIndex * grid.stepMHz
}

export function getGridRange(grid) {
  return { minMHz: getLowerEdge(grid), maxMHz: getUpperEdge(grid) }
}

/** The range from the lowest to the highest edge of `grids`, or null when there is none. */
export function getEnclosingRange(grids) {
  if (grids.length === 0) return null
  return {
    minMHz: Math.min(...grids.map(getLowerEdge)),
    maxMHz: Math.max(...grids.map(getUpperEdge)),
  }
}

export function countBins(grids) {
  return grids.reduce((binCount, grid) => binCount + grid.binCount, 0)
}

export function isSameGrid(first, second) {
  const toleranceMHz = first.stepMHz * GRID_TOLERANCE_BINS
  return (
    first.binCount === second.binCount &&
    Math.abs(first.startMHz - second.startMHz) < toleranceMHz &&
    Math.abs(first.stepMHz - second.stepMHz) * first.binCount < toleranceMHz
  )
}

/** Indices `[fromIndex, toIndex)` of the bins centred from `minMHz` to `maxMHz` inclusive. */
export function findBinRange({ startMHz, stepMHz, binCount }, { minMHz, maxMHz }) {
  const clampIndex = (index) => Math.min(binCount, Math.max(0, index))
  const fromIndex = clampIndex(Math.ceil((minMHz - EPSILON_MHZ - startMHz) / stepMHz))
  const toIndex = clampIndex(Math.floor((maxMHz + EPSILON_MHZ - startMHz) / stepMHz) + 1)
  return { fromIndex, toIndex: Math.max(fromIndex, toIndex) }
}

export function sliceGrid(grid, fromIndex, toIndex) {
  return {
    startMHz: getBinFrequency(grid, fromIndex),
    stepMHz: grid.stepMHz,
    binCount: toIndex - fromIndex,
  }
}

/** `binCount` equal bins that tile `minMHz` to `maxMHz`. */
export function createGrid({ minMHz, maxMHz }, binCount) {
  const stepMHz = (maxMHz - minMHz) / binCount
  return { startMHz: minMHz + stepMHz / 2, stepMHz, binCount }
}

/** Rounds to 1 Hz, which removes the floating-point residue of `startMHz + index * stepMHz`. */
export function roundFrequency(frequencyMHz) {
  return Math.round(frequencyMHz * 1e6) / 1e6
}
