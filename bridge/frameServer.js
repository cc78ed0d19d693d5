import { once } from 'node:events'
import { networkInterfaces } from 'node:os'

import { WebSocket, WebSocketServer } from 'ws'

import { BridgeError } from './bridgeError.js'

// The app stamps a frame on arrival, so a client that is this far behind skips frames.
const MAX_BUFFERED_BYTES = 256 * 1024
const MAX_CLIENT_MESSAGE_BYTES = 1024
const CLOSE_TIMEOUT_MS = 2000
const CLOSE_CODE_GOING_AWAY = 1001

function describeListenError(error, host, port) {
  if (error.code === 'EADDRINUSE') {
    return `port ${port} is already in use. Stop the other program or choose another --port.`
  }
  return `cannot listen on ${host ?? 'this computer'}, port ${port}: ${error.message}.`
}

/** Returns what to type into the app to reach a server that is bound to `address`. */
export function listAppAddresses({ address, family, port }, interfaces = networkInterfaces()) {
  if (address !== '::' && address !== '0.0.0.0') {
    return [family === 'IPv6' ? `[${address}]:${port}` : `${address}:${port}`]
  }
  return Object.values(interfaces)
    .flat()
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => `${entry.address}:${port}`)
}

/** Starts a WebSocket server that sends each frame once, to the clients connected at that time. */
export async function startFrameServer({ host, port }) {
  const server = new WebSocketServer({ host, port, maxPayload: MAX_CLIENT_MESSAGE_BYTES })
  // ws closes a client that breaks the protocol or the size limit; the error concerns no other.
  server.on('connection', (client) => client.on('error', () => {}))
  try {
    await once(server, 'listening')
  } catch (error) {
    throw new BridgeError(describeListenError(error, host, port))
  }

  return {
    address: server.address(),
    getClientCount: () => server.clients.size,

    async waitForClient() {
      if (server.clients.size === 0) await once(server, 'connection')
    },

    /** Returns the number of clients that were too slow to receive the message. */
    broadcastMessage(text) {
      let slowClientCount = 0
      for (const client of server.clients) {
        if (client.readyState !== WebSocket.OPEN) continue
        if (client.bufferedAmount > MAX_BUFFERED_BYTES) slowClientCount += 1
        else client.send(text)
      }
      return slowClientCount
    },

    /** Lets the clients receive what was already sent, for CLOSE_TIMEOUT_MS at most. */
    async close() {
      server.clients.forEach((client) => client.close(CLOSE_CODE_GOING_AWAY))
      const timer = setTimeout(
        () => server.clients.forEach((client) => client.terminate()),
        CLOSE_TIMEOUT_MS
      )
      await new Promise((resolve) => server.close(resolve))
      clearTimeout(timer)
    },
  }
}
