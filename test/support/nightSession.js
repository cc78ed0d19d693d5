import { createStoredSource } from '../../domain/spectrum/storedSource.js'
import { createFrame } from '../fixtures/frames.js'
import { launchRecording } from './launchRecording.js'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const NOTE = 'Clear, light wind'

export const createSmallFrame = () =>
  createFrame({ startMHz: 1419, binCount: 60, signals: [{ frequencyMHz: 1420.4 }] })

/** Starts a session that has a typed note and 10 s of frames. */
export async function startNight(options) {
  const app = await launchRecording(options)
  const sessionId = await app.startSession()
  app.getJournal().updateSession(sessionId, { weatherNotes: NOTE })
  await app.streamFrames(createSmallFrame, 10_000)
  return { app, sessionId }
}

/** Stops the session and reads it from the files after a relaunch. */
export async function stopAndReopen(app) {
  const sessionId = await app.getRecording().stopRecording()
  const journal = (await app.relaunchApp()).getJournal()
  const spectra = await journal.readSpectra(sessionId)
  return { ...(await journal.openSession(sessionId)), spectra, summaries: journal.summaries }
}

export const countGaps = (spectra) =>
  createStoredSource(spectra).getPowerSeries().powerDb.filter(Number.isNaN).length

/** Counters are written every 2 s, so that much can be missing and nothing may be added. */
export function expectWithinCheckpoint(activeSeconds, expectedSeconds) {
  expect(activeSeconds).toBeGreaterThanOrEqual(expectedSeconds - 2)
  expect(activeSeconds).toBeLessThanOrEqual(expectedSeconds)
}
