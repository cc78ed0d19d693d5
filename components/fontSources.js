import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium'
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'

import { fontFamilies } from './theme.js'

export const fontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.display]: SpaceGrotesk_500Medium,
  Ionicons: ioniconsFont,
}
