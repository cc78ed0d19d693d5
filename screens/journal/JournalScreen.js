import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Screen } from '../../components/Screen.js'
import { TabHeader } from '../../components/ScreenHeader.js'
import { searchSummaries } from '../../domain/journal/search.js'
import { useFocusedSummaries } from '../../hooks/useFocusedStore.js'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { MonthList } from './MonthList.js'
import { NoResults } from './NoResults.js'
import { PresetFilter } from './PresetFilter.js'
import { SearchField } from './SearchField.js'

function JournalHeader({ matchCount, sessionCount }) {
  const { t } = useTranslation('journal')
  const sessions = t('sessionCount', { count: sessionCount })
  return (
    <TabHeader title={t('title')}>
      <AppText variant="small" color="secondary" isTabular aria-live="polite">
        {matchCount === sessionCount ? sessions : t('matchCount', { matchCount, sessions })}
      </AppText>
    </TabHeader>
  )
}

function EmptyJournal({ onNewSession }) {
  const { t } = useTranslation('journal')
  return (
    <Screen tab="Journal" header={<TabHeader title={t('title')} />}>
      <EmptyState icon="journal-outline" title={t('empty.title')} message={t('empty.message')}>
        <Button icon="add" label={t('home:newSession')} onPress={onNewSession} />
      </EmptyState>
    </Screen>
  )
}

export function JournalScreen({ navigation }) {
  const isLandscape = useIsLandscape()
  const summaries = useFocusedSummaries()
  const [typedQuery, setTypedQuery] = useState('')
  const [presetKind, setPresetKind] = useState(null)
  // The list follows in a render that the next keystroke can interrupt.
  const query = useDeferredValue(typedQuery.trim())
  const matches = useMemo(
    () => searchSummaries(summaries, { query, presetKind }),
    [summaries, query, presetKind]
  )

  if (summaries.length === 0) {
    return <EmptyJournal onNewSession={() => navigation.navigate('NewSession')} />
  }

  return (
    <Screen
      tab="Journal"
      isScrollable={false}
      header={<JournalHeader matchCount={matches.length} sessionCount={summaries.length} />}
    >
      <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
        <View className={isLandscape ? 'w-[38%] gap-1.5 pt-1' : 'gap-1.5 pt-1'}>
          <View className={isLandscape ? 'pl-4' : 'px-4'}>
            <SearchField value={typedQuery} onChange={setTypedQuery} />
          </View>
          <PresetFilter value={presetKind} isWrapping={isLandscape} onChange={setPresetKind} />
        </View>
        {matches.length > 0 ? (
          // The key returns the list to its first row when the filter changes.
          <MonthList key={`${presetKind}:${query}`} summaries={matches} />
        ) : (
          <NoResults
            query={query}
            presetKind={presetKind}
            onClearQuery={() => setTypedQuery('')}
            onClearPresetKind={() => setPresetKind(null)}
          />
        )}
      </View>
    </Screen>
  )
}
