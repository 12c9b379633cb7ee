import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { CleanupTarget } from '@/core/domain/cleanup/cleanup.types'
import { LETTER_LABELS } from '@/core/domain/request/request.labels'
import type { LetterKind } from '@/core/domain/request/request.types'
import { CompanySummary } from '@/shared/components/company/CompanySummary'
import { DiscardGuard } from '@/shared/components/DiscardGuard'
import { UnderlinedTabs } from '@/shared/components/UnderlinedTabs'
import { LAW_OPTIONS } from '@/shared/format/presentation'
import { useCleanupItem } from '@/shared/hooks/useCleanupItem'
import { StackHeader } from '@/shared/layout/Headers'
import { ScrollScreen } from '@/shared/layout/ScrollScreen'
import { layout, spacing } from '@/shared/theme'
import { useLetterDelivery, type DeliveryMethod } from '../hooks/useLetterDelivery'
import { useLetterDraft } from '../hooks/useLetterDraft'
import { useRecipient } from '../hooks/useRecipient'
import { AuthorityField } from './AuthorityField'
import { CompanyNotices } from './CompanyNotices'
import { ComplaintActions, RequestActions } from './LetterActions'
import { RecipientField, SenderFields } from './LetterFields'
import { LetterPreview } from './LetterPreview'
import { SentConfirmationSheet } from './SentConfirmationSheet'

interface Props {
  target: CleanupTarget
  kind: LetterKind
}

export function LetterForm({ target, kind }: Props): ReactElement {
  const item = useCleanupItem(target.companyId)
  const draft = useLetterDraft(target, kind)
  const recipient = useRecipient(target)
  const [deliveryMethod, setDeliveryMethod] = useState<DeliveryMethod | null>(null)
  const delivery = useLetterDelivery(draft.letter, setDeliveryMethod)
  const { law, authority, accountIdentifier } = draft
  const recipientEmail = deliveryMethod === 'mail' ? recipient.email : recipient.typedEmail
  const isComplaint = kind === 'complaint'
  // A later letter cites the first request, so it keeps that request's law.
  const canChooseLaw = kind === 'erasure' || !item?.law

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
      {canChooseLaw && (
        <UnderlinedTabs options={LAW_OPTIONS} value={law} onChange={draft.selectLaw} />
      )}
      <View>
        <View style={[layout.row, { gap: spacing.md, paddingVertical: spacing.xs }]}>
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
      {kind === 'erasure' && <CompanyNotices companyId={target.companyId} />}
      <LetterPreview letter={draft.letter} />
      {deliveryMethod && (
        <SentConfirmationSheet
          target={{ ...target, accountIdentifier, recipientEmail: recipient.emailOverride }}
          letter={{
            kind,
            law,
            recipient: isComplaint ? (authority?.name ?? null) : recipientEmail,
          }}
          onClose={() => setDeliveryMethod(null)}
        />
      )}
      <DiscardGuard
        hasUnsavedText={item ? !recipient.isValid : accountIdentifier !== '' || recipient.isEdited}
      />
    </ScrollScreen>
  )
}
