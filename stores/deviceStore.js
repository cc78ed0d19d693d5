import { createStore } from 'zustand/vanilla'

/** What screens need to know about the device: its clock, foreground state and motion setting. */
export function createDeviceStore({ services }) {
  return createStore((set) => ({
    isAppActive: true,
    isMotionReduced: false,
    getCurrentTime: () => services.clock.getCurrentTime(),

    /** Follows the device until the returned function is called. */
    watchDevice() {
      const unsubscribers = [
        services.appState.subscribe((isAppActive) => set({ isAppActive })),
        services.systemMotion.subscribe((isMotionReduced) => set({ isMotionReduced })),
      ]
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
  }))
}
