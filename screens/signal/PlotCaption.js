import { memo } from 'react'
import { View } from 'react-native'

import { AppText } from '../../components/AppText.js'
import { Icon } from '../../components/Icon.js'
import { PLOT_FONT_SIZE } from '../../components/plots/usePlotFonts.js'
import { Touchable } from '../../components/Touchable.js'

const TEXT_STYLE = { fontSize: PLOT_FONT_SIZE }
// On Android a view with no background or border lets touches through to the plot's gestures.
const ACTION_CLASS = 'h-12 max-w-full border-l-4 border-transparent'

function CaptionText({ color = 'secondary', ...textProps }) {
  return (
    <AppText
      variant="caption"
      color={color}
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={TEXT_STYLE}
      {...textProps}
    />
  )
}

/** The row above a plot. Its one action extends down over the plot to be 48 points high. */
export const PlotCaption = memo(function PlotCaption({ caption, axisTitle, action, onAction }) {
  return (
    <View pointerEvents="box-none" className="absolute left-2 right-0 top-0 flex-row items-start">
      <View pointerEvents="none" className="flex-1">
        <CaptionText>{caption}</CaptionText>
      </View>
      {axisTitle ? <CaptionText>{axisTitle}</CaptionText> : null}
      <View pointerEvents="box-none" className={axisTitle ? 'flex-1 items-end' : 'items-end'}>
        {action ? (
          <Touchable isFlat aria-label={action} onPress={onAction} className={ACTION_CLASS}>
            <View className="flex-row items-center gap-0.5">
              <CaptionText color="accentText" className="shrink">
                {action}
              </CaptionText>
              <Icon name="chevron-forward" size={12} color="accentText" />
            </View>
          </Touchable>
        ) : null}
      </View>
    </View>
  )
})
