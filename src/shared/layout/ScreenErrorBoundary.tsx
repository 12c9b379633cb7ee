import { useSegments } from 'expo-router'
import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { Button } from '../components/Button'
import { MessageView } from '../components/MessageView'
import { StackHeader } from './Headers'
import { ScrollScreen } from './ScrollScreen'

interface State {
  hasError: boolean
}

function ErrorHeader(): ReactNode {
  return useSegments()[0] === '(tabs)' ? null : <StackHeader />
}

/** Confines a render error to its screen. The error is not reported anywhere. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false }

  static getDerivedStateFromError(): State {
    return { hasError: true }
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <ScrollScreen header={<ErrorHeader />}>
        <MessageView
          icon="warning-outline"
          tone="warning"
          title="Something went wrong"
          message="This screen couldn't be shown. Your checklist is unchanged."
        >
          <Button
            label="Try again"
            icon="refresh"
            onPress={() => this.setState({ hasError: false })}
          />
        </MessageView>
      </ScrollScreen>
    )
  }
}
