// Reduces an average on any grid to cells, with everything narrower than a hydrogen line removed.

import { HYDROGEN_LINE } from '../lineTable.js'
import { computeMedian, computeMedianInPlace, computeRobustSigma } from '../statistics.js'
import { CELL_COUNT, CELL_WIDTH_MHZ, getCellOffsetMHz } from './cells.js'
import { isMasked } from './masks.js'

// Bins are read a little beyond the cells, so that the filters have data at both ends.
const READ_OFFSET_MHZ = 1.05
// A receiver's anti-alias filter rolls off, and aliases appear, in the outer part of its band.
const EDGE_FRACTION = 0.12
const MAX_EDGE_MHZ = 0.3
// A mask or a hop seam is bridged. A wider gap stays a gap.
const MAX_BRIDGED_GAP_MHZ = 0.085
// A median of this many values rejects spikes, and costs far less than one of every bin.
const MAX_BLOCK_COUNT = 12
const MAX_ROUGHNESS_BIN_COUNT = 5
// Samples on each side: wider than a narrow line, and less than half a period of passband ripple.
const TREND_RADIUS = 10
// Noise gain of the fourth difference (1, −4, 6, −4, 1).
const FOURTH_DIFFERENCE_GAIN = Math.sqrt(70)
// Medians and the spike filter average noise less efficiently than a mean.
const FILTER_NOISE_FACTOR = 1.25
// Receivers round levels to 0.01 or 0.001 dB, so no average is quieter than this.
const MIN_NOISE_DB = 0.001

function getSegmentOffsets({ startMHz, stepMHz, powerDb }) {
  const minMHz = startMHz - stepMHz / 2 - HYDROGEN_LINE.restMHz
  return { minMHz, maxMHz: minMHz + powerDb.length * stepMHz }
}

/** The segments that have bins within `offsetMHz` of the rest frequency. */
export function selectSegments(spectrum, offsetMHz) {
  return spectrum.filter((segment) => {
    const { minMHz, maxMHz } = getSegmentOffsets(segment)
    return minMHz < offsetMHz && maxMHz > -offsetMHz
  })
}

function getUsableOffsets(segments) {
  const minMHz = Math.min(...segments.map((segment) => getSegmentOffsets(segment).minMHz))
  const maxMHz = Math.max(...segments.map((segment) => getSegmentOffsets(segment).maxMHz))
  const edgeMHz = Math.min((maxMHz - minMHz) * EDGE_FRACTION, MAX_EDGE_MHZ)
  return { minMHz: minMHz + edgeMHz, maxMHz: maxMHz - edgeMHz }
}

// The mean distance of a bin from the mean of its neighbours, which a slope does not change.
function measureRoughness(powerDb, firstBin, binCount) {
  let sumDb = 0
  for (let bin = firstBin; bin < firstBin + binCount; bin++) {
    const distanceDb = Math.abs(powerDb[bin] - (powerDb[bin - 1] + powerDb[bin + 1]) / 2)
    if (Number.isFinite(distanceDb)) sumDb += distanceDb
  }
  return sumDb / binCount
}

// The median of the bins, or of the means of blocks of bins where they are many. NaN in a gap.
function summarizeBins(powerDb, firstBin, blockCount, blockSize) {
  const meansDb = []
  let peakDb = -Infinity
  let bin = firstBin
  for (let block = 0; block < blockCount; block++) {
    let sumDb = 0
    for (const endBin = bin + blockSize; bin < endBin; bin++) {
      const levelDb = powerDb[bin]
      sumDb += levelDb
      if (levelDb > peakDb) peakDb = levelDb
    }
    if (sumDb > -Infinity) meansDb.push(sumDb / blockSize)
  }
  return { levelDb: computeMedianInPlace(meansDb), peakDb }
}

// A sample summarizes a group of bins about one cell wide.
function collectSamples({ startMHz, stepMHz, powerDb }) {
  const binsPerCell = Math.max(1, CELL_WIDTH_MHZ / stepMHz)
  const blockSize = Math.ceil(binsPerCell / MAX_BLOCK_COUNT)
  const blockCount = Math.round(binsPerCell / blockSize)
  const groupSize = blockCount * blockSize
  const roughnessBinCount = Math.min(groupSize, MAX_ROUGHNESS_BIN_COUNT)
  const startOffsetMHz = startMHz - HYDROGEN_LINE.restMHz
  const firstBin = Math.max(0, Math.ceil((-READ_OFFSET_MHZ - startOffsetMHz) / stepMHz))
  const endBin = Math.min(powerDb.length, (READ_OFFSET_MHZ - startOffsetMHz) / stepMHz)
  const samples = []
  for (let groupStart = firstBin; groupStart + groupSize <= endBin; groupStart += groupSize) {
    const { levelDb, peakDb } = summarizeBins(powerDb, groupStart, blockCount, blockSize)
    if (Number.isNaN(levelDb)) continue
    samples.push({
      offsetMHz: startOffsetMHz + (groupStart + (groupSize - 1) / 2) * stepMHz,
      widthMHz: groupSize * stepMHz,
      levelDb,
      peakDb,
      roughnessDb: measureRoughness(powerDb, groupStart, roughnessBinCount),
    })
  }
  return samples
}

