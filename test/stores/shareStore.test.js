import { createShareStore } from '../../stores/shareStore.js'
import { createMunichSession, createSpectra } from '../fixtures/sharedSessions.js'
import { launchJournal } from '../support/launchJournal.js'

const SESSION_ID = createMunichSession().id

async function openShareStore({ spectra = createSpectra(), sessionFields } = {}) {
  const app = await launchJournal()
  await app.getJournal().createSession(createMunichSession(sessionFields))
  if (spectra) await app.getJournal().saveSpectra(SESSION_ID, spectra)
  const getShare = createShareStore(app).getState
  await getShare().openSession(SESSION_ID)
  return {
    ...app,
    getShare,
    shareFile: (format, options = {}) => getShare().shareFile(format, options),
  }
}

test.each([
  ['no spectra', null],
  ['an empty average', createSpectra([])],
])('openSession reports noSpectrum for a session with %s', async (_, spectra) => {
  const { getShare } = await openShareStore({ spectra })
  expect(getShare().status).toBe('noSpectrum')
})

test('shareFile gives the file a safe name for any target', async () => {
  const app = await openShareStore({ sessionFields: { targetName: '../Cas A: "süd"' } })
  await app.shareFile('fits')
  expect(app.sharedPaths).toEqual([expect.stringMatching(/\/2025-05-31_0245_Cas-A-sud\.fits$/)])
})

test('shareFile writes the bytes of the rendered picture', async () => {
  const app = await openShareStore()
  await app.shareFile('png', { renderPlotImage: () => Uint8Array.of(137, 80) })
  expect([...(await app.fileSystem.readBytes(app.sharedPaths[0]))]).toEqual([137, 80])
})

test('shareFile ignores a second press while it works', async () => {
  const app = await openShareStore()
  await Promise.all([app.shareFile('csv'), app.shareFile('fits')])
  expect(app.sharedPaths).toHaveLength(1)
})

test('closeSession keeps the share sheet from opening later', async () => {
  const app = await openShareStore()
  const sharing = app.shareFile('csv')
  app.getShare().closeSession()
  await sharing
  expect(app.sharedPaths).toEqual([])
})

test('deleting the session removes its shared files', async () => {
  const app = await openShareStore()
  await app.shareFile('csv')
  expect(app.fileSystem.listPaths()).toContain(app.sharedPaths[0])
  await app.getJournal().deleteSession(SESSION_ID)
  expect(app.fileSystem.listPaths()).not.toContain(app.sharedPaths[0])
})

function throwError() {
  throw new Error('simulated failure')
}

test.each([
  ['encodeFailed', () => {}, throwError],
  ['writeFailed', (app) => app.fileSystem.setDiskFull(true), () => Uint8Array.of(1)],
  ['shareFailed', (app) => (app.sharing.shareFile = throwError), () => Uint8Array.of(1)],
])(
  'shareFile reports %s and allows another attempt',
  async (errorCode, prepare, renderPlotImage) => {
    const app = await openShareStore()
    prepare(app)
    await app.shareFile('png', { renderPlotImage })
    expect(app.getShare()).toMatchObject({
      activeFormat: null,
      failure: { format: 'png', errorCode },
    })
  }
)
