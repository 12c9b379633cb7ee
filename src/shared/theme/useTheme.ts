import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { darkColors, lightColors, type Colors } from './colors'

export interface Theme {
  mode: 'light' | 'dark'
  colors: Colors
}

export const LIGHT_THEME: Theme = { mode: 'light', colors: lightColors }
export const DARK_THEME: Theme = { mode: 'dark', colors: darkColors }

export const ThemeContext = createContext(LIGHT_THEME)

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Returns a hook that selects the light or dark result of `defineStyles`. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles
): () => Styles {
  const stylesByMode = {
    light: StyleSheet.create(defineStyles(lightColors)),
    dark: StyleSheet.create(defineStyles(darkColors)),
  }
  return function useStyles() {
    return stylesByMode[useTheme().mode]
  }
}
