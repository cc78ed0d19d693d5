import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card.js'
import { Icon } from '../../components/Icon.js'
import { Row } from '../../components/Row.js'
import { Section } from '../../components/Section.js'
import { formatDate } from '../../domain/journal/formatTime.js'
import { useBackupStore, useSettingsStore } from '../../hooks/useStores.js'
import { BackupFailureSheet } from './data/BackupFailureSheet.js'
import { BackupOutcomeSheet } from './data/BackupOutcomeSheet.js'
import { BackupProgressSheet } from './data/BackupProgressSheet.js'
import { DeleteAllSheet } from './data/DeleteAllSheet.js'
import { RestorePreviewSheet } from './data/RestorePreviewSheet.js'

export function DataSection() {
  const { t } = useTranslation('backup')
  const lastExportUT = useSettingsStore((state) => state.settings.lastExportUT)
  const exportBackup = useBackupStore((state) => state.exportBackup)
  const pickBackup = useBackupStore((state) => state.pickBackup)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  function startExport() {
    setIsConfirmingDeletion(false)
    exportBackup({ dialogTitle: t('export.dialogTitle') })
  }

  return (
    <Section title={t('title')}>
      <ListCard>
        <Row
          title={t('export.title')}
          subtitle={
            lastExportUT
              ? t('export.lastExport', { date: formatDate(lastExportUT) })
              : t('export.neverExported')
          }
          trailing={<Icon name="share-outline" color="secondary" />}
          hasHaptics
          onPress={startExport}
        />
        <Row
          title={t('restore.title')}
          trailing={<Icon name="download-outline" color="secondary" />}
          onPress={() => pickBackup()}
        />
        <Row
          title={t('deleteAll.title')}
          titleColor="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListCard>
      <BackupProgressSheet />
      <RestorePreviewSheet />
      <BackupOutcomeSheet />
      <BackupFailureSheet onExport={startExport} />
      {isConfirmingDeletion && (
        <DeleteAllSheet onExport={startExport} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </Section>
  )
}
