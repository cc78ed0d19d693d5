// The SpectrumFrame of docs/frame-protocol.md. The limits are the app's; they are repeated here
// because the bridge is installed without the app.

export const MAX_BIN_COUNT = 131_072
export const MAX_MESSAGE_LENGTH = 4 * 1024 * 1024

const MIN_POWER = 1e-30

/** Builds a frame from linear power. `startHz` is the centre of bin 0. */
export function createFrame({ timeMs, startHz, stepHz, power }) {
  return {
    t: new Date(timeMs).toISOString(),
    startMHz: startHz / 1e6,
    stepMHz: stepHz / 1e6,
    powerDb: Array.from(
      power,
      (value) => Math.round(1000 * Math.log10(Math.max(value, MIN_POWER))) / 100
    ),
  }
}

/** Parses one line of a recording. Returns `{ frame }` or `{ problem }`. */
export function parseFrameLine(text) {
  if (text.length > MAX_MESSAGE_LENGTH) return { problem: 'the line is longer than 4 MB' }
  let value
  try {
    value = JSON.parse(text)
  } catch {
    return { problem: 'the line is not JSON' }
  }
  const { t, startMHz, stepMHz, powerDb } = value ?? {}
  if (typeof t !== 'string') return { problem: 't must be a string' }
  if (!Number.isFinite(startMHz)) return { problem: 'startMHz must be a number' }
  if (!Number.isFinite(stepMHz) || stepMHz <= 0) {
    return { problem: 'stepMHz must be a number greater than 0' }
  }
  const hasValidLength =
    Array.isArray(powerDb) && powerDb.length > 0 && powerDb.length <= MAX_BIN_COUNT
  if (!hasValidLength || !powerDb.every(Number.isFinite)) {
    return { problem: `powerDb must hold 1 to ${MAX_BIN_COUNT} finite numbers` }
  }
  return { frame: { t, startMHz, stepMHz, powerDb } }
}
