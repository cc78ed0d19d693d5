import { sort } from 'd3-array'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Badge } from '../../components/Badge.js'
import { ListCard } from '../../components/Card.js'
import { Row, RowTile } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { describeEvent } from '../../components/session/describeEvent.js'
import { EventSheet } from '../../components/session/EventSheet.js'
import { formatTime } from '../../domain/journal/formatTime.js'
import { sortCandidates } from '../../domain/spectrum/display/candidateOrder.js'
import { useCandidateDescription } from '../signal/useCandidateDescription.js'

// A stormy day gives hundreds of bursts, which would bury the notes below this list.
const INITIAL_EVENT_COUNT = 8
const EVENT_PAGE_SIZE = 40

function CandidateRow({ candidate, description: { title, detail, badge } }) {
  const { t } = useTranslation('sessionDetail')
  return (
    <Row
      accessible
      title={title}
      subtitle={t('findings.candidateDetail', { detail, time: formatTime(candidate.firstUT) })}
      leading={
        <RowTile>
          <AppText
            variant="smallStrong"
            color={candidate.likelyInterference ? 'secondary' : 'amber'}
          >
            {candidate.lineName}
          </AppText>
        </RowTile>
      }
      isTrailingBesideTitle
      trailing={badge && <Badge tone="amber" label={badge} />}
    />
  )
}

function EventRow({ event, onPress }) {
  const { t } = useTranslation()
  const { title, detail } = describeEvent(t, event)
  const isBurst = event.kind === 'burst'
  return (
    <Row
      title={title}
      subtitle={detail}
      leading={<RowTile icon={isBurst ? 'flash' : 'flag'} color={isBurst ? 'amber' : 'event'} />}
      hasChevron
      onPress={onPress}
    />
  )
}

export function FindingsSection({ session, candidates, events }) {
  const { t } = useTranslation('sessionDetail')
  const describeCandidate = useCandidateDescription(session)
  const [openEventId, setOpenEventId] = useState(null)
  const [shownEventCount, setShownEventCount] = useState(INITIAL_EVENT_COUNT)
  const nextPageSize = Math.min(EVENT_PAGE_SIZE, events.length - shownEventCount)

  return (
    <Section title={t('findings.title')}>
      <ListCard>
        {sortCandidates(candidates).map((candidate) => (
          <CandidateRow
            key={candidate.id}
            candidate={candidate}
            description={describeCandidate(candidate)}
          />
        ))}
        {sort(events, (event) => event.ut)
          .slice(0, shownEventCount)
          .map((event) => (
            <EventRow key={event.id} event={event} onPress={() => setOpenEventId(event.id)} />
          ))}
        {nextPageSize > 0 && (
          <Row
            title={t('findings.showMore', { count: nextPageSize })}
            titleColor="accentText"
            onPress={() => setShownEventCount(shownEventCount + nextPageSize)}
          />
        )}
        {candidates.length + events.length === 0 && (
          <Row title={t('findings.none')} titleColor="secondary" />
        )}
      </ListCard>
      <EventSheet
        sessionId={session.id}
        eventId={openEventId}
        onClose={() => setOpenEventId(null)}
      />
    </Section>
  )
}
