import {
  recordDriftScan,
  recordHydrogenSession,
  saveRecording,
} from '../../../test/fixtures/plotSessions.js'

async function openShareSheet(app, recording, expectedText = 'FITS file') {
  await app.runInApp(saveRecording, recording)
  await app.navigate('SessionDetail', { sessionId: recording.session.id })
  await app.press('Share')
  await app.waitForText(expectedText)
}

export default [
  {
    name: 'share-formats',
    isScreen: true,
    run: (app) => openShareSheet(app, recordHydrogenSession()),
  },
  {
    name: 'share-drift-scan',
    run: (app) => openShareSheet(app, recordDriftScan()),
  },
  {
    name: 'share-disk-full',
    async run(app) {
      await openShareSheet(app, recordHydrogenSession())
      await app.runInApp(({ fileSystem }) => {
        fileSystem.writeFile = () => Promise.reject(new Error('ENOSPC'))
      })
      await app.press('Share as FITS')
      await app.waitForText('Free some storage')
    },
  },
  {
    name: 'share-no-spectrum',
    run: (app) =>
      openShareSheet(app, { ...recordHydrogenSession(), spectra: null }, 'No spectrum to share'),
  },
]
