import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { RowTile } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { SwitchRow } from '../../components/SwitchRow.js'
import { useJournalStore, useStores } from '../../hooks/useStores.js'

const PREVIEW_LENGTH = 120

/** Offers the previous session's equipment notes, if it has any. */
export function EquipmentSection({ notes, onChange }) {
  const { t } = useTranslation('newSession')
  const { journalStore } = useStores()
  const [previousSessionId] = useState(() => journalStore.getState().summaries[0]?.id)
  const previousNotes = useJournalStore(
    (state) => state.entries[previousSessionId]?.session.equipmentNotes ?? ''
  )
  useEffect(() => {
    journalStore.getState().openSession(previousSessionId)
  }, [journalStore, previousSessionId])

  const preview = previousNotes.trim().replace(/\s+/g, ' ')
  if (preview === '') return null

  return (
    <Section title={t('equipment.title')}>
      <ListCard>
        <SwitchRow
          title={t('equipment.reuse')}
          subtitle={
            preview.length > PREVIEW_LENGTH ? `${preview.slice(0, PREVIEW_LENGTH)}…` : preview
          }
          aria-label={t('equipment.reuse')}
          leading={<RowTile icon="construct-outline" />}
          isOn={notes !== ''}
          onChange={(isOn) => onChange(isOn ? previousNotes : '')}
        />
      </ListCard>
    </Section>
  )
}
