// A plan is `{ id, fields, startMs, durationMs, pause, marks, createSignal(session) }`. `pause` and
// `marks` are timed in minutes from the start. A plan without createSignal is a log-only session.

import {
  BAND_ID_BY_PRESET_KIND,
  BUILT_IN_BANDS,
  getDisplaySpan,
} from '../../domain/journal/bands.js'
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { getDayNumber } from '../../domain/journal/summary.js'
import { DEGREES_PER_HOUR } from '../../domain/sky/angles.js'
import {
  computeBodyPosition,
  computeEquatorialPosition,
  computeHorizontalPosition,
  computeLocalSiderealTimeHours,
} from '../../domain/sky/ephemeris.js'
import { listGalacticPlanePoints } from '../../domain/sky/galacticPlane.js'
import { SAMPLE_SITE, SAMPLE_TARGETS } from './sampleLibrary.js'
import { createDriftSignal, createHydrogenSignal, createSolarSignal } from './sampleSignals.js'

const DISH = '1.5 m mesh dish, can feed, filtered LNA at the feed, RTL-SDR at 2.4 MS/s, gain 49.6.'
const SOLAR_RIG = 'Log-periodic feed on the 1.5 m dish, wideband LNA, FM notch, swept receiver.'
const DIPOLES = 'Two dipoles at 20.1 MHz, 3 m high, into the shortwave receiver. Logged by ear.'

const LINE_BY_SUBJECT = {
  cassiopeia: {
    lineStrengthDb: 0.3,
    clouds: [{ offsetMHz: 0.26, widthMHz: 0.12, strengthDb: 0.4 }],
  },
  scutum: {
    lineStrengthDb: 0.15,
    clouds: [
      { offsetMHz: -0.08, widthMHz: 0.2, strengthDb: 0.3 },
      { offsetMHz: -0.38, widthMHz: 0.2, strengthDb: 0.26 },
    ],
  },
  orion: { lineStrengthDb: 0.03, clouds: [{ offsetMHz: -0.02, widthMHz: 0.09, strengthDb: 0.3 }] },
}

const OLDER_SESSION_FRAME_COUNT = 24
const OLDER_SESSIONS = [
  { daysAgo: 9, subject: 'cassiopeia', minutes: 42, notes: 'Perseus arm shows well.' },
  { daysAgo: 14, subject: 'sun', minutes: 35, notes: 'Quiet Sun. Only the usual transmitters.' },
  { daysAgo: 21, subject: 'scutum', minutes: 28, notes: 'Low over the neighbour’s roof.' },
  { daysAgo: 33, subject: 'cygnus', minutes: 46, notes: 'Moved the feed 12 mm inwards.' },
  { daysAgo: 41, subject: 'jupiter', minutes: 125, notes: 'Nothing but an electric fence.' },
  { daysAgo: 52, subject: 'orion', minutes: 38, notes: 'Weaker than the plane, but there.' },
  { daysAgo: 66, subject: 'cassiopeia', minutes: 31, notes: 'New LNA. Much flatter passband.' },
  { daysAgo: 79, subject: 'sun', minutes: 22, notes: 'Peaked up the pointing on the Sun.' },
  { daysAgo: 97, subject: 'cygnus', minutes: 19, notes: 'First light! Three arms at once.' },
]

/** The session fields that a preset fills in. */
function getPresetFields(presetKind) {
  const band = BUILT_IN_BANDS.find(({ id }) => id === BAND_ID_BY_PRESET_KIND[presetKind])
  return { presetKind, bandId: band.id, bandName: band.name, ...getDisplaySpan(band) }
}

/** The fields of a session on 'sun', 'jupiter' or a key of SAMPLE_TARGETS. */
export function getSubjectFields(subject, timeMs) {
  const target = SAMPLE_TARGETS[subject]
  if (target) {
    const { name: targetName, raDeg, decDeg } = target
    return { ...getPresetFields('hydrogen'), targetName, raDeg, decDeg, equipmentNotes: DISH }
  }
  const position = computeBodyPosition(subject, SAMPLE_SITE, new Date(timeMs))
  return subject === 'sun'
    ? { ...getPresetFields('solar'), ...position, targetName: 'Sun', equipmentNotes: SOLAR_RIG }
    : {
        ...getPresetFields('planetary'),
        ...position,
        targetName: 'Jupiter',
        equipmentNotes: DIPOLES,
      }
}

/** A session that starts on the UT day `dayNumber` and is centred on the transit of `subject`. */
function planTransit(subject, dayNumber, minutes, extraFields) {
  const durationMs = minutes * MS_PER_MINUTE
  const dayStartMs = dayNumber * MS_PER_DAY
  const fields = getSubjectFields(subject, dayStartMs + MS_PER_DAY / 2)
  const siderealHours = computeLocalSiderealTimeHours(
    SAMPLE_SITE,
    new Date(dayStartMs + durationMs / 2)
  )
  const hoursToTransit = (fields.raDeg / DEGREES_PER_HOUR - siderealHours + 24) % 24
  const startMs = dayStartMs + Math.floor(hoursToTransit * MS_PER_HOUR)
  return { fields: { ...fields, ...extraFields }, startMs, durationMs }
}

