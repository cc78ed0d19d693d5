import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js'
import { useIsLandscape } from '../hooks/useIsLandscape.js'
import { AppText } from './AppText.js'
import { FormScrollView } from './FormScrollView.js'
import { IconButton } from './IconButton.js'
import { useSheetPresence } from './SheetPresence.js'

const MAX_WIDTH = 560
const WRAPPER_STYLE = {
  top: '4%',
  justifyContent: 'flex-end',
  alignItems: 'center',
  marginBottom: 0,
}

// On iOS, Paper applies width to an outer view, and maxWidth and maxHeight to an inner one. There a
// maxWidth would align the sheet left, and a maxHeight below 100% would leave a gap under it.
const getSurfaceStyle = (windowWidth) => ({
  width: Math.min(windowWidth, MAX_WIDTH),
  maxHeight: '100%',
})

function SheetSurface({ title, onClose, isDismissable, footer, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isKeyboardVisible = useIsKeyboardVisible()
  const isLandscape = useIsLandscape()
  useSheetPresence()
  return (
    <View
      className="shrink rounded-t-sheet border-x border-t border-hairline bg-card pt-2"
      style={{ paddingBottom: isKeyboardVisible ? 8 : Math.max(insets.bottom, 16) }}
    >
      {!(isLandscape && isKeyboardVisible) && (
        <View className="min-h-[52px] flex-row items-center pl-4 pr-1">
          <AppText variant="heading" role="heading" className="flex-1 py-2">
            {title}
          </AppText>
          {isDismissable && (
            <IconButton icon="close" color="secondary" label={t('close')} onPress={onClose} />
          )}
        </View>
      )}
      <FormScrollView className="shrink grow-0" contentClassName="gap-3 px-4 pt-1">
        {children}
      </FormScrollView>
      {footer && <View className="flex-row gap-2.5 px-4 pt-4">{footer}</View>}
    </View>
  )
}

/**
 * A bottom sheet whose content scrolls above `footer`, a row of buttons.
 *
 * A Portal passes props on one render late, which moves the caret of a controlled text field. Keep
 * a field's text in a component inside the sheet.
 */
export function Sheet({ isVisible, onClose, isDismissable = true, ...surfaceProps }) {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  if (!isVisible) return null
  return (
    <Portal>
      <Modal
        visible
        dismissable={isDismissable}
        onDismiss={isDismissable ? onClose : undefined}
        overlayAccessibilityLabel={t('dismissSheet')}
        style={WRAPPER_STYLE}
        contentContainerStyle={getSurfaceStyle(width)}
      >
        <SheetSurface onClose={onClose} isDismissable={isDismissable} {...surfaceProps} />
      </Modal>
    </Portal>
  )
}
