import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PlotGestures } from '../../components/plots/PlotGestures.js'
import { PlotPicture } from '../../components/plots/PlotPicture.js'
import { useLayoutSize } from '../../components/plots/useLayoutSize.js'
import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { getComparisonWindow } from '../../domain/solar/intervals.js'
import { drawTimeline } from './drawTimeline.js'
import { formatTimelineSummary } from './formatTimelineText.js'
import { computeTimelineAreas } from './timelineLayout.js'

/** Draws `timeline`. A tap or a sideways drag calls `onCursorChange` with a whole minute. */
export function TimelinePlot({ timeline, onCursorChange, style }) {
  const { t } = useTranslation('solar')
  const [size, onLayout] = useLayoutSize()

  function moveCursor({ fraction }) {
    const { fromMs, toMs } = getComparisonWindow(timeline.journalEntry.session)
    const timeMs = fromMs + fraction * (toMs - fromMs)
    onCursorChange(Math.round(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE)
  }

  const draw = useCallback(
    (painter, canvasSize) => {
      const labels = {
        unit: t('plot.unit'),
        lanes: t('plot.lanes', { returnObjects: true }),
        interference: t('plots:interferencePin'),
      }
      drawTimeline(painter, canvasSize, { ...timeline, labels })
    },
    [t, timeline]
  )

  return (
    <View
      accessible
      role="img"
      aria-label={formatTimelineSummary(t, timeline)}
      style={style}
      onLayout={onLayout}
    >
      {size && (
        <>
          <PlotPicture draw={draw} size={size} />
          <PlotGestures area={computeTimelineAreas(size).whole} onTouch={moveCursor} />
        </>
      )}
    </View>
  )
}
