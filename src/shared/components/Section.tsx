import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { createStylesHook, layout, sizes, spacing } from '../theme'
import { AppText } from './AppText'

interface SectionTitleProps {
  title: string
  /** A short figure at the right. */
  detail?: string
  /** A control or label at the right. */
  accessory?: ReactNode
}

export function SectionTitle({ title, detail, accessory }: SectionTitleProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[layout.splitRow, styles.titleRow]}>
      <AppText role="heading" variant="heading" style={layout.shrink}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="neutral" isNumeric>
          {detail}
        </AppText>
      )}
      {accessory}
    </View>
  )
}

export function Section({
  hasDivider,
  children,
  ...titleProps
}: PropsWithChildren<SectionTitleProps & { hasDivider?: boolean }>): ReactElement {
  const styles = useStyles()
  return (
    <View style={hasDivider && styles.divider}>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  titleRow: { minHeight: sizes.touchTarget, alignContent: 'center' },
  divider: {
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}))
