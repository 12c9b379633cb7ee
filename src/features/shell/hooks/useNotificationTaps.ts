import { useEffect } from 'react'
import { openCleanupItem, openTab } from '@/shared/navigation'
import { useServices } from '@/shared/providers/AppContext'

export function useNotificationTaps(): void {
  const { notifications } = useServices().adapters
  useEffect(
    () =>
      notifications.subscribeToTaps((companyId) => {
        if (companyId === null) openTab('/cleanup')
        else openCleanupItem(companyId)
      }),
    [notifications]
  )
}
