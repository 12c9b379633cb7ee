import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '@/shared/components/Button'
import { IconButton } from '@/shared/components/IconButton'
import { MenuRow } from '@/shared/components/MenuRow'
import { MessageView } from '@/shared/components/MessageView'
import { Sheet } from '@/shared/components/Sheet'
import { useCleanupSections } from '@/shared/hooks/useCleanupSections'
import { TabHeader } from '@/shared/layout/Headers'
import { ScreenLayout } from '@/shared/layout/ScreenLayout'
import { ScrollContent } from '@/shared/layout/ScrollScreen'
import { openAddCompany } from '@/shared/navigation'
import { useAppStore } from '@/shared/providers/AppContext'
import { CleanupList } from './components/CleanupList'
import { ProgressCard } from './components/ProgressCard'

const openFindAccounts = (): void => router.navigate('/find-accounts')
const openCatalog = (): void => router.navigate('/')

const ADD_OPTIONS = [
  {
    icon: 'key-outline',
    label: 'Find my accounts',
    description: 'From popular services or a password export',
    openScreen: openFindAccounts,
  },
  {
    icon: 'search-outline',
    label: 'Browse the catalog',
    description: 'Search for one company',
    openScreen: openCatalog,
  },
  {
    icon: 'create-outline',
    label: 'Add it yourself',
    description: "For a company that isn't in the catalog",
    openScreen: openAddCompany,
  },
] as const

export function CleanupScreen(): ReactElement {
  const sections = useCleanupSections()
  const isEmpty = useAppStore('checklist', (state) => state.checklist.size === 0)
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false)

  function selectAddOption(openScreen: () => void): void {
    setIsAddSheetOpen(false)
    openScreen()
  }

  return (
    <ScreenLayout
      isTab
      header={
        <TabHeader
          title="Cleanup"
          action={
            <IconButton
              icon="add"
              size={28}
              label="Add accounts"
              onPress={() => setIsAddSheetOpen(true)}
            />
          }
        />
      }
    >
      {isEmpty ? (
        <ScrollContent>
          <ProgressCard sections={sections} />
          <MessageView
            icon="checkmark-done"
            title="Your checklist is empty"
            message="Add the accounts you want to close, and track each one until it's deleted."
          >
            <Button label="Find my accounts" icon="key-outline" onPress={openFindAccounts} />
            <Button
              label="Browse the catalog"
              icon="search-outline"
              variant="secondary"
              onPress={openCatalog}
            />
          </MessageView>
        </ScrollContent>
      ) : (
        <CleanupList sections={sections} />
      )}
      {isAddSheetOpen && (
        <Sheet title="Add accounts" onClose={() => setIsAddSheetOpen(false)}>
          <View>
            {ADD_OPTIONS.map(({ openScreen, ...rowProps }) => (
              <MenuRow
                key={rowProps.label}
                {...rowProps}
                onPress={() => selectAddOption(openScreen)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </ScreenLayout>
  )
}
