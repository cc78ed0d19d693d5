import { screen } from '@testing-library/react-native'

import { MS_PER_DAY, toIsoString } from '../../domain/journal/formatTime.js'
import {
  createCandidateRecord,
  createEventRecord,
  createRecordingSessionRecord,
  createSessionRecord,
} from '../fixtures/journalRecords.js'
import { pressControl, renderApp, typeText } from '../support/renderApp.js'

const SEARCH_LABEL = 'Search the journal'
const SESSIONS = [
  { id: 'sun', targetName: 'Sun', presetKind: 'solar', startUT: '2026-04-02T11:00:00.000Z' },
  { id: 'cygnus', targetName: 'Cygnus A', weatherNotes: 'Föhn wind' },
  { id: 'orion', targetName: 'Orion', startUT: '2026-03-01T20:00:00.000Z', activeSeconds: 1800 },
]

async function openJournal(seedJournal) {
  const app = await renderApp({
    seedStores: ({ journalStore }) => seedJournal?.(journalStore.getState()),
  })
  await pressControl('Journal')
  return app
}

async function seedSessions(journal) {
  for (const fields of SESSIONS) await journal.createSession(createSessionRecord(fields))
  await journal.saveEvent('orion', createEventRecord({ label: 'Aircraft overhead' }))
}

const getListedNames = () =>
  screen.queryAllByText(/^(Sun|Cygnus A|Orion)$/).map((text) => text.props.children)

test('an empty journal leads to a new session', async () => {
  await openJournal()
  expect(screen.getByText('Your journal is empty')).toBeOnTheScreen()

  await pressControl('New session')

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen()
})

test('sessions are grouped by month, newest first, with the count and hours', async () => {
  await openJournal(seedSessions)

  const texts = screen.getAllByText(/^(\w+ 2026|\d sessions? · .*|Sun|Cygnus A|Orion)$/)

  expect(texts.map((text) => text.props.children)).toEqual([
    'April 2026',
    '1 session · 1.0 h',
    'Sun',
    'March 2026',
    '2 sessions · 1.5 h',
    'Cygnus A',
    'Orion',
  ])
})

test.each([
  ['a target name', ' CYG ', 'Cygnus A'],
  ['a note', 'fohn', 'Cygnus A'],
  ['an event label', 'aircraft', 'Orion'],
])('search finds a session by %s', async (_, query, expectedName) => {
  await openJournal(seedSessions)

  await typeText(SEARCH_LABEL, query)

  expect(getListedNames()).toEqual([expectedName])
  expect(screen.getByText('1 of 3 sessions')).toBeOnTheScreen()
})

test('a preset chip lists only that kind', async () => {
  await openJournal(seedSessions)

  await pressControl('Hydrogen Survey')

  expect(getListedNames()).toEqual(['Cygnus A', 'Orion'])
})

test('a search without results can be widened to every kind, keeping the query', async () => {
  await openJournal(seedSessions)
  await pressControl('Solar')
  await typeText(SEARCH_LABEL, 'orion')
  expect(screen.getByText('No Solar sessions match “orion”')).toBeOnTheScreen()

  await pressControl('Search all sessions')

  expect(getListedNames()).toEqual(['Orion'])
})

test('a row shows a line as its result, but not likely interference', async () => {
  await openJournal(async (journal) => {
    await seedSessions(journal)
    await journal.setCandidates('cygnus', [createCandidateRecord({ sessionId: 'cygnus' })])
    await journal.setCandidates('sun', [
      createCandidateRecord({ sessionId: 'sun', likelyInterference: true }),
    ])
  })

  expect(screen.getByRole('button', { name: /Cygnus A/ })).toHaveTextContent(/H I line/)
  expect(screen.getByRole('button', { name: /Sun/ })).not.toHaveTextContent(/H I line/)
})

test('a session in progress shows its status', async () => {
  await openJournal((journal) => journal.createSession(createRecordingSessionRecord()))

  expect(screen.getByRole('button', { name: /Cygnus A/ })).toHaveTextContent(/Paused/)
})

test('a row opens its session', async () => {
  const { stores } = await openJournal(seedSessions)

  await pressControl(/Orion/)

  expect(Object.keys(stores.journalStore.getState().entries)).toEqual(['orion'])
  expect(screen.getByText('Aircraft overhead')).toBeOnTheScreen()
})

test('a long journal renders only its first rows, and search reaches the last', async () => {
  const sessionCount = 100
  await openJournal(async (journal) => {
    for (let index = 0; index < sessionCount; index++) {
      const startUT = toIsoString(Date.UTC(2026, 5, 1) - index * MS_PER_DAY)
      await journal.createSession(
        createSessionRecord({ id: `session${index}`, targetName: `Field ${index}`, startUT })
      )
    }
  })
  expect(screen.getAllByText(/^Field \d+$/).length).toBeLessThan(20)

  await typeText(SEARCH_LABEL, 'field 99')

  expect(screen.getByText('Field 99')).toBeOnTheScreen()
})
