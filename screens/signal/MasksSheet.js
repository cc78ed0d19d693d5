import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { ListCard } from '../../components/Card.js'
import { IconButton } from '../../components/IconButton.js'
import { Row, RowTile } from '../../components/Row.js'
import { Sheet } from '../../components/Sheet.js'
import { formatNumber } from '../../domain/journal/formatNumber.js'
import { formatDate } from '../../domain/journal/formatTime.js'
import { useLibraryStore } from '../../hooks/useStores.js'
import { formatFrequency, joinParts } from './formatSignal.js'

function MaskRow({ mask }) {
  const { t } = useTranslation('plots')
  const deleteMask = useLibraryStore((state) => state.deleteMask)
  const frequency = formatFrequency(t, mask.centerMHz)
  return (
    <Row
      title={frequency}
      subtitle={joinParts(
        t('candidate.width', { value: formatNumber(1000 * mask.widthMHz) }),
        formatDate(mask.createdAt)
      )}
      leading={<RowTile icon="eye-off-outline" color="secondary" />}
      trailing={
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('masks.stopIgnoringFrequency', { frequency })}
          onPress={() => deleteMask(mask.id)}
        />
      }
    />
  )
}

export function MasksSheet({ isVisible, onClose }) {
  const { t } = useTranslation('plots')
  const masks = useLibraryStore((state) => state.masks)
  const sortedMasks = [...masks].sort((first, second) => first.centerMHz - second.centerMHz)
  return (
    <Sheet isVisible={isVisible} title={t('masks.title')} onClose={onClose}>
      <AppText variant="small" color="secondary">
        {t(masks.length > 0 ? 'masks.explanation' : 'masks.empty')}
      </AppText>
      {masks.length > 0 && (
        <ListCard>
          {sortedMasks.map((mask) => (
            <MaskRow key={mask.id} mask={mask} />
          ))}
        </ListCard>
      )}
    </Sheet>
  )
}
