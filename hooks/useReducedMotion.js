import { useDeviceStore, useSettingsStore } from './useStores.js'

/** True when Reduce Motion is on in Settings or in the system. */
export function useReducedMotion() {
  const isReducedInApp = useSettingsStore((state) => state.settings.reduceMotion)
  const isReducedInSystem = useDeviceStore((state) => state.isMotionReduced)
  return isReducedInApp || isReducedInSystem
}
