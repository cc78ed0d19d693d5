import { useEffect, useState } from 'react'

import { useDeviceStore } from './useStores.js'

/** The device clock in epoch milliseconds, refreshed at each whole multiple of `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const getCurrentTime = useDeviceStore((state) => state.getCurrentTime)
  const isAppActive = useDeviceStore((state) => state.isAppActive)
  const [timeMs, setTimeMs] = useState(getCurrentTime)

  useEffect(() => {
    if (!isAppActive) return undefined
    const getIntervalIndex = (epochMs) => Math.floor(epochMs / intervalMs)
    let timer
    function refreshTime() {
      const currentTimeMs = getCurrentTime()
      // Otherwise every caller would render, and run its ephemeris, twice as it mounts.
      setTimeMs((previousMs) =>
        getIntervalIndex(previousMs) === getIntervalIndex(currentTimeMs)
          ? previousMs
          : currentTimeMs
      )
      timer = setTimeout(refreshTime, intervalMs - (currentTimeMs % intervalMs))
    }
    refreshTime()
    return () => clearTimeout(timer)
  }, [getCurrentTime, intervalMs, isAppActive])

  return timeMs
}
