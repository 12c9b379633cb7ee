import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MaxFontScaleContext } from '../components/AppText'
import { useAppStore } from '../providers/AppContext'
import { COMPACT_FONT_SCALE, createStylesHook, layout, spacing } from '../theme'
import { SaveFailureNotice } from './SaveFailureNotice'
import { ToastView } from './ToastView'

export interface ScreenLayoutProps {
  header: ReactNode
  /** Buttons pinned to the bottom edge, or above the keyboard. */
  footer?: ReactNode
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean
  /** The height of anything that covers the bottom of `children`. */
  toastOffset?: number
  onFooterHeightChange?: (height: number) => void
  children: ReactNode
}

export function ScreenLayout({
  header,
  footer,
  isTab,
  toastOffset = 0,
  onFooterHeightChange,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const isCoveredBySheet = useAppStore('sheet', (state) => state.openSheetCount > 0)
  const toastBottom = spacing.md + toastOffset + (isTab || footer ? 0 : insets.bottom)
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{header}</MaxFontScaleContext>
      {isFocused && <SaveFailureNotice />}
      <View style={layout.fill}>
        {children}
        {isFocused && !isCoveredBySheet && <ToastView position={{ bottom: toastBottom }} />}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
            onLayout={(event) =>
              onFooterHeightChange?.(event.nativeEvent.layout.height - insets.bottom)
            }
          >
            <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}))
