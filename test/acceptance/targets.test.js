import { fireEvent, screen } from '@testing-library/react-native'

import { createSessionRecord } from '../fixtures/journalRecords.js'
import { advanceTime, pressControl, renderApp } from '../support/renderApp.js'

const TARGET = { name: 'Aquila arm', raDeg: 290.75, decDeg: 15.5 }

async function seedSessionOnTarget({ libraryStore, journalStore }) {
  const { id, name, raDeg, decDeg } = libraryStore.getState().saveTarget(TARGET)
  const session = createSessionRecord({ targetId: id, targetName: name, raDeg, decDeg })
  await journalStore.getState().createSession(session)
}

test('acceptance check 12: a session keeps the name and coordinates of a deleted target', async () => {
  const app = await renderApp({ seedStores: seedSessionOnTarget })
  await pressControl('Targets')

  await fireEvent(screen.getByRole('button', { name: /^Aquila arm/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  })
  await advanceTime(0)

  const { stores } = await app.relaunchApp()
  expect(stores.libraryStore.getState().targets).toEqual([])
  await pressControl(/Aquila arm/)
  expect(screen.getByRole('heading', { name: 'Aquila arm' })).toBeOnTheScreen()
  expect(screen.getByText(/19:23:00\.0.*\+15:30:00/)).toBeOnTheScreen()
})
