import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { DifficultyLabel } from '@/shared/components/company/DifficultyLabel'
import { ScoreBadge } from '@/shared/components/company/ScoreBadge'
import { Icon } from '@/shared/components/Icon'
import { Section } from '@/shared/components/Section'
import { formatScoreLabel } from '@/shared/format/company'
import { DIFFICULTY_PRESENTATION } from '@/shared/format/presentation'
import { useServices } from '@/shared/providers/AppContext'
import { COMPACT_FONT_SCALE, layout } from '@/shared/theme'
import { ComparisonRow, type Cell } from './ComparisonRow'

const YES_CELL: Cell = { content: <Icon name="checkmark-circle" color="text" />, text: 'yes' }
const UNKNOWN_CELL: Cell = { content: <AppText color="neutral">–</AppText>, text: 'not on record' }
const ESTIMATED_CELL: Cell = {
  content: (
    <AppText variant="small" color="neutral" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      Estimated
    </AppText>
  ),
  text: 'estimated',
}

function getScoreCell(company: Company): Cell {
  return { content: <ScoreBadge company={company} />, text: formatScoreLabel(company) }
}

function getDifficultyCell({ difficulty }: Company): Cell {
  return {
    content: <DifficultyLabel difficulty={difficulty} maxFontSizeMultiplier={1} />,
    text: DIFFICULTY_PRESENTATION[difficulty].label,
  }
}

function getStepCountCell({ steps }: Company): Cell {
  return {
    content: <AppText variant="bodyStrong">{steps.length}</AppText>,
    text: String(steps.length),
  }
}

function getDataTypeCell(company: Company, dataTypeId: string): Cell {
  if (company.estimatedDataTypeIds.includes(dataTypeId)) return ESTIMATED_CELL
  return company.dataTypeIds.includes(dataTypeId) ? YES_CELL : UNKNOWN_CELL
}

function getSharedMarker(companies: Company[], dataTypeId: string): string | undefined {
  const cells = companies.map((company) => getDataTypeCell(company, dataTypeId))
  if (cells.includes(UNKNOWN_CELL)) return undefined
  return cells.includes(ESTIMATED_CELL) ? 'All (est.)' : 'All'
}

export function ComparisonTable({ companies }: { companies: Company[] }): ReactElement {
  const { catalog } = useServices()
  const dataTypes = catalog
    .getDataTypes()
    .filter(({ id }) => companies.some((company) => company.dataTypeIds.includes(id)))
    .sort((left, right) => right.tier - left.tier)

  return (
    <View style={[layout.gutter, layout.tightStack]}>
      <View>
        <ComparisonRow label="Privacy risk" companies={companies} getCell={getScoreCell} />
        <ComparisonRow label="Leaving" companies={companies} getCell={getDifficultyCell} />
        <ComparisonRow label="Steps" companies={companies} getCell={getStepCountCell} />
        <ComparisonRow
          label="Deletion page"
          companies={companies}
          getCell={({ deletionUrl }) => (deletionUrl === null ? UNKNOWN_CELL : YES_CELL)}
        />
      </View>
      <Section title="Data collected">
        <AppText variant="caption" color="neutral">
          A dash means that we have no record. The company may still collect it.
        </AppText>
        {dataTypes.map(({ id, label }) => (
          <ComparisonRow
            key={id}
            label={label}
            marker={getSharedMarker(companies, id)}
            companies={companies}
            getCell={(company) => getDataTypeCell(company, id)}
          />
        ))}
      </Section>
    </View>
  )
}
