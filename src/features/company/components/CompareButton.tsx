import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Company } from '@/core/domain/company/company.types'
import { MIN_COMPARE_COUNT } from '@/core/domain/settings/settings.schema'
import { IconButton } from '@/shared/components/IconButton'
import { TextButton } from '@/shared/components/TextButton'
import {
  useComparedCompanies,
  useIsCompared,
  useToggleCompare,
} from '@/shared/hooks/useCompareTray'
import { useAppStore } from '@/shared/providers/AppContext'
import { spacing } from '@/shared/theme'

interface Props {
  company: Company
  isIconOnly: boolean
}

export function CompareButton({ company, isIconOnly }: Props): ReactElement {
  const showToast = useAppStore('toast', (state) => state.showToast)
  const comparedCount = useComparedCompanies().length
  const isCompared = useIsCompared(company.id)
  const toggleCompare = useToggleCompare()

  function handlePress(): void {
    if (!toggleCompare(company.id)) return
    if (isCompared) showToast('Removed from compare')
    else if (comparedCount + 1 < MIN_COMPARE_COUNT)
      showToast('Added to compare. Pick one more company.')
    else
      showToast('Added to compare', { label: 'View', onPress: () => router.navigate('/compare') })
  }

  const icon = isCompared ? 'checkmark-circle' : 'git-compare-outline'
  const label = isCompared ? 'Comparing' : 'Compare'
  if (isIconOnly) return <IconButton icon={icon} label={label} onPress={handlePress} />
  return (
    <View style={{ paddingRight: spacing.md }}>
      <TextButton variant="body" icon={icon} label={label} onPress={handlePress} />
    </View>
  )
}
