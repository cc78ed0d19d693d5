import { createStore } from 'zustand/vanilla'

const isSameProblem = (first, second) =>
  first.kind === second.kind &&
  first.fileName === second.fileName &&
  first.sessionId === second.sessionId

/**
 * What the observer must know about storage. A problem is `{ kind: 'damaged' | 'newerFormat',
 * fileName, sessionId }`.
 */
export function createStorageStatusStore({ storage }) {
  const store = createStore((set) => ({
    failedWriteCount: 0,
    problems: [],
    retryFailedWrites: () => storage.retryFailedWrites(),
    clearProblems: () => set({ problems: [] }),
  }))

  storage.subscribeToStatus(({ problem, failedWriteCount }) => {
    const state = store.getState()
    if (problem) {
      if (state.problems.some((known) => isSameProblem(known, problem))) return
      store.setState({ problems: [...state.problems, problem] })
    } else if (failedWriteCount !== state.failedWriteCount) {
      store.setState({ failedWriteCount })
    }
  })

  return store
}
