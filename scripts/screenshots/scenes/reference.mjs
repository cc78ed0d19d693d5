import { NIGHT_OPTIONS, startHydrogenSession } from '../startSession.mjs'

async function openSheet(app) {
  await startHydrogenSession(app)
  await app.waitForText('floor')
  await app.press('Reference')
}

async function startAiming(app) {
  await openSheet(app)
  await app.press('Capture a reference')
}

function setPointingAtGround(app, isPointingAtGround) {
  return app.runInApp(
    ({ fakeReceiver }, value) => fakeReceiver.setPointingAtGround(value),
    isPointingAtGround
  )
}

async function startCapturing(app) {
  await startAiming(app)
  await setPointingAtGround(app, true)
  await app.press('Capture')
  await app.waitForText(/^([4-9]|\d\d) of 60 s$/)
}

async function finishCapturing(app) {
  await startCapturing(app)
  await app.press('Finish now')
}

async function reopenAfterCapture(app) {
  await finishCapturing(app)
  await setPointingAtGround(app, false)
  await app.press('Back on target')
  await app.press('Reference')
}

const scenes = [
  { name: 'reference-overview', run: openSheet },
  { name: 'reference-aiming', isScreen: true, run: startAiming },
  { name: 'reference-capturing', run: startCapturing },
  { name: 'reference-returning', run: finishCapturing },
  { name: 'reference-in-use', run: reopenAfterCapture },
  {
    name: 'reference-earlier',
    isScreen: true,
    async run(app) {
      await reopenAfterCapture(app)
      await app.runInApp(({ clock }) => clock.runFrom(clock.getCurrentTime() + 25 * 60_000))
      await app.press('Remove')
      await app.press('Close')
      await app.press('Reference')
    },
  },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))
