import {
  BACKUP_APP_NAME,
  createSizeCheck,
  getBackupFileName,
  getEventCsvFileName,
  getSessionDataFileName,
  MANIFEST_FILE_NAME,
} from '../../../domain/export/backupFormat.js'
import { formatEventCsv } from '../../../domain/export/eventCsv.js'
import { LIBRARY_LIST_NAMES } from '../../../domain/journal/librarySchema.js'
import { DEFAULT_SETTINGS } from '../../../domain/journal/settings.js'
import { FORMAT_VERSION } from '../../../domain/journal/storedFormat.js'
import { BACKUP_DIRECTORY } from '../paths.js'
import { writeZip } from './zipWriter.js'

// The part of the progress bar for reading the session records.
const READ_FRACTION = 0.1

const createTextEntry = (name, readText) => ({
  name,
  readBytes: async () => new TextEncoder().encode(await readText()),
})

const createReadableJsonEntry = (name, readValue) =>
  createTextEntry(name, async () => `${JSON.stringify(await readValue(), null, 2)}\n`)

function createSessionEntries(storage, entry) {
  const { session, events, candidates } = entry
  return [
    createTextEntry(getEventCsvFileName(session), () => formatEventCsv(entry)),
    createTextEntry(getSessionDataFileName(session.id), async () => {
      const spectra = await storage.readSessionFile(session.id, 'spectra')
      const comparison = await storage.readSessionFile(session.id, 'comparison')
      return JSON.stringify({ events, candidates, spectra, comparison })
    }),
  ]
}

// Everything comes through storage, which validates it with the schemas that Restore applies.
async function listZipEntries({ storage, createdUT, reportProgress }) {
  const summaries = await storage.readSummaries()
  const journalEntries = []
  for (const [index, { id }] of summaries.entries()) {
    const entry = await storage.readEntry(id)
    if (entry) journalEntries.push(entry)
    await reportProgress((READ_FRACTION * (index + 1)) / summaries.length)
  }

  const manifest = { app: BACKUP_APP_NAME, formatVersion: FORMAT_VERSION, createdUT }
  const settings = (await storage.readLibraryFile('settings')) ?? DEFAULT_SETTINGS
  return [
    createReadableJsonEntry(MANIFEST_FILE_NAME, () => manifest),
    createReadableJsonEntry('sessions.json', () => journalEntries.map(({ session }) => session)),
    createReadableJsonEntry('settings.json', () => ({ ...settings, lastExportUT: createdUT })),
    ...LIBRARY_LIST_NAMES.map((name) =>
      createReadableJsonEntry(
        `${name}.json`,
        async () => (await storage.readLibraryFile(name)) ?? []
      )
    ),
    ...journalEntries.flatMap((entry) => createSessionEntries(storage, entry)),
    ...(await storage.listQuarantinedFiles()).map((fileName) => ({
      name: `damaged/${fileName}`,
      readBytes: () => storage.readQuarantinedFile(fileName),
    })),
  ]
}

/**
 * Writes the whole journal to a zip in the cache, in place of the previous one, and resolves to its
 * path. `reportProgress(fraction)` is awaited between steps, and can throw to cancel.
 */
export async function writeBackup({ storage, fileSystem, createdUT, reportProgress }) {
  const path = `${BACKUP_DIRECTORY}/${getBackupFileName(createdUT)}`
  await fileSystem.deleteDirectory(BACKUP_DIRECTORY)
  const entries = await listZipEntries({ storage, createdUT, reportProgress })
  const checkEntrySize = createSizeCheck()
  let writtenCount = 0

  async function appendBytes(bytes) {
    checkEntrySize(bytes.length)
    await fileSystem.appendBytes(path, bytes)
    writtenCount += 1
    await reportProgress(READ_FRACTION + ((1 - READ_FRACTION) * writtenCount) / entries.length)
  }

  try {
    await writeZip({ entries, date: new Date(createdUT), appendBytes })
  } catch (error) {
    await fileSystem.deleteDirectory(BACKUP_DIRECTORY)
    throw error
  }
  return path
}
