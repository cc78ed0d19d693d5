import { View } from 'react-native'

import { AppText } from './AppText.js'
import { Card } from './Card.js'
import { Icon } from './Icon.js'
import { Touchable } from './Touchable.js'

const APPEARANCE_BY_TONE = {
  neutral: { icon: 'information-circle-outline', color: 'secondary' },
  amber: { icon: 'warning-outline', color: 'amber' },
  accent: { icon: 'checkmark-circle-outline', color: 'accentText' },
  danger: { icon: 'alert-circle-outline', color: 'danger' },
}

/** An inline message, with an optional `title` and one action. */
export function Notice({ tone = 'neutral', icon, title, message, actionLabel, onAction }) {
  const appearance = APPEARANCE_BY_TONE[tone]
  return (
    <Card tone={tone} className="min-h-12 flex-row items-center gap-2.5 px-3.5" aria-live="polite">
      <Icon name={icon ?? appearance.icon} color={appearance.color} />
      <View className="flex-1 py-2.5">
        {title ? <AppText variant="smallStrong">{title}</AppText> : null}
        {message ? (
          <AppText variant="small" color={title ? 'secondary' : 'primary'}>
            {message}
          </AppText>
        ) : null}
      </View>
      {actionLabel ? (
        <Touchable onPress={onAction} className="min-h-12 min-w-12 items-end justify-center">
          <AppText variant="smallStrong" color="accentText">
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </Card>
  )
}
