import { createStore } from 'zustand/vanilla'

/** The state of a location fix. The saved site is in settingsStore. */
export function createSiteStore({ services }) {
  let activeRequest = null

  return createStore((set) => ({
    isLocating: false,
    errorCode: null,

    /** Resolves to the site, or to null when the fix failed or was cancelled. */
    async locateSite() {
      const request = services.location.getCurrentSite().catch(() => ({ errorCode: 'unavailable' }))
      activeRequest = request
      set({ isLocating: true, errorCode: null })

      const { site = null, errorCode = null } = await request
      if (request !== activeRequest) return null
      set({ isLocating: false, errorCode })
      return site
    },

    /** Ignores the result of a fix under way, and clears the last error. */
    cancelLocating() {
      activeRequest = null
      set({ isLocating: false, errorCode: null })
    },
  }))
}
