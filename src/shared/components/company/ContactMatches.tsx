import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { CustomCompanyForm } from '@/core/domain/cleanup/cleanup.target'
import { searchContacts } from '@/core/domain/company/contact.search'
import { useServices } from '../../providers/AppContext'
import { layout } from '../../theme'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { Section } from '../Section'
import { CompanySummary } from './CompanySummary'

interface Props {
  query: string
  onSelect: (form: CustomCompanyForm) => void
}

/** The contact directory's matches for `query`. An empty query does not load the directory. */
export function ContactMatches({ query, onSelect }: Props): ReactElement | null {
  const { catalog } = useServices()
  const contacts = useMemo(
    () => (query === '' ? [] : searchContacts(catalog.getContactIndex(), query)),
    [catalog, query]
  )
  if (contacts.length === 0) return null
  return (
    <Section title="In the contact directory">
      <View style={layout.fullWidth}>
        {contacts.map(({ name, domain, privacyEmail }) => (
          <Row
            key={domain}
            aria-label={`Add ${name}, ${domain}`}
            onPress={() => onSelect({ name, website: domain, email: privacyEmail })}
          >
            <CompanySummary companyId={domain} name={name} caption={domain} />
            <Icon name="add-circle-outline" size={24} />
          </Row>
        ))}
      </View>
    </Section>
  )
}
