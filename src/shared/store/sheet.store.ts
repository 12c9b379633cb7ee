import { createStore, type StoreApi } from 'zustand'

export interface SheetState {
  openSheetCount: number
  /** Returns the function that unregisters the sheet. */
  registerSheet: () => () => void
}

export function createSheetStore(): StoreApi<SheetState> {
  return createStore<SheetState>((set) => ({
    openSheetCount: 0,
    registerSheet() {
      set((state) => ({ openSheetCount: state.openSheetCount + 1 }))
      return () => set((state) => ({ openSheetCount: state.openSheetCount - 1 }))
    },
  }))
}
