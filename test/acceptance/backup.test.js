import { act, fireEvent, screen } from '@testing-library/react-native'
import JSZip from 'jszip'

import { createSessionRecord, createTargetRecord } from '../fixtures/journalRecords.js'
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp.js'

// JSZip calls setImmediate between chunks. In React Native that is a microtask, not a timer.
async function renderBackupApp(options) {
  const app = await renderApp(options)
  jest.spyOn(globalThis, 'setImmediate').mockImplementation((task) => Promise.resolve().then(task))
  return app
}

afterEach(() => globalThis.setImmediate.mockRestore())

async function openSettings() {
  const app = await renderBackupApp({
    async seedStores({ journalStore, libraryStore }) {
      await journalStore.getState().createSession(createSessionRecord())
      libraryStore.getState().saveTarget(createTargetRecord())
    },
  })
  await pressControl('Settings')
  return app
}

async function exportZip({ services }) {
  await pressControl(/Export local data/)
  await screen.findByText('Last export created 1 Jul 2026')
  return services.fileSystem.readBytes(services.sharing.shareFile.mock.lastCall[0])
}

async function deleteAllData() {
  await pressControl('Delete all data')
  await typeText('Type DELETE to confirm', 'delete ')
  await pressControl('Delete all')
  await screen.findByText('All data deleted')
  await pressControl('Done')
}

async function recordFromSettings() {
  const app = await renderBackupApp({ receiverScenario: 'spike' })
  const { targetName, presetKind, raDeg, decDeg, minMHz, maxMHz } = createSessionRecord()
  const fields = { targetName, presetKind, raDeg, decDeg, minMHz, maxMHz, usesReceiver: true }
  await act(() => app.stores.recordingStore.getState().startSession(fields))
  await pressControl('Settings')
  await advanceTime(35_000)
  return app
}

const getSessionCount = ({ stores }) => stores.journalStore.getState().summaries.length

test('acceptance check 11: Export offers a zip with the four file types', async () => {
  const app = await openSettings()
  const zip = await JSZip.loadAsync(await exportZip(app))
  expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\.zip$/),
    expect.objectContaining({ mimeType: 'application/zip' })
  )
  expect(Object.keys(zip.files)).toEqual(
    expect.arrayContaining([
      'sessions.json',
      'targets.json',
      'settings.json',
      expect.stringMatching(/Cygnus-A.*\.csv$/),
    ])
  )
})

test('a double tap on Export opens the share sheet once', async () => {
  const app = await openSettings()
  // shareAsync resolves only when the share sheet closes.
  app.services.sharing.shareFile.mockReturnValue(new Promise(() => {}))
  const row = screen.getByRole('button', { name: /Export local data/ })
  await fireEvent.press(row)
  await fireEvent.press(row)
  await advanceTime(1000)
  expect(app.services.sharing.shareFile).toHaveBeenCalledTimes(1)
})

test('Delete all data does nothing until the confirmation is typed', async () => {
  const app = await openSettings()
  await pressControl('Delete all data')
  await typeText('Type DELETE to confirm', 'DEL')
  await pressControl('Delete all')
  expect(getSessionCount(app)).toBe(1)
})

test('a deleted journal comes back through the preview of its backup', async () => {
  const app = await openSettings()
  app.services.fileSystem.setPickedFile(await exportZip(app))
  await deleteAllData()
  await pressControl(/Restore from backup/)
  await screen.findByText('1 session is not in your journal yet')
  expect(getSessionCount(app)).toBe(0)
  await pressControl('Restore')
  await screen.findByText('Backup restored')
  expect(getSessionCount(await app.relaunchApp())).toBe(1)
})

test('Delete all data during a recording leaves no file behind', async () => {
  const app = await recordFromSettings()
  await deleteAllData()
  await advanceTime(35_000)
  expect(app.services.fileSystem.listPaths()).toEqual([])
})

test('a recording comes back from a backup paused, with its spectrum', async () => {
  const app = await recordFromSettings()
  app.services.fileSystem.setPickedFile(await exportZip(app))
  await deleteAllData()
  await pressControl(/Restore from backup/)
  await screen.findByText('Restore this backup?')
  await pressControl('Restore')
  await screen.findByText('Backup restored')
  const { source } = app.stores.recordingStore.getState()
  expect(app.stores.journalStore.getState().summaries).toMatchObject([{ status: 'paused' }])
  expect(source.getSpectrum('peakHold')).not.toBeNull()
})

test('a truncated backup is refused with its cause', async () => {
  const app = await openSettings()
  app.services.fileSystem.setPickedFile((await exportZip(app)).slice(0, 500))
  await pressControl(/Restore from backup/)
  expect(await screen.findByText(/This zip is incomplete/)).toBeOnTheScreen()
})

test('a failed write shows a notice until Retry succeeds', async () => {
  const { services } = await openSettings()
  services.fileSystem.setDiskFull(true)
  await pressControl(/Reduce Motion/)
  expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen()
  services.fileSystem.setDiskFull(false)
  await pressControl('Retry')
  expect(screen.queryByText('Changes not saved yet')).toBeNull()
})

test('a damaged file is named in a report, which Done dismisses', async () => {
  const app = await openSettings()
  await app.services.fileSystem.writeFile('documents/journal/targets.json', '{"')
  await app.relaunchApp()
  await pressControl('Details')
  expect(screen.getByText('Saved targets')).toBeOnTheScreen()
  await pressControl('Done')
  expect(screen.queryByText('A file was damaged')).toBeNull()
})
