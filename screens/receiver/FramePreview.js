import { max, min } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { AXIS_ROW_HEIGHT, drawGrid, drawXAxis, drawYAxis } from '../../components/plots/axes.js'
import { PlotCanvas } from '../../components/plots/PlotCanvas.js'
import { drawTrace } from '../../components/plots/trace.js'
import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'
import { createNumberTicks } from '../../domain/spectrum/display/ticks.js'
import { computePixelColumns } from '../../domain/spectrum/pixelColumns.js'

const PLOT_STYLE = { height: 132 }
const Y_AXIS_WIDTH = 36
const MARGIN_DB = 1

/** One frame over its own frequency range. */
export function FramePreview({ frame }) {
  const { t } = useTranslation('receiver')
  const minMHz = frame.startMHz - frame.stepMHz / 2
  const maxMHz = minMHz + frame.stepMHz * frame.powerDb.length

  const draw = useCallback(
    (painter, { width, height }) => {
      const columnCount = Math.floor(width - Y_AXIS_WIDTH)
      const area = {
        x: Y_AXIS_WIDTH,
        y: 6,
        width: columnCount,
        height: height - 6 - AXIS_ROW_HEIGHT,
      }
      const { maxDb } = computePixelColumns([frame], { minMHz, maxMHz }, columnCount)
      const xScale = scaleLinear([minMHz, maxMHz], [area.x, area.x + area.width])
      const yScale = scaleLinear(
        [min(maxDb) - MARGIN_DB, max(maxDb) + MARGIN_DB],
        [area.y + area.height, area.y]
      )
      const xTicks = createNumberTicks(xScale, 80)
      const yTicks = createNumberTicks(yScale, 36)
      drawGrid(painter, { area, xTicks, yTicks })
      drawXAxis(painter, { area, ticks: xTicks, unit: t('stream.megahertz') })
      drawYAxis(painter, { area, ticks: yTicks })
      drawTrace(painter, {
        area,
        xs: maxDb.map((_, index) => area.x + index),
        ys: maxDb.map((powerDb) => yScale(powerDb)),
      })
    },
    [frame, minMHz, maxMHz, t]
  )

  const summary = t('stream.plotSummary', { range: formatFrequencyRange({ minMHz, maxMHz }, 1) })
  return <PlotCanvas draw={draw} summary={summary} style={PLOT_STYLE} />
}
