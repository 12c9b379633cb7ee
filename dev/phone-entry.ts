import { registerRootComponent, reloadAppAsync } from 'expo'
import { registerDevMenuItems } from 'expo-dev-client'
import { createApp } from '@/createApp'
import { createDeviceAdapters } from '@/infrastructure/device/device-adapters'
import { DeviceDatePicker } from '@/infrastructure/device/DeviceDatePicker'
import { loadSample, SAMPLE_NAMES } from './samples/load-sample'

const adapters = createDeviceAdapters()

void registerDevMenuItems(
  SAMPLE_NAMES.map((sampleName) => ({
    name: `Replace data with sample: ${sampleName}`,
    callback: () => void loadSample(adapters, sampleName).then(() => reloadAppAsync()),
  }))
)

registerRootComponent(createApp(adapters, DeviceDatePicker))
