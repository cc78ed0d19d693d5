import { useTranslation } from 'react-i18next'

import { formatDate } from '../domain/journal/formatTime.js'
import { useStorageStatusStore, useStores } from '../hooks/useStores.js'
import { AppText } from './AppText.js'
import { Badge } from './Badge.js'
import { Button } from './Button.js'
import { ListCard } from './Card.js'
import { Row } from './Row.js'
import { Sheet } from './Sheet.js'

const MAX_LISTED_PROBLEM_COUNT = 20

function describeOwner(t, { kind, fileName, sessionId }, summaries) {
  if (fileName === 'index' && kind === 'damaged') return t('indexRebuilt')
  if (sessionId === null) return null
  const summary = summaries.find(({ id }) => id === sessionId)
  if (!summary) return t('unknownSession')
  return t('sessionName', { targetName: summary.targetName, date: formatDate(summary.startUT) })
}

/** Lists the damaged and newer files. Done clears the list. */
export function StorageReportSheet({ onClose }) {
  const { t } = useTranslation('backup', { keyPrefix: 'notices' })
  const { t: translateCommon } = useTranslation()
  const { summaries } = useStores().journalStore.getState()
  const problems = useStorageStatusStore((state) => state.problems)
  const clearProblems = useStorageStatusStore((state) => state.clearProblems)
  const kinds = [...new Set(problems.map(({ kind }) => kind))]
  const unlistedCount = problems.length - MAX_LISTED_PROBLEM_COUNT

  function acknowledgeProblems() {
    onClose()
    clearProblems()
  }

  return (
    <Sheet
      isVisible
      title={t('sheetTitle')}
      onClose={onClose}
      footer={
        <Button label={translateCommon('done')} onPress={acknowledgeProblems} className="flex-1" />
      }
    >
      {kinds.map((kind) => (
        <AppText key={kind} color="secondary">
          {t(`${kind}Explanation`)}
        </AppText>
      ))}
      <ListCard>
        {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem) => (
          <Row
            key={`${problem.kind}/${problem.sessionId}/${problem.fileName}`}
            title={t(`files.${problem.fileName}`)}
            subtitle={describeOwner(t, problem, summaries)}
            trailing={<Badge tone="amber" label={t(`kinds.${problem.kind}`)} />}
          />
        ))}
        {unlistedCount > 0 && (
          <Row title={t('unlisted', { count: unlistedCount })} titleColor="secondary" />
        )}
      </ListCard>
    </Sheet>
  )
}
