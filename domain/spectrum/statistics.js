// Median absolute deviation of a unit normal distribution: Φ⁻¹(3/4).
const NORMAL_MAD = 0.6744897501960817

/**
 * Hoare's quickselect. Reorders the first `count` values so that none before index `rank` is
 * greater than `values[rank]` and none after it is less, and returns that value. No NaN.
 */
export function selectRank(values, count, rank) {
  let low = 0
  let high = count - 1
  while (low < high) {
    const pivot = values[rank]
    let left = low
    let right = high
    do {
      while (values[left] < pivot) left++
      while (values[right] > pivot) right--
      if (left <= right) {
        const swapped = values[left]
        values[left++] = values[right]
        values[right--] = swapped
      }
    } while (left <= right)
    if (right < rank) low = left
    if (rank < left) high = right
  }
  return values[rank]
}

/** Mean of the values at two equal or adjacent ranks. Reorders the first `count` values. No NaN. */
export function averageRanks(values, count, lowerRank, upperRank) {
  const upperValue = selectRank(values, count, upperRank)
  if (lowerRank === upperRank) return upperValue
  let lowerValue = values[0]
  for (let index = 1; index < upperRank; index++) {
    if (values[index] > lowerValue) lowerValue = values[index]
  }
  return (lowerValue + upperValue) / 2
}

/** Median of the first `count` values, which it reorders. NaN when `count` is 0. No NaN. */
export function computeMedianInPlace(values, count = values.length) {
  return count === 0 ? NaN : averageRanks(values, count, (count - 1) >> 1, count >> 1)
}

function copyNumbers(values) {
  const numbers = []
  for (let index = 0; index < values.length; index++) {
    const value = values[index]
    if (value === value) numbers.push(value)
  }
  return numbers
}

/** Median of an array or typed array, ignoring NaN. NaN when nothing remains. */
export function computeMedian(values) {
  return computeMedianInPlace(copyNumbers(values))
}

/** The value nearest to quantile `fraction` (0 to 1), ignoring NaN. NaN when nothing remains. */
export function computeQuantile(values, fraction) {
  const numbers = copyNumbers(values)
  if (numbers.length === 0) return NaN
  return selectRank(numbers, numbers.length, Math.round(fraction * (numbers.length - 1)))
}

/** Standard deviation estimated from the median absolute deviation, ignoring NaN. */
export function computeRobustSigma(values) {
  const numbers = copyNumbers(values)
  const median = computeMedianInPlace(numbers)
  return computeMedianInPlace(numbers.map((value) => Math.abs(value - median))) / NORMAL_MAD
}
