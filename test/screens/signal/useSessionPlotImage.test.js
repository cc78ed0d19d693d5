import { readFileSync } from 'node:fs'

import { Skia } from '@shopify/react-native-skia'
import { renderHook } from '@testing-library/react-native'

import { PLOT_FONT_SIZE, usePlotFonts } from '../../../components/plots/usePlotFonts.js'
import { StoresContext } from '../../../hooks/useStores.js'
import { useSessionPlotImage } from '../../../screens/signal/useSessionPlotImage.js'
import { moveDriftScan, NEARBY_SITES } from '../../fixtures/nearbySites.js'
import { recordDriftScan } from '../../fixtures/plotSessions.js'
import { renderApp } from '../../support/renderApp.js'
import '../../support/skiaGradients.js'

// The font of Skia's Jest mock has no glyphs, so it would leave the caption out of the image.
jest.mock('../../../components/plots/usePlotFonts.js')

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'

const driftRecording = recordDriftScan()

beforeEach(() => {
  const fontData = Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH)))
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), PLOT_FONT_SIZE)
  usePlotFonts.mockReturnValue({ regular: font, semibold: font })
})

async function areDriftImagesEqual(sites) {
  const { stores } = await renderApp()
  const wrapper = ({ children }) => <StoresContext value={stores}>{children}</StoresContext>
  const { result } = await renderHook(useSessionPlotImage, { wrapper })
  const [firstBytes, secondBytes] = sites.map((site) =>
    result.current({ ...driftRecording, session: moveDriftScan(driftRecording.session, site) })
  )
  return Buffer.compare(firstBytes, secondBytes) === 0
}

test('the image of a drift scan is the same for two sites that round to the same 0.1°', async () => {
  expect(await areDriftImagesEqual(NEARBY_SITES)).toBe(true)
})

test('the image of a drift scan differs for sites that are 0.1° apart', async () => {
  const [site] = NEARBY_SITES
  expect(await areDriftImagesEqual([site, { ...site, latDeg: site.latDeg + 0.1 }])).toBe(false)
})
