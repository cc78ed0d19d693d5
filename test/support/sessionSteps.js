import { pressControl, typeText } from './renderApp.js'

export async function fillOrionForm() {
  await pressControl('New session')
  await pressControl('Hydrogen Survey')
  await typeText('RA (J2000)', '05:35:17')
  await typeText('Dec (J2000)', '−05:23:28')
}

/** Goes from Home to Live with a hydrogen survey of Orion. */
export async function startOrionSession() {
  await fillOrionForm()
  await pressControl('Start')
}

/** Goes from Live to Session Detail. */
export async function stopSession() {
  await pressControl('Stop')
  await pressControl('Stop session')
}

/** The record of the newest session. */
export async function readLatestSession({ journalStore }) {
  const { summaries, openSession } = journalStore.getState()
  return (await openSession(summaries[0].id)).session
}
