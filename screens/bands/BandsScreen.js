import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button.js'
import { ListCard } from '../../components/Card.js'
import { Columns } from '../../components/Columns.js'
import { EmptyState } from '../../components/EmptyState.js'
import { Screen } from '../../components/Screen.js'
import { ScreenHeader } from '../../components/ScreenHeader.js'
import { Section } from '../../components/Section.js'
import { SaveBandSheet } from '../../components/session/SaveBandSheet.js'
import { BUILT_IN_BANDS } from '../../domain/journal/bands.js'
import { useLibraryStore, useSettingsStore } from '../../hooks/useStores.js'
import { BandRow } from './BandRow.js'
import { DeleteBandSheet } from './DeleteBandSheet.js'

function BandList({ bands, onDelete }) {
  const defaultBandId = useSettingsStore((state) => state.settings.defaultBandId)
  const updateSettings = useSettingsStore((state) => state.updateSettings)
  return (
    <ListCard>
      {bands.map((band) => (
        <BandRow
          key={band.id}
          band={band}
          isSelected={band.id === defaultBandId}
          onSelect={() => updateSettings({ defaultBandId: band.id })}
          onDelete={onDelete}
        />
      ))}
    </ListCard>
  )
}

export function BandsScreen() {
  const { t } = useTranslation('settings')
  const ownBands = useLibraryStore((state) => state.bands)
  const [isAdding, setIsAdding] = useState(false)
  const [bandToDelete, setBandToDelete] = useState(null)
  const addButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('bands.add')}
      onPress={() => setIsAdding(true)}
    />
  )

  return (
    <Screen header={<ScreenHeader title={t('defaultBand')} subtitle={t('bands.hint')} />}>
      <Columns
        first={
          <Section title={t('bands.builtIn')}>
            <BandList bands={BUILT_IN_BANDS} />
          </Section>
        }
        second={
          <Section title={t('bands.own')}>
            {ownBands.length > 0 ? (
              <>
                <BandList bands={ownBands} onDelete={setBandToDelete} />
                {addButton}
              </>
            ) : (
              <EmptyState icon="options-outline" title={t('bands.empty')}>
                {addButton}
              </EmptyState>
            )}
          </Section>
        }
      />
      <SaveBandSheet
        isVisible={isAdding}
        onSaved={() => setIsAdding(false)}
        onClose={() => setIsAdding(false)}
      />
      {bandToDelete && (
        <DeleteBandSheet band={bandToDelete} onClose={() => setBandToDelete(null)} />
      )}
    </Screen>
  )
}
