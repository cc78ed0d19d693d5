import { interruptSession } from '../journal/interruptSession.js'
import { mergeReferences } from '../journal/references.js'
import { PREFERENCE_NAMES } from '../journal/settings.js'
import { isUpdatedLater } from '../journal/storedFormat.js'
import { isInProgress } from '../journal/summary.js'
import { mergeComparisons } from '../solar/comparison.js'

/** The union by id, with the later version of each record. Returns `localRecords` if unchanged. */
function mergeRecords(localRecords, backupRecords) {
  const recordsById = new Map(localRecords.map((record) => [record.id, record]))
  let isChanged = false
  for (const record of backupRecords) {
    const localRecord = recordsById.get(record.id)
    if (localRecord && !isUpdatedLater(record, localRecord)) continue
    recordsById.set(record.id, record)
    isChanged = true
  }
  return isChanged ? [...recordsById.values()] : localRecords
}

export function mergeLibraryList(listName, localRecords, backupRecords) {
  const merge = listName === 'references' ? mergeReferences : mergeRecords
  return merge(localRecords, backupRecords)
}

/** Takes from the backup each preference that the observer has not changed on this phone. */
export function mergeSettings(localSettings, backupSettings) {
  const settings = { ...localSettings }
  for (const name of PREFERENCE_NAMES) {
    if (!localSettings.changedNames.includes(name)) settings[name] = backupSettings[name]
  }
  settings.changedNames = PREFERENCE_NAMES.filter((name) =>
    [localSettings, backupSettings].some(({ changedNames }) => changedNames.includes(name))
  )
  const exportTimes = [localSettings.lastExportUT, backupSettings.lastExportUT]
  settings.lastExportUT = exportTimes.filter(Boolean).sort().pop() ?? null
  return settings
}

/** The comparison to store, or null if the backup adds nothing to the local one. */
function findComparisonUpdate(localComparison, backupComparison) {
  if (!localComparison || !backupComparison) return backupComparison
  const isSameAsLocal = (other) => JSON.stringify(other) === JSON.stringify(localComparison)
  if (isSameAsLocal(backupComparison)) return null
  const comparison = mergeComparisons(localComparison, backupComparison)
  return isSameAsLocal(comparison) ? null : comparison
}

/**
 * Returns the parts of one session that a restore must write, as `[partName, value]` in write
 * order. `local` and `backup` are `{ session, events, candidates, spectra, comparison }`; `local`
 * is null for a session that the journal lacks.
 */
export function planSessionMerge({ local, backup, isAnotherInProgress }) {
  const isBackupLater = !local || isUpdatedLater(backup.session, local.session)
  // The recorder owns the session in progress, and releases it when it is completed.
  const isCompletedByBackup =
    isBackupLater && local?.session.status === 'paused' && !isInProgress(backup.session)
  if (local && isInProgress(local.session) && !isCompletedByBackup) return []

  // Only the same recording can supply what a damaged file lost.
  const isSameRecording = local?.session.checkpointUT === backup.session.checkpointUT
  const parts = []

  const localEvents = local?.events ?? []
  const events = mergeRecords(localEvents, backup.events)
  if (events !== localEvents) parts.push(['events', events])

  const areCandidatesLost =
    isSameRecording && local.candidates.length === 0 && backup.candidates.length > 0
  if (isBackupLater || areCandidatesLost) parts.push(['candidates', backup.candidates])

  if (backup.spectra && (isBackupLater || !local.spectra)) parts.push(['spectra', backup.spectra])

  const comparison = findComparisonUpdate(local?.comparison, backup.comparison)
  if (comparison) parts.push(['comparison', comparison])

  if (!isBackupLater) return parts
  const session = isInProgress(backup.session)
    ? interruptSession(backup.session, isAnotherInProgress ? 'completed' : 'paused')
    : backup.session
  // After a kill, the next restore finishes the work: it fills the missing parts of a new session,
  // and still finds the record of an existing one to be older.
  return local ? [...parts, ['session', session]] : [['session', session], ...parts]
}
