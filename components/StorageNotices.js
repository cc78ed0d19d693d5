import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStorageStatusStore } from '../hooks/useStores.js'
import { Notice } from './Notice.js'
import { StorageReportSheet } from './StorageReportSheet.js'

/** Returns the props of the one notice to show, the most urgent, or null. */
function useStorageNotice(openReport) {
  const { t } = useTranslation('backup', { keyPrefix: 'notices' })
  const hasFailedWrites = useStorageStatusStore((state) => state.failedWriteCount > 0)
  const problems = useStorageStatusStore((state) => state.problems)
  const retryFailedWrites = useStorageStatusStore((state) => state.retryFailedWrites)

  if (hasFailedWrites) {
    return {
      tone: 'danger',
      title: t('failedWrite.title'),
      message: t('failedWrite.message'),
      actionLabel: t('failedWrite.action'),
      onAction: retryFailedWrites,
    }
  }
  if (problems.length === 0) return null
  const kind = problems.some((problem) => problem.kind === 'newerFormat')
    ? 'newerFormat'
    : 'damaged'
  return {
    tone: 'amber',
    title: t(kind, { count: problems.length }),
    message: t(`${kind}Message`),
    actionLabel: t('details'),
    onAction: openReport,
  }
}

/** Shows a storage problem above `children`, the screens, so that it covers none of their controls. */
export function StorageNotices({ children }) {
  const [isReportVisible, setIsReportVisible] = useState(false)
  const notice = useStorageNotice(() => setIsReportVisible(true))
  const insets = useSafeAreaInsets()
  const hasNotice = notice !== null
  const screenInsets = useMemo(
    () => (hasNotice ? { ...insets, top: 0 } : insets),
    [hasNotice, insets]
  )

  return (
    <View className="flex-1 bg-background">
      {hasNotice && (
        <View
          role="alert"
          style={{
            paddingTop: insets.top + 8,
            paddingBottom: 4,
            paddingLeft: insets.left + 16,
            paddingRight: insets.right + 16,
          }}
        >
          <Notice {...notice} />
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {isReportVisible && <StorageReportSheet onClose={() => setIsReportVisible(false)} />}
    </View>
  )
}
