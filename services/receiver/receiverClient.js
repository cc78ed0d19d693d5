import { parseReceiverAddress } from '../../domain/receiver/address.js'
import { parseFrame } from '../../domain/spectrum/parseFrame.js'
import { createFrameBudget } from './frameBudget.js'

export const RETRY_INTERVAL_MS = 5000
// A replaced socket stays open this long, because a frame may still be in transit on it.
export const HANDOVER_DELAY_MS = 1000
export const COUNT_PUBLISH_DELAY_MS = 1000

const WEBSOCKET_OPEN = 1

function addListener(listeners, listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/**
 * Receives SpectrumFrames from one address, and retries until `close` is called. It sends nothing.
 *
 * State listeners receive `{ status, malformedFrameCount, droppedFrameCount }` at once when the
 * status changes, and at most once a second when only a count does. The counts are totals for the
 * life of the client.
 */
export function createReceiverClient({ WebSocket, getCurrentTime }) {
  const frameListeners = new Set()
  const stateListeners = new Set()
  const frameBudget = createFrameBudget(getCurrentTime)
  const state = { status: 'closed', malformedFrameCount: 0, droppedFrameCount: 0 }
  let url = null
  // Oldest first. There are two while a silent socket is being replaced.
  let sockets = []
  let retryTimer = null
  let handoverTimer = null
  let publishTimer = null

  function publishState() {
    clearTimeout(publishTimer)
    publishTimer = null
    const snapshot = { ...state }
    stateListeners.forEach((listener) => listener(snapshot))
  }

  function setStatus(status) {
    if (state.status === status) return
    state.status = status
    publishState()
  }

  function incrementCount(countName) {
    state[countName] += 1
    publishTimer ??= setTimeout(publishState, COUNT_PUBLISH_DELAY_MS)
  }

  function findNewestOpenSocket() {
    return sockets.filter((socket) => socket.readyState === WEBSOCKET_OPEN).pop()
  }

  function closeSocketsExcept(retainedSocket) {
    clearTimeout(handoverTimer)
    const discardedSockets = sockets.filter((socket) => socket !== retainedSocket)
    sockets = retainedSocket ? [retainedSocket] : []
    for (const socket of discardedSockets) {
      socket.onmessage = null
      socket.onclose = null
      // On Android, close() does nothing to a socket that is still connecting, and it opens later.
      socket.onopen = () => socket.close()
      socket.close()
    }
  }

  function restartRetryTimer() {
    clearTimeout(retryTimer)
    retryTimer = setTimeout(() => {
      openSocket()
      setStatus('waiting')
    }, RETRY_INTERVAL_MS)
  }

  function handleMessage(socket, data) {
    const { frame } = parseFrame(data)
    if (!frame) {
      incrementCount('malformedFrameCount')
      return
    }
    if (sockets.length > 1) closeSocketsExcept(socket)
    restartRetryTimer()
    setStatus('receiving')
    // A state listener may have closed the client.
    if (sockets.includes(socket)) frameListeners.forEach((listener) => listener(frame))
  }

  function openSocket() {
    closeSocketsExcept(findNewestOpenSocket())
    restartRetryTimer()
    const socket = new WebSocket(url)
    sockets.push(socket)
    socket.onopen = () => {
      if (sockets.length === 1) return
      handoverTimer = setTimeout(
        () => closeSocketsExcept(findNewestOpenSocket()),
        HANDOVER_DELAY_MS
      )
    }
    socket.onmessage = ({ data }) => {
      const wasHandled = frameBudget.tryRun(() => handleMessage(socket, data))
      if (!wasHandled) incrementCount('droppedFrameCount')
    }
    // Every error is followed by a close event. The ws package throws if this handler is absent.
    socket.onerror = () => {}
    socket.onclose = () => {
      sockets = sockets.filter((otherSocket) => otherSocket !== socket)
      if (sockets.length === 0) setStatus('waiting')
    }
  }

  function closeConnection() {
    clearTimeout(retryTimer)
    closeSocketsExcept(null)
    url = null
  }

  return {
    /** Opens a new socket now. An address that is not valid leaves the status at 'waiting'. */
    connect(address) {
      const nextUrl = parseReceiverAddress(address).url
      if (nextUrl !== url) closeConnection()
      if (nextUrl) {
        url = nextUrl
        openSocket()
      }
      setStatus(nextUrl ? 'connecting' : 'waiting')
    },
    onFrame: (listener) => addListener(frameListeners, listener),
    onState: (listener) => addListener(stateListeners, listener),
    close() {
      closeConnection()
      setStatus('closed')
    },
  }
}
