import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, type IconName } from '@/shared/components/Icon'
import { textVariants, useTheme } from '@/shared/theme'

const TAB_BAR_HEIGHT = 58

const TABS: { name: string; title: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'index', title: 'Catalog', icon: 'search-outline', selectedIcon: 'search' },
  {
    name: 'cleanup',
    title: 'Cleanup',
    icon: 'checkmark-circle-outline',
    selectedIcon: 'checkmark-circle',
  },
  { name: 'insights', title: 'Insights', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  { name: 'settings', title: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
]

export function TabLayout(): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.neutral,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...textVariants.small, fontWeight: 'normal' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon, selectedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? selectedIcon : icon}
                size={24}
                color={focused ? 'primary' : 'neutral'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
