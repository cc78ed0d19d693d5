import { useEffect, useState } from 'react'

import { createStoredSource } from '../domain/spectrum/storedSource.js'
import { useJournalStore } from './useStores.js'

/** Reads a session's spectra. `source` is null while `isLoading`, and if there are none. */
export function useStoredSource(sessionId) {
  const readSpectra = useJournalStore((state) => state.readSpectra)
  const [result, setResult] = useState(null)

  useEffect(() => {
    let isCurrent = true
    readSpectra(sessionId).then((spectra) => {
      if (isCurrent) setResult({ sessionId, source: spectra ? createStoredSource(spectra) : null })
    })
    return () => {
      isCurrent = false
    }
  }, [readSpectra, sessionId])

  const isLoading = result?.sessionId !== sessionId
  return { isLoading, source: isLoading ? null : result.source }
}
