import { deviation, max } from 'd3-array'

import { createRandom, evaluateGaussian } from '../../../../dev/receiver/signalModel.js'
import { sortCandidates } from '../../../../domain/spectrum/display/candidateOrder.js'
import { findBin, snapToPeak } from '../../../../domain/spectrum/display/cursor.js'
import { subtractReference } from '../../../../domain/spectrum/display/referenceSubtraction.js'
import { smoothSpectrum } from '../../../../domain/spectrum/display/smoothing.js'
import { createSpectrumView } from '../../../../domain/spectrum/display/spectrumView.js'
import {
  computeSpectrumTrace,
  measureSpectrumTrace,
} from '../../../../domain/spectrum/display/traceColumns.js'

const STEP_MHZ = 0.0025
const VIEWPORT = [1419.2, 1421.6]

function createSpectrum(
  getLevelDb,
  { startMHz = 1419.2, stepMHz = STEP_MHZ, binCount = 960 } = {}
) {
  const powerDb = Float32Array.from({ length: binCount }, (_, index) =>
    getLevelDb(startMHz + index * stepMHz)
  )
  return [{ startMHz, stepMHz, powerDb }]
}

const getPassbandDb = (frequencyMHz) => -88 - 4 * (frequencyMHz - 1420.4) ** 2
const getLineDb = (frequencyMHz) => 0.5 * evaluateGaussian(frequencyMHz - 1420.5, 0.1)
const getSpikeDb = (frequencyMHz) => (Math.abs(frequencyMHz - 1420) < STEP_MHZ / 2 ? 15 : 0)
const getLevelAt = (spectrum, frequencyMHz) => findBin(spectrum, frequencyMHz)?.levelDb

describe('subtractReference', () => {
  const sky = createSpectrum(
    (frequencyMHz) => getPassbandDb(frequencyMHz) + getLineDb(frequencyMHz)
  )
  const getGroundDb = (frequencyMHz) => getPassbandDb(frequencyMHz) + 3

  test('leaves the line on a floor at 0 dB, although the reference is 3 dB hotter', () => {
    const difference = subtractReference(sky, createSpectrum(getGroundDb))
    expect(getLevelAt(difference, 1420.5)).toBeCloseTo(0.5)
    expect(getLevelAt(difference, 1419.3)).toBeCloseTo(0)
  })

  test('matches bins by frequency when the reference has another grid', () => {
    const reference = createSpectrum(getGroundDb, {
      startMHz: 1419,
      stepMHz: 0.001,
      binCount: 3000,
    })
    expect(getLevelAt(subtractReference(sky, reference), 1421.5)).toBeCloseTo(0, 1)
  })

  test('leaves a gap where the reference has no bin', () => {
    const difference = subtractReference(sky, createSpectrum(getGroundDb, { binCount: 700 }))
    expect(findBin(difference, 1421.5)).toBeNull()
  })

  test('is not applied when the reference covers other frequencies', () => {
    const reference = createSpectrum(() => -85, { startMHz: 1410 })
    expect(createSpectrumView(sky, { reference })).toMatchObject({
      spectrum: sky,
      isReferenced: false,
    })
  })
})

