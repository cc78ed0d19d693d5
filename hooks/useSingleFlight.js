import { useRef, useState } from 'react'

/** Returns `[runOnce, isRunning]`. `runOnce` calls `action` unless a call is still under way. */
export function useSingleFlight(action) {
  // State changes on the next render, too late for a second tap in the same frame.
  const isRunningRef = useRef(false)
  const [isRunning, setIsRunning] = useState(false)

  async function runOnce(...actionArguments) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await action(...actionArguments)
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return [runOnce, isRunning]
}
