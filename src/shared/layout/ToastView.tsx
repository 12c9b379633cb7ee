import type { ReactElement } from 'react'
import { View } from 'react-native'
import { AppText } from '../components/AppText'
import { TextButton } from '../components/TextButton'
import { useAppStore } from '../providers/AppContext'
import { createStylesHook, radius, spacing } from '../theme'

export function ToastView({
  position,
}: {
  position: { top: number } | { bottom: number }
}): ReactElement | null {
  const styles = useStyles()
  const { toast, hideToast } = useAppStore('toast', (state) => state)
  if (toast === null) return null

  const { message, action } = toast
  function handleActionPress(): void {
    hideToast()
    action?.onPress()
  }

  return (
    <View role="status" style={[styles.toast, position]}>
      <AppText variant="caption" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          variant="labelStrong"
          color="background"
          onPress={handleActionPress}
        />
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}))
