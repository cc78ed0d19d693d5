import { View } from 'react-native'

import { AppText } from './AppText.js'
import { Card } from './Card.js'
import { Icon } from './Icon.js'

/** A card in place of missing content. Children are the actions that lead on from it. */
export function EmptyState({ icon, iconColor = 'secondary', title, message, children }) {
  return (
    <Card className="items-center gap-1.5 p-5">
      {icon ? (
        <View className="pb-1.5 pt-1">
          <Icon name={icon} size={34} color={iconColor} />
        </View>
      ) : null}
      <AppText variant={message ? 'strong' : 'body'} className="text-center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" color="secondary" className="text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="w-full max-w-[320px] gap-2 pt-2">{children}</View> : null}
    </Card>
  )
}
