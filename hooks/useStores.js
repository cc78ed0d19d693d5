import { createContext, useContext } from 'react'
import { useStore } from 'zustand'

export const StoresContext = createContext(null)

/** The stores themselves, for reading state in a handler without subscribing to it. */
export function useStores() {
  return useContext(StoresContext)
}

function createStoreHook(storeName) {
  return function useSelectedState(selector) {
    return useStore(useStores()[storeName], selector)
  }
}

export const useBackupStore = createStoreHook('backupStore')
export const useDeviceStore = createStoreHook('deviceStore')
export const useJournalStore = createStoreHook('journalStore')
export const useLibraryStore = createStoreHook('libraryStore')
export const useReceiverCheckStore = createStoreHook('receiverCheckStore')
export const useRecordingStore = createStoreHook('recordingStore')
export const useSettingsStore = createStoreHook('settingsStore')
export const useShareStore = createStoreHook('shareStore')
export const useSiteStore = createStoreHook('siteStore')
export const useSolarStore = createStoreHook('solarStore')
export const useStorageStatusStore = createStoreHook('storageStatusStore')
