import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { layout } from '../../theme'
import { AppText } from '../AppText'
import { CompanyLogo } from './CompanyLogo'

interface Props {
  companyId: string
  name: string
  /** Text that starts the second line; `children` continue it. */
  caption?: string | null
}

/** A row's logo, name and second line. */
export function CompanySummary({
  companyId,
  name,
  caption,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <>
      <CompanyLogo companyId={companyId} name={name} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <View style={layout.wrappingRow}>
          {caption ? (
            <AppText variant="caption" color="neutral" style={layout.shrink}>
              {caption}
            </AppText>
          ) : null}
          {children}
        </View>
      </View>
    </>
  )
}
