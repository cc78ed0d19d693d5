import { createStore } from 'zustand/vanilla'

import { BUILT_IN_BANDS } from '../domain/journal/bands.js'
import { createId } from '../domain/journal/createId.js'
import { toIsoString } from '../domain/journal/formatTime.js'
import { EMPTY_LIBRARY, LIBRARY_LIST_NAMES } from '../domain/journal/librarySchema.js'
import { addReference } from '../domain/journal/references.js'
import { resetDefaultBand } from '../domain/journal/settings.js'
import { getNextUpdatedAt, removeRecord, upsertRecord } from '../domain/journal/storedFormat.js'

/** The records that sessions share: targets, the observer's own bands, masks and references. */
export function createLibraryStore({ services, storage, settingsStore }) {
  return createStore((set, get) => {
    function replaceList(listName, records) {
      set({ [listName]: records })
      return storage.writeLibraryFile(listName, records)
    }

    function stampRecord(fields, previousRecord) {
      const updatedAt = getNextUpdatedAt(previousRecord ?? fields, services.clock.getCurrentTime())
      return { ...previousRecord, ...fields, id: fields.id ?? createId(), updatedAt }
    }

    function saveRecord(listName, fields, defaultFields) {
      const records = get()[listName]
      const previousRecord = records.find(({ id }) => id === fields.id)
      const createdAt = toIsoString(services.clock.getCurrentTime())
      const record = { ...defaultFields, createdAt, ...stampRecord(fields, previousRecord) }
      replaceList(listName, upsertRecord(records, record))
      return record
    }

    const deleteRecord = (listName, id) => replaceList(listName, removeRecord(get()[listName], id))

    const isUnknownBand = (bandId) =>
      ![...BUILT_IN_BANDS, ...get().bands].some(({ id }) => id === bandId)

    function clearUnknownDefaultBands() {
      for (const target of get().targets) {
        if (target.defaultBandId === null || !isUnknownBand(target.defaultBandId)) continue
        saveRecord('targets', { ...target, defaultBandId: null })
      }
      const { settings, replaceSettings } = settingsStore.getState()
      if (isUnknownBand(settings.defaultBandId)) replaceSettings(resetDefaultBand(settings))
    }

    return {
      ...EMPTY_LIBRARY,

      async loadLibrary() {
        const library = {}
        for (const listName of LIBRARY_LIST_NAMES) {
          library[listName] = (await storage.readLibraryFile(listName)) ?? []
        }
        set(library)
      },

      saveTarget(target) {
        const savedTarget = saveRecord('targets', target, { defaultBandId: null, note: '' })
        // An undone deletion can bring back a target whose band was deleted in the meantime.
        clearUnknownDefaultBands()
        return get().targets.find(({ id }) => id === savedTarget.id)
      },
      deleteTarget: (targetId) => deleteRecord('targets', targetId),

      saveBand: (band) => saveRecord('bands', { ...band, builtIn: false }),

      deleteBand(bandId) {
        const bands = removeRecord(get().bands, bandId)
        set({ bands })
        // The band is written last, so that a kill leaves no default that refers to nothing.
        clearUnknownDefaultBands()
        return storage.writeLibraryFile('bands', bands)
      },

      addMask: (mask) => saveRecord('masks', mask),
      deleteMask: (maskId) => deleteRecord('masks', maskId),

      saveReference(fields) {
        const reference = stampRecord(fields)
        replaceList('references', addReference(get().references, reference))
        return reference
      },

      /** Stores `records` as they are, with their own `updatedAt`. */
      replaceList,

      clearUnknownDefaultBands,

      /** Resets the state after the files were deleted. */
      resetLibrary: () => set(EMPTY_LIBRARY),
    }
  })
}
