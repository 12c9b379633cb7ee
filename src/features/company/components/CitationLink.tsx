import type { ReactElement } from 'react'
import type { Citation } from '@/core/domain/evidence/evidence.model'
import { AppText } from '@/shared/components/AppText'
import { ExternalLink } from '@/shared/components/ExternalLink'
import { spacing } from '@/shared/theme'

interface Props {
  citation: Citation
  onFailure?: () => void
}

export function CitationLink({ citation: { label, credit, url }, onFailure }: Props): ReactElement {
  const text = credit === null ? label : `${label} (${credit})`
  if (url !== null) return <ExternalLink label={text} url={url} onFailure={onFailure} />
  return (
    <AppText variant="caption" color="neutral" style={{ paddingVertical: spacing.md }}>
      {text}
    </AppText>
  )
}
