import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { OutlinedCard } from '@/shared/components/Card'
import { Definition } from '@/shared/components/Definition'
import { Icon } from '@/shared/components/Icon'
import { MessageView } from '@/shared/components/MessageView'
import { Notice } from '@/shared/components/Notice'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { layout, spacing } from '@/shared/theme'

const METHODS = [
  {
    route: '/find-accounts/popular',
    icon: 'apps-outline',
    label: 'Pick from popular services',
    description: 'Tap the logos you recognise. No file needed.',
  },
  {
    route: '/find-accounts/import',
    icon: 'document-text-outline',
    label: 'Import a password export',
    description: 'Finds every site that you saved a login for.',
  },
] as const

export function FindAccountsScreen(): ReactElement {
  return (
    <ScrollScreen header={<StackHeader title="Find my accounts" />}>
      <MessageView
        icon="key-outline"
        title="Which accounts have you forgotten?"
        message="Choose what to close, and get a plan ranked by privacy risk."
      >
        {METHODS.map(({ route, icon, label, description }) => (
          <SpringPressable
            key={route}
            aria-label={label}
            accessibilityHint={description}
            onPress={() => router.navigate(route)}
          >
            <OutlinedCard style={[layout.row, { gap: spacing.md }]}>
              <Icon name={icon} size={28} />
              <View style={layout.fill}>
                <Definition term={label} description={description} />
              </View>
              <Icon name="chevron-forward" size={18} color="neutral" />
            </OutlinedCard>
          </SpringPressable>
        ))}
      </MessageView>
      <Notice
        tone="success"
        icon="lock-closed-outline"
        message="It all happens on this phone. Offboard never reads your inbox, and keeps no passwords."
      />
    </ScrollScreen>
  )
}
