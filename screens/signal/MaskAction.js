import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText.js'
import { Button } from '../../components/Button.js'
import { Sheet } from '../../components/Sheet.js'
import { createMask, isMasked } from '../../domain/spectrum/detection/masks.js'
import { useLibraryStore } from '../../hooks/useStores.js'
import { TextAction } from './PlotBar.js'

/** Ignores `frequencyMHz`, or stops ignoring it when a mask covers it already. */
export const MaskAction = memo(function MaskAction({ frequencyMHz }) {
  const { t } = useTranslation('plots')
  const masks = useLibraryStore((state) => state.masks)
  const addMask = useLibraryStore((state) => state.addMask)
  const deleteMask = useLibraryStore((state) => state.deleteMask)
  const [errorCode, setErrorCode] = useState(null)
  const coveringMask = masks.find((mask) => isMasked([mask], frequencyMHz))

  function toggleMask() {
    if (coveringMask) return deleteMask(coveringMask.id)
    const result = createMask(frequencyMHz, masks)
    return result.mask ? addMask(result.mask) : setErrorCode(result.errorCode)
  }

  const clearError = () => setErrorCode(null)
  return (
    <>
      <TextAction
        hasHaptics
        label={t(coveringMask ? 'masks.stopIgnoring' : 'masks.ignore')}
        onPress={toggleMask}
      />
      {errorCode && (
        <Sheet
          isVisible
          title={t('masks.refusedTitle')}
          onClose={clearError}
          footer={<Button className="flex-1" label={t('masks.dismiss')} onPress={clearError} />}
        >
          <AppText color="secondary">{t(`masks.${errorCode}`)}</AppText>
        </Sheet>
      )}
    </>
  )
})
