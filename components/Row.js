import { View } from 'react-native'

import { AppText } from './AppText.js'
import { Icon } from './Icon.js'
import { Touchable } from './Touchable.js'

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-3'

/** The rounded square that leads a row. It holds `icon`, or any children. */
export function RowTile({ icon, color, children }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-control bg-raised">
      {icon ? <Icon name={icon} color={color} /> : children}
    </View>
  )
}

/**
 * A list row: `leading` node, title over subtitle, `value` text, `trailing` node, chevron.
 * `isTrailingBesideTitle` leaves the whole width to the subtitle.
 */
export function Row({
  title,
  titleColor = 'primary',
  subtitle,
  value,
  leading,
  trailing,
  isTrailingBesideTitle = false,
  hasChevron = false,
  onPress,
  ...containerProps
}) {
  const content = (
    <>
      {leading}
      <View className="shrink grow gap-px">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText color={titleColor} numberOfLines={3} className="shrink">
            {title}
          </AppText>
          {isTrailingBesideTitle && trailing}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="secondary" numberOfLines={1} className="max-w-[55%] text-right">
          {value}
        </AppText>
      ) : null}
      {!isTrailingBesideTitle && trailing}
      {hasChevron && <Icon name="chevron-forward" size={17} color="secondary" />}
    </>
  )
  return onPress ? (
    <Touchable isFlat onPress={onPress} className={ROW_CLASS} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS} {...containerProps}>
      {content}
    </View>
  )
}
