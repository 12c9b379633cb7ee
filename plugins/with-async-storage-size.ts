import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins'

/**
 * Sets the maximum size of AsyncStorage's Android database. The default of 6 MB is about the size
 * of the notes alone in a full checklist: 2,000 items × 1,000 characters × 3 UTF-8 bytes.
 */
export default function withAsyncStorageSize(
  config: ExpoConfig,
  { sizeInMegabytes }: { sizeInMegabytes: number }
): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes)
    )
    return modConfig
  })
}
