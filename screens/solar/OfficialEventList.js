import { useTranslation } from 'react-i18next'

import { Badge } from '../../components/Badge.js'
import { ListCard } from '../../components/Card.js'
import { Notice } from '../../components/Notice.js'
import { Row, RowTile } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { formatEventDetail, formatEventTitle } from './formatSolarText.js'

const FLARE_TILE = { icon: 'sunny', color: 'amber' }
const RADIO_TILE = { icon: 'pulse', color: 'event' }

/** `results` come from assessComparison. `isPending` says that NOAA may still add radio events. */
export function OfficialEventList({ results, isPending }) {
  const { t } = useTranslation('solar')
  return (
    <Section title={t('events.title')}>
      <ListCard>
        {results.map((result) => {
          const { officialEvent, outcome } = result
          const title = formatEventTitle(t, officialEvent)
          return (
            <Row
              key={officialEvent.beginUT + title}
              accessible
              leading={<RowTile {...(officialEvent.kind === 'flare' ? FLARE_TILE : RADIO_TILE)} />}
              title={title}
              subtitle={formatEventDetail(t, result)}
              trailing={outcome === 'match' && <Badge label={t('events.match')} tone="accent" />}
            />
          )
        })}
        {results.length === 0 && <Row title={t('events.none')} titleColor="secondary" />}
      </ListCard>
      {isPending && <Notice icon="time-outline" message={t('events.pending')} />}
    </Section>
  )
}
