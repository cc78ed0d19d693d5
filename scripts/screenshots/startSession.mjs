import { MUNICH_SITE } from '../../test/fakes/fakeLocation.js'

export const NIGHT_OPTIONS = { startUT: '2025-05-31T02:44:00Z', settings: { site: MUNICH_SITE } }

export const LONG_NAME = 'Cygnus X complex and the outer arm beyond it, second attempt'

/** Fills New Session for a hydrogen survey of the Aquila arm. */
export async function fillHydrogenForm(app, name = 'Aquila arm') {
  await app.pressControl('New session')
  await app.pressControl('Hydrogen Survey')
  await app.typeText('Name', name)
  await app.typeText('RA (J2000)', '19:23:22')
  await app.typeText('Dec (J2000)', '+15:06:30')
}

export async function startHydrogenSession(app, name) {
  await fillHydrogenForm(app, name)
  await app.pressControl('Start')
  await app.findControl('Mark Event').waitFor()
}

export async function stopSession(app) {
  await app.pressControl('Stop')
  await app.pressControl('Stop session')
  await app.waitForText('Candidates and events')
}

export function setReceiverScenario(app, scenario) {
  return app.runInApp(({ fakeReceiver }, name) => fakeReceiver.setScenario(name), scenario)
}
