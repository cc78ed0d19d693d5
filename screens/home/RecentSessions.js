import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Row } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { SessionRow } from '../../components/session/SessionRow.js'
import { useFocusedSummaries } from '../../hooks/useFocusedStore.js'
import { useOpenSession } from '../../hooks/useOpenSession.js'

const RECENT_SESSION_COUNT = 5

export function RecentSessions() {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const summaries = useFocusedSummaries()
  const openSession = useOpenSession()

  return (
    <Section title={t('recentSessions')}>
      {summaries.length === 0 ? (
        <EmptyState icon="telescope-outline" title={t('noSessions')} />
      ) : (
        <ListCard>
          {summaries.slice(0, RECENT_SESSION_COUNT).map((summary) => (
            <SessionRow key={summary.id} summary={summary} onOpen={openSession} />
          ))}
          {summaries.length > RECENT_SESSION_COUNT && (
            <Row
              title={t('allSessions', { count: summaries.length })}
              titleColor="accentText"
              hasChevron
              onPress={() => navigation.navigate('Journal')}
            />
          )}
        </ListCard>
      )}
    </Section>
  )
}
