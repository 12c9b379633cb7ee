import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { isDataBroker } from '@/core/domain/company/company.model'
import { CompanyTitle } from '@/shared/components/company/CompanyTitle'
import { DeletionGuide } from '@/shared/components/company/DeletionGuide'
import { StackHeader } from '@/shared/layout/Headers'
import { NotFoundScreen } from '@/shared/layout/NotFoundScreen'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { useServices } from '@/shared/providers/AppContext'
import { BreachSection } from './components/BreachSection'
import { BrokerSection } from './components/BrokerSection'
import { CollectedDataSection } from './components/CollectedDataSection'
import { CompanyActions } from './components/CompanyActions'
import { CompareButton } from './components/CompareButton'
import { RightsSection } from './components/RightsSection'
import { ScoreCard } from './components/ScoreCard'

/** The scroll offset at which the company's name leaves the screen. */
const TITLE_SCROLL_OFFSET = 48

export function CompanyScreen(): ReactElement {
  const { companyId } = useLocalSearchParams<{ companyId: string }>()
  const { catalog } = useServices()
  const [isScrolled, setIsScrolled] = useState(false)
  const company = catalog.findCompany(companyId)
  if (!company)
    return (
      <NotFoundScreen
        title="Company not found"
        message="It isn't in this version of the catalog."
      />
    )

  const details = catalog.getDetails(company.id)
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={isScrolled ? company.name : undefined}
          action={<CompareButton company={company} isIconOnly={isScrolled} />}
        />
      }
      footer={<CompanyActions company={company} />}
      onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
    >
      <CompanyTitle
        companyId={company.id}
        name={company.name}
        caption={`${company.category} · ${company.domain}`}
      />
      <ScoreCard company={company} />
      {(isDataBroker(company) || details.registry) && <BrokerSection registry={details.registry} />}
      <CollectedDataSection company={company} details={details} />
      {details.breaches && <BreachSection breaches={details.breaches} />}
      <DeletionGuide company={company} />
      <RightsSection />
    </ScrollScreen>
  )
}
