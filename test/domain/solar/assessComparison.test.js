import { assessComparison } from '../../../domain/solar/assessComparison.js'
import { createSolarActivity } from '../../fakes/fakeSolarSource.js'
import { createEventRecord } from '../../fixtures/journalRecords.js'
import { WINDOW } from '../../fixtures/noaaFeeds.js'
import {
  createBurstRecord,
  createSolarSessionRecord,
  NIGHTTIME_SITE,
} from '../../fixtures/solarRecords.js'

// The session runs 16:40–17:30. In the 'flare' scenario an M4.9 flare runs 17:00–17:14, a 245 MHz
// burst 17:02–17:08, and a 25–83 MHz sweep throughout.
const getUT = (time) => `2026-04-23T${time}.000Z`
const createMark = (time) => createEventRecord({ id: time, ut: getUT(time) })

function assessScenario({ scenario = 'flare', session, events = [createBurstRecord()], ...parts }) {
  const comparison = { ...createSolarActivity(WINDOW, scenario), ...parts }
  return assessComparison({ session: createSolarSessionRecord(session), events, comparison })
}

const getOutcomes = ({ results }) =>
  Object.fromEntries(results.map(({ officialEvent, outcome }) => [officialEvent.kind, outcome]))

test('a burst matches the flare, and the radio event at a covered frequency', () => {
  const expectedOutcomes = { flare: 'match', burst: 'match', sweep: 'notCovered' }
  expect(getOutcomes(assessScenario({}))).toEqual(expectedOutcomes)
})

test('only official events that overlap the session are listed, the flare first', () => {
  const { results } = assessScenario({})
  const names = results.map(({ officialEvent }) => officialEvent.class ?? officialEvent.kind)
  expect(names).toEqual(['M4.9', 'burst', 'sweep'])
})

test.each([
  ['16:57:59', 'noMatch'],
  ['16:58:00', 'match'],
  ['17:16:00', 'match'],
  ['17:16:01', 'noMatch'],
])('a mark at %s gives %s', (time, expectedKind) => {
  expect(assessScenario({ events: [createMark(time)] }).verdict.kind).toBe(expectedKind)
})

test('a mark within the tolerance is not called inside the flare', () => {
  expect(assessScenario({ events: [createMark('16:59:00')] }).verdict.isInside).toBe(false)
})

test('a burst that starts early and runs into the flare matches it', () => {
  const events = [createBurstRecord({ ut: getUT('16:45:00'), endUT: getUT('17:01:00') })]
  expect(assessScenario({ events }).verdict).toMatchObject({ kind: 'match', isInside: true })
})

test.each([
  ['no receiver', []],
  [
    'hops on both sides of 245 MHz',
    [
      { minMHz: 100, maxMHz: 240 },
      { minMHz: 250, maxMHz: 1500 },
    ],
  ],
])('a session with %s matches no radio event, whatever its span', (_, coveredRanges) => {
  expect(getOutcomes(assessScenario({ session: { coveredRanges } })).burst).toBe('notCovered')
})

test('a sweep matches when part of its range was covered', () => {
  const session = { coveredRanges: [{ minMHz: 80, maxMHz: 120 }] }
  expect(getOutcomes(assessScenario({ session })).sweep).toBe('match')
})

test('the verdict names the strongest burst before a mark, and counts the others', () => {
  const events = [
    createMark('17:01:00'),
    createBurstRecord({ id: 'weak', strengthDb: 3 }),
    createBurstRecord({ id: 'strong', strengthDb: 12 }),
  ]
  expect(assessScenario({ events }).verdict).toMatchObject({
    observerEvent: { id: 'strong' },
    officialEvent: { class: 'M4.9' },
    otherEventCount: 2,
  })
})

test('a flare in progress matches', () => {
  const flares = [{ beginUT: getUT('17:00:00'), peakUT: null, endUT: null, class: null }]
  expect(getOutcomes(assessScenario({ flares })).flare).toBe('match')
})

test('nothing matches while the Sun is below the horizon', () => {
  const assessment = assessScenario({ session: { site: NIGHTTIME_SITE } })
  expect(assessment.verdict).toEqual({ kind: 'belowHorizon' })
  expect(Object.values(getOutcomes(assessment))).not.toContain('match')
})

test('an event after a sunset during the session does not match', () => {
  // On the equator at 16.5° E the Sun sets at 16:52 UT.
  const session = { site: { latDeg: 0, lonDeg: 16.5, heightM: 0 } }
  expect(assessScenario({ session }).verdict).toEqual({ kind: 'eventBelowHorizon' })
})

test('a session without a site can match', () => {
  expect(assessScenario({ session: { site: null } }).verdict.kind).toBe('match')
})

test.each([
  ['quiet', 'low flux and no event', { scenario: 'quiet' }],
  ['elevated', 'class M flux and no event', { flares: [], radioEvents: [] }],
  [
    'elevated',
    'class M flux and no flare list',
    { flares: [], radioEvents: [], missingParts: ['flares'] },
  ],
  ['noEvents', 'no flux and no event', { scenario: 'empty' }],
  ['unknown', 'no flare list', { scenario: 'quiet', missingParts: ['flares'] }],
  ['noMatch', 'a flare and no event of the observer', { events: [] }],
])('the verdict is %s with %s', (expectedKind, _, options) => {
  expect(assessScenario(options).verdict.kind).toBe(expectedKind)
})
