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

/**
 * `entries[sessionId]` is `{ status, progressPercent, comparison }`. `comparison` is the cache, or
 * null. `status` is 'reading' (the cache, from storage), 'idle', 'fetching', 'failed' or 'expired'
 * (NOAA no longer has the date).
 */
export function createSolarStore({ services, journalStore }) {
  const { clock, links, solarSource } = services

  // One task runs for a session at a time. Deleting the session removes its task from this map,
  // which voids the result even if a restore has brought the same id back in the meantime.
  const tasksBySessionId = new Map()

  const store = createStore(() => ({
    entries: {},

    /** Reads the cache without contacting NOAA. */
    loadComparison: (sessionId) => runTask(sessionId, () => false),

    /** Shows the cache at once, then fetches if it is absent or incomplete. */
    openComparison: (sessionId) =>
      runTask(
        sessionId,
        (cached, session) =>
          !cached || !isComparisonComplete(cached, session, clock.getCurrentTime())
      ),

    refreshComparison: (sessionId) => runTask(sessionId, () => true),

    openSolarHam: () => links.openUrl(SOLARHAM_URL),
  }))

  const getEntry = (sessionId) => store.getState().entries[sessionId]

  function updateEntry(sessionId, changes) {
    store.setState(({ entries }) => ({
      entries: { ...entries, [sessionId]: { ...entries[sessionId], ...changes } },
    }))
  }

  async function fetchComparison(session, cached, isTaskCurrent) {
    const window = getComparisonWindow(session)
    if (!areEventsRetained(window, clock.getCurrentTime())) {
      return { status: 'expired', comparison: cached }
    }
    updateEntry(session.id, { status: 'fetching', progressPercent: 0 })
    try {
      const activity = await solarSource.fetchSolarActivity({
        fromUT: toIsoString(window.fromMs),
        toUT: toIsoString(window.toMs),
        onProgress(fraction) {
          const progressPercent = Math.floor(100 * fraction)
          if (isTaskCurrent() && progressPercent !== getEntry(session.id).progressPercent) {
            updateEntry(session.id, { progressPercent })
          }
        },
      })
      const currentTimeMs = clock.getCurrentTime()
      const comparison = updateComparison({ session, cached, activity, currentTimeMs })
      return { status: 'idle', comparison }
    } catch {
      return { status: 'failed', comparison: cached && markComparisonStale(cached) }
    }
  }

  async function loadAndFetch(sessionId, task) {
    const isTaskCurrent = () => tasksBySessionId.get(sessionId) === task
    const { openSession, readComparison, saveComparison } = journalStore.getState()
    const [journalEntry, stored] = await Promise.all([
      openSession(sessionId),
      readComparison(sessionId),
    ])
    if (!isTaskCurrent()) return
    // The copy in memory is the newer one if its write has failed so far.
    const cached = getEntry(sessionId).comparison ?? stored
    updateEntry(sessionId, { status: 'idle', comparison: cached })

    const session = journalEntry?.session
    if (session?.status !== 'completed') return
    if (!task.conditions.some((shouldFetch) => shouldFetch(cached, session))) return
    const result = await fetchComparison(session, cached, isTaskCurrent)
    if (!isTaskCurrent()) return
    updateEntry(sessionId, result)
    if (result.comparison !== cached) saveComparison(sessionId, result.comparison)
  }

  /** A call during a running task joins it, so that a double tap makes one request. */
  function runTask(sessionId, shouldFetch) {
    const runningTask = tasksBySessionId.get(sessionId)
    if (runningTask) {
      runningTask.conditions.push(shouldFetch)
      return runningTask.promise
    }
    const task = { conditions: [shouldFetch] }
    tasksBySessionId.set(sessionId, task)
    updateEntry(sessionId, {
      status: 'reading',
      progressPercent: 0,
      comparison: getEntry(sessionId)?.comparison ?? null,
    })
    task.promise = loadAndFetch(sessionId, task).finally(() => {
      if (tasksBySessionId.get(sessionId) === task) tasksBySessionId.delete(sessionId)
    })
    return task.promise
  }

  journalStore.subscribe((journal, previousJournal) => {
    if (journal.summaries === previousJournal.summaries) return
    const isDeleted = (sessionId) => !journal.summaries.some(({ id }) => id === sessionId)
    const deletedIds = Object.keys(store.getState().entries).filter(isDeleted)
    if (deletedIds.length === 0) return
    const entries = { ...store.getState().entries }
    for (const sessionId of deletedIds) {
      tasksBySessionId.delete(sessionId)
      delete entries[sessionId]
    }
    store.setState({ entries })
  })

  return store
}
