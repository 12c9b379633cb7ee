import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import type { FontSource } from 'expo-font'
import { fontFamilies } from '@/shared/theme'

export const FONT_SOURCES: Record<string, FontSource> = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.extrabold]: Inter_800ExtraBold,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
}
