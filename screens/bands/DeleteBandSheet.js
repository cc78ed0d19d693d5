import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '../../components/ConfirmSheet.js'
import { BUILT_IN_BANDS, DEFAULT_BAND_ID } from '../../domain/journal/bands.js'
import { useLibraryStore, useSettingsStore } from '../../hooks/useStores.js'

const INITIAL_DEFAULT_BAND = BUILT_IN_BANDS.find(({ id }) => id === DEFAULT_BAND_ID)

/** Names every default that the deletion changes. */
export function DeleteBandSheet({ band, onClose }) {
  const { t } = useTranslation('settings')
  const deleteBand = useLibraryStore((state) => state.deleteBand)
  const isDefault = useSettingsStore((state) => state.settings.defaultBandId === band.id)
  const targetCount = useLibraryStore(
    (state) => state.targets.filter(({ defaultBandId }) => defaultBandId === band.id).length
  )
  const sentences = [
    isDefault && t('bands.deletion.defaultBand', { name: INITIAL_DEFAULT_BAND.name }),
    targetCount > 0 && t('bands.deletion.targets', { count: targetCount }),
    t('bands.deletion.sessions'),
  ]

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title={t('bands.deletion.title', { name: band.name })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('common:delete')}
      onConfirm={() => {
        deleteBand(band.id)
        onClose()
      }}
      onClose={onClose}
    />
  )
}
