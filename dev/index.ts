import '@expo/metro-runtime'
import { Platform } from 'react-native'

// Each entry is required on demand: the device adapters do not load in a browser.
if (Platform.OS === 'web') require('./preview/entry')
else require('./phone-entry')
