import { startFrameServer } from './frameServer.mjs'

/**
 * Goes from a fresh install to Live through the screens, connected over a real WebSocket to a
 * loopback receiver, and plays `frames`. Resolves to `{ app, receiver }`.
 */
export async function recordFrames(testContext, preview, frames) {
  const receiver = await startFrameServer()
  const app = await preview.openApp({ startUT: frames[0].t, settings: { receiverUrl: '' } })
  testContext.after(async () => {
    await app.close()
    receiver.close()
  })

  await app.press('New session')
  await app.press('Hydrogen Survey')
  await app.type('RA (J2000)', '19:23:22')
  await app.type('Dec (J2000)', '+15:06:30')
  await app.press('Connect a receiver')
  await app.type('Address', receiver.url)
  await app.press('Connect')
  await app.press('Done')
  await app.runInApp(({ clock }, ut) => clock.freezeAt(Date.parse(ut)), frames[0].t)
  await app.press('Start')
  await app.waitForText('Waiting for receiver…')
  await receiver.playFrames(app, frames)
  return { app, receiver }
}
