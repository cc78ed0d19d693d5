// A signal is `{ intervalMs, generateFrame(timeMs), generateReferenceFrame?(timeMs) }`. Frames are
// few and far apart, because a phone has to synthesize and analyse all of them within seconds.

import { sum } from 'd3-array'

import { computeEquatorialPosition, computeGalacticPosition } from '../../domain/sky/ephemeris.js'
import { getLsrCorrectionAt } from '../../domain/sky/sessionSky.js'
import { convertVelocityToFrequency } from '../../domain/sky/velocity.js'
import { generateHydrogenFrame } from '../receiver/hydrogenFrames.js'
import { evaluateGaussian } from '../receiver/signalModel.js'
import { generateSolarFrame } from '../receiver/solarFrames.js'

const LOCAL_GAS_VELOCITY_KM_PER_S = 4
const PLANE_WIDTH_DEG = 22
const PLANE_CONTINUUM_DB = 0.25
const HIGH_LATITUDE_LINE_DB = 0.08
const PLANE_LINE_DB = 0.7
// The fake receiver's flare lasts two minutes, so that it is quick to watch. Real ones are slower.
const FLARE_TIME_SCALE = 4
// The time at which generateSolarFrame begins its first flare.
const FLARE_ONSET_MS = 30_000
const SINGLE_FLARE_PERIOD_MS = Number.MAX_SAFE_INTEGER

function getLocalGasFrequency(session, timeMs) {
  const correctionKmPerS = getLsrCorrectionAt(session, timeMs)
  return convertVelocityToFrequency(LOCAL_GAS_VELOCITY_KM_PER_S, correctionKmPerS)
}

/** Adds `getExcessDb(frequencyMHz)` to each bin of `frame`. */
function addExcess(frame, getExcessDb) {
  const powerDb = frame.powerDb.map(
    (levelDb, binIndex) => levelDb + getExcessDb(frame.startMHz + binIndex * frame.stepMHz)
  )
  return { ...frame, powerDb }
}

function createReferenceGenerator(options) {
  return (timeMs) => generateHydrogenFrame(timeMs, { ...options, isPointingAtGround: true })
}

/**
 * A tracked position. `clouds` add to the line profile, each `{ offsetMHz, widthMHz, strengthDb }`
 * from the local gas. The other options are those of generateHydrogenFrame.
 */
export function createHydrogenSignal(session, { clouds = [], ...options }) {
  const lineMHz = getLocalGasFrequency(session, Date.parse(session.startUT))
  const getCloudsDb = (frequencyMHz) =>
    sum(
      clouds,
      ({ offsetMHz, widthMHz, strengthDb }) =>
        strengthDb * evaluateGaussian(frequencyMHz - lineMHz - offsetMHz, widthMHz)
    )
  return {
    intervalMs: options.intervalMs,
    generateFrame: (timeMs) =>
      addExcess(generateHydrogenFrame(timeMs, { lineMHz, ...options }), getCloudsDb),
    generateReferenceFrame: createReferenceGenerator(options),
  }
}

/** The line and the continuum rise and fall as the Galactic plane crosses the beam. */
export function createDriftSignal(session, options) {
  function generateFrame(timeMs) {
    const position = computeEquatorialPosition(session.drift, session.site, new Date(timeMs))
    const planeFraction = evaluateGaussian(
      computeGalacticPosition(position).latDeg,
      PLANE_WIDTH_DEG
    )
    const frame = generateHydrogenFrame(timeMs, {
      ...options,
      lineMHz: getLocalGasFrequency(session, timeMs),
      lineStrengthDb: HIGH_LATITUDE_LINE_DB + PLANE_LINE_DB * planeFraction,
    })
    return addExcess(frame, () => PLANE_CONTINUUM_DB * planeFraction)
  }
  return {
    intervalMs: options.intervalMs,
    generateFrame,
    generateReferenceFrame: createReferenceGenerator(options),
  }
}

/** The Sun, with one flare that begins `flareOffsetMs` after the start of the session. */
export function createSolarSignal(session, { intervalMs, flareOffsetMs }) {
  const flareStartMs = Date.parse(session.startUT) + flareOffsetMs
  function generateFrame(timeMs) {
    const scaledTimeMs = FLARE_ONSET_MS + (timeMs - flareStartMs) / FLARE_TIME_SCALE
    return generateSolarFrame(scaledTimeMs, { flarePeriodMs: SINGLE_FLARE_PERIOD_MS })
  }
  return { intervalMs, generateFrame }
}
