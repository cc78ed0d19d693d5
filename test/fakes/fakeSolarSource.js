import { MS_PER_MINUTE, toIsoString } from '../../domain/journal/formatTime.js'

export const SOLAR_SCENARIOS = [
  'flare',
  'quiet',
  'outage',
  'eventsOnly',
  'fluxOnly',
  'empty',
  'timeout',
  'error',
]

const TIMEOUT_MS = 15_000
const PROGRESS_STEP_COUNT = 5
const NO_INDICES = { f107Sfu: null, sunspotNumber: null, kp: null }

/** A Gaussian rise and an exponential decay. `minute` counts from the middle of the window. */
function computeFlareFlux(minute, { peakMinute, peakFlux, riseMinutes, decayMinutes }) {
  const offset = minute - peakMinute
  if (offset < 0) return peakFlux * Math.exp(-((offset / riseMinutes) ** 2))
  return peakFlux * Math.exp(-(Math.hypot(offset, 2) - 2) / decayMinutes)
}

const computeQuietFlux = (minute) =>
  4.2e-7 * (1 + 0.08 * Math.sin(minute / 13) + 0.025 * Math.sin(minute / 2.3))

const computeActiveFlux = (minute) =>
  3 * computeQuietFlux(minute) +
  computeFlareFlux(minute, { peakMinute: -45, peakFlux: 5e-6, riseMinutes: 11, decayMinutes: 30 }) +
  computeFlareFlux(minute, { peakMinute: 3, peakFlux: 4.7e-5, riseMinutes: 3.2, decayMinutes: 8 })

/** The canned response of `scenario`, placed around the middle of the window. */
export function createSolarActivity({ fromUT, toUT }, scenario = 'flare') {
  const fromMinute = Math.ceil(Date.parse(fromUT) / MS_PER_MINUTE)
  const toMinute = Math.floor(Date.parse(toUT) / MS_PER_MINUTE)
  const middleMinute = Math.round((fromMinute + toMinute) / 2)
  const getUT = (minute) => toIsoString((middleMinute + minute) * MS_PER_MINUTE)
  const minutes = Array.from(
    { length: toMinute - fromMinute + 1 },
    (_, index) => fromMinute + index - middleMinute
  )
  const createSeries = (computeFlux) =>
    minutes.map((minute) => ({ ut: getUT(minute), flux: computeFlux(minute) }))

  const activity = {
    xray: createSeries(computeActiveFlux),
    flares: [
      { beginUT: getUT(-59), peakUT: getUT(-45), endUT: getUT(-33), class: 'C6.3' },
      { beginUT: getUT(-5), peakUT: getUT(3), endUT: getUT(9), class: 'M4.9' },
    ],
    radioEvents: [
      {
        kind: 'sweep',
        beginUT: getUT(-44),
        peakUT: null,
        endUT: getUT(55),
        minMHz: 25,
        maxMHz: 83,
        peakSfu: null,
        sweepType: 'VI',
      },
      {
        kind: 'burst',
        beginUT: getUT(-3),
        peakUT: getUT(0),
        endUT: getUT(3),
        minMHz: 245,
        maxMHz: 245,
        peakSfu: 4500,
        sweepType: null,
      },
    ],
    solarIndices: { f107Sfu: 128, sunspotNumber: 71, kp: 2.33 },
    missingParts: [],
  }
  const changesByScenario = {
    flare: {},
    quiet: {
      xray: createSeries(computeQuietFlux),
      flares: [],
      radioEvents: [],
      solarIndices: { f107Sfu: 92, sunspotNumber: 24, kp: 0 },
    },
    outage: { xray: activity.xray.filter(({ ut }) => ut < getUT(1) || ut > getUT(30)) },
    eventsOnly: { xray: [] },
    fluxOnly: {
      radioEvents: [],
      solarIndices: NO_INDICES,
      missingParts: ['radioEvents', 'solarIndices'],
    },
    empty: { xray: [], flares: [], radioEvents: [], solarIndices: NO_INDICES },
  }
  return { ...activity, ...changesByScenario[scenario] }
}

/**
 * A SolarSource without a network. `scenario` is one of SOLAR_SCENARIOS. With `delayMs` of 0 it
 * answers without a timer, except that 'timeout' rejects after 15 s.
 */
export function createFakeSolarSource({ scenario = 'flare', delayMs = 0 } = {}) {
  const options = { scenario, delayMs }
  const requests = []

  async function reportProgress(durationMs, onProgress) {
    for (let step = 1; durationMs > 0 && step <= PROGRESS_STEP_COUNT; step += 1) {
      onProgress?.(step / (PROGRESS_STEP_COUNT + 1))
      await new Promise((resolve) => setTimeout(resolve, durationMs / PROGRESS_STEP_COUNT))
    }
  }

  async function fetchSolarActivity({ fromUT, toUT, onProgress }) {
    const { scenario, delayMs } = options
    requests.push({ fromUT, toUT })
    await reportProgress(scenario === 'timeout' ? TIMEOUT_MS : delayMs, onProgress)
    if (scenario === 'timeout') throw new Error(`No response within ${TIMEOUT_MS} ms`)
    if (scenario === 'error') throw new Error('Network request failed')
    return createSolarActivity({ fromUT, toUT }, scenario)
  }

  return {
    fetchSolarActivity,
    requests,
    getScenario: () => options.scenario,
    setScenario: (scenario) => void Object.assign(options, { scenario }),
    setDelay: (delayMs) => void Object.assign(options, { delayMs }),
  }
}
