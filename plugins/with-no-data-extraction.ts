import path from 'node:path'
import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins'

const RULES_NAME = 'data_extraction_rules'
const RULES_PATH = `app/src/main/res/xml/${RULES_NAME}.xml`
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }
const RULES = {
  'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
}

function withRulesFile(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, RULES_PATH),
        xml: RULES,
      })
      return modConfig
    },
  ])
}

/** On Android 12+, `allowBackup: false` does not disable device-to-device transfer. */
export default function withNoDataExtraction(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`
    return modConfig
  })
}
