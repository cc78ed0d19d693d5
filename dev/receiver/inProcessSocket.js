const CONNECTING = 0
const OPEN = 1
const CLOSED = 3
const CONNECT_DELAY_MS = 50

/**
 * Returns the part of a WebSocket that ReceiverClient uses, without any network.
 * `server.acceptSocket(socket)` returns whether the connection opens; `server.removeSocket(socket)` is called
 * when it closes.
 */
export function createInProcessSocket(server) {
  const connectTimer = setTimeout(() => {
    if (!server.acceptSocket(socket)) {
      socket.close()
      return
    }
    socket.readyState = OPEN
    socket.onopen?.({})
  }, CONNECT_DELAY_MS)

  const socket = {
    readyState: CONNECTING,
    close() {
      if (socket.readyState === CLOSED) return
      socket.readyState = CLOSED
      clearTimeout(connectTimer)
      server.removeSocket(socket)
      socket.onclose?.({})
    },
  }
  return socket
}
