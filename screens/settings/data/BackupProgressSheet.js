import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/AppText.js'
import { Button } from '../../../components/Button.js'
import { ProgressBar } from '../../../components/ProgressBar.js'
import { Sheet } from '../../../components/Sheet.js'
import { useBackupStore } from '../../../hooks/useStores.js'

function BackupProgress({ label }) {
  const { t } = useTranslation('backup')
  const progress = useBackupStore((state) => state.progress)
  return (
    <View className="gap-2.5 py-1">
      <AppText variant="readout" isTabular aria-hidden>
        {t('progress.percent', { percent: Math.round(progress * 100) })}
      </AppText>
      <ProgressBar fraction={progress} label={label} />
    </View>
  )
}

export function BackupProgressSheet() {
  const { t } = useTranslation('backup')
  const phase = useBackupStore((state) => state.phase)
  const dismissOperation = useBackupStore((state) => state.dismissOperation)
  if (!['exporting', 'checking', 'restoring'].includes(phase)) return null

  const title = t(`progress.${phase}.title`)
  return (
    <Sheet
      isVisible
      isDismissable={false}
      title={title}
      footer={
        phase !== 'restoring' && (
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={dismissOperation}
            className="flex-1"
          />
        )
      }
    >
      <BackupProgress label={title} />
      <AppText color="secondary">{t(`progress.${phase}.message`)}</AppText>
    </Sheet>
  )
}
