import { useEffect, useState } from 'react'

import { createStoredSource } from '../../domain/spectrum/storedSource.js'
import { useJournalStore } from '../../hooks/useStores.js'

/** The stored power curve of a session: null until it is read, and if the session has none. */
export function usePowerSeries(sessionId) {
  const readSpectra = useJournalStore((state) => state.readSpectra)
  const [powerSeries, setPowerSeries] = useState(null)

  useEffect(() => {
    let isCurrent = true
    readSpectra(sessionId).then((spectra) => {
      if (isCurrent) setPowerSeries(spectra && createStoredSource(spectra).getPowerSeries())
    })
    return () => {
      isCurrent = false
    }
  }, [readSpectra, sessionId])

  return powerSeries
}
