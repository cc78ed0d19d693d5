import { mean, range } from 'd3-array'

import { createRandom, evaluateGaussian } from '../../../../dev/receiver/signalModel.js'
import {
  createColorTable,
  MAX_COLOR_INDEX,
  VIRIDIS_COLORS,
} from '../../../../domain/spectrum/display/colorMap.js'
import { findBin } from '../../../../domain/spectrum/display/cursor.js'
import { computeWaterfallPixels } from '../../../../domain/spectrum/display/waterfallPixels.js'
import {
  convertRowToSpectrum,
  groupRows,
} from '../../../../domain/spectrum/display/waterfallRows.js'
import {
  createWaterfallView,
  getRowSpectrum,
  reduceReferenceToColumns,
} from '../../../../domain/spectrum/display/waterfallView.js'
import { createWaterfall } from '../../../../domain/spectrum/signalHistory.js'

const HYDROGEN_RANGE = [1419.2, 1421.6]
const COLUMN_COUNT = 240
const ROW_COUNT = 60
// With this table a pixel's value is its colour index.
const IDENTITY_TABLE = Uint32Array.from(range(MAX_COLOR_INDEX + 1))
const DARK = 0.25
const BRIGHT = 0.6

/** Rows of 1 s from time 0, with `getLevelDb(frequencyMHz, rowIndex)` plus noise. */
function createTestWaterfall(getLevelDb, options = {}) {
  const { bandMHz = HYDROGEN_RANGE, rowCount = ROW_COUNT, noiseDb = 0.04 } = options
  const random = createRandom(1)
  const stepMHz = (bandMHz[1] - bandMHz[0]) / COLUMN_COUNT
  const columnEdgesMHz = Float64Array.from(range(COLUMN_COUNT + 1), (i) => bandMHz[0] + i * stepMHz)
  const rows = range(rowCount).map((rowIndex) =>
    Float32Array.from(
      columnEdgesMHz.subarray(1),
      (edgeMHz) => getLevelDb(edgeMHz - stepMHz / 2, rowIndex) + noiseDb * random.getNormal()
    )
  )
  const layout = { columnEdgesMHz, startMs: 0, rowDurationMs: 1000, rowCount, revision: 1 }
  return createWaterfall(layout, (rowIndex) => rows[rowIndex])
}

function createView(waterfall, options) {
  return createWaterfallView(waterfall, { presetKind: 'hydrogen', masks: [], ...options })
}

/** The mean brightness, from 0 to 1, at `frequencyMHz` in `rowIndexes`. */
function getBrightness(view, frequencyMHz, rowIndexes = range(ROW_COUNT)) {
  const viewport = [frequencyMHz - 1e-4, frequencyMHz + 1e-4]
  const pixels = computeWaterfallPixels({ ...view, colorTable: IDENTITY_TABLE, viewport, width: 1 })
  return mean(rowIndexes, (rowIndex) => pixels[pixels.length - 1 - rowIndex]) / MAX_COLOR_INDEX
}

const getPassbandDb = (frequencyMHz) => {
  const position = (frequencyMHz - 1420.4) / 1.2
  return -88 + 0.3 * position - 1.5 * position ** 2 - 5 * position ** 12
}
const getRippleDb = (frequencyMHz) => 0.3 * Math.cos((2 * Math.PI * (frequencyMHz - 1420.4)) / 0.7)
const getLineDb = (frequencyMHz) => 0.5 * evaluateGaussian(frequencyMHz - 1420.5, 0.12)
const getSkyDb = (frequencyMHz) => getPassbandDb(frequencyMHz) + getLineDb(frequencyMHz)

