import {
  createContext,
  use,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react'
import { View } from 'react-native'

// The real sheet hangs Jest, and the library's mock renders its children even when closed.

const PortalContext = createContext((_id: string, _content: ReactNode) => {})

export function BottomSheetModalProvider({ children }) {
  const [contentById, setContentById] = useState<Record<string, ReactNode>>({})
  const [setContent] = useState(
    () => (id: string, content: ReactNode) =>
      setContentById((current) => ({ ...current, [id]: content }))
  )
  return (
    <PortalContext value={setContent}>
      {children}
      {Object.entries(contentById).map(([id, content]) => (
        <View key={id}>{content}</View>
      ))}
    </PortalContext>
  )
}

/** Renders through the provider, outside the navigator, as the real modal does. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const id = useId()
  const setContent = use(PortalContext)
  const [isPresented, setIsPresented] = useState(false)
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false)
      onDismiss?.()
    },
  }))
  useEffect(() => {
    setContent(id, isPresented ? children : null)
    return () => setContent(id, null)
  }, [id, setContent, isPresented, children])
  return null
}

export const BottomSheetView = View
export const BottomSheetScrollView = View
export const BottomSheetBackdrop = View
export default View
