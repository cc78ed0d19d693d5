import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'

import { PlotCanvas } from '../../components/plots/PlotCanvas.js'
import { useLayoutSize } from '../../components/plots/useLayoutSize.js'
import { MS_PER_MINUTE } from '../../domain/journal/formatTime.js'
import { getComparisonWindow } from '../../domain/solar/intervals.js'
import { drawTimeline } from './drawTimeline.js'
import { formatTimelineSummary } from './formatTimelineText.js'
import { createTimeScale } from './timelineLayout.js'

const FILL_STYLE = { flex: 1 }

/** Draws `timeline`. A tap or a sideways drag calls `onCursorChange` with a whole minute. */
export function TimelinePlot({ timeline, onCursorChange, style }) {
  const { t } = useTranslation('solar')
  const [size, onLayout] = useLayoutSize()

  function moveCursor({ x }) {
    if (!size) return
    const timeScale = createTimeScale(
      getComparisonWindow(timeline.journalEntry.session),
      size.width
    )
    onCursorChange(Math.round(timeScale.invert(x) / MS_PER_MINUTE) * MS_PER_MINUTE)
  }
  // A drag that starts vertically fails the pan, which leaves it to the scroll view.
  const pan = usePanGesture({
    activeOffsetX: [-8, 8],
    failOffsetY: [-10, 10],
    runOnJS: true,
    onActivate: moveCursor,
    onUpdate: moveCursor,
  })
  const tap = useTapGesture({
    testID: 'timeline-tap',
    maxDistance: 10,
    runOnJS: true,
    onActivate: moveCursor,
  })
  const gesture = useCompetingGestures(pan, tap)

  const draw = useCallback(
    (painter, canvasSize) => {
      const labels = { unit: t('plot.unit'), lanes: t('plot.lanes', { returnObjects: true }) }
      drawTimeline(painter, canvasSize, { ...timeline, labels })
    },
    [t, timeline]
  )

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style} onLayout={onLayout}>
        <PlotCanvas draw={draw} summary={formatTimelineSummary(t, timeline)} style={FILL_STYLE} />
      </View>
    </GestureDetector>
  )
}
