import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { FoundAccount } from '@/core/domain/login/login.types'
import { AppText } from '@/shared/components/AppText'
import { Notice } from '@/shared/components/Notice'
import { ScreenList } from '@/shared/components/ScreenList'
import { SectionTitle } from '@/shared/components/Section'
import { TextButton } from '@/shared/components/TextButton'
import { StackHeader } from '@/shared/layout/Headers'
import { ScreenLayout } from '@/shared/layout/ScreenLayout'
import { layout, spacing } from '@/shared/theme'
import { useSelection } from '../hooks/useSelection'
import { AddSelectedButton } from './AddSelectedButton'
import { FoundAccountRow } from './FoundAccountRow'
import { ImportSummaryCard } from './ImportSummaryCard'

export function ImportResults({ accounts }: { accounts: FoundAccount[] }): ReactElement {
  const targets = useMemo(() => accounts.map(({ target }) => target), [accounts])
  const { selectedTargets, selectableCount, getStatus, toggleTarget, toggleAll } =
    useSelection(targets)
  const firstCustomAccount = accounts.find(({ company }) => company === undefined)

  function renderAccount({ item: account }: { item: FoundAccount }): ReactElement {
    const { companyId } = account.target
    return (
      <>
        {account === firstCustomAccount && (
          <View style={[layout.gutter, { paddingTop: spacing.md }]}>
            <SectionTitle title="Not in the catalog" />
            <AppText variant="caption" color="neutral">
              These get letters, deadlines and reminders, but no score.
            </AppText>
          </View>
        )}
        <FoundAccountRow account={account} status={getStatus(companyId)} onToggle={toggleTarget} />
      </>
    )
  }

  const listHeader = (
    <View style={[layout.gutter, layout.tightStack]}>
      <ImportSummaryCard accounts={accounts} />
      <Notice
        tone="success"
        icon="lock-closed-outline"
        message="No passwords were kept. Delete the export file now: it still holds them."
      />
      <SectionTitle
        title="Choose what to close"
        accessory={
          selectableCount > 0 && (
            <TextButton
              label={selectedTargets.length === selectableCount ? 'Select none' : 'Select all'}
              onPress={toggleAll}
            />
          )
        }
      />
    </View>
  )

  return (
    <ScreenLayout
      header={<StackHeader title="Find my accounts" />}
      footer={<AddSelectedButton targets={selectedTargets} />}
    >
      <ScreenList
        data={accounts}
        keyExtractor={({ target }) => target.companyId}
        renderItem={renderAccount}
        ListHeaderComponent={listHeader}
      />
    </ScreenLayout>
  )
}
