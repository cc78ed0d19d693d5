import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Card } from '../../components/Card.js'
import { EmptyState } from '../../components/EmptyState.js'
import { SegmentedControl } from '../../components/SegmentedControl.js'
import { Spinner } from '../../components/Spinner.js'
import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'
import { sortCandidates } from '../../domain/spectrum/display/candidateOrder.js'
import { getSignalViewport } from '../../domain/spectrum/display/viewport.js'
import { useStoredSource } from '../../hooks/useStoredSource.js'
import { PLOT_STYLE, StoredPowerPlot, StoredSpectrumPlot } from './StoredPlots.js'
import { useFrequencyViewport } from './useViewport.js'

const VIEWS = ['peakHold', 'average', 'waterfall', 'power']
// The view switch and the bar under the plot, so that the page does not jump once it has loaded.
const LOADING_STYLE = { height: PLOT_STYLE.height + 44 + 48 + 16 }

function getEmptyMessage(t, session) {
  if (session.peakMHz !== null) return t('stored.unreadable')
  if (!session.usesReceiver) return t('stored.withoutReceiver')
  return t('stored.withoutFrames', { span: formatFrequencyRange(session) })
}

function LoadingCard() {
  const { t } = useTranslation('plots')
  return (
    <Card className="p-3">
      <View className="items-center justify-center gap-3" style={LOADING_STYLE}>
        <Spinner />
        <AppText variant="small" color="secondary">
          {t('stored.loading')}
        </AppText>
      </View>
    </Card>
  )
}

function SignalCard({ session, events, candidates, source }) {
  const { t } = useTranslation('plots')
  const [view, setView] = useState(VIEWS[0])
  const sortedCandidates = useMemo(() => sortCandidates(candidates), [candidates])

  const signalViewport = getSignalViewport(candidates, source.getCoveredRange())
  const viewportControl = useFrequencyViewport(session, signalViewport)
  const hasLine = candidates.some(({ method }) => method === 'integrated')

  return (
    <Card className="gap-2 p-3 pb-2">
      <SegmentedControl
        isInset
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'power' ? (
        <StoredPowerPlot session={session} events={events} source={source} />
      ) : (
        <StoredSpectrumPlot
          session={session}
          events={events}
          candidates={sortedCandidates}
          source={source}
          view={view}
          viewportControl={viewportControl}
          lineViewport={hasLine ? signalViewport : null}
        />
      )}
    </Card>
  )
}

/** The plots of a stored session. It opens on the hydrogen line, or on what the receiver covered. */
export function StoredSignalCard({ session, events, candidates }) {
  const { t } = useTranslation('plots')
  const { isLoading, source } = useStoredSource(session.id)
  const hasRecorded = session.peakMHz !== null

  if (source?.getCoveredRange() && source.getSpectrum('average')?.length) {
    return <SignalCard session={session} events={events} candidates={candidates} source={source} />
  }
  if (isLoading && hasRecorded) return <LoadingCard />
  return (
    <EmptyState
      icon="pulse-outline"
      title={t('stored.emptyTitle')}
      message={getEmptyMessage(t, session)}
    />
  )
}
