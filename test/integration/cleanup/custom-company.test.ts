import { screen } from 'expo-router/testing-library'
import { bundledCatalog } from '@/infrastructure/catalog/bundled-catalog'
import { blurField, getChecklistRowLabels } from '../../support/checklist-actions'
import { renderApp } from '../../support/render-app'
import { getStoredItems } from '../../support/stored-checklist'
import { pressControl, searchCatalog, typeText } from '../../support/user-actions'

const NAME_LABEL = 'Company name'
const WEBSITE_LABEL = 'Website'
const EMAIL_LABEL = 'Privacy or support email'
const DIRECTORY_ENTRY = {
  name: 'GLS Gemeinschaftsbank',
  website: 'gls.de',
  email: 'datenschutz@gls.de',
}

async function openForm() {
  await pressControl('Add accounts')
  await pressControl('Add it yourself')
}

async function addCompany({ name = '', website = '', email = '' }) {
  await openForm()
  await typeText(NAME_LABEL, name)
  await typeText(WEBSITE_LABEL, website)
  await typeText(EMAIL_LABEL, email)
  await pressControl('Add to cleanup')
}

function getFormValues() {
  return {
    name: screen.getByLabelText(NAME_LABEL).props.value,
    website: screen.getByLabelText(WEBSITE_LABEL).props.value,
    email: screen.getByLabelText(EMAIL_LABEL).props.value,
  }
}

describe('Add it yourself', () => {
  test('needs only a name, and opens the new item', async () => {
    await renderApp('/cleanup')
    await addCompany({ name: 'B&H 李 #1' })
    expect(screen.getByRole('heading', { name: 'B&H 李 #1' })).toBeOnTheScreen()
    await pressControl('Back')
    expect(getChecklistRowLabels()).toEqual(['B&H 李 #1, To Do'])
  })

  test.each([
    [{ name: '  ' }, "Enter the company's name"],
    [{ website: 'not a website' }, 'Enter a website like example.com'],
    [{ email: 'privacy@example' }, 'Enter an address like privacy@example.com'],
  ])('rejects %j inline and keeps every field', async (invalidValue, message) => {
    const values = {
      name: 'Example Gym',
      website: 'example.com',
      email: 'privacy@example.com',
      ...invalidValue,
    }
    const fakes = await renderApp('/cleanup')
    await addCompany(values)

    expect(screen.getByRole('alert')).toHaveTextContent(message)
    expect(getFormValues()).toEqual(values)
    expect(getStoredItems(fakes)).toEqual([])
  })

  test('opens the catalog company that owns the website', async () => {
    const fakes = await renderApp('/cleanup')
    await addCompany({ name: 'Music', website: 'https://open.spotify.com/account' })
    expect(screen).toHavePathname('/company/spotify')
    expect(getStoredItems(fakes)).toEqual([])
  })

  test('opens the existing item for a website that is already on the checklist', async () => {
    const fakes = await renderApp('/cleanup')
    await addCompany({ name: 'Example Gym', website: 'example.com' })
    await pressControl('Back')
    await addCompany({ name: 'Gym', website: 'https://www.example.com/' })

    expect(screen.getByText('Example Gym is already on your checklist')).toBeOnTheScreen()
    expect(getStoredItems(fakes)).toMatchObject([{ companyName: 'Example Gym' }])
  })

  test('asks before Cancel discards typed text', async () => {
    await renderApp('/cleanup')
    await openForm()
    await typeText(NAME_LABEL, 'Example Gym')
    await pressControl('Cancel')
    await pressControl('Keep editing')
    expect(getFormValues().name).toBe('Example Gym')

    await pressControl('Cancel')
    await pressControl('Discard')
    expect(screen).toHavePathname('/cleanup')
  })

  test('closes an untouched form without a question', async () => {
    await renderApp('/cleanup')
    await openForm()
    await pressControl('Cancel')
    expect(screen).toHavePathname('/cleanup')
  })

  test.each([
    ['Example Gym', { name: 'Example Gym', website: '', email: '' }],
    ['example.com', { name: '', website: 'example.com', email: '' }],
  ])('starts from the unmatched query %j', async (query, expectedValues) => {
    await renderApp()
    await searchCatalog(query)
    await pressControl('Add it yourself')
    expect(getFormValues()).toEqual(expectedValues)
  })
})

describe('the contact directory', () => {
  test('loads only after a search has no match', async () => {
    const getContactsSpy = jest.spyOn(bundledCatalog, 'getContacts')
    await renderApp()
    await searchCatalog('spotify')
    expect(getContactsSpy).not.toHaveBeenCalled()
    await searchCatalog(DIRECTORY_ENTRY.name)
    expect(getContactsSpy).toHaveBeenCalledTimes(1)
  })

  test('prefills the form from the no-match state', async () => {
    await renderApp()
    await searchCatalog('gls gemein')
    await pressControl('Add GLS Gemeinschaftsbank, gls.de')
    expect(getFormValues()).toEqual(DIRECTORY_ENTRY)
  })

  test('prefills the form from a match of the typed name', async () => {
    await renderApp('/add-company')
    await typeText(NAME_LABEL, 'gls gemein')
    await pressControl('Add GLS Gemeinschaftsbank, gls.de')
    expect(getFormValues()).toEqual(DIRECTORY_ENTRY)
  })

  test('prefills only the blank fields from the typed website', async () => {
    await renderApp('/add-company')
    await typeText(NAME_LABEL, 'My bank')
    await typeText(WEBSITE_LABEL, 'gls.de')
    await blurField(WEBSITE_LABEL)
    expect(getFormValues()).toEqual({ ...DIRECTORY_ENTRY, name: 'My bank' })
  })

  test('supplies the address when the form is submitted with the website still focused', async () => {
    const fakes = await renderApp('/add-company')
    await typeText(NAME_LABEL, 'My bank')
    await typeText(WEBSITE_LABEL, 'gls.de')
    await pressControl('Add to cleanup')
    expect(getStoredItems(fakes)).toMatchObject([{ recipientEmail: DIRECTORY_ENTRY.email }])
  })
})

describe('a custom company', () => {
  test('without an address has Send disabled, with the note', async () => {
    await renderApp('/cleanup')
    await addCompany({ name: 'Example Gym' })
    await pressControl('Write an erasure request')
    expect(screen.getByRole('button', { name: 'Send by email' })).toBeDisabled()
    expect(screen.getByText('No support email on file')).toBeOnTheScreen()
  })

  test('puts no line break of its name in a subject', async () => {
    const fakes = await renderApp('/cleanup')
    await addCompany({ name: 'Example\r\nGym' })
    await pressControl('Mark as Requested')
    await pressControl('They refused')
    await pressControl('Cancel')
    await pressControl('File a complaint')
    await pressControl('Choose your country')
    await pressControl('Ireland')
    await pressControl('Email')
    expect(fakes.mail.drafts[0].subject).toBe('Complaint about Example Gym (Article 77 GDPR)')
  })

  test('has a request action and no guide in Start cleanup', async () => {
    await renderApp('/cleanup')
    await addCompany({ name: 'Example Gym' })
    await pressControl('Back')
    await pressControl('Start cleanup')
    expect(screen.getByText(/We have no guide for this company/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Erasure request' })).toBeOnTheScreen()
  })
})
