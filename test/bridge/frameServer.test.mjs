import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { listAppAddresses, startFrameServer } from '../../bridge/frameServer.js'
import { connectClient, LOOPBACK_HOST, waitUntil } from './support/bridgeProcess.mjs'

async function startServer(context) {
  const server = await startFrameServer({ host: LOOPBACK_HOST, port: 0 })
  context.after(() => void server.close())
  const [address] = listAppAddresses(server.address)
  return { server, connect: () => connectClient(context, address) }
}

test('a new client does not receive an earlier frame', async (context) => {
  const { server, connect } = await startServer(context)
  server.broadcastMessage('earlier')
  const { messages } = await connect()
  server.broadcastMessage('later')
  await waitUntil(() => messages.length > 0)
  assert.deepEqual(messages, ['later'])
})

test('a stalled client skips frames while another receives all', async (context) => {
  const { server, connect } = await startServer(context)
  const [stalledClient, client] = [await connect(), await connect()]
  stalledClient.socket.pause()
  let skippedCount = 0
  for (let frameCount = 1; frameCount <= 200; frameCount++) {
    skippedCount += server.broadcastMessage('x'.repeat(200_000))
    while (client.messages.length < frameCount) await yieldToEventLoop()
  }
  stalledClient.socket.resume()
  await waitUntil(() => stalledClient.messages.length === 200 - skippedCount)
  assert.ok(skippedCount > 100, `skippedCount is ${skippedCount}`)
})

test('a small message from a client is ignored', async (context) => {
  const { server, connect } = await startServer(context)
  const { socket, messages } = await connect()
  socket.send('hello')
  socket.on('pong', () => server.broadcastMessage('frame')).ping()
  await waitUntil(() => messages.length > 0)
  assert.deepEqual(messages, ['frame'])
})

test('an oversized message closes only the client that sent it', async (context) => {
  const { server, connect } = await startServer(context)
  const [sender, client] = [await connect(), await connect()]
  sender.socket.send('x'.repeat(2000))
  const [closeCode] = await sender.closed
  server.broadcastMessage('frame')
  await waitUntil(() => client.messages.length > 0)
  assert.equal(closeCode, 1009)
})

test('a server on every interface lists the external IPv4 addresses', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    wlan0: [
      { address: '192.168.1.20', family: 'IPv4', internal: false },
      { address: 'fe80::1', family: 'IPv6', internal: false },
    ],
  }
  const address = { address: '::', family: 'IPv6', port: 8765 }
  assert.deepEqual(listAppAddresses(address, interfaces), ['192.168.1.20:8765'])
})
