import { createStore, type StoreApi } from 'zustand'
import { getStartOfDay } from '@/core/domain/date/date.calendar'

export interface ClockState {
  /** The start of the local day; the same object until the day changes. */
  today: Date
  refreshToday: () => void
}

export function createClockStore(): StoreApi<ClockState> {
  return createStore<ClockState>((set, get) => ({
    today: getStartOfDay(new Date()),
    refreshToday() {
      const today = getStartOfDay(new Date())
      if (today.getTime() !== get().today.getTime()) set({ today })
    },
  }))
}
