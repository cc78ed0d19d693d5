// Follows a broadband rise through time and decides whether it is a burst. A gain change or a
// transmitter jumps to a level and stays there; a burst builds up, varies or decays. A jump is
// therefore reported only after it has varied, and one that stays becomes the new background.

import { createBackground, findBroadbandExcess, updateBackground } from './burstBackground.js'

// Above the gain fluctuation of an uncooled receiver over a few minutes.
const MIN_EXCESS_DB = 2
// Longer than lightning, ignition noise or a switch.
const MIN_ACTIVE_MS = 2500
// The longest dip between the active steps that add up to MIN_ACTIVE_MS.
const MAX_FLICKER_MS = 3500
// Type III bursts come in groups, which are one event.
const END_DELAY_MS = 15_000
// The noise estimate needs a few differences.
const WARM_UP_STEP_COUNT = 3
// A smaller broadband change leaves the level on its plateau.
const MIN_CHANGE_DB = 1
const PLATEAU_AVERAGE_STEP_COUNT = 8
// A burst does not stay within MIN_CHANGE_DB for this long just after an abrupt onset.
const STEADY_MS = 10_000
const STEADY_STEP_COUNT = 3
// How long a constant level must last to become the background. A long burst has a slow maximum.
const JUMP_SETTLE_MS = 90_000
const BURST_SETTLE_MS = 600_000

function createPlateau({ levelsDb, startMs }) {
  return { levelsDb: levelsDb.slice(), startMs, stepCount: 1 }
}

function extendPlateau(plateau, { levelsDb }) {
  plateau.stepCount += 1
  const weight = plateau.stepCount <= PLATEAU_AVERAGE_STEP_COUNT ? 1 / plateau.stepCount : 0
  for (let channel = 0; channel < levelsDb.length; channel++) {
    const differenceDb = levelsDb[channel] - plateau.levelsDb[channel]
    if (!Number.isNaN(differenceDb)) plateau.levelsDb[channel] += differenceDb * weight
    else if (!Number.isNaN(levelsDb[channel])) plateau.levelsDb[channel] = levelsDb[channel]
  }
}

/** Tracks the steps of one channel layout. `addStep` and `finish` return a list of changes. */
export function createBurstTracker(layout, createBurstId) {
  const background = createBackground(layout)
  let stepCount = 0
  let previousLevelsDb = background.levelsDb
  let earlierLevelsDb = background.levelsDb
  let rise = null
  let plateau = null
  let changes = []

  function reportChange(type) {
    const { id, startMs, endMs, firstChannel, lastChannel, strengthDb } = rise
    const minMHz = layout.minMHz + firstChannel * layout.channelWidthMHz
    const maxMHz = layout.minMHz + (lastChannel + 1) * layout.channelWidthMHz
    changes.push({ type, burst: { id, startMs, endMs, minMHz, maxMHz, strengthDb } })
  }

  function takeChanges() {
    const takenChanges = changes
    changes = []
    return takenChanges
  }

  function isSteady(timeMs) {
    return plateau.stepCount >= STEADY_STEP_COUNT && timeMs - plateau.startMs >= STEADY_MS
  }

  function closeRise(type) {
    if (rise.id !== null) reportChange(type)
    rise = null
  }

  // One fall can be the observer correcting the gain.
  function settleOnPlateau() {
    background.levelsDb.set(plateau.levelsDb)
    rise.endMs = Math.min(rise.endMs, plateau.startMs)
    closeRise(rise.fallCount > 1 ? 'end' : 'withdraw')
  }

  function followPlateau(step) {
    const hasRisen = findBroadbandExcess(background, step.levelsDb, plateau.levelsDb, MIN_CHANGE_DB)
    const hasFallen = findBroadbandExcess(
      background,
      plateau.levelsDb,
      step.levelsDb,
      MIN_CHANGE_DB
    )
    if (!hasRisen && !hasFallen) {
      extendPlateau(plateau, step)
      const settleMs = rise.id === null ? JUMP_SETTLE_MS : BURST_SETTLE_MS
      if (step.endMs - plateau.startMs >= settleMs) settleOnPlateau()
    } else if (hasRisen && rise.id === null && isSteady(step.startMs)) {
      settleOnPlateau()
    } else {
      plateau = createPlateau(step)
      rise.changeCount += 1
      if (hasFallen) rise.fallCount += 1
    }
  }

  function openRise(step, { firstChannel, lastChannel }) {
    // A jump inside a step is divided between that step and the next, so compare across two.
    const jump = findBroadbandExcess(background, step.levelsDb, earlierLevelsDb, MIN_CHANGE_DB)
    plateau = createPlateau(step)
    rise = {
      id: null,
      startMs: step.startMs,
      isAbrupt: jump !== null,
      activeMs: 0,
      changeCount: 0,
      fallCount: 0,
      strengthDb: 0,
      firstChannel,
      lastChannel,
    }
  }

  function extendRise(step, { firstChannel, lastChannel, excessDb }) {
    rise.endMs = step.endMs
    rise.activeMs += step.endMs - step.startMs
    rise.strengthDb = Math.max(rise.strengthDb, excessDb)
    rise.firstChannel = Math.min(rise.firstChannel, firstChannel)
    rise.lastChannel = Math.max(rise.lastChannel, lastChannel)
    if (rise.id !== null) reportChange('update')
  }

  function confirmRise() {
    const hasVaried = !rise.isAbrupt || rise.fallCount > 0 || rise.changeCount > 1
    if (rise.id !== null || rise.activeMs < MIN_ACTIVE_MS || !hasVaried) return
    rise.id = createBurstId()
    reportChange('start')
  }

  function expireRise(timeMs) {
    const quietMs = timeMs - rise.endMs
    if (rise.id !== null) {
      if (quietMs >= END_DELAY_MS) closeRise('end')
    } else if (rise.fallCount > 0 && quietMs >= MAX_FLICKER_MS) {
      rise = null
    }
  }

  function addStep(step) {
    stepCount += 1
    if (rise) followPlateau(step)
    const excess =
      stepCount > WARM_UP_STEP_COUNT &&
      findBroadbandExcess(background, step.levelsDb, background.levelsDb, MIN_EXCESS_DB)
    if (excess && !rise) openRise(step, excess)
    if (excess) extendRise(step, excess)
    if (rise) confirmRise()
    if (rise) expireRise(step.endMs)
    else updateBackground(background, step, previousLevelsDb)
    earlierLevelsDb = previousLevelsDb
    previousLevelsDb = step.levelsDb
    return takeChanges()
  }

  function finish(timeMs) {
    if (rise) {
      const isGainChange = rise.isAbrupt && rise.fallCount === 0 && isSteady(timeMs)
      closeRise(isGainChange ? 'withdraw' : 'end')
    }
    return takeChanges()
  }

  return { layout, addStep, finish }
}
