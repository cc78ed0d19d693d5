import { useRecordingStore } from './useStores.js'

/** Whether the session in progress has a trace to draw. */
export function useHasSignal() {
  return useRecordingStore(({ source }) =>
    Boolean(source?.getCoveredRange() || source?.getSpectrum('live')?.length)
  )
}
