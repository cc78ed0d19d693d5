import { createBurstDetector } from '../../../../domain/spectrum/detection/burstDetector.js'
import { createGaussianShape, generateSweeps } from '../../../fixtures/syntheticSignals.js'

// Exceeds 2 dB for 28 s around `center`.
const createBurst = (center = 200) => createGaussianShape({ heightDb: 8, center, width: 20 })
const createStep = (heightDb, fromSeconds, toSeconds = Infinity) => {
  return (seconds) => (seconds >= fromSeconds && seconds < toSeconds ? heightDb : 0)
}
const limitToBand = (getExcessDb, minMHz, maxMHz) => (seconds, frequencyMHz) =>
  frequencyMHz >= minMHz && frequencyMHz < maxMHz ? getExcessDb(seconds) : 0
const addShapes = (first, second) => (seconds, frequencyMHz) =>
  first(seconds, frequencyMHz) + second(seconds, frequencyMHz)

function collectChanges(timedFrames, detector = createBurstDetector({ masks: [] })) {
  const changes = timedFrames.flatMap(({ frame, timeMs }) => detector.addFrame(frame, timeMs))
  return [...changes, ...detector.finishBursts(timedFrames.at(-1).timeMs)]
}

const selectBursts = (changes) =>
  changes.filter(({ type }) => type === 'end').map(({ burst }) => burst)

const detectChanges = (options) => collectChanges([...generateSweeps(options)])
const detectBursts = (options) => selectBursts(detectChanges(options))

function expectIntervals(bursts, expectedSeconds, toleranceSeconds = 3) {
  expect(bursts).toHaveLength(expectedSeconds.length)
  bursts.forEach(({ startMs, endMs }, index) => {
    const [startSeconds, endSeconds] = expectedSeconds[index]
    expect(Math.abs(startMs / 1000 - startSeconds)).toBeLessThanOrEqual(toleranceSeconds)
    expect(Math.abs(endMs / 1000 - endSeconds)).toBeLessThanOrEqual(toleranceSeconds)
  })
}

