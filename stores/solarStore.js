import { createStore } from 'zustand/vanilla'

import { toIsoString } from '../domain/journal/formatTime.js'
import {
  isComparisonComplete,
  markComparisonStale,
  updateComparison,
} from '../domain/solar/comparison.js'
import { getComparisonWindow } from '../domain/solar/intervals.js'
import { areEventsRetained } from '../domain/solar/retention.js'

const SOLARHAM_URL = 'https://www.solarham.com/'
const INITIAL_ENTRY = { status: 'idle', progressPercent: 0, comparison: null }

/**
 * `entries[sessionId]` is `{ status, progressPercent, comparison }` once the cache has been read.
 * `comparison` is that cache, or null. `status` is 'idle', 'fetching', 'failed', or 'expired' when
 * NOAA no longer has the date.
 */
export function createSolarStore({ services, journalStore }) {
  const { clock, links, solarSource } = services
  const { hasSession } = journalStore.getState()

  // Deleting a session removes its request from this map. That voids the response, even if a
  // restore has brought the same id back in the meantime.
  const requestsBySessionId = new Map()

  const store = createStore(() => ({
    entries: {},
    loadComparison,
    openComparison,
    refreshComparison,
    openSolarHam: () => links.openUrl(SOLARHAM_URL),
  }))

  function updateEntry(sessionId, changes) {
    store.setState(({ entries }) => ({
      entries: { ...entries, [sessionId]: { ...INITIAL_ENTRY, ...entries[sessionId], ...changes } },
    }))
  }

  /** Reads the cache without contacting NOAA. Resolves to the comparison, or null. */
  async function loadComparison(sessionId) {
    const comparison = await journalStore.getState().readComparison(sessionId)
    if (hasSession(sessionId)) updateEntry(sessionId, { comparison })
    return comparison
  }

  /** Shows the cache at once, then fetches if it is absent or incomplete. */
  async function openComparison(sessionId) {
    const journalEntry = await journalStore.getState().openSession(sessionId)
    const cached = await loadComparison(sessionId)
    if (!journalEntry) return
    if (cached && isComparisonComplete(cached, journalEntry.session, clock.getCurrentTime())) return
    await refreshComparison(sessionId)
  }

  /** Resolves to the activity in `window`, or to null if the source fails. */
  async function fetchActivity(window, onProgress) {
    const [fromUT, toUT] = [window.fromMs, window.toMs].map(toIsoString)
    try {
      return await solarSource.fetchSolarActivity({ fromUT, toUT, onProgress })
    } catch {
      return null
    }
  }

  /** Fetches for an opened, completed session. A call during a request does nothing. */
  async function refreshComparison(sessionId) {
    const { entries, readComparison, saveComparison } = journalStore.getState()
    const session = entries[sessionId]?.session
    if (session?.status !== 'completed' || requestsBySessionId.has(sessionId)) return
    const window = getComparisonWindow(session)
    if (!areEventsRetained(window, clock.getCurrentTime())) {
      updateEntry(sessionId, { status: 'expired' })
      return
    }

    const request = Symbol(sessionId)
    const isRequestCurrent = () => requestsBySessionId.get(sessionId) === request
    requestsBySessionId.set(sessionId, request)
    updateEntry(sessionId, { status: 'fetching', progressPercent: 0 })
    const activity = await fetchActivity(window, (fraction) => {
      const progressPercent = Math.floor(100 * fraction)
      const shownPercent = store.getState().entries[sessionId]?.progressPercent
      if (isRequestCurrent() && progressPercent > shownPercent) {
        updateEntry(sessionId, { progressPercent })
      }
    })
    const cached = await readComparison(sessionId)
    if (!isRequestCurrent()) return

    requestsBySessionId.delete(sessionId)
    const comparison = activity
      ? updateComparison({ session, cached, activity, currentTimeMs: clock.getCurrentTime() })
      : cached && markComparisonStale(cached)
    updateEntry(sessionId, { status: activity ? 'idle' : 'failed', comparison })
    if (comparison) await saveComparison(sessionId, comparison)
  }

  function removeDeletedSessions() {
    const entries = { ...store.getState().entries }
    const deletedIds = Object.keys(entries).filter((sessionId) => !hasSession(sessionId))
    if (deletedIds.length === 0) return
    for (const sessionId of deletedIds) {
      requestsBySessionId.delete(sessionId)
      delete entries[sessionId]
    }
    store.setState({ entries })
  }

  journalStore.subscribe(({ summaries }, previousState) => {
    if (summaries.length < previousState.summaries.length) removeDeletedSessions()
  })

  return store
}
