import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Chip } from '@/shared/components/Chip'
import { Notice } from '@/shared/components/Notice'
import { NumberedSteps } from '@/shared/components/NumberedSteps'
import { Section } from '@/shared/components/Section'
import { layout } from '@/shared/theme'
import { EXPORT_STEPS, type PasswordManager } from '../import-texts'

const PASSWORD_MANAGERS = Object.keys(EXPORT_STEPS) as PasswordManager[]

export function ExportInstructions(): ReactElement {
  const [manager, setManager] = useState<PasswordManager>('Chrome')
  return (
    <>
      <Section title="Where are your passwords?">
        <View style={layout.wrappingRow}>
          {PASSWORD_MANAGERS.map((name) => (
            <Chip
              key={name}
              label={name}
              isChecked={name === manager}
              onPress={() => setManager(name)}
            />
          ))}
        </View>
      </Section>
      <Section title={`Export from ${manager}`} hasDivider>
        <NumberedSteps
          steps={[...EXPORT_STEPS[manager], 'Save the file to this phone, and choose it below.']}
        />
      </Section>
      <Notice
        tone="success"
        icon="lock-closed-outline"
        message="Offboard takes only websites and usernames from the file. Delete the export afterwards: it holds your passwords."
      />
    </>
  )
}
