import type { ExpoConfig } from 'expo/config'
import { withEntitlementsPlist } from 'expo/config-plugins'

/**
 * Deletes the push entitlement that expo-notifications adds; local notifications don't need it.
 * Mods run in reverse order, so this plugin must be the first entry of `plugins` in app.json.
 */
export default function withNoPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment']
    return modConfig
  })
}
