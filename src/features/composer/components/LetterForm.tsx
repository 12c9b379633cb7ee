import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { LETTER_LABELS } from '@/core/domain/request/request.labels'
import type { LetterKind } from '@/core/domain/request/request.types'
import { CompanySummary } from '@/shared/components/company/CompanySummary'
import { DiscardGuard } from '@/shared/components/DiscardGuard'
import { MarkupText } from '@/shared/components/MarkupText'
import { Notice } from '@/shared/components/Notice'
import { UnderlinedTabs } from '@/shared/components/UnderlinedTabs'
import { LAW_OPTIONS } from '@/shared/format/presentation'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { useServices } from '@/shared/providers/AppContext'
import { layout, spacing } from '@/shared/theme'
import { useLetterDelivery } from '../hooks/useLetterDelivery'
import { useLetterDraft } from '../hooks/useLetterDraft'
import { useRecipient } from '../hooks/useRecipient'
import { AuthorityField } from './AuthorityField'
import { ComplaintActions, RequestActions } from './LetterActions'
import { RecipientField, SenderFields } from './LetterFields'
import { LetterPreview } from './LetterPreview'
import { SentConfirmationSheet } from './SentConfirmationSheet'

interface Props {
  target: CleanupTarget
  kind: LetterKind
}

export function LetterForm({ target, kind }: Props): ReactElement {
  const { requestDetail } = useServices().catalog.getDetails(target.companyId)
  const item = useCleanupItem(target.companyId)
  const draft = useLetterDraft(target, kind)
  const recipient = useRecipient(target)
  const [isConfirming, setIsConfirming] = useState(false)
  const delivery = useLetterDelivery(draft.letter, () => setIsConfirming(true))
  const { law, authority, accountIdentifier } = draft
  const isComplaint = kind === 'complaint'

  return (
    <ScrollScreen
      header={<StackHeader isModal title={LETTER_LABELS[kind]} />}
      footer={
        isComplaint ? (
          <ComplaintActions authority={authority} delivery={delivery} />
        ) : (
          <RequestActions recipient={recipient} delivery={delivery} />
        )
      }
    >
      <UnderlinedTabs options={LAW_OPTIONS} value={law} onChange={draft.selectLaw} />
      <View>
        <View style={[layout.row, { gap: spacing.md }]}>
          <CompanySummary
            companyId={target.companyId}
            name={target.companyName}
            caption={target.companyDomain}
          />
        </View>
        {isComplaint ? (
          <AuthorityField law={law} authority={authority} />
        ) : (
          <RecipientField recipient={recipient} />
        )}
        <SenderFields draft={draft} />
      </View>
      {kind === 'erasure' && requestDetail !== undefined && (
        <Notice tone="warning" icon="alert-circle-outline" title="This company asks for more">
          <MarkupText markup={requestDetail} variant="caption" color="warning" />
        </Notice>
      )}
      <LetterPreview letter={draft.letter} />
      {isConfirming && (
        <SentConfirmationSheet
          target={{ ...target, accountIdentifier, recipientEmail: recipient.emailOverride }}
          letter={{
            kind,
            law,
            recipient: isComplaint ? (authority?.name ?? null) : recipient.email,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedText={item ? !recipient.isValid : accountIdentifier !== '' || recipient.isEdited}
      />
    </ScrollScreen>
  )
}
