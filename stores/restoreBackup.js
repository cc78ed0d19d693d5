import { BackupError } from '../domain/export/backupFormat.js'
import { mergeLibraryList, mergeSettings, planSessionMerge } from '../domain/export/mergeBackup.js'
import { LIBRARY_LIST_NAMES } from '../domain/journal/librarySchema.js'
import { isInProgress } from '../domain/journal/summary.js'

/** What a validated backup holds, compared with the journal's `summaries`. */
export function createBackupPreview(backup, summaries) {
  const localIds = new Set(summaries.map(({ id }) => id))
  const startTimes = backup.sessions.map(({ startUT }) => startUT).sort()
  return {
    createdUT: backup.createdUT,
    sessionCount: backup.sessions.length,
    newSessionCount: backup.sessions.filter(({ id }) => !localIds.has(id)).length,
    firstStartUT: startTimes[0] ?? null,
    lastStartUT: startTimes[startTimes.length - 1] ?? null,
    eventCount: backup.eventCount,
    targetCount: backup.library.targets.length,
    bandCount: backup.library.bands.length,
    maskCount: backup.library.masks.length,
    referenceCount: backup.library.references.length,
  }
}

async function readLocalSession(storage, sessionId) {
  const entry = await storage.readEntry(sessionId)
  if (!entry) return null
  const spectra = await storage.readSessionFile(sessionId, 'spectra')
  const comparison = await storage.readSessionFile(sessionId, 'comparison')
  return { ...entry, spectra, comparison }
}

/** Resolves to 'added', 'updated' or 'unchanged'. */
async function restoreSession({ storage, journalStore }, backup, session) {
  const sessionData = await backup.readSessionData(session.id)
  const local = await readLocalSession(storage, session.id)
  const parts = planSessionMerge({
    local,
    backup: { session, ...sessionData },
    isAnotherInProgress: journalStore.getState().summaries.some(isInProgress),
  })
  if (parts.length === 0) return 'unchanged'

  for (const [partName, value] of parts) await storage.writeSessionFile(session.id, partName, value)
  const { spectra, comparison, ...entry } = { events: [], ...local, ...Object.fromEntries(parts) }
  journalStore.getState().showRestoredEntry(entry)
  return local ? 'updated' : 'added'
}

async function restoreLibrary({ libraryStore, settingsStore }, backup) {
  for (const listName of LIBRARY_LIST_NAMES) {
    const { [listName]: localRecords, replaceList } = libraryStore.getState()
    await replaceList(listName, mergeLibraryList(listName, localRecords, backup.library[listName]))
  }
  const { settings, replaceSettings } = settingsStore.getState()
  await replaceSettings(mergeSettings(settings, backup.settings))
  libraryStore.getState().clearUnknownDefaultBands()
}

/** Merges a validated backup into the journal. Resolves to the number of sessions by outcome. */
export async function restoreBackup(stores, backup, reportProgress) {
  const { storage, storageStatusStore } = stores
  const sessionCounts = { added: 0, updated: 0, unchanged: 0 }

  // Failed writes wait in memory for a retry, so a restore must not go on producing them.
  function checkWrites() {
    if (storageStatusStore.getState().failedWriteCount > 0) throw new BackupError('diskFull')
  }

  await storage.flushWrites()
  checkWrites()
  await restoreLibrary(stores, backup)
  checkWrites()
  for (const [index, session] of backup.sessions.entries()) {
    sessionCounts[await restoreSession(stores, backup, session)] += 1
    checkWrites()
    await reportProgress((index + 1) / backup.sessions.length)
  }
  await storage.flushWrites()
  return sessionCounts
}
