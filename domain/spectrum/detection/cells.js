// The line search works on cells of 10 kHz (2.1 km/s) within ±1 MHz of the H I rest frequency.

export const CELL_WIDTH_MHZ = 0.01
const CENTER_CELL = 100
export const CELL_COUNT = 2 * CENTER_CELL + 1
export const ALL_CELLS = Array.from({ length: CELL_COUNT }, (_, cell) => cell)

/** Offset from the rest frequency. `cell` may be fractional. */
export function getCellOffsetMHz(cell) {
  return (cell - CENTER_CELL) * CELL_WIDTH_MHZ
}

/** A Gaussian of unit height and full width at half maximum `widthMHz`, `cellCount` cells away. */
export function computeGaussian(cellCount, widthMHz) {
  return 2 ** (-4 * ((cellCount * CELL_WIDTH_MHZ) / widthMHz) ** 2)
}

/** Smooths with a Gaussian of full width at half maximum `widthMHz`. Gaps stay NaN. */
export function smoothCells(values, widthMHz) {
  const radius = Math.ceil(widthMHz / CELL_WIDTH_MHZ)
  const kernel = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    computeGaussian(index - radius, widthMHz)
  )
  return values.map((centerValue, cell) => {
    if (Number.isNaN(centerValue)) return NaN
    const lastCell = Math.min(CELL_COUNT - 1, cell + radius)
    let sum = 0
    let weightSum = 0
    for (let otherCell = Math.max(0, cell - radius); otherCell <= lastCell; otherCell++) {
      const value = values[otherCell]
      if (value !== value) continue
      const weight = kernel[otherCell - cell + radius]
      sum += weight * value
      weightSum += weight
    }
    return sum / weightSum
  })
}

/** Those of `cells` where `values` has a local maximum, highest first. */
export function findPeakCells(values, cells) {
  return cells
    .filter((cell) => values[cell] > values[cell - 1] && values[cell] >= values[cell + 1])
    .sort((left, right) => values[right] - values[left])
}
