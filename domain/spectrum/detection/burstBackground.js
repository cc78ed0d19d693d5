// Each channel's quiet level and noise, and the search for a broadband departure from a level.

import { computeMedian } from '../statistics.js'

// Follows temperature and elevation drift, but not a burst that rises by 0.5 dB a minute or more.
const RISE_TIME_CONSTANT_MS = 300_000
// A level below the background proves that the background is too high.
const FALL_TIME_CONSTANT_MS = 30_000
const NOISE_STEP_COUNT = 60
const RECENT_STEP_COUNT = 30
// Mean absolute difference of two samples of a unit normal distribution: 2 / √π.
const NORMAL_MEAN_DIFFERENCE = 1.128
// A dropout or a switch is not noise, so one change counts for no more than this plus 3 sigma.
const MAX_EXCESS_CHANGE_DB = 2
const FALL_SIGMA = 2
// Low for one channel, but most channels of a window must exceed it at once.
const RAISED_SIGMA = 1.5
// A burst fills an eighth of a band, or half of its own frequency in a sweep of several octaves.
const WINDOW_BAND_FRACTION = 1 / 8
const WINDOW_FREQUENCY_FRACTION = 1 / 2
// Wider than a voice, FM or DAB transmitter. Limited to most of a single dongle's band.
const MIN_WINDOW_MHZ = 2.5
const MAX_WINDOW_BAND_FRACTION = 2 / 3
const MIN_WINDOW_CHANNEL_COUNT = 3
// The rest of the window may be occupied by transmitters that are stronger than the burst.
const MIN_WINDOW_FILL = 0.8

function computeWindowSizes({ minMHz, maxMHz, channelCount, channelWidthMHz }) {
  const bandMHz = maxMHz - minMHz
  const minWindowMHz = Math.min(MIN_WINDOW_MHZ, bandMHz * MAX_WINDOW_BAND_FRACTION)
  return Array.from({ length: channelCount }, (_, channel) => {
    const frequencyMHz = minMHz + channel * channelWidthMHz
    const windowMHz = Math.min(
      bandMHz * WINDOW_BAND_FRACTION,
      frequencyMHz * WINDOW_FREQUENCY_FRACTION
    )
    const size = Math.round(Math.max(windowMHz, minWindowMHz) / channelWidthMHz)
    return Math.max(MIN_WINDOW_CHANNEL_COUNT, size)
  })
}

export function createBackground(layout) {
  return {
    layout,
    windowSizes: computeWindowSizes(layout),
    levelsDb: new Float64Array(layout.channelCount).fill(NaN),
    noiseDb: new Float64Array(layout.channelCount),
    stepCounts: new Uint32Array(layout.channelCount),
    recentLevelsDb: [],
  }
}

/** Call only for a step without a burst. `previousLevelsDb` are the levels of the step before. */
export function updateBackground(background, { levelsDb, startMs, endMs }, previousLevelsDb) {
  const { levelsDb: backgroundDb, noiseDb, stepCounts } = background
  background.recentLevelsDb = [...background.recentLevelsDb, levelsDb].slice(-RECENT_STEP_COUNT)
  const riseWeight = 1 - Math.exp(-(endMs - startMs) / RISE_TIME_CONSTANT_MS)
  const fallWeight = 1 - Math.exp(-(endMs - startMs) / FALL_TIME_CONSTANT_MS)
  for (let channel = 0; channel < levelsDb.length; channel++) {
    const levelDb = levelsDb[channel]
    if (Number.isNaN(levelDb)) continue
    const stepCount = ++stepCounts[channel]
    if (stepCount === 1) backgroundDb[channel] = levelDb
    const excessDb = levelDb - backgroundDb[channel]
    const weight = excessDb < -FALL_SIGMA * noiseDb[channel] ? fallWeight : riseWeight
    backgroundDb[channel] += excessDb * Math.max(weight, 1 / stepCount)
    const changeDb = Math.min(
      Math.abs(levelDb - previousLevelsDb[channel]) / NORMAL_MEAN_DIFFERENCE,
      MAX_EXCESS_CHANGE_DB + 3 * noiseDb[channel]
    )
    if (stepCount === 1 || Number.isNaN(changeDb)) continue
    noiseDb[channel] += (changeDb - noiseDb[channel]) / Math.min(stepCount - 1, NOISE_STEP_COUNT)
  }
}

// A dead or saturated channel never changes, so it says nothing about a burst. When most channels
// are constant the source is free of noise instead, and all of them count.
function listUsableChannels({ noiseDb }, upperDb, lowerDb) {
  const coveredChannels = []
  const changingChannels = []
  for (let channel = 0; channel < upperDb.length; channel++) {
    const differenceDb = upperDb[channel] - lowerDb[channel]
    if (Number.isNaN(differenceDb)) continue
    coveredChannels.push(channel)
    if (noiseDb[channel] > 0 || differenceDb !== 0) changingChannels.push(channel)
  }
  return changingChannels.length > coveredChannels.length / 2 ? changingChannels : coveredChannels
}

/**
 * Finds the channels where `upperDb` exceeds `lowerDb` by `minExcessDb`, and by more than the
 * noise, across a whole window. Returns `{ firstChannel, lastChannel, excessDb }` or null;
 * `excessDb` is the median excess of the strongest window.
 */
export function findBroadbandExcess(background, upperDb, lowerDb, minExcessDb) {
  const { noiseDb, windowSizes } = background
  const channels = listUsableChannels(background, upperDb, lowerDb)
  const excessesDb = []
  const cumulativeCounts = [0]
  const cumulativeDb = [0]
  for (let index = 0; index < channels.length; index++) {
    const channel = channels[index]
    const excessDb = upperDb[channel] - lowerDb[channel]
    const isRaised = excessDb >= minExcessDb && excessDb >= RAISED_SIGMA * noiseDb[channel]
    excessesDb.push(excessDb)
    cumulativeCounts.push(cumulativeCounts[index] + (isRaised ? 1 : 0))
    cumulativeDb.push(cumulativeDb[index] + excessDb)
  }

  let firstIndex = null
  let endIndex = 0
  let strongest = { meanDb: -Infinity }
  for (let start = 0; start < channels.length; start++) {
    const size = Math.min(windowSizes[channels[start]], channels.length)
    const end = start + size
    if (end > channels.length) break
    if (cumulativeCounts[end] - cumulativeCounts[start] < MIN_WINDOW_FILL * size) continue
    firstIndex ??= start
    endIndex = end
    const meanDb = (cumulativeDb[end] - cumulativeDb[start]) / size
    if (meanDb > strongest.meanDb) strongest = { meanDb, start, end }
  }
  if (firstIndex === null) return null

  while (cumulativeCounts[firstIndex + 1] === cumulativeCounts[firstIndex]) firstIndex++
  while (cumulativeCounts[endIndex - 1] === cumulativeCounts[endIndex]) endIndex--
  return {
    firstChannel: channels[firstIndex],
    lastChannel: channels[endIndex - 1],
    excessDb: computeMedian(excessesDb.slice(strongest.start, strongest.end)),
  }
}
