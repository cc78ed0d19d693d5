import * as v from 'valibot'

import {
  BACKUP_APP_NAME,
  BackupError,
  createSizeCheck,
  getSessionDataFileName,
  MANIFEST_FILE_NAME,
  manifestSchema,
  sessionDataSchema,
} from '../../../domain/export/backupFormat.js'
import { LIBRARY_RECORD_SCHEMAS, settingsSchema } from '../../../domain/journal/librarySchema.js'
import { sessionSchema } from '../../../domain/journal/sessionSchema.js'
import { FORMAT_VERSION } from '../../../domain/journal/storedFormat.js'
import { readZipDirectory, readZipEntry } from './zipReader.js'

/** The directory of the manifest, which is not the top level after unpacking and zipping again. */
function findRootPath(entryNames) {
  const manifestPaths = entryNames
    .filter((name) => name.split('/').pop() === MANIFEST_FILE_NAME && !name.includes('__MACOSX/'))
    .map((name) => name.slice(0, -MANIFEST_FILE_NAME.length))
  const rootPaths = manifestPaths.filter(
    (path) => manifestPaths.length === 1 || entryNames.includes(`${path}sessions.json`)
  )
  if (rootPaths.length === 0) throw new BackupError('notBackup')
  if (rootPaths.length > 1) throw new BackupError('severalBackups')
  return rootPaths[0]
}

/** Maps names relative to the manifest's directory to their entries. */
function findBackupEntries(entries) {
  const unsafeEntry = entries.find(({ name }) => name.split('/').includes('..'))
  if (unsafeEntry) throw new BackupError('unsafeName', { fileName: unsafeEntry.name })

  const rootPath = findRootPath(entries.map(({ name }) => name))
  const backupEntries = entries.filter(({ name }) => name.startsWith(rootPath))
  const checkEntrySize = createSizeCheck()
  for (const entry of backupEntries) checkEntrySize(Math.max(entry.sizeBytes, entry.packedBytes))
  return new Map(backupEntries.map((entry) => [entry.name.slice(rootPath.length), entry]))
}

function parseValue(schema, value, fileName, recordNumber) {
  const result = v.safeParse(schema, value, { abortEarly: true })
  if (result.success) return result.output
  const fieldName = v.getDotPath(result.issues[0])
  if (fieldName === null) throw new BackupError('damagedFile', { fileName })
  throw new BackupError(recordNumber ? 'invalidRecord' : 'invalidField', {
    fileName,
    recordNumber,
    fieldName,
  })
}

/**
 * Validates every record of the backup in `file`, or throws a BackupError. Resolves to
 * `{ createdUT, sessions, settings, library, eventCount, readSessionData(sessionId) }`. A session's
 * events and spectra are not kept in memory: `readSessionData` reads them again.
 */
export async function readBackup({ file, reportProgress, yieldToUi }) {
  const entriesByName = findBackupEntries(await readZipDirectory(file))

  async function readJson(fileName, verifiesChecksum = true) {
    const entry = entriesByName.get(fileName)
    if (!entry) throw new BackupError('missingFile', { fileName })
    const bytes = await readZipEntry(file, entry, { verifiesChecksum, yieldToUi })
    await yieldToUi()
    try {
      return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    } catch {
      throw new BackupError('damagedFile', { fileName })
    }
  }

  async function readRecords(fileName, recordSchema) {
    const values = await readJson(fileName)
    if (!Array.isArray(values)) throw new BackupError('damagedFile', { fileName })
    const records = []
    for (const value of values) {
      records.push(parseValue(recordSchema, value, fileName, records.length + 1))
      await yieldToUi()
    }
    return records
  }

  async function readSessionData(sessionId, verifiesChecksum) {
    const fileName = getSessionDataFileName(sessionId)
    return parseValue(sessionDataSchema, await readJson(fileName, verifiesChecksum), fileName)
  }

  const manifest = await readJson(MANIFEST_FILE_NAME)
  if (manifest?.app !== BACKUP_APP_NAME) throw new BackupError('notBackup')
  if (manifest.formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat')
  const { createdUT } = parseValue(manifestSchema, manifest, MANIFEST_FILE_NAME)

  const settings = parseValue(settingsSchema, await readJson('settings.json'), 'settings.json')
  const library = {}
  for (const [listName, recordSchema] of Object.entries(LIBRARY_RECORD_SCHEMAS)) {
    library[listName] = await readRecords(`${listName}.json`, recordSchema)
  }
  const sessions = await readRecords('sessions.json', sessionSchema)

  let eventCount = 0
  for (const [index, { id }] of sessions.entries()) {
    eventCount += (await readSessionData(id, true)).events.length
    await reportProgress((index + 1) / sessions.length)
  }

  return {
    createdUT,
    sessions,
    settings,
    library,
    eventCount,
    readSessionData: (sessionId) => readSessionData(sessionId, false),
  }
}
