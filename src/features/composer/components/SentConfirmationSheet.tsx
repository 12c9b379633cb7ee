import type { ReactElement } from 'react'
import { isNewRequest } from '@/core/domain/cleanup/cleanup.request'
import type { CleanupTarget, SentLetter } from '@/core/domain/cleanup/cleanup.types'
import { LAW_LABELS, LETTER_LABELS } from '@/core/domain/request/request.labels'
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet'
import { useChecklistActions } from '@/shared/hooks/useChecklistActions'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { closeScreen } from '@/shared/navigation'
import { useAppStore } from '@/shared/providers/AppContext'

interface Props {
  target: CleanupTarget
  letter: SentLetter
  onClose: () => void
}

export function SentConfirmationSheet({ target, letter, onClose }: Props): ReactElement {
  const item = useCleanupItem(target.companyId)
  const confirmLetter = useAppStore('checklist', (state) => state.confirmLetter)
  const { reportChange } = useChecklistActions()

  function recordSentLetter(): void {
    const message =
      item?.state === 'requested'
        ? `${LETTER_LABELS[letter.kind]} added to history`
        : `${target.companyName} moved to Requested`
    if (reportChange(confirmLetter(target, letter), message)) closeScreen()
  }

  const recipientClause = letter.recipient === null ? '' : ` to ${letter.recipient}`
  const consequence =
    !item || isNewRequest(item, letter)
      ? `Offboard then counts down to the ${LAW_LABELS[letter.law]} deadline.`
      : "It goes into the history, and the request's date stays the same."
  return (
    <ConfirmationSheet
      title={letter.kind === 'erasure' ? 'Mark as Requested?' : 'Mark as sent?'}
      message={`Say yes once you have sent the letter${recipientClause}. ${consequence}`}
      confirmLabel="Yes, I sent it"
      cancelLabel="Not yet"
      onConfirm={recordSentLetter}
      onClose={onClose}
    />
  )
}
