import { toIsoString } from '../journal/formatTime.js'
import { removeDiacritics } from '../journal/search.js'

const MAX_SLUG_LENGTH = 40

/** Reduces any text to ASCII letters, digits and hyphens. The result can be empty. */
function createSlug(text) {
  return removeDiacritics(text)
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '')
}

/** "2025-05-31_0241", in UT. */
export function formatFileTimestamp(time) {
  return toIsoString(time).slice(0, 16).replace('T', '_').replace(':', '')
}

/**
 * "2025-05-31_0241_Cygnus-A": a file name without extension that every file system accepts. The
 * timestamp comes first, so it is never empty, hidden or a reserved Windows name.
 */
export function createSessionFileStem({ startUT, targetName }) {
  return [formatFileTimestamp(startUT), createSlug(targetName)].filter(Boolean).join('_')
}
