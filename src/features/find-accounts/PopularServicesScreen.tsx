import { useMemo, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { createCatalogTarget } from '@/core/domain/cleanup/cleanup.target'
import { sortByName } from '@/core/domain/company/company.model'
import { CATEGORIES, type Category, type Company } from '@/core/domain/company/company.types'
import { AppText } from '@/shared/components/AppText'
import { ScreenList } from '@/shared/components/ScreenList'
import { SectionTitle } from '@/shared/components/Section'
import { StackHeader } from '@/shared/layout/Headers'
import { ScreenLayout } from '@/shared/layout/ScreenLayout'
import { useServices } from '@/shared/providers/AppContext'
import { spacing } from '@/shared/theme'
import { AddSelectedButton } from './components/AddSelectedButton'
import { ServiceTile } from './components/ServiceTile'
import { useSelection } from './hooks/useSelection'

const MIN_TILE_WIDTH = 92

/** The categories in which most people have an account come first. */
const CATEGORY_ORDER = [
  ...new Set<Category>([
    'Social',
    'Messaging',
    'Shopping',
    'Video',
    'Music',
    'Gaming',
    'Travel',
    'Dating',
    ...CATEGORIES,
  ]),
]

/** A category stands for its section's title. */
type GridEntry = Category | Company

function createGridEntries(companies: Company[]): GridEntry[] {
  return CATEGORY_ORDER.flatMap((category) => {
    const members = companies.filter((company) => company.category === category)
    return members.length === 0 ? [] : [category, ...members]
  })
}

export function PopularServicesScreen(): ReactElement {
  const { catalog } = useServices()
  const { width, fontScale } = useWindowDimensions()
  const columnCount = Math.max(2, Math.floor(width / (MIN_TILE_WIDTH * Math.max(1, fontScale))))
  const companies = useMemo(
    () => sortByName(catalog.getCompanies().filter((company) => company.isPopular)),
    [catalog]
  )
  const entries = useMemo(() => createGridEntries(companies), [companies])
  const selection = useSelection(companies.map(createCatalogTarget))

  function renderEntry({ item: entry }: { item: GridEntry }): ReactElement {
    if (typeof entry !== 'string') {
      return (
        <ServiceTile
          company={entry}
          status={selection.getStatus(entry.id)}
          onToggle={selection.toggleTarget}
        />
      )
    }
    return (
      <View style={{ paddingHorizontal: spacing.sm }}>
        <SectionTitle title={entry} />
      </View>
    )
  }

  return (
    <ScreenLayout
      header={<StackHeader title="Popular services" />}
      footer={<AddSelectedButton targets={selection.selectedTargets} />}
    >
      <ScreenList
        data={entries}
        numColumns={columnCount}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={(entry) => typeof entry}
        overrideItemLayout={(itemLayout, entry) => {
          itemLayout.span = typeof entry === 'string' ? columnCount : 1
        }}
        ListHeaderComponent={
          <AppText variant="caption" color="neutral" style={{ paddingHorizontal: spacing.sm }}>
            Tap each one where you have an account to close.
          </AppText>
        }
        renderItem={renderEntry}
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: spacing.lg }}
      />
    </ScreenLayout>
  )
}
