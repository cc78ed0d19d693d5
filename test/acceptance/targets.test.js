import { fireEvent, screen } from '@testing-library/react-native'

import { createSessionRecord } from '../fixtures/journalRecords.js'
import { advanceTime, press, renderApp } from '../support/renderApp.js'

const TARGET = { name: 'Aquila arm', raDeg: 290.75, decDeg: 15.5 }

async function seedSessionOnTarget({ libraryStore, journalStore }) {
  const { id, name, raDeg, decDeg } = libraryStore.getState().saveTarget(TARGET)
  const session = createSessionRecord({ targetId: id, targetName: name, raDeg, decDeg })
  await journalStore.getState().createSession(session)
}

test('acceptance check 12: a session keeps the name and coordinates of a deleted target', async () => {
  const app = await renderApp({ seed: seedSessionOnTarget })
  await press('Targets')

  await fireEvent(screen.getByRole('button', { name: /^Aquila arm/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  })
  await advanceTime(0)

  const { stores } = await app.relaunch()
  expect(stores.libraryStore.getState().targets).toEqual([])
  await press(/Aquila arm/)
  expect(screen.getByRole('heading', { name: 'Aquila arm' })).toBeOnTheScreen()
  expect(screen.getByText(/19:23:00\.0.*\+15:30:00/)).toBeOnTheScreen()
})
