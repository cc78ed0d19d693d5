import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { formatTimeWithSeconds } from '../../domain/journal/formatTime.js'
import { getSessionPosition } from '../../domain/sky/sessionSky.js'
import { isBurstSession } from '../../domain/spectrum/burstEvents.js'
import { createSpectrumView } from '../../domain/spectrum/display/spectrumView.js'
import { isZoomedToHydrogenLine } from '../../domain/spectrum/display/viewport.js'
import { getRowSpectrum } from '../../domain/spectrum/display/waterfallView.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { useLibraryStore } from '../../hooks/useStores.js'
import { FrequencyCursorBar, TimeCursorBar } from './CursorBars.js'
import { formatIntegrationTime, formatPointing } from './formatSignal.js'
import { TextAction } from './PlotBar.js'
import { PlotFrame } from './PlotFrame.js'
import { PowerPanel } from './PowerPanel.js'
import { getSmoothingLabel, SmoothingBar } from './SmoothingBar.js'
import { SpectrumPanel } from './SpectrumPanel.js'
import { useLsrCorrectionAt, useSessionLsrCorrection } from './useLsrCorrection.js'
import { useSpectrumView, useWaterfallView } from './useSignalViews.js'
import { useSmoothing } from './useSmoothing.js'
import { getFitAction } from './useViewport.js'

export const PLOT_STYLE = { height: 196 }
const WATERFALL_HEIGHTS = { portrait: 380, landscape: 240 }
const LINE_WATERFALL_FRACTION = 0.54
const BURST_WATERFALL_FRACTION = 0.66

function HintBar({ hint, children }) {
  return (
    <View className="min-h-12 flex-row items-center">
      <AppText variant="caption" color="secondary" isTabular className="flex-1 py-1">
        {hint}
      </AppText>
      {children}
    </View>
  )
}

function ViewportActions({ viewportControl, coveredRange, lineViewport }) {
  const { t } = useTranslation('plots')
  const { isShowing, isShowingAll, showRange } = viewportControl
  const fitAction = getFitAction(viewportControl, coveredRange)
  const isFitUseful = !(isShowingAll && isShowing([coveredRange.minMHz, coveredRange.maxMHz]))
  return (
    <>
      {lineViewport && !isShowing(lineViewport) && (
        <TextAction label={t('showLine')} onPress={() => showRange(lineViewport)} />
      )}
      {isFitUseful && <TextAction label={t(fitAction.labelKey)} onPress={fitAction.onPress} />}
    </>
  )
}

/** The row of `waterfallView` at `timeMs` as `{ spectrumView, timeMs, isGap }`, or null. */
function useSelectedRow(waterfallView, timeMs) {
  return useMemo(() => {
    if (!waterfallView || timeMs === null) return null
    const row = getRowSpectrum(waterfallView, timeMs)
    const isGap = row.spectrum.every(({ powerDb }) => powerDb.every(Number.isNaN))
    return { spectrumView: createSpectrumView(row.spectrum), timeMs: row.timeMs, isGap }
  }, [waterfallView, timeMs])
}

function getHint(t, { view, selectedRow, isVelocityHidden, isReferenced }) {
  if (view === 'waterfall' && !selectedRow) return t('stored.timeHint')
  if (selectedRow?.isGap) return t('stored.gapHint')
  if (isVelocityHidden) return t('stored.velocityVaries')
  return t(isReferenced ? 'stored.referenced' : 'stored.touchHint')
}

