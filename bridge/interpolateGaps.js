/**
 * Replaces each run of NaN in `values` by a straight line between its neighbours, or by its one
 * neighbour at either end. `values` must hold at least one number.
 */
export function interpolateGaps(values) {
  for (let startIndex = 0; startIndex < values.length; startIndex++) {
    if (!Number.isNaN(values[startIndex])) continue
    let endIndex = startIndex
    while (Number.isNaN(values[endIndex])) endIndex += 1
    const before = values[startIndex - 1] ?? values[endIndex]
    const after = values[endIndex] ?? before
    const slope = (after - before) / (endIndex - startIndex + 1)
    for (let index = startIndex; index < endIndex; index++) {
      values[index] = before + slope * (index - startIndex + 1)
    }
  }
}
