import { useMemo } from 'react'

import { useDisposeReplaced } from '../../components/plots/useDisposeReplaced.js'
import {
  createThemeColorTable,
  createWaterfallImage,
} from '../../components/plots/waterfallImage.js'
import { getWaterfallTimeRange } from '../../components/plots/waterfallPlot.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { useRightAscensionRange } from './useRightAscensionRange.js'

/**
 * The options of drawWaterfallPlot that change only with the rows, events, viewport or theme, or
 * null without a `waterfallView`.
 */
export function useWaterfallLayer(options) {
  const { waterfallView, session, events, area, viewport, minDurationMs } = options
  const theme = useTheme()
  const colorTable = useMemo(() => createThemeColorTable(theme), [theme])
  const width = area && Math.round(area.width)
  const image = useMemo(
    () =>
      waterfallView && width
        ? createWaterfallImage({ ...waterfallView, colorTable, viewport, width })
        : null,
    [waterfallView, colorTable, viewport, width]
  )
  useDisposeReplaced(image)

  const waterfall = waterfallView?.waterfall
  const timeRange = useMemo(
    () => waterfall && getWaterfallTimeRange(waterfall, minDurationMs),
    [waterfall, minDurationMs]
  )
  const raRangeDeg = useRightAscensionRange(session, timeRange)
  return useMemo(() => {
    if (!image) return null
    // A long session has hundreds of events, most of them older than the oldest row.
    const recentEvents = events.filter(({ ut, endUT = ut }) => Date.parse(endUT) >= timeRange[0])
    return { area, image, waterfall, timeRange, raRangeDeg, events: recentEvents }
  }, [area, image, waterfall, timeRange, raRangeDeg, events])
}
