import type { ReactElement } from 'react'
import { useSystemActions } from '../hooks/useSystemActions'
import { TextButton } from './TextButton'

interface Props {
  label: string
  url: string
  /** Lets a sheet close, since it would cover the failure's toast. */
  onFailure?: () => void
}

export function ExternalLink({ label, url, onFailure }: Props): ReactElement {
  const { openUrl } = useSystemActions()

  async function handlePress(): Promise<void> {
    if (!(await openUrl(url))) onFailure?.()
  }

  return <TextButton role="link" icon="open-outline" label={label} onPress={handlePress} />
}
