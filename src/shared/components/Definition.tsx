import type { ReactElement } from 'react'
import { View } from 'react-native'
import { layout } from '../theme'
import { AppText } from './AppText'

interface Props {
  term: string
  value?: string
  description: string
}

export function Definition({ term, value, description }: Props): ReactElement {
  return (
    <View accessible>
      <View style={layout.splitRow}>
        <AppText variant="bodyStrong" style={layout.shrink}>
          {term}
        </AppText>
        {value !== undefined && (
          <AppText variant="label" color="neutral" style={layout.shrink}>
            {value}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="neutral">
        {description}
      </AppText>
    </View>
  )
}
