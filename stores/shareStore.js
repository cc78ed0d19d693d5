import { createStore } from 'zustand/vanilla'

import { createSessionFileStem } from '../domain/export/fileName.js'
import { createSharedSpectrum } from '../domain/export/sharedSpectrum.js'
import { formatSpectrumCsv } from '../domain/export/spectrumCsv.js'
import { encodeSpectrumFits } from '../domain/export/spectrumFits.js'

// A format is also the extension of its file.
const MIME_TYPE_BY_FORMAT = { png: 'image/png', csv: 'text/csv', fits: 'application/fits' }

const CLOSED_STATE = { status: 'closed', content: null, activeFormat: null, failure: null }

function createFileContent(format, content, renderPlotImage) {
  if (format === 'png') return renderPlotImage(content)
  if (format === 'csv') return formatSpectrumCsv(content.sharedSpectrum)
  return encodeSpectrumFits(content.sharedSpectrum)
}

// Encoding is synchronous, so the busy state must be drawn before it starts.
const yieldToRendering = () => new Promise((resolve) => setTimeout(resolve, 0))

/**
 * Shares one session's files. `status` is 'closed', 'loading', 'ready' or 'noSpectrum'. `failure`
 * is null or `{ format, errorCode: 'encodeFailed' | 'writeFailed' | 'shareFailed' }`.
 */
export function createShareStore({ services, journalStore }) {
  // Incremented to discard the result of work that was started for an earlier opening.
  let openingId = 0

  return createStore((set, get) => ({
    ...CLOSED_STATE,

    async openSession(sessionId) {
      const currentOpeningId = ++openingId
      set({ ...CLOSED_STATE, status: 'loading' })
      const journal = journalStore.getState()
      const entry = await journal.openSession(sessionId)
      const spectra = entry && (await journal.readSpectra(sessionId))
      if (currentOpeningId !== openingId) return
      const sharedSpectrum = entry && createSharedSpectrum(entry.session, spectra)
      if (sharedSpectrum) set({ status: 'ready', content: { ...entry, spectra, sharedSpectrum } })
      else set({ status: 'noSpectrum' })
    },

    closeSession() {
      openingId += 1
      set(CLOSED_STATE)
    },

    /** `renderPlotImage(content)` returns the bytes of the PNG; only that format needs it. */
    async shareFile(format, { dialogTitle, renderPlotImage }) {
      const { content, activeFormat } = get()
      if (content === null || activeFormat !== null) return
      const { session } = content
      const currentOpeningId = openingId
      const isOpen = () => currentOpeningId === openingId
      set({ activeFormat: format, failure: null })
      await yieldToRendering()

      let errorCode = 'encodeFailed'
      try {
        const fileContent = createFileContent(format, content, renderPlotImage)
        errorCode = 'writeFailed'
        const fileName = `${createSessionFileStem(session)}.${format}`
        const path = await journalStore.getState().writeShareFile(session.id, fileName, fileContent)
        errorCode = 'shareFailed'
        const mimeType = MIME_TYPE_BY_FORMAT[format]
        if (path && isOpen()) await services.sharing.shareFile(path, { mimeType, dialogTitle })
      } catch {
        if (isOpen()) set({ failure: { format, errorCode } })
      }
      if (isOpen()) set({ activeFormat: null })
    },
  }))
}
