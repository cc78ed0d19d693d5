import { useTranslation } from 'react-i18next'
import { Snackbar } from 'react-native-paper'

import { AppText } from '../../components/AppText.js'
import { radii } from '../../components/theme.js'
import { useTheme } from '../../components/ThemeProvider.js'

export const UNDO_DURATION_MS = 10_000

// Screen has applied the safe-area insets already.
const WRAPPER_STYLE = { paddingBottom: 4, paddingHorizontal: 8 }

/** Offers to restore `deletedTargets`. Each further deletion restarts the timeout. */
export function UndoSnackbar({ deletedTargets, onUndo, onDismiss }) {
  const { t } = useTranslation('targets')
  const { colors } = useTheme()
  if (deletedTargets.length === 0) return null
  return (
    <Snackbar
      key={deletedTargets.length}
      visible
      duration={UNDO_DURATION_MS}
      onDismiss={onDismiss}
      action={{ label: t('common:undo'), onPress: onUndo, contentStyle: { minHeight: 48 } }}
      wrapperStyle={WRAPPER_STYLE}
      style={{ borderRadius: radii.control, borderWidth: 1, borderColor: colors.outline }}
    >
      <AppText numberOfLines={2}>
        {t('deleted', { count: deletedTargets.length, name: deletedTargets[0].name })}
      </AppText>
    </Snackbar>
  )
}
