import { createStorage } from '../../services/storage/createStorage.js'
import { createBackupStore } from '../../stores/backupStore.js'
import { createJournalStore } from '../../stores/journalStore.js'
import { createLibraryStore } from '../../stores/libraryStore.js'
import { createSettingsStore } from '../../stores/settingsStore.js'
import { createStorageStatusStore } from '../../stores/storageStatusStore.js'
import { createMemoryFileSystem } from '../fakes/memoryFileSystem.js'

export const LAUNCH_TIME_MS = Date.parse('2026-03-15T12:00:00.000Z')

/** Creates and loads the persistence stores on `fileSystem`. The getters return current state. */
export async function launchJournal(fileSystem = createMemoryFileSystem()) {
  const clock = { timeMs: LAUNCH_TIME_MS, getCurrentTime: () => clock.timeMs }
  const sharedPaths = []
  const sharing = { shareFile: async (path) => sharedPaths.push(path) }
  const storage = createStorage({ fileSystem, clock })
  const stores = { services: { clock, fileSystem, sharing }, storage }
  stores.storageStatusStore = createStorageStatusStore(stores)
  stores.settingsStore = createSettingsStore(stores)
  stores.libraryStore = createLibraryStore(stores)
  stores.journalStore = createJournalStore(stores)
  stores.backupStore = createBackupStore(stores)

  await stores.settingsStore.getState().loadSettings()
  await stores.libraryStore.getState().loadLibrary()
  await stores.journalStore.getState().loadJournal()
  await storage.flushWrites()

  return {
    ...stores,
    clock,
    fileSystem,
    sharing,
    sharedPaths,
    getJournal: stores.journalStore.getState,
    getLibrary: stores.libraryStore.getState,
    getSettings: stores.settingsStore.getState,
    getBackup: stores.backupStore.getState,
    getStatus: stores.storageStatusStore.getState,
    relaunchApp: () => launchJournal(fileSystem.simulateRestart()),
  }
}
