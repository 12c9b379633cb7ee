import { screen } from 'expo-router/testing-library'
import { resumeApp } from '../../support/app-state'
import { blurField, sendLetter } from '../../support/checklist-actions'
import { relaunchApp, renderApp } from '../../support/render-app'
import {
  createTodoItem,
  getStoredItem,
  getStoredItems,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, searchCatalog, typeText } from '../../support/user-actions'

const ACCOUNT_LABEL = 'Account email or username'
const VERBATIM = { normalizer: (text: string) => text }

const getSubject = () => screen.getByTestId('letter-subject')
const getBody = () => screen.getByTestId('letter-body')

describe('the letter', () => {
  test.each([
    ['GDPR', /Article 17 GDPR/],
    ['CCPA', /section 1798\.105/],
  ])('cites the statute of %s', async (law, citation) => {
    await renderApp('/request/spotify')
    await pressControl(law, 'tab')
    expect(getBody()).toHaveTextContent(citation)
  })

  test('preselects the last law after a relaunch', async () => {
    const fakes = await renderApp('/request/spotify')
    await pressControl('CCPA', 'tab')
    await relaunchApp('/request/adobe', fakes)
    expect(screen.getByRole('tab', { name: 'CCPA' })).toBeSelected()
  })

  test('shows bracketed prompts for blank fields', async () => {
    await renderApp('/request/spotify')
    await typeText('Full name', '   ')
    expect(getBody()).toHaveTextContent(/\[your account email or username\].*\[your name\]/)
  })

  test('is the same text in the preview, Copy, Share and Mail', async () => {
    const fakes = await renderApp('/request/spotify')
    await typeText(ACCOUNT_LABEL, 'user@example.com')
    for (const action of ['Send by email', 'Copy', 'Share']) {
      await pressControl(action)
      await pressControl('Not yet')
    }

    const [{ subject, body }] = fakes.mail.drafts
    expect(getSubject()).toHaveTextContent(subject, VERBATIM)
    expect(getBody()).toHaveTextContent(body, VERBATIM)
    expect(fakes.clipboard.text).toBe(`${subject}\n\n${body}`)
    expect(fakes.share.texts).toEqual([`${subject}\n\n${body}`])
  })

  test('carries the local date when the UTC date is a day earlier', async () => {
    await renderApp('/request/spotify')
    await resumeApp(new Date(2027, 1, 2, 0, 30))
    expect(getBody()).toHaveTextContent(/ 2 February 2027$/)
  })

  test('carries special characters and placeholders in user text unchanged', async () => {
    const text = 'B&H # $& {company} Søren 李'
    const fakes = await renderApp('/request/spotify')
    await typeText('Full name', text)
    await typeText(ACCOUNT_LABEL, text)
    await pressControl('Send by email')

    expect(fakes.mail.drafts[0].body).toContain(`My account: ${text}\n`)
    expect(fakes.mail.drafts[0].body).toContain(`Sincerely,\n${text}\n`)
  })

  test.each([
    ['GDPR', /object to .* direct marketing/],
    ['CCPA', /opt out of the sale and sharing/],
  ])('to a data broker under %s opts out and closes no account', async (law, objection) => {
    await renderApp('/request/acxiom')
    await pressControl(law, 'tab')
    expect(getBody()).toHaveTextContent(objection)
    expect(getBody()).not.toHaveTextContent(/close my account/)
  })

  test('uses the subject, and shows the detail, that the company requires', async () => {
    await renderApp('/request/mediamarkt')
    expect(getSubject()).toHaveTextContent('Löschen meiner persönlichen Daten')
    expect(screen.getByText(/Include the email address stored in your account/)).toBeOnTheScreen()
  })

  test('keeps only the name and law of the previous company', async () => {
    await renderApp()
    await searchCatalog('spotify')
    await pressControl(/^Spotify, Music/)
    await pressControl('Erasure request')
    await pressControl('CCPA', 'tab')
    await typeText('Full name', 'Test User')
    await typeText(ACCOUNT_LABEL, 'spotify-user')
    await typeText('Send to', 'legal@example.com')
    await sendLetter()
    await pressControl('Back')

    await searchCatalog('dropbox')
    await pressControl(/^Dropbox, /)
    await pressControl('Erasure request')

    expect(screen.getByRole('tab', { name: 'CCPA' })).toBeSelected()
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Test User')
    expect(screen.getByLabelText(ACCOUNT_LABEL)).toHaveDisplayValue('')
    expect(screen.getByLabelText('Send to')).toHaveDisplayValue('privacy@dropbox.com')
  })
})

