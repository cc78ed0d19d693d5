import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from './AppText.js'
import { IconButton } from './IconButton.js'

/** The header of a pushed route. `subtitle` is text or inline nodes; children are its actions. */
export function ScreenHeader({ title, subtitle, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View className="min-h-[56px] flex-row items-center gap-1 py-1 pl-1 pr-2">
      <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="flex-row items-center">{children}</View>
    </View>
  )
}

/** The header of a route in the navigation bar. Children are its actions. */
export function TabHeader({ title, children }) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-1.5">
      <AppText variant="title" role="heading" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  )
}
