import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { DataRecipient, RegistryEvidence } from '@/core/domain/evidence/evidence.types'
import { AppText } from '@/shared/components/AppText'
import { OutlinedCard } from '@/shared/components/Card'
import { Definition } from '@/shared/components/Definition'
import { ExternalLink } from '@/shared/components/ExternalLink'
import { Section } from '@/shared/components/Section'
import { formatCount, formatNumber } from '@/shared/format/number'
import { layout } from '@/shared/theme'

const DROP_URL = 'https://privacy.ca.gov/drop/'

const RECIPIENT_LABELS: Record<DataRecipient, string> = {
  'foreign-actor': 'a foreign actor',
  'federal-government': 'the US federal government',
  'state-government': 'other state governments',
  'law-enforcement': 'law enforcement',
  'ai-developer': 'a generative AI developer',
}

function formatRecipients({ recipients }: RegistryEvidence): string {
  if (recipients.length === 0) {
    return 'It declared no sales to governments, law enforcement, foreign actors or AI developers.'
  }
  return `It declared selling or sharing data with ${recipients.map((recipient) => RECIPIENT_LABELS[recipient]).join(', ')}.`
}

function formatDeletionRequests({ deletionRequests }: RegistryEvidence): string {
  if (deletionRequests === null) return 'We have no usable figures.'
  const { year, receivedCount, deniedCount } = deletionRequests
  return `It reported receiving ${formatCount(receivedCount, 'request')} in ${year}, and denying ${formatNumber(deniedCount)}.`
}

export function BrokerSection({ registry }: { registry?: RegistryEvidence }): ReactElement {
  return (
    <Section title={registry ? 'A registered data broker' : 'A data broker'}>
      <View style={layout.stack}>
        <AppText variant="caption" color="neutral">
          A data broker collects and sells information about people it has no direct relationship
          with. It can hold yours even if you never signed up.
        </AppText>
        {registry && (
          <OutlinedCard>
            <Definition
              term="Who it sold to"
              description={`${formatRecipients(registry)} The registry does not list other buyers.`}
            />
            <Definition term="Deletion requests" description={formatDeletionRequests(registry)} />
            <AppText
              variant="small"
              color="neutral"
            >{`Declared to the State of California by ${registry.legalName}`}</AppText>
          </OutlinedCard>
        )}
        <AppText variant="caption" color="neutral">
          California residents can send one deletion request to every registered broker through
          DROP, the state’s deletion platform.
        </AppText>
      </View>
      <ExternalLink label="Open DROP" url={DROP_URL} />
    </Section>
  )
}
