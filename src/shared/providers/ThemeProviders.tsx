import { createTheme, ThemeProvider as ElementsThemeProvider } from '@rneui/themed'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { useMemo, type PropsWithChildren, type ReactElement } from 'react'
import { useTheme } from '../theme'

/** Passes the app's colours to the navigator and to React Native Elements. */
export function ThemeProviders({ children }: PropsWithChildren): ReactElement {
  const { mode, colors } = useTheme()
  const elementsTheme = useMemo(() => {
    const elementColors = {
      primary: colors.primary,
      background: colors.background,
      divider: colors.border,
    }
    return createTheme({ mode, lightColors: elementColors, darkColors: elementColors })
  }, [mode, colors])
  const navigationTheme = useMemo(() => {
    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme
    const { primary, background, surface, text, border } = colors
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
    }
  }, [mode, colors])

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <ElementsThemeProvider theme={elementsTheme}>{children}</ElementsThemeProvider>
    </NavigationThemeProvider>
  )
}
