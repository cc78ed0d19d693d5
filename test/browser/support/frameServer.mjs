import { once } from 'node:events'
import { WebSocketServer } from 'ws'

/** A receiver on a free loopback port. */
export async function startFrameServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  await once(server, 'listening')

  function sendMessage(message) {
    for (const client of server.clients) client.send(message)
  }

  async function waitForClient() {
    if (server.clients.size === 0) await once(server, 'connection')
  }

  /** Plays `frames` into a session as fast as `app` takes them, with its clock following `t`. */
  async function playFrames(app, frames) {
    await waitForClient()
    for (const frame of frames) {
      const messageCount = await app.runInApp(({ clock, getMessageCount }, ut) => {
        clock.freezeAt(Date.parse(ut))
        return getMessageCount()
      }, frame.t)
      sendMessage(JSON.stringify(frame))
      await app.page.waitForFunction(
        (count) => globalThis.preview.getMessageCount() > count,
        messageCount,
        { polling: 5 }
      )
    }
  }

  function close() {
    for (const client of server.clients) client.terminate()
    server.close()
  }

  const url = `ws://127.0.0.1:${server.address().port}`
  return { url, sendMessage, waitForClient, playFrames, close }
}
