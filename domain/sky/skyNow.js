import { MS_PER_HOUR } from '../journal/formatTime.js'
import { createHorizontalConverter } from './ephemeris.js'
import { computeAltitudeCurve, computeVisibility } from './visibility.js'

const HOURS_BEFORE = 4
const HOURS_AFTER = 12
const SAMPLES_PER_HOUR = 4

/** The target with the greatest altitude at `timeMs`, or null when there are no targets. */
function findHighestTarget(targets, site, timeMs) {
  const convertToHorizontal = createHorizontalConverter(site, new Date(timeMs))
  let highest = { target: null, altitudeDeg: -Infinity }
  for (const target of targets) {
    const { altitudeDeg } = convertToHorizontal(target)
    if (altitudeDeg > highest.altitudeDeg) highest = { target, altitudeDeg }
  }
  return highest.target
}

/**
 * Returns `{ timeMs, startMs, endMs, series }` for the highest target, if any, the Sun and Jupiter.
 * A series is `{ id, subject, visibility, curve }`, with `id` 'target', 'sun' or 'jupiter'.
 */
export function computeSkyNow(targets, site, timeMs) {
  const startMs = timeMs - HOURS_BEFORE * MS_PER_HOUR
  const endMs = timeMs + HOURS_AFTER * MS_PER_HOUR
  const sampleCount = (HOURS_BEFORE + HOURS_AFTER) * SAMPLES_PER_HOUR + 1
  const series = [
    { id: 'target', subject: findHighestTarget(targets, site, timeMs) },
    { id: 'sun', subject: 'sun' },
    { id: 'jupiter', subject: 'jupiter' },
  ]
    .filter(({ subject }) => subject !== null)
    .map(({ id, subject }) => ({
      id,
      subject,
      visibility: computeVisibility(subject, site, timeMs),
      curve: computeAltitudeCurve(subject, site, { startMs, endMs, sampleCount }),
    }))
  return { timeMs, startMs, endMs, series }
}
