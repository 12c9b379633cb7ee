import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { isScoreEstimated } from '@/core/domain/company/company.model'
import type { Company, DataType } from '@/core/domain/company/company.types'
import { getCitations } from '@/core/domain/evidence/evidence.model'
import type { CompanyDetails } from '@/core/domain/evidence/evidence.types'
import { AppText } from '@/shared/components/AppText'
import { Chip } from '@/shared/components/Chip'
import { Dot } from '@/shared/components/Dot'
import { Section } from '@/shared/components/Section'
import { formatCount } from '@/shared/format/number'
import { TIER_PRESENTATION, TIERS_DESCENDING } from '@/shared/format/presentation'
import { useServices } from '@/shared/providers/AppContext'
import { layout } from '@/shared/theme'
import { DATA_TYPE_ICONS } from '../data-type-icons'
import { CitationLink } from './CitationLink'
import { DataTypeSheet } from './DataTypeSheet'
import { EstimateNotice } from './EstimateNotice'

interface Props {
  company: Company
  details: CompanyDetails
}

export function CollectedDataSection({ company, details }: Props): ReactElement {
  const { catalog } = useServices()
  const [openDataType, setOpenDataType] = useState<DataType | null>(null)
  const dataTypes = catalog.getDataTypes().filter(({ id }) => company.dataTypeIds.includes(id))
  const tiers = TIERS_DESCENDING.filter((tier) =>
    dataTypes.some((dataType) => dataType.tier === tier)
  )
  const citations = getCitations(details)
  const policyCitation = citations.find((citation) => citation.kind === 'policy')

  function renderChip(dataType: DataType): ReactElement {
    const isEstimated = company.estimatedDataTypeIds.includes(dataType.id)
    return (
      <Chip
        key={dataType.id}
        label={isEstimated ? `${dataType.label} (est.)` : dataType.label}
        accessibilityLabel={isEstimated ? `${dataType.label}, estimated` : dataType.label}
        icon={isEstimated ? undefined : DATA_TYPE_ICONS[dataType.id]}
        variant={isEstimated ? 'dashed' : 'tinted'}
        onPress={() => setOpenDataType(dataType)}
      />
    )
  }

  return (
    <Section title="What it collects" detail={formatCount(dataTypes.length, 'type')}>
      <View style={layout.tightStack}>
        {isScoreEstimated(company) && (
          <EstimateNotice
            company={company}
            title={`${company.estimatedDataTypeIds.length} of ${dataTypes.length} estimated`}
          />
        )}
        {tiers.map((tier) => (
          <View key={tier}>
            <View style={layout.row}>
              <Dot tone={TIER_PRESENTATION[tier].tone} />
              <AppText variant="label" color={TIER_PRESENTATION[tier].tone}>
                {TIER_PRESENTATION[tier].label}
              </AppText>
            </View>
            <View style={layout.wrappingRow}>
              {dataTypes.filter((dataType) => dataType.tier === tier).map(renderChip)}
            </View>
          </View>
        ))}
        <AppText variant="caption" color="neutral">
          Tap a type to see its source. It may collect more than our sources show.
        </AppText>
      </View>
      {policyCitation && <CitationLink citation={policyCitation} />}
      {openDataType && (
        <DataTypeSheet
          company={company}
          dataType={openDataType}
          citations={citations}
          onClose={() => setOpenDataType(null)}
        />
      )}
    </Section>
  )
}
