import type { ReactElement } from 'react'
import { MAX_ACCOUNT_IDENTIFIER_LENGTH } from '@/core/domain/cleanup/cleanup.schema'
import { MAX_USER_NAME_LENGTH } from '@/core/domain/settings/settings.schema'
import { LITERAL_INPUT_PROPS, TextField } from '@/shared/components/TextField'
import type { LetterDraft } from '../hooks/useLetterDraft'
import type { Recipient } from '../hooks/useRecipient'

export function RecipientField({ recipient }: { recipient: Recipient }): ReactElement {
  return (
    <TextField
      {...LITERAL_INPUT_PROPS}
      label="Send to"
      inputMode="email"
      placeholder={recipient.catalogEmail ?? 'Enter its address, if you know one'}
      value={recipient.text}
      error={recipient.error}
      onChangeText={recipient.changeText}
      onBlur={recipient.validateText}
    />
  )
}

export function SenderFields({ draft }: { draft: LetterDraft }): ReactElement {
  return (
    <>
      <TextField
        label="Full name"
        isOptional
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_USER_NAME_LENGTH}
        placeholder={
          draft.isBroker ? 'As it may appear in its records' : 'As it appears on the account'
        }
        value={draft.userName}
        onChangeText={draft.changeUserName}
      />
      <TextField
        {...LITERAL_INPUT_PROPS}
        label={draft.isBroker ? 'Email, phone or address' : 'Account email or username'}
        isOptional
        inputMode={draft.isBroker ? 'text' : 'email'}
        maxLength={MAX_ACCOUNT_IDENTIFIER_LENGTH}
        placeholder="Helps them find your records"
        value={draft.accountIdentifier}
        onChangeText={draft.changeAccountIdentifier}
      />
    </>
  )
}
