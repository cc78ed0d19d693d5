import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { ListCard } from '../../components/Card.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Field } from '../../components/Field.js'
import { Row } from '../../components/Row.js'
import { Sheet } from '../../components/Sheet.js'
import { normalizeSearchText } from '../../domain/journal/search.js'
import { formatPosition } from '../../domain/sky/coordinates.js'
import { useLibraryStore } from '../../hooks/useStores.js'

const MAX_ROW_COUNT = 12

function SavedTargetList({ onSelect }) {
  const { t } = useTranslation('newSession')
  const targets = useLibraryStore((state) => state.targets)
  const [query, setQuery] = useState('')

  if (targets.length === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('target.noneTitle')}
        message={t('target.noneMessage')}
      />
    )
  }

  const searchText = normalizeSearchText(query).trim()
  const matches = targets.filter(({ name }) => normalizeSearchText(name).includes(searchText))
  const hiddenCount = matches.length - MAX_ROW_COUNT
  return (
    <>
      {targets.length > MAX_ROW_COUNT && (
        <Field label={t('target.search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((target) => (
            <Row
              key={target.id}
              title={target.name}
              subtitle={formatPosition(target)}
              aria-label={target.name}
              hasChevron
              onPress={() => onSelect(target)}
            />
          ))}
        </ListCard>
      )}
      {(hiddenCount > 0 || matches.length === 0) && (
        <AppText variant="small" color="secondary" className="text-center">
          {hiddenCount > 0 ? t('target.more', { count: hiddenCount }) : t('target.noMatch')}
        </AppText>
      )}
    </>
  )
}

export function SavedTargetSheet({ isVisible, onSelect, onClose }) {
  const { t } = useTranslation('newSession')
  return (
    <Sheet isVisible={isVisible} title={t('target.saved')} onClose={onClose}>
      <SavedTargetList onSelect={onSelect} />
    </Sheet>
  )
}