describe('a burst', () => {
  test('has its frequency range and strength', () => {
    const [burst] = detectBursts({ getExcessDb: limitToBand(createBurst(), 200, 400) })
    expect(burst.minMHz).toBeCloseTo(200, -1)
    expect(burst.maxMHz).toBeCloseTo(400, -1)
    expect(burst.strengthDb).toBeCloseTo(8, 0)
  })

  test('is found when startMHz never repeats exactly', () => {
    const timedFrames = [...generateSweeps({ getExcessDb: createBurst() })]
    timedFrames.forEach(({ frame }, index) => (frame.startMHz += index * 1e-6))
    expectIntervals(selectBursts(collectChanges(timedFrames)), [[186, 214]])
  })

  test('is reported as a start, updates and an end', () => {
    const types = detectChanges({ getExcessDb: createBurst() }).map(({ type }) => type)
    expect(types.join(' ')).toMatch(/^start( update)+ end$/)
  })

  test.each([
    ['one frame a second', {}, 3],
    ['no noise', { noiseDb: 0 }, 3],
    ['1.5 dB of noise', { noiseDb: 1.5 }, 5],
    ['60 frames a second', { sweepSeconds: 1 / 60, binCount: 16, durationSeconds: 240 }, 3],
    ['one frame for each hop', { hopCount: 12 }, 3],
    ['a 10 s sweep in hops', { sweepSeconds: 10, hopCount: 12 }, 10],
    ['a 30 s sweep', { sweepSeconds: 30 }, 30],
    ['a 2.4 MHz band', { minMHz: 1419, maxMHz: 1421.4 }, 3],
    ['4,096 bins', { binCount: 4096, durationSeconds: 240 }, 3],
  ])('is found with %s', (_, options, toleranceSeconds) => {
    const bursts = detectBursts({ getExcessDb: createBurst(), ...options })
    expectIntervals(bursts, [[186, 214]], toleranceSeconds)
  })

  test('from 100 to 180 MHz is found in a sweep up to 1500 MHz', () => {
    const getExcessDb = limitToBand(createBurst(), 100, 180)
    expectIntervals(detectBursts({ getExcessDb, maxMHz: 1500, binCount: 192 }), [[186, 214]])
  })

  test('is found when every third channel is stuck', () => {
    const timedFrames = [...generateSweeps({ getExcessDb: createBurst() })]
    for (const { frame } of timedFrames) {
      for (let bin = 0; bin < frame.binCount; bin += 3) frame.powerDb[bin] = -20
    }
    expectIntervals(selectBursts(collectChanges(timedFrames)), [[186, 214]])
  })

  test('with a flat top is found when it ends', () => {
    expectIntervals(detectBursts({ getExcessDb: createStep(6, 200, 260) }), [[200, 260]])
  })

  test.each([
    ['varies', (seconds) => 8 + 2 * Math.sin(seconds / 40)],
    ['decays slowly', (seconds) => 10 - seconds / 200],
  ])('of 15 minutes that %s is one event', (_, getLevelDb) => {
    const getExcessDb = (seconds) => createStep(getLevelDb(seconds), 100, 1000)(seconds)
    expectIntervals(detectBursts({ getExcessDb, durationSeconds: 1100 }), [[100, 1000]])
  })

  test('is separate from one that follows a minute later', () => {
    const bursts = detectBursts({ getExcessDb: addShapes(createBurst(200), createBurst(290)) })
    expectIntervals(bursts, [
      [186, 214],
      [276, 304],
    ])
  })

  test.each([
    [6, 150],
    [6, 20],
    [-6, 60],
  ])('is found after a gain step of %d dB at %d s', (heightDb, stepSeconds) => {
    const getExcessDb = addShapes(createStep(heightDb, stepSeconds), createBurst())
    expectIntervals(detectBursts({ getExcessDb }), [[186, 214]])
  })

  test('in progress ends with the last frame', () => {
    const bursts = detectBursts({ getExcessDb: createBurst(), durationSeconds: 200 })
    expectIntervals(bursts, [[186, 199]])
  })

  test('is found after a retune', () => {
    const getExcessDb = createBurst()
    const firstFrames = [...generateSweeps({ getExcessDb, durationSeconds: 100 })]
    const retunedFrames = [...generateSweeps({ getExcessDb, minMHz: 1419, maxMHz: 1421.4 })]
    const changes = collectChanges([...firstFrames, ...retunedFrames.slice(100)])
    expectIntervals(selectBursts(changes), [[186, 214]])
  })

  test('leaves masked channels out of its range', () => {
    const detector = createBurstDetector({ masks: [] })
    detector.setMasks([{ centerMHz: 204, widthMHz: 0.03 }])
    const sweeps = generateSweeps({ getExcessDb: limitToBand(createBurst(), 200, 400) })
    const [burst] = selectBursts(collectChanges([...sweeps], detector))
    expect(burst.minMHz).toBeCloseTo(208.3, 0)
  })
})

describe('nothing is reported for', () => {
  test.each([
    ['noise', () => 0],
    ['a gain step', createStep(6, 200)],
    ['a gain step near the threshold', createStep(2.1, 200)],
    ['a gain step just before the end', createStep(6, 592)],
    ['a carrier that switches on and off', limitToBand(createStep(30, 200, 300), 430, 440)],
    ['a wide transmitter that switches on', limitToBand(createStep(15, 200), 470, 700)],
    ['a dropout', createStep(-20, 200, 210)],
    ['one frame of lightning', createStep(15, 200, 201)],
    ['a drift of 0.2 dB a minute', (seconds) => seconds / 300],
  ])('%s', (_, getExcessDb) => {
    expect(detectChanges({ getExcessDb })).toEqual([])
  })

  test('a gain step in the middle of a sweep', () => {
    const options = { getExcessDb: createStep(6, 205), sweepSeconds: 10, hopCount: 12 }
    expect(detectChanges(options)).toEqual([])
  })

  test('a level that changed during a gap in the frames', () => {
    const sweeps = [...generateSweeps({ getExcessDb: createStep(6, 300, 420) })]
    expect(collectChanges(sweeps.filter(({ timeMs }) => timeMs < 1e5 || timeMs > 4e5))).toEqual([])
  })
})

test('a gain ramp is withdrawn once it has settled', () => {
  const getExcessDb = (seconds) => Math.max(0, Math.min(6, (seconds - 100) / 4))
  const changes = detectChanges({ getExcessDb, durationSeconds: 900 })
  expect(changes.at(-1).type).toBe('withdraw')
})
