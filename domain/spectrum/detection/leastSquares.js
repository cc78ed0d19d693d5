import { inverse, Matrix } from 'ml-matrix'

/** `[1, x, x², …]` up to `degree`. Keep `x` within about ±1 for a well-conditioned fit. */
export function computePowers(x, degree) {
  const powers = [1]
  for (let power = 1; power <= degree; power++) powers.push(powers[power - 1] * x)
  return powers
}

export function computeDotProduct(left, right) {
  let sum = 0
  for (let index = 0; index < left.length; index++) sum += left[index] * right[index]
  return sum
}

/**
 * Weighted linear least squares of `values` on the terms in `rows`, one row for each value.
 * `covariance` is that of the coefficients for a unit error at unit weight.
 */
export function fitLeastSquares(rows, values, weights) {
  const termCount = rows[0].length
  const normalRows = rows[0].map(() => new Array(termCount).fill(0))
  const projections = new Array(termCount).fill(0)
  // The normal matrix is symmetric, so only its lower triangle is accumulated.
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index]
    for (let term = 0; term < termCount; term++) {
      const weightedTerm = row[term] * weights[index]
      const normalRow = normalRows[term]
      projections[term] += weightedTerm * values[index]
      for (let other = 0; other <= term; other++) normalRow[other] += weightedTerm * row[other]
    }
  }
  for (let term = 0; term < termCount; term++) {
    for (let other = 0; other < term; other++) normalRows[other][term] = normalRows[term][other]
  }
  const covariance = inverse(new Matrix(normalRows)).to2DArray()
  const coefficients = covariance.map((row) => computeDotProduct(row, projections))
  return { coefficients, covariance }
}
