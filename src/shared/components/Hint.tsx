import type { ReactElement } from 'react'
import { View } from 'react-native'
import { layout, spacing } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'

/** One line that describes a list's gesture. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <View style={[layout.tightRow, layout.gutter, { paddingBottom: spacing.xs }]}>
      <Icon name="hand-left-outline" size={14} color="neutral" />
      <AppText variant="small" color="neutral" style={layout.shrink}>
        {text}
      </AppText>
    </View>
  )
}
