import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { getRiskBand } from '@/core/domain/company/company.score'
import type { FoundAccount } from '@/core/domain/login/login.types'
import { AppText } from '@/shared/components/AppText'
import { HeroCard, SplitColumns } from '@/shared/components/Card'
import { HeroFigure } from '@/shared/components/HeroFigure'
import { formatNumber } from '@/shared/format/number'
import type { ColorName } from '@/shared/theme'

export function ImportSummaryCard({ accounts }: { accounts: FoundAccount[] }): ReactElement {
  const companies = accounts.flatMap(({ company }) => company ?? [])
  const highRiskCount = companies.filter(
    ({ riskScore }) => getRiskBand(riskScore) === 'high'
  ).length
  return (
    <HeroCard>
      <View accessible style={styles.centered}>
        <AppText variant="label" color="neutral">
          Found in your file
        </AppText>
        <HeroFigure
          value={formatNumber(accounts.length)}
          unit={accounts.length === 1 ? 'account' : 'accounts'}
        />
      </View>
      <SplitColumns
        left={<Count label="In the catalog" count={companies.length} color="text" />}
        right={<Count label="High risk" count={highRiskCount} color="danger" />}
      />
    </HeroCard>
  )
}

function Count({
  label,
  count,
  color,
}: {
  label: string
  count: number
  color: ColorName
}): ReactElement {
  return (
    <View accessible style={styles.centered}>
      <AppText variant="caption" color="neutral">
        {label}
      </AppText>
      <AppText variant="figure" color={color} isNumeric>
        {formatNumber(count)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } })
