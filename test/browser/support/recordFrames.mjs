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

  await app.pressControl('New session')
  await app.pressControl('Hydrogen Survey')
  await app.typeText('RA (J2000)', '19:23:22')
  await app.typeText('Dec (J2000)', '+15:06:30')
  await app.pressControl('Connect a receiver')
  await app.typeText('Address', receiver.url)
  await app.pressControl('Connect')
  await app.pressControl('Done')
  await app.runInApp(({ clock }, ut) => clock.freezeAt(Date.parse(ut)), frames[0].t)
  await app.pressControl('Start')
  await app.waitForText('Waiting for receiver…')
  await receiver.playFrames(app, frames)
  return { app, receiver }
}
