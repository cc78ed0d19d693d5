import { MS_PER_MINUTE } from '../journal/formatTime.js'
import { isTimeInInterval } from './intervals.js'

/** Splits `[{ ut, flux }]`, oldest first, into runs of consecutive minutes. */
export function splitAtGaps(samples) {
  const runs = []
  let previousMs = -Infinity
  for (const sample of samples) {
    const timeMs = Date.parse(sample.ut)
    if (timeMs - previousMs > MS_PER_MINUTE) runs.push([])
    runs[runs.length - 1].push(sample)
    previousMs = timeMs
  }
  return runs
}

/** One sample for each minute, oldest first. Of two in the same minute, the earlier entry wins. */
export function deduplicateSamples(samples) {
  const samplesByMinute = new Map()
  for (const sample of samples) {
    const minute = Math.floor(Date.parse(sample.ut) / MS_PER_MINUTE)
    if (!samplesByMinute.has(minute)) samplesByMinute.set(minute, sample)
  }
  return Array.from(samplesByMinute)
    .sort(([firstMinute], [secondMinute]) => firstMinute - secondMinute)
    .map(([, sample]) => sample)
}

export function selectSamples(samples, interval) {
  return samples.filter(({ ut }) => isTimeInInterval(Date.parse(ut), interval))
}

/** The sample with the highest flux, or null if there is none. */
export function findPeakSample(samples) {
  return samples.reduce((peak, sample) => (peak?.flux >= sample.flux ? peak : sample), null)
}

/** The sample within half a minute of `timeMs`, or null in a gap. */
export function findSampleAt(samples, timeMs) {
  return samples.find(({ ut }) => Math.abs(Date.parse(ut) - timeMs) <= MS_PER_MINUTE / 2) ?? null
}