describe('line scaling', () => {
  test('a steady 0.5 dB line stands out from a curved passband without a reference', () => {
    const view = createView(createTestWaterfall(getSkyDb))
    expect(getBrightness(view, 1420.5)).toBeGreaterThan(BRIGHT)
    for (const frequencyMHz of [1419.5, 1420, 1420.2, 1420.8, 1421.3]) {
      expect(getBrightness(view, frequencyMHz)).toBeLessThan(DARK)
    }
  })

  test('a reference removes passband ripple and keeps the line', () => {
    const waterfall = createTestWaterfall((f) => getSkyDb(f) + getRippleDb(f))
    const powerDb = Float32Array.from(
      range(1419, 1422, 0.002),
      (f) => getPassbandDb(f) + getRippleDb(f) + 2
    )
    const reference = [{ startMHz: 1419, stepMHz: 0.002, powerDb }]
    const referenceDb = reduceReferenceToColumns(reference, waterfall.columnEdgesMHz)
    const view = createView(waterfall, { referenceDb })
    expect(getBrightness(view, 1420.5)).toBeGreaterThan(BRIGHT)
    expect(getBrightness(view, 1420.33)).toBeLessThan(DARK)
  })

  test('ripple at H I stays dark when the line search found no line', () => {
    const waterfall = createTestWaterfall((f) => getPassbandDb(f) + getRippleDb(f))
    const view = createView(waterfall, { lineSearchStatus: 'none' })
    expect(getBrightness(view, 1420.4)).toBeLessThan(DARK)
  })

  test('a gain step of 2 dB does not brighten the rows after it', () => {
    const view = createView(createTestWaterfall((f, row) => getSkyDb(f) + (row >= 30 ? 2 : 0)))
    expect(getBrightness(view, 1420, range(30, 60))).toBeLessThan(DARK)
  })

  test('masked interferers do not dim the line', () => {
    const masks = [1420, 1420.1, 1420.2].map((centerMHz) => ({ centerMHz, widthMHz: 0.03 }))
    const isInterferer = (f) => masks.some(({ centerMHz }) => Math.abs(f - centerMHz) < 0.01)
    const waterfall = createTestWaterfall((f) => getSkyDb(f) + (isInterferer(f) ? 12 : 0))
    expect(getBrightness(createView(waterfall, { masks }), 1420.5)).toBeGreaterThan(BRIGHT)
  })

  test('getRowSpectrum gives the line of the row at that time', () => {
    const view = createView(
      createTestWaterfall((f, row) => getPassbandDb(f) + (row < 30 ? 2 * getLineDb(f) : 0))
    )
    expect(findBin(getRowSpectrum(view, 10_200).spectrum, 1420.5).levelDb).toBeGreaterThan(0.8)
    expect(findBin(getRowSpectrum(view, 50_200).spectrum, 1420.5).levelDb).toBeLessThan(0.2)
  })

  test.each([1410, 1430])(
    'reduceReferenceToColumns is null for a reference at %i MHz',
    (startMHz) => {
      const reference = [{ startMHz, stepMHz: 0.01, powerDb: new Float32Array(100) }]
      expect(reduceReferenceToColumns(reference, Float64Array.of(1420, 1421, 1422))).toBeNull()
    }
  )

  test('reduceReferenceToColumns leaves out the bins below the first column', () => {
    const powerDb = Float32Array.of(30, 30, 0, 0, 10, 10, 30)
    const reference = [{ startMHz: 1419.25, stepMHz: 0.5, powerDb }]
    const referenceDb = reduceReferenceToColumns(reference, Float64Array.of(1420, 1421, 1422))
    expect([...referenceDb].map(Math.round)).toEqual([0, 10])
  })
})

describe('burst scaling', () => {
  const solarOptions = { bandMHz: [100, 1500], noiseDb: 0.3 }
  const getQuietDb = (frequencyMHz) => -60 - frequencyMHz / 100 + (frequencyMHz % 200 < 12 ? 20 : 0)
  const createSolarView = (burstRows) =>
    createView(
      createTestWaterfall(
        (f, row) => getQuietDb(f) + (burstRows.includes(row) ? 3 : 0),
        solarOptions
      ),
      { presetKind: 'solar' }
    )

  test('a broadband 3 dB burst stands out', () => {
    const view = createSolarView(range(20, 25))
    expect(getBrightness(view, 700, range(20, 25))).toBeGreaterThan(BRIGHT)
    expect(getBrightness(view, 700, range(30, 60))).toBeLessThan(DARK)
  })

  test('a steady 20 dB carrier stays dark', () => {
    expect(getBrightness(createSolarView([]), 406)).toBeLessThan(DARK)
  })

  test('a burst that fills two thirds of the rows is not taken for the background', () => {
    expect(getBrightness(createSolarView(range(10, 50)), 700, range(10, 50))).toBeGreaterThan(
      BRIGHT
    )
  })
})

