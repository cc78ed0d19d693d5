import { createStore } from 'zustand/vanilla'

import { applySettingsChanges, DEFAULT_SETTINGS } from '../domain/journal/settings.js'

export function createSettingsStore({ storage }) {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: (await storage.readLibraryFile('settings')) ?? DEFAULT_SETTINGS })
    },

    updateSettings: (changes) =>
      get().replaceSettings(applySettingsChanges(get().settings, changes)),

    /** Stores `settings` without recording which ones the observer changed. */
    replaceSettings(settings) {
      set({ settings })
      return storage.writeLibraryFile('settings', settings)
    },

    /** Resets the state after the files were deleted. */
    resetSettings: () => set({ settings: DEFAULT_SETTINGS }),
  }))
}
