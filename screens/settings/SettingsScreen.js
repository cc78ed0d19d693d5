import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Columns } from '../../components/Columns.js'
import { Screen } from '../../components/Screen.js'
import { TabHeader } from '../../components/ScreenHeader.js'
import packageJson from '../../package.json'
import { DataSection } from './DataSection.js'
import { ObservingSection } from './ObservingSection.js'
import { ReceiverSection } from './ReceiverSection.js'

export function SettingsScreen() {
  const { t } = useTranslation('settings')
  return (
    <Screen tab="Settings" header={<TabHeader title={t('title')} />}>
      <View className="-mt-2">
        <Columns
          first={
            <>
              <ReceiverSection />
              <ObservingSection />
            </>
          }
          second={
            <>
              <DataSection />
              <View className="gap-0.5">
                <AppText variant="caption" color="secondary" className="text-center">
                  {t('privacy')}
                </AppText>
                <AppText variant="caption" color="secondary" className="text-center">
                  {t('version', { version: packageJson.version })}
                </AppText>
              </View>
            </>
          }
        />
      </View>
    </Screen>
  )
}
