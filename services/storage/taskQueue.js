export const RETRY_INTERVAL_MS = 5000

/**
 * Runs file tasks one at a time, in order, so that no read, write or delete overlaps another.
 * `prepareTask` is awaited before each one. `onFailureCountChange` receives the number of writes
 * that are waiting for a retry.
 */
export function createTaskQueue({ prepareTask, onFailureCountChange }) {
  // The latest unsaved write of each key: { value, writeValue, hasFailed, scheduledRun }.
  const unsavedWrites = new Map()
  let lastTask = Promise.resolve()
  let retryTimer = null

  /** Resolves or rejects as `task` does. */
  function runTask(task) {
    const result = lastTask.then(prepareTask).then(task)
    lastTask = result.catch(() => {})
    return result
  }

  const listFailedKeys = () =>
    [...unsavedWrites.keys()].filter((key) => unsavedWrites.get(key).hasFailed)

  function clearRetryTimer() {
    if (retryTimer !== null) clearTimeout(retryTimer)
    retryTimer = null
  }

  function updateFailureState() {
    const failureCount = listFailedKeys().length
    if (failureCount === 0) clearRetryTimer()
    else retryTimer ??= setTimeout(retryFailedWrites, RETRY_INTERVAL_MS)
    onFailureCountChange(failureCount)
  }

  async function runWrite(key, write) {
    let hasStarted = false
    try {
      await runTask(async () => {
        hasStarted = true
        write.scheduledRun = null
        if (unsavedWrites.get(key) !== write) return
        await write.writeValue(write.value)
        write.hasFailed = false
        if (unsavedWrites.get(key) === write && !write.scheduledRun) unsavedWrites.delete(key)
      })
    } catch {
      if (!hasStarted) write.scheduledRun = null
      write.hasFailed = true
    }
    updateFailureState()
  }

  function scheduleWrite(key) {
    const write = unsavedWrites.get(key)
    write.scheduledRun ??= runWrite(key, write)
    return write.scheduledRun
  }

  async function retryFailedWrites() {
    clearRetryTimer()
    await Promise.all(listFailedKeys().map(scheduleWrite))
  }

  return {
    runTask,
    retryFailedWrites,

    /**
     * Queues `writeValue(value)`, replacing any write of `key` that has not started. Resolves after
     * the attempt and never rejects: a failed write is retried until it succeeds or is replaced.
     */
    queueWrite(key, writeValue, value) {
      const write = unsavedWrites.get(key) ?? { hasFailed: false, scheduledRun: null }
      unsavedWrites.set(key, Object.assign(write, { value, writeValue }))
      return scheduleWrite(key)
    },

    getUnsavedValue: (key) => unsavedWrites.get(key)?.value,

    /** Drops the queued and failed writes whose key starts with `keyPrefix`. */
    cancelWrites(keyPrefix) {
      for (const key of [...unsavedWrites.keys()]) {
        if (key.startsWith(keyPrefix)) unsavedWrites.delete(key)
      }
      updateFailureState()
    },
  }
}
