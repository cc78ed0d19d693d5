import { toIsoString } from './formatTime.js'

/** The version of stored files and of backups. See docs/data-formats.md before changing it. */
export const FORMAT_VERSION = 1

/**
 * Returns the `updatedAt` of a record that changes at `timeMs`. It is later than that of
 * `previousRecord` even after the clock was set backwards, so a restore keeps the newer version.
 */
export function getNextUpdatedAt(previousRecord, timeMs) {
  const previousMs = Date.parse(previousRecord?.updatedAt)
  return toIsoString(previousMs >= timeMs ? previousMs + 1 : timeMs)
}

export function isUpdatedLater(record, otherRecord) {
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt)
}

/** Returns a copy of `records` with `record` in place of the one with its id, or appended. */
export function upsertRecord(records, record) {
  const index = records.findIndex(({ id }) => id === record.id)
  if (index === -1) return [...records, record]
  return [...records.slice(0, index), record, ...records.slice(index + 1)]
}

export function removeRecord(records, recordId) {
  return records.filter(({ id }) => id !== recordId)
}
