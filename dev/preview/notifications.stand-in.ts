import type { NotificationsPort } from '@/core/ports/notifications.port'
import { hasFault, logEvent, usePreviewStore } from './preview.store'

const tapListeners = new Set<(companyId: string | null) => void>()

export function tapNotification(companyId: string | null): void {
  tapListeners.forEach((listener) => listener(companyId))
}

async function getPermission(): Promise<'granted' | 'denied'> {
  return hasFault('permission-denied') ? 'denied' : 'granted'
}

export const notificationsStandIn: NotificationsPort = {
  getPermissionStatus: getPermission,
  requestPermission: getPermission,
  openSystemSettings: async () => logEvent('System settings', "Offboard's page opens."),
  getScheduledIds: async () => usePreviewStore.getState().notifications.map(({ id }) => id),
  async scheduleNotification(notification) {
    usePreviewStore.setState(({ notifications }) => ({
      notifications: [...notifications, notification],
    }))
  },
  async cancelNotification(id) {
    usePreviewStore.setState(({ notifications }) => ({
      notifications: notifications.filter((notification) => notification.id !== id),
    }))
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener)
    return () => void tapListeners.delete(listener)
  },
}
