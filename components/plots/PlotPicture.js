// Plots are recorded into one Skia picture by plain drawing functions. Against a tree of Skia
// elements, a frame needs no reconciliation, every path is freed as soon as it is recorded, and
// the same functions draw the shared PNG.

import { Skia, SkiaPictureView } from '@shopify/react-native-skia'
import { useMemo } from 'react'

import { useTheme } from '../ThemeProvider.js'
import { useDisposeReplaced } from './useDisposeReplaced.js'
import { usePlotFonts } from './usePlotFonts.js'

function recordPicture(draw, { size, colors, fonts }) {
  const recorder = Skia.PictureRecorder()
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...size })
  draw({ canvas, colors, fonts }, size)
  const picture = recorder.finishRecordingAsPicture()
  recorder.dispose()
  return picture
}

/**
 * Shows what `draw(painter, size)` draws, and draws again when `draw`, `size` or the theme changes.
 * The painter, `{ canvas, colors, fonts }`, is the first parameter of every drawing function.
 */
export function PlotPicture({ draw, size }) {
  const { colors } = useTheme()
  const fonts = usePlotFonts()
  const picture = useMemo(
    () => fonts && recordPicture(draw, { size, colors, fonts }),
    [draw, size, colors, fonts]
  )
  useDisposeReplaced(picture)

  if (!picture) return null
  return (
    <SkiaPictureView
      testID="plot-picture"
      picture={picture}
      pointerEvents="none"
      style={{ position: 'absolute', ...size }}
    />
  )
}
