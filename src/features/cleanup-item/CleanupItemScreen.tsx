import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { IconButton } from '@/shared/components/IconButton'
import { MenuRow } from '@/shared/components/MenuRow'
import { ReminderNotice } from '@/shared/components/ReminderNotice'
import { RemoveItemSheet } from '@/shared/components/RemoveItemSheet'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { StackHeader } from '@/shared/layout/Headers'
import { NotFoundScreen } from '@/shared/layout/NotFoundScreen'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { closeScreen, openCompany } from '@/shared/navigation'
import { useServices } from '@/shared/providers/AppContext'
import { FollowUpSection } from './components/FollowUpSection'
import { HistorySection } from './components/HistorySection'
import { NotesSection } from './components/NotesSection'
import { ReminderSection } from './components/ReminderSection'
import { RequestSection } from './components/RequestSection'
import { StateButtons } from './components/StateButtons'
import { StatusCard } from './components/StatusCard'

export function CleanupItemScreen(): ReactElement | null {
  const { companyId } = useLocalSearchParams<{ companyId: string }>()
  const company = useServices().catalog.findCompany(companyId)
  const item = useCleanupItem(companyId)
  const [removal, setRemoval] = useState<'none' | 'confirming' | 'done'>('none')

  function leaveScreen(): void {
    setRemoval('done')
    closeScreen()
  }

  if (removal === 'done') return null
  if (!item)
    return (
      <NotFoundScreen title="Not on your checklist" message="This account may have been removed." />
    )
  return (
    <ScrollScreen
      key={item.id}
      header={
        <StackHeader
          title={item.companyName}
          action={
            <IconButton
              icon="trash-outline"
              label="Remove"
              onPress={() => setRemoval('confirming')}
            />
          }
        />
      }
      footer={<StateButtons item={item} />}
    >
      <ReminderNotice />
      <StatusCard item={item} />
      {company && (
        <MenuRow
          icon="list-outline"
          label="Guide and company page"
          onPress={() => openCompany(company.id)}
        />
      )}
      {item.state === 'requested' && <FollowUpSection item={item} />}
      <HistorySection item={item} />
      {item.state !== 'deleted' && <ReminderSection item={item} />}
      <NotesSection item={item} />
      {item.state === 'requested' && <RequestSection item={item} />}
      {removal === 'confirming' && (
        <RemoveItemSheet item={item} onRemoved={leaveScreen} onClose={() => setRemoval('none')} />
      )}
    </ScrollScreen>
  )
}
