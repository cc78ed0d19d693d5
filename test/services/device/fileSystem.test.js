import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { createFileSystem } from '../../../services/device/fileSystem.js'
import { createSharing } from '../../../services/device/sharing.js'
import { fillJournal, readJournalContent } from '../../fixtures/journalContent.js'
import { launchJournal } from '../../support/launchJournal.js'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const fileSystem = createFileSystem()

const listRootNames = () =>
  [Paths.document, Paths.cache].flatMap((root) => root.list().map(({ name }) => name))

function mockPickedPath(path) {
  const result = new File(fileSystem.getUri(path))
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result })
}

afterEach(() => {
  for (const root of [Paths.document, Paths.cache]) root.list().forEach((child) => child.delete())
})

test('writeFile creates the parent directories and writes UTF-8', async () => {
  await fileSystem.writeFile('documents/a/b/c.json', 'Böe 📡')
  expect(await new File(Paths.document, 'a/b/c.json').text()).toBe('Böe 📡')
})

test('a missing file reads as null and a missing directory lists as empty', async () => {
  expect(await fileSystem.readText('documents/missing')).toBeNull()
  expect(await fileSystem.readBytes('documents/missing')).toBeNull()
  expect(await fileSystem.listDirectory('documents/missing')).toEqual([])
})

test('deleting a missing file or directory succeeds', async () => {
  await expect(fileSystem.deleteFile('cache/missing')).resolves.toBeUndefined()
  await expect(fileSystem.deleteDirectory('cache/missing')).resolves.toBeUndefined()
})

test('moveFile replaces the destination', async () => {
  await fileSystem.writeFile('documents/new', 'new')
  await fileSystem.writeFile('documents/old', 'old')
  await fileSystem.moveFile('documents/new', 'documents/old')
  expect(listRootNames()).toEqual(['old'])
  expect(await fileSystem.readText('documents/old')).toBe('new')
})

test('appendBytes creates a file and extends it', async () => {
  await fileSystem.appendBytes('cache/a/bytes', Uint8Array.of(1, 2))
  await fileSystem.appendBytes('cache/a/bytes', Uint8Array.of(3))
  expect([...(await fileSystem.readBytes('cache/a/bytes'))]).toEqual([1, 2, 3])
})

test('pickFile resolves to null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null })
  expect(await fileSystem.pickFile()).toBeNull()
})

test('shareFile passes the URI of the file to the share sheet', async () => {
  const options = { mimeType: 'application/zip', dialogTitle: 'Save' }
  await createSharing(fileSystem).shareFile('cache/exports/a.zip', options)
  expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'exports/a.zip').uri, options)
})

test('a journal reopens from the files', async () => {
  const app = await launchJournal(fileSystem)
  await fillJournal(app)
  const reopenedApp = await launchJournal(fileSystem)
  expect(await readJournalContent(reopenedApp)).toEqual(await readJournalContent(app))
})

test('a journal is exported, deleted and restored', async () => {
  const app = await launchJournal(fileSystem)
  await fillJournal(app)
  await app.getBackup().exportBackup()
  const expectedContent = await readJournalContent(app)
  await fileSystem.moveFile(app.sharedPaths[0], 'cache/picked.zip')

  await app.getBackup().deleteAllData()
  expect(new Directory(Paths.document).list()).toEqual([])

  app.getBackup().dismissOperation()
  mockPickedPath('cache/picked.zip')
  await app.getBackup().pickBackup()
  await app.getBackup().confirmRestore()
  expect(await readJournalContent(await launchJournal(fileSystem))).toEqual(expectedContent)
})
