import { readFile } from 'node:fs/promises'

import { loadSampleJournal, SAMPLE_OPTIONS } from '../sampleJournal.mjs'

const JOURNAL_DIRECTORY = 'documents/journal'

async function openDataSection(app) {
  await loadSampleJournal(app)
  await app.openRoute('Settings')
  await app.scrollToText('Delete all data')
}

async function exportZip(app) {
  const download = app.page.waitForEvent('download')
  await app.page.getByText('Export local data').click()
  return readFile(await (await download).path())
}

async function pickZip(app, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.pressControl('Restore from backup')
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer })
}

async function deleteAllData(app) {
  await app.pressControl('Delete all data')
  await app.typeText('Type DELETE to confirm', 'DELETE')
  await app.pressControl('Delete all')
  await app.waitForText('All data deleted')
}

async function openRestorePreview(app) {
  await openDataSection(app)
  const zipBuffer = await exportZip(app)
  await deleteAllData(app)
  await app.pressControl('Done')
  await pickZip(app, zipBuffer)
  await app.waitForText('Restore this backup?')
}

function makeDiskFull(app) {
  return app.runInApp(({ fileSystem }) => {
    const rejectWrite = () => Promise.reject(new Error('ENOSPC'))
    Object.assign(fileSystem, { writeFile: rejectWrite, appendBytes: rejectWrite })
  })
}

/** Replaces stored files with `textsByName`, and launches the app again. */
async function relaunchWithFiles(app, textsByName) {
  await loadSampleJournal(app)
  await app.runInApp(
    async ({ fileSystem, stores }, { directory, files }) => {
      await stores.journalStore.getState().flushWrites()
      for (const [name, text] of files)
        await fileSystem.writeFile(`${directory}/${name}.json`, text)
    },
    { directory: JOURNAL_DIRECTORY, files: Object.entries(textsByName) }
  )
  await app.loadPage()
}

const DAMAGED_FILES = { index: '', targets: '{"', 'sessions/sample-solar/events': '' }

export default [
  {
    name: 'data-export-progress',
    async setUpScene(app) {
      await openDataSection(app)
      // The export stalls at its twentieth entry.
      await app.runInApp(({ fileSystem }) => {
        let entryCount = 0
        fileSystem.appendBytes = () => new Promise((resolve) => ++entryCount < 20 && resolve())
      })
      await app.page.getByText('Export local data').click()
      await app.waitForText('Creating your backup')
    },
  },
  {
    name: 'data-export-failed',
    async setUpScene(app) {
      await openDataSection(app)
      await app.runInApp(({ stores }) => stores.journalStore.getState().flushWrites())
      await makeDiskFull(app)
      await app.page.getByText('Export local data').click()
      await app.waitForText('Export failed')
    },
  },
  { name: 'data-restore-preview', isScreen: true, setUpScene: openRestorePreview },
  {
    name: 'data-restore-done',
    async setUpScene(app) {
      await openRestorePreview(app)
      await app.pressControl('Restore')
      await app.waitForText('Backup restored')
    },
  },
  {
    name: 'data-restore-refused',
    async setUpScene(app) {
      await openDataSection(app)
      await pickZip(app, (await exportZip(app)).subarray(0, 5000))
      await app.waitForText('This file cannot be restored')
    },
  },
  {
    name: 'data-delete-confirm',
    isScreen: true,
    async setUpScene(app) {
      await openDataSection(app)
      await app.pressControl('Delete all data')
      await app.typeText('Type DELETE to confirm', 'DELETE')
    },
  },
  {
    name: 'data-delete-done',
    async setUpScene(app) {
      await openDataSection(app)
      await deleteAllData(app)
    },
  },
  {
    name: 'data-notice-failed-write',
    isScreen: true,
    async setUpScene(app) {
      await loadSampleJournal(app)
      await makeDiskFull(app)
      await app.runInApp(({ stores }) =>
        stores.settingsStore.getState().updateSettings({ anomalyThresholdDb: 7 })
      )
      await app.waitForText('Changes not saved yet')
    },
  },
  { name: 'data-notice-damaged', setUpScene: (app) => relaunchWithFiles(app, DAMAGED_FILES) },
  {
    name: 'data-report-damaged',
    async setUpScene(app) {
      await relaunchWithFiles(app, DAMAGED_FILES)
      await app.pressControl('Details')
    },
  },
  {
    name: 'data-report-newer-format',
    async setUpScene(app) {
      await relaunchWithFiles(app, { targets: '{"formatVersion":2}' })
      await app.pressControl('Details')
    },
  },
].map((scene) => ({ options: SAMPLE_OPTIONS, ...scene }))
