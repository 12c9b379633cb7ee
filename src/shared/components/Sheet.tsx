import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react'
import { BackHandler, Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAppStore } from '../providers/AppContext'
import { createStylesHook, layout, radius, spacing } from '../theme'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

interface Props {
  title: string
  /** Must unmount the sheet. */
  onClose: () => void
}

/** A modal bottom sheet that opens when it mounts and closes when it unmounts. */
export function Sheet(props: PropsWithChildren<Props>): ReactElement | null {
  // A sheet renders above the navigator, and must not cover a screen that a notification opened.
  return useIsFocused() ? <PresentedSheet {...props} /> : null
}

function PresentedSheet({ title, onClose, children }: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const modalRef = useRef<BottomSheetModal>(null)
  const registerSheet = useAppStore('sheet', (state) => state.registerSheet)
  useAnnouncement(title)

  useEffect(() => {
    const modal = modalRef.current
    Keyboard.dismiss()
    modal?.present()
    // The library leaves a sheet on screen when it unmounts before its opening animation starts.
    return () => modal?.dismiss()
  }, [])

  useEffect(() => registerSheet(), [registerSheet])

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  function handleDismiss(): void {
    // The closing animation of an unmounted sheet must not close the sheet that replaced it.
    if (modalRef.current) onClose()
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_ACCESSIBILITY_PROPS}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[layout.gutter, layout.stack, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="figure" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="neutral" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

/** By default the library exposes a whole sheet as one slider, which hides its controls on iOS. */
export const SHEET_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  )
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />
}

function SheetHandle(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  title: { flex: 1, paddingVertical: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
}))
