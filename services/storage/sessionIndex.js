import { createSummary, sortSummaries } from '../../domain/journal/summary.js'
import { MARKERS_DIRECTORY, SESSIONS_DIRECTORY } from './paths.js'
import { INDEX_FILE } from './storedFiles.js'

const getMarkerPath = (sessionId, state) => `${MARKERS_DIRECTORY}/${sessionId}.${state}`

/**
 * The summaries of all sessions. The index file is large, so a change to a session does not
 * rewrite it. An empty marker file records that the session is "changed" or "deleted" before its
 * directory is touched, and is removed once the index file agrees with the directory. A launch
 * reads the index and only the marked sessions. Calls must not overlap.
 */
export function createSessionIndex({ fileSystem, jsonFiles, readEntry, deleteSessionFiles }) {
  let summariesById = null
  let isIndexFileOutdated = false
  const markedIds = new Set()
  // Sessions whose directory changed after their summary was computed.
  const staleIds = new Set()

  async function markChanged(sessionId) {
    staleIds.add(sessionId)
    isIndexFileOutdated = true
    if (markedIds.has(sessionId)) return
    await fileSystem.writeFile(getMarkerPath(sessionId, 'changed'), '')
    markedIds.add(sessionId)
  }

  // Without the marker, a kill would leave part of the directory, which would pass for damage.
  async function deleteSession(sessionId) {
    await fileSystem.writeFile(getMarkerPath(sessionId, 'deleted'), '')
    await deleteSessionFiles(sessionId)
    await markChanged(sessionId)
    await fileSystem.deleteFile(getMarkerPath(sessionId, 'deleted'))
  }

  async function loadIndex() {
    for (const markerName of await fileSystem.listDirectory(MARKERS_DIRECTORY)) {
      const [sessionId, state] = markerName.split('.')
      if (state === 'deleted') await deleteSession(sessionId)
      markedIds.add(sessionId)
      staleIds.add(sessionId)
    }
    const storedSummaries = await jsonFiles.readFile(INDEX_FILE)
    if (storedSummaries === null) {
      for (const id of await fileSystem.listDirectory(SESSIONS_DIRECTORY)) staleIds.add(id)
    }
    summariesById = new Map()
    for (const summary of storedSummaries ?? []) summariesById.set(summary.id, summary)
    isIndexFileOutdated = staleIds.size > 0
  }

  async function readSummaries() {
    if (summariesById === null) await loadIndex()
    for (const sessionId of [...staleIds]) {
      const entry = await readEntry(sessionId)
      if (entry) summariesById.set(sessionId, createSummary(entry))
      else summariesById.delete(sessionId)
      staleIds.delete(sessionId)
    }
    return sortSummaries([...summariesById.values()])
  }

  async function writeIndex() {
    if (!isIndexFileOutdated) return
    const summaries = await readSummaries()
    if (jsonFiles.isLocked(INDEX_FILE)) return
    await jsonFiles.writeFile(INDEX_FILE, summaries)
    for (const sessionId of [...markedIds]) {
      markedIds.delete(sessionId)
      await fileSystem.deleteFile(getMarkerPath(sessionId, 'changed'))
    }
    isIndexFileOutdated = false
  }

  return {
    readSummaries,
    writeIndex,
    markChanged,
    deleteSession,
    getSummary: (sessionId) => summariesById?.get(sessionId),
  }
}
