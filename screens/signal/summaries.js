// What a screen reader says for each plot.

import { formatNumber, formatSignedNumber } from '../../domain/journal/formatNumber.js'
import { formatTime } from '../../domain/journal/formatTime.js'
import { formatRightAscension } from '../../domain/sky/coordinates.js'
import { convertFrequencyToVelocity } from '../../domain/sky/velocity.js'
import { findRuns, getColumnValue } from '../../domain/spectrum/display/traceColumns.js'

const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ')

function summarizeTimeRange(t, { timeRange: [startMs, endMs], raRangeDeg, events }) {
  const count = events.filter(
    ({ ut }) => Date.parse(ut) >= startMs && Date.parse(ut) <= endMs
  ).length
  const [from, to] = raRangeDeg?.map((raDeg) => formatRightAscension(raDeg % 360, 0)) ?? []
  return joinSentences(
    raRangeDeg && t('summaries.rightAscension', { from, to }),
    count > 0 && t('summaries.events', { count })
  )
}

/** `peakIndex` is null for a trace that changes too fast for its peak to be spoken. */
export function summarizeSpectrum(t, { name, viewport, trace, peakIndex, lsrCorrectionKmPerS }) {
  const [min, max] = viewport.map((edgeMHz) => Number(edgeMHz.toFixed(2)))
  if (!trace) return t('summaries.empty', { min, max })
  const [from, to] = viewport.map((edgeMHz) =>
    formatSignedNumber(convertFrequencyToVelocity(edgeMHz, lsrCorrectionKmPerS ?? 0))
  )
  return joinSentences(
    t('summaries.spectrum', { name, min, max }),
    peakIndex !== null &&
      t('summaries.highest', {
        level: formatNumber(trace.maxDb[peakIndex], 1),
        frequency: formatNumber(getColumnValue(trace, viewport, peakIndex), 2),
      }),
    lsrCorrectionKmPerS !== null && t('summaries.velocity', { from, to })
  )
}

export function summarizeWaterfall(t, options) {
  const [from, to] = options.timeRange.map(formatTime)
  return joinSentences(t('summaries.waterfall', { from, to }), summarizeTimeRange(t, options))
}

export function summarizePower(t, { trace, extent, ...options }) {
  if (!extent) return t('summaries.emptyPower')
  const [from, to] = options.timeRange.map(formatTime)
  const [min, max] = extent.map((levelDb) => formatNumber(levelDb, 1))
  const gapCount = findRuns(trace.maxDb).length - 1
  return joinSentences(
    t('summaries.power', { from, to, min, max }),
    gapCount > 0 && t('summaries.gaps', { count: gapCount }),
    summarizeTimeRange(t, options)
  )
}
