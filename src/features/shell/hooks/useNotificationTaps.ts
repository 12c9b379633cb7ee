import { router, useSegments } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { openCleanupItem, returnToTab } from '@/shared/navigation'
import { useServices } from '@/shared/providers/AppContext'

export function useNotificationTaps(): void {
  const { notifications } = useServices().adapters
  const [rootSegment = '(tabs)']: string[] = useSegments()

  const handleTap = useEffectEvent((companyId: string | null) => {
    if (companyId !== null) openCleanupItem(companyId)
    else if (rootSegment === '(tabs)') router.navigate('/cleanup')
    else returnToTab('/cleanup')
  })
  useEffect(
    () => notifications.subscribeToTaps((companyId) => handleTap(companyId)),
    [notifications]
  )
}
