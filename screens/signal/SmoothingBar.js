import Slider from '@react-native-community/slider'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { useTheme } from '../../components/ThemeProvider.js'
import { formatBandwidth } from './formatSignal.js'
import { PlotBar } from './PlotBar.js'

const SLIDER_STYLE = { flex: 1, height: 46, marginLeft: 8 }

/** The label of the button that opens the bar. */
export function getSmoothingLabel(t, { smoothingBinCount, stepMHz }) {
  if (smoothingBinCount === 1) return t('smoothing.buttonOff')
  return t('smoothing.button', { width: formatBandwidth(t, smoothingBinCount * stepMHz) })
}

export const SmoothingBar = memo(function SmoothingBar({ spectrumView, smoothing }) {
  const { smoothingBinCount: binCount, smoothingBinCounts, stepMHz } = spectrumView
  const { t } = useTranslation('plots')
  const { colors } = useTheme()
  const width = binCount === 1 ? t('smoothing.off') : formatBandwidth(t, binCount * stepMHz)
  return (
    <PlotBar
      title={t('smoothing.title')}
      detail={width}
      closeLabel={t('smoothing.close')}
      onClose={smoothing.closeBar}
    >
      <Slider
        aria-label={t('smoothing.title')}
        aria-valuetext={width}
        style={SLIDER_STYLE}
        minimumValue={0}
        maximumValue={smoothingBinCounts.length - 1}
        step={1}
        tapToSeek
        value={smoothingBinCounts.indexOf(binCount)}
        onValueChange={(index) => smoothing.setBinCount(smoothingBinCounts[Math.round(index)])}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
      />
    </PlotBar>
  )
})
