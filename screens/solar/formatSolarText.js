// Text for official events and verdicts. `t` is bound to the "solar" namespace.

import { formatFrequencyRange } from '../../domain/journal/formatNumber.js'
import { formatTime } from '../../domain/journal/formatTime.js'
import { formatFlareClass } from '../../domain/solar/flareClass.js'
import { joinParts } from '../signal/formatSignal.js'

function formatFrequency(radioEvent) {
  const { minMHz, maxMHz } = radioEvent
  return minMHz === maxMHz ? minMHz : formatFrequencyRange(radioEvent)
}

const groupThousands = (value) => String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',')

export function formatEventTitle(t, event) {
  if (event.kind === 'flare') {
    return t(event.class ? 'events.flare' : 'events.unclassifiedFlare', { flareClass: event.class })
  }
  const values = { frequency: formatFrequency(event), sweepType: event.sweepType }
  if (event.sweepType === 'CTM') return t('events.continuum', values)
  if (event.kind === 'sweep' && !event.sweepType) return t('events.untypedSweep', values)
  return t(`events.${event.kind}`, values)
}

function formatEventInterval(t, { beginUT, endUT }) {
  const from = formatTime(beginUT)
  if (!endUT) return t('events.openInterval', { from })
  const to = formatTime(endUT)
  return from === to ? t('events.instant', { time: from }) : t('events.interval', { from, to })
}

export function formatEventDetail(t, { officialEvent, outcome }) {
  const { kind, peakUT, peakSfu } = officialEvent
  return joinParts(
    formatEventInterval(t, officialEvent),
    kind === 'flare' && peakUT && t('events.peakTime', { time: formatTime(peakUT) }),
    peakSfu && t('events.peakFlux', { flux: groupThousands(peakSfu) }),
    outcome === 'notCovered' && t('events.notCovered'),
    outcome === 'belowHorizon' && t('events.belowHorizon')
  )
}

function formatMatch(t, { officialEvent, observerEvent, isInside, otherEventCount }) {
  const sentence = t(isInside ? 'verdict.inside' : 'verdict.near', {
    observerEvent: t(`verdict.observerEvent.${observerEvent.kind}`),
    time: formatTime(observerEvent.ut),
    officialEvent: t(`verdict.officialEvent.${officialEvent.kind}`, {
      frequency: formatFrequency(officialEvent),
    }),
  })
  const others = otherEventCount > 0 ? [t('verdict.otherEvents', { count: otherEventCount })] : []
  return { sentence, detail: [t('verdict.caveat'), ...others].join(' ') }
}

/** Returns `{ sentence, detail? }` for a verdict of assessComparison. */
export function formatVerdict(t, verdict) {
  const { kind } = verdict
  switch (kind) {
    case 'match':
      return formatMatch(t, verdict)
    case 'belowHorizon':
    case 'eventBelowHorizon':
      return { sentence: t(`verdict.${kind}`), detail: t('verdict.belowHorizonDetail') }
    case 'noMatch':
      return {
        sentence: t(verdict.hasObserverEvents ? 'verdict.noMatch' : 'verdict.noObserverEvents'),
      }
    case 'quiet':
    case 'elevated': {
      const values = { fluxClass: formatFlareClass(verdict.peakFlux) }
      return { sentence: t(`verdict.${kind}`, values), detail: t(`verdict.${kind}Detail`, values) }
    }
    case 'noEvents':
      return { sentence: t('verdict.noEvents'), detail: t('verdict.noEventsDetail') }
    default:
      return { sentence: t('verdict.unknown') }
  }
}
