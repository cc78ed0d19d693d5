import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'

import { createColorTable, VIRIDIS_COLORS } from '../../domain/spectrum/display/colorMap.js'
import { computeWaterfallPixels } from '../../domain/spectrum/display/waterfallPixels.js'

export function createThemeColorTable({ name, colors }) {
  if (name !== 'night') return createColorTable(VIRIDIS_COLORS)
  return createColorTable([colors.card, colors.outline, colors.accent, colors.trace])
}

/** The image for computeWaterfallPixels(options). The caller disposes of it. */
export function createWaterfallImage(options) {
  const { width, waterfall } = options
  const data = Skia.Data.fromBytes(new Uint8Array(computeWaterfallPixels(options).buffer))
  const image = Skia.Image.MakeImage(
    {
      width,
      height: waterfall.rowCount,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    },
    data,
    4 * width
  )
  data.dispose()
  return image
}
