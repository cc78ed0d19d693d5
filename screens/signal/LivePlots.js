// The only components of the instrument that render again for each frame.

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getWaterfallTimeRange } from '../../components/plots/waterfallPlot.js'
import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'
import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { isBurstSession } from '../../domain/spectrum/burstEvents.js'
import { sortCandidates } from '../../domain/spectrum/display/candidateOrder.js'
import { isZoomedToHydrogenLine } from '../../domain/spectrum/display/viewport.js'
import { useCurrentTime } from '../../hooks/useCurrentTime.js'
import { useJournalStore, useLibraryStore, useRecordingStore } from '../../hooks/useStores.js'
import { FrequencyCursorBar, TimeCursorBar } from './CursorBars.js'
import { formatIntegrationTime } from './formatSignal.js'
import { PowerPanel } from './PowerPanel.js'
import { getSmoothingLabel, SmoothingBar } from './SmoothingBar.js'
import { SpectrumPanel } from './SpectrumPanel.js'
import { useLsrCorrectionAt, useSessionLsrCorrection } from './useLsrCorrection.js'
import { useSpectrumView, useWaterfallView } from './useSignalViews.js'

// An average changes too slowly to be worth referencing and smoothing at the redraw rate.
const AVERAGE_INTERVAL_MS = 500
const CLOCK_INTERVAL_MS = 10_000
// The top row counts as "now" for as long as a wide sweep can take.
const MAX_SWEEP_MS = 30_000
const LINE_WATERFALL_FRACTION = 0.4
const BURST_WATERFALL_FRACTION = 0.64
const SMALL_COVERAGE_FRACTION = 0.3

const useEvents = ({ id }) => useJournalStore((state) => state.entries[id]?.events)

function isRecent(waterfallView, currentTimeMs) {
  if (!waterfallView) return false
  const [, endMs] = getWaterfallTimeRange(waterfallView.waterfall)
  return currentTimeMs - endMs < MAX_SWEEP_MS
}

/** Explains a trace that fills only a small part of the viewport. Null for any other. */
function describeCoverage(t, source, [minMHz, maxMHz]) {
  const range = source?.getCoveredRange()
  // The title of the velocity axis takes the caption's row.
  if (!range || isZoomedToHydrogenLine([minMHz, maxMHz])) return null
  if (range.maxMHz - range.minMHz > SMALL_COVERAGE_FRACTION * (maxMHz - minMHz)) return null
  return t('coverage', { range: formatFrequencyRange(range, 1) })
}

/** Stacks bars over the bottom of the plot, where they cover only the oldest waterfall rows. */
function BarStack({ isAboveAxis, children }) {
  const bottomClass = isAboveAxis ? 'bottom-7' : 'bottom-0'
  return (
    <View
      pointerEvents="box-none"
      className={`absolute left-2 right-0 items-center ${bottomClass}`}
    >
      <View pointerEvents="box-none" className="w-full max-w-[440px] gap-1.5">
        {children}
      </View>
    </View>
  )
}

export function LiveSpectrumPlot({ view, smoothing, banner, onCursorChange, ...panelProps }) {
  const { session, cursorMHz, viewportControl } = panelProps
  const { t } = useTranslation('plots')
  const source = useRecordingStore((state) => state.source)
  const revision = useRecordingStore((state) => state.revision)
  const unsortedCandidates = useRecordingStore((state) => state.candidates)
  const candidates = useMemo(() => sortCandidates(unsortedCandidates), [unsortedCandidates])
  const timeMs = useRecordingStore((state) => state.lastFrameMs ?? 0)
  const currentTimeMs = useCurrentTime(CLOCK_INTERVAL_MS)
  const events = useEvents(session)
  const masks = useLibraryStore((state) => state.masks)

  const isAverage = view === 'average'
  const spectrumView = useSpectrumView({
    source,
    view,
    smoothingBinCount: smoothing.binCount,
    revision: isAverage ? Math.floor(timeMs / AVERAGE_INTERVAL_MS) : revision,
  })
  const waterfallView = useWaterfallView({
    waterfall: source?.getWaterfall('recent') ?? source?.getWaterfall('session'),
    reference: source?.getReference(),
    session,
    masks,
  })

  const currentCorrection = useLsrCorrectionAt(session, currentTimeMs)
  const sessionCorrection = useSessionLsrCorrection(session)
  const lsrCorrectionKmPerS = view === 'live' ? currentCorrection : sessionCorrection

  function moveCursor({ frequencyMHz }) {
    smoothing.closeBar()
    onCursorChange(frequencyMHz)
  }

  const hasAverage = isAverage && spectrumView !== null
  const isSmoothingOpen = hasAverage && smoothing.isBarOpen
  return (
    <>
      <SpectrumPanel
        {...panelProps}
        candidates={candidates}
        events={events}
        masks={masks}
        view={view}
        spectrumView={spectrumView}
        timeMs={timeMs}
        waterfall={{
          view: waterfallView,
          heightFraction: isBurstSession(session)
            ? BURST_WATERFALL_FRACTION
            : LINE_WATERFALL_FRACTION,
          isCurrent: session.status === 'recording' && isRecent(waterfallView, currentTimeMs),
          minDurationMs: MS_PER_MINUTE,
        }}
        lsrCorrectionKmPerS={lsrCorrectionKmPerS}
        onTouch={moveCursor}
        caption={
          hasAverage
            ? formatIntegrationTime(t, source)
            : describeCoverage(t, source, viewportControl.viewport)
        }
        action={hasAverage ? getSmoothingLabel(t, spectrumView) : null}
        onAction={smoothing.toggleBar}
      />
      <BarStack isAboveAxis={!waterfallView}>
        {banner}
        {isSmoothingOpen && <SmoothingBar spectrumView={spectrumView} smoothing={smoothing} />}
        {!isSmoothingOpen && cursorMHz !== null && (
          <FrequencyCursorBar
            cursorMHz={cursorMHz}
            spectrumView={spectrumView}
            lsrCorrectionKmPerS={lsrCorrectionKmPerS}
            onClose={() => onCursorChange(null)}
          />
        )}
      </BarStack>
    </>
  )
}

export function LivePowerPlot({ size, session, banner }) {
  const events = useEvents(session)
  const series = useRecordingStore((state) => state.source?.getPowerSeries() ?? null)
  const [cursorMs, setCursorMs] = useState(null)
  return (
    <>
      <PowerPanel
        size={size}
        session={session}
        events={events}
        series={series}
        cursorMs={cursorMs}
        onCursorChange={setCursorMs}
      />
      <BarStack isAboveAxis>
        {banner}
        {series && cursorMs !== null && (
          <TimeCursorBar
            cursorMs={cursorMs}
            series={series}
            session={session}
            onClose={() => setCursorMs(null)}
          />
        )}
      </BarStack>
    </>
  )
}
