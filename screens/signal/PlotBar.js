import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { IconButton } from '../../components/IconButton.js'
import { Touchable } from '../../components/Touchable.js'

/** A bar under or over a plot: `title` and `detail`, any controls, and a close button. */
export function PlotBar({ title, detail, closeLabel, onClose, children }) {
  return (
    <View className="min-h-12 flex-row items-center rounded-control border border-outline bg-raised pl-3">
      <View accessible className="min-w-20 shrink py-1">
        <AppText variant="smallStrong" isTabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" isTabular maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
      </View>
      <View className="grow flex-row items-center justify-end">{children}</View>
      <IconButton icon="close" color="secondary" label={closeLabel} onPress={onClose} />
    </View>
  )
}

export function TextAction({ label, ...touchableProps }) {
  return (
    <Touchable className="min-h-12 min-w-12 items-center justify-center px-2" {...touchableProps}>
      <AppText variant="smallStrong" color="accentText" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  )
}
