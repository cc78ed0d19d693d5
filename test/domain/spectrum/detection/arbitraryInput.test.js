import * as fc from 'fast-check'

import { createBurstDetector } from '../../../../domain/spectrum/detection/burstDetector.js'
import { detectHydrogenLine } from '../../../../domain/spectrum/detection/hydrogenLine.js'
import { createAverage, createGaussianShape } from '../../../fixtures/syntheticSignals.js'

const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true })
const isEveryValueFinite = (record) => Object.values(record).every(Number.isFinite)

const blockArbitrary = fc
  .tuple(
    fc.constantFrom(NaN, Infinity, -Infinity, 300, -300, 1),
    createNumberArbitrary(1419.4, 1421.4),
    fc.constantFrom(0.003, 0.05, 0.3, 1)
  )
  .map(([levelDb, minMHz, widthMHz]) => (frequencyMHz) => {
    return frequencyMHz > minMHz && frequencyMHz < minMHz + widthMHz ? levelDb : 0
  })
const lineArbitrary = fc
  .record({
    heightDb: fc.constantFrom(-1, 0.3, 2),
    center: createNumberArbitrary(1419.8, 1421),
    width: fc.constantFrom(0.05, 0.15, 0.4),
  })
  .map(createGaussianShape)
const averageArbitrary = fc
  .record({
    centerMHz: createNumberArbitrary(1419, 1422),
    bandMHz: fc.constantFrom(1e-6, 0.8, 2.4, 6),
    binCount: fc.constantFrom(1, 2, 100, 512),
    noiseDb: fc.constantFrom(0, 0.02, 5),
    shapes: fc.array(fc.oneof(blockArbitrary, lineArbitrary), { maxLength: 4 }),
  })
  .map(createAverage)

test('detectHydrogenLine returns only finite values for any average and reference', async () => {
  const property = fc.property(
    averageArbitrary,
    fc.option(averageArbitrary),
    (average, reference) => {
      const { line = {} } = detectHydrogenLine({ average, reference, masks: [] })
      expect(isEveryValueFinite(line)).toBe(true)
    }
  )
  await fc.assert(property, { seed: 21, numRuns: 300 })
})

const frameRunArbitrary = fc.record({
  startMHz: fc.constantFrom(100, 100, 100, 164, 1420),
  binCount: fc.constantFrom(1, 2, 64, 64, 64),
  levelDb: fc.constantFrom(-90, -90, -87, -70, 0),
  intervalMs: fc.constantFrom(0, 20, 1000, 1000, 30_000, 500_000, -5000),
  frameCount: fc.integer({ min: 1, max: 12 }),
})

test('every burst has finite ordered limits and is closed, for any frames and clock', async () => {
  const property = fc.property(fc.array(frameRunArbitrary, { minLength: 30 }), (frameRuns) => {
    const detector = createBurstDetector({ masks: [{ centerMHz: 100, widthMHz: 0.03 }] })
    let timeMs = 1e9
    const changes = frameRuns.flatMap(({ startMHz, binCount, levelDb, intervalMs, frameCount }) => {
      const powerDb = new Float64Array(binCount).fill(levelDb)
      const frame = { startMHz, stepMHz: 1, binCount, powerDb }
      return Array.from({ length: frameCount }, () =>
        detector.addFrame(frame, (timeMs += intervalMs))
      ).flat()
    })
    const openIds = new Set()
    for (const { type, burst } of [...changes, ...detector.finishBursts(timeMs)]) {
      expect(openIds.has(burst.id)).toBe(type !== 'start')
      expect(isEveryValueFinite(burst)).toBe(true)
      expect(burst.endMs).toBeGreaterThanOrEqual(burst.startMs)
      if (type === 'start') openIds.add(burst.id)
      else if (type !== 'update') openIds.delete(burst.id)
    }
    expect(openIds.size).toBe(0)
  })
  await fc.assert(property, { seed: 21, numRuns: 100 })
})
