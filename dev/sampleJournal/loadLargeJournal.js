import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { createRandom } from '../receiver/signalModel.js'
import { addSessions } from './addSessions.js'
import { SAMPLE_TARGETS } from './sampleLibrary.js'
import { getSubjectFields } from './sampleSessions.js'

const SESSION_COUNT = 2000
const SESSION_SPACING_MS = 19 * MS_PER_HOUR
const SUBJECTS = [...Object.keys(SAMPLE_TARGETS), 'sun', 'jupiter']
const OBSERVATION_NOTES = [
  'Steady baseline throughout, and nothing unexpected.',
  'Interference from the heat pump for the first ten minutes.',
  'Repeat of last week’s pointing, to compare the new cable.',
  'Stopped early when the battery ran low.',
  'Showed the neighbours. They stayed for the whole run.',
]
const WEATHER_NOTES = ['Clear and cold.', 'Light rain.', 'Gusty wind.', 'Fog by the end.']

function planLogSession(index, timeMs) {
  const random = createRandom(index)
  const pickItem = (items) => items[Math.floor(random.getUniform() * items.length)]
  const startMs = timeMs - MS_PER_DAY - index * SESSION_SPACING_MS
  return {
    id: `sample-large-${index}`,
    fields: {
      ...getSubjectFields(pickItem(SUBJECTS), startMs),
      observationNotes: pickItem(OBSERVATION_NOTES),
      weatherNotes: pickItem(WEATHER_NOTES),
    },
    startMs,
    durationMs: Math.round(10 + 200 * random.getUniform() ** 2) * MS_PER_MINUTE,
  }
}

/** Adds years of log-only sessions, for timing the screens. Resolves to the number added. */
export function loadLargeJournal({ deviceStore, journalStore }, onProgress) {
  const timeMs = deviceStore.getState().getCurrentTime()
  const plans = Array.from({ length: SESSION_COUNT }, (_, index) => planLogSession(index, timeMs))
  return addSessions(journalStore, plans, { batchSize: 100, onProgress })
}
