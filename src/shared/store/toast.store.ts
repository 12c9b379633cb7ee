import { createStore, type StoreApi } from 'zustand'

export interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

export interface ToastState {
  toast: Toast | null
  /** Replaces the current toast. */
  showToast: (message: string, action?: Toast['action']) => void
  hideToast: () => void
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, action) => set({ toast: { message, action } }),
    hideToast: () => set({ toast: null }),
  }))
}
