import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { MessageView } from '../components/MessageView'
import { returnToTab } from '../navigation'
import { StackHeader } from './Headers'
import { ScrollScreen } from './ScrollScreen'

interface Props {
  title?: string
  message?: string
}

export function NotFoundScreen({
  title = 'Page not found',
  message = "This link doesn't lead anywhere in Offboard.",
}: Props): ReactElement {
  return (
    <ScrollScreen header={<StackHeader />}>
      <MessageView icon="compass-outline" title={title} message={message}>
        <Button label="Browse the catalog" onPress={() => returnToTab('/')} />
      </MessageView>
    </ScrollScreen>
  )
}
