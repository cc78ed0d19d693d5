// Reports a rise as a burst once it has varied. A rise that stays becomes the new background.

import { createBackground, findBroadbandExcess, updateBackground } from './burstBackground.js'
import {
  compareWithPlateau,
  createRise,
  extendRise,
  hasPeaked,
  hasVaried,
  isSteady,
  recordLevel,
} from './burstRise.js'

// Above the drift of an uncooled receiver within the background's time constant.
const MIN_EXCESS_DB = 2
// An onset is abrupt when this much of it arrives within two steps.
const MIN_JUMP_DB = 1
// Longer than lightning, ignition noise or a switch.
const MIN_ACTIVE_MS = 2500
// The longest dip between the active steps that add up to MIN_ACTIVE_MS.
const MAX_FLICKER_MS = 3500
// Type III bursts come in groups, which are one event.
const END_DELAY_MS = 15_000
// The noise estimate needs a few differences.
const WARM_UP_STEP_COUNT = 3
// How long a constant level must last to become the background: after a jump, after a peak, and
// otherwise, when it can be the slow maximum of a long burst.
const SETTLE_MS = { afterJump: 120_000, afterPeak: 300_000, atMaximum: 600_000 }

function getSettleMs(rise) {
  if (hasPeaked(rise)) return SETTLE_MS.afterPeak
  return rise.isAbrupt && rise.id === null ? SETTLE_MS.afterJump : SETTLE_MS.atMaximum
}

/** Tracks the steps of one channel layout. `addStep` and `finishBursts` return a list of changes. */
export function createBurstTracker(layout, createBurstId) {
  const background = createBackground(layout)
  const changes = []
  let stepCount = 0
  let previousLevelsDb = background.levelsDb
  let earlierLevelsDb = background.levelsDb
  let rise = null

  function reportChange(type) {
    const { id, startMs, endMs, firstChannel, lastChannel, strengthDb } = rise
    const minMHz = layout.minMHz + firstChannel * layout.channelWidthMHz
    const maxMHz = layout.minMHz + (lastChannel + 1) * layout.channelWidthMHz
    changes.push({ type, burst: { id, startMs, endMs, minMHz, maxMHz, strengthDb } })
  }

  function closeRise(type) {
    if (rise.id !== null) reportChange(type)
    rise = null
  }

  function settleOnPlateau() {
    background.levelsDb.set(rise.plateau.levelsDb)
    background.recentLevelsDb = [rise.plateau.levelsDb]
    rise.endMs = Math.min(rise.endMs, rise.plateau.startMs)
    closeRise(hasPeaked(rise) ? 'end' : 'withdraw')
  }

  function findExcess({ levelsDb }, lowerDb, minExcessDb) {
    return findBroadbandExcess(background, levelsDb, lowerDb, minExcessDb)
  }

  // What rises from the plateau of a gain change is a new event, not a part of that change.
  function isNewRise(step, direction) {
    if (hasPeaked(rise) || !isSteady(rise, step.startMs)) return false
    if (direction > 0 && rise.isAbrupt && rise.id === null) return true
    return findExcess(step, rise.plateau.levelsDb, MIN_EXCESS_DB) !== null
  }

  function followLevel(step) {
    const comparison = compareWithPlateau(rise, background, step)
    if (isNewRise(step, comparison.direction)) {
      settleOnPlateau()
      return
    }
    recordLevel(rise, step, comparison)
    if (step.startMs - rise.plateau.startMs >= getSettleMs(rise)) settleOnPlateau()
  }

  function followExcess(step) {
    const excess = findExcess(step, background.levelsDb, MIN_EXCESS_DB)
    if (excess === null) return
    rise ??= createRise(
      background,
      step,
      excess,
      findExcess(step, earlierLevelsDb, MIN_JUMP_DB) !== null
    )
    extendRise(rise, step, excess)
    if (rise.id !== null) reportChange('update')
  }

  function resolveRise(timeMs) {
    if (rise.id === null && rise.activeMs >= MIN_ACTIVE_MS && hasVaried(rise)) {
      rise.id = createBurstId()
      reportChange('start')
    }
    const quietMs = timeMs - rise.endMs
    const hasEnded =
      rise.id === null ? hasVaried(rise) && quietMs >= MAX_FLICKER_MS : quietMs >= END_DELAY_MS
    if (hasEnded) closeRise('end')
  }

  function addStep(step) {
    stepCount += 1
    if (rise) followLevel(step)
    if (stepCount > WARM_UP_STEP_COUNT) followExcess(step)
    if (rise) resolveRise(step.endMs)
    else updateBackground(background, step, previousLevelsDb)
    earlierLevelsDb = previousLevelsDb
    previousLevelsDb = step.levelsDb
    return changes.splice(0)
  }

  function finishBursts(timeMs) {
    if (rise?.isAbrupt && isSteady(rise, timeMs) && !hasPeaked(rise)) closeRise('withdraw')
    else if (rise) closeRise('end')
    return changes.splice(0)
  }

  return { layout, addStep, finishBursts }
}
