import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { CompanyLogo } from '@/shared/components/company/CompanyLogo'
import { IconButton } from '@/shared/components/IconButton'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { openCompany } from '@/shared/navigation'
import { COMPACT_FONT_SCALE, createStylesHook, layout, radius, spacing } from '@/shared/theme'

interface Props {
  companies: Company[]
  onRemove: (companyId: string) => void
}

export function ColumnHeaders({ companies, onRemove }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.headers}>
      {companies.map(({ id, name }) => (
        <View key={id} style={layout.fill}>
          <SpringPressable
            aria-label={`Open ${name}`}
            onPress={() => openCompany(id)}
            style={styles.card}
          >
            <CompanyLogo companyId={id} name={name} size={44} />
            <AppText
              variant="labelStrong"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={layout.centeredText}
            >
              {name}
            </AppText>
          </SpringPressable>
          <View style={styles.removeButton}>
            <IconButton
              icon="close-circle"
              size={20}
              color="neutral"
              label={`Remove ${name}`}
              onPress={() => onRemove(id)}
            />
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  headers: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 20,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.neutralTint,
  },
  removeButton: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
}))
