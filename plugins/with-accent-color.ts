import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins'

const COLOR_NAME = 'colorAccent'

/** Sets the color of Android's date picker, text cursor and selection handles. */
export default function withAccentColor(
  config: ExpoConfig,
  { light, dark }: { light: string; dark: string }
): ExpoConfig {
  const { Colors, Styles } = AndroidConfig
  config = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light })
    return modConfig
  })
  config = withAndroidColorsNight(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark })
    return modConfig
  })
  return withAndroidStyles(config, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    })
    return modConfig
  })
}
