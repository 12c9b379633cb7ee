import type { ReactElement } from 'react'
import { View } from 'react-native'
import { layout, type Tone } from '../../theme'
import { AppText } from '../AppText'
import { Icon, type IconName } from '../Icon'

/** A short status on a row's second line. */
export function RowFlag({
  icon,
  label,
  tone,
}: {
  icon: IconName
  label: string
  tone: Tone
}): ReactElement {
  return (
    <View style={[layout.tightRow, layout.shrink]}>
      <Icon name={icon} size={13} color={tone} />
      <AppText variant="small" color={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  )
}
