/** `Math.exp(levelDb * LOG_POWER_PER_DB)` is linear power, and faster than `10 ** (levelDb / 10)`. */
export const LOG_POWER_PER_DB = Math.LN10 / 10

export function convertDbToPower(levelDb) {
  return Math.exp(levelDb * LOG_POWER_PER_DB)
}

export function convertPowerToDb(linearPower) {
  return Math.log(linearPower) / LOG_POWER_PER_DB
}
