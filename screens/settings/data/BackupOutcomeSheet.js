import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/AppText.js'
import { Button } from '../../../components/Button.js'
import { Sheet } from '../../../components/Sheet.js'
import { useBackupStore } from '../../../hooks/useStores.js'
import { CountTiles } from './CountTiles.js'

/** Confirms a finished restore or deletion. */
export function BackupOutcomeSheet() {
  const { t } = useTranslation('backup')
  const phase = useBackupStore((state) => state.phase)
  const sessionCounts = useBackupStore((state) => state.sessionCounts)
  const dismissOperation = useBackupStore((state) => state.dismissOperation)
  if (!['restored', 'deleted'].includes(phase)) return null

  const counts = Object.entries(sessionCounts ?? {}).map(([outcome, count]) => ({
    label: t(`restored.${outcome}`),
    count,
  }))
  return (
    <Sheet
      isVisible
      title={t(`${phase}.title`)}
      onClose={dismissOperation}
      footer={<Button label={t('common:done')} onPress={dismissOperation} className="flex-1" />}
    >
      <AppText color="secondary">{t(`${phase}.message`)}</AppText>
      {counts.length > 0 && <CountTiles counts={counts} />}
    </Sheet>
  )
}
