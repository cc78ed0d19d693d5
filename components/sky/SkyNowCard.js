import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { formatDegrees, formatSiderealTime } from '../../domain/sky/coordinates.js'
import { computeLocalSiderealTimeHours } from '../../domain/sky/ephemeris.js'
import { computeSkyNow } from '../../domain/sky/skyNow.js'
import { useLibraryStore, useSettingsStore } from '../../hooks/useStores.js'
import { AppText } from '../AppText.js'
import { Card } from '../Card.js'
import { PlotCanvas } from '../plots/PlotCanvas.js'
import { useTheme } from '../ThemeProvider.js'
import { describeTrend } from './describeVisibility.js'
import { drawSkyNow, SERIES_STYLES } from './drawSkyNow.js'
import { useDeferredTime } from './useDeferredTime.js'

const PLOT_STYLE = { height: 100 }

function getSeriesName(t, { id, subject }) {
  return id === 'target' ? subject.name : t(`bodies.${id}`)
}

const useIsMonochrome = () => useTheme().name === 'night'

function LegendSwatch({ seriesId }) {
  const { color, legendDashCount } = SERIES_STYLES[seriesId]
  const style = { backgroundColor: useTheme().colors[color] }
  const isMonochrome = useIsMonochrome()
  if (!isMonochrome) return <View className="h-2 w-2 rounded-full" style={style} />
  return (
    <View className="w-3.5 flex-row gap-[3px]">
      {Array.from({ length: legendDashCount }, (_, index) => (
        <View key={index} className="h-0.5 flex-1" style={style} />
      ))}
    </View>
  )
}

function LegendItem({ series }) {
  const { t } = useTranslation('sky')
  const { id, visibility } = series
  const isBeforeSunrise = id === 'sun' && !visibility.isUp && visibility.riseMs !== null
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <LegendSwatch seriesId={id} />
      <AppText variant="caption" color="secondary" numberOfLines={1} className="shrink">
        {getSeriesName(t, series)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {isBeforeSunrise ? describeTrend(t, visibility) : formatDegrees(visibility.altitudeDeg)}
      </AppText>
    </View>
  )
}

function AltitudePlot({ site, timeMs }) {
  const { t } = useTranslation('sky')
  const targets = useLibraryStore((state) => state.targets)
  const skyNow = useMemo(() => computeSkyNow(targets, site, timeMs), [targets, site, timeMs])
  const isMonochrome = useIsMonochrome()
  const draw = useCallback(
    (painter, size) =>
      drawSkyNow(painter, size, {
        skyNow,
        isMonochrome,
        labels: { now: t('skyNow.now'), unit: t('skyNow.unit') },
      }),
    [skyNow, isMonochrome, t]
  )
  const sentences = skyNow.series.map((series) =>
    t('skyNow.seriesSummary', {
      name: getSeriesName(t, series),
      elevation: formatDegrees(series.visibility.altitudeDeg),
      trend: describeTrend(t, series.visibility),
    })
  )

  return (
    <>
      <PlotCanvas
        draw={draw}
        summary={[t('skyNow.summary'), ...sentences].join(' ')}
        style={PLOT_STYLE}
      />
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-1.5 gap-y-1">
        {skyNow.series.map((series) => (
          <LegendItem key={series.id} series={series} />
        ))}
      </View>
    </>
  )
}

/** Altitude curves of the highest saved target, the Sun and Jupiter. Nothing without a site. */
export function SkyNowCard() {
  const { t } = useTranslation('sky')
  const site = useSettingsStore((state) => state.settings.site)
  const timeMs = useDeferredTime()
  if (!site) return null

  const siderealTime =
    timeMs !== null && formatSiderealTime(computeLocalSiderealTimeHours(site, new Date(timeMs)))
  return (
    <Card className="gap-1 px-3.5 py-3">
      <View className="min-h-4 flex-row items-center justify-between">
        <AppText variant="label" color="secondary" role="heading">
          {t('skyNow.title')}
        </AppText>
        {siderealTime && (
          <AppText
            variant="caption"
            color="secondary"
            isTabular
            aria-label={t('skyNow.siderealTimeLabel', { time: siderealTime })}
          >
            {t('skyNow.siderealTime', { time: siderealTime })}
          </AppText>
        )}
      </View>
      <View className="min-h-[116px]">
        {timeMs !== null && <AltitudePlot site={site} timeMs={timeMs} />}
      </View>
    </Card>
  )
}
