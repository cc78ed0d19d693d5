import { buildFrame, convertDbToRatio, createRandom } from './signalModel.js'
import { createTypeIiiGroup, getFlarePower } from './solarBursts.js'

export const SOLAR_FRAME_INTERVAL_MS = 250

const FIRST_FLARE_DELAY_MS = 30_000
const FLARE_PERIOD_MS = 240_000
const GRID = { startMHz: 101, stepMHz: 2, binCount: 700 }
const NOISE_SIGMA_DB = 0.3
// FM and digital radio, television, mobile networks and aircraft transponders.
const CARRIERS = [
  { minMHz: 100, maxMHz: 108, strengthDb: 17 },
  { minMHz: 222, maxMHz: 226, strengthDb: 11 },
  { minMHz: 390, maxMHz: 392, strengthDb: 9 },
  { minMHz: 542, maxMHz: 550, strengthDb: 10 },
  { minMHz: 802, maxMHz: 812, strengthDb: 12 },
  { minMHz: 936, maxMHz: 950, strengthDb: 15 },
  { minMHz: 1090, maxMHz: 1092, strengthDb: 9 },
]

function getBackgroundDb(frequencyMHz) {
  return -84 - 3.5 * Math.log10(frequencyMHz / 100) + 0.5 * Math.sin(frequencyMHz / 47)
}

function getCarrierPower(frequencyMHz) {
  const carrier = CARRIERS.find(
    ({ minMHz, maxMHz }) => frequencyMHz >= minMHz && frequencyMHz <= maxMHz
  )
  return carrier ? convertDbToRatio(carrier.strengthDb) : 0
}

/**
 * Returns a 100 to 1500 MHz sweep of the Sun at `timeMs` (epoch), with steady carriers. A flare of
 * about two minutes begins 30 s after `startMs` and then every `flarePeriodMs`.
 */
export function generateSolarFrame(
  timeMs,
  { seed = 1, startMs = 0, flarePeriodMs = FLARE_PERIOD_MS } = {}
) {
  const random = createRandom(seed, timeMs)
  const sinceFirstFlareMs = timeMs - startMs - FIRST_FLARE_DELAY_MS
  const flareIndex = Math.max(0, Math.floor(sinceFirstFlareMs / flarePeriodMs))
  const flareSeconds = (sinceFirstFlareMs - flareIndex * flarePeriodMs) / 1000
  const typeIiiGroup = createTypeIiiGroup(createRandom(seed, flareIndex, 3))

  return buildFrame(timeMs, GRID, (frequencyMHz) => {
    const power =
      1 + getCarrierPower(frequencyMHz) + getFlarePower(flareSeconds, frequencyMHz, typeIiiGroup)
    const noiseDb = NOISE_SIGMA_DB * random.getNormal()
    return getBackgroundDb(frequencyMHz) + 10 * Math.log10(power) + noiseDb
  })
}
