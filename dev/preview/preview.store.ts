import { create } from 'zustand'
import type { PlannedNotification } from '@/core/domain/reminder/reminder.types'
import { FAULTS, type Fault } from './faults'

export interface SystemEvent {
  title: string
  text: string
}

interface PreviewState {
  faults: Fault[]
  /** Newest first. */
  events: SystemEvent[]
  notifications: PlannedNotification[]
}

const requestedFaults = new URLSearchParams(window.location.search).getAll('fault')

/** What a phone's system would hold and show. */
export const usePreviewStore = create<PreviewState>(() => ({
  faults: FAULTS.filter((fault) => requestedFaults.includes(fault)),
  events: [],
  notifications: [],
}))

export function hasFault(fault: Fault): boolean {
  return usePreviewStore.getState().faults.includes(fault)
}

export function logEvent(title: string, text: string): void {
  usePreviewStore.setState(({ events }) => ({ events: [{ title, text }, ...events] }))
}
