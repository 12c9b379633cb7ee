import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { hideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StorageProblemSheet } from '@/shared/components/StorageProblem'
import { ToastView } from '@/shared/layout/ToastView'
import { useAppStore } from '@/shared/providers/AppContext'
import { ThemeProviders } from '@/shared/providers/ThemeProviders'
import { layout, spacing } from '@/shared/theme'
import { FONT_SOURCES } from './fonts'
import { useAppLifecycle } from './hooks/useAppLifecycle'
import { useNotificationTaps } from './hooks/useNotificationTaps'
import { useToastLifecycle } from './hooks/useToastLifecycle'

/** A native modal presentation would cover the bottom sheets on iOS, so these are plain pushes. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const canRender = areFontsLoaded || fontError !== null
  useAppLifecycle()

  useEffect(() => {
    if (canRender) void hideAsync()
  }, [canRender])

  if (!canRender) return null
  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <ThemeProviders>
          <BottomSheetModalProvider>
            <StatusBar style="auto" />
            <RootStack />
            <StorageProblemSheet />
            <GlobalListeners />
          </BottomSheetModalProvider>
          <ToastAboveSheet />
        </ThemeProviders>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}

function RootStack(): ReactElement {
  const isCoveredBySheet = useAppStore('sheet', (state) => state.openSheetCount > 0)
  return (
    <View aria-hidden={isCoveredBySheet} collapsable={false} style={layout.fill}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(modal)/request/[companyId]" options={MODAL_OPTIONS} />
        <Stack.Screen name="(modal)/add-company" options={MODAL_OPTIONS} />
      </Stack>
    </View>
  )
}

/** A screen shows the toast above its own footer, where an open sheet would cover it. */
function ToastAboveSheet(): ReactElement | null {
  const insets = useSafeAreaInsets()
  const isSheetOpen = useAppStore('sheet', (state) => state.openSheetCount > 0)
  return isSheetOpen ? <ToastView position={{ top: insets.top + spacing.md }} /> : null
}

/** A component of its own, so that a toast does not re-render the navigator. */
function GlobalListeners(): null {
  useNotificationTaps()
  useToastLifecycle()
  return null
}
