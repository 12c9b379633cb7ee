import { screen } from 'expo-router/testing-library'
import { resumeApp } from '../../support/app-state'
import { sendLetter } from '../../support/checklist-actions'
import { renderApp, START_TIME } from '../../support/render-app'
import {
  createRequestedItem,
  createTodoItem,
  getStoredItem,
  getStoredItems,
  markAsDeleted,
  renderAppWithItems,
} from '../../support/stored-checklist'
import { pressControl, swipeRow, typeText } from '../../support/user-actions'

const PROMPT = 'Mark as Requested?'
const RECENT_REQUEST_TIME = new Date(2027, 0, 18, 9)
const OVERDUE_REQUEST_TIME = new Date(2026, 11, 1, 9)
const RESTARTED_DEADLINE = {
  state: 'requested',
  requestedAt: START_TIME.toISOString(),
  reminderAt: new Date(2027, 2, 3, 9).toISOString(),
}

describe('delivery', () => {
  test.each(['Send by email', 'Copy', 'Share'])('%s opens the prompt', async (action) => {
    await renderApp('/request/spotify')
    await pressControl(action)
    expect(screen.getByText(PROMPT)).toBeOnTheScreen()
  })

  test.each([
    ['mail', 'Send by email'],
    ['share', 'Share'],
  ])('a cancelled %s opens no prompt', async (port, action) => {
    const fakes = await renderApp('/request/spotify')
    fakes[port].result = 'cancelled'
    await pressControl(action)
    expect(screen.queryByText(PROMPT)).toBeNull()
  })

  test('falls back to Copy without a mail app', async () => {
    const fakes = await renderApp('/request/spotify')
    fakes.mail.result = 'unavailable'
    await pressControl('Send by email')

    expect(
      screen.getByText('No mail app; letter copied', { includeHiddenElements: true })
    ).toBeOnTheScreen()
    expect(fakes.clipboard.text).toContain(fakes.mail.drafts[0].body)
    expect(screen.getByText(PROMPT)).toBeOnTheScreen()
  })

  test.each([
    ['Copy', 'clipboard', 'copyText', "Couldn't copy. Try again."],
    ['Share', 'share', 'shareText', "Couldn't share. Try again."],
  ])('a failed %s shows a message and no prompt', async (action, port, method, message) => {
    const fakes = await renderApp('/request/spotify')
    jest.spyOn(fakes[port], method).mockRejectedValue(new Error(`${method} rejected`))
    await pressControl(action)
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.queryByText(PROMPT)).toBeNull()
  })
})

describe(PROMPT, () => {
  test('"Not yet" stores nothing', async () => {
    const fakes = await renderApp('/request/spotify')
    await pressControl('Send by email')
    await pressControl('Not yet')
    expect(getStoredItems(fakes)).toEqual([])
    expect(screen).toHavePathname('/request/spotify')
  })

  test('yes creates the item from the form and closes the composer', async () => {
    const fakes = await renderApp('/company/spotify')
    await pressControl('Erasure request')
    await pressControl('CCPA', 'tab')
    await typeText('Account email or username', 'user@example.com')
    await typeText('Send to', 'legal@example.com')
    await sendLetter()

    expect(screen.getByRole('button', { name: 'In cleanup' })).toBeOnTheScreen()
    expect(getStoredItem(fakes, 'spotify')).toMatchObject({
      ...RESTARTED_DEADLINE,
      law: 'ccpa',
      accountIdentifier: 'user@example.com',
      recipientEmail: 'legal@example.com',
    })
  })

  test('yes reopens a Deleted item', async () => {
    const item = markAsDeleted(createTodoItem('spotify'))
    const fakes = await renderAppWithItems('/request/spotify', [item])
    await sendLetter()
    expect(getStoredItems(fakes)).toMatchObject([
      { ...RESTARTED_DEADLINE, id: item.id, deletedAt: null },
    ])
  })

  test('the first letter starts the deadline of an item that was swiped earlier', async () => {
    const fakes = await renderAppWithItems('/cleanup', [createTodoItem('spotify')])
    await swipeRow(/^Spotify/, 'left')
    await resumeApp(new Date(2027, 1, 10, 9))
    await pressControl(/^Spotify/)
    await pressControl('Write an erasure request')
    await sendLetter()

    expect(screen.getByText('GDPR reply due 10 March 2027')).toBeOnTheScreen()
    expect(fakes.notifications.getFollowUpDates()).toEqual([new Date(2027, 2, 12, 9)])
  })

  test('the same request again keeps the law, request date and reminder', async () => {
    const item = createRequestedItem('spotify', RECENT_REQUEST_TIME, 'ccpa')
    const fakes = await renderAppWithItems('/request/spotify', [item])
    await sendLetter()
    expect(getStoredItem(fakes, 'spotify')).toMatchObject({
      ...item,
      history: [...item.history, { type: 'letter', law: 'ccpa' }],
    })
  })

  test('a request to a new recipient restarts the deadline', async () => {
    const item = createRequestedItem('spotify', RECENT_REQUEST_TIME)
    const fakes = await renderAppWithItems('/item/spotify', [item])
    await pressControl('Wrong address')
    await typeText('Send to', 'legal@example.com')
    await sendLetter()

    expect(getStoredItem(fakes, 'spotify')).toMatchObject(RESTARTED_DEADLINE)
    expect(screen.getByText('To legal@example.com')).toBeOnTheScreen()
  })
})

