import { MUNICH_SITE } from '../../test/fakes/fakeLocation.js'

export const NIGHT_OPTIONS = { startUT: '2025-05-31T02:44:00Z', settings: { site: MUNICH_SITE } }

export const LONG_NAME = 'Cygnus X complex and the outer arm beyond it, second attempt'

/** Fills New Session for a hydrogen survey of the Aquila arm. */
export async function fillHydrogenForm(app, name = 'Aquila arm') {
  await app.press('New session')
  await app.press('Hydrogen Survey')
  await app.type('Name', name)
  await app.type('RA (J2000)', '19:23:22')
  await app.type('Dec (J2000)', '+15:06:30')
}

export async function startHydrogenSession(app, name) {
  await fillHydrogenForm(app, name)
  await app.press('Start')
  await app.findControl('Mark Event').waitFor()
}

export async function stopSession(app) {
  await app.press('Stop')
  await app.press('Stop session')
  await app.waitForText('Candidates and events')
}

export function setReceiverScenario(app, scenario) {
  return app.runInApp(({ fakeReceiver }, name) => fakeReceiver.setScenario(name), scenario)
}
