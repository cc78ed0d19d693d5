/**
 * Returns a session in progress as 'paused' or 'completed' at its last checkpoint, when no recorder
 * owns it. `updatedAt` is kept, because the observer changed nothing.
 */
export function interruptSession(session, status) {
  const checkpointUT = session.checkpointUT ?? session.startUT
  if (status === 'completed') {
    const pauses = session.pauses.filter((pause) => pause.toUT !== null)
    return { ...session, status, endUT: checkpointUT, pauses }
  }
  if (session.status === 'paused') return session
  return { ...session, status, pauses: [...session.pauses, { fromUT: checkpointUT, toUT: null }] }
}
