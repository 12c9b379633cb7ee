import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../components/AppText'
import { IconButton } from '../components/IconButton'
import { TextButton } from '../components/TextButton'
import { closeScreen } from '../navigation'
import { layout, sizes, spacing } from '../theme'

interface Props {
  title?: string
  /** A control at the right. */
  action?: ReactNode
}

export function TabHeader({ title, action }: Props): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <AppText role="heading" variant="title" style={layout.fill}>
        {title}
      </AppText>
      {action}
    </View>
  )
}

export function StackHeader({
  title,
  action,
  isModal,
}: Props & { isModal?: boolean }): ReactElement {
  return (
    <View style={styles.stackHeader}>
      <View style={[styles.side, isModal && styles.modalSide]}>
        {isModal ? (
          <TextButton label="Cancel" variant="body" onPress={closeScreen} />
        ) : (
          <IconButton icon="chevron-back" label="Back" onPress={closeScreen} />
        )}
      </View>
      <View style={layout.fill}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="bodyStrong"
            numberOfLines={1}

            style={layout.centeredText}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.side, isModal && styles.modalSide]}>{action}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  stackHeader: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget },
  modalSide: { minWidth: 68, paddingLeft: spacing.md },
})
