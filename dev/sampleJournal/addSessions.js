import { recordPlan } from './recordPlan.js'

const yieldToRenderer = () => new Promise((resolve) => setTimeout(resolve, 0))

function storeRecording(journal, { session, events, candidates, spectra }) {
  return Promise.all([
    journal.createSession(session),
    ...events.map((event) => journal.saveEvent(session.id, event)),
    candidates.length > 0 && journal.setCandidates(session.id, candidates),
    spectra && journal.saveSpectra(session.id, spectra),
  ])
}

// A write leaves its session open in memory. A launch would leave completed sessions closed.
function closeEntries(journalStore, plans) {
  const entries = { ...journalStore.getState().entries }
  for (const { id } of plans) delete entries[id]
  journalStore.setState({ entries })
}

/**
 * Records and stores those of `plans` whose id is not in the journal, `batchSize` between renders.
 * `onProgress` receives the finished fraction. Resolves to the number of sessions added.
 */
export async function addSessions(journalStore, plans, { batchSize, onProgress }) {
  const existingIds = new Set(journalStore.getState().summaries.map(({ id }) => id))
  const newPlans = plans.filter(({ id }) => !existingIds.has(id))
  for (let index = 0; index < newPlans.length; index += batchSize) {
    onProgress?.(index / newPlans.length)
    await yieldToRenderer()
    const batch = newPlans.slice(index, index + batchSize)
    await Promise.all(
      batch.map((plan) => storeRecording(journalStore.getState(), recordPlan(plan)))
    )
    closeEntries(journalStore, batch)
    await journalStore.getState().flushWrites()
  }
  return newPlans.length
}
