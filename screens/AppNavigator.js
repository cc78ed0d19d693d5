import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { StatusBar } from 'expo-status-bar'
import { useMemo } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { ErrorBoundary } from '../components/ErrorBoundary.js'
import { createNavigationTheme, createPaperTheme } from '../components/libraryThemes.js'
import { StorageNotices } from '../components/StorageNotices.js'
import { themes } from '../components/theme.js'
import { ThemeProvider } from '../components/ThemeProvider.js'
import { useReducedMotion } from '../hooks/useReducedMotion.js'
import { useSettingsStore } from '../hooks/useStores.js'
import { AbsenceSheet } from './live/AbsenceSheet.js'
import { ROUTES } from './routes.js'

const Stack = createNativeStackNavigator()

export function AppNavigator({ children }) {
  const hasNightVision = useSettingsStore((state) => state.settings.nightVision)
  const isMotionReduced = useReducedMotion()
  const theme = hasNightVision ? themes.night : themes.standard
  const navigationTheme = useMemo(() => createNavigationTheme(theme.colors), [theme])
  const paperTheme = useMemo(
    () => createPaperTheme(theme.colors, isMotionReduced),
    [theme, isMotionReduced]
  )

  return (
    <ThemeProvider theme={theme}>
      {/* The system draws the status bar in white, which night vision must not show. */}
      <StatusBar style="light" hidden={hasNightVision} />
      <ErrorBoundary>
        <NavigationContainer theme={navigationTheme}>
          {/* Android is edge to edge, so the window keeps its size there too. */}
          <KeyboardAvoidingView behavior="padding" className="flex-1">
            <View className="flex-1">
              <PaperProvider theme={paperTheme}>
                <StorageNotices>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    {ROUTES.map(({ name, component, isTab }) => (
                      <Stack.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{
                          animation: isTab || isMotionReduced ? 'none' : 'default',
                          gestureEnabled: !isTab,
                          // A swipe that starts inside the screen belongs to its plot or slider.
                          fullScreenGestureEnabled: false,
                        }}
                      />
                    ))}
                  </Stack.Navigator>
                </StorageNotices>
                <AbsenceSheet />
                {children}
              </PaperProvider>
            </View>
          </KeyboardAvoidingView>
        </NavigationContainer>
      </ErrorBoundary>
    </ThemeProvider>
  )
}
