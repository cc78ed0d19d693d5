import {
  completeSession,
  findAbsence,
  getActiveSeconds,
  pauseSession,
  resumeSession,
} from '../../../domain/journal/sessionTime.js'
import { createRecordingSessionRecord, START_UT } from '../../fixtures/journalRecords.js'

const START_MS = Date.parse(START_UT)
const SESSION = createRecordingSessionRecord({ activeSeconds: 0, checkpointUT: START_UT })

/** Applies each `[computeChanges, secondsFromStart]` in turn. */
const applyChanges = (...steps) =>
  steps.reduce(
    (session, [computeChanges, seconds]) => ({
      ...session,
      ...computeChanges(session, START_MS + seconds * 1000),
    }),
    SESSION
  )

test('activeSeconds is the sum of the intervals between pauses', () => {
  const session = applyChanges([pauseSession, 120], [resumeSession, 180], [completeSession, 200])
  expect(session).toMatchObject({
    activeSeconds: 140,
    pauses: [{ fromUT: '2026-03-14T21:02:00.000Z', toUT: '2026-03-14T21:03:00.000Z' }],
  })
})

test('completing a paused session closes its pause', () => {
  const { activeSeconds, endUT, pauses } = applyChanges([pauseSession, 10], [completeSession, 50])
  expect([activeSeconds, pauses[0].toUT]).toEqual([10, endUT])
})

test('getActiveSeconds is never negative', () => {
  expect(getActiveSeconds(SESSION, START_MS - 5000)).toBe(0)
})

test('a pause does not end before it began when the clock is set backwards', () => {
  const [pause] = applyChanges([pauseSession, 100], [resumeSession, -3600]).pauses
  expect(pause.toUT).toBe(pause.fromUT)
})

test.each([
  [1800, false],
  [1801, true],
])('findAbsence for %d s in the background is %s', (seconds, isExpected) => {
  expect(findAbsence({}, START_MS, START_MS + seconds * 1000) !== null).toBe(isExpected)
})
