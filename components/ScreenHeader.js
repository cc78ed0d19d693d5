import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from './AppText.js'
import { Icon } from './Icon.js'
import { IconButton } from './IconButton.js'
import { Touchable } from './Touchable.js'

/** The header of a pushed route. Children are its actions. */
export function ScreenHeader({ title, subtitle, onTitlePress, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  const titles = (
    <>
      <AppText variant="heading" role="heading" numberOfLines={1}>
        {title}
      </AppText>
      {subtitle ? (
        <View className="flex-row items-center gap-1">
          <AppText variant="caption" color="secondary" numberOfLines={2} className="shrink">
            {subtitle}
          </AppText>
          {onTitlePress && <Icon name="chevron-down" size={13} color="secondary" />}
        </View>
      ) : null}
    </>
  )

  return (
    <View className="min-h-[56px] flex-row items-center gap-1 py-1 pl-1 pr-2">
      <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      {onTitlePress ? (
        <Touchable isFlat onPress={onTitlePress} className="min-h-12 flex-1 justify-center">
          {titles}
        </Touchable>
      ) : (
        <View className="flex-1">{titles}</View>
      )}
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
