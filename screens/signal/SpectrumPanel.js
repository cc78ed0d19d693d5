import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { PlotGestures } from '../../components/plots/PlotGestures.js'
import { PlotPicture } from '../../components/plots/PlotPicture.js'
import { computeSignalLayout, createYScale } from '../../components/plots/signalLayout.js'
import { drawSpectrumPlot } from '../../components/plots/spectrumPlot.js'
import { drawWaterfallPlot } from '../../components/plots/waterfallPlot.js'
import { findBin, snapToPeak } from '../../domain/spectrum/display/cursor.js'
import { isDriftScan } from '../../domain/spectrum/display/rightAscensionTicks.js'
import { getColumnCount, getSpreadMHz } from '../../domain/spectrum/display/spectrumView.js'
import {
  computeSpectrumTrace,
  measureSpectrumTrace,
} from '../../domain/spectrum/display/traceColumns.js'
import { getViewportValue, isZoomedToHydrogenLine } from '../../domain/spectrum/display/viewport.js'
import { PlotCaption } from './PlotCaption.js'
import { PlotRegion } from './PlotRegion.js'
import { summarizeSpectrum, summarizeWaterfall } from './summaries.js'
import { useDbRange } from './useSignalViews.js'
import { useStableCallback } from './useStableCallback.js'
import { useWaterfallLayer } from './useWaterfallLayer.js'

const SNAP_RADIUS = 8

function useSpectrumTrace({ spectrumView, view, viewport, area, masks, timeMs }) {
  const { trace, extent, peakIndex } = useMemo(() => {
    if (!spectrumView) return { trace: null }
    const columnCount = getColumnCount(spectrumView, area.width)
    const columns = computeSpectrumTrace(spectrumView.spectrum, viewport, columnCount)
    return {
      trace: columns,
      ...measureSpectrumTrace(columns, viewport, masks, getSpreadMHz(spectrumView)),
    }
  }, [spectrumView, viewport, area.width, masks])

  const { isReferenced, smoothingBinCount } = spectrumView ?? {}
  const resetKey = [view, viewport, isReferenced, smoothingBinCount, masks.length].join()
  return { trace, peakIndex, dbRange: useDbRange(extent, timeMs, resetKey) }
}

/**
 * A spectrum over an optional waterfall, on one frequency axis.
 *
 * `waterfall` is null or `{ view, heightFraction, isCurrent?, minDurationMs?, selectedTimeMs? }`.
 * `onTouch({ frequencyMHz, timeMs })` has a time only for a touch on the waterfall.
 */
export function SpectrumPanel(props) {
  const { size, session, events, candidates, masks, view, spectrumView, timeMs = 0 } = props
  const { waterfall, viewportControl, cursorMHz, onTouch, caption, action, onAction } = props
  const { viewport, zoomBy, panBy } = viewportControl
  const { t } = useTranslation('plots')

  const lsrCorrectionKmPerS = isZoomedToHydrogenLine(viewport) ? props.lsrCorrectionKmPerS : null
  const hasTopAxis = lsrCorrectionKmPerS !== null
  const hasCaption = hasTopAxis || Boolean(caption)
  const waterfallView = waterfall?.view ?? null
  const waterfallFraction = waterfallView ? waterfall.heightFraction : 0
  const hasRightAxis = waterfallView !== null && isDriftScan(session)
  const { plotArea, waterfallArea, touchArea } = useMemo(
    () => computeSignalLayout(size, { waterfallFraction, hasCaption, hasTopAxis, hasRightAxis }),
    [size, waterfallFraction, hasCaption, hasTopAxis, hasRightAxis]
  )

  const { isCurrent, minDurationMs, selectedTimeMs } = waterfall ?? {}
  const { trace, peakIndex, dbRange } = useSpectrumTrace({
    spectrumView,
    view: `${view}${selectedTimeMs}`,
    viewport,
    area: plotArea,
    masks,
    timeMs,
  })
  const waterfallLayer = useWaterfallLayer({
    waterfallView,
    session,
    events,
    area: waterfallArea,
    viewport,
    minDurationMs,
  })

  const cursorBin = spectrumView && cursorMHz !== null && findBin(spectrumView.spectrum, cursorMHz)
  const cursorDb = cursorBin ? cursorBin.levelDb : NaN
  const draw = useCallback(
    (painter) => {
      const shared = { viewport, masks, cursorMHz, t }
      const spectrum = { area: plotArea, trace, dbRange, candidates, cursorDb, lsrCorrectionKmPerS }
      drawSpectrumPlot(painter, { ...shared, ...spectrum })
      if (!waterfallLayer) return
      drawWaterfallPlot(painter, {
        ...shared,
        ...waterfallLayer,
        isCurrent,
        selectedTimeMs,
      })
    },
    [
      viewport,
      masks,
      cursorMHz,
      t,
      plotArea,
      trace,
      dbRange,
      candidates,
      cursorDb,
      lsrCorrectionKmPerS,
      waterfallLayer,
      isCurrent,
      selectedTimeMs,
    ]
  )

  const handleTouch = useStableCallback(({ y, fraction }) => {
    const touchedMHz = getViewportValue(viewport, fraction)
    const radiusMHz = (SNAP_RADIUS / plotArea.width) * (viewport[1] - viewport[0])
    const isOnWaterfall = waterfallLayer !== null && y >= waterfallArea.y
    onTouch({
      frequencyMHz: snapToPeak(spectrumView?.spectrum ?? [], touchedMHz, radiusMHz),
      timeMs: isOnWaterfall
        ? createYScale(waterfallLayer.timeRange, waterfallArea).invert(y)
        : null,
    })
  })

  const spectrumSummary = summarizeSpectrum(t, {
    name: t(`views.${view}`),
    viewport,
    trace,
    peakIndex: view === 'live' ? null : (peakIndex ?? null),
    lsrCorrectionKmPerS,
  })
  const waterfallSummary = useMemo(
    () => waterfallLayer && summarizeWaterfall(t, waterfallLayer),
    [t, waterfallLayer]
  )

  return (
    <>
      <PlotPicture draw={draw} size={size} />
      <PlotRegion area={plotArea} summary={spectrumSummary} />
      {waterfallLayer && <PlotRegion area={waterfallArea} summary={waterfallSummary} />}
      {(trace || waterfallLayer) && (
        <PlotGestures area={touchArea} onTouch={handleTouch} onPan={panBy} onZoom={zoomBy} />
      )}
      <PlotCaption
        caption={caption}
        axisTitle={hasTopAxis ? t('velocityAxis') : null}
        action={action}
        onAction={onAction}
      />
    </>
  )
}
