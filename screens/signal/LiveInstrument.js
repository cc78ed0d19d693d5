import { useIsFocused } from '@react-navigation/native'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Icon } from '../../components/Icon.js'
import { useLayoutSize } from '../../components/plots/useLayoutSize.js'
import { SegmentedControl } from '../../components/SegmentedControl.js'
import { isBurstSession } from '../../domain/spectrum/burstEvents.js'
import { getLineViewport } from '../../domain/spectrum/display/viewport.js'
import { useHasSignal } from '../../hooks/useHasSignal.js'
import { useLiveSession } from '../../hooks/useSessionFields.js'
import { useJournalStore, useRecordingStore } from '../../hooks/useStores.js'
import { CandidateStrip } from './CandidateStrip.js'
import { LivePowerPlot, LiveSpectrumPlot } from './LivePlots.js'
import { LiveTools } from './LiveTools.js'
import { PlotFrame } from './PlotFrame.js'
import { useSmoothing } from './useSmoothing.js'
import { useStableCallback } from './useStableCallback.js'
import { useFrequencyViewport } from './useViewport.js'

const VIEWS = ['live', 'average', 'peakHold', 'power']
const REPORTED_SEARCH_STATUSES = ['binsTooWide', 'bandTooNarrow']
// Below this height the candidates and the tools share one row, to leave room for the plot.
const MIN_REGULAR_HEIGHT = 470
// In landscape the view switch and three labelled tools need this width.
const MIN_LABELLED_ROW_WIDTH = 600
const FILL_STYLE = { flex: 1 }

function LineSearchNote({ session }) {
  const { t } = useTranslation('plots')
  const status = useRecordingStore((state) => state.lineSearchStatus)
  if (isBurstSession(session) || !REPORTED_SEARCH_STATUSES.includes(status)) return null
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="information-circle-outline" size={16} color="secondary" />
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3} className="flex-1">
        {t(`lineSearch.${status}`)}
      </AppText>
    </View>
  )
}

// Instrument renders for each move of a gesture, so its parts around the plot are memoized.
const ViewSwitch = memo(function ViewSwitch({ view, onChange }) {
  const { t } = useTranslation('plots')
  const options = VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))
  return <SegmentedControl options={options} value={view} onChange={onChange} />
})

function Instrument({ session, isLandscape, onCursorChange, onOpenNotes, overlay }) {
  const hasCandidates = useJournalStore((state) => state.entries[session.id]?.candidates.length > 0)
  const isFocused = useIsFocused()
  const hasSignal = useHasSignal()
  const [view, setView] = useState('live')
  const [cursorMHz, setCursorMHz] = useState(null)
  const [size, onLayout] = useLayoutSize()
  const viewportControl = useFrequencyViewport(session)
  const smoothing = useSmoothing()

  const isShort = size !== null && size.height < MIN_REGULAR_HEIGHT
  const isCompact = isLandscape || (isShort && hasCandidates)
  const isNarrowLandscape = isLandscape && size !== null && size.width < MIN_LABELLED_ROW_WIDTH
  const isRowCrowded = (isCompact && hasCandidates) || isNarrowLandscape
  const banner = hasSignal ? overlay : null
  // A trace is not drawn under another screen. Empty axes stay, since no frame redraws them.
  const isPlotDrawn = isFocused || !hasSignal

  function moveCursor(frequencyMHz) {
    setCursorMHz(frequencyMHz)
    onCursorChange(frequencyMHz)
  }

  const showCandidate = useStableCallback(({ method, observedMHz, likelyInterference }) => {
    // An integrated line shows only in the average, and a past hit only in the peak hold.
    setView(method === 'integrated' ? 'average' : 'peakHold')
    viewportControl.showRange(getLineViewport(observedMHz))
    // A compact card has no Ignore button, so the cursor offers it.
    if (likelyInterference && isCompact) moveCursor(observedMHz)
  })

  const selectView = useStableCallback((nextView) => {
    setView(nextView)
    // Mark Event would otherwise record the frequency of a cursor that is not visible.
    if (nextView === 'power') moveCursor(null)
  })

  function renderPlot(plotSize) {
    if (!isPlotDrawn) return null
    if (view === 'power') {
      return <LivePowerPlot size={plotSize} session={session} banner={banner} />
    }
    return (
      <LiveSpectrumPlot
        size={plotSize}
        session={session}
        view={view}
        viewportControl={viewportControl}
        smoothing={smoothing}
        cursorMHz={cursorMHz}
        onCursorChange={moveCursor}
        banner={banner}
      />
    )
  }

  const viewSwitch = <ViewSwitch view={view} onChange={selectView} />
  const candidateStrip = hasCandidates && (
    <CandidateStrip session={session} isCompact={isCompact} onSelect={showCandidate} />
  )

  return (
    <View className={`flex-1 ${isLandscape ? 'gap-1.5' : 'gap-2.5'}`} onLayout={onLayout}>
      {!isLandscape && viewSwitch}
      <View className="flex-1">
        <PlotFrame style={FILL_STYLE}>{renderPlot}</PlotFrame>
        {!hasSignal && overlay ? (
          <View className="absolute inset-0 items-center justify-center pb-6 pl-10">
            <View className="w-full max-w-[340px] px-2">{overlay}</View>
          </View>
        ) : null}
      </View>
      <LineSearchNote session={session} />
      <View className={isCompact ? 'flex-row items-center gap-1.5' : 'gap-1.5'}>
        {isLandscape && <View className="w-[272px]">{viewSwitch}</View>}
        {(isCompact || hasCandidates) && (
          <View className={isCompact ? 'flex-1' : ''}>{candidateStrip}</View>
        )}
        <LiveTools
          viewportControl={viewportControl}
          hasSignal={hasSignal}
          canFit={view !== 'power'}
          hasLabels={!isRowCrowded}
          onOpenNotes={onOpenNotes}
        />
      </View>
    </View>
  )
}

/**
 * Everything on Live between the readouts and the session buttons. `overlay`, the receiver's
 * state, is centred over empty axes, and sits at the bottom of the plot once there is a trace.
 * `onCursorChange` receives the cursor's frequency in MHz, or null.
 */
export function LiveInstrument({ sessionId, ...instrumentProps }) {
  const session = useLiveSession(sessionId)
  return session ? <Instrument key={sessionId} session={session} {...instrumentProps} /> : null
}
