import type { ReactElement } from 'react'
import { useSystemActions } from '../hooks/useSystemActions'
import { TextButton } from './TextButton'

export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  const { openUrl } = useSystemActions()
  return <TextButton role="link" icon="open-outline" label={label} onPress={() => openUrl(url)} />
}
