import * as fc from 'fast-check'

import { toIsoString } from '../../domain/journal/formatTime.js'
import { exportZip, readJournalContent, restoreZip } from '../fixtures/journalContent.js'
import {
  createCandidateRecord,
  createComparisonRecord,
  createEventRecord,
  createReferenceRecord,
  createSessionRecord,
  createSpectraRecord,
} from '../fixtures/journalRecords.js'
import { launchJournal } from '../support/launchJournal.js'

const AWKWARD_TEXTS = ['=1+1', '../..', 'CON', 'a,"b"\r\nc', '\ufeff', '\ud83d', '📡 Größe', '\0']

const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...AWKWARD_TEXTS))
const name = text.filter((value) => value !== '')
// JSON has no negative zero.
const createNumber = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0)
const timestamp = fc.integer({ min: 0, max: 4e12 }).map(toIsoString)
const position = { raDeg: createNumber(0, 360), decDeg: createNumber(-90, 90) }
const site = fc.option(
  fc.record({
    latDeg: createNumber(-90, 90),
    lonDeg: createNumber(-180, 180),
    heightM: createNumber(-400, 9000),
  })
)
const createList = (item) => fc.array(item, { maxLength: 4 })

const mark = fc.record({ label: text, ut: timestamp, freqMHz: fc.option(createNumber(100, 1500)) })
const burst = fc.record({
  kind: fc.constant('burst'),
  label: text,
  endUT: timestamp,
  minMHz: createNumber(100, 200),
  maxMHz: createNumber(200, 1500),
  strengthDb: createNumber(0, 40),
})

const generatedSession = fc.record({
  fields: fc.record({
    ...position,
    targetName: name,
    presetKind: fc.constantFrom('solar', 'planetary', 'hydrogen', 'custom'),
    equipmentNotes: text,
    observationNotes: text,
    weatherNotes: text,
    peakDb: fc.option(createNumber(-150, 50)),
    site,
  }),
  events: createList(fc.oneof(mark, burst)),
  candidates: createList(
    fc.record({ strengthDb: createNumber(-5, 40), likelyInterference: fc.boolean() })
  ),
  spectra: fc.option(fc.record({ integrationSeconds: createNumber(0, 1e5) }), { freq: 3 }),
  comparison: fc.option(fc.record({ fetchedAt: timestamp, stale: fc.boolean() }), { freq: 2 }),
})

const generatedJournal = fc.record({
  sessions: createList(generatedSession),
  isLastSessionPaused: fc.boolean(),
  targets: createList(fc.record({ ...position, name, note: text })),
  bands: createList(
    fc.record({ name, minMHz: createNumber(100, 700), maxMHz: createNumber(701, 1500) })
  ),
  masks: createList(
    fc.record({ centerMHz: createNumber(100, 1500), widthMHz: createNumber(0.001, 0.04) })
  ),
  referenceStarts: createList(createNumber(100, 1500)),
  settings: fc.record(
    {
      reduceMotion: fc.boolean(),
      nightVision: fc.boolean(),
      receiverUrl: text,
      anomalyThresholdDb: createNumber(1, 30),
      site,
    },
    { requiredKeys: [] }
  ),
})

const PAUSED_FIELDS = {
  status: 'paused',
  endUT: null,
  pauses: [{ fromUT: '2026-03-14T22:00:00.000Z', toUT: null }],
}

async function addSession(journal, sessionId, { fields, events, candidates, spectra, comparison }) {
  await journal.createSession(createSessionRecord({ ...fields, id: sessionId }))
  for (const [index, event] of events.entries()) {
    await journal.saveEvent(sessionId, createEventRecord({ ...event, id: `event${index}` }))
  }
  await journal.setCandidates(
    sessionId,
    candidates.map((candidate, index) =>
      createCandidateRecord({ ...candidate, sessionId, id: `candidate${index}` })
    )
  )
  if (spectra) await journal.saveSpectra(sessionId, createSpectraRecord(spectra))
  if (comparison) {
    await journal.saveComparison(sessionId, createComparisonRecord({ ...comparison, sessionId }))
  }
}

async function launchGenerated(generated) {
  const app = await launchJournal()
  const library = app.getLibrary()
  for (const [index, session] of generated.sessions.entries()) {
    await addSession(app.getJournal(), `session${index}`, session)
  }
  if (generated.isLastSessionPaused) {
    await app.getJournal().updateSession(`session${generated.sessions.length - 1}`, PAUSED_FIELDS)
  }
  const defaultBandId = generated.bands.map((band) => library.saveBand(band).id)[0] ?? 'hydrogen'
  for (const target of generated.targets) library.saveTarget({ ...target, defaultBandId })
  for (const mask of generated.masks) library.addMask(mask)
  for (const startMHz of generated.referenceStarts) {
    const grid = { startMHz, stepMHz: 0.1, binCount: 3 }
    library.saveReference(createReferenceRecord({ id: undefined, grid }))
  }
  await app.getSettings().updateSettings({ ...generated.settings, defaultBandId })
  return app
}

test('export, delete all and restore reproduce any journal exactly', async () => {
  await fc.assert(
    fc.asyncProperty(generatedJournal, async (generated) => {
      const app = await launchGenerated(generated)
      const zipBytes = await exportZip(app)
      const expectedContent = await readJournalContent(app)
      const expectedSummaries = app.getJournal().summaries

      await app.getBackup().deleteAllData()
      app.getBackup().dismissOperation()
      expect(app.fileSystem.listPaths()).toEqual([])
      expect((await restoreZip(app, zipBytes)).phase).toBe('restored')

      expect(app.getJournal().summaries).toEqual(expectedSummaries)
      expect(await readJournalContent(await app.relaunchApp())).toEqual(expectedContent)
    }),
    { seed: 1612, numRuns: 60 }
  )
})
