import { readFileSync } from 'node:fs'

import * as fc from 'fast-check'
import JSZip from 'jszip'

import {
  exportZip,
  fillJournal,
  pickZip,
  readJournalContent,
  restoreZip,
} from '../../fixtures/journalContent.js'
import { launchJournal } from '../../support/launchJournal.js'

let exportedBytes
let exportedContent

beforeAll(async () => {
  const app = await launchJournal()
  await fillJournal(app)
  exportedBytes = await exportZip(app)
  exportedContent = await readJournalContent(app)
})

/** Unpacks the export into `{ name: text }`, and zips what `editFiles` returns with DEFLATE. */
async function repackZip(editFiles, options) {
  const files = {}
  for (const file of Object.values((await JSZip.loadAsync(exportedBytes)).files)) {
    files[file.name] = await file.async('string')
  }
  const zip = new JSZip()
  for (const [name, text] of Object.entries(editFiles(files))) {
    if (text !== null) zip.file(name, text)
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options })
}

const mapFiles = (files, mapEntry) =>
  Object.fromEntries(Object.entries(files).map(([name, text]) => mapEntry(name, text)))

const prefixNames = (files, prefix) => mapFiles(files, (name, text) => [prefix + name, text])

const setFile = (name, text) => repackZip((files) => ({ ...files, [name]: text }))

const replaceText = (name, pattern, replacement) =>
  repackZip((files) => ({ ...files, [name]: files[name].replace(pattern, replacement) }))

/** Overwrites a 32-bit field of the last record in the central directory. */
function patchLastDirectoryRecord(zipBytes, fieldOffset, value) {
  const buffer = Buffer.from(zipBytes)
  buffer.writeUInt32LE(value, buffer.lastIndexOf('PK\x01\x02') + fieldOffset)
  return Uint8Array.from(buffer)
}

