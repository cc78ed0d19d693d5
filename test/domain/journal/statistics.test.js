import { computeHomeStatistics } from '../../../domain/journal/statistics.js'
import { createSummary, sortSummaries } from '../../../domain/journal/summary.js'
import { createCandidateRecord, createSessionRecord } from '../../fixtures/journalRecords.js'

const toUT = (dayAndTime) => `2026-03-${dayAndTime.replace(' ', 'T')}:00.000Z`
const CURRENT_TIME_MS = Date.parse(toUT('15 12:00'))

function createTestSummary(start, end, { candidates = [], ...fields } = {}) {
  const times = { startUT: toUT(start), endUT: toUT(end), checkpointUT: toUT(end) }
  const session = createSessionRecord({ id: start, ...times, ...fields })
  return createSummary({ session, events: [], candidates })
}

const summarizeDay = (day, fields) => createTestSummary(`${day} 01:00`, `${day} 02:00`, fields)

const computeStatistics = (summaries) =>
  computeHomeStatistics(sortSummaries(summaries), CURRENT_TIME_MS)

test('an empty journal has no streak, hours or line', () => {
  expect(computeStatistics([])).toEqual({ streakDays: 0, loggedHours: 0, lastLine: null })
})

test.each([
  ['three days ending today', 3, [13, 14, 15].map((day) => summarizeDay(day))],
  ['two days ending yesterday', 2, [13, 14].map((day) => summarizeDay(day))],
  ['a day that ended two days ago', 0, [summarizeDay(13)]],
  ['a gap', 1, [12, 13, 15].map((day) => summarizeDay(day))],
  ['a session in the future', 1, [15, 16].map((day) => summarizeDay(day))],
  ['59 s of activity', 0, [summarizeDay(15, { activeSeconds: 59 })]],
  ['60 s of activity', 1, [summarizeDay(15, { activeSeconds: 60 })]],
  ['a session across midnight', 2, [createTestSummary('14 23:30', '15 00:30')]],
  ['a session that ends at midnight', 0, [createTestSummary('13 23:00', '14 00:00')]],
  [
    'a pause over a whole day',
    1,
    [
      createTestSummary('13 22:00', '15 02:00', {
        pauses: [{ fromUT: toUT('13 23:00'), toUT: toUT('15 01:00') }],
      }),
    ],
  ],
  [
    'a session paused since two days ago',
    0,
    [
      createTestSummary('13 22:00', '15 02:00', {
        pauses: [{ fromUT: toUT('13 23:00'), toUT: null }],
      }),
    ],
  ],
  [
    'a recording session checkpointed after midnight',
    2,
    [createTestSummary('14 23:30', '15 00:30', { status: 'recording', endUT: null })],
  ],
])('with %s, streakDays is %i', (_, expectedDays, summaries) => {
  expect(computeStatistics(summaries).streakDays).toBe(expectedDays)
})

test('loggedHours is the sum of the active time', () => {
  const summaries = [summarizeDay(13), summarizeDay(14, { activeSeconds: 1800 })]
  expect(computeStatistics(summaries).loggedHours).toBe(1.5)
})

describe('lastLine', () => {
  const line = createCandidateRecord({ observedMHz: 1420.3 })
  const laterInterference = createCandidateRecord({
    observedMHz: 1420.004,
    firstUT: toUT('15 01:30'),
    likelyInterference: true,
  })

  test('comes from the latest session that has a candidate, even if that is interference', () => {
    const summaries = [
      summarizeDay(13, { candidates: [line] }),
      summarizeDay(14, { candidates: [laterInterference] }),
      summarizeDay(15),
    ]
    expect(computeStatistics(summaries).lastLine).toMatchObject({
      observedMHz: 1420.004,
      likelyInterference: true,
    })
  })

  test('prefers a candidate that is not likely interference within one session', () => {
    const summaries = [summarizeDay(15, { candidates: [laterInterference, line] })]
    expect(computeStatistics(summaries).lastLine.observedMHz).toBe(1420.3)
  })
})
