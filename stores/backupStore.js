import { createStore } from 'zustand/vanilla'

import { BackupError } from '../domain/export/backupFormat.js'
import { toIsoString } from '../domain/journal/formatTime.js'
import { readBackup } from '../services/storage/backup/readBackup.js'
import { writeBackup } from '../services/storage/backup/writeBackup.js'
import { createBackupPreview, restoreBackup } from './restoreBackup.js'

const MAX_BLOCKING_MS = 30

const IDLE_STATE = { phase: 'idle', progress: 0, preview: null, sessionCounts: null, failure: null }

/**
 * Export, Restore and Delete all data. One runs at a time, so a second tap does nothing.
 *
 * Export:  idle → exporting → sharing → idle
 * Restore: idle → picking → checking → preview → restoring → restored → idle
 * Delete:  idle → deleting → deleted → idle
 *
 * In the phase 'failed', `failure` is `{ phase, errorCode, details }`.
 */
export function createBackupStore(stores) {
  const { services, storage, settingsStore, libraryStore, journalStore, storageStatusStore } =
    stores
  const { clock, fileSystem, sharing } = services
  let checkedBackup = null
  let isCancelled = false
  let lastYieldMs = 0

  return createStore((set, get) => {
    // Promises and setImmediate are microtasks in React Native. Only a timer lets the UI run.
    async function yieldToUi() {
      if (Math.abs(clock.getCurrentTime() - lastYieldMs) >= MAX_BLOCKING_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0))
        lastYieldMs = clock.getCurrentTime()
      }
      if (isCancelled) throw new BackupError('cancelled')
    }

    function reportProgress(fraction) {
      const progress = Math.floor(fraction * 100) / 100
      if (progress !== get().progress) set({ progress })
      return yieldToUi()
    }

    /** Runs `operation` in `phase` if the store is in `expectedPhase`, and applies its result. */
    async function runOperation(expectedPhase, phase, operation) {
      if (get().phase !== expectedPhase) return
      isCancelled = false
      lastYieldMs = clock.getCurrentTime()
      set({ phase, progress: 0 })
      try {
        set({ ...IDLE_STATE, ...(await operation()) })
      } catch (error) {
        const { errorCode = 'fileAccess', details = {} } = error instanceof BackupError ? error : {}
        const failure = { phase: get().phase, errorCode, details }
        set(isCancelled ? IDLE_STATE : { ...IDLE_STATE, phase: 'failed', failure })
      }
    }

    return {
      ...IDLE_STATE,

      exportBackup: ({ dialogTitle } = {}) =>
        runOperation('idle', 'exporting', async () => {
          const createdUT = toIsoString(clock.getCurrentTime())
          const path = await writeBackup({ storage, fileSystem, createdUT, reportProgress })
          await settingsStore.getState().updateSettings({ lastExportUT: createdUT })
          set({ phase: 'sharing' })
          await sharing.shareFile(path, { mimeType: 'application/zip', dialogTitle })
        }),

      /** Picks a file and validates all of it. The journal is not changed. */
      pickBackup: () =>
        runOperation('idle', 'picking', async () => {
          const file = await fileSystem.pickFile()
          if (!file) return IDLE_STATE
          set({ phase: 'checking' })
          checkedBackup = await readBackup({ file, reportProgress, yieldToUi })
          const preview = createBackupPreview(checkedBackup, journalStore.getState().summaries)
          return { phase: 'preview', preview }
        }),

      confirmRestore: () =>
        runOperation('preview', 'restoring', async () => ({
          phase: 'restored',
          sessionCounts: await restoreBackup(stores, checkedBackup, reportProgress),
        })),

      deleteAllData: () =>
        runOperation('idle', 'deleting', async () => {
          // The journal is emptied first, which stops the recorder and every later write to it.
          journalStore.getState().resetJournal()
          libraryStore.getState().resetLibrary()
          settingsStore.getState().resetSettings()
          storageStatusStore.getState().clearProblems()
          await storage.deleteAll()
          if (storageStatusStore.getState().failedWriteCount > 0)
            throw new BackupError('fileAccess')
          return { phase: 'deleted' }
        }),

      /** Cancels an export or a check, or closes a preview or an outcome. */
      dismissOperation() {
        const { phase } = get()
        if (['exporting', 'checking'].includes(phase)) isCancelled = true
        if (['preview', 'restored', 'deleted', 'failed'].includes(phase)) {
          checkedBackup = null
          set(IDLE_STATE)
        }
      },
    }
  })
}