test.each(
  [
    [
      'inside a directory with __MACOSX entries',
      (files) => ({
        ...mapFiles(files, (name) => [`__MACOSX/Mein Büro/._${name}`, '\0\x05\x16\x07']),
        ...prefixNames(files, 'Mein Büro/'),
        'Mein Büro/.DS_Store': '\0',
      }),
    ],
    ['two directories deep', (files) => prefixNames(files, 'Downloads/backup (1)/')],
    ['with a leading ./', (files) => prefixNames(files, './')],
    [
      'with backslashes',
      (files) => mapFiles(files, (name, text) => [`backup/${name}`.replace(/\//g, '\\'), text]),
    ],
    [
      'with a byte order mark and CRLF',
      (files) => mapFiles(files, (name, text) => [name, `\ufeff${text.replace(/\n/g, '\r\n')}`]),
    ],
    ['with data descriptors and a comment', (files) => files, { streamFiles: true, comment: 'x' }],
  ].map(([title, editFiles, options = {}]) => [title, editFiles, options])
)('a backup zipped again %s restores completely', async (_, editFiles, options) => {
  const app = await launchJournal()
  await restoreZip(app, await repackZip(editFiles, options))
  expect(await readJournalContent(app)).toEqual(exportedContent)
})

// The fixture stands for backups that observers already hold, so it must never be regenerated.
test('a backup of format 1 restores', async () => {
  const app = await launchJournal()
  await restoreZip(app, readFileSync(require.resolve('../../fixtures/backup-format-1.zip')))
  expect(await readJournalContent(app)).toMatchObject({
    settings: { anomalyThresholdDb: 9 },
    targets: [{ name: 'Cassiopeia A', defaultBandId: 'band1' }],
    's2/session': { targetName: 'Néb. d’Orion', weatherNotes: 'Böen, "stark"\n=1+1' },
    's2/events': [{ label: 'Dish moved' }],
    's2/candidates': [{ observedMHz: 1420.4 }],
    's2/spectra': { peakHold: [{ binCount: 3 }] },
    's2/comparison': { xray: [{ flux: 1.2e-6 }] },
  })
})

const SESSION_DATA = 'session-data/session1.json'

test.each(
  [
    ['an empty file', () => new Uint8Array(0), 'notZip'],
    ['a text file', () => new TextEncoder().encode('ut,label\n'.repeat(20)), 'notZip'],
    ['a truncated zip', () => exportedBytes.slice(0, -40), 'truncated'],
    ['an empty zip', () => repackZip(() => ({})), 'notBackup'],
    [
      'a foreign zip',
      () => repackZip(() => ({ 'manifest.json': '{}', 'a.txt': 'a' })),
      'notBackup',
    ],
    ["another app's backup", () => replaceText('manifest.json', 'feedhorn', 'other'), 'notBackup'],
    [
      'two backups in one zip',
      () => repackZip((files) => ({ ...prefixNames(files, 'a/'), ...prefixNames(files, 'b/') })),
      'severalBackups',
    ],
    ['a newer format', () => replaceText('manifest.json', ': 1,', ': 2,'), 'newerFormat'],
    [
      'a newer format with other files',
      () => repackZip(() => ({ 'manifest.json': '{"app":"feedhorn","formatVersion":2}' })),
      'newerFormat',
    ],
    ['an entry name with ..', () => setFile('events/../../x.csv', 'x'), 'unsafeName'],
    [
      'no settings',
      () => setFile('settings.json', null),
      'missingFile',
      { fileName: 'settings.json' },
    ],
    [
      'no session data',
      () => setFile(SESSION_DATA, null),
      'missingFile',
      { fileName: SESSION_DATA },
    ],
    [
      'broken JSON',
      () => setFile('targets.json', '[{'),
      'damagedFile',
      { fileName: 'targets.json' },
    ],
    ['an object for a list', () => setFile('bands.json', '{}'), 'damagedFile'],
    [
      'a declination of 95°',
      () => replaceText('sessions.json', '40.734', '95'),
      'invalidRecord',
      { fileName: 'sessions.json', recordNumber: 1, fieldName: 'decDeg' },
    ],
    [
      'a session id that is a path',
      () => replaceText('sessions.json', '"session1"', '"../settings"'),
      'invalidRecord',
      { fieldName: 'id' },
    ],
    [
      'an invalid event',
      () => replaceText(SESSION_DATA, '"Dish moved"', '7'),
      'invalidField',
      { fieldName: 'events.0.label' },
    ],
    ['a wrong checksum', () => patchLastDirectoryRecord(exportedBytes, 16, 0), 'damagedFile'],
    ['an entry of 100 MB', () => patchLastDirectoryRecord(exportedBytes, 24, 1e8), 'tooLarge'],
    [
      'an entry that understates its size',
      async () => patchLastDirectoryRecord(await setFile(SESSION_DATA, ' '.repeat(1e6)), 24, 100),
      'damagedFile',
    ],
    ['an encrypted entry', () => patchLastDirectoryRecord(exportedBytes, 8, 1), 'encrypted'],
    ['an LZMA entry', () => patchLastDirectoryRecord(exportedBytes, 8, 14 << 16), 'unsupportedZip'],
  ].map(([title, createBytes, errorCode, details = {}]) => [title, errorCode, createBytes, details])
)('%s is refused with %s and writes nothing', async (_, errorCode, createBytes, details) => {
  const app = await launchJournal()
  const { failure } = await pickZip(app, await createBytes())
  expect(failure).toMatchObject({ phase: 'checking', errorCode, details })
  expect(app.fileSystem.listPaths()).toEqual([])
})

test('a backup with any one byte changed is refused with a cause or restores exactly', async () => {
  const change = fc.tuple(fc.nat(exportedBytes.length - 1), fc.integer({ min: 1, max: 255 }))
  await fc.assert(
    fc.asyncProperty(change, async ([offset, mask]) => {
      const zipBytes = exportedBytes.slice()
      zipBytes[offset] ^= mask
      const app = await launchJournal()
      const { failure } = await restoreZip(app, zipBytes)
      if (failure) expect(failure.errorCode).not.toBe('fileAccess')
      else expect(await readJournalContent(app)).toEqual(exportedContent)
    }),
    { seed: 21, numRuns: 200 }
  )
})
