export const MAX_MESSAGE_LENGTH = 4 * 1024 * 1024
export const MAX_BIN_COUNT = 131_072

// Levels are clamped to this magnitude, so linear power neither overflows nor underflows.
export const MAX_LEVEL_DB = 300

// Far beyond any receiver, and small enough that arithmetic on frequencies cannot overflow.
const MAX_FREQUENCY_MHZ = 1e12

/** Clamps `powerDb` in place. Returns false if it holds anything but finite numbers. */
function validateLevels(powerDb) {
  const maxDb = MAX_LEVEL_DB
  const minDb = -MAX_LEVEL_DB
  for (let index = 0, binCount = powerDb.length; index < binCount; index++) {
    const levelDb = powerDb[index]
    if (typeof levelDb === 'number' && levelDb <= maxDb && levelDb >= minDb) continue
    if (!Number.isFinite(levelDb)) return false
    powerDb[index] = levelDb > 0 ? maxDb : minDb
  }
  return true
}

/**
 * Parses one WebSocket message. Returns `{ frame: { t, startMHz, stepMHz, powerDb } }` or
 * `{ errorCode }`. `startMHz` is the centre of bin 0. Unknown fields are ignored.
 */
export function parseFrame(text) {
  if (typeof text !== 'string') return { errorCode: 'notText' }
  if (text.length > MAX_MESSAGE_LENGTH) return { errorCode: 'messageTooLarge' }

  let message
  try {
    message = JSON.parse(text)
  } catch {
    return { errorCode: 'notJson' }
  }

  const { t, startMHz, stepMHz, powerDb } = message ?? {}
  if (typeof t !== 'string') return { errorCode: 'invalidTime' }
  if (!Number.isFinite(startMHz)) return { errorCode: 'invalidStart' }
  if (!Number.isFinite(stepMHz) || stepMHz <= 0) return { errorCode: 'invalidStep' }
  if (!Array.isArray(powerDb) || powerDb.length === 0) return { errorCode: 'invalidPower' }
  if (powerDb.length > MAX_BIN_COUNT) return { errorCode: 'tooManyBins' }
  // A step that leads beyond MAX_FREQUENCY_MHZ, or vanishes when added, defines no grid.
  const isGridRepresentable =
    Math.abs(startMHz) + stepMHz * powerDb.length <= MAX_FREQUENCY_MHZ &&
    startMHz + stepMHz / 4 > startMHz
  if (!isGridRepresentable) return { errorCode: 'invalidStep' }
  if (!validateLevels(powerDb)) return { errorCode: 'invalidPower' }

  return { frame: { t, startMHz, stepMHz, powerDb } }
}
