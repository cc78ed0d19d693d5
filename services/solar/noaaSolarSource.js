import { MS_PER_DAY } from '../../domain/journal/formatTime.js'
import { padInterval } from '../../domain/solar/intervals.js'
import {
  deduplicateFlares,
  deduplicateRadioEvents,
  selectOverlappingEvents,
} from '../../domain/solar/officialEvents.js'
import { downloadText } from './downloadText.js'
import { selectFeeds } from './noaaFeeds.js'

const BASE_URL = 'https://services.swpc.noaa.gov'

function parseWindow(fromUT, toUT) {
  const window = { fromMs: Date.parse(fromUT), toMs: Date.parse(toUT) }
  if (!(window.fromMs <= window.toMs)) {
    throw new RangeError(`fromUT and toUT must be ascending ISO times, received ${fromUT}, ${toUT}`)
  }
  return window
}

/**
 * Returns `(feed, byteCount) => void`. Content-Length counts compressed bytes, so the fraction is
 * of the feeds' typical decoded sizes. It never decreases, although a retry restarts a count.
 */
function createProgressReporter(feeds, onProgress) {
  const totalByteCount = feeds.reduce((sum, feed) => sum + feed.typicalByteCount, 0)
  const countedBytesByFeed = new Map()
  let receivedByteCount = 0
  return (feed, byteCount) => {
    const countedBytes = Math.min(byteCount, feed.typicalByteCount)
    const addedBytes = countedBytes - (countedBytesByFeed.get(feed) ?? 0)
    if (addedBytes <= 0) return
    countedBytesByFeed.set(feed, countedBytes)
    receivedByteCount += addedBytes
    onProgress?.(receivedByteCount / totalByteCount)
  }
}

function assembleActivity(values, errors, window) {
  const { flux, recentFlares, latestFlare, editedEvents, dailyIndices, kp } = values
  const flares = [recentFlares, latestFlare, editedEvents?.flares].flatMap((list) => list ?? [])
  // An incomplete report can overlap the window when the complete report of that flare does not.
  const nearbyFlares = selectOverlappingEvents(flares, padInterval(window, MS_PER_DAY / 2))
  const failureByPart = {
    flares: errors.recentFlares ?? errors.latestFlare ?? (!recentFlares && errors.editedEvents),
    radioEvents: errors.editedEvents,
    solarIndices: errors.dailyIndices ?? errors.kp,
  }
  return {
    xray: flux ?? [],
    flares: selectOverlappingEvents(deduplicateFlares(nearbyFlares), window),
    radioEvents: deduplicateRadioEvents(
      selectOverlappingEvents(editedEvents?.radioEvents ?? [], window)
    ),
    solarIndices: { f107Sfu: null, sunspotNumber: null, ...dailyIndices, kp: kp ?? null },
    missingParts: Object.keys(failureByPart).filter((part) => failureByPart[part]),
  }
}

/** The SolarSource on NOAA SWPC's public feeds. `getCurrentTime` returns epoch milliseconds. */
export function createNoaaSolarSource({ fetch, getCurrentTime }) {
  async function fetchFeed(feed, reportProgress) {
    const downloadFeed = () =>
      downloadText(fetch, BASE_URL + feed.path, (byteCount) => reportProgress(feed, byteCount))
    const text = await downloadFeed()
    try {
      return feed.parseText(text)
    } catch {
      // NOAA rewrites its files in place, and a read during a rewrite is garbled.
      return feed.parseText(await downloadFeed())
    }
  }

  /**
   * Resolves to `{ xray, flares, radioEvents, solarIndices, missingParts }` for the window; parts
   * past NOAA's retention are empty. Rejects if the flux feed fails, or if every feed does. Other
   * failures are named in `missingParts`. The optional `onProgress` receives a fraction of 1.
   */
  async function fetchSolarActivity({ fromUT, toUT, onProgress }) {
    const window = parseWindow(fromUT, toUT)
    const feeds = selectFeeds(window, getCurrentTime())
    const reportProgress = createProgressReporter(Object.values(feeds), onProgress)
    const values = {}
    const errors = {}
    await Promise.all(
      Object.entries(feeds).map(async ([name, feed]) => {
        try {
          values[name] = await fetchFeed(feed, reportProgress)
        } catch (error) {
          errors[name] = error
        }
      })
    )
    if (errors.flux) throw errors.flux
    if (errors.editedEvents && Object.keys(values).length === 0) throw errors.editedEvents
    return assembleActivity(values, errors, window)
  }

  return { fetchSolarActivity }
}
