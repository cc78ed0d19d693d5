import { createStoredSource } from '../../../domain/spectrum/storedSource.js'
import { createFrame, getLevelAt } from '../../fixtures/frames.js'
import { advanceTime, launchRecording } from '../../support/launchRecording.js'

const createSkyFrame = () => createFrame({ floorDb: -90 })
const createMovingFrame = () =>
  createFrame({ floorDb: -70, signals: [{ frequencyMHz: 1420.4, levelDb: -30 }] })
const createGroundFrame = () => createFrame({ floorDb: -85 })

/** Goes through the whole flow. The first frame after each button press was integrated while moving. */
async function captureReference() {
  const app = await launchRecording()
  const sessionId = await app.startSession()
  const { beginReference, startReferenceCapture, endReference } = app.getRecording()
  await app.streamFrames(createSkyFrame, 5000)
  beginReference()
  for (const pressButton of [startReferenceCapture, endReference]) {
    await app.streamFrames(createMovingFrame, 3000)
    await advanceTime(500)
    pressButton()
    await app.streamFrames(createMovingFrame, 500, 500)
    if (pressButton === startReferenceCapture) await app.streamFrames(createGroundFrame, 60_000)
  }
  await app.streamFrames(createSkyFrame, 5000)
  return { app, sessionId }
}

test('the reference averages only the ground, and ends by itself after 60 s', async () => {
  const { reference, source } = (await captureReference()).app.getRecording()
  expect(reference.integrationSeconds).toBe(60)
  expect(getLevelAt(source.getReference(), 1420.4)).toBeCloseTo(-85, 4)
})

test('no frame from the ground or from the moving dish enters the results', async () => {
  const { app } = await captureReference()
  const { source, readouts } = app.getRecording()
  expect(getLevelAt(source.getSpectrum('average'), 1420.4)).toBeCloseTo(-90, 4)
  expect(source.getIntegrationSeconds()).toBe(9)
  expect(readouts).toMatchObject({ peakDb: -90, anomalyCount: 0 })
  expect(app.getEntry().candidates).toEqual([])
})

test('the session keeps its own copy of the reference', async () => {
  const { app, sessionId } = await captureReference()
  await app.libraryStore.getState().replaceList('references', [])
  const spectra = await (await app.relaunchApp()).getJournal().readSpectra(sessionId)
  expect(getLevelAt(createStoredSource(spectra).getReference(), 1420)).toBeCloseTo(-85, 4)
})

test('a later session does not apply the reference by itself', async () => {
  const { app } = await captureReference()
  await app.getRecording().stopRecording()
  await app.startSession()
  await app.streamFrames(createSkyFrame, 2000)
  expect(app.libraryStore.getState().references).toHaveLength(1)
  expect(app.getRecording().source.getReference()).toBeNull()
})

test('a removed reference stays removed after a kill', async () => {
  const { app } = await captureReference()
  app.getRecording().removeReference()
  await advanceTime(0)
  expect((await app.relaunchApp()).getRecording().reference).toBeNull()
})

test('a cancelled capture keeps the reference in use and waits for the dish to return', async () => {
  const { app } = await captureReference()
  const { reference, beginReference, startReferenceCapture, cancelReferenceCapture } =
    app.getRecording()
  beginReference()
  startReferenceCapture()
  await app.streamFrames(createMovingFrame, 3000)
  cancelReferenceCapture()
  expect(app.getRecording()).toMatchObject({
    reference,
    referenceCapture: { step: 'returning', isCaptured: false },
  })
})