describe('the recipient', () => {
  test('enables Send once the user enters one for a company without an address', async () => {
    const fakes = await renderApp('/request/facebook')
    expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled()
    expect(screen.getByText('No support email on file')).toBeOnTheScreen()

    await typeText('Send to', ' legal@example.com ')
    expect(screen.queryByText('No support email on file')).toBeNull()
    await pressControl('Send by email')
    expect(fakes.mail.drafts).toMatchObject([{ recipient: 'legal@example.com' }])
  })

  test('stays corrected after a relaunch', async () => {
    const fakes = await renderAppWithItems('/request/spotify', [createTodoItem('spotify')])
    await typeText('Send to', 'legal@example.com')
    await relaunchApp('/request/spotify', fakes)
    expect(screen.getByLabelText('Send to')).toHaveDisplayValue('legal@example.com')
  })

  test.each(['legal@', 'legal@example.com\nBcc: other@example.com'])(
    'rejects %j inline and keeps the text',
    async (text) => {
      const fakes = await renderApp('/request/spotify')
      await typeText('Send to', text)
      await pressControl('Send by email')

      expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like/)
      expect(screen.getByLabelText('Send to')).toHaveProp('value', text)
      expect(fakes.mail.drafts).toEqual([])
    }
  )

  test('shows its error only from blur until the text is valid', async () => {
    await renderApp('/request/spotify')
    await typeText('Send to', 'legal@')
    expect(screen.queryByRole('alert')).toBeNull()
    await blurField('Send to')
    expect(screen.getByRole('alert')).toBeOnTheScreen()
    await typeText('Send to', 'legal@example.com')
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test('keeps the stored address while the text is invalid', async () => {
    const item = { ...createTodoItem('spotify'), recipientEmail: 'legal@example.com' }
    const fakes = await renderAppWithItems('/request/spotify', [item])
    await typeText('Send to', 'dpo@example.co')
    await typeText('Send to', 'dpo@example.co.')
    expect(getStoredItems(fakes)).toEqual([item])
  })
})

describe('Cancel', () => {
  async function cancelAfterTyping(label: string, items = []) {
    const fakes = await renderAppWithItems('/company/spotify', items)
    await pressControl('Erasure request')
    await typeText(label, 'user@example.com')
    await pressControl('Cancel')
    return fakes
  }

  test.each([ACCOUNT_LABEL, 'Send to'])('asks before it discards "%s"', async (label) => {
    await cancelAfterTyping(label)
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen()
    await pressControl('Keep editing')
    expect(screen.getByLabelText(label)).toHaveDisplayValue('user@example.com')
  })

  test('closes the composer and stores no item after Discard', async () => {
    const fakes = await cancelAfterTyping(ACCOUNT_LABEL)
    await pressControl('Discard')
    expect(screen).toHavePathname('/company/spotify')
    expect(getStoredItems(fakes)).toEqual([])
  })

  test('asks nothing when the text is saved on an item', async () => {
    const fakes = await cancelAfterTyping(ACCOUNT_LABEL, [createTodoItem('spotify')])
    expect(screen).toHavePathname('/company/spotify')
    expect(getStoredItem(fakes, 'spotify').accountIdentifier).toBe('user@example.com')
  })
})

test('an unknown companyId shows a not-found message', async () => {
  await renderApp('/request/unknown-company')
  expect(screen.getByText('Company not found')).toBeOnTheScreen()
})
