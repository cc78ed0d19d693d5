import { screen } from '@testing-library/react-native'

import { createMunichSession, createSpectra } from '../../fixtures/sharedSessions.js'
import { advanceTime, pressControl, renderApp } from '../../support/renderApp.js'

async function openShareSheet(spectra) {
  const session = createMunichSession()
  const app = await renderApp({
    async seedStores({ journalStore }) {
      await journalStore.getState().createSession(session)
      if (spectra) await journalStore.getState().saveSpectra(session.id, spectra)
    },
  })
  await pressControl(/Aquila arm/)
  await pressControl('Share')
  return app.services
}

async function shareAs(formatName) {
  await pressControl(`Share as ${formatName}`)
  await advanceTime(10)
}

test('the table goes to the share sheet as a CSV file with velocities', async () => {
  const { sharing, fileSystem } = await openShareSheet(createSpectra())
  await shareAs('CSV')

  const [path, options] = sharing.shareFile.mock.calls[0]
  expect(options).toEqual({ mimeType: 'text/csv', dialogTitle: 'Aquila arm' })
  expect(await fileSystem.readText(path)).toMatch(/^1420\.546,-88\.5,5\.\d+\r$/m)
})

test('a full disk is explained, and Try again shares the file once there is room', async () => {
  const { sharing, fileSystem } = await openShareSheet(createSpectra())
  fileSystem.setDiskFull(true)
  await shareAs('FITS')
  expect(screen.getByText(/Free some storage/)).toBeOnTheScreen()

  fileSystem.setDiskFull(false)
  await pressControl('Try again')
  await advanceTime(10)
  expect(sharing.shareFile.mock.calls[0][0]).toMatch(/\.fits$/)
})

test('a session without a spectrum says that there is nothing to share', async () => {
  await openShareSheet(null)
  expect(screen.getByText('No spectrum to share')).toBeOnTheScreen()
})
