import { createJournalFiles } from './journalFiles.js'
import {
  DELETE_ALL_MARKER_PATH,
  EXPORTS_DIRECTORY,
  getSessionDirectory,
  getShareDirectory,
  JOURNAL_DIRECTORY,
  QUARANTINE_DIRECTORY,
} from './paths.js'
import { getLibraryFile, getSessionFile, INDEX_FILE } from './storedFiles.js'
import { createTaskQueue } from './taskQueue.js'

/**
 * The journal on disk. Operations run in the order of the calls, and a read returns the latest
 * value even if writing it failed. Writes and deletes never reject: a failure is reported to the
 * status listeners and retried. A value must not be mutated after it is passed in.
 */
export function createStorage({ fileSystem, clock }) {
  const statusListeners = new Set()
  let journalFiles = null
  let isDeleteAllPending = false
  const pendingDeletionIds = new Set()

  function publishStatus(event) {
    for (const listener of statusListeners) listener(event)
  }

  function reportProblem(kind, { name, sessionId = null }) {
    publishStatus({ problem: { kind, fileName: name, sessionId } })
  }

  // Runs before each task, so that nothing is read from or added to a half-deleted journal.
  async function prepareJournal() {
    if (journalFiles && !isDeleteAllPending) return
    journalFiles = null
    if (isDeleteAllPending) {
      await fileSystem.writeFile(DELETE_ALL_MARKER_PATH, '')
      isDeleteAllPending = false
    }
    if ((await fileSystem.readText(DELETE_ALL_MARKER_PATH)) !== null) {
      await fileSystem.deleteDirectory(JOURNAL_DIRECTORY)
      await fileSystem.deleteDirectory(EXPORTS_DIRECTORY)
      await fileSystem.deleteFile(DELETE_ALL_MARKER_PATH)
    }
    journalFiles = createJournalFiles({ fileSystem, clock, reportProblem })
  }

  const queue = createTaskQueue({
    prepareTask: prepareJournal,
    onFailureCountChange: (failedWriteCount) => publishStatus({ failedWriteCount }),
  })

  async function finishSessionDeletion(sessionId) {
    if (!pendingDeletionIds.has(sessionId)) return
    await journalFiles.deleteSession(sessionId)
    pendingDeletionIds.delete(sessionId)
  }

  function readFile(file) {
    return queue.runTask(async () => {
      await finishSessionDeletion(file.sessionId)
      return queue.getUnsavedValue(file.path) ?? journalFiles.readFile(file)
    })
  }

  function writeFile(file, data) {
    async function writeData(latestData) {
      await finishSessionDeletion(file.sessionId)
      await journalFiles.writeFile(file, latestData)
    }
    return queue.queueWrite(file.path, writeData, data)
  }

  function readEntry(sessionId) {
    return queue.runTask(async () => {
      await finishSessionDeletion(sessionId)
      const storedEntry = await journalFiles.readEntry(sessionId)
      const getLatestValue = (name) =>
        queue.getUnsavedValue(getSessionFile(sessionId, name).path) ?? storedEntry?.[name]
      const session = getLatestValue('session')
      if (!session) return null
      const events = getLatestValue('events') ?? []
      return { session, events, candidates: getLatestValue('candidates') ?? [] }
    })
  }

  const writeIndex = () => queue.queueWrite(INDEX_FILE.path, () => journalFiles.writeIndex())

  return {
    /** `listener` receives `{ failedWriteCount }` or `{ problem: { kind, fileName, sessionId } }`. */
    subscribeToStatus(listener) {
      statusListeners.add(listener)
      return () => statusListeners.delete(listener)
    },

    /** `name` is "settings", "targets", "bands", "masks" or "references". Null when not stored. */
    readLibraryFile: (name) => readFile(getLibraryFile(name)),
    writeLibraryFile: (name, data) => writeFile(getLibraryFile(name), data),

    /** `name` is "session", "events", "candidates", "spectra" or "comparison". */
    readSessionFile: (sessionId, name) => readFile(getSessionFile(sessionId, name)),
    writeSessionFile: (sessionId, name, data) => writeFile(getSessionFile(sessionId, name), data),

    readEntry,

    /** Resolves to the summaries of the stored sessions, newest first. */
    readSummaries: () => queue.runTask(() => journalFiles.readSummaries()),

    /** Resolves to the path of a new file that both deletes remove, or null after a delete. */
    writeShareFile: (sessionId, fileName, content) =>
      queue.runTask(async () => {
        await finishSessionDeletion(sessionId)
        if ((await fileSystem.listDirectory(getSessionDirectory(sessionId))).length === 0)
          return null
        const path = `${getShareDirectory(sessionId)}/${fileName}`
        await fileSystem.writeFile(path, content)
        return path
      }),

    listQuarantinedFiles: () => queue.runTask(() => fileSystem.listDirectory(QUARANTINE_DIRECTORY)),
    readQuarantinedFile: (fileName) =>
      queue.runTask(() => fileSystem.readBytes(`${QUARANTINE_DIRECTORY}/${fileName}`)),

    async deleteSession(sessionId) {
      queue.cancelWrites(`${getSessionDirectory(sessionId)}/`)
      pendingDeletionIds.add(sessionId)
      await queue.queueWrite(getSessionDirectory(sessionId), () => finishSessionDeletion(sessionId))
      // The index holds the session's notes as search text.
      await writeIndex()
    },

    deleteAll() {
      queue.cancelWrites(JOURNAL_DIRECTORY)
      pendingDeletionIds.clear()
      isDeleteAllPending = true
      return queue.queueWrite(DELETE_ALL_MARKER_PATH, prepareJournal)
    },

    retryFailedWrites: queue.retryFailedWrites,

    /** Resolves after every queued write was attempted and the index file was brought up to date. */
    async flushWrites() {
      await queue.retryFailedWrites()
      await writeIndex()
      await queue.runTask(() => {}).catch(() => {})
    },
  }
}
