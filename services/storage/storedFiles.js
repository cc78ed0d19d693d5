import * as v from 'valibot'

import { LIBRARY_RECORD_SCHEMAS, settingsSchema } from '../../domain/journal/librarySchema.js'
import { salvageRecords, salvageSettings } from '../../domain/journal/salvage.js'
import { candidateSchema, eventSchema, sessionSchema } from '../../domain/journal/sessionSchema.js'
import { summariesSchema } from '../../domain/journal/summary.js'
import { comparisonSchema } from '../../domain/solar/comparisonSchema.js'
import { spectraSchema } from '../../domain/spectrum/spectraSchema.js'
import { getSessionDirectory, JOURNAL_DIRECTORY } from './paths.js'

function describeRecordList(recordSchema) {
  return {
    schema: v.array(recordSchema),
    salvageData: (data) => salvageRecords(recordSchema, data),
  }
}

const SESSION_PARTS = {
  events: describeRecordList(eventSchema),
  candidates: describeRecordList(candidateSchema),
  spectra: { schema: spectraSchema },
  comparison: { schema: comparisonSchema },
}

/** The files of a session directory other than the session record. */
export const SESSION_PART_NAMES = Object.keys(SESSION_PARTS)

export const INDEX_FILE = {
  name: 'index',
  path: `${JOURNAL_DIRECTORY}/index.json`,
  schema: summariesSchema,
}

export function getLibraryFile(name) {
  const format =
    name === 'settings'
      ? { schema: settingsSchema, salvageData: salvageSettings }
      : describeRecordList(LIBRARY_RECORD_SCHEMAS[name])
  return { name, path: `${JOURNAL_DIRECTORY}/${name}.json`, ...format }
}

export function getSessionFile(sessionId, name) {
  const format = name === 'session' ? { schema: sessionSchema } : SESSION_PARTS[name]
  return { name, sessionId, path: `${getSessionDirectory(sessionId)}/${name}.json`, ...format }
}
