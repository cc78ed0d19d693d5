import { useCallback, useMemo, useState } from 'react'

/** The smoothing control's state. `binCount` is null until the observer chooses one. */
export function useSmoothing() {
  const [binCount, setBinCount] = useState(null)
  const [isBarOpen, setIsBarOpen] = useState(false)
  const toggleBar = useCallback(() => setIsBarOpen((isOpen) => !isOpen), [])
  const closeBar = useCallback(() => setIsBarOpen(false), [])
  return useMemo(
    () => ({ binCount, setBinCount, isBarOpen, toggleBar, closeBar }),
    [binCount, isBarOpen, toggleBar, closeBar]
  )
}
