import {
  createComparisonRecord,
  createEventRecord,
  createRecordingSessionRecord,
  createSessionRecord,
  createSpectraRecord,
} from '../fixtures/journalRecords.js'
import { launchJournal } from '../support/launchJournal.js'

async function launchWithSession(session = createSessionRecord()) {
  const app = await launchJournal()
  await app.getJournal().createSession(session)
  return app
}

const listSessionPaths = (app) =>
  app.fileSystem.listPaths().filter((path) => path.includes('session1'))

test('a session started just before a kill is open and in progress at the next launch', async () => {
  const app = await launchWithSession(createRecordingSessionRecord())
  const { entries } = (await app.relaunchApp()).getJournal()
  expect(entries.session1.session.status).toBe('recording')
})

test('a session stopped after the last index write is listed as completed', async () => {
  const app = await launchWithSession(createRecordingSessionRecord())
  await app.getJournal().flushWrites()
  await app.getJournal().updateSession('session1', { status: 'completed' })
  const { summaries } = (await app.relaunchApp()).getJournal()
  expect(summaries.map(({ status }) => status)).toEqual(['completed'])
})

test('load completes every session in progress except the newest', async () => {
  const app = await launchWithSession(createRecordingSessionRecord())
  const startUT = '2026-03-15T01:00:00.000Z'
  await app.getJournal().createSession(createRecordingSessionRecord({ id: 'session2', startUT }))
  const { summaries } = (await app.relaunchApp()).getJournal()
  expect(summaries.map(({ id, status }) => [id, status])).toEqual([
    ['session2', 'recording'],
    ['session1', 'completed'],
  ])
})

test('updateSession changes the state before the write finishes', async () => {
  const app = await launchWithSession()
  app.getJournal().updateSession('session1', { weatherNotes: 'Fog' })
  expect(app.getJournal().entries.session1.session.weatherNotes).toBe('Fog')
  expect(app.getJournal().summaries[0].searchText).toContain('fog')
})

test('updateSession opens a session that is not open', async () => {
  const app = await (await launchWithSession()).relaunchApp()
  await app.getJournal().updateSession('session1', { weatherNotes: 'Fog' })
  expect(app.getJournal().entries.session1.session).toMatchObject({
    targetName: 'Cygnus A',
    weatherNotes: 'Fog',
  })
})

test('updatedAt increases after the clock was set backwards', async () => {
  const app = await launchWithSession()
  const getUpdatedMs = () => Date.parse(app.getJournal().entries.session1.session.updatedAt)
  const previousMs = getUpdatedMs()
  app.clock.timeMs -= 3_600_000
  await app.getJournal().updateSession('session1', { weatherNotes: 'Fog' })
  expect(getUpdatedMs()).toBeGreaterThan(previousMs)
})

test('typing a note writes only the session record, once for a burst of keystrokes', async () => {
  const app = await launchWithSession()
  const writeFile = jest.spyOn(app.fileSystem, 'writeFile')
  await Promise.all(
    ['F', 'Fo', 'Fog'].map((weatherNotes) =>
      app.getJournal().updateSession('session1', { weatherNotes })
    )
  )
  expect(writeFile.mock.calls).toEqual([
    ['documents/journal/sessions/session1/session.json.tmp', expect.stringContaining('"Fog"')],
  ])
})

test('a launch with a current index reads no session directory', async () => {
  const app = await launchWithSession()
  await app.getJournal().flushWrites()
  const fileSystem = app.fileSystem.simulateRestart()
  const readText = jest.spyOn(fileSystem, 'readText')
  const relaunchedApp = await launchJournal(fileSystem)
  expect(relaunchedApp.getJournal().summaries).toHaveLength(1)
  expect(readText.mock.calls.filter(([path]) => path.includes('/sessions/'))).toEqual([])
})

test('saveEvent replaces the event with the same id', async () => {
  const app = await launchWithSession()
  await app.getJournal().saveEvent('session1', createEventRecord())
  await app.getJournal().saveEvent('session1', createEventRecord({ label: 'Aircraft' }))
  const entry = await (await app.relaunchApp()).getJournal().openSession('session1')
  expect(entry.events.map(({ label }) => label)).toEqual(['Aircraft'])
})

test('deleteSession removes its directory, share files and index entry', async () => {
  const app = await launchWithSession()
  await app.getJournal().saveComparison('session1', createComparisonRecord())
  await app.getJournal().writeShareFile('session1', 'spectrum.csv', 'a,b')
  await app.getJournal().flushWrites()
  await app.getJournal().deleteSession('session1')
  expect(listSessionPaths(app)).toEqual([])
  expect(await app.fileSystem.readText('documents/journal/index.json')).not.toContain('Cygnus')
})

test.each([0, 1, 2, 3, 5, 8, 13, 21])(
  'deleteSession %i microtasks into a write brings nothing back',
  async (microtaskCount) => {
    const app = await launchWithSession()
    const journal = app.getJournal()
    journal.saveSpectra('session1', createSpectraRecord())
    journal.updateSession('session1', { weatherNotes: 'Fog' })
    for (let index = 0; index < microtaskCount; index++) await null
    journal.deleteSession('session1')
    journal.saveEvent('session1', createEventRecord())
    journal.saveComparison('session1', createComparisonRecord())
    await journal.flushWrites()
    expect(listSessionPaths(app)).toEqual([])
    expect((await app.relaunchApp()).getJournal().summaries).toEqual([])
  }
)

test('a session deleted while it is being opened stays deleted', async () => {
  const app = await (await launchWithSession()).relaunchApp()
  const opening = app.getJournal().openSession('session1')
  await app.getJournal().deleteSession('session1')
  expect(await opening).toBeNull()
  expect(app.getJournal().summaries).toEqual([])
})
