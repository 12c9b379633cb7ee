import type { ReactElement } from 'react'
import { View } from 'react-native'
import { recordResponse } from '@/core/domain/cleanup/cleanup.request'
import { canFileComplaint } from '@/core/domain/cleanup/cleanup.status'
import type { CleanupItem, CompanyResponse } from '@/core/domain/cleanup/cleanup.types'
import { Chip } from '@/shared/components/Chip'
import { MenuRow } from '@/shared/components/MenuRow'
import { Section } from '@/shared/components/Section'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { openComposer } from '@/shared/navigation'
import { useAppStore } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'

export function FollowUpSection({ item }: { item: CleanupItem }): ReactElement {
  const today = useAppStore('clock', (state) => state.today)
  const updateItem = useAppStore('checklist', (state) => state.updateItem)
  const { reportChange } = useChecklistActions()
  const { companyId } = item

  function recordResponseAndOpenComposer(response: CompanyResponse): void {
    const result = updateItem(companyId, (currentItem, { now }) =>
      recordResponse(currentItem, response, now)
    )
    reportChange(result, 'Their answer was added to history')
    openComposer(companyId, response)
  }

  return (
    <Section title="What happened?">
      <View style={layout.wrappingRow}>
        <Chip
          icon="hourglass-outline"
          label="No reply"
          onPress={() => openComposer(companyId, 'no-reply')}
        />
        <Chip
          icon="close-circle-outline"
          label="They refused"
          onPress={() => recordResponseAndOpenComposer('refused')}
        />
        <Chip
          icon="id-card-outline"
          label="They asked for ID"
          onPress={() => recordResponseAndOpenComposer('id-requested')}
        />
        <Chip icon="at-outline" label="Wrong address" onPress={() => openComposer(companyId)} />
      </View>
      {canFileComplaint(item, today) && (
        <MenuRow
          icon="flag-outline"
          label="File a complaint"
          onPress={() => openComposer(companyId, 'complaint')}
        />
      )}
    </Section>
  )
}