describe('smoothing', () => {
  test('keeps the height and frequency of a line', () => {
    const smoothed = smoothSpectrum(createSpectrum(getLineDb), 9 * STEP_MHZ)
    expect(getLevelAt(smoothed, 1420.5)).toBeCloseTo(0.5, 1)
    expect(Math.abs(snapToPeak(smoothed, 1420.48, 0.1) - 1420.5)).toBeLessThan(2 * STEP_MHZ)
  })

  test('removes a one-bin spike instead of widening it', () => {
    expect(max(smoothSpectrum(createSpectrum(getSpikeDb), 9 * STEP_MHZ)[0].powerDb)).toBe(0)
  })

  test('over 9 bins at least halves the noise', () => {
    const noise = createSpectrum(createRandom(1).getNormal)
    expect(deviation(smoothSpectrum(noise, 9 * STEP_MHZ)[0].powerDb)).toBeLessThan(0.5)
  })

  test('keeps a gap, and does not spread it', () => {
    const spectrum = createSpectrum((frequencyMHz) =>
      Math.abs(frequencyMHz - 1420) < 0.1 ? NaN : 1
    )
    const smoothed = smoothSpectrum(spectrum, 9 * STEP_MHZ)
    expect(findBin(smoothed, 1420)).toBeNull()
    expect(getLevelAt(smoothed, 1420.11)).toBe(1)
  })

  test('leaves a segment whose bins are as wide as the window unchanged', () => {
    const spectrum = createSpectrum(getLineDb, { stepMHz: 9 * STEP_MHZ })
    expect(smoothSpectrum(spectrum, 9 * STEP_MHZ)).toEqual(spectrum)
  })

  test('opens no gap between the hops of a sweep', () => {
    const hops = [1420, 1420.25].flatMap((startMHz) =>
      createSpectrum(() => 1, { startMHz, binCount: 100 })
    )
    const trace = computeSpectrumTrace(smoothSpectrum(hops, 9 * STEP_MHZ), [1420.2, 1420.3], 300)
    expect(trace.maxDb.some(Number.isNaN)).toBe(false)
  })

  test.each([
    [STEP_MHZ, 9],
    [0.05, 1],
  ])('defaults, for bins of %f MHz, to %i bins', (stepMHz, expectedBinCount) => {
    const spectrum = createSpectrum(() => 0, { stepMHz })
    const view = createSpectrumView(spectrum, { smoothingBinCount: null })
    expect(view.smoothingBinCount).toBe(expectedBinCount)
  })
})

describe('measureSpectrumTrace', () => {
  const measureExtent = (spectrum, masks = [], viewport = VIEWPORT) =>
    measureSpectrumTrace(computeSpectrumTrace(spectrum, viewport, 300), viewport, masks, 0)?.extent
  const spectrum = createSpectrum(
    (frequencyMHz) => getLineDb(frequencyMHz) + getSpikeDb(frequencyMHz)
  )
  const spikeMask = { centerMHz: 1420, widthMHz: 0.03 }

  test('includes a one-bin spike', () => {
    expect(measureExtent(spectrum)[1]).toBe(15)
  })

  test('leaves out a masked spike', () => {
    expect(measureExtent(spectrum, [spikeMask])[1]).toBeCloseTo(0.5)
  })

  test('measures a viewport that lies wholly inside a mask', () => {
    expect(measureExtent(spectrum, [spikeMask], [1419.99, 1420.01])[1]).toBe(15)
  })

  test('gives the skirts of the passband at most a third of the extent', () => {
    const withSkirts = createSpectrum((frequencyMHz) =>
      frequencyMHz > 1421.4 ? -10 : getLineDb(frequencyMHz)
    )
    expect(measureExtent(withSkirts)[0]).toBeCloseTo(-0.25)
  })

  test('returns nothing for a viewport without bins', () => {
    expect(measureExtent(spectrum, [], [1400, 1401])).toBeUndefined()
  })
})

describe('snapToPeak', () => {
  test('moves to a spike within the radius', () => {
    expect(snapToPeak(createSpectrum(getSpikeDb), 1420.04, 0.06)).toBeCloseTo(1420, 6)
  })

  test.each([
    ['a slope', getPassbandDb, 1419.6],
    ['a flat floor', () => -90, 1420],
    ['an uncovered frequency', getSpikeDb, 1405],
  ])('stays on %s', (_, getLevelDb, frequencyMHz) => {
    expect(snapToPeak(createSpectrum(getLevelDb), frequencyMHz, 0.06)).toBe(frequencyMHz)
  })
})

test('sortCandidates puts the integrated line first and likely interference last', () => {
  const threshold = { method: 'threshold', likelyInterference: false, isOutsideSpan: false }
  const expectedOrder = [
    { ...threshold, method: 'integrated' },
    threshold,
    { ...threshold, isOutsideSpan: true },
    { ...threshold, likelyInterference: true },
  ]
  expect(sortCandidates([...expectedOrder].reverse())).toEqual(expectedOrder)
})
