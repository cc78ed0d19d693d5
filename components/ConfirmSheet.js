import { useTranslation } from 'react-i18next'

import { useSingleFlight } from '../hooks/useSingleFlight.js'
import { AppText } from './AppText.js'
import { Button } from './Button.js'
import { Sheet } from './Sheet.js'

/** Asks one question. `onConfirm` may be asynchronous, and a double tap runs it once. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation()
  const [confirmOnce, isConfirming] = useSingleFlight(onConfirm)
  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={onClose}
            className="flex-1"
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            isBusy={isConfirming}
            onPress={confirmOnce}
            className="flex-1"
          />
        </>
      }
      {...sheetProps}
    >
      {message ? <AppText color="secondary">{message}</AppText> : null}
      {children}
    </Sheet>
  )
}
