import JSZip from 'jszip'

import { DEFAULT_SETTINGS } from '../../domain/journal/settings.js'
import {
  exportZip,
  fillJournal,
  pickZip,
  readJournalContent,
  restoreZip,
} from '../fixtures/journalContent.js'
import {
  createComparisonRecord,
  createEventRecord,
  createRecordingSessionRecord,
  createSpectraRecord,
} from '../fixtures/journalRecords.js'
import { launchJournal } from '../support/launchJournal.js'

async function launchFilled() {
  const app = await launchJournal()
  await fillJournal(app)
  return app
}

const listCachePaths = (app) =>
  app.fileSystem.listPaths().filter((path) => path.startsWith('cache/'))

const readSession = async (app, id = 'session1') => (await app.getJournal().openSession(id)).session

describe('export', () => {
  test('writes a zip with valid checksums and every kind of record', async () => {
    const zip = await JSZip.loadAsync(await exportZip(await launchFilled()), { checkCRC32: true })
    expect(Object.keys(zip.files)).toEqual([
      'manifest.json',
      'sessions.json',
      'settings.json',
      'targets.json',
      'bands.json',
      'masks.json',
      'references.json',
      'events/2026-03-14_2100_Cygnus-A_session1.csv',
      'session-data/session1.json',
    ])
  })

  test('includes quarantined files', async () => {
    const app = await launchFilled()
    await app.fileSystem.writeFile('documents/journal/targets.json', '{"Cassio')
    const zip = await JSZip.loadAsync(await exportZip(await app.relaunchApp()))
    expect(await zip.file(/^damaged\/targets_/)[0].async('string')).toBe('{"Cassio')
  })

  test('records when the zip was created', async () => {
    const app = await launchFilled()
    await exportZip(app)
    expect(app.getSettings().settings.lastExportUT).toBe('2026-03-15T12:00:00.000Z')
  })

  test('runs once for a double tap', async () => {
    const app = await launchFilled()
    await Promise.all([app.getBackup().exportBackup(), app.getBackup().exportBackup()])
    expect(app.sharedPaths).toHaveLength(1)
  })

  test('keeps only the latest zip in the cache', async () => {
    const app = await launchFilled()
    await exportZip(app)
    app.clock.timeMs += 3_600_000
    await exportZip(app)
    expect(listCachePaths(app)).toEqual([
      'cache/exports/backup/feedhorn-backup-2026-03-15_1300.zip',
    ])
  })

  test('on a full disk fails, shares nothing and leaves no partial zip', async () => {
    const app = await launchFilled()
    app.fileSystem.setDiskFull(true)
    await app.getBackup().exportBackup()
    expect(app.getBackup().failure).toMatchObject({ phase: 'exporting', errorCode: 'fileAccess' })
    expect([app.sharedPaths, listCachePaths(app)]).toEqual([[], []])
    expect(app.getSettings().settings.lastExportUT).toBeNull()
  })

  test('can be cancelled', async () => {
    const app = await launchFilled()
    app.backupStore.subscribe(
      ({ progress, dismissOperation }) => progress > 0.5 && dismissOperation()
    )
    await app.getBackup().exportBackup()
    expect([app.getBackup().phase, app.sharedPaths, listCachePaths(app)]).toEqual(['idle', [], []])
  })
})

