import { generateHydrogenFrame } from '../../../dev/receiver/hydrogenFrames.js'
import { flattenPeakHold } from '../../../domain/spectrum/flattenPeakHold.js'
import { countBins } from '../../../domain/spectrum/grid.js'
import { createStoredSource } from '../../../domain/spectrum/storedSource.js'
import { createFrame, createSpikeFrame, getLevelAt } from '../../fixtures/frames.js'
import { recordFrames, repeatFrame, startRecorder } from '../../support/recordFrames.js'

const HYDROGEN_FRAMES = Array.from({ length: 20 }, (_, index) => generateHydrogenFrame(index))

test.each(['average', 'peakHold'])('the stored %s equals the live one', (view) => {
  const recorder = recordFrames(HYDROGEN_FRAMES)
  expect(createStoredSource(recorder.getSpectra()).getSpectrum(view)).toEqual(
    recorder.source.getSpectrum(view)
  )
})

test('the stored waterfall is within 0.005 dB of the live one', () => {
  const recorder = recordFrames(HYDROGEN_FRAMES)
  const liveRow = recorder.source.getWaterfall('session').getRow(7)
  const storedRow = createStoredSource(recorder.getSpectra()).getWaterfall('session').getRow(7)
  expect(
    Math.max(...storedRow.map((levelDb, index) => Math.abs(levelDb - liveRow[index])))
  ).toBeLessThan(0.00501)
})

test('the stored power series equals the live one', () => {
  const recorder = recordFrames(HYDROGEN_FRAMES)
  expect(createStoredSource(recorder.getSpectra()).getPowerSeries()).toEqual(
    recorder.source.getPowerSeries()
  )
})

test('gaps survive storage', () => {
  const recorder = recordFrames(repeatFrame(createFrame(), 3))
  recorder.addFrames([createFrame()], 10_000)
  const source = createStoredSource(recorder.getSpectra())
  expect(source.getWaterfall('session').getRow(5)[0]).toBeNaN()
  expect(source.getPowerSeries().powerDb[5]).toBeNaN()
})

describe('a spectrum of 65,536 bins over 40 MHz', () => {
  const stepMHz = 40 / 65_536
  const frame = createFrame({ stepMHz, binCount: 65_536, signals: [{ frequencyMHz: 1410 }] })
  const spectra = recordFrames([frame]).getSpectra()
  const [below, nearHydrogen, above] = spectra.peakHold

  test('keeps its resolution within 2 MHz of H I', () => {
    expect(nearHydrogen.stepMHz).toBe(stepMHz)
    expect(nearHydrogen.binCount * stepMHz).toBeCloseTo(4, 2)
  })

  test('is reduced to 16,384 points elsewhere', () => {
    expect(countBins([below, above])).toBeLessThanOrEqual(16_384)
    expect(countBins([below, above])).toBeGreaterThan(16_300)
  })

  test('stays open to the line search after a resume', () => {
    const resumed = startRecorder({}, { spectra })
    resumed.addFrames([frame])
    expect(resumed.getSpectra().average.filter(({ isBlended }) => isBlended)).toEqual([])
  })

  test('keeps a one-bin spike in the peak hold', () => {
    expect(getLevelAt(createStoredSource(spectra).getSpectrum('peakHold'), 1410)).toBe(-60)
  })
})

test('the waterfall and power series take under 400 KB when both are longest', () => {
  const recorder = startRecorder()
  const frame = createFrame({ stepMHz: 0.01, binCount: 4000 })
  const sizes = [2551, 1540].map((elapsedSeconds) => {
    recorder.addFrames(repeatFrame(frame, Math.floor(elapsedSeconds / 10)), 10_000)
    const { waterfall, powerSeries } = recorder.getSpectra()
    return [JSON.stringify(waterfall).length, JSON.stringify(powerSeries).length]
  })
  expect(sizes[0][0] + sizes[1][1]).toBeLessThan(400_000)
})

test('a recorder resumed from the stored form continues the average', () => {
  const first = recordFrames(HYDROGEN_FRAMES.slice(0, 15))
  const resumed = startRecorder({}, { spectra: first.getSpectra(), startMs: first.getTime() })
  resumed.addFrames(HYDROGEN_FRAMES.slice(15))
  const expectedDb = getLevelAt(recordFrames(HYDROGEN_FRAMES).source.getSpectrum('average'), 1420.4)
  expect(getLevelAt(resumed.source.getSpectrum('average'), 1420.4)).toBeCloseTo(expectedDb, 4)
  expect(resumed.source.getWaterfall('session').rowCount).toBe(20)
})

test('a resumed recorder does not count a steady carrier again', () => {
  const resumed = startRecorder(
    { anomalyCount: 1 },
    { spectra: recordFrames([createSpikeFrame()]).getSpectra() }
  )
  resumed.addFrames([createSpikeFrame()])
  expect(resumed.getCounters().anomalyCount).toBe(1)
})

test('flattenPeakHold gives null for frequencies between two tunings', () => {
  const frames = [1400, 1404].map((startMHz) => ({ startMHz, stepMHz: 1, powerDb: [-90.1, -80] }))
  expect(flattenPeakHold(recordFrames(frames).getSpectra())).toEqual({
    peakHold: [-90.1, -80, null, null, -90.1, -80],
    peakHoldStartMHz: 1400,
    peakHoldStepMHz: 1,
  })
})

test('the sparkline has its highest digit at the spike', () => {
  expect(recordFrames([createSpikeFrame(1420.4)]).createSparkline()).toBe(
    `${'0'.repeat(16)}z${'0'.repeat(15)}`
  )
})
