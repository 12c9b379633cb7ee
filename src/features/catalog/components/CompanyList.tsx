import type { FlashListRef } from '@shopify/flash-list'
import { useScrollToTop } from 'expo-router'
import { memo, useEffect, useRef, type ReactElement } from 'react'
import type { Company } from '@/core/domain/company/company.types'
import { Hint } from '@/shared/components/Hint'
import { ScreenList } from '@/shared/components/ScreenList'
import { useAppStore } from '@/shared/providers/AppContext'
import { CatalogRow } from './CatalogRow'

interface Props {
  companies: readonly Company[]
  bottomInset: number
}

export const CompanyList = memo(function CompanyList({
  companies,
  bottomInset,
}: Props): ReactElement {
  const listRef = useRef<FlashListRef<Company>>(null)
  const hasUsedLongPress = useAppStore('settings', (state) => state.settings.hasUsedLongPress)
  const isLoading = useAppStore('storage', (state) => state.status === 'loading')
  useScrollToTop(listRef)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [companies])

  return (
    <ScreenList
      ref={listRef}
      data={companies}
      keyExtractor={(company) => company.id}
      renderItem={({ item }) => <CatalogRow company={item} />}
      ListHeaderComponent={
        hasUsedLongPress || isLoading ? null : (
          <Hint text="Press and hold a company to compare it" />
        )
      }
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  )
})
