import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { CompanyLogo } from '@/shared/components/company/CompanyLogo'
import { Icon } from '@/shared/components/Icon'
import { SpringPressable } from '@/shared/components/SpringPressable'
import { createStylesHook, layout, radius, spacing } from '@/shared/theme'
import type { SelectionStatus } from '../hooks/useSelection'

interface Props {
  company: Company
  status: SelectionStatus
  onToggle: (companyId: string) => void
}

export const ServiceTile = memo(function ServiceTile({
  company: { id, name },
  status,
  onToggle,
}: Props): ReactElement {
  const styles = useStyles()
  const isInCleanup = status === 'in-cleanup'
  return (
    <SpringPressable
      role="checkbox"
      aria-label={isInCleanup ? `${name}, In cleanup` : name}
      aria-checked={status === 'selected'}
      disabled={isInCleanup}
      onPress={() => onToggle(id)}
      style={[styles.tile, status === 'selected' && styles.selectedTile]}
    >
      <View style={isInCleanup && styles.dimmed}>
        <CompanyLogo companyId={id} name={name} size={52} />
        {status === 'selected' && (
          <View style={styles.checkMark}>
            <Icon name="checkmark-circle" />
          </View>
        )}
      </View>
      <AppText variant="small" numberOfLines={2} style={layout.centeredText}>
        {name}
      </AppText>
      {isInCleanup && (
        <AppText variant="small" color="neutral">
          In cleanup
        </AppText>
      )}
    </SpringPressable>
  )
})

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    margin: 2,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: radius.card,
  },
  dimmed: { opacity: 0.4 },
  selectedTile: { backgroundColor: colors.primaryTint },
  checkMark: {
    position: 'absolute',
    top: -6,
    right: -8,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}))
