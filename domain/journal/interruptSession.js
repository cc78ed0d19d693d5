import { completeSession, pauseSession } from './sessionTime.js'

/**
 * Returns a session in progress as 'paused' or 'completed' at its last checkpoint, when no recorder
 * owns it. `updatedAt` is kept, because the observer changed nothing.
 */
export function interruptSession(session, status) {
  if (session.status === status) return session
  const getChanges = status === 'completed' ? completeSession : pauseSession
  return { ...session, ...getChanges(session, Date.parse(session.checkpointUT ?? session.startUT)) }
}
