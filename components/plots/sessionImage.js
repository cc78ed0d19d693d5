// A session's average and waterfall as a captioned PNG, drawn by the functions that draw Live.
// It is for other people's screens, so it never uses the night vision palette.

import { ImageFormat, Skia } from '@shopify/react-native-skia'

import { isBurstSession } from '../../domain/spectrum/burstEvents.js'
import {
  getRightAscensionRange,
  isDriftScan,
} from '../../domain/spectrum/display/rightAscensionTicks.js'
import {
  getColumnCount,
  getSpreadMHz,
  readSpectrumView,
} from '../../domain/spectrum/display/spectrumView.js'
import { fitDbRange } from '../../domain/spectrum/display/dbRange.js'
import {
  computeSpectrumTrace,
  measureSpectrumTrace,
} from '../../domain/spectrum/display/traceColumns.js'
import {
  getSignalViewport,
  isZoomedToHydrogenLine,
} from '../../domain/spectrum/display/viewport.js'
import {
  createWaterfallView,
  reduceReferenceToColumns,
} from '../../domain/spectrum/display/waterfallView.js'
import { themes } from '../theme.js'
import { canDrawText, drawText, measureText } from './shapes.js'
import { computeSignalLayout } from './signalLayout.js'
import { drawSpectrumPlot } from './spectrumPlot.js'
import { createThemeColorTable, createWaterfallImage } from './waterfallImage.js'
import { drawWaterfallPlot, getWaterfallTimeRange } from './waterfallPlot.js'

const IMAGE_SIZE = { width: 640, height: 512 }
const PIXELS_PER_POINT = 2.5
const MARGIN = 24
const PLOT_BOX = { x: 12, y: 76, width: IMAGE_SIZE.width - 12 - MARGIN, height: 388 }
const FOOTER_Y = 488
const TITLE_SCALE = 1.9

function drawTitle(painter, title) {
  const text = [...title].filter((character) => canDrawText(painter, character)).join('')
  const maxWidth = IMAGE_SIZE.width - 2 * MARGIN
  const scale = Math.min(TITLE_SCALE, maxWidth / measureText(painter, text, 'semibold'))
  painter.canvas.save()
  painter.canvas.translate(MARGIN, 32)
  painter.canvas.scale(scale, scale)
  drawText(painter, { text, x: 0, y: 0, weight: 'semibold', color: painter.colors.primary })
  painter.canvas.restore()
}

function drawCaption(painter, { caption, t }) {
  const { amber, accent } = painter.colors
  drawTitle(painter, caption.title)
  drawText(painter, { text: caption.subtitle, x: MARGIN, y: 55 })
  drawText(painter, { text: caption.footer, x: MARGIN, y: FOOTER_Y, color: amber })
  drawText(painter, {
    text: t('image.signature'),
    x: IMAGE_SIZE.width - MARGIN,
    y: FOOTER_Y,
    align: 'right',
    weight: 'semibold',
    color: accent,
  })
}

function drawAverage(painter, { source, caption, ...options }) {
  const { area, viewport, masks, lsrCorrectionKmPerS, t } = options
  const reference = source.getReference()
  const view = readSpectrumView(source, 'average', { reference, smoothingBinCount: null })
  const trace = computeSpectrumTrace(view.spectrum, viewport, getColumnCount(view, area.width))
  const { extent } = measureSpectrumTrace(trace, viewport, masks, getSpreadMHz(view))
  drawSpectrumPlot(painter, { ...options, trace, dbRange: fitDbRange(extent), cursorMHz: null })

  drawText(painter, { text: caption.plotTitle, x: area.x, y: 8 })
  if (lsrCorrectionKmPerS !== null) {
    drawText(painter, {
      text: t('velocityAxis'),
      x: area.x + area.width / 2,
      y: 8,
      align: 'center',
    })
  }
  if (view.isReferenced) {
    drawText(painter, {
      text: t('stored.referenced'),
      x: area.x + area.width,
      y: 8,
      align: 'right',
    })
  }
}

function drawWaterfall(painter, { source, session, ...options }) {
  const { area, viewport, masks } = options
  const sourceWaterfall = source.getWaterfall('session')
  const reference = source.getReference()
  const view = createWaterfallView(sourceWaterfall, {
    presetKind: session.presetKind,
    lineSearchStatus: session.lineSearchStatus,
    masks,
    referenceDb: reference && reduceReferenceToColumns(reference, sourceWaterfall.columnEdgesMHz),
  })
  const colorTable = createThemeColorTable(themes.standard)
  const image = createWaterfallImage({ ...view, colorTable, viewport, width: area.width })
  const timeRange = getWaterfallTimeRange(view.waterfall)
  const raRangeDeg = isDriftScan(session) ? getRightAscensionRange(session, timeRange) : null
  drawWaterfallPlot(painter, {
    ...options,
    image,
    waterfall: view.waterfall,
    timeRange,
    raRangeDeg,
  })
  image.dispose()
}

function drawPlots(painter, content) {
  const { session, source, candidates } = content
  const viewport = getSignalViewport(candidates, source.getCoveredRange())
  const lsrCorrectionKmPerS = isZoomedToHydrogenLine(viewport) ? content.lsrCorrectionKmPerS : null
  const waterfallFraction = isBurstSession(session) ? 0.68 : 0.36
  const { plotArea, waterfallArea } = computeSignalLayout(PLOT_BOX, {
    waterfallFraction: source.getWaterfall('session') ? waterfallFraction : 0,
    hasTopAxis: lsrCorrectionKmPerS !== null,
    hasRightAxis: isDriftScan(session),
  })
  painter.canvas.translate(PLOT_BOX.x, PLOT_BOX.y)
  drawAverage(painter, { ...content, area: plotArea, viewport, lsrCorrectionKmPerS })
  if (waterfallArea) drawWaterfall(painter, { ...content, area: waterfallArea, viewport })
}

/**
 * The PNG's bytes. `content` is `{ session, source, candidates, events, masks, lsrCorrectionKmPerS,
 * caption: { title, subtitle, plotTitle, footer }, t }`.
 */
export function renderSessionImage({ fonts, ...content }) {
  const { colors } = themes.standard
  const surface = Skia.Surface.Make(
    IMAGE_SIZE.width * PIXELS_PER_POINT,
    IMAGE_SIZE.height * PIXELS_PER_POINT
  )
  const painter = { canvas: surface.getCanvas(), colors, fonts }
  painter.canvas.clear(Skia.Color(colors.background))
  painter.canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT)
  drawCaption(painter, content)
  drawPlots(painter, content)

  const image = surface.makeImageSnapshot()
  const bytes = image.encodeToBytes(ImageFormat.PNG)
  image.dispose()
  surface.dispose()
  return bytes
}
