import { formatCsv } from './csv.js'

const COLUMN_NAMES = [
  'target',
  'type',
  'ut',
  'end_ut',
  'label',
  'frequency_mhz',
  'min_mhz',
  'max_mhz',
  'strength_db',
  'rest_mhz',
  'method',
  'width_khz',
  'significance_sigma',
  'hits',
  'likely_interference',
  'note',
]

const NOTE_KINDS = ['equipment', 'observation', 'weather']

const createEventRow = (event) => ({
  type: event.kind,
  ut: event.ut,
  end_ut: event.endUT,
  label: event.label,
  frequency_mhz: event.freqMHz,
  min_mhz: event.minMHz,
  max_mhz: event.maxMHz,
  strength_db: event.strengthDb,
})

const createCandidateRow = (candidate) => ({
  type: 'candidate',
  ut: candidate.firstUT,
  end_ut: candidate.lastUT,
  label: candidate.lineName,
  frequency_mhz: candidate.observedMHz,
  strength_db: candidate.strengthDb,
  rest_mhz: candidate.restMHz,
  method: candidate.method,
  width_khz: candidate.widthKHz,
  significance_sigma: candidate.significanceSigma,
  hits: candidate.hits,
  likely_interference: candidate.likelyInterference,
})

/** One row for each event and candidate in time order, then one for each note that has text. */
export function formatEventCsv({ session, events, candidates }) {
  const timedRows = [...events.map(createEventRow), ...candidates.map(createCandidateRow)].sort(
    (first, second) => Date.parse(first.ut) - Date.parse(second.ut)
  )
  const noteRows = NOTE_KINDS.map((kind) => ({
    type: 'note',
    label: kind,
    note: session[`${kind}Notes`],
  })).filter((row) => row.note)
  const rows = [...timedRows, ...noteRows].map((row) => ({ target: session.targetName, ...row }))
  return formatCsv(
    COLUMN_NAMES,
    rows.map((row) => COLUMN_NAMES.map((name) => row[name] ?? null))
  )
}
