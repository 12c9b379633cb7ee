import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { Tag } from '@/shared/components/Tag'
import { createStylesHook, layout, spacing } from '@/shared/theme'

export interface Cell {
  content: ReactNode
  /** What a screen reader says for `content`. */
  text: string
}

interface Props {
  label: string
  marker?: string
  companies: Company[]
  getCell: (company: Company) => Cell
}

export function ComparisonRow({ label, marker, companies, getCell }: Props): ReactElement {
  const styles = useStyles()
  const values = companies.map((company) => `${company.name}: ${getCell(company).text}`)
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...values, ...(marker ? [marker] : [])].join('. ')}
      style={styles.row}
    >
      <View style={layout.wrappingRow}>
        <AppText variant="caption" color="neutral">
          {label}
        </AppText>
        {marker !== undefined && <Tag label={marker} tone="primary" />}
      </View>
      <View style={layout.row}>
        {companies.map((company) => (
          <View key={company.id} style={styles.cell}>
            {getCell(company).content}
          </View>
        ))}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cell: { flex: 1, alignItems: 'center' },
}))
