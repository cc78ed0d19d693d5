import { max } from 'd3-array'
import { memo, useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { PlotGestures } from '../../components/plots/PlotGestures.js'
import { PlotPicture } from '../../components/plots/PlotPicture.js'
import { drawPowerPlot } from '../../components/plots/powerPlot.js'
import { computeSignalLayout } from '../../components/plots/signalLayout.js'
import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { findPowerLevel } from '../../domain/spectrum/display/cursor.js'
import { isDriftScan } from '../../domain/spectrum/display/rightAscensionTicks.js'
import { computePowerTrace, measureTrace } from '../../domain/spectrum/display/traceColumns.js'
import { getViewportValue } from '../../domain/spectrum/display/viewport.js'
import { PlotCaption } from './PlotCaption.js'
import { PlotRegion } from './PlotRegion.js'
import { summarizePower } from './summaries.js'
import { useRightAscensionRange } from './useRightAscensionRange.js'
import { useDbRange } from './useSignalViews.js'
import { useStableCallback } from './useStableCallback.js'
import { useViewport } from './useViewport.js'

const MIN_VIEWPORT_MS = 20_000

/** The time axis holds the session's start, the whole series and every event. */
function getTimeBounds({ session, series, events }) {
  const startMs = Math.min(Date.parse(session.startUT), series?.startMs ?? Infinity)
  const seriesEndMs = series && series.startMs + series.powerDb.length * series.stepMs
  const eventTimesMs = events.map(({ ut }) => Date.parse(ut))
  return { min: startMs, max: max([startMs + MS_PER_MINUTE, seriesEndMs, ...eventTimesMs]) }
}

/** Power against time. `series` is the same object until it changes, and may be null. */
export const PowerPanel = memo(function PowerPanel(props) {
  const { size, session, events, series, cursorMs, onCursorChange } = props
  const { t } = useTranslation('plots')
  const bounds = getTimeBounds(props)
  const { viewport, isShowingAll, zoomBy, panBy, showAll } = useViewport({
    ...bounds,
    minWidth: MIN_VIEWPORT_MS,
  })

  const hasTopAxis = isDriftScan(session)
  const area = useMemo(() => computeSignalLayout(size, { hasTopAxis }).plotArea, [size, hasTopAxis])
  const trace = useMemo(
    () => series && computePowerTrace(series, viewport, Math.round(area.width)),
    [series, viewport, area.width]
  )
  const extent = trace && measureTrace(trace, viewport)?.extent
  const dbRange = useDbRange(extent, bounds.max, isShowingAll || viewport.join())
  const raRangeDeg = useRightAscensionRange(session, viewport)

  const { pauses } = session
  const cursorDb = series && cursorMs !== null ? findPowerLevel(series, cursorMs) : NaN
  const draw = useCallback(
    (painter) => {
      const marks = { events, pauses, cursorMs, cursorDb }
      drawPowerPlot(painter, { area, viewport, trace, dbRange, raRangeDeg, t, ...marks })
    },
    [area, viewport, trace, dbRange, raRangeDeg, t, events, pauses, cursorMs, cursorDb]
  )
  const handleTouch = useStableCallback(({ fraction }) =>
    onCursorChange(getViewportValue(viewport, fraction))
  )

  return (
    <>
      <PlotPicture draw={draw} size={size} />
      <PlotRegion
        area={area}
        summary={summarizePower(t, { trace, extent, timeRange: viewport, raRangeDeg, events })}
      />
      {trace && <PlotGestures area={area} onTouch={handleTouch} onPan={panBy} onZoom={zoomBy} />}
      <PlotCaption
        caption={trace ? t('powerCaption') : null}
        action={isShowingAll ? null : t('wholeSession')}
        onAction={showAll}
      />
    </>
  )
})
