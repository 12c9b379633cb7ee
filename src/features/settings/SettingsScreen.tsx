import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText } from '@/shared/components/AppText'
import { FieldRow } from '@/shared/components/FieldRow'
import { MenuRow } from '@/shared/components/MenuRow'
import { Notice } from '@/shared/components/Notice'
import { Section } from '@/shared/components/Section'
import { StorageStatusView } from '@/shared/components/StorageProblem'
import { TabHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { DataSection } from './components/DataSection'
import { RemindersSection } from './components/RemindersSection'

export function SettingsScreen(): ReactElement {
  const { catalog } = useServices()
  const isStorageReady = useAppStore('storage', (state) => state.status === 'ready')
  return (
    <ScrollScreen isTab header={<TabHeader title="Settings" />}>
      <Notice
        tone="primary"
        icon="shield-checkmark-outline"
        title="Nothing leaves this device"
        message="No account, no analytics, no tracking."
      />
      {isStorageReady ? (
        <>
          <RemindersSection />
          <DataSection />
        </>
      ) : (
        <StorageStatusView />
      )}
      <Section title="About">
        <FieldRow icon="library-outline" label="Catalog">
          <AppText variant="caption" color="neutral">
            {catalog.getMeta().version}
          </AppText>
        </FieldRow>
        <MenuRow
          icon="calculator-outline"
          label="Scores and sources"
          onPress={() => router.navigate('/sources')}
        />
        <FieldRow icon="information-circle-outline" label="Offboard">
          <AppText variant="caption" color="neutral">
            {Constants.expoConfig?.version}
          </AppText>
        </FieldRow>
      </Section>
    </ScrollScreen>
  )
}
