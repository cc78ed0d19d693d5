import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from './Button.js'
import { EmptyState } from './EmptyState.js'

/** Replaces the whole app. The texts are `title`, `message` and `action` under `keyPrefix`. */
export function FailureScreen({ keyPrefix, isBusy = false, onAction }) {
  const { t } = useTranslation('common', { keyPrefix })
  return (
    <View className="w-full max-w-[420px] flex-1 justify-center self-center p-4">
      <EmptyState
        icon="alert-circle-outline"
        iconColor="amber"
        title={t('title')}
        message={t('message')}
      >
        <Button label={t('action')} isBusy={isBusy} onPress={onAction} />
      </EmptyState>
    </View>
  )
}
