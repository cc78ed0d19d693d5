import { addSessions } from './addSessions.js'
import { SAMPLE_BAND, SAMPLE_SITE, SAMPLE_TARGETS } from './sampleLibrary.js'
import { planSampleSessions } from './sampleSessions.js'

const isListed = (records, sample) =>
  records.some(({ id, name }) => id === sample.id || name === sample.name)

function addLibraryRecords(libraryStore) {
  const { targets, bands, saveTarget, saveBand } = libraryStore.getState()
  for (const target of Object.values(SAMPLE_TARGETS)) {
    if (!isListed(targets, target)) saveTarget(target)
  }
  if (!isListed(bands, SAMPLE_BAND)) saveBand(SAMPLE_BAND)
}

/**
 * Adds whichever of the sample site, targets, band and sessions are missing, and replaces nothing.
 * Resolves to the number of sessions added.
 */
export function loadSampleJournal(stores, onProgress) {
  const { deviceStore, settingsStore, libraryStore, journalStore } = stores
  const { settings, updateSettings } = settingsStore.getState()
  if (settings.site === null) updateSettings({ site: SAMPLE_SITE })
  addLibraryRecords(libraryStore)
  const plans = planSampleSessions(deviceStore.getState().getCurrentTime())
  return addSessions(journalStore, plans, { batchSize: 1, onProgress })
}
