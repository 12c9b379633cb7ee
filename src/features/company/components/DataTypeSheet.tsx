import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company, DataType } from '@/core/domain/company/company.types'
import type { Citation } from '@/core/domain/evidence/evidence.model'
import { AppText } from '@/shared/components/AppText'
import { Definition } from '@/shared/components/Definition'
import { Sheet } from '@/shared/components/Sheet'
import { Tag } from '@/shared/components/Tag'
import { TIER_PRESENTATION } from '@/shared/format/presentation'
import { layout } from '@/shared/theme'
import { CitationLink } from './CitationLink'
import { EstimateNotice } from './EstimateNotice'

interface Props {
  company: Company
  dataType: DataType
  citations: Citation[]
  onClose: () => void
}

export function DataTypeSheet({ company, dataType, citations, onClose }: Props): ReactElement {
  const tier = TIER_PRESENTATION[dataType.tier]
  const sources = citations.filter((citation) => citation.dataTypeIds.includes(dataType.id))
  return (
    <Sheet title={dataType.label} onClose={onClose}>
      <View style={layout.row}>
        <Tag label={`${tier.label} · tier ${dataType.tier} of 5`} tone={tier.tone} />
      </View>
      <Definition term="What it is" description={dataType.description} />
      <Definition term="Why it matters" description={dataType.impact} />
      {sources.length === 0 ? (
        <EstimateNotice company={company} title="Estimated" />
      ) : (
        <View>
          <AppText variant="bodyStrong">{sources.length === 1 ? 'Source' : 'Sources'}</AppText>
          {sources.map((citation, index) => (
            <CitationLink key={index} citation={citation} />
          ))}
        </View>
      )}
    </Sheet>
  )
}
