import { View } from 'react-native'

import { Row } from './Row.js'

// Drawn from theme colours: the system switch has a white thumb on iOS, which night vision must
// not show.
function SwitchTrack({ isOn }) {
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full px-0.5 ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'}`}
    >
      <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-thumb-on' : 'bg-primary'}`} />
    </View>
  )
}

/** A Row that toggles when pressed anywhere. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      hasHaptics
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
      {...rowProps}
    />
  )
}
