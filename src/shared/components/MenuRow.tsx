import type { ReactElement } from 'react'
import { View } from 'react-native'
import { layout } from '../theme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { Row } from './Row'

interface Props {
  label: string
  onPress: () => void
  description?: string
  icon?: IconName
  trailingIcon?: IconName | null
  isDestructive?: boolean
}

/** A row that leads somewhere, for use inside a padded container. */
export function MenuRow({
  label,
  onPress,
  description,
  icon,
  trailingIcon = 'chevron-forward',
  isDestructive,
}: Props): ReactElement {
  return (
    <View style={layout.fullWidth}>
      <Row isCompact aria-label={label} accessibilityHint={description} onPress={onPress}>
        {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
        <View style={layout.fill}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="neutral">
              {description}
            </AppText>
          )}
        </View>
        {trailingIcon && <Icon name={trailingIcon} size={18} color="neutral" />}
      </Row>
    </View>
  )
}
