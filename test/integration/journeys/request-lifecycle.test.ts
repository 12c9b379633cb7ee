import { screen } from 'expo-router/testing-library'
import { resumeApp } from '../../support/app-state'
import { sendLetter } from '../../support/checklist-actions'
import { relaunchApp, renderApp } from '../../support/render-app'
import { pressControl, searchCatalog, typeText } from '../../support/user-actions'

const LAW_CASES = [
  {
    law: 'GDPR',
    dueDate: '1 March 2027',
    overdueLabel: '21 days late',
    authorityControls: ['Choose your country', 'Ireland'],
    authorityName: 'Irish Data Protection Commission',
    formUrl: 'https://forms.dataprotection.ie/contact',
  },
  {
    law: 'CCPA',
    dueDate: '18 March 2027',
    overdueLabel: '4 days late',
    authorityControls: [],
    authorityName: 'California Privacy Protection Agency',
    formUrl: 'https://cppa.ca.gov/webapplications/complaint',
  },
]

async function addCatalogCompany() {
  await searchCatalog('spotify')
  await pressControl(/^Spotify, Music/)
  await pressControl('Add to cleanup')
  await pressControl('In cleanup')
}

async function addCustomCompany() {
  await searchCatalog('Example Gym')
  await pressControl('Add it yourself')
  await typeText('Website', 'example.com')
  await typeText('Privacy or support email', 'privacy@example.com')
  await pressControl('Add to cleanup')
}

describe.each([
  { kind: 'catalog', name: 'Spotify', domain: 'spotify.com', addCompany: addCatalogCompany },
  { kind: 'custom', name: 'Example Gym', domain: 'example.com', addCompany: addCustomCompany },
])('a request to a $kind company', ({ name, domain, addCompany }) => {
  test.each(LAW_CASES)(
    'goes from sent through overdue, follow-up and complaint to Deleted under $law',
    async ({ law, dueDate, overdueLabel, authorityControls, authorityName, formUrl }) => {
      const recipient = `privacy@${domain}`
      const fakes = await renderApp()
      await addCompany()
      await typeText('Notes', 'Private note')
      await pressControl('Write an erasure request')
      await pressControl(law, 'tab')
      await typeText('Account email or username', 'user@example.com')
      await sendLetter()
      expect(screen.getByText(`${law} reply due ${dueDate}`)).toBeOnTheScreen()
      expect(fakes.notifications.getFollowUpDates()).toHaveLength(1)

      jest.setSystemTime(new Date(2027, 2, 22, 9))
      await relaunchApp('/cleanup', fakes)
      await pressControl(new RegExp(`^${name}, Requested, .*${overdueLabel}$`))
      expect(screen.getByText(`${law} reply was due ${dueDate}`)).toBeOnTheScreen()

      await pressControl('Write a follow-up')
      await sendLetter()
      expect(fakes.mail.drafts).toMatchObject([
        { recipient },
        { recipient, body: expect.stringMatching(/On 1 February 2027 .*user@example\.com/s) },
      ])

      await resumeApp(new Date(2027, 3, 5, 9))
      await pressControl('File a complaint')
      for (const control of authorityControls) await pressControl(control)
      await pressControl('Copy and open form')
      await pressControl('Yes, I sent it')
      expect(fakes.browser.urls).toEqual([formUrl])
      expect(fakes.clipboard.text).toContain(`Dear ${authorityName},`)
      expect(fakes.clipboard.text).not.toContain('Private note')
      expect(fakes.clipboard.text).toContain(
        [
          `- 1 February 2027: I sent my request to ${recipient}.`,
          `- ${dueDate}: The response was due.`,
          '- 22 March 2027: I sent a reminder.',
        ].join('\n')
      )

      await resumeApp(new Date(2027, 3, 20, 9))
      await pressControl('Mark as Deleted')
      expect(screen.getAllByText(new RegExp(`sent under ${law}$`))).toHaveLength(3)
      await pressControl('Share timeline')
      expect(fakes.share.texts[0].split('\n')).toEqual([
        `Deletion timeline for ${name} (${domain})`,
        '',
        '1 Feb 2027, 09:00: Added to cleanup',
        '1 Feb 2027, 09:00: Marked as Requested',
        `1 Feb 2027, 09:00: Erasure request sent under ${law}. To ${recipient}`,
        `22 Mar 2027, 09:00: Follow-up sent under ${law}. To ${recipient}`,
        `5 Apr 2027, 09:00: Complaint sent under ${law}. To ${authorityName}`,
        '20 Apr 2027, 09:00: Marked as Deleted',
      ])

      await pressControl('Back')
      expect(screen.getByText('100%')).toBeOnTheScreen()
      expect(fakes.notifications.scheduled.size).toBe(0)
    }
  )
})
