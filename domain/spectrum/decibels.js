/** `Math.exp(levelDb * LOG_POWER_PER_DB)` is linear power, and faster than `10 ** (levelDb / 10)`. */
export const LOG_POWER_PER_DB = Math.LN10 / 10

export function convertDbToPower(levelDb) {
  return Math.exp(levelDb * LOG_POWER_PER_DB)
}

export function convertPowerToDb(linearPower) {
  return Math.log(linearPower) / LOG_POWER_PER_DB
}

export function sumLinearPower(levelsDb) {
  const { exp } = Math
  const logPowerPerDb = LOG_POWER_PER_DB
  let totalPower = 0
  for (let index = 0; index < levelsDb.length; index++)
    totalPower += exp(levelsDb[index] * logPowerPerDb)
  return totalPower
}

/** Rounds to 0.001 dB, which removes the floating-point residue of a difference or a float32. */
export function roundLevel(levelDb) {
  return Math.round(levelDb * 1000) / 1000
}
