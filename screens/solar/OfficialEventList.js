import { useTranslation } from 'react-i18next'

import { Badge } from '../../components/Badge.js'
import { ListCard } from '../../components/Card.js'
import { Notice } from '../../components/Notice.js'
import { Row, RowTile } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { formatEventDetail, formatEventTitle } from './formatSolarText.js'

const FLARE_TILE = { icon: 'sunny', color: 'amber' }
const RADIO_TILE = { icon: 'pulse', color: 'event' }

const isMatch = ({ outcome }) => outcome === 'match'

/** `results` come from assessComparison. `isPending` says that NOAA may still add radio events. */
export function OfficialEventList({ results, missingParts, isPending }) {
  const { t } = useTranslation('solar')
  const isListComplete = !missingParts.includes('flares') && !missingParts.includes('radioEvents')
  const matchesFirst = [...results.filter(isMatch), ...results.filter((result) => !isMatch(result))]
  return (
    <Section title={t('events.title')}>
      <ListCard>
        {matchesFirst.map((result) => {
          const { officialEvent } = result
          const title = formatEventTitle(t, officialEvent)
          return (
            <Row
              key={officialEvent.beginUT + title}
              accessible
              leading={<RowTile {...(officialEvent.kind === 'flare' ? FLARE_TILE : RADIO_TILE)} />}
              title={title}
              subtitle={formatEventDetail(t, result)}
              trailing={isMatch(result) && <Badge label={t('events.match')} tone="accent" />}
            />
          )
        })}
        {results.length === 0 && (
          <Row
            title={t(isListComplete ? 'events.none' : 'events.notLoaded')}
            titleColor="secondary"
          />
        )}
      </ListCard>
      {isPending && <Notice icon="time-outline" message={t('events.pending')} />}
    </Section>
  )
}
