import * as fc from 'fast-check'

import { createRandom } from '../../../dev/receiver/signalModel.js'
import { measureLevels } from '../../../domain/spectrum/measureLevels.js'
import {
  computeMedian,
  computeQuantile,
  computeRobustSigma,
} from '../../../domain/spectrum/statistics.js'

function computeMedianBySorting(values) {
  const sorted = Float64Array.from(values).sort()
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
}

test('computeMedian equals the median by sorting', async () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 60 })
  await fc.assert(
    fc.property(valuesArbitrary, (values) => {
      expect(computeMedian(values)).toBe(computeMedianBySorting(values))
    }),
    { seed: 1, numRuns: 300 }
  )
})

test('computeMedian ignores NaN', () => {
  expect(computeMedian([NaN, 3, 1, NaN, 2])).toBe(2)
})

test('computeQuantile returns the value at the nearest rank', () => {
  expect(computeQuantile([5, 1, 4, 2, 3], 0.75)).toBe(4)
})

test('computeRobustSigma of normal noise is unaffected by outliers', () => {
  const random = createRandom(1)
  const values = Array.from({ length: 5000 }, (_, index) =>
    index % 100 === 0 ? 1000 : 2 * random.getNormal()
  )
  expect(computeRobustSigma(values)).toBeCloseTo(2, 0.7)
})

test.each([
  ['noise', (random) => random.getNormal()],
  ['a slope', (random, index) => index / 100],
  ['three repeated levels', (random) => Math.ceil(3 * random.getUniform())],
  ['a comb', (random, index) => (index % 2) * 20 + random.getNormal()],
])('measureLevels finds the exact median, peak and anomalies of %s', (_, getLevel) => {
  for (let seed = 0; seed < 300; seed++) {
    const random = createRandom(seed)
    const binCount = 1 + 5 * seed
    const powerDb = Float64Array.from({ length: binCount }, (_, index) => getLevel(random, index))
    const medianDb = computeMedianBySorting(powerDb)
    expect(measureLevels(powerDb, new Float64Array(binCount), 1.003)).toEqual({
      medianDb,
      peakIndex: powerDb.indexOf(Math.max(...powerDb)),
      anomalyIndices: [...powerDb.keys()].filter((index) => powerDb[index] >= medianDb + 1.003),
    })
  }
})
