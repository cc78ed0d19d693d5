// Reads a GOES X-ray flux file. The 7-day file has 20,000 rows and a window needs a few hundred, so
// rows are selected by comparing their timestamps as strings, before any date is parsed.

import { MS_PER_HOUR, toIsoString } from '../journal/formatTime.js'
import { parseFeedTime, parseJsonRows } from './feedValues.js'
import { deduplicateSamples, selectSamples, splitAtGaps } from './fluxSeries.js'
import { padInterval } from './intervals.js'

const LONG_CHANNEL = '0.1-0.8nm'

// Around the equinoxes Earth eclipses the satellite daily, and up to 5 samples on each side of the
// gap read a tenth of the true level or less. The ratio leaves a factor of 2 for a changing level.
const ECLIPSE_EDGE_SAMPLE_COUNT = 5
const ECLIPSE_FLUX_RATIO = 0.2

// Longer than an eclipse (72 min at most), so that both sides of one at the window's edge are read.
const ECLIPSE_MARGIN_MS = 1.5 * MS_PER_HOUR

function selectRows(rows, { fromMs, toMs }) {
  const fromUT = toIsoString(fromMs)
  const toUT = toIsoString(toMs)
  const selectedRows = []
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index]
    if (row?.energy === LONG_CHANNEL && row.time_tag >= fromUT && row.time_tag <= toUT) {
      selectedRows.push(row)
    }
  }
  return selectedRows
}

/** The number of falsely low samples at the start of `samples`. */
function countEclipsedSamples(samples, levelFlux) {
  return samples.findIndex(({ flux }) => flux > ECLIPSE_FLUX_RATIO * levelFlux)
}

/**
 * The end of the last run is trimmed too, because the file can end before an eclipse's zeros begin.
 * A flare can rise steeply just after a gap, so a sample there must be low against both sides.
 */
function removeEclipsedSamples(runs, startsAfterGap) {
  let previousLevelFlux = startsAfterGap ? Infinity : 0
  return runs.flatMap((run) => {
    if (run.length <= ECLIPSE_EDGE_SAMPLE_COUNT) return run
    const reversedRun = run.slice().reverse()
    const startLevelFlux = Math.min(previousLevelFlux, run[ECLIPSE_EDGE_SAMPLE_COUNT].flux)
    const endLevelFlux = reversedRun[ECLIPSE_EDGE_SAMPLE_COUNT].flux
    previousLevelFlux = endLevelFlux
    return run.slice(
      countEclipsedSamples(run, startLevelFlux),
      run.length - countEclipsedSamples(reversedRun, endLevelFlux)
    )
  })
}

/** Returns `[{ ut, flux }]` inside `window`, oldest first, in W/m², without missing samples. */
export function parseFlux(text, window) {
  const samples = selectRows(parseJsonRows(text), padInterval(window, ECLIPSE_MARGIN_MS))
    .map((row) => ({ ut: parseFeedTime(row.time_tag), flux: row.flux }))
    .filter(({ ut }) => ut !== null)
  // NOAA writes a missing sample as a flux of 0.
  const validSamples = deduplicateSamples(
    samples.filter(({ flux }) => Number.isFinite(flux) && flux > 0)
  )
  const startsAfterGap = samples.some(({ ut }) => ut < validSamples[0]?.ut)
  return selectSamples(removeEclipsedSamples(splitAtGaps(validSamples), startsAfterGap), window)
}
