import { bisectRight } from 'd3-array'

import { createFrame } from '../../fixtures/frames.js'
import { recordFrames, repeatFrame, START_MS, startRecorder } from '../../support/recordFrames.js'

const FLAT_FRAME = createFrame({ stepMHz: 1, binCount: 41 })

function readColumn(waterfall, frequencyMHz) {
  const column = bisectRight(waterfall.columnEdgesMHz, frequencyMHz) - 1
  return Array.from(
    { length: waterfall.rowCount },
    (_, rowIndex) => waterfall.getRow(rowIndex)[column]
  )
}

const countGaps = (levelsDb) => [...levelsDb].filter(Number.isNaN).length

test('columns are 10 kHz wide near H I on a 10 MHz receiver', () => {
  const frame = createFrame({ startMHz: 1416, stepMHz: 10 / 4096, binCount: 4096 })
  const { columnEdgesMHz } = recordFrames([frame]).source.getWaterfall('session')
  const column = bisectRight(columnEdgesMHz, 1421.2)
  expect(columnEdgesMHz[column] - columnEdgesMHz[column - 1]).toBeCloseTo(0.01, 6)
})

test('a receiver that sends every 30 s leaves no gap rows', () => {
  const recorder = startRecorder()
  recorder.addFrames(repeatFrame(FLAT_FRAME, 5), 30_000)
  expect(readColumn(recorder.source.getWaterfall('recent'), 1420)).toEqual(new Array(121).fill(-90))
})

test('frames within one second are averaged in linear power', () => {
  const recorder = recordFrames([FLAT_FRAME])
  const loudFrame = createFrame({ stepMHz: 1, binCount: 41, floorDb: -80 })
  recorder.addFrames([loudFrame, FLAT_FRAME, FLAT_FRAME], 100)
  const expectedLevel = expect.closeTo(-90 + 10 * Math.log10(13 / 4), 4)
  expect(readColumn(recorder.source.getWaterfall('recent'), 1420)).toEqual([expectedLevel])
  expect([...recorder.source.getPowerSeries().powerDb]).toEqual([expectedLevel])
})

test('an outage is a gap in the waterfall and the power series', () => {
  const recorder = recordFrames(repeatFrame(FLAT_FRAME, 5))
  recorder.addFrames([FLAT_FRAME], 21_000)
  expect(countGaps(readColumn(recorder.source.getWaterfall('session'), 1420))).toBe(20)
  expect(countGaps(recorder.source.getPowerSeries().powerDb)).toBe(20)
})

test('a pause is a gap even for a slow receiver', () => {
  const recorder = startRecorder()
  recorder.addFrames(repeatFrame(FLAT_FRAME, 3), 30_000)
  recorder.pauseRecording(recorder.getTime())
  recorder.resumeRecording(recorder.getTime() + 20_000)
  recorder.addFrames([FLAT_FRAME], 30_000)
  expect(countGaps(recorder.source.getPowerSeries().powerDb)).toBe(20)
})

test('the recent waterfall keeps the last 8 minutes', () => {
  const recorder = recordFrames(repeatFrame(FLAT_FRAME, 1000))
  const { startMs, rowCount, rowDurationMs } = recorder.source.getWaterfall('recent')
  expect([rowCount * rowDurationMs, startMs]).toEqual([480_000, START_MS + 521_000])
})

test('the session waterfall coarsens and keeps each level at its time', () => {
  const loudFrame = createFrame({ stepMHz: 1, binCount: 41, floorDb: -80 })
  const waterfall = recordFrames([
    ...repeatFrame(FLAT_FRAME, 400),
    ...repeatFrame(loudFrame, 600),
  ]).source.getWaterfall('session')
  expect(waterfall.rowDurationMs).toBe(4000)
  expect(readColumn(waterfall, 1420)).toEqual([
    ...new Array(100).fill(-90),
    ...new Array(150).fill(-80),
  ])
})

test('a retune widens the waterfall and leaves earlier rows at their frequencies', () => {
  const frames = [
    createFrame({ startMHz: 1405, binCount: 100, floorDb: -70 }),
    createFrame({ startMHz: 1430, binCount: 100 }),
  ]
  const waterfall = recordFrames(frames).source.getWaterfall('session')
  expect(readColumn(waterfall, 1407)).toEqual([-70, NaN])
  expect(readColumn(waterfall, 1432)).toEqual([NaN, -90])
})

test('a coarse frame fills fine columns with its nearest bin', () => {
  const fineFrame = createFrame({ startMHz: 1419, stepMHz: 0.01, binCount: 300 })
  const coarseFrame = { startMHz: 1419, stepMHz: 1, powerDb: [-10, -20, -30, -40] }
  const waterfall = recordFrames([fineFrame, coarseFrame]).source.getWaterfall('session')
  const levelsDb = [1419.1, 1419.6, 1420.4, 1421.4, 1421.9].map(
    (frequencyMHz) => readColumn(waterfall, frequencyMHz)[1]
  )
  expect(levelsDb).toEqual([-10, -20, -20, -30, -40])
})

test('the power series of a sweep does not jump from hop to hop', () => {
  const hops = [
    createFrame({ binCount: 200, floorDb: -70 }),
    createFrame({ startMHz: 1410, binCount: 200 }),
  ]
  const { powerDb } = recordFrames([...hops, ...hops, ...hops]).source.getPowerSeries()
  expect(new Set(powerDb.subarray(1)).size).toBe(1)
})

test('after the clock is set backwards, new rows follow the existing ones', () => {
  const recorder = recordFrames(repeatFrame(FLAT_FRAME, 10))
  recorder.addFrames([FLAT_FRAME], -3_600_000)
  recorder.addFrames(repeatFrame(FLAT_FRAME, 10))
  const { startMs, stepMs, powerDb } = recorder.source.getPowerSeries()
  expect([...powerDb]).toEqual(new Array(20).fill(-90))
  expect(startMs + (powerDb.length - 1) * stepMs).toBe(recorder.getTime())
})
