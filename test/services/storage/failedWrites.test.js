import { RETRY_INTERVAL_MS } from '../../../services/storage/taskQueue.js'
import { fillJournal } from '../../fixtures/journalContent.js'
import { createSpectraRecord } from '../../fixtures/journalRecords.js'
import { launchJournal } from '../../support/launchJournal.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function launchWithFailedNote() {
  const app = await launchJournal()
  await fillJournal(app)
  app.fileSystem.setDiskFull(true)
  await app.getJournal().updateSession('session1', { weatherNotes: 'Fog' })
  return app
}

async function readNoteAfterKill(app) {
  const entry = await (await app.relaunchApp()).getJournal().openSession('session1')
  return entry.session.weatherNotes
}

async function freeDiskAndWait(app) {
  app.fileSystem.setDiskFull(false)
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS)
}

test('a failed write is reported', async () => {
  const app = await launchWithFailedNote()
  expect(app.getStatus().failedWriteCount).toBe(1)
})

test('a failed write leaves the previous version readable', async () => {
  expect(await readNoteAfterKill(await launchWithFailedNote())).toBe('')
})

test('a failed write is retried until it succeeds', async () => {
  const app = await launchWithFailedNote()
  await jest.advanceTimersByTimeAsync(3 * RETRY_INTERVAL_MS)
  await freeDiskAndWait(app)
  expect(app.getStatus().failedWriteCount).toBe(0)
  expect(jest.getTimerCount()).toBe(0)
  expect(await readNoteAfterKill(app)).toBe('Fog')
})

test('a retry does not replace a later write', async () => {
  const app = await launchWithFailedNote()
  app.fileSystem.setDiskFull(false)
  await app.getJournal().updateSession('session1', { weatherNotes: 'Clear' })
  await freeDiskAndWait(app)
  expect(await readNoteAfterKill(app)).toBe('Clear')
})

test('a read returns the value of a failed write', async () => {
  const app = await launchWithFailedNote()
  const spectra = createSpectraRecord({ integrationSeconds: 7 })
  await app.getJournal().saveSpectra('session1', spectra)
  expect(await app.getJournal().readSpectra('session1')).toEqual(spectra)
})

test('the journal opens on a full disk although its index is outdated', async () => {
  const app = await launchWithFailedNote()
  const fileSystem = app.fileSystem.simulateRestart()
  fileSystem.setDiskFull(true)
  expect((await launchJournal(fileSystem)).getJournal().summaries).toHaveLength(1)
})

test.each([
  ['deleteSession', (app) => app.getJournal().deleteSession('session1')],
  ['deleteAllData', (app) => app.getBackup().deleteAllData()],
])('%s frees a full disk, and no retry brings the session back', async (_, deleteData) => {
  const app = await launchWithFailedNote()
  const listSessionFiles = () => app.fileSystem.listDirectory('documents/journal/sessions')
  await deleteData(app)
  expect(await listSessionFiles()).toEqual([])
  await freeDiskAndWait(app)
  expect(await listSessionFiles()).toEqual([])
})

test('a failed Delete all is finished before a later write, which it does not remove', async () => {
  const app = await launchJournal()
  await fillJournal(app)
  jest.spyOn(app.fileSystem, 'deleteDirectory').mockRejectedValueOnce(new Error('EBUSY'))
  await app.getBackup().deleteAllData()
  await app.getSettings().updateSettings({ nightVision: true })
  await freeDiskAndWait(app)
  const relaunchedApp = await app.relaunchApp()
  expect(relaunchedApp.getJournal().summaries).toEqual([])
  expect(relaunchedApp.getSettings().settings.nightVision).toBe(true)
})
