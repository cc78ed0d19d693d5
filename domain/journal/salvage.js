import * as v from 'valibot'

import { ANALYZER_RANGE } from './bands.js'
import { toIsoString } from './formatTime.js'
import { settingsSchema } from './librarySchema.js'
import { sessionSchema } from './sessionSchema.js'
import { DEFAULT_SETTINGS } from './settings.js'

// Each function builds a valid value from the parsed content of a damaged file, which can be any
// JSON value or undefined.

function pickValidFields(objectSchema, fields) {
  return Object.fromEntries(
    Object.entries(objectSchema.entries)
      .filter(([name, schema]) => fields?.[name] !== undefined && v.is(schema, fields[name]))
      .map(([name]) => [name, fields[name]])
  )
}

export function salvageRecords(recordSchema, records) {
  if (!Array.isArray(records)) return null
  return records
    .map((record) => v.safeParse(recordSchema, record))
    .filter((result) => result.success)
    .map((result) => result.output)
}

export function salvageSettings(fields) {
  return { ...DEFAULT_SETTINGS, ...pickValidFields(settingsSchema, fields) }
}

/**
 * Rebuilds a session record, so that its events and spectra stay reachable. Each field comes from
 * the damaged record's `fields`, else from the session's `summary`, else from a neutral default.
 */
export function salvageSession({ sessionId, fields, summary, events, fallbackName, timeMs }) {
  const session = v.parse(sessionSchema, {
    targetName: fallbackName,
    presetKind: 'custom',
    raDeg: 0,
    decDeg: 0,
    ...ANALYZER_RANGE,
    status: 'completed',
    startUT: events[0]?.ut ?? toIsoString(timeMs),
    activeSeconds: 0,
    pauses: [],
    ...pickValidFields(sessionSchema, summary),
    ...pickValidFields(sessionSchema, fields),
    id: sessionId,
    // With no valid updatedAt, the record is older than any copy in a backup.
    updatedAt: v.is(sessionSchema.entries.updatedAt, fields?.updatedAt)
      ? fields.updatedAt
      : toIsoString(0),
  })
  const lastActiveUT = toIsoString(Date.parse(session.startUT) + session.activeSeconds * 1000)
  const checkpointUT = session.checkpointUT ?? session.endUT ?? lastActiveUT
  const endUT = session.status === 'completed' ? (session.endUT ?? checkpointUT) : null
  const hasOpenPause = session.pauses.some((pause) => pause.toUT === null)
  const pauses =
    session.status === 'paused' && !hasOpenPause
      ? [...session.pauses, { fromUT: checkpointUT, toUT: null }]
      : session.pauses
  return { ...session, checkpointUT, endUT, pauses }
}
