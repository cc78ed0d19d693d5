import { fillJournal, readJournalContent } from '../../fixtures/journalContent.js'
import {
  createEventRecord,
  createSpectraRecord,
  createTargetRecord,
} from '../../fixtures/journalRecords.js'
import { launchJournal } from '../../support/launchJournal.js'

const getPath = (name) => `documents/journal/${name}.json`
const SESSION = 'sessions/session1/session'

/** Launches on a filled journal after `changeFiles(fileSystem)`. */
async function launchAfter(changeFiles) {
  const app = await launchJournal()
  await fillJournal(app)
  const intactContent = await readJournalContent(app)
  const fileSystem = app.fileSystem.simulateRestart()
  await changeFiles(fileSystem)
  return { app: await launchJournal(fileSystem), intactContent }
}

const overwriteFile = (name, content) => (fileSystem) =>
  fileSystem.writeFile(getPath(name), content)

const editFile = (name, editEnvelope) => async (fileSystem) => {
  const envelope = JSON.parse(await fileSystem.readText(getPath(name)))
  editEnvelope(envelope)
  await fileSystem.writeFile(getPath(name), JSON.stringify(envelope))
}

const setNewerFormat = (name) => editFile(name, (envelope) => (envelope.formatVersion = 2))

const listQuarantinedPaths = (app) =>
  app.fileSystem.listPaths().filter((path) => path.includes('/quarantine/'))

describe('a damaged file', () => {
  test.each([
    ['targets', 'targets', []],
    ['bands', 'bands', []],
    ['sessions/session1/events', 'session1/events', []],
    ['sessions/session1/candidates', 'session1/candidates', []],
    ['sessions/session1/spectra', 'session1/spectra', null],
    ['sessions/session1/comparison', 'session1/comparison', null],
  ])('%s costs only its own content', async (name, contentKey, emptyValue) => {
    const { app, intactContent } = await launchAfter(overwriteFile(name, '{"formatVer'))
    expect(await readJournalContent(app)).toEqual({ ...intactContent, [contentKey]: emptyValue })
  })

  test.each([
    ['empty', ''],
    ['not UTF-8', Uint8Array.of(0xff, 0xfe, 0)],
    ['JSON null', 'null'],
    ['without formatVersion', '{"data":{}}'],
  ])('that is %s is reported and quarantined unchanged', async (_, content) => {
    const { app } = await launchAfter(overwriteFile('targets', content))
    const expectedBytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    const [quarantinedPath] = listQuarantinedPaths(app)
    expect([...(await app.fileSystem.readBytes(quarantinedPath))]).toEqual([...expectedBytes])
    expect(app.getStatus().problems).toEqual([
      { kind: 'damaged', fileName: 'targets', sessionId: null },
    ])
  })

  test('is quarantined before a write that was not preceded by a read', async () => {
    const { app } = await launchAfter(overwriteFile('sessions/session1/spectra', 'garbage'))
    await app.getJournal().saveSpectra('session1', createSpectraRecord())
    expect(await app.fileSystem.readText(listQuarantinedPaths(app)[0])).toBe('garbage')
  })

  test('is reported once, not at every launch', async () => {
    const { app } = await launchAfter(overwriteFile('targets', 'garbage'))
    expect((await app.relaunchApp()).getStatus().problems).toEqual([])
  })

  test('keeps the valid records of a list', async () => {
    const addInvalidEvent = ({ data }) => data.unshift(createEventRecord({ id: 'bad', ut: null }))
    const { app } = await launchAfter(editFile('sessions/session1/events', addInvalidEvent))
    const { events } = await app.getJournal().openSession('session1')
    expect(events.map(({ id }) => id)).toEqual(['event1'])
  })

  test('keeps the valid settings', async () => {
    const { app } = await launchAfter(editFile('settings', ({ data }) => (data.site = 'home')))
    expect(app.getSettings().settings).toMatchObject({ anomalyThresholdDb: 9, site: null })
  })

  test('is not quarantined after one failed read', async () => {
    const { app } = await launchAfter(() => {})
    jest.spyOn(app.fileSystem, 'readText').mockRejectedValueOnce(new Error('EIO'))
    expect(await app.getJournal().readSpectra('session1')).toEqual(createSpectraRecord())
  })

  test('is removed from the quarantine with its session', async () => {
    const { app } = await launchAfter(overwriteFile('sessions/session1/events', 'garbage'))
    await app.getJournal().openSession('session1')
    await app.getJournal().deleteSession('session1')
    expect(listQuarantinedPaths(app)).toEqual([])
  })
})

describe('a session record', () => {
  test.each([
    ['damaged', overwriteFile(SESSION, '{"formatVer')],
    ['missing', (fileSystem) => fileSystem.deleteFile(getPath(SESSION))],
  ])('that is %s is rebuilt from its summary and keeps the other files', async (_, changeFiles) => {
    const { app, intactContent } = await launchAfter(changeFiles)
    await app.getJournal().openSession('session1')
    const { targetName, raDeg, startUT, activeSeconds } = intactContent['session1/session']
    expect(await readJournalContent(await app.relaunchApp())).toEqual({
      ...intactContent,
      'session1/session': expect.objectContaining({ targetName, raDeg, startUT, activeSeconds }),
    })
  })

  test('with one invalid field keeps the others', async () => {
    const changes = { peakDb: 'loud', weatherNotes: 'Fog' }
    const { app } = await launchAfter(editFile(SESSION, ({ data }) => Object.assign(data, changes)))
    const { session } = await app.getJournal().openSession('session1')
    expect(session).toMatchObject({ peakDb: null, weatherNotes: 'Fog' })
  })

  test('that is damaged together with the index is listed as a recovered session', async () => {
    const { app } = await launchAfter(async (fileSystem) => {
      await overwriteFile(SESSION, '')(fileSystem)
      await overwriteFile('index', '')(fileSystem)
    })
    expect(app.getJournal().summaries).toMatchObject([
      { targetName: 'Recovered session', eventCount: 1 },
    ])
  })
})

test.each([
  ['missing', (fileSystem) => fileSystem.deleteFile(getPath('index'))],
  ['truncated', overwriteFile('index', '{"formatVersion":1,"data":[{"id":')],
  ['invalid', editFile('index', ({ data }) => delete data[0].searchText)],
  ['of a newer format', setNewerFormat('index')],
])('an index that is %s is rebuilt from the session directories', async (_, changeFiles) => {
  const { app } = await launchAfter(changeFiles)
  expect(app.getJournal().summaries).toMatchObject([
    { id: 'session1', searchText: 'cygnus a\ndish moved' },
  ])
})

describe('a file of a newer format', () => {
  test('is reported and not read', async () => {
    const { app } = await launchAfter(setNewerFormat('targets'))
    expect(app.getLibrary().targets).toEqual([])
    expect(app.getStatus().problems).toMatchObject([{ kind: 'newerFormat', fileName: 'targets' }])
  })

  test('is never overwritten', async () => {
    const { app } = await launchAfter(setNewerFormat('targets'))
    const storedText = await app.fileSystem.readText(getPath('targets'))
    app.getLibrary().saveTarget(createTargetRecord({ id: 'target2' }))
    await app.getJournal().flushWrites()
    expect(await app.fileSystem.readText(getPath('targets'))).toBe(storedText)
  })

  test('keeps its session from opening', async () => {
    const { app } = await launchAfter(setNewerFormat(SESSION))
    expect(await app.getJournal().openSession('session1')).toBeNull()
    expect(listQuarantinedPaths(app)).toEqual([])
  })
})
