import { memo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { ReduceMotion } from 'react-native-reanimated'

import { AppText } from '../../components/AppText.js'
import { Icon } from '../../components/Icon.js'
import { Row } from '../../components/Row.js'
import { describeTrend } from '../../components/sky/describeVisibility.js'
import { Touchable } from '../../components/Touchable.js'
import { formatDegrees, formatPosition } from '../../domain/sky/coordinates.js'
import { computeVisibility } from '../../domain/sky/visibility.js'
import { useReducedMotion } from '../../hooks/useReducedMotion.js'

const NO_ANIMATION = { reduceMotion: ReduceMotion.Always }

function TargetElevation({ target, site, timeMs }) {
  const { t } = useTranslation('sky')
  const visibility = timeMs === null ? null : computeVisibility(target, site, timeMs)
  return (
    <View className="min-h-[38px] min-w-[64px] items-end">
      {visibility && (
        <>
          <AppText
            variant="heading"
            color={visibility.isUp ? 'trace' : 'secondary'}
            isTabular
            style={{ fontSize: 18, lineHeight: 22 }}
          >
            {formatDegrees(visibility.altitudeDeg)}
          </AppText>
          <AppText variant="caption" color="secondary" isTabular maxFontSizeMultiplier={1.3}>
            {describeTrend(t, visibility)}
          </AppText>
        </>
      )}
    </View>
  )
}

// Hidden from screen readers, which delete through the row's accessibility action.
function DeleteAction({ onPress }) {
  const { t } = useTranslation()
  return (
    <Touchable
      isFlat
      hasHaptics
      aria-hidden
      onPress={onPress}
      className="w-[84px] items-center justify-center gap-0.5 bg-danger-fill"
    >
      <Icon name="trash-outline" color="onDanger" />
      <AppText variant="caption" color="onDanger" maxFontSizeMultiplier={1.3}>
        {t('delete')}
      </AppText>
    </Touchable>
  )
}

/** `onAction(actionName, target)` receives 'open', 'observe', 'edit' or 'delete'. */
export const TargetRow = memo(function TargetRow({ target, bandName, site, timeMs, onAction }) {
  const { t } = useTranslation('targets')
  const isMotionReduced = useReducedMotion()
  // The release that ends a swipe must not also open the target.
  const isSwipedRef = useRef(false)
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      animationOptions={isMotionReduced ? NO_ANIMATION : undefined}
      renderRightActions={() => <DeleteAction onPress={() => onAction('delete', target)} />}
    >
      <View className="bg-card">
        <Row
          title={target.name}
          subtitle={[formatPosition(target), bandName].filter(Boolean).join(' · ')}
          trailing={site && <TargetElevation target={target} site={site} timeMs={timeMs} />}
          hasChevron={!site}
          onPress={() => !isSwipedRef.current && onAction('open', target)}
          accessibilityActions={[
            { name: 'observe', label: t('observe') },
            { name: 'edit', label: t('edit') },
            { name: 'delete', label: t('common:delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, target)}
        />
      </View>
    </Swipeable>
  )
})
