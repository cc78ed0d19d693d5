import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { IconButton } from '../../components/IconButton.js'
import { getComparisonWindow } from '../../domain/solar/intervals.js'
import { isFluxRetained } from '../../domain/solar/retention.js'
import { useStoredSource } from '../../hooks/useStoredSource.js'
import { formatCursorEvents, formatCursorReadout } from './formatTimelineText.js'
import { LANES_ONLY_HEIGHT } from './timelineLayout.js'
import { TimelinePlot } from './TimelinePlot.js'

const PLOT_HEIGHT = 254

// The header keeps one height, so the plot does not move under a finger when the cursor appears.
const HEADER_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 }

function MissingFluxMessage({ session, fetchedAt }) {
  const { t } = useTranslation('solar')
  const wasRetained = isFluxRetained(getComparisonWindow(session), Date.parse(fetchedAt))
  return (
    <View className="grow justify-center gap-0.5 px-3.5 pb-4">
      <AppText variant="strong" className="text-center">
        {t('notAvailable')}
      </AppText>
      <AppText variant="small" color="secondary" className="text-center">
        {t(wasRetained ? 'plot.fluxAbsent' : 'plot.fluxExpired')}
      </AppText>
    </View>
  )
}

function CursorReadout({ timeline, onClear }) {
  const { t } = useTranslation('solar')
  const eventNames = formatCursorEvents(t, timeline)
  return (
    <>
      <View className="flex-1">
        <AppText variant="smallStrong" isTabular {...HEADER_TEXT_PROPS}>
          {formatCursorReadout(t, timeline)}
        </AppText>
        {eventNames ? (
          <AppText variant="caption" color="secondary" {...HEADER_TEXT_PROPS}>
            {eventNames}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label={t('plot.clearCursor')}
        className="-mr-3.5"
        onPress={onClear}
      />
    </>
  )
}

/** The plot, headed by its title or by the cursor's values. `isFilling` takes the parent's height. */
export function TimelineCard({ journalEntry, comparison, matchedEvent, isFilling }) {
  const { t } = useTranslation('solar')
  const powerSeries = useStoredSource(journalEntry.session.id).source?.getPowerSeries()
  const [cursorMs, setCursorMs] = useState(null)
  const timeline = useMemo(
    () => ({ journalEntry, comparison, powerSeries, matchedEvent, cursorMs }),
    [journalEntry, comparison, powerSeries, matchedEvent, cursorMs]
  )
  const hasFlux = comparison.xray.length > 0
  const fluxPlotStyle = isFilling ? { flex: 1 } : { height: PLOT_HEIGHT }

  return (
    <Card className={`pb-1.5 pr-3.5 ${isFilling ? 'flex-1' : ''}`}>
      <View className="h-12 flex-row items-center pl-3.5">
        {cursorMs === null ? (
          <AppText variant="label" color="secondary" {...HEADER_TEXT_PROPS}>
            {t('plot.title')}
          </AppText>
        ) : (
          <CursorReadout timeline={timeline} onClear={() => setCursorMs(null)} />
        )}
      </View>
      {!hasFlux && (
        <MissingFluxMessage session={journalEntry.session} fetchedAt={comparison.fetchedAt} />
      )}
      <TimelinePlot
        timeline={timeline}
        onCursorChange={setCursorMs}
        style={hasFlux ? fluxPlotStyle : { height: LANES_ONLY_HEIGHT }}
      />
    </Card>
  )
}
