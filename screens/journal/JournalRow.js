import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '../../components/Badge.js'
import { ListCardSlice } from '../../components/Card.js'
import { SessionRow } from '../../components/session/SessionRow.js'
import { isInProgress } from '../../domain/journal/summary.js'

/** The most notable result of a session, if it has one. */
function ResultBadge({ summary: { lastLine, burstCount, eventCount } }) {
  const { t } = useTranslation('journal')
  if (burstCount > 0) return <Badge tone="amber" label={t('burstCount', { count: burstCount })} />
  if (lastLine && !lastLine.likelyInterference) {
    return <Badge tone="amber" label={t('line', { lineName: lastLine.lineName })} />
  }
  return eventCount > 0 ? <Badge label={t('eventCount', { count: eventCount })} /> : null
}

/** A completed session shows its result in place of its status. */
export const JournalRow = memo(function JournalRow({ summary, isFirst, isLast, onOpen }) {
  return (
    <ListCardSlice isFirst={isFirst} isLast={isLast}>
      <SessionRow
        summary={summary}
        trailing={isInProgress(summary) ? undefined : <ResultBadge summary={summary} />}
        onOpen={onOpen}
      />
    </ListCardSlice>
  )
})
