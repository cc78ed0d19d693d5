// A rise is a broadband excess that may or may not be a burst. A gain change or a transmitter
// jumps to a level and stays there, whereas a burst builds up, varies and decays. The rise's level
// is the median over all its channels, which interference in a few of them does not move.

import { computeMedian, computeRobustSigma } from '../statistics.js'

// Above the gain fluctuation of an uncooled receiver over a few minutes.
const MIN_TOLERANCE_DB = 0.4
// Below the least excess of a rise, so that a return to the background is always a change.
const MAX_TOLERANCE_DB = 1.8
const CHANGE_SIGMA = 4.5
// The standard error of a median over that of a mean: √(π / 2).
const MEDIAN_ERROR_FACTOR = 1.253
const PLATEAU_AVERAGE_STEP_COUNT = 4
// A burst does not hold its level for this long, either just after its onset or before its peak.
const STEADY_MS = { atOnset: 20_000, afterVarying: 60_000 }
const STEADY_STEP_COUNT = 3
// A jump inside one step is divided between that step and the next.
const ONSET_STEP_COUNT = 2
const MIN_PEAK_PROMINENCE_DB = 1

function measureLevel({ firstChannel, lastChannel }, background, levelsDb) {
  const excessesDb = []
  for (let channel = firstChannel; channel <= lastChannel; channel++) {
    excessesDb.push(levelsDb[channel] - background.levelsDb[channel])
  }
  return computeMedian(excessesDb)
}

// How much the level of these channels fluctuated before the rise, and at least thermal noise.
function measureTolerance(range, background) {
  const noiseDb = background.noiseDb.subarray(range.firstChannel, range.lastChannel + 1)
  const thermalDb = (MEDIAN_ERROR_FACTOR * computeMedian(noiseDb)) / Math.sqrt(noiseDb.length)
  const fluctuationDb = computeRobustSigma(
    background.recentLevelsDb.map((levelsDb) => measureLevel(range, background, levelsDb))
  )
  const toleranceDb = CHANGE_SIGMA * Math.max(thermalDb, fluctuationDb)
  return Math.max(MIN_TOLERANCE_DB, Math.min(MAX_TOLERANCE_DB, toleranceDb))
}

function createPlateau({ levelsDb, startMs }, levelDb) {
  return { levelDb, levelsDb: levelsDb.slice(), startMs, stepCount: 1 }
}

function extendPlateau(plateau, { levelsDb }, levelDb) {
  plateau.stepCount += 1
  const weight = plateau.stepCount <= PLATEAU_AVERAGE_STEP_COUNT ? 1 / plateau.stepCount : 0
  if (!Number.isNaN(levelDb)) plateau.levelDb += (levelDb - plateau.levelDb) * weight
  for (let channel = 0; channel < levelsDb.length; channel++) {
    const differenceDb = levelsDb[channel] - plateau.levelsDb[channel]
    if (!Number.isNaN(differenceDb)) plateau.levelsDb[channel] += differenceDb * weight
    else if (!Number.isNaN(levelsDb[channel])) plateau.levelsDb[channel] = levelsDb[channel]
  }
}

/** `id` stays null until the rise is reported as a burst. */
export function createRise(background, step, range, isAbrupt) {
  const levelDb = measureLevel(range, background, step.levelsDb)
  return {
    id: null,
    isAbrupt,
    firstChannel: range.firstChannel,
    lastChannel: range.lastChannel,
    toleranceDb: measureTolerance(range, background),
    startMs: step.startMs,
    endMs: step.endMs,
    activeMs: 0,
    strengthDb: 0,
    stepCount: 1,
    changeCount: 0,
    fallCount: 0,
    onsetDb: levelDb,
    peakDb: levelDb,
    plateau: createPlateau(step, levelDb),
  }
}

/** Adds a step in which `excess` was found. */
export function extendRise(rise, step, { firstChannel, lastChannel, excessDb }) {
  rise.endMs = step.endMs
  rise.activeMs += step.endMs - step.startMs
  rise.strengthDb = Math.max(rise.strengthDb, excessDb)
  rise.firstChannel = Math.min(rise.firstChannel, firstChannel)
  rise.lastChannel = Math.max(rise.lastChannel, lastChannel)
}

/** Returns `{ levelDb, direction }`, the direction being 1, −1, or 0 on the current plateau. */
export function compareWithPlateau(rise, background, step) {
  const levelDb = measureLevel(rise, background, step.levelsDb)
  const changeDb = levelDb - rise.plateau.levelDb
  return { levelDb, direction: Math.abs(changeDb) > rise.toleranceDb ? Math.sign(changeDb) : 0 }
}

export function recordLevel(rise, step, { levelDb, direction }) {
  rise.stepCount += 1
  if (direction === 0) {
    extendPlateau(rise.plateau, step, levelDb)
    return
  }
  rise.plateau = createPlateau(step, levelDb)
  rise.peakDb = Math.max(rise.peakDb, levelDb)
  if (rise.stepCount <= ONSET_STEP_COUNT) rise.onsetDb = rise.peakDb
  rise.changeCount += 1
  if (direction < 0) rise.fallCount += 1
}

export function isSteady({ id, plateau }, timeMs) {
  const steadyMs = id === null ? STEADY_MS.atOnset : STEADY_MS.afterVarying
  return plateau.stepCount >= STEADY_STEP_COUNT && timeMs - plateau.startMs >= steadyMs
}

export function hasVaried({ isAbrupt, changeCount, fallCount }) {
  return fallCount > 0 || changeCount > (isAbrupt ? 1 : 0)
}

/** One fall can be the observer correcting the gain, and a dip that recovers is a dropout. */
export function hasPeaked({ fallCount, peakDb, onsetDb, plateau }) {
  return fallCount > 1 && peakDb - Math.min(onsetDb, plateau.levelDb) >= MIN_PEAK_PROMINENCE_DB
}
