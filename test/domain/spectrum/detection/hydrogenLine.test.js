import { range } from 'd3-array'

import { detectHydrogenLine } from '../../../../domain/spectrum/detection/hydrogenLine.js'
import {
  createAverage,
  createGaussianShape,
  createRtlSdrPassband,
} from '../../../fixtures/syntheticSignals.js'

const LINE_MHZ = 1420.52
const createLine = (heightDb = 0.5, width = 0.12, center = LINE_MHZ) =>
  createGaussianShape({ heightDb, center, width })
const createBlock = (heightDb, minMHz, maxMHz) => (frequencyMHz) =>
  frequencyMHz >= minMHz && frequencyMHz < maxMHz ? heightDb : 0
const createCurvature = (frequencyMHz) => -1.5 * (frequencyMHz - 1420.2) ** 2

const detectLine = (average, options) =>
  detectHydrogenLine({ average, reference: null, masks: [], ...options })

function expectLineAt(result, expectedMHz = LINE_MHZ) {
  expect(result.status).toBe('found')
  expect(Math.abs(result.line.observedMHz - expectedMHz)).toBeLessThan(0.025)
}

describe('detectHydrogenLine finds a line', () => {
  test('and measures its height, width and half-maximum range', () => {
    const { line } = detectLine(createAverage({ shapes: [createLine(1, 0.15), createCurvature] }))
    expect(line.observedMHz).toBeCloseTo(LINE_MHZ, 1)
    expect(line.strengthDb).toBeCloseTo(1, 1)
    expect(Math.abs(line.widthKHz - 150)).toBeLessThan(10)
    expect((line.minMHz + line.maxMHz) / 2).toBeCloseTo(LINE_MHZ, 2)
  })

  test('with a significance that grows as the noise falls', () => {
    const [noisySigma, quietSigma] = [0.12, 0.03].map(
      (noiseDb) =>
        detectLine(createAverage({ noiseDb, shapes: [createLine()] })).line.significanceSigma
    )
    expect(quietSigma / noisySigma).toBeGreaterThan(3)
  })

  test.each([0.05, 0.1, 0.2, 0.35])('that is %d MHz wide', (widthMHz) => {
    expectLineAt(detectLine(createAverage({ shapes: [createLine(1, widthMHz)] })))
  })

  test.each([
    { binCount: 100, bandMHz: 2.4 },
    { binCount: 65_536, bandMHz: 2.4, noiseDb: 0.5 },
    { binCount: 512, bandMHz: 1.024 },
    { binCount: 4096, bandMHz: 40 },
    { binCount: 4096, bandMHz: 10, centerMHz: 1416.5 },
    { binCount: 1024, noiseDb: 0 },
  ])('in an average with %j', (grid) => {
    expectLineAt(detectLine(createAverage({ ...grid, shapes: [createLine()] })))
  })

  test.each([1420, 1420.2, 1420.406, 1420.8])(
    'on an RTL-SDR passband tuned to %d MHz, without a reference',
    (centerMHz) => {
      const shapes = [createLine(0.4, 0.1), createRtlSdrPassband({ centerMHz })]
      expectLineAt(detectLine(createAverage({ centerMHz, shapes })))
    }
  )

  test('as wide as the ripple, with a reference at another gain and bin width', () => {
    const passband = createRtlSdrPassband({ centerMHz: 1420.406 })
    const average = createAverage({ noiseDb: 0.01, shapes: [createLine(0.4, 0.3), passband] })
    const reference = createAverage({
      binCount: 400,
      noiseDb: 0.005,
      seed: 2,
      shapes: [passband, () => 7],
    })
    expectLineAt(detectLine(average, { reference }))
  })

  test('of 1.3 dB that is as wide as the ripple, without a reference', () => {
    const shapes = [createLine(1.3, 0.3), createRtlSdrPassband({ centerMHz: 1420.406 })]
    expectLineAt(detectLine(createAverage({ shapes })))
  })

  test('when the reference covers other frequencies', () => {
    const reference = createAverage({ centerMHz: 610 })
    expectLineAt(detectLine(createAverage({ shapes: [createLine()] }), { reference }))
  })

  test('beside a stronger spike at 1420.000 MHz', () => {
    expectLineAt(detectLine(createAverage({ shapes: [createLine(), createLine(17, 0.006, 1420)] })))
  })

  test('with a DC spike on its peak', () => {
    const shapes = [createLine(0.5, 0.15), createLine(10, 0.004)]
    expectLineAt(detectLine(createAverage({ centerMHz: LINE_MHZ, shapes })))
  })

  test('across the seam of two hops', () => {
    const average = [1419.5, 1421.5].flatMap((centerMHz, seed) =>
      createAverage({ centerMHz, bandMHz: 2, seed, shapes: [createLine()] })
    )
    expectLineAt(detectLine(average))
  })

  test('beside a gap', () => {
    const shapes = [createLine(), createBlock(NaN, 1420.05, 1420.2)]
    expectLineAt(detectLine(createAverage({ shapes })))
  })

  test.each([
    ['one mask on its peak', [{ centerMHz: LINE_MHZ, widthMHz: 0.03 }]],
    ['a stored mask that is too wide', [{ centerMHz: LINE_MHZ, widthMHz: 1 }]],
    [
      'stored masks side by side',
      range(-5, 6).map((index) => ({ centerMHz: LINE_MHZ + 0.03 * index, widthMHz: 0.03 })),
    ],
  ])('under %s', (_, masks) => {
    expectLineAt(detectLine(createAverage({ shapes: [createLine(0.5, 0.06)] }), { masks }))
  })
})

