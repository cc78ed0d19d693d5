import { computePixelColumns } from '../../../domain/spectrum/pixelColumns.js'

const createSegment = (startMHz, stepMHz, levelsDb) => ({
  startMHz,
  stepMHz,
  powerDb: Float32Array.from(levelsDb),
})

test('a one-bin spike among 65,536 bins stays in its column', () => {
  const segment = createSegment(1400, 40 / 65_536, new Array(65_536).fill(-90))
  segment.powerDb[33_000] = -60
  const { minDb, maxDb } = computePixelColumns([segment], { minMHz: 1400, maxMHz: 1440 }, 400)
  expect(maxDb.indexOf(-60)).toBe(201)
  expect(new Set(minDb)).toEqual(new Set([-90]))
})

test('columns between segments are NaN', () => {
  const spectrum = [createSegment(0.25, 0.5, [1, 2]), createSegment(3.25, 0.5, [3, 4])]
  const { maxDb } = computePixelColumns(spectrum, { minMHz: 0, maxMHz: 4 }, 4)
  expect([...maxDb]).toEqual([2, NaN, NaN, 4])
})

test('a column shared by two segments holds the extremes of both', () => {
  const spectrum = [createSegment(0.1, 0.1, [1, 9]), createSegment(0.5, 0.1, [4, 5])]
  const { minDb, maxDb } = computePixelColumns(spectrum, { minMHz: 0, maxMHz: 1 }, 1)
  expect([minDb[0], maxDb[0]]).toEqual([1, 9])
})

test('bins wider than a column are joined by a line that reaches each level', () => {
  const { maxDb } = computePixelColumns(
    [createSegment(0.5, 4, [0, 8, 0])],
    { minMHz: 0, maxMHz: 9 },
    9
  )
  expect(Array.from(maxDb, Math.round)).toEqual([0, 2, 4, 6, 8, 6, 4, 2, 0])
})
