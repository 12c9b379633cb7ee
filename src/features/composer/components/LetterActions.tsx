import type { ReactElement } from 'react'
import type { Authority } from '@/core/domain/request/request.types'
import { AppText } from '@/shared/components/AppText'
import { Button, ButtonRow } from '@/shared/components/Button'
import { layout } from '@/shared/theme'
import type { LetterDelivery } from '../hooks/useLetterDelivery'
import type { Recipient } from '../hooks/useRecipient'

const SECONDARY_PROPS = { variant: 'secondary', isCompact: true } as const

interface Props {
  delivery: LetterDelivery
}

function FooterNote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="neutral" style={layout.centeredText}>
      {text}
    </AppText>
  )
}

export function RequestActions({
  recipient,
  delivery,
}: Props & { recipient: Recipient }): ReactElement {
  const hasNoAddress = recipient.email === null && recipient.isValid

  function sendEmail(): void {
    if (recipient.validateText() && recipient.email !== null)
      void delivery.emailLetter(recipient.email)
  }

  return (
    <>
      {hasNoAddress && <FooterNote text="No support email on file" />}
      {recipient.error !== undefined && <FooterNote text="Correct the address to continue" />}
      <Button
        label="Send by email"
        icon="paper-plane-outline"
        isDisabled={hasNoAddress}
        onPress={sendEmail}
      />
      <ButtonRow>
        <Button
          {...SECONDARY_PROPS}
          label="Copy"
          icon="copy-outline"
          onPress={() => recipient.validateText() && delivery.copyLetter()}
        />
        <Button
          {...SECONDARY_PROPS}
          label="Share"
          icon="share-outline"
          onPress={() => recipient.validateText() && delivery.shareLetter()}
        />
      </ButtonRow>
    </>
  )
}

/** Leads with the authority's form, or else its email address. */
export function ComplaintActions({
  authority,
  delivery,
}: Props & { authority: Authority | undefined }): ReactElement {
  const email = authority?.email
  const url = authority?.formUrl
  return (
    <>
      {!authority && <FooterNote text="Choose your country to find its authority" />}
      {url ? (
        <Button
          label="Copy and open form"
          icon="open-outline"
          onPress={() => delivery.copyLetterAndOpenUrl(url)}
        />
      ) : (
        <Button
          label="Send by email"
          icon="paper-plane-outline"
          isDisabled={!email}
          onPress={() => email && delivery.emailLetter(email)}
        />
      )}
      <ButtonRow>
        {url && email ? (
          <Button
            {...SECONDARY_PROPS}
            label="Email"
            icon="mail-outline"
            onPress={() => delivery.emailLetter(email)}
          />
        ) : null}
        <Button
          {...SECONDARY_PROPS}
          label="Copy"
          icon="copy-outline"
          onPress={delivery.copyLetter}
        />
        <Button
          {...SECONDARY_PROPS}
          label="Share"
          icon="share-outline"
          onPress={delivery.shareLetter}
        />
      </ButtonRow>
    </>
  )
}
