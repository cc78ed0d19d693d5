// The cached comparison of one session. A later fetch can be worse than an earlier one (a satellite
// switch replaces the whole flux window), so a refresh is merged into the cache and removes nothing.

import { MS_PER_HOUR, toIsoString } from '../journal/formatTime.js'
import { deduplicateSamples } from './fluxSeries.js'
import { getComparisonWindow } from './intervals.js'
import { deduplicateFlares, deduplicateRadioEvents } from './officialEvents.js'
import { findHighestKp } from './parseIndices.js'
import { isFluxRetained } from './retention.js'

// The event list lags by 6 hours or more, and a day's indices appear after that day has ended.
const PUBLICATION_DELAY_MS = 30 * MS_PER_HOUR

export function markComparisonStale(comparison) {
  return { ...comparison, stale: true }
}

// Cached flux and flares win, because they agree with each other. Fresh radio events win, because
// NOAA's editors revise them.
function mergeActivity(cached, fresh) {
  return {
    xray: deduplicateSamples([...cached.xray, ...fresh.xray]),
    flares: deduplicateFlares([...cached.flares, ...fresh.flares]),
    radioEvents: deduplicateRadioEvents([...fresh.radioEvents, ...cached.radioEvents]),
    solarIndices: {
      f107Sfu: fresh.solarIndices.f107Sfu ?? cached.solarIndices.f107Sfu,
      sunspotNumber: fresh.solarIndices.sunspotNumber ?? cached.solarIndices.sunspotNumber,
      kp: findHighestKp([fresh.solarIndices.kp, cached.solarIndices.kp]),
    },
  }
}

/** Two cached comparisons of one session as one, as if the later had refreshed the earlier. */
export function mergeComparisons(first, second) {
  const isSecondEarlier = Date.parse(second.fetchedAt) < Date.parse(first.fetchedAt)
  const [earlier, later] = isSecondEarlier ? [second, first] : [first, second]
  return { ...later, ...mergeActivity(earlier, later) }
}

function isActivityEmpty({ xray, flares, radioEvents, solarIndices }) {
  const hasIndex = Object.values(solarIndices).some((value) => value !== null)
  return xray.length + flares.length + radioEvents.length === 0 && !hasIndex
}

/** The comparison after SolarSource returned `activity`. `cached` is null for the first fetch. */
export function updateComparison({ session, cached, activity, currentTimeMs }) {
  const fetched = {
    ...activity,
    sessionId: session.id,
    fetchedAt: toIsoString(currentTimeMs),
    stale: false,
  }
  if (!cached) return fetched

  // A part that was cached after its publication is not missing when its feed fails now.
  if (!isPublicationPending(cached, session)) {
    fetched.missingParts = activity.missingParts.filter((part) =>
      cached.missingParts.includes(part)
    )
  }
  const isFluxExpected =
    cached.xray.length > 0 && isFluxRetained(getComparisonWindow(session), currentTimeMs)
  const isResponseEmpty = isFluxExpected ? activity.xray.length === 0 : isActivityEmpty(activity)
  return {
    ...(isResponseEmpty ? markComparisonStale(cached) : fetched),
    ...mergeActivity(cached, activity),
  }
}

/** Whether the fetch was too soon after the session for NOAA to have published everything. */
export function isPublicationPending(comparison, session) {
  return Date.parse(comparison.fetchedAt) - getComparisonWindow(session).toMs < PUBLICATION_DELAY_MS
}

/** Whether another fetch is unlikely to add anything. */
export function isComparisonComplete(comparison, session, currentTimeMs) {
  const isFluxMissing =
    comparison.xray.length === 0 && isFluxRetained(getComparisonWindow(session), currentTimeMs)
  return (
    !comparison.stale &&
    !isFluxMissing &&
    comparison.missingParts.length === 0 &&
    !isPublicationPending(comparison, session)
  )
}
