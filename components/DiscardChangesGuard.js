import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from './ConfirmSheet.js'

/**
 * Asks before the back button or back swipe leaves a form that `hasChanges`. A form that has saved
 * sets `isSavedRef.current` before it navigates, and is let through.
 */
export function DiscardChangesGuard({ hasChanges, isSavedRef }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      cancelLabel={t('discard.cancel')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}
