import Papa from 'papaparse'

import { formatEventCsv } from '../../../domain/export/eventCsv.js'
import {
  createCandidateRecord,
  createEventRecord,
  createSessionRecord,
} from '../../fixtures/journalRecords.js'

const formatEntry = ({ session, events = [], candidates = [] }) =>
  formatEventCsv({ session: createSessionRecord(session), events, candidates })

const parseRows = (entry) =>
  Papa.parse(formatEntry(entry), { header: true, skipEmptyLines: true }).data

test('an empty session gives a byte order mark and the header', () => {
  expect(formatEntry({})).toMatch(/^\ufefftarget,type,ut,[a-z_,]+\r\n$/)
})

test('events and candidates are in time order', () => {
  const rows = parseRows({ events: [createEventRecord()], candidates: [createCandidateRecord()] })
  expect(rows.map(({ type, label }) => [type, label])).toEqual([
    ['candidate', 'H I'],
    ['mark', 'Dish moved'],
  ])
})

test('a note keeps its commas, quotes, line breaks and accents', () => {
  const weatherNotes = 'Böen, "stark"\nthen 雲'
  expect(parseRows({ session: { weatherNotes } })).toMatchObject([
    { type: 'note', label: 'weather', note: weatherNotes },
  ])
})

test.each(['=1+1', '+3 dB', '-3 dB', '@SUM(A1)', ' =1+1', '=1+1\nsecond line', '\tx'])(
  'the label %j is marked as text',
  (label) => {
    expect(parseRows({ events: [createEventRecord({ label })] })[0].label).toBe(`'${label}`)
  }
)

test('a negative number stays a number', () => {
  expect(formatEntry({ candidates: [createCandidateRecord({ strengthDb: -1.5 })] })).toContain(
    ',-1.5,'
  )
})
