import { createFrame, createSpikeFrame } from '../../fixtures/frames.js'
import { recordFrames, repeatFrame } from '../../support/recordFrames.js'

const FLAT_FRAME = createFrame()
const countAnomalies = (frames) => recordFrames(frames).getCounters().anomalyCount
const findThresholdCandidates = (frames, fields) =>
  recordFrames(frames, fields)
    .getCandidates()
    .filter(({ method }) => method === 'threshold')
const createRunFrame = (frequencyMHz, binCount) =>
  createFrame({ signals: [{ frequencyMHz, binCount }] })

describe('anomalyCount', () => {
  test.each([
    ['a steady carrier', repeatFrame(createSpikeFrame(), 5), 1],
    ['a carrier that drops and returns', [createSpikeFrame(), FLAT_FRAME, createSpikeFrame()], 2],
    ['a run of adjacent bins', [createRunFrame(1410, 5)], 1],
    [
      'a run that drifts while overlapping',
      [createRunFrame(1410, 3), createRunFrame(1410.1, 3)],
      1,
    ],
    ['a spike that moves to the next bin', [createSpikeFrame(1410), createSpikeFrame(1410.05)], 2],
    [
      'a level exactly at the threshold',
      [createFrame({ floorDb: -90.1, signals: [{ frequencyMHz: 1410, levelDb: -84.1 }] })],
      1,
    ],
    ['a level just under the threshold', [createSpikeFrame(1410, -84.01)], 0],
    [
      'a spike outside the span',
      [createFrame({ startMHz: 1390, signals: [{ frequencyMHz: 1395 }] })],
      0,
    ],
  ])('for %s', (_, frames, expectedCount) => {
    expect(countAnomalies(frames)).toBe(expectedCount)
  })

  test('counts a carrier once across a retune', () => {
    const retunedFrame = createFrame({
      startMHz: 1410.01,
      stepMHz: 0.02,
      signals: [{ frequencyMHz: 1420.4 }],
    })
    expect(countAnomalies([createSpikeFrame(), retunedFrame, createSpikeFrame()])).toBe(1)
  })

  test('counts a carrier once while the grid drifts past it', () => {
    const frames = Array.from({ length: 20 }, (_, index) =>
      createFrame({ startMHz: 1400 + 0.007 * index, signals: [{ frequencyMHz: 1410 }] })
    )
    expect(countAnomalies(frames)).toBe(1)
  })

  test('counts a carrier once in a sweep sent as one frame for each hop', () => {
    const hops = [1400, 1410, 1420].map((startMHz) =>
      createFrame({ startMHz, binCount: 200, signals: [{ frequencyMHz: startMHz + 5 }] })
    )
    expect(countAnomalies([...hops, ...hops, ...hops])).toBe(3)
  })
})

describe('readouts', () => {
  test('the peak is the highest bin of all frames, inside the span', () => {
    const outsideFrame = createFrame({
      startMHz: 1390,
      signals: [{ frequencyMHz: 1399.95, levelDb: -10 }],
    })
    const recorder = recordFrames([
      createSpikeFrame(1410, -50),
      outsideFrame,
      createSpikeFrame(1430, -70),
    ])
    expect(recorder.getCounters()).toMatchObject({ peakMHz: 1410, peakDb: -50 })
  })

  test('signal strength is the mean linear power, and the baseline is the median', () => {
    const levels = recordFrames([
      { startMHz: 1410, stepMHz: 1, powerDb: [0, 0, 10] },
    ]).getFrameLevels()
    expect(levels.signalDb).toBeCloseTo(10 * Math.log10(4), 9)
    expect(levels.baselineDb).toBe(0)
  })
})

describe('threshold candidates', () => {
  test('hits count frames, and the values follow the strongest hit', () => {
    const frames = [
      createSpikeFrame(1420.4, -70),
      createSpikeFrame(1420.6, -60),
      FLAT_FRAME,
      createSpikeFrame(1420.2, -80),
    ]
    expect(findThresholdCandidates(frames)).toMatchObject([
      {
        lineName: 'H I',
        hits: 3,
        observedMHz: 1420.6,
        strengthDb: 30,
        firstUT: '2026-07-01T12:00:01.000Z',
      },
    ])
  })

  test.each([
    [1419.9, 0],
    [1419.95, 1],
    [1420.9, 1],
    [1420.95, 0],
  ])('a spike at %d MHz gives %d', (frequencyMHz, expectedCount) => {
    expect(findThresholdCandidates([createSpikeFrame(frequencyMHz)])).toHaveLength(expectedCount)
  })

  test('an excursion that reaches the window but peaks outside it gives none', () => {
    const signals = [{ frequencyMHz: 1420.8, binCount: 10, levelDb: -70 }, { frequencyMHz: 1421.1 }]
    expect(findThresholdCandidates([createFrame({ signals })])).toEqual([])
  })

  test.each([
    [0.01, 3, { likelyInterference: true, isWidthUnresolved: false }],
    [0.01, 4, { likelyInterference: false, isWidthUnresolved: false }],
    [0.05, 1, { likelyInterference: false, isWidthUnresolved: true }],
    [0.05, 3, { likelyInterference: false, isWidthUnresolved: false }],
  ])('at %d MHz a bin, a width of %d bins gives %j', (stepMHz, binCount, expectedFlags) => {
    const frame = createFrame({
      startMHz: 1418,
      stepMHz,
      signals: [{ frequencyMHz: 1420.4, binCount }],
    })
    expect(findThresholdCandidates([frame])).toMatchObject([expectedFlags])
  })

  test.each([
    ['reaches into the span', 1400],
    ['lies wholly outside the span', 1600],
  ])('OH 1612 is flagged on a frame that %s, without changing the counters', (_, startMHz) => {
    const recorder = recordFrames([
      createFrame({ startMHz, binCount: 6000, signals: [{ frequencyMHz: 1612.25 }] }),
    ])
    expect(recorder.getCandidates()).toMatchObject([
      { lineName: 'OH', observedMHz: 1612.25, isOutsideSpan: true },
    ])
    expect(recorder.getCounters().anomalyCount).toBe(0)
    expect(recorder.getCounters().peakDb).not.toBe(-60)
  })

  test('the OH main lines are ignored', () => {
    const signals = [{ frequencyMHz: 1665.4 }, { frequencyMHz: 1667.35 }]
    expect(
      findThresholdCandidates([createFrame({ startMHz: 1600, binCount: 2000, signals })])
    ).toEqual([])
  })
})
