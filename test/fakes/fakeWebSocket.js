const CONNECTING = 0
const OPEN = 1
const CLOSING = 2
const CLOSED = 3

/**
 * Creates a WebSocket class whose server side the test drives. A new socket stays connecting
 * until `accept`, `refuse` or `receive` is called on it.
 *
 * As in React Native on Android, `close` does not cancel a connection attempt: a later `accept`
 * opens the socket.
 */
export function createFakeWebSocket() {
  const sockets = []

  class FakeWebSocket {
    readyState = CONNECTING
    sentMessages = []

    constructor(url) {
      this.url = url
      sockets.push(this)
    }

    send(data) {
      this.sentMessages.push(data)
    }

    close() {
      if (this.readyState === CONNECTING) this.readyState = CLOSING
      if (this.readyState === OPEN) this.disconnect()
    }

    accept() {
      this.readyState = OPEN
      this.onopen?.({})
    }

    refuse() {
      this.readyState = CLOSED
      this.onerror?.({})
      this.onclose?.({ code: 1006 })
    }

    disconnect() {
      this.readyState = CLOSED
      this.onclose?.({ code: 1000 })
    }

    /** Delivers a message, accepting the connection first if it is still pending. */
    receive(data) {
      if (this.readyState === CONNECTING) this.accept()
      if (this.readyState === OPEN) this.onmessage?.({ data })
    }

    receiveFrame(frame) {
      this.receive(JSON.stringify({ t: '2026-07-01T12:00:00.000Z', ...frame }))
    }
  }

  return {
    WebSocket: FakeWebSocket,
    sockets,
    getLatestSocket: () => sockets.at(-1),
    /** Returns the sockets that are connecting or open. */
    getActiveSockets: () => sockets.filter((socket) => socket.readyState <= OPEN),
  }
}
