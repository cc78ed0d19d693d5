import { createStorage } from '../services/storage/createStorage.js'
import { createBackupStore } from './backupStore.js'
import { createDeviceStore } from './deviceStore.js'
import { createJournalStore } from './journalStore.js'
import { createLibraryStore } from './libraryStore.js'
import { createReceiverCheckStore } from './receiverCheckStore.js'
import { createRecordingStore } from './recordingStore.js'
import { createSettingsStore } from './settingsStore.js'
import { createShareStore } from './shareStore.js'
import { createSiteStore } from './siteStore.js'
import { createSolarStore } from './solarStore.js'
import { createStorageStatusStore } from './storageStatusStore.js'

// A factory receives `services`, `storage` and the stores that are listed before it.
const STORE_FACTORIES = {
  deviceStore: createDeviceStore,
  storageStatusStore: createStorageStatusStore,
  settingsStore: createSettingsStore,
  libraryStore: createLibraryStore,
  journalStore: createJournalStore,
  backupStore: createBackupStore,
  recordingStore: createRecordingStore,
  receiverCheckStore: createReceiverCheckStore,
  shareStore: createShareStore,
  siteStore: createSiteStore,
  solarStore: createSolarStore,
}

export function createStores(services) {
  const storage = createStorage(services)
  const stores = {}
  for (const [storeName, createStore] of Object.entries(STORE_FACTORIES)) {
    stores[storeName] = createStore({ services, storage, ...stores })
  }
  return stores
}

/**
 * Reads the journal, and takes up a session that was in progress when the app last ran. Rejects if
 * a journal directory cannot be read, and can then be called again.
 */
export async function loadStores({ settingsStore, libraryStore, journalStore, recordingStore }) {
  await settingsStore.getState().loadSettings()
  await libraryStore.getState().loadLibrary()
  await journalStore.getState().loadJournal()
  await recordingStore.getState().restoreSession()
}
