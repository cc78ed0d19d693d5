import { createId } from '../../domain/journal/createId.js'
import { salvageSession } from '../../domain/journal/salvage.js'
import backupText from '../../localization/en/backup.js'
import { createJsonFiles } from './jsonFiles.js'
import { getSessionDirectory, getShareDirectory, QUARANTINE_DIRECTORY } from './paths.js'
import { createSessionIndex } from './sessionIndex.js'
import { getSessionFile, SESSION_PART_NAMES } from './storedFiles.js'

/** The files of the journal directory, kept consistent with each other. Calls must not overlap. */
export function createJournalFiles({ fileSystem, clock, reportProblem }) {
  const jsonFiles = createJsonFiles({ fileSystem, quarantineFile, reportProblem })
  const index = createSessionIndex({ fileSystem, jsonFiles, readEntry, deleteSessionFiles })

  async function quarantineFile({ path, name, sessionId }) {
    if (sessionId) await index.markChanged(sessionId)
    const fileName = [sessionId, name, createId()].filter(Boolean).join('_')
    await fileSystem.moveFile(path, `${QUARANTINE_DIRECTORY}/${fileName}.json`)
  }

  async function writeFile(file, data) {
    if (file.sessionId) await index.markChanged(file.sessionId)
    await jsonFiles.writeFile(file, data)
  }

  async function hasStoredParts(sessionId) {
    const fileNames = await fileSystem.listDirectory(getSessionDirectory(sessionId))
    return SESSION_PART_NAMES.some((name) => fileNames.includes(`${name}.json`))
  }

  /** Resolves to `{ session, events, candidates }`, or null for an unknown or newer session. */
  async function readEntry(sessionId) {
    const eventsFile = getSessionFile(sessionId, 'events')
    const candidatesFile = getSessionFile(sessionId, 'candidates')
    const events = (await jsonFiles.readFile(eventsFile)) ?? []
    const candidates = (await jsonFiles.readFile(candidatesFile)) ?? []

    const salvageData = (fields) =>
      salvageSession({
        sessionId,
        fields,
        summary: index.getSummary(sessionId),
        events,
        fallbackName: backupText.recoveredSessionName,
        timeMs: clock.getCurrentTime(),
      })
    const sessionFile = { ...getSessionFile(sessionId, 'session'), salvageData }
    const session = await jsonFiles.readFile(sessionFile)

    if ([sessionFile, eventsFile, candidatesFile].some(jsonFiles.isLocked)) return null
    if (session) return { session, events, candidates }
    if (!(await hasStoredParts(sessionId))) return null

    reportProblem('damaged', sessionFile)
    const salvagedSession = salvageData(null)
    // If this write fails, the next read salvages the record again.
    await writeFile(sessionFile, salvagedSession).catch(() => {})
    return { session: salvagedSession, events, candidates }
  }

  async function deleteSessionFiles(sessionId) {
    await fileSystem.deleteDirectory(getSessionDirectory(sessionId))
    jsonFiles.unlockDirectory(getSessionDirectory(sessionId))
    await fileSystem.deleteDirectory(getShareDirectory(sessionId))
    for (const fileName of await fileSystem.listDirectory(QUARANTINE_DIRECTORY)) {
      if (!fileName.startsWith(`${sessionId}_`)) continue
      await fileSystem.deleteFile(`${QUARANTINE_DIRECTORY}/${fileName}`)
    }
  }

  return {
    readFile: jsonFiles.readFile,
    writeFile,
    readEntry,
    readSummaries: index.readSummaries,
    writeIndex: index.writeIndex,
    deleteSession: index.deleteSession,
  }
}
