import { useState } from 'react'
import { View } from 'react-native'

import { ListCard } from '../../components/Card.js'
import { Icon } from '../../components/Icon.js'
import { ProgressBar } from '../../components/ProgressBar.js'
import { Row } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { Spinner } from '../../components/Spinner.js'
import { useSingleFlight } from '../../hooks/useSingleFlight.js'
import { useStores } from '../../hooks/useStores.js'
import { loadLargeJournal } from './loadLargeJournal.js'
import { loadSampleJournal } from './loadSampleJournal.js'

const JOURNALS = [
  {
    title: 'Load sample journal',
    hint: 'A site, targets and a few months of sessions',
    load: loadSampleJournal,
  },
  {
    title: 'Load 2,000 sessions',
    hint: 'Log-only, for timing the screens',
    load: loadLargeJournal,
  },
]

/** The state of the latest load. Call it above the sheet, so that it outlives a closed sheet. */
export function useJournalLoader() {
  const stores = useStores()
  const [status, setStatus] = useState(null)
  const [loadJournal, isLoading] = useSingleFlight(async (journal) => {
    setStatus({ journal, fraction: 0 })
    const addedCount = await journal.load(stores, (fraction) => setStatus({ journal, fraction }))
    setStatus({ journal, addedCount })
  })
  return { status, isLoading, loadJournal }
}

function describeStatus(journal, status) {
  if (status?.journal !== journal || status.addedCount === undefined) return journal.hint
  return status.addedCount > 0 ? `Sessions added: ${status.addedCount}` : 'Already in the journal'
}

export function SampleDataSection({ loader: { status, isLoading, loadJournal } }) {
  return (
    <Section title="Sample data">
      <ListCard>
        {JOURNALS.map((journal) => {
          const isBusy = isLoading && status.journal === journal
          return (
            <View key={journal.title}>
              <Row
                title={journal.title}
                subtitle={describeStatus(journal, status)}
                aria-label={journal.title}
                disabled={isLoading}
                trailing={isBusy ? <Spinner /> : <Icon name="download-outline" color="secondary" />}
                onPress={() => loadJournal(journal)}
              />
              {isBusy && (
                <View className="px-3.5 pb-3.5">
                  <ProgressBar fraction={status.fraction ?? 1} label={journal.title} />
                </View>
              )}
            </View>
          )
        })}
      </ListCard>
    </Section>
  )
}
