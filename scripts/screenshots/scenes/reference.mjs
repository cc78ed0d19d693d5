import { NIGHT_OPTIONS, startHydrogenSession } from '../startSession.mjs'

async function openSheet(app) {
  await startHydrogenSession(app)
  await app.waitForText('floor')
  await app.pressControl('Reference')
}

async function startAiming(app) {
  await openSheet(app)
  await app.pressControl('Capture a reference')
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
  await app.pressControl('Capture')
  await app.waitForText(/^([4-9]|\d\d) of 60 s$/)
}

async function finishCapturing(app) {
  await startCapturing(app)
  await app.pressControl('Finish now')
}

async function reopenAfterCapture(app) {
  await finishCapturing(app)
  await setPointingAtGround(app, false)
  await app.pressControl('Back on target')
  await app.pressControl('Reference')
}

const scenes = [
  { name: 'reference-overview', setUpScene: openSheet },
  { name: 'reference-aiming', isScreen: true, setUpScene: startAiming },
  { name: 'reference-capturing', setUpScene: startCapturing },
  { name: 'reference-returning', setUpScene: finishCapturing },
  { name: 'reference-in-use', setUpScene: reopenAfterCapture },
  {
    name: 'reference-earlier',
    isScreen: true,
    async setUpScene(app) {
      await reopenAfterCapture(app)
      await app.runInApp(({ clock }) => clock.runFrom(clock.getCurrentTime() + 25 * 60_000))
      await app.pressControl('Remove')
      await app.pressControl('Close')
      await app.pressControl('Reference')
    },
  },
]

export default scenes.map((scene) => ({ options: NIGHT_OPTIONS, ...scene }))
