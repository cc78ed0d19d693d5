import {
  recordDriftScan,
  recordHydrogenSession,
  saveRecording,
} from '../../../test/fixtures/plotSessions.js'

async function openShareSheet(app, recording, expectedText = 'FITS file') {
  await app.runInApp(saveRecording, recording)
  await app.openRoute('SessionDetail', { sessionId: recording.session.id })
  await app.pressControl('Share')
  await app.waitForText(expectedText)
}

export default [
  {
    name: 'share-formats',
    isScreen: true,
    setUpScene: (app) => openShareSheet(app, recordHydrogenSession()),
  },
  {
    name: 'share-drift-scan',
    setUpScene: (app) => openShareSheet(app, recordDriftScan()),
  },
  {
    name: 'share-disk-full',
    async setUpScene(app) {
      await openShareSheet(app, recordHydrogenSession())
      await app.runInApp(({ fileSystem }) => {
        fileSystem.writeFile = () => Promise.reject(new Error('ENOSPC'))
      })
      await app.pressControl('Share as FITS')
      await app.waitForText('Free some storage')
    },
  },
  {
    name: 'share-no-spectrum',
    setUpScene: (app) =>
      openShareSheet(app, { ...recordHydrogenSession(), spectra: null }, 'No spectrum to share'),
  },
]
