import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { Authority, Law } from '@/core/domain/request/request.types'
import { AppText } from '@/shared/components/AppText'
import { Chip } from '@/shared/components/Chip'
import { FieldRow } from '@/shared/components/FieldRow'
import { MenuRow } from '@/shared/components/MenuRow'
import { Sheet } from '@/shared/components/Sheet'
import { useAppStore, useServices } from '@/shared/providers/AppContext'
import { layout, spacing } from '@/shared/theme'

interface Props {
  law: Law
  authority: Authority | undefined
}

export function AuthorityField({ law, authority }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <AppText variant="labelStrong" color="neutral" style={{ paddingTop: spacing.md }}>
        Complain to
      </AppText>
      {law === 'ccpa' && authority ? (
        <FieldRow icon="business-outline" label={authority.name} />
      ) : (
        <MenuRow
          icon="business-outline"
          label={
            authority
              ? [authority.region, authority.country].filter(Boolean).join(', ')
              : 'Choose your country'
          }
          description={authority?.name}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <AuthoritySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

/** Asks for the country, then for the state where a country has several authorities. */
function AuthoritySheet({ onClose }: { onClose: () => void }): ReactElement {
  const authorities = useServices()
    .catalog.getAuthorities()
    .filter(({ law }) => law === 'gdpr')
  const updateSettings = useAppStore('settings', (state) => state.updateSettings)
  const [stateAuthorities, setStateAuthorities] = useState<Authority[] | null>(null)
  const countries = [...new Set(authorities.map(({ country }) => country))]

  function selectAuthority({ id }: Authority): void {
    updateSettings({ authorityId: id })
    onClose()
  }

  function selectCountry(country: string): void {
    const matches = authorities.filter((authority) => authority.country === country)
    if (matches.length === 1) selectAuthority(matches[0]!)
    else setStateAuthorities(matches)
  }

  return (
    <Sheet title={stateAuthorities ? 'Which state?' : 'Which country?'} onClose={onClose}>
      <AppText variant="caption" color="neutral">
        Pick where you live or work, or where the problem happened.
      </AppText>
      <View style={layout.wrappingRow}>
        {stateAuthorities
          ? stateAuthorities.map((authority) => (
              <Chip
                key={authority.id}
                label={authority.region ?? authority.name}
                onPress={() => selectAuthority(authority)}
              />
            ))
          : countries.map((country) => (
              <Chip key={country} label={country} onPress={() => selectCountry(country)} />
            ))}
      </View>
    </Sheet>
  )
}
