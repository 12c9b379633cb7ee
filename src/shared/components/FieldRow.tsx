import type { PropsWithChildren, ReactElement } from 'react'
import { Switch, View } from 'react-native'
import { createStylesHook, layout, sizes, spacing, useTheme } from '../theme'
import { palette } from '../theme/palette'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

interface FieldRowProps {
  icon: IconName
  label: string
}

/** A label on the left, and a value or control on the right. */
export function FieldRow({
  icon,
  label,
  children,
}: PropsWithChildren<FieldRowProps>): ReactElement {
  const styles = useStyles()
  return (
    <View style={[layout.splitRow, styles.row]}>
      <View style={styles.label}>
        <Icon name={icon} />
        <AppText style={layout.shrink}>{label}</AppText>
      </View>
      {children}
    </View>
  )
}

interface SwitchRowProps extends FieldRowProps {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme()
  return (
    <FieldRow icon={icon} label={label}>
      <View>
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.border }}
          thumbColor={palette.white}
          ios_backgroundColor={colors.border}
        />
      </View>
    </FieldRow>
  )
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  label: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexBasis: '55%',
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}))
