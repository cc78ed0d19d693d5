import { View } from 'react-native'

import { Readout } from '../../../components/Readout.js'

/** `counts` is a list of `{ label, count }`. */
export function CountTiles({ counts }) {
  return (
    <View className="flex-row justify-between gap-2 rounded-card bg-raised px-3.5 py-3">
      {counts.map(({ label, count }) => (
        <Readout key={label} label={label} value={String(count)} className="grow" />
      ))}
    </View>
  )
}
