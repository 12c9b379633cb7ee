import { useEffect } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { useAppStore } from '@/shared/providers/AppContext'

const TOAST_DURATION_MS = 5000

/** Uncovers and announces each toast, and hides it after its duration. */
export function useToastLifecycle(): void {
  const { toast, hideToast } = useAppStore('toast', (state) => state)
  useEffect(() => {
    if (toast === null) return
    Keyboard.dismiss()
    const actionHint = toast.action ? `. ${toast.action.label} is available.` : ''
    AccessibilityInfo.announceForAccessibility(toast.message + actionHint)
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [toast, hideToast])
}
