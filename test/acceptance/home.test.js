import { screen } from '@testing-library/react-native'

import { createSessionRecord } from '../fixtures/journalRecords.js'
import { renderApp } from '../support/renderApp.js'

test('acceptance check 1: a fresh install shows zero tiles and the empty-list message', async () => {
  await renderApp()

  expect(screen.getByLabelText('Streak 0 days')).toBeOnTheScreen()
  expect(screen.getByLabelText('Logged 0.0 hours')).toBeOnTheScreen()
  expect(screen.getByLabelText('Last Line —')).toBeOnTheScreen()
  expect(screen.getByText('No sessions yet — start your first observation.')).toBeOnTheScreen()
})

test('acceptance check 10: sessions of 60 s on the last three UT days give a streak of 3', async () => {
  const sessions = ['2026-06-29', '2026-06-30', '2026-07-01'].map((day) =>
    createSessionRecord({
      id: `session-${day}`,
      startUT: `${day}T02:00:00.000Z`,
      endUT: `${day}T02:01:00.000Z`,
      activeSeconds: 60,
    })
  )

  await renderApp({
    startUT: '2026-07-01T12:00:00Z',
    seedStores: ({ journalStore }) =>
      Promise.all(sessions.map(journalStore.getState().createSession)),
  })

  expect(screen.getByLabelText('Streak 3 days')).toBeOnTheScreen()
})
