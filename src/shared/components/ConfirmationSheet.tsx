import { useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { layout } from '../theme'
import { AppText } from './AppText'
import { Button } from './Button'
import { Sheet } from './Sheet'

interface Props {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
  onClose: () => void
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const hasConfirmed = useRef(false)

  function handleConfirm(): void {
    // The button stays tappable while the sheet animates out.
    if (hasConfirmed.current) return
    hasConfirmed.current = true
    onClose()
    onConfirm()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="neutral">{message}</AppText>
      <View style={layout.tightStack}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  )
}
