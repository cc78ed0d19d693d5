import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/AppText.js'
import { Button } from '../../../components/Button.js'
import { Notice } from '../../../components/Notice.js'
import { Sheet } from '../../../components/Sheet.js'
import { MAX_BACKUP_BYTES, MAX_ENTRY_BYTES } from '../../../domain/export/backupFormat.js'
import { useBackupStore } from '../../../hooks/useStores.js'

const LIMITS = { maxGB: MAX_BACKUP_BYTES / 1e9, maxMB: MAX_ENTRY_BYTES / 1e6 }

export function BackupFailureSheet({ onExport }) {
  const { t } = useTranslation('backup')
  const failure = useBackupStore((state) => state.failure)
  const pickBackup = useBackupStore((state) => state.pickBackup)
  const dismissOperation = useBackupStore((state) => state.dismissOperation)
  if (!failure) return null

  const { errorCode, details } = failure
  const phase = failure.phase === 'picking' ? 'checking' : failure.phase
  const isExport = ['exporting', 'sharing'].includes(phase)
  const cause =
    errorCode === 'fileAccess'
      ? t(`failure.${phase}.fileAccess`)
      : t(`errors.${errorCode}`, { ...details, ...LIMITS })

  function retryOperation() {
    dismissOperation()
    if (isExport) onExport()
    else pickBackup()
  }

  return (
    <Sheet
      isVisible
      title={t(`failure.${phase}.title`)}
      onClose={dismissOperation}
      footer={
        <>
          <Button
            variant="secondary"
            label={t(phase === 'deleting' ? 'common:done' : 'common:cancel')}
            onPress={dismissOperation}
            className="flex-1"
          />
          {phase !== 'deleting' && (
            <Button
              label={isExport ? t('common:retry') : t('failure.chooseAnother')}
              onPress={retryOperation}
              className="flex-1"
            />
          )}
        </>
      }
    >
      <Notice tone="amber" message={cause} />
      <AppText color="secondary">{t(`failure.${phase}.outcome`)}</AppText>
    </Sheet>
  )
}
