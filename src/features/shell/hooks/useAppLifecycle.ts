import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useServices } from '@/shared/providers/AppContext'

const DAY_CHECK_INTERVAL_MS = 60_000

/** Loads the stored data at launch, and refreshes the day and the reminders on foreground. */
export function useAppLifecycle(): void {
  const { adapters, stores } = useServices()

  useEffect(() => {
    void stores.storage.getState().loadData()
    // A failed deletion is attempted again at the next launch.
    void Promise.allSettled([
      adapters.files.deletePickedFiles(),
      adapters.files.deleteSharedFiles(),
    ])
  }, [adapters, stores])

  useEffect(() => {
    const { refreshToday } = stores.clock.getState()
    const interval = setInterval(refreshToday, DAY_CHECK_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', (appState) => {
      void stores.storage.getState().retryWrites()
      if (appState !== 'active') return
      refreshToday()
      void stores.reminder.getState().syncReminders()
    })
    return () => {
      clearInterval(interval)
      subscription.remove()
    }
  }, [stores])
}
