import { useIsFocused } from '@react-navigation/native'
import { useMemo } from 'react'
import { useStore } from 'zustand'

import { useStores } from './useStores.js'

/**
 * Selects from `store` while the screen is focused, and from its state at the blur while another
 * screen covers it. The navigator's `freezeOnBlur` exempts the screen directly below the top one.
 */
function useFocusedStore(store, selector) {
  const isFocused = useIsFocused()
  const stateAtBlur = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store])
  return useStore(store, (state) => selector(stateAtBlur ?? state))
}

/** Every session's summary. The list changes at each checkpoint and each keystroke in a note. */
export function useFocusedSummaries() {
  return useFocusedStore(useStores().journalStore, (state) => state.summaries)
}

export function useFocusedRecordingStore(selector) {
  return useFocusedStore(useStores().recordingStore, selector)
}
