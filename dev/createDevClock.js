/** The device clock, or one that runs from `startUT`. Screenshots and browser tests can move it. */
export function createDevClock(startUT) {
  let offsetMs = startUT ? Date.parse(startUT) - Date.now() : 0
  let frozenTimeMs = null

  return {
    getCurrentTime: () => frozenTimeMs ?? Date.now() + offsetMs,
    freezeAt(timeMs) {
      frozenTimeMs = timeMs
    },
    runFrom(timeMs) {
      frozenTimeMs = null
      offsetMs = timeMs - Date.now()
    },
  }
}
