import * as fc from 'fast-check'

import { createSummary } from '../../../domain/journal/summary.js'
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem.js'
import {
  exportZip,
  fillJournal,
  readJournalContent,
  restoreZip,
} from '../../fixtures/journalContent.js'
import {
  createCandidateRecord,
  createEventRecord,
  createRecordingSessionRecord,
  createSpectraRecord,
  createTargetRecord,
} from '../../fixtures/journalRecords.js'
import { launchJournal } from '../../support/launchJournal.js'

// Multi-byte text, so that a partial write can end inside a character.
const ACTIONS = {
  startSession: (app) =>
    app.getJournal().createSession(createRecordingSessionRecord({ id: 'session2' })),
  stopSession: (app) => app.getJournal().updateSession('session2', { status: 'completed' }),
  typeNote: (app, step) =>
    app.getJournal().updateSession('session1', { weatherNotes: `${'雲'.repeat(400)} ${step}` }),
  markEvent: (app, step) =>
    app.getJournal().saveEvent('session1', createEventRecord({ id: `mark${step}`, label: 'Böe' })),
  addCandidate: (app, step) =>
    app.getJournal().setCandidates('session2', [createCandidateRecord({ hits: step })]),
  saveSpectra: (app, step) =>
    app.getJournal().saveSpectra('session1', createSpectraRecord({ integrationSeconds: step })),
  saveTarget(app, step) {
    app.getLibrary().saveTarget(createTargetRecord({ id: `saved${step}` }))
    return app.storage.readLibraryFile('targets')
  },
  changeSetting: (app, step) => app.getSettings().updateSettings({ anomalyThresholdDb: step + 1 }),
  writeIndex: (app) => app.getJournal().flushWrites(),
  deleteSession: (app) => app.getJournal().deleteSession('session1'),
  async deleteAllData(app) {
    await app.getBackup().deleteAllData()
    app.getBackup().dismissOperation()
  },
}

const copyFiles = async (fileSystem) =>
  new Map(
    await Promise.all(
      fileSystem.listPaths().map(async (path) => [path, await fileSystem.readBytes(path)])
    )
  )

/** Launches on `fileSystem`, checks that nothing passes for damage, and returns the content. */
async function reopenJournal(fileSystem) {
  const app = await launchJournal(fileSystem)
  const listedSummaries = app.getJournal().summaries
  const content = await readJournalContent(app)
  expect(app.getStatus()).toMatchObject({ problems: [], failedWriteCount: 0 })
  expect(listedSummaries).toEqual(
    listedSummaries.map(({ id }) => createSummary(app.getJournal().entries[id]))
  )
  return content
}

/** Yields the file system that `runAction` leaves when killed before each of its operations. */
async function* killAtEveryOperation(files, runAction) {
  for (let operationCount = 0; ; operationCount++) {
    const fileSystem = createMemoryFileSystem(files)
    const isKilled = await runAction(fileSystem, (work) => {
      const kill = fileSystem.killAfterOperations(operationCount)
      return Promise.race([kill.then(() => true), work().then(() => false)])
    })
    yield { fileSystem: fileSystem.simulateRestart(), isKilled }
    if (!isKilled) return
  }
}

const runAfterLaunch = (action) => async (fileSystem, runUntilKilled) => {
  const app = await launchJournal(fileSystem)
  return runUntilKilled(() => action(app))
}

const runLaunch = (fileSystem, runUntilKilled) => runUntilKilled(() => launchJournal(fileSystem))

async function createFilledFiles() {
  const app = await launchJournal()
  await fillJournal(app)
  return copyFiles(app.fileSystem)
}

/** Checks every interruption of `action`, and returns the files after it has completed. */
async function checkEveryInterruption(files, action) {
  const previousContent = await reopenJournal(createMemoryFileSystem(files))
  const completedApp = await launchJournal(createMemoryFileSystem(files))
  await action(completedApp)
  const completedFiles = await copyFiles(completedApp.fileSystem)
  const newContent = await readJournalContent(completedApp)

  for await (const { fileSystem, isKilled } of killAtEveryOperation(
    files,
    runAfterLaunch(action)
  )) {
    const allowedContents = isKilled ? [previousContent, newContent] : [newContent]
    expect(allowedContents).toContainEqual(await reopenJournal(fileSystem))
  }
  return completedFiles
}

test('a kill at any file operation leaves the previous or the new journal', async () => {
  const filledFiles = await createFilledFiles()
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 3,
    maxLength: 7,
  })
  await fc.assert(
    fc.asyncProperty(actionNames, async (names) => {
      let files = filledFiles
      for (const [step, name] of names.entries()) {
        files = await checkEveryInterruption(files, (app) => ACTIONS[name](app, step))
      }
    }),
    { seed: 1420, numRuns: 25, examples: [[Object.keys(ACTIONS)]] }
  )
})

test.each(['typeNote', 'startSession', 'deleteSession', 'deleteAllData'])(
  'a second kill during the recovery from an interrupted %s changes nothing',
  async (name) => {
    const action = runAfterLaunch((app) => ACTIONS[name](app, 0))
    for await (const firstKill of killAtEveryOperation(await createFilledFiles(), action)) {
      const files = await copyFiles(firstKill.fileSystem)
      const expectedContent = await reopenJournal(firstKill.fileSystem)
      for await (const secondKill of killAtEveryOperation(files, runLaunch)) {
        expect(await reopenJournal(secondKill.fileSystem)).toEqual(expectedContent)
      }
    }
  }
)

test('a write that follows an interrupted move does not destroy the only copy', async () => {
  const files = await createFilledFiles()
  const path = 'documents/journal/sessions/session1/spectra.json'
  files.set(`${path}.tmp`, files.get(path))
  files.delete(path)
  await checkEveryInterruption(files, (app) => ACTIONS.saveSpectra(app, 1))
})

test('restoring again completes a restore that was killed at any file operation', async () => {
  const source = await launchJournal(createMemoryFileSystem(await createFilledFiles()))
  const zipBytes = await exportZip(source)
  const expectedContent = await readJournalContent(source)
  const restore = runAfterLaunch((app) => restoreZip(app, zipBytes))

  for await (const { fileSystem } of killAtEveryOperation(new Map(), restore)) {
    const app = await launchJournal(fileSystem)
    await restoreZip(app, zipBytes)
    expect(await readJournalContent(app)).toEqual(expectedContent)
  }
})
