import { createTheme, ThemeProvider as ElementsThemeProvider } from '@rneui/themed'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { useMemo, type PropsWithChildren, type ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme/useTheme'

/** Passes the system's light or dark theme to the app, the navigator and React Native Elements. */
export function ThemeProviders({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
  const { mode, colors } = theme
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
      <ElementsThemeProvider theme={elementsTheme}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </ElementsThemeProvider>
    </NavigationThemeProvider>
  )
}
