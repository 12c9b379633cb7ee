import { registerRootComponent } from 'expo'
import { createApp } from '@/createApp'
import { createDeviceAdapters } from '@/infrastructure/device/device-adapters'
import { DeviceDatePicker } from '@/infrastructure/device/DeviceDatePicker'

registerRootComponent(createApp(createDeviceAdapters(), DeviceDatePicker))