// A fourth difference cancels the passband. It skips samples because an FFT window correlates
// adjacent bins. The result is scaled to the width of one cell.
function measureNoise(samples) {
  const getLevel = (index) => samples[index]?.levelDb
  const differencesDb = samples.map(
    ({ levelDb }, index) =>
      6 * levelDb -
      4 * (getLevel(index - 2) + getLevel(index + 2)) +
      (getLevel(index - 4) + getLevel(index + 4))
  )
  const sampleNoiseDb = computeRobustSigma(differencesDb) / FOURTH_DIFFERENCE_GAIN
  const cellsPerSample = computeMedian(samples.map(({ widthMHz }) => widthMHz)) / CELL_WIDTH_MHZ
  return Math.max(MIN_NOISE_DB, FILTER_NOISE_FACTOR * sampleNoiseDb * Math.sqrt(cellsPerSample))
}

function filterExtremes(values, selectExtreme) {
  return values.map((value, index) =>
    selectExtreme(values[index - 1] ?? value, value, values[index + 1] ?? value)
  )
}

// A morphological opening and closing over three samples. Unlike a median it also removes a comb
// of spikes on every second sample, and unlike a mean it leaves the flanks of a line unchanged.
function openAndClose(values) {
  return [Math.min, Math.max, Math.max, Math.min].reduce(filterExtremes, values)
}

function computeTrend(values) {
  return values.map((_, index) => {
    const radius = Math.min(TREND_RADIUS, index, values.length - 1 - index)
    let sum = 0
    for (let other = index - radius; other <= index + radius; other++) sum += values[other]
    return sum / (2 * radius + 1)
  })
}

// On a slope the filter would leave a shelf in place of each spike, so the slope is taken out.
function removeSpikesAndNotches(levelsDb) {
  const trendDb = computeTrend(openAndClose(levelsDb))
  const detrendedDb = openAndClose(levelsDb.map((levelDb, index) => levelDb - trendDb[index]))
  return detrendedDb.map((levelDb, index) => levelDb + trendDb[index])
}

function interpolateCells(samples, values, { minMHz, maxMHz }) {
  const cellValues = new Float64Array(CELL_COUNT).fill(NaN)
  let index = 0
  for (let cell = 0; cell < CELL_COUNT && samples.length > 1; cell++) {
    const offsetMHz = getCellOffsetMHz(cell)
    if (offsetMHz < minMHz || offsetMHz > maxMHz) continue
    while (index < samples.length - 2 && samples[index + 1].offsetMHz < offsetMHz) index++
    const spacingMHz = samples[index + 1].offsetMHz - samples[index].offsetMHz
    const fraction = (offsetMHz - samples[index].offsetMHz) / spacingMHz
    if (fraction >= 0 && fraction <= 1 && spacingMHz <= MAX_BRIDGED_GAP_MHZ) {
      cellValues[cell] = values[index] + fraction * (values[index + 1] - values[index])
    }
  }
  return cellValues
}

/**
 * Returns the thermal `noiseDb` of one cell, and for each cell (NaN without usable data):
 * - `levelsDb`: the level without spikes, notches and masked bins;
 * - `removedDb`: what the spike filter took from that level;
 * - `spikesDb`: how far the highest bin nearby, masked or not, exceeds that level;
 * - `roughnessDb`: the scatter from bin to bin.
 */
export function computeProfile(spectrum, masks) {
  const segments = selectSegments(spectrum, READ_OFFSET_MHZ + MAX_EDGE_MHZ)
  const usableOffsets = getUsableOffsets(segments)
  const allSamples = segments.flatMap(collectSamples)
  const samples = allSamples.filter(
    ({ offsetMHz }) => !isMasked(masks, HYDROGEN_LINE.restMHz + offsetMHz)
  )
  const sampleLevelsDb = samples.map((sample) => sample.levelDb)
  const unfilteredDb = interpolateCells(samples, sampleLevelsDb, usableOffsets)
  const levelsDb = interpolateCells(samples, removeSpikesAndNotches(sampleLevelsDb), usableOffsets)
  const samplePeaksDb = allSamples.map((sample) => sample.peakDb)
  const peaksDb = interpolateCells(
    allSamples,
    filterExtremes(samplePeaksDb, Math.max),
    usableOffsets
  )
  const sampleRoughnessDb = samples.map((sample) => sample.roughnessDb)
  return {
    noiseDb: measureNoise(samples),
    levelsDb,
    removedDb: unfilteredDb.map((levelDb, cell) => levelDb - levelsDb[cell]),
    spikesDb: peaksDb.map((peakDb, cell) => peakDb - levelsDb[cell]),
    roughnessDb: interpolateCells(samples, sampleRoughnessDb, usableOffsets),
  }
}