describe('restore', () => {
  test('shows what the backup holds before it changes anything', async () => {
    const app = await launchJournal()
    const { preview } = await pickZip(app, await exportZip(await launchFilled()))
    expect(preview).toMatchObject({ sessionCount: 1, newSessionCount: 1, targetCount: 1 })
    expect(app.fileSystem.listPaths()).toEqual([])
  })

  test('does nothing when the picker is cancelled', async () => {
    expect((await pickZip(await launchJournal(), null)).phase).toBe('idle')
  })

  test('twice duplicates nothing', async () => {
    const zipBytes = await exportZip(await launchFilled())
    const app = await launchJournal()
    await restoreZip(app, zipBytes)
    const expectedContent = await readJournalContent(app)
    const { sessionCounts } = await restoreZip(app, zipBytes)
    expect(sessionCounts).toEqual({ added: 0, updated: 0, unchanged: 1 })
    expect(await readJournalContent(app)).toEqual(expectedContent)
  })

  test('keeps every local record that has a later updatedAt', async () => {
    const app = await launchFilled()
    const zipBytes = await exportZip(app)
    await app.getJournal().updateSession('session1', { weatherNotes: 'Fog' })
    await app.getJournal().saveEvent('session1', createEventRecord({ label: 'Aircraft' }))
    app.getLibrary().saveTarget({ id: 'target1', name: 'Cas A' })
    const expectedContent = await readJournalContent(app)
    await restoreZip(app, zipBytes)
    expect(await readJournalContent(await app.relaunchApp())).toEqual(expectedContent)
  })

  test('replaces an older local session and keeps its additional events', async () => {
    const app = await launchFilled()
    await app.getJournal().saveEvent('session1', createEventRecord({ id: 'local' }))
    const otherPhone = await launchFilled()
    await otherPhone.getJournal().updateSession('session1', { weatherNotes: 'Fog' })
    await restoreZip(app, await exportZip(otherPhone))
    const { session, events } = app.getJournal().entries.session1
    expect([session.weatherNotes, events.map(({ id }) => id)]).toEqual(['Fog', ['event1', 'local']])
  })

  test.each(['the phone', 'the backup'])(
    'keeps cached flux when %s has a later comparison without it',
    async (laterHolder) => {
      const [app, otherPhone] = [await launchFilled(), await launchFilled()]
      const laterComparison = createComparisonRecord({ fetchedAt: '2026-03-25T00:00:00.000Z' })
      await (laterHolder === 'the phone' ? app : otherPhone)
        .getJournal()
        .saveComparison('session1', { ...laterComparison, xray: [] })
      await restoreZip(app, await exportZip(otherPhone))
      expect(await app.getJournal().readComparison('session1')).toEqual(laterComparison)
    }
  )

  test.each(['session', 'events', 'candidates', 'spectra', 'comparison'])(
    'brings back what a damaged %s file lost',
    async (name) => {
      const source = await launchFilled()
      const zipBytes = await exportZip(source)
      const expectedContent = await readJournalContent(source)
      await source.fileSystem.writeFile(`documents/journal/sessions/session1/${name}.json`, '')
      const app = await source.relaunchApp()
      await restoreZip(app, zipBytes)
      expect(await readJournalContent(app)).toEqual(expectedContent)
    }
  )

  test('takes only the settings that the observer has not changed', async () => {
    const source = await launchFilled()
    await source.getSettings().updateSettings({ nightVision: true })
    const app = await launchJournal()
    await app.getSettings().updateSettings({ anomalyThresholdDb: 7 })
    await app.getSettings().updateSettings({ anomalyThresholdDb: 6 })
    await restoreZip(app, await exportZip(source))
    expect(app.getSettings().settings).toMatchObject({ anomalyThresholdDb: 6, nightVision: true })
  })

  test('stops on a full disk, and finishes when it is run again', async () => {
    const source = await launchFilled()
    const zipBytes = await exportZip(source)
    const app = await launchJournal()
    app.fileSystem.setDiskFull(true)
    expect((await restoreZip(app, zipBytes)).failure.errorCode).toBe('diskFull')
    app.fileSystem.setDiskFull(false)
    await restoreZip(app, zipBytes)
    expect(await readJournalContent(await app.relaunchApp())).toEqual(
      await readJournalContent(source)
    )
  })
})

describe('a session that was in progress', () => {
  const CHECKPOINT_UT = '2026-03-14T22:00:00.000Z'

  async function launchRecording(id) {
    const app = await launchJournal()
    await app.getJournal().createSession(createRecordingSessionRecord({ id }))
    return app
  }

  test('comes back open and paused at its last checkpoint', async () => {
    const app = await launchJournal()
    await restoreZip(app, await exportZip(await launchRecording('session1')))
    expect(app.getJournal().entries.session1.session).toMatchObject({
      status: 'paused',
      activeSeconds: 3600,
      pauses: [{ fromUT: CHECKPOINT_UT, toUT: null }],
    })
  })

  test('comes back completed while another is in progress', async () => {
    const app = await launchRecording('session2')
    await restoreZip(app, await exportZip(await launchRecording('session1')))
    expect(await readSession(app)).toMatchObject({ status: 'completed', endUT: CHECKPOINT_UT })
  })

  test('is finished by a later backup in which it is completed', async () => {
    const source = await launchRecording('session1')
    const app = await launchJournal()
    await restoreZip(app, await exportZip(source))
    await source.getJournal().updateSession('session1', {
      status: 'completed',
      endUT: '2026-03-14T23:00:00.000Z',
      activeSeconds: 7200,
    })
    await restoreZip(app, await exportZip(source))
    expect(await readSession(app)).toMatchObject({ status: 'completed', activeSeconds: 7200 })
  })

  test('keeps recording when the backup holds the same session', async () => {
    const app = await launchRecording('session1')
    await restoreZip(app, await exportZip(app))
    expect((await readSession(app)).status).toBe('recording')
  })
})

describe('deleteAllData', () => {
  test('removes the journal, cached exports and quarantined files', async () => {
    const source = await launchFilled()
    await exportZip(source)
    await source.getJournal().writeShareFile('session1', 'spectrum.csv', 'a,b')
    await source.fileSystem.writeFile('documents/journal/masks.json', 'garbage')
    const app = await source.relaunchApp()
    await app.getBackup().deleteAllData()
    expect(app.fileSystem.listPaths()).toEqual([])
  })

  test('resets the stores', async () => {
    const app = await launchFilled()
    await app.getBackup().deleteAllData()
    expect(await readJournalContent(app)).toEqual({
      settings: DEFAULT_SETTINGS,
      targets: [],
      bands: [],
      masks: [],
      references: [],
    })
  })

  test.each([0, 1, 2, 3, 5, 8, 13, 21, 34])(
    '%i microtasks into a write brings nothing back',
    async (microtaskCount) => {
      const app = await launchFilled()
      app.getJournal().saveSpectra('session1', createSpectraRecord())
      app.getSettings().updateSettings({ nightVision: true })
      app.getJournal().writeShareFile('session1', 'spectrum.csv', 'a,b')
      for (let index = 0; index < microtaskCount; index++) await null
      const deletion = app.getBackup().deleteAllData()
      app.getJournal().saveEvent('session1', createEventRecord())
      await deletion
      await app.getJournal().flushWrites()
      expect(app.fileSystem.listPaths()).toEqual([])
    }
  )
})
