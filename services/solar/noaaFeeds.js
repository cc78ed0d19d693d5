// A feed is { path, typicalByteCount, parseText(text) }. `parseText` throws a SyntaxError for a
// garbled file.

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { getIndexDayMs } from '../../domain/solar/intervals.js'
import { parseEditedEvents, parseFlares } from '../../domain/solar/parseEvents.js'
import { parseFlux } from '../../domain/solar/parseFlux.js'
import {
  parseDailyKp,
  parseDailySolarIndices,
  parseThreeHourlyKp,
} from '../../domain/solar/parseIndices.js'
import { areEventsRetained, isFluxRetained } from '../../domain/solar/retention.js'

const FLUX_FILES = [
  { name: '6-hour', coverageMs: 6 * MS_PER_HOUR, typicalByteCount: 160_000 },
  { name: '1-day', coverageMs: MS_PER_DAY, typicalByteCount: 640_000 },
  { name: '3-day', coverageMs: 3 * MS_PER_DAY, typicalByteCount: 1_900_000 },
  { name: '7-day', coverageMs: Infinity, typicalByteCount: 4_600_000 },
]

// Allows for a device clock that runs behind NOAA's.
const COVERAGE_MARGIN_MS = 5 * MS_PER_MINUTE

const THREE_HOURLY_KP_RETENTION_MS = 7 * MS_PER_DAY

function selectGoesFeeds(window, currentTimeMs) {
  const ageMs = currentTimeMs - window.fromMs + COVERAGE_MARGIN_MS
  const fluxFile = FLUX_FILES.find(({ coverageMs }) => ageMs <= coverageMs)
  return {
    flux: {
      path: `/json/goes/primary/xrays-${fluxFile.name}.json`,
      typicalByteCount: fluxFile.typicalByteCount,
      parseText: (text) => parseFlux(text, window),
    },
    recentFlares: {
      path: '/json/goes/primary/xray-flares-7-day.json',
      typicalByteCount: 30_000,
      parseText: parseFlares,
    },
    latestFlare: {
      path: '/json/goes/primary/xray-flares-latest.json',
      typicalByteCount: 500,
      parseText: parseFlares,
    },
  }
}

function selectKpFeed(dayMs, currentTimeMs) {
  if (currentTimeMs - dayMs < THREE_HOURLY_KP_RETENTION_MS) {
    return {
      path: '/products/noaa-planetary-k-index.json',
      typicalByteCount: 5_000,
      parseText: (text) => parseThreeHourlyKp(text, dayMs),
    }
  }
  return {
    path: '/text/daily-geomagnetic-indices.txt',
    typicalByteCount: 4_000,
    parseText: (text) => parseDailyKp(text, dayMs),
  }
}

/** The feeds that can still hold data for `window`, by name. */
export function selectFeeds(window, currentTimeMs) {
  if (!areEventsRetained(window, currentTimeMs)) return {}
  const dayMs = getIndexDayMs(window)
  return {
    ...(isFluxRetained(window, currentTimeMs) && selectGoesFeeds(window, currentTimeMs)),
    editedEvents: {
      path: '/json/edited_events.json',
      typicalByteCount: 400_000,
      parseText: parseEditedEvents,
    },
    dailyIndices: {
      path: '/text/daily-solar-indices.txt',
      typicalByteCount: 3_000,
      parseText: (text) => parseDailySolarIndices(text, dayMs),
    },
    kp: selectKpFeed(dayMs, currentTimeMs),
  }
}
