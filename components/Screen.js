import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js'
import { useIsLandscape } from '../hooks/useIsLandscape.js'
import { FormScrollView } from './FormScrollView.js'
import { NavigationBar } from './NavigationBar.js'

/**
 * The frame of every route: safe areas, `header`, the content, and `footer` above the keyboard.
 * `tab` names the navigation bar's current item, on the four routes that show the bar. With
 * `isScrollable` false the content fills the frame and brings its own gutter.
 */
export function Screen({ tab, header, footer, isScrollable = true, children }) {
  const insets = useSafeAreaInsets()
  const isLandscape = useIsLandscape()
  const isKeyboardVisible = useIsKeyboardVisible()
  const hasRail = Boolean(tab) && isLandscape
  const hasBottomBar = Boolean(tab) && !isLandscape && !isKeyboardVisible
  const bottomInset = hasBottomBar || isKeyboardVisible ? 0 : insets.bottom

  return (
    <View
      className="flex-1 flex-row bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {hasRail && <NavigationBar currentTab={tab} isRail />}
      <View className="flex-1">
        {!(isLandscape && isKeyboardVisible) && header}
        {isScrollable ? (
          <FormScrollView className="flex-1" contentClassName="gap-3 px-4 pb-4 pt-1">
            {children}
            {!footer && <View style={{ height: bottomInset }} />}
          </FormScrollView>
        ) : (
          <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
            {children}
          </View>
        )}
        {footer && (
          <View
            className={`gap-2 px-4 pt-2 ${isScrollable ? 'border-t border-hairline' : ''}`}
            style={{ paddingBottom: Math.max(bottomInset, 12) }}
          >
            {footer}
          </View>
        )}
        {hasBottomBar && <NavigationBar currentTab={tab} />}
      </View>
    </View>
  )
}