describe('What happened?', () => {
  test.each([
    ['No reply', 'gdpr', /not had your decision.*Article 12\(3\)/],
    ['No reply', 'ccpa', /not had your decision.*1798\.130/],
    ['They refused', 'gdpr', /you refused.*Article 17\(3\)/],
    ['They refused', 'ccpa', /you refused.*1798\.105\(d\)/],
    ['They asked for ID', 'gdpr', /proof of identity.*Article 12\(6\)/],
    ['They asked for ID', 'ccpa', /proof of identity.*Verification does not extend/],
  ] as const)(
    '"%s" under %s drafts its letter with the request date',
    async (answer, law, text) => {
      await renderAppWithItems('/item/spotify', [
        createRequestedItem('spotify', RECENT_REQUEST_TIME, law),
      ])
      await pressControl(answer)
      expect(screen.getByTestId('letter-body')).toHaveTextContent(/On 18 January 2027 I asked you/)
      expect(screen.getByTestId('letter-body')).toHaveTextContent(text)
    }
  )

  test('a sent follow-up changes only the history', async () => {
    const item = createRequestedItem('spotify', RECENT_REQUEST_TIME)
    const fakes = await renderAppWithItems('/item/spotify', [item])
    await pressControl('No reply')
    await sendLetter()
    expect(getStoredItem(fakes, 'spotify')).toMatchObject({
      ...item,
      history: [...item.history, { type: 'letter', kind: 'no-reply' }],
    })
  })

  test('a complaint before the deadline needs a refusal', async () => {
    await renderAppWithItems('/item/spotify', [createRequestedItem('spotify', RECENT_REQUEST_TIME)])
    expect(screen.queryByText('File a complaint')).toBeNull()

    await pressControl('They refused')
    await pressControl('Cancel')
    await pressControl('File a complaint')
    expect(screen.getByTestId('letter-body')).toHaveTextContent(
      /It refused\..*1 February 2027: I noted that the company had refused/
    )
  })
})

describe('a GDPR complaint', () => {
  async function openComplaint(...regions: string[]) {
    const item = createRequestedItem('spotify', OVERDUE_REQUEST_TIME)
    const fakes = await renderAppWithItems('/item/spotify', [item])
    await pressControl('File a complaint')
    await pressControl('Choose your country')
    for (const region of regions) await pressControl(region)
    return fakes
  }

  test('cannot be emailed before a country is chosen', async () => {
    await openComplaint()
    await pressControl('Close')
    expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled()
    expect(screen.getByText('Choose your country to find its authority')).toBeOnTheScreen()
  })

  test("opens the state authority's form in Germany", async () => {
    const fakes = await openComplaint('Germany', 'Berlin')
    await pressControl('Copy and open form')
    expect(fakes.clipboard.text).toContain('Dear Berliner Beauftragte für Datenschutz')
    expect(fakes.browser.urls).toEqual(['https://kontakt.datenschutz-berlin.de/'])
  })

  test('is emailed to an authority that has no form', async () => {
    const fakes = await openComplaint('Bulgaria')
    await pressControl('Send by email')
    expect(fakes.mail.drafts).toMatchObject([{ recipient: 'kzld@cpdp.bg' }])
  })

  test('offers Copy link when the form does not open', async () => {
    const fakes = await openComplaint('France')
    fakes.browser.result = 'refused'
    await pressControl('Copy and open form')
    expect(screen.getByText("Couldn't open page")).toBeOnTheScreen()
    await pressControl('Copy link')
    expect(fakes.clipboard.text).toBe('https://www.cnil.fr/fr/plaintes')
  })
})
