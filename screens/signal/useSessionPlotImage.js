import { useTranslation } from 'react-i18next'

import { renderSessionImage } from '../../components/plots/sessionImage.js'
import { usePlotFonts } from '../../components/plots/usePlotFonts.js'
import { roundSessionSite } from '../../domain/export/roundedSite.js'
import { formatDate, formatTime } from '../../domain/journal/formatTime.js'
import { getSessionLsrCorrection } from '../../domain/sky/sessionSky.js'
import { sortCandidates } from '../../domain/spectrum/display/candidateOrder.js'
import { isDriftScan } from '../../domain/spectrum/display/rightAscensionTicks.js'
import { createStoredSource } from '../../domain/spectrum/storedSource.js'
import { useLibraryStore } from '../../hooks/useStores.js'
import { formatIntegrationTime, formatPointing, joinParts } from './formatSignal.js'
import { describeCandidate } from './useCandidateDescription.js'

function describeFindings(t, { candidates, events, lsrCorrectionKmPerS }) {
  const burstCount = events.filter(({ kind }) => kind === 'burst').length
  if (burstCount > 0) return t('image.bursts', { count: burstCount })
  if (candidates.length === 0) return ''
  const { title, detail, badge } = describeCandidate(t, candidates[0], lsrCorrectionKmPerS)
  return joinParts(candidates[0].lineName, title, detail, badge)
}

function createCaption(t, { session, endUT, source, ...findings }) {
  const { targetName, startUT } = session
  const pointing = formatPointing(t, session)
  return {
    title: targetName,
    subtitle: joinParts(
      formatDate(startUT),
      t('values.time', { value: `${formatTime(startUT)}–${formatTime(endUT)}` }),
      t(isDriftScan(session) ? 'image.driftPointing' : 'image.pointing', { pointing })
    ),
    plotTitle: formatIntegrationTime(t, source),
    footer: describeFindings(t, findings),
  }
}

/**
 * Returns `renderPlotImage({ session, candidates, events, spectra })`, which gives the bytes of a
 * captioned PNG, or returns null until the plot fonts have loaded. `spectra` must hold an average.
 */
export function useSessionPlotImage() {
  const { t } = useTranslation('plots')
  const fonts = usePlotFonts()
  const masks = useLibraryStore((state) => state.masks)
  if (!fonts) return null

  return function renderPlotImage({ session: storedSession, candidates, events, spectra }) {
    const session = roundSessionSite(storedSession)
    const endUT = session.endUT ?? session.checkpointUT
    const content = {
      session,
      events,
      candidates: sortCandidates(candidates),
      source: createStoredSource(spectra),
      lsrCorrectionKmPerS: getSessionLsrCorrection(session, Date.parse(endUT)),
    }
    const caption = createCaption(t, { ...content, endUT })
    return renderSessionImage({ ...content, caption, masks, fonts, t })
  }
}
