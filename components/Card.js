import { Children } from 'react'
import { View } from 'react-native'

const CLASS_BY_TONE = {
  neutral: 'border-hairline bg-card',
  amber: 'border-amber-outline bg-amber-tint',
  accent: 'border-accent bg-accent-tint',
  danger: 'border-danger bg-card',
}

export function Card({ tone = 'neutral', className = '', ...viewProps }) {
  return (
    <View
      className={`overflow-hidden rounded-card border ${CLASS_BY_TONE[tone]} ${className}`}
      {...viewProps}
    />
  )
}

/** A card of rows with a separator between each pair. */
export function ListCard({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} className={index > 0 ? 'border-t border-hairline' : ''}>
          {child}
        </View>
      ))}
    </Card>
  )
}

/** One row's share of a ListCard, for virtualized lists that render rows separately. */
export function ListCardSlice({ isFirst, isLast, children }) {
  const topClass = isFirst ? 'rounded-t-card border-t' : ''
  const bottomClass = isLast ? 'rounded-b-card' : ''
  return (
    <View
      className={`overflow-hidden border-x border-b border-hairline bg-card ${topClass} ${bottomClass}`}
    >
      {children}
    </View>
  )
}
