import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from './AppText.js'
import { Icon } from './Icon.js'
import { Touchable } from './Touchable.js'

const TABS = [
  { routeName: 'Home', icon: 'home-outline' },
  { routeName: 'Journal', icon: 'journal-outline' },
  { routeName: 'Targets', icon: 'locate-outline' },
  { routeName: 'Settings', icon: 'settings-outline' },
]

/** A bottom bar, or a left rail. Home stays at the base of the stack, so Back returns to it. */
export function NavigationBar({ currentTab, isRail = false }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()

  function openTab(routeName) {
    if (routeName === currentTab) return
    if (routeName === 'Home') navigation.popToTop()
    else if (currentTab === 'Home') navigation.navigate(routeName)
    else navigation.replace(routeName)
  }

  return (
    <View
      role="tablist"
      className={`border-hairline ${isRail ? 'w-20 justify-center gap-3 border-r' : 'flex-row border-t px-2 pt-1.5'}`}
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      {TABS.map(({ routeName, icon }) => {
        const isCurrent = routeName === currentTab
        const color = isCurrent ? 'primary' : 'secondary'
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(`tabs.${routeName}`)}
            aria-selected={isCurrent}
            onPress={() => openTab(routeName)}
            className={`min-h-12 items-center gap-0.5 ${isRail ? '' : 'flex-1'}`}
          >
            <View
              className={`h-8 w-12 items-center justify-center rounded-control ${isCurrent ? 'bg-raised' : 'bg-background'}`}
            >
              <Icon name={icon} size={21} color={color} />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {t(`tabs.${routeName}`)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
