import path from 'node:path'
import type { ExpoConfig } from 'expo/config'
import { withDangerousMod, XML } from 'expo/config-plugins'

const RELEASE_MANIFEST_PATH = 'app/src/release/AndroidManifest.xml'
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
}

/** Removes the INTERNET permission from Android release builds. Debug builds need it for Metro. */
export default function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH),
        xml: RELEASE_MANIFEST,
      })
      return modConfig
    },
  ])
}
