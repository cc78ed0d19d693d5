import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { Icon } from '../../components/Icon.js'
import { IconButton } from '../../components/IconButton.js'
import { fontFamilies } from '../../components/theme.js'
import { useTheme } from '../../components/ThemeProvider.js'

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 10,
  fontFamily: fontFamilies.regular,
  fontSize: 15,
  outlineStyle: 'solid',
  outlineWidth: 0,
}

// Paper's Searchbar always renders two icon buttons, which a screen reader finds even when inert.
export function SearchField({ value, onChange }) {
  const { t } = useTranslation('journal')
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      className={`flex-row items-center rounded-control border bg-card pl-3.5 ${isFocused ? 'border-accent' : 'border-hairline'}`}
    >
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={t('search')}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={t('searchPlaceholder')}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.3}
        style={[INPUT_STYLE, { color: colors.primary }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}