function planHydrogenSession(startMs) {
  const [{ constellation, raDeg, decDeg }] = listGalacticPlanePoints(SAMPLE_SITE, startMs)
  return {
    id: 'sample-hydrogen',
    fields: {
      ...getPresetFields('hydrogen'),
      targetName: `${constellation} arm`,
      raDeg,
      decDeg,
      equipmentNotes: DISH,
      observationNotes:
        'Line stood out within a minute of taking the reference on the lawn. Local gas is strongest, with two outer arms on the high side.\nThe spike at 1420.004 stays when the dish moves, so it is ours.',
      weatherNotes: 'Clear, 9 °C, no wind. Some dew on the feed by the end.',
    },
    startMs,
    durationMs: 16 * MS_PER_MINUTE,
    pause: { fromMinute: 9, toMinute: 10.5 },
    marks: [
      { minute: 2.4, label: 'Line clear of the noise' },
      { minute: 5.8, label: 'Spike: the new USB hub?', freqMHz: 1420.004 },
      { minute: 10.7, label: 'Nudged the dish west' },
    ],
    createSignal: (session) => createHydrogenSignal(session, { intervalMs: 6000 }),
  }
}

function planSolarSession(dayNumber) {
  const plan = planTransit('sun', dayNumber, 50, {
    observationNotes:
      'A group of type III bursts, then a type II with both harmonics drifting down.',
    weatherNotes: 'Thin high cloud, light westerly wind.',
  })
  // The fake NOAA source puts its flare and its radio burst at the middle of a session.
  const flareOffsetMs = plan.durationMs / 2 - MS_PER_MINUTE
  return {
    ...plan,
    id: 'sample-solar',
    marks: [{ minute: 12, label: 'Re-centred on the Sun' }],
    createSignal: (session) => createSolarSignal(session, { intervalMs: 10_000, flareOffsetMs }),
  }
}

function planDriftScan(dayNumber) {
  const plan = planTransit('cygnus', dayNumber, 370, {
    targetName: 'Cygnus drift scan',
    observationNotes: 'Dish parked on the meridian and left alone. The plane came through on time.',
    weatherNotes: 'Overcast and dry. Steady temperature, so very little gain drift.',
  })
  const transitDate = new Date(plan.startMs + plan.durationMs / 2)
  const { altitudeDeg } = computeHorizontalPosition(plan.fields, SAMPLE_SITE, transitDate)
  const drift = { azimuthDeg: 180, altitudeDeg: Math.round(altitudeDeg) }
  const startPosition = computeEquatorialPosition(drift, SAMPLE_SITE, new Date(plan.startMs))
  return {
    ...plan,
    id: 'sample-drift',
    fields: { ...plan.fields, ...startPosition, drift },
    marks: [{ minute: 185, label: 'Cygnus A transit' }],
    createSignal: (session) =>
      createDriftSignal(session, { intervalMs: 100_000, binCount: 512, hasSpike: false }),
  }
}

function planLogOnlySession(dayNumber) {
  return {
    ...planTransit('jupiter', dayNumber, 95, {
      observationNotes: 'Io-B storm, close to the predicted time. Like waves on a beach.',
      weatherNotes: 'Still and clear. The band went quiet early.',
    }),
    id: 'sample-log',
    marks: [
      { minute: 23, label: 'L-bursts, faint' },
      { minute: 41, label: 'S-bursts, strong' },
      { minute: 68, label: 'Fading out' },
    ],
  }
}

function createOlderSignal(session, subject, durationMs) {
  const intervalMs = durationMs / OLDER_SESSION_FRAME_COUNT
  return subject === 'sun'
    ? createSolarSignal(session, { intervalMs, flareOffsetMs: 2 * durationMs })
    : createHydrogenSignal(session, {
        intervalMs,
        binCount: 512,
        hasSpike: false,
        ...LINE_BY_SUBJECT[subject],
      })
}

function planOlderSession({ daysAgo, subject, minutes, notes }, latestDayNumber) {
  const plan = planTransit(subject, latestDayNumber - daysAgo, minutes, { observationNotes: notes })
  const createSignal = (session) => createOlderSignal(session, subject, plan.durationMs)
  return {
    ...plan,
    id: `sample-older-${daysAgo}`,
    createSignal: subject === 'jupiter' ? undefined : createSignal,
  }
}

/** The plans of the sample journal at `timeMs`, newest first. The first three make a streak. */
export function planSampleSessions(timeMs) {
  const latestStartMs = timeMs - 29 * MS_PER_MINUTE
  const dayNumber = getDayNumber(latestStartMs)
  return [
    planHydrogenSession(latestStartMs),
    planSolarSession(dayNumber - 1),
    planDriftScan(dayNumber - 2),
    planLogOnlySession(dayNumber - 5),
    ...OLDER_SESSIONS.map((older) => planOlderSession(older, dayNumber)),
  ]
}
