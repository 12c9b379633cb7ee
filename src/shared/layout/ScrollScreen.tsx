import { useState, type ReactElement, type ReactNode } from 'react'
import { View, type ScrollViewProps } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout, spacing } from '../theme'
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout'

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  bottomInset?: number
  /** The height of anything that sits on top of the keyboard. */
  keyboardOffset?: number
  children: ReactNode
}

/** Padded scrolling content that keeps the focused field, and its error, above the keyboard. */
export function ScrollContent({
  bottomInset = 0,
  keyboardOffset = 0,
  onScroll,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={onScroll}
    >
      <View style={[layout.gutter, layout.stack, { paddingBottom: bottomInset + spacing.xl }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}

type Props = Pick<ScreenLayoutProps, 'header' | 'footer' | 'isTab' | 'children'> &
  Pick<ScrollViewProps, 'onScroll'>

export function ScrollScreen({ onScroll, children, ...layoutProps }: Props): ReactElement {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomInset = layoutProps.isTab || layoutProps.footer ? 0 : insets.bottom
  return (
    <ScreenLayout {...layoutProps} onFooterHeightChange={setFooterHeight}>
      <ScrollContent bottomInset={bottomInset} keyboardOffset={footerHeight} onScroll={onScroll}>
        {children}
      </ScrollContent>
    </ScreenLayout>
  )
}
