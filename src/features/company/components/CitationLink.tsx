import type { ReactElement } from 'react'
import type { Citation } from '@/core/domain/evidence/evidence.model'
import { ExternalLink } from '@/shared/components/ExternalLink'

export function CitationLink({ citation }: { citation: Citation }): ReactElement {
  const { label, credit, url } = citation
  return <ExternalLink label={credit === null ? label : `${label} (${credit})`} url={url} />
}
