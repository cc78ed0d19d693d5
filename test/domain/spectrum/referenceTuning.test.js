import { createSharedSpectrum } from '../../../domain/export/sharedSpectrum.js'
import { createStoredSource } from '../../../domain/spectrum/storedSource.js'
import { createFrame } from '../../fixtures/frames.js'
import { captureReference, repeatFrame, startRecorder } from '../../support/recordFrames.js'

const NARROW_SPAN = { minMHz: 1420, maxMHz: 1421 }

const createTuning = (startMHz, binCount = 240) =>
  createFrame({ startMHz, stepMHz: 2.4 / binCount, binCount })
const REFERENCE_FRAME = createTuning(1419.2)
const RETUNED_FRAME = createTuning(1419.6)
const OVERLAPPING_HOPS = [createTuning(1418), createTuning(1419.6)]
const LARGE_FRAME = createFrame({ startMHz: 1415, stepMHz: 0.0005, binCount: 20_000 })

function recordWithReference({ frames, referenceFrames = [REFERENCE_FRAME], span }) {
  const recorder = startRecorder(span)
  recorder.setReference(captureReference(referenceFrames, span))
  recorder.addFrames(frames)
  return recorder
}

test.each([
  ['its own tuning', true, { frames: [REFERENCE_FRAME] }],
  ['another resolution of its tuning', true, { frames: [createTuning(1419.2, 480)] }],
  ['another tuning', false, { frames: [RETUNED_FRAME] }],
  ['two tunings in equal parts', false, { frames: [REFERENCE_FRAME, RETUNED_FRAME] }],
  [
    'one frame in twenty at another tuning',
    true,
    { frames: [RETUNED_FRAME, ...repeatFrame(REFERENCE_FRAME, 19)] },
  ],
  [
    'another tuning trimmed to the same span',
    false,
    { frames: [RETUNED_FRAME], span: NARROW_SPAN },
  ],
  [
    'its own overlapping hops',
    true,
    { frames: [OVERLAPPING_HOPS[1], ...OVERLAPPING_HOPS], referenceFrames: OVERLAPPING_HOPS },
  ],
  [
    'its own tuning at reduced resolution',
    true,
    { frames: [LARGE_FRAME], referenceFrames: [LARGE_FRAME] },
  ],
])(
  'with %s, the live, stored and resumed sources give a reference: %s',
  (_, isExpected, options) => {
    const recorder = recordWithReference(options)
    const spectra = recorder.getSpectra()
    const resumed = startRecorder(options.span, { spectra })
    const sources = [recorder.source, createStoredSource(spectra), resumed.source]
    expect(sources.map((source) => source.getReference() !== null)).toEqual(
      sources.map(() => isExpected)
    )
  }
)

test('the shared files hold no difference from the reference of another tuning', () => {
  const spectra = recordWithReference({ frames: [RETUNED_FRAME] }).getSpectra()
  const session = { presetKind: 'solar', endUT: '2026-07-01T12:00:01.000Z' }
  expect(createSharedSpectrum(session, spectra).differences).toBeNull()
})

test('the reference applies again once its tuning dominates the session', () => {
  const recorder = recordWithReference({ frames: [RETUNED_FRAME] })
  recorder.addFrames(repeatFrame(REFERENCE_FRAME, 10))
  expect(recorder.source.getReference()).not.toBeNull()
})
