import { searchSummaries } from '../../../domain/journal/search.js'
import { createSummary } from '../../../domain/journal/summary.js'
import { createEventRecord, createSessionRecord } from '../../fixtures/journalRecords.js'

const createTestSummary = (fields, label = '') =>
  createSummary({
    session: createSessionRecord(fields),
    events: [createEventRecord({ label })],
    candidates: [],
  })

const SUMMARIES = [
  createTestSummary({ id: 'loop', targetName: 'Barnard’s Loop', equipmentNotes: 'Große Schüssel' }),
  createTestSummary(
    { id: 'sun', targetName: 'Sun', presetKind: 'solar', weatherNotes: 'Éclairs' },
    'Type III'
  ),
  createTestSummary({
    id: 'swan',
    targetName: 'Лебедь A',
    observationNotes: 'Sun (setting) in a sidelobe',
  }),
]

const findIds = (criteria) => searchSummaries(SUMMARIES, criteria).map(({ id }) => id)

test.each([
  ['', ['loop', 'sun', 'swan']],
  ['  SUN ', ['sun', 'swan']],
  ["barnard's", ['loop']],
  ['grosse schussel', ['loop']],
  ['eclair', ['sun']],
  ['E\u0301CLAIR', ['sun']],
  ['iii type', ['sun']],
  ['лебедь', ['swan']],
  ['(setting', ['swan']],
  ['sun loop', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  expect(findIds({ query })).toEqual(expectedIds)
})

test('presetKind narrows the result of a query', () => {
  expect(findIds({ query: 'sun', presetKind: 'solar' })).toEqual(['sun'])
})
