import { formatFrequencyRange, formatNumber } from '../../domain/journal/formatNumber.js'
import { formatDuration, formatTimeWithSeconds } from '../../domain/journal/formatTime.js'

/** Returns `{ title, detail }` for a mark or a burst. */
export function describeEvent(t, event) {
  const time = t('sessionDetail:event.time', { time: formatTimeWithSeconds(event.ut) })
  const title = event.label.trim() || t(`sessionDetail:event.unnamed.${event.kind}`)

  if (event.kind === 'burst') {
    const measurements = t('sessionDetail:event.burst', {
      duration: formatDuration((Date.parse(event.endUT) - Date.parse(event.ut)) / 1000),
      range: formatFrequencyRange(event, 0),
      strength: formatNumber(event.strengthDb, 1),
    })
    return { title, detail: `${time} · ${measurements}` }
  }
  if (event.freqMHz === null) return { title, detail: time }
  const frequency = t('sessionDetail:event.frequency', {
    frequency: formatNumber(event.freqMHz, 3),
  })
  return { title, detail: `${time} · ${frequency}` }
}
