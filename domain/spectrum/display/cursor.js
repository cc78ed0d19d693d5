/**
 * The centre of the strongest bin within `radiusMHz` of `frequencyMHz`, since a finger is wider
 * than a spike. On a slope, where that bin is only the edge of the search, or where the spectrum
 * has no bin, the result is `frequencyMHz` itself.
 */
export function snapToPeak(spectrum, frequencyMHz, radiusMHz) {
  let peakDb = -Infinity
  let snappedMHz = frequencyMHz
  for (const { startMHz, stepMHz, powerDb } of spectrum) {
    const firstIndex = Math.max(0, Math.ceil((frequencyMHz - radiusMHz - startMHz) / stepMHz))
    const lastIndex = Math.min(
      powerDb.length - 1,
      Math.floor((frequencyMHz + radiusMHz - startMHz) / stepMHz)
    )
    for (let index = firstIndex; index <= lastIndex; index++) {
      if (!(powerDb[index] > peakDb)) continue
      peakDb = powerDb[index]
      const isOnSlope = powerDb[index - 1] >= peakDb || powerDb[index + 1] > peakDb
      snappedMHz = isOnSlope ? frequencyMHz : startMHz + index * stepMHz
    }
  }
  return snappedMHz
}

/** The bin that holds `frequencyMHz`, as `{ levelDb, stepMHz }`, or null where there is none. */
export function findBin(spectrum, frequencyMHz) {
  for (const { startMHz, stepMHz, powerDb } of spectrum) {
    const levelDb = powerDb[Math.round((frequencyMHz - startMHz) / stepMHz)]
    if (Number.isFinite(levelDb)) return { levelDb, stepMHz }
  }
  return null
}

/** The level of a power series at `timeMs`, or NaN where it has none. */
export function findPowerLevel({ startMs, stepMs, powerDb }, timeMs) {
  return powerDb[Math.floor((timeMs - startMs) / stepMs)] ?? NaN
}
