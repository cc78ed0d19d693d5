// One flare's radio emission, as power relative to the quiet background. Times are seconds from
// its onset: type III bursts over a continuum, then a type II burst.
import { evaluateGaussian } from './signalModel.js'

const TYPE_III_COUNT = 11
const TYPE_III_GROUP_SECONDS = 26
const CONTINUUM_SECONDS = 130
const TYPE_II_START_SECONDS = 36
const TYPE_II_SECONDS = 100

/** Rises from 0 to 1 and returns to 0 as `fraction` goes from 0 to 1. */
function evaluateEnvelope(fraction) {
  return fraction > 0 && fraction < 1 ? Math.sin(Math.PI * fraction) ** 2 : 0
}

export function createTypeIiiGroup(random) {
  return Array.from({ length: TYPE_III_COUNT }, (_, index) => ({
    startSeconds: ((index + 0.8 * random.getUniform()) * TYPE_III_GROUP_SECONDS) / TYPE_III_COUNT,
    topMHz: 450 + 750 * random.getUniform(),
    peakPower: 4 + 40 * random.getUniform() ** 2,
  }))
}

/** Electron beams: each reaches lower frequencies later, and lasts longer there. */
function getTypeIiiPower(seconds, frequencyMHz, group) {
  if (seconds < 0 || seconds > TYPE_III_GROUP_SECONDS + 10) return 0
  const delaySeconds = 0.5 + 3 * (100 / frequencyMHz) ** 0.84
  const widthSeconds = 0.45 + 110 / frequencyMHz
  let power = 0
  for (const burst of group) {
    const offsetSeconds = seconds - burst.startSeconds - delaySeconds
    if (Math.abs(offsetSeconds) > 2 * widthSeconds) continue
    const cutoff = 1 / (1 + (frequencyMHz / burst.topMHz) ** 8)
    power += burst.peakPower * cutoff * evaluateGaussian(offsetSeconds, widthSeconds)
  }
  return power
}

/** A shock wave: fundamental and harmonic lanes, each split in two, that drift slowly downwards. */
function getTypeIiPower(seconds, frequencyMHz) {
  const fraction = (seconds - TYPE_II_START_SECONDS) / TYPE_II_SECONDS
  if (fraction <= 0 || fraction >= 1) return 0
  const fundamentalMHz = 380 * Math.exp(-1.25 * fraction) * (1 + 0.02 * Math.sin(seconds / 2.3))
  const ratio = frequencyMHz / fundamentalMHz
  const lanes =
    0.7 * evaluateGaussian(ratio - 1, 0.13) +
    0.3 * evaluateGaussian(ratio - 1.22, 0.1) +
    evaluateGaussian(ratio - 2, 0.24) +
    0.45 * evaluateGaussian(ratio - 2.44, 0.2)
  const modulation = 1 + 0.5 * Math.sin(1.7 * seconds + 9 * ratio) * Math.sin(0.6 * seconds)
  return 14 * Math.sqrt(evaluateEnvelope(fraction)) * lanes * modulation
}

/** A broad, pulsating continuum with a fast rise and a slow decay. */
function getContinuumPower(seconds, frequencyMHz) {
  if (seconds <= 0 || seconds >= CONTINUUM_SECONDS) return 0
  const envelope = evaluateEnvelope((seconds / CONTINUUM_SECONDS) ** 0.36)
  const pulsation = 1 + 0.2 * Math.sin(0.9 * seconds) + 0.15 * Math.sin(0.37 * seconds)
  return 2.6 * envelope * pulsation * evaluateGaussian(Math.log(frequencyMHz / 620), 1.3)
}

export function getFlarePower(seconds, frequencyMHz, typeIiiGroup) {
  return (
    getTypeIiiPower(seconds, frequencyMHz, typeIiiGroup) +
    getTypeIiPower(seconds, frequencyMHz) +
    getContinuumPower(seconds, frequencyMHz)
  )
}
