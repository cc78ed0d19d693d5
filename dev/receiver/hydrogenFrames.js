import { buildFrame, convertDbToRatio, createRandom, evaluateGaussian } from './signalModel.js'

export const HYDROGEN_FRAME_INTERVAL_MS = 250

const CENTER_MHZ = 1420.15
const BANDWIDTH_MHZ = 2.4
const FLOOR_DB = -88
const GROUND_EXCESS_DB = 1.5
const SPIKE = { centerMHz: 1420.004, widthMHz: 0.006, strengthDb: 8 }
// Three spiral arms, relative to the strongest.
const LINE_COMPONENTS = [
  { offsetMHz: 0, widthMHz: 0.1, amplitude: 1 },
  { offsetMHz: 0.125, widthMHz: 0.1, amplitude: 0.55 },
  { offsetMHz: 0.25, widthMHz: 0.09, amplitude: 0.3 },
]

function getPassbandDb(frequencyMHz) {
  const position = (2 * (frequencyMHz - CENTER_MHZ)) / BANDWIDTH_MHZ
  return 0.2 * position - 1.1 * position ** 2 - 5 * position ** 12
}

function getLineProfile(offsetMHz) {
  let profile = 0
  for (const component of LINE_COMPONENTS) {
    profile +=
      component.amplitude * evaluateGaussian(offsetMHz - component.offsetMHz, component.widthMHz)
  }
  return profile
}

/**
 * Returns what an RTL-SDR on a small dish sends at `timeMs` (epoch): a curved passband, radiometer
 * noise for `intervalMs` of integration, the H I line, and a narrow interference spike. The ground
 * is warmer than the sky and has no line.
 */
export function generateHydrogenFrame(
  timeMs,
  {
    seed = 1,
    binCount = 1024,
    intervalMs = HYDROGEN_FRAME_INTERVAL_MS,
    lineMHz = 1420.39,
    lineStrengthDb = 0.5,
    hasSpike = true,
    isPointingAtGround = false,
  } = {}
) {
  const random = createRandom(seed, timeMs)
  const stepMHz = BANDWIDTH_MHZ / binCount
  const noiseSigmaDb = 10 / Math.LN10 / Math.sqrt(stepMHz * 1000 * intervalMs)
  const continuumPower = isPointingAtGround ? convertDbToRatio(GROUND_EXCESS_DB) : 1
  const linePower = isPointingAtGround ? 0 : convertDbToRatio(lineStrengthDb) - 1
  const spikePower = hasSpike ? convertDbToRatio(SPIKE.strengthDb) - 1 : 0
  const grid = { startMHz: CENTER_MHZ - BANDWIDTH_MHZ / 2, stepMHz, binCount }

  return buildFrame(timeMs, grid, (frequencyMHz) => {
    const power =
      continuumPower +
      linePower * getLineProfile(frequencyMHz - lineMHz) +
      spikePower * evaluateGaussian(frequencyMHz - SPIKE.centerMHz, SPIKE.widthMHz)
    const noiseDb = noiseSigmaDb * random.getNormal()
    return FLOOR_DB + getPassbandDb(frequencyMHz) + 10 * Math.log10(power) + noiseDb
  })
}
