import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper'

import { ErrorBoundary } from '../components/ErrorBoundary.js'
import { createNavigationTheme, createPaperTheme } from '../components/libraryThemes.js'
import { SheetBackground, SheetPresenceProvider } from '../components/SheetPresence.js'
import { StorageNotices } from '../components/StorageNotices.js'
import { useTheme } from '../components/ThemeProvider.js'
import { useReducedMotion } from '../hooks/useReducedMotion.js'
import { AbsenceSheet } from './live/AbsenceSheet.js'
import { ROUTES } from './routes.js'

const Stack = createNativeStackNavigator()

function RouteStack() {
  const isMotionReduced = useReducedMotion()
  return (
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
  )
}

export function AppNavigator({ children }) {
  const isMotionReduced = useReducedMotion()
  const theme = useTheme()
  const navigationTheme = useMemo(() => createNavigationTheme(theme.colors), [theme])
  const paperTheme = useMemo(
    () => createPaperTheme(theme.colors, isMotionReduced),
    [theme, isMotionReduced]
  )

  return (
    <ErrorBoundary>
      <NavigationContainer theme={navigationTheme}>
        {/* Android is edge to edge, so the window keeps its size there too. */}
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <View className="flex-1">
            <SheetPresenceProvider>
              <PaperProvider theme={paperTheme}>
                {/* PaperProvider resets animation.scale to 1, which would undo Reduce Motion. */}
                <PaperThemeProvider theme={paperTheme}>
                  <SheetBackground>
                    <StorageNotices>
                      <RouteStack />
                    </StorageNotices>
                  </SheetBackground>
                  <AbsenceSheet />
                  {children}
                </PaperThemeProvider>
              </PaperProvider>
            </SheetPresenceProvider>
          </View>
        </KeyboardAvoidingView>
      </NavigationContainer>
    </ErrorBoundary>
  )
}
