import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, spacing } from '../../theme'
import { AppText } from '../AppText'
import { CompanyLogo } from './CompanyLogo'

/** A longer name gets the smaller title. */
const MAX_LARGE_TITLE_LENGTH = 14

interface Props {
  companyId: string
  name: string
  caption: string
}

export function CompanyTitle({ companyId, name, caption }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <CompanyLogo companyId={companyId} name={name} size={56} />
      <View style={layout.fill}>
        <AppText role="heading" variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'}>
          {name}
        </AppText>
        <AppText variant="caption" color="neutral">
          {caption}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
