import type { ReactElement } from 'react'
import { StorageStatusView } from '../components/StorageProblem'
import { useAppStore } from '../providers/AppContext'
import { StackHeader, TabHeader } from './Headers'
import { ScrollScreen } from './ScrollScreen'

interface Props {
  /** Set for a tab's screen. */
  tabTitle?: string
  children: ReactElement
}

/** Renders a screen that needs the checklist only after the checklist has loaded. */
export function StorageGate({ tabTitle, children }: Props): ReactElement {
  const isReady = useAppStore('storage', (state) => state.status === 'ready')
  if (isReady) return children
  const isTab = tabTitle !== undefined
  return (
    <ScrollScreen isTab={isTab} header={isTab ? <TabHeader title={tabTitle} /> : <StackHeader />}>
      <StorageStatusView />
    </ScrollScreen>
  )
}
