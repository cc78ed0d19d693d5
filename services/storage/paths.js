export const JOURNAL_DIRECTORY = 'documents/journal'
export const SESSIONS_DIRECTORY = `${JOURNAL_DIRECTORY}/sessions`
export const MARKERS_DIRECTORY = `${JOURNAL_DIRECTORY}/markers`
export const QUARANTINE_DIRECTORY = `${JOURNAL_DIRECTORY}/quarantine`
export const DELETE_ALL_MARKER_PATH = 'documents/journal.deleted'

export const EXPORTS_DIRECTORY = 'cache/exports'
export const BACKUP_DIRECTORY = `${EXPORTS_DIRECTORY}/backup`

export const getSessionDirectory = (sessionId) => `${SESSIONS_DIRECTORY}/${sessionId}`
export const getShareDirectory = (sessionId) => `${EXPORTS_DIRECTORY}/sessions/${sessionId}`
