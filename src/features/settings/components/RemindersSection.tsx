import type { ReactElement } from 'react'
import { View } from 'react-native'
import { FOLLOW_UP_DAY_OPTIONS } from '@/core/domain/settings/settings.schema'
import { AppText } from '@/shared/components/AppText'
import { SwitchRow } from '@/shared/components/FieldRow'
import { ReminderNotice } from '@/shared/components/ReminderNotice'
import { Section } from '@/shared/components/Section'
import { SegmentedControl } from '@/shared/components/SegmentedControl'
import { useAppStore } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

const INTERVAL_OPTIONS = FOLLOW_UP_DAY_OPTIONS.map((value) => ({ value, label: `${value} days` }))

export function RemindersSection(): ReactElement {
  const { settings, updateSettings } = useAppStore('settings', (state) => state)
  return (
    <Section title="Reminders">
      <ReminderNotice />
      <SwitchRow
        icon="notifications-outline"
        label="Reminders"
        value={settings.remindersOn}
        onChange={(remindersOn) => updateSettings({ remindersOn })}
      />
      <View style={layout.tightStack}>
        <SegmentedControl
          label="Follow up after"
          options={INTERVAL_OPTIONS}
          value={settings.followUpDays}
          onChange={(followUpDays) => updateSettings({ followUpDays })}
        />
        <AppText variant="caption" color="neutral">
          {settings.remindersOn
            ? 'Applies to new requests. You also get a summary on Sundays while accounts are open.'
            : "Reminders are off. Their dates are kept, and you won't be notified."}
        </AppText>
      </View>
    </Section>
  )
}