/** Peak hold, Average, or Waterfall under the spectrum of the time that was touched. */
export function StoredSpectrumPlot({ source, view, lineViewport, ...panelProps }) {
  const { session, candidates, viewportControl } = panelProps
  const { t } = useTranslation('plots')
  const masks = useLibraryStore((state) => state.masks)
  const waterfallHeight = WATERFALL_HEIGHTS[useIsLandscape() ? 'landscape' : 'portrait']
  const smoothing = useSmoothing()
  const [cursorMHz, setCursorMHz] = useState(null)
  const [touchedTimeMs, setTouchedTimeMs] = useState(null)

  const hasWaterfall = view === 'waterfall'
  const sessionView = view === 'peakHold' ? view : 'average'
  const sessionSpectrumView = useSpectrumView({
    source,
    view: sessionView,
    smoothingBinCount: smoothing.binCount,
  })
  const waterfallView = useWaterfallView({
    waterfall: hasWaterfall ? source.getWaterfall('session') : null,
    reference: source.getReference(),
    session,
    masks,
  })
  const selectedRow = useSelectedRow(waterfallView, touchedTimeMs)
  const selectedTimeMs = selectedRow?.timeMs ?? null
  const spectrumView = selectedRow?.spectrumView ?? sessionSpectrumView

  const sessionCorrection = useSessionLsrCorrection(session)
  const lsrCorrectionKmPerS = useLsrCorrectionAt(session, selectedTimeMs) ?? sessionCorrection

  function moveCursor({ frequencyMHz, timeMs }) {
    smoothing.closeBar()
    if (timeMs === null) setCursorMHz(frequencyMHz)
    else setTouchedTimeMs(timeMs)
  }

  function getCaptionProps() {
    if (selectedRow) {
      return {
        caption: t('values.time', { value: formatTimeWithSeconds(selectedTimeMs) }),
        action: t('views.average'),
        onAction: () => setTouchedTimeMs(null),
      }
    }
    if (sessionView !== 'average') return {}
    return {
      caption: formatIntegrationTime(t, source),
      action: getSmoothingLabel(t, spectrumView),
      onAction: smoothing.toggleBar,
    }
  }

  function renderBar() {
    if (smoothing.isBarOpen && sessionView === 'average') {
      return <SmoothingBar spectrumView={spectrumView} smoothing={smoothing} />
    }
    if (cursorMHz !== null) {
      return (
        <FrequencyCursorBar
          cursorMHz={cursorMHz}
          spectrumView={spectrumView}
          lsrCorrectionKmPerS={lsrCorrectionKmPerS}
          onClose={() => setCursorMHz(null)}
        />
      )
    }
    const isVelocityHidden =
      lsrCorrectionKmPerS === null && isZoomedToHydrogenLine(viewportControl.viewport)
    const { isReferenced } = spectrumView
    return (
      <HintBar hint={getHint(t, { view, selectedRow, isVelocityHidden, isReferenced })}>
        <ViewportActions
          viewportControl={viewportControl}
          coveredRange={source.getCoveredRange()}
          lineViewport={lineViewport}
        />
      </HintBar>
    )
  }

  const heightFraction = isBurstSession(session)
    ? BURST_WATERFALL_FRACTION
    : LINE_WATERFALL_FRACTION
  return (
    <>
      <PlotFrame style={hasWaterfall ? { height: waterfallHeight } : PLOT_STYLE}>
        {(size) => (
          <SpectrumPanel
            {...panelProps}
            {...getCaptionProps()}
            size={size}
            // Candidates were measured on the whole session, not on one row.
            candidates={selectedRow ? [] : candidates}
            masks={masks}
            view={selectedRow ? 'waterfall' : sessionView}
            spectrumView={spectrumView}
            waterfall={{ view: waterfallView, heightFraction, selectedTimeMs }}
            lsrCorrectionKmPerS={lsrCorrectionKmPerS}
            cursorMHz={cursorMHz}
            onTouch={moveCursor}
          />
        )}
      </PlotFrame>
      {selectedRow && (
        <AppText variant="small" isTabular className="pt-1 text-center">
          {formatPointing(t, getSessionPosition(session, selectedTimeMs))}
        </AppText>
      )}
      {renderBar()}
    </>
  )
}

export function StoredPowerPlot({ session, events, source }) {
  const { t } = useTranslation('plots')
  const [cursorMs, setCursorMs] = useState(null)
  const series = source.getPowerSeries()
  return (
    <>
      <PlotFrame style={PLOT_STYLE}>
        {(size) => (
          <PowerPanel
            size={size}
            session={session}
            events={events}
            series={series}
            cursorMs={cursorMs}
            onCursorChange={setCursorMs}
          />
        )}
      </PlotFrame>
      {cursorMs === null ? (
        <HintBar hint={t('stored.touchHint')} />
      ) : (
        <TimeCursorBar
          cursorMs={cursorMs}
          series={series}
          session={session}
          onClose={() => setCursorMs(null)}
        />
      )}
    </>
  )
}
