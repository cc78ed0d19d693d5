import { buildFrame, createRandom, evaluateGaussian } from '../../../dev/receiver/signalModel.js'
import { createFrame } from '../../fixtures/frames.js'
import { captureReference, recordFrames, startRecorder } from '../../support/recordFrames.js'

const LINE_MHZ = 1420.45
const BIN_COUNT = 512

/** Frames of an RTL-SDR tuned to `centerMHz`: its passband moves with the tuning, the line does not. */
function createTunedFrames(
  centerMHz,
  { lineDb = 0, frameCount = 10, bandwidthMHz = 2.4, seed = 1 } = {}
) {
  const grid = {
    startMHz: centerMHz - bandwidthMHz / 2,
    stepMHz: bandwidthMHz / BIN_COUNT,
    binCount: BIN_COUNT,
  }
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const random = createRandom(seed, frameIndex, centerMHz * 1000)
    return buildFrame(0, grid, (frequencyMHz) => {
      const position = (2 * (frequencyMHz - centerMHz)) / bandwidthMHz
      const passbandDb = -1.1 * position ** 2 - 5 * position ** 12
      return (
        -88 +
        passbandDb +
        lineDb * evaluateGaussian(frequencyMHz - LINE_MHZ, 0.15) +
        0.06 * random.getNormal()
      )
    })
  })
}

function createSweeps(centersMHz, options) {
  const hops = centersMHz.map((centerMHz) => createTunedFrames(centerMHz, options))
  return hops[0].flatMap((_, sweepIndex) => hops.map((frames) => frames[sweepIndex]))
}

const findIntegratedCandidate = (recorder) =>
  recorder.getCandidates().find(({ method }) => method === 'integrated')

function expectLine(recorder) {
  const { observedMHz, strengthDb } = findIntegratedCandidate(recorder)
  expect(Math.abs(observedMHz - LINE_MHZ)).toBeLessThan(0.03)
  expect(Math.abs(strengthDb - 0.5)).toBeLessThan(0.15)
}

test('a 0.5 dB line gives an integrated candidate', () => {
  expectLine(recordFrames(createTunedFrames(1420.2, { lineDb: 0.5 })))
})

const RETUNES = [
  [1420.2, 1420.8],
  [1419.4, 1420.4],
  [1420.3, 1421.5],
  [1420.4, 1420.45],
]

test.each(RETUNES)('a line is found after a retune from %d to %d MHz', (...centersMHz) => {
  expectLine(
    recordFrames(centersMHz.flatMap((centerMHz) => createTunedFrames(centerMHz, { lineDb: 0.5 })))
  )
})

test.each(RETUNES)('a retune from %d to %d MHz gives no false line', (...centersMHz) => {
  const recorder = recordFrames(centersMHz.flatMap((centerMHz) => createTunedFrames(centerMHz)))
  expect(findIntegratedCandidate(recorder)).toBeUndefined()
})

test('frames whose grid moves slightly each time are averaged together', () => {
  const frames = Array.from({ length: 20 }, (_, index) => {
    const [frame] = createTunedFrames(1420.2 + 0.002 * index, { lineDb: index === 0 ? 0 : 0.5 })
    return frame
  })
  expectLine(recordFrames(frames))
})

test('a line is found in a sweep sent as one frame for each hop', () => {
  expectLine(recordFrames(createSweeps([1415.4, 1417.8, 1420.2, 1422.6], { lineDb: 0.5 })))
})

test.each([0, 0.3, 0.6, 0.9, 1.2, 1.5, 1.8, 2.1])(
  'hop edges %d MHz below H I give no false line',
  (offsetMHz) => {
    const centersMHz = [-3.6, -1.2, 1.2, 3.6].map((hopMHz) => 1420.4 - offsetMHz + hopMHz)
    expect(findIntegratedCandidate(recordFrames(createSweeps(centersMHz)))).toBeUndefined()
  }
)

test('the candidate keeps its id and firstUT as it is refined', () => {
  const recorder = recordFrames(createTunedFrames(1420.2, { lineDb: 0.5 }))
  const { id, firstUT, significanceSigma } = findIntegratedCandidate(recorder)
  recorder.addFrames(createTunedFrames(1420.2, { lineDb: 0.5, frameCount: 60, seed: 2 }))
  expect(findIntegratedCandidate(recorder)).toMatchObject({ id, firstUT, hits: 2 })
  expect(findIntegratedCandidate(recorder).significanceSigma).not.toBe(significanceSigma)
})

test('finish withdraws a candidate that the last frames averaged away', () => {
  const recorder = recordFrames(createTunedFrames(1420.2, { lineDb: 0.5, frameCount: 3 }))
  expect(findIntegratedCandidate(recorder)).toBeDefined()
  recorder.addFrames(createTunedFrames(1420.2, { frameCount: 100, seed: 2 }), 10)
  recorder.finishRecording(recorder.getTime())
  expect(findIntegratedCandidate(recorder)).toBeUndefined()
})

test('a candidate outlives a resume whose few frames cannot confirm it', () => {
  const frames = [1420.2, 1420.8].flatMap((centerMHz) =>
    createTunedFrames(centerMHz, { lineDb: 0.5 })
  )
  const first = recordFrames(frames)
  const resumed = startRecorder(
    {},
    { spectra: first.getSpectra(), candidates: first.getCandidates(), startMs: first.getTime() }
  )
  resumed.addFrames(createTunedFrames(1420.8, { frameCount: 1 }))
  expectLine(resumed)
})

test('a bump that the reference also has is not a line', () => {
  const recorder = startRecorder()
  recorder.setReference(captureReference(createTunedFrames(1420.2, { lineDb: 0.5, seed: 2 })))
  recorder.addFrames(createTunedFrames(1420.2, { lineDb: 0.5 }))
  expect(findIntegratedCandidate(recorder)).toBeUndefined()
})

test('a reference from another tuning is not used in the search', () => {
  const recorder = startRecorder()
  recorder.setReference(captureReference(createTunedFrames(1420.8, { lineDb: 0.5 })))
  recorder.addFrames(createTunedFrames(1420.2, { lineDb: 0.5 }))
  expectLine(recorder)
})

test.each([
  ['binsTooWide', createFrame()],
  ['bandTooNarrow', createFrame({ startMHz: 1420.3, stepMHz: 0.001, binCount: 200 })],
  ['notCovered', createFrame({ binCount: 100 })],
])('lineSearchStatus is %s when the search cannot run', (expectedStatus, frame) => {
  expect(recordFrames([frame]).getCounters().lineSearchStatus).toBe(expectedStatus)
})