describe('detectHydrogenLine finds no line', () => {
  test('in 1,000 averages of noise', () => {
    const seedsWithLine = range(1000).filter((seed) => {
      const average = createAverage({
        seed,
        binCount: [128, 256, 512][seed % 3],
        noiseDb: [0.02, 0.1, 0.5, 2][seed % 4],
        bandMHz: [1.5, 2, 2.4, 2.4, 3][seed % 5],
        shapes: [createCurvature],
      })
      return detectLine(average).status !== 'none'
    })
    expect(seedsWithLine).toEqual([])
  })

  test.each([1.024, 1.8, 2.048, 2.4, 3.2])('in RTL-SDR ripple at %d MS/s', (bandMHz) => {
    const centersWithLine = range(1420, 1420.85, 0.1).filter((centerMHz) => {
      const shapes = [createRtlSdrPassband({ centerMHz, bandMHz })]
      return detectLine(createAverage({ centerMHz, bandMHz, shapes })).status === 'found'
    })
    expect(centersWithLine).toEqual([])
  })

  test.each([
    ['a spike at 1420.000 MHz', createLine(17, 0.006, 1420)],
    ['a 25 kHz signal', createLine(3, 0.025)],
    ['a transmitter with steep edges', createBlock(2, 1420.3, 1420.5)],
    ['a step between hops', createBlock(1.5, 1420.3, Infinity)],
    ['an absorption dip', createLine(-1, 0.1)],
    [
      'a DC spike with a 1/f pedestal',
      (mhz) => 10 * Math.log10(1 + 0.005 / Math.abs(mhz - 1420.4)),
    ],
    ['a feature 0.8 MHz from the rest frequency', createLine(1, 0.1, 1421.206)],
    ['a 20 dB feature', createLine(20, 0.2)],
    ['a 0.04 dB feature', createLine(0.04, 0.2)],
  ])('in %s', (_, shape) => {
    expect(detectLine(createAverage({ noiseDb: 0.01, shapes: [shape] }))).toEqual({
      status: 'none',
    })
  })

  test('in a flat average without noise', () => {
    expect(detectLine(createAverage({ noiseDb: 0 }))).toEqual({ status: 'none' })
  })

  test('in a feature that the reference also has', () => {
    const [average, reference] = [1, 2].map((seed) =>
      createAverage({ seed, shapes: [createLine()] })
    )
    expect(detectLine(average, { reference })).toEqual({ status: 'none' })
  })
})

test.each([
  ['binsTooWide', { bandMHz: 40, binCount: 800 }],
  ['bandTooNarrow', { bandMHz: 0.25 }],
  ['bandTooNarrow', { centerMHz: 1418.9 }],
  ['bandTooNarrow', { shapes: [() => NaN] }],
  ['notCovered', { centerMHz: 1410 }],
])('detectHydrogenLine returns %s for %j', (status, options) => {
  expect(detectLine(createAverage(options))).toEqual({ status })
})