describe('computeWaterfallPixels', () => {
  const getPixels = (view, viewport, width) =>
    computeWaterfallPixels({ ...view, colorTable: IDENTITY_TABLE, viewport, width })

  test('a one-column carrier stays bright when 20 columns share a pixel', () => {
    const view = createView(createTestWaterfall((f) => (Math.abs(f - 1419.505) < 0.004 ? 5 : 0)))
    expect(getPixels(view, HYDROGEN_RANGE, 12)[1]).toBe(MAX_COLOR_INDEX)
  })

  test('frequencies that the receiver did not cover are transparent', () => {
    const pixels = getPixels(createView(createTestWaterfall(getSkyDb)), [1400, 1440], 40)
    const coveredPixels = range(40).filter((index) => pixels[index] !== 0)
    expect(coveredPixels).toEqual([19, 20, 21])
  })

  test('a row without frames is transparent', () => {
    const view = createView(createTestWaterfall((f, row) => (row === 7 ? NaN : getSkyDb(f))))
    expect(getBrightness(view, 1420.5, [7])).toBe(0)
  })

  test.each(['hydrogen', 'solar'])('a %s waterfall of only gaps is transparent', (presetKind) => {
    const view = createView(
      createTestWaterfall(() => NaN),
      { presetKind }
    )
    expect(getBrightness(view, 1420.5)).toBe(0)
  })

  test.each(['hydrogen', 'solar'])('one noiseless %s row is dark but not a gap', (presetKind) => {
    const view = createView(
      createTestWaterfall(() => -90, { rowCount: 1, noiseDb: 0 }),
      { presetKind }
    )
    expect(getBrightness(view, 1420.5, [0])).toBeCloseTo(0.12, 1)
  })
})

describe('rows', () => {
  const waterfall = createTestWaterfall((_, rowIndex) => rowIndex, { rowCount: 9, noiseDb: 0 })
  const getFirstColumn = ({ rowCount, getRow }) => range(rowCount).map((index) => getRow(index)[0])

  test('groupRows averages adjacent rows', () => {
    const grouped = groupRows(waterfall, 3)
    expect(getFirstColumn(grouped)).toEqual([1, 4, 7])
    expect(grouped.rowDurationMs).toBe(3000)
  })

  test('groupRows keeps its groups when the waterfall scrolls by one row', () => {
    const getRow = (index) => waterfall.getRow(index + 1)
    const grouped = groupRows({ ...waterfall, startMs: 1000, rowCount: 8, getRow }, 3)
    expect(getFirstColumn(grouped)).toEqual([1.5, 4, 7])
  })

  test('convertRowToSpectrum makes one segment for each column width', () => {
    const spectrum = convertRowToSpectrum(Float32Array.of(1, 2, 3, 4), [0, 2, 4, 5, 6])
    expect(spectrum).toEqual([
      { startMHz: 1, stepMHz: 2, powerDb: Float32Array.of(1, 2) },
      { startMHz: 4.5, stepMHz: 1, powerDb: Float32Array.of(3, 4) },
    ])
  })
})

test('createColorTable runs from a transparent gap through the first colour to the last', () => {
  const bytes = new Uint8Array(createColorTable(VIRIDIS_COLORS).buffer)
  expect([...bytes.subarray(0, 8)]).toEqual([0, 0, 0, 0, 0x44, 0x01, 0x54, 255])
  expect([...bytes.subarray(-4)]).toEqual([0xfd, 0xe7, 0x25, 255])
})
