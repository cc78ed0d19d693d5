import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button.js'
import { EmptyState } from '../../components/EmptyState.js'
import { FormScrollView } from '../../components/FormScrollView.js'

function getTitleKey(query, presetKind) {
  if (query === '') return 'noResults.kind'
  return presetKind === null ? 'noResults.query' : 'noResults.queryAndKind'
}

/** Its button widens the search by one step: first the preset kind goes, then the query. */
export function NoResults({ query, presetKind, onClearQuery, onClearPresetKind }) {
  const { t } = useTranslation('journal')
  const kind = presetKind && t(`common:presetKind.${presetKind}`)
  return (
    <FormScrollView className="flex-1" contentClassName="px-4 pb-4 pt-1.5">
      <EmptyState
        icon="search-outline"
        title={t(getTitleKey(query, presetKind), { query, kind })}
        message={t(query ? 'noResults.queryHint' : 'noResults.kindHint')}
      >
        <Button
          variant="secondary"
          label={t(query && presetKind ? 'noResults.searchAll' : 'noResults.showAll')}
          onPress={presetKind ? onClearPresetKind : onClearQuery}
        />
      </EmptyState>
    </FormScrollView>
  )
}
