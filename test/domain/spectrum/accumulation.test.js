import * as fc from 'fast-check'
import * as v from 'valibot'

import { countBins, getGridRange } from '../../../domain/spectrum/grid.js'
import {
  createIntegrator,
  MAX_TOTAL_BIN_COUNT,
  MAX_TUNING_COUNT,
} from '../../../domain/spectrum/integrator.js'
import { spectraSchema } from '../../../domain/spectrum/spectraSchema.js'
import { createFrame, createSpikeFrame, getLevelAt } from '../../fixtures/frames.js'
import { recordFrames, repeatFrame, startRecorder } from '../../support/recordFrames.js'

const createHop = (startMHz, floorDb = -90) => createFrame({ startMHz, binCount: 200, floorDb })

test('the average is taken in linear power', () => {
  const { source } = recordFrames([createFrame({ floorDb: -90 }), createFrame({ floorDb: -80 })])
  expect(getLevelAt(source.getSpectrum('average'), 1420)).toBeCloseTo(-90 + 10 * Math.log10(5.5), 4)
})

test('peak hold keeps the highest level of each bin', () => {
  const { source } = recordFrames([createSpikeFrame(1410, -50), createSpikeFrame(1430, -70)])
  const peakHold = source.getSpectrum('peakHold')
  expect([1410, 1420, 1430].map((frequencyMHz) => getLevelAt(peakHold, frequencyMHz))).toEqual([
    -50, -90, -70,
  ])
})

test('a retune accumulates by frequency', () => {
  const { source } = recordFrames([createHop(1410, -90), createHop(1415, -80)])
  const average = source.getSpectrum('average')
  expect(getLevelAt(average, 1412)).toBeCloseTo(-90, 4)
  expect(getLevelAt(average, 1417)).toBeCloseTo(-90 + 10 * Math.log10(5.5), 4)
  expect(getLevelAt(average, 1422)).toBeCloseTo(-80, 4)
})

test('a finer tuning keeps its resolution inside a coarser one', () => {
  const fineFrame = createFrame({
    startMHz: 1419,
    stepMHz: 0.001,
    binCount: 2000,
    signals: [{ frequencyMHz: 1420.004 }],
  })
  const peakHold = recordFrames([
    createFrame({ stepMHz: 1, binCount: 41 }),
    fineFrame,
  ]).source.getSpectrum('peakHold')
  expect(peakHold.map(({ stepMHz }) => stepMHz)).toEqual([1, 0.001, 1])
  expect(getLevelAt([peakHold[1]], 1420.004)).toBe(-60)
})

test('a frequency that no frame covered is a gap', () => {
  const recorder = recordFrames([createHop(1400), createHop(1430)])
  expect(getLevelAt(recorder.source.getSpectrum('average'), 1420)).toBeNaN()
  expect(recorder.getCounters().coveredRanges).toEqual([
    { minMHz: 1400, maxMHz: 1409.975 },
    { minMHz: 1429.975, maxMHz: 1439.975 },
  ])
})

test('the hops of a sweep build one live trace and one covered range', () => {
  const recorder = recordFrames([1400, 1420, 1410, 1430].map((startMHz) => createHop(startMHz)))
  expect(recorder.source.getSpectrum('live').map(({ startMHz }) => startMHz)).toEqual([
    1400, 1410, 1420, 1430,
  ])
  expect(recorder.getCounters().coveredRanges).toEqual([{ minMHz: 1400, maxMHz: 1439.975 }])
})

test('the live trace drops a tuning that the receiver has left', () => {
  const { source } = recordFrames([createHop(1400), ...repeatFrame(createHop(1430), 3)])
  expect(source.getSpectrum('live').map(({ startMHz }) => startMHz)).toEqual([1430])
})

test('integration time leaves out an outage', () => {
  const recorder = recordFrames(repeatFrame(createFrame(), 11))
  recorder.addFrames([createFrame()], 60_000)
  recorder.addFrames(repeatFrame(createFrame(), 5))
  expect(recorder.source.getIntegrationSeconds()).toBe(15)
})

test('integration time counts a sweep once, however many hops it has', () => {
  const recorder = startRecorder()
  for (let sweepIndex = 0; sweepIndex < 4; sweepIndex++) {
    recorder.addFrames([createHop(1400)], 10_000)
    recorder.addFrames([createHop(1410), createHop(1420)], 0)
  }
  expect(recorder.source.getIntegrationSeconds()).toBe(30)
})

test.each([
  ['many small grids', 5000, 4],
  ['large grids', 40, 65_536],
])(
  'memory stays bounded for %s that never repeat, and the peak survives',
  (_, frameCount, binCount) => {
    const integrator = createIntegrator()
    const powerDb = new Float64Array(binCount)
    for (let index = 0; index < frameCount; index++) {
      powerDb[1] = index === 0 ? 30 : 0
      const startMHz = 100 + (index * 1400) / frameCount
      const grid = { startMHz, stepMHz: 0.2 / binCount, binCount }
      integrator.addFrame({ ...grid, powerDb, passband: getGridRange(grid) }, 1000)
    }
    integrator.refreshMerged()
    expect(integrator.getTunings().length).toBeLessThanOrEqual(MAX_TUNING_COUNT)
    expect(countBins(integrator.getTunings())).toBeLessThanOrEqual(MAX_TOTAL_BIN_COUNT)
    expect(integrator.getPeakHold()[0].powerDb).toContain(30)
  }
)

test('any sequence of grids gives an ordered spectrum that keeps the peak and can be stored', async () => {
  const frameArbitrary = fc.record({
    startMHz: fc.double({ min: 1395, max: 1439, noNaN: true }),
    stepMHz: fc.constantFrom(1e-6, 0.001, 0.0024414, 0.05, 0.3, 1, 25, 1e6),
    powerDb: fc.array(fc.integer({ min: -300, max: 300 }), {
      minLength: 1,
      maxLength: 120,
      size: 'max',
    }),
  })
  await fc.assert(
    fc.property(fc.array(frameArbitrary, { minLength: 1, maxLength: 12 }), (frames) => {
      const recorder = recordFrames(frames, { presetKind: 'solar' })
      const { peakDb } = recorder.getCounters()
      if (peakDb === null) return
      const peakHold = recorder.source.getSpectrum('peakHold')
      const centersMHz = peakHold.flatMap(({ startMHz, stepMHz, powerDb }) =>
        Array.from(powerDb, (_, index) => startMHz + index * stepMHz)
      )
      expect(centersMHz).toEqual([...centersMHz].sort((first, second) => first - second))
      expect(Math.max(...peakHold.flatMap(({ powerDb }) => [...powerDb]))).toBeCloseTo(peakDb, 3)
      expect(v.safeParse(spectraSchema, recorder.getSpectra()).issues).toBeUndefined()
    }),
    { seed: 4, numRuns: 150 }
  )
})

test('a slow receiver whose grid drifts keeps its integration time', () => {
  const recorder = startRecorder()
  recorder.addFrames(
    [0, 1, 2, 3].map((index) => createFrame({ startMHz: 1400 + 0.02 * index })),
    10_000
  )
  expect(recorder.source.getIntegrationSeconds()).toBe(30)
})
