import * as v from 'valibot'

import {
  candidateSchema,
  countSchema,
  eventSchema,
  timestampSchema,
} from '../journal/sessionSchema.js'
import { comparisonSchema } from '../solar/comparisonSchema.js'
import { spectraSchema } from '../spectrum/spectraSchema.js'
import { createSessionFileStem, formatFileTimestamp } from './fileName.js'

export const BACKUP_APP_NAME = 'feedhorn'
export const MANIFEST_FILE_NAME = 'manifest.json'

// Export and Restore apply the same limits. A zip without Zip64 ends at 4 GiB and 65,535 entries.
export const MAX_BACKUP_BYTES = 3_000_000_000
export const MAX_ENTRY_BYTES = 64_000_000
const MAX_ENTRY_COUNT = 65_534

export const manifestSchema = v.object({
  app: v.literal(BACKUP_APP_NAME),
  formatVersion: v.pipe(countSchema, v.minValue(1)),
  createdUT: timestampSchema,
})

export const sessionDataSchema = v.object({
  events: v.array(eventSchema),
  candidates: v.array(candidateSchema),
  spectra: v.nullable(spectraSchema),
  comparison: v.nullable(comparisonSchema),
})

export const getBackupFileName = (time) => `feedhorn-backup-${formatFileTimestamp(time)}.zip`
export const getSessionDataFileName = (sessionId) => `session-data/${sessionId}.json`
export const getEventCsvFileName = (session) =>
  `events/${createSessionFileStem(session)}_${session.id}.csv`

/** A failure whose cause the observer is told. `details` fills the message of `errorCode`. */
export class BackupError extends Error {
  constructor(errorCode, details = {}) {
    super(`Backup failed with errorCode ${errorCode} and details ${JSON.stringify(details)}`)
    this.errorCode = errorCode
    this.details = details
  }
}

/** Returns a function to call with the size of each entry. It throws when a limit is exceeded. */
export function createSizeCheck() {
  let totalBytes = 0
  let entryCount = 0
  return function checkEntrySize(sizeBytes) {
    totalBytes += sizeBytes
    entryCount += 1
    if (
      sizeBytes > MAX_ENTRY_BYTES ||
      totalBytes > MAX_BACKUP_BYTES ||
      entryCount > MAX_ENTRY_COUNT
    ) {
      throw new BackupError('tooLarge')
    }
  }
}
