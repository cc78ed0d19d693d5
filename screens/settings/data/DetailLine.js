import { View } from 'react-native'

import { AppText } from '../../../components/AppText.js'
import { Icon } from '../../../components/Icon.js'

export function DetailLine({ icon, iconColor = 'secondary', children }) {
  return (
    <View className="flex-row items-center gap-2.5 px-1">
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="small" className="flex-1">
        {children}
      </AppText>
    </View>
  )
}
